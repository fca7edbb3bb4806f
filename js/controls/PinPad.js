import {StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';
import {Keys} from './Keypad';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['clear', '0', 'back'],
];
const DOT = 16;

/** Digits that show only as dots. */
export function PinPad({value, fewest, most, onChange}) {
  const press = (key) => onChange({clear: '', back: value.slice(0, -1)}[key] ?? (value + key).slice(0, most));
  return (
    <>
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('controls.digitsEntered', {count: value.length})}
        style={styles.dots}>
        {Array.from({length: Math.max(fewest, value.length)}, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filled]} />
        ))}
      </View>
      <Keys rows={ROWS} onKey={press} />
    </>
  );
}

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingVertical: space.sm},
  dot: {width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2, borderColor: colors.primary},
  filled: {backgroundColor: colors.primary},
});
