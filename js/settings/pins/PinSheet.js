import {useState} from 'react';
import {useAnnouncement} from '../../controls/Announcement';
import {Button} from '../../controls/Button';
import {PinPad} from '../../controls/PinPad';
import {Sheet} from '../../controls/Sheet';
import {Text} from '../../controls/Text';
import {FEWEST_DIGITS, MOST_DIGITS} from '../../records/pins/Verifier';

/** Takes a PIN on the keypad, and empties itself once `onEnter(pin)` has dealt with it. */
export function PinSheet({title, message, problem, label, disabled, otherButton, onEnter, onClose, children}) {
  const [pin, setPin] = useState('');
  useAnnouncement(!disabled && problem);

  async function enter() {
    await onEnter(pin);
    setPin('');
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {otherButton}
          <Button label={label} disabled={disabled || pin.length < FEWEST_DIGITS} onPress={enter} />
        </>
      }>
      <Text tone={problem ? 'problem' : undefined}>{problem || message}</Text>
      {children}
      <PinPad value={pin} fewest={FEWEST_DIGITS} most={MOST_DIGITS} onChange={setPin} />
    </Sheet>
  );
}
