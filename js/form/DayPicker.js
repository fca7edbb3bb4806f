import {useState} from 'react';
import {useLab} from '../store/LabContext';
import {dayOf} from '../utilities/Dates';

/** `{picker, open}`: the phone's date picker for a button, with no field of its own. Draw `picker` anywhere. */
export function useDayPicker(onPick) {
  const {DatePicker, clock} = useLab().device;
  const [shown, setShown] = useState(null);
  const close = () => setShown({...shown, visible: false});

  function confirm(picked) {
    close();
    onPick(dayOf(picked));
  }

  return {
    picker: shown && <DatePicker {...shown} mode="date" onConfirm={confirm} onCancel={close} />,
    open: () => setShown({visible: true, value: clock.now()}),
  };
}
