import {OptionRow} from './OptionRow';

export function Tick({label, value, onChange}) {
  return (
    <OptionRow
      role="checkbox"
      label={label}

      checked={Boolean(value)}
      onPress={() => onChange(!value)}
    />
  );
}
