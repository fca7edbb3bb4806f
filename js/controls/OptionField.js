import {useState} from 'react';
import {PickerField} from './PickerField';
import {PickerSheet} from './PickerSheet';

/** A field whose value is picked from a sheet of options. `sheet` holds any further props of that PickerSheet. */
export function OptionField({options, value, multiple, onChange, sheet, ...field}) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.filter((option) => [value].flat().includes(option.value));
  return (
    <>
      <PickerField text={chosen.map((option) => option.label).join(', ')} {...field} onPress={() => setOpen(true)} />
      <PickerSheet
        {...sheet}
        visible={isOpen}
        title={field.label}
        options={options}
        value={value}
        multiple={multiple}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
