import {useState} from 'react';
import {ChoiceTile} from './ChoiceTile';
import {PickerSheet} from './PickerSheet';
import {spokenName} from './Wording';

/** One whose options are slow to read can start on that `onOpen`. Its sheet waits while it `isLoading`. */
export function Dropdown({label, options, value, onChange, onOpen, isLoading}) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <ChoiceTile
        label={spokenName(label, chosen?.label)}
        aria-expanded={open}
        text={chosen?.label ?? label}
        trailingIcon="menu-down"
        chosen={Boolean(chosen)}
        onPress={() => {
          onOpen?.();
          setOpen(true);
        }}
      />
      <PickerSheet
        visible={open && !isLoading}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
