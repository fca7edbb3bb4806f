import {StyleSheet, View} from 'react-native';
import {space} from '../theme/Theme';
import {ChoiceTile} from './ChoiceTile';
import {chosenValues, toggled} from './Selection';

/** With `clearable`, tapping the chosen tile again gives `onChange(null)`. */
export function Choices({label, options, value, onChange, multiple, clearable}) {
  const chosen = chosenValues(value, multiple);

  function choose(next) {
    if (multiple) {
      onChange(toggled(chosen, next));
    } else {
      onChange(clearable && next === value ? null : next);
    }
  }

  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <ChoiceTile
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={chosen.includes(option.value)}
          chosen={chosen.includes(option.value)}
          text={option.label}
          icon={option.icon}
          onPress={() => choose(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
