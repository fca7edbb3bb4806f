import {OptionRow} from './OptionRow';

export function Tick({label, detail, value, onChange}) {
  return (
    <OptionRow
      role="checkbox"
      label={label}
      detail={detail}
      checked={Boolean(value)}
      onPress={() => onChange(!value)}
    />
  );
}
