import {ChoiceTile} from './ChoiceTile';
import {chosenValues, toggled} from './Selection';
import {TileRow} from './TileRow';

/** With `clearable`, tapping the chosen tile again gives `onChange(null)`. `tight` keeps a short scale on one line. */
export function Choices({label, options, value, onChange, multiple, clearable, tight}) {
  const chosen = chosenValues(value, multiple);

  function choose(next) {
    if (multiple) {
      onChange(toggled(chosen, next));
    } else {
      onChange(clearable && next === value ? null : next);
    }
  }

  return (
    <TileRow role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <ChoiceTile
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={chosen.includes(option.value)}
          chosen={chosen.includes(option.value)}
          text={option.label}
          icon={option.icon}
          tight={tight}
          onPress={() => choose(option.value)}
        />
      ))}
    </TileRow>
  );
}
