import {useState} from 'react';
import {ChoiceTile} from './ChoiceTile';
import {PickerSheet} from './PickerSheet';
import {spokenName} from './Wording';

export function Dropdown({label, options, value, onChange}) {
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
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
