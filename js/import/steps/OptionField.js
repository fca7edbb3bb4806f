import {useState} from 'react';
import {PickerField} from '../../controls/PickerField';
import {PickerSheet} from '../../controls/PickerSheet';

/** A field whose value is picked from a sheet of options. */
export function OptionField({options, value, onChange, sheet, ...field}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        {...sheet}
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
