import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {radius, sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {afterKey} from './KeypadKeys';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROWS = [
  ['1', '2', '3', 'back'],
  ['4', '5', '6', 'sign'],
  ['7', '8', '9', 'point'],
  ['0', 'clear'],
];
// One row fewer, to leave room for what the value asks for.
const SHORT_ROWS = [
  ['1', '2', '3', 'clear', 'back'],
  ['4', '5', '6', 'sign', 'point'],
  ['7', '8', '9', '0'],
];
const SYMBOLS = {sign: '±', point: '.', clear: 'C', bound: '< >'};
const SHORT_SCREEN = 720;

const useShortScreen = () => useSafeAreaFrame().height < SHORT_SCREEN;

/** Rows of keys. In a row that is short of some, the zero is wider. */
export const Keys = memo(function Keys({rows, onKey}) {
  const short = useShortScreen();
  const columns = rows[0].length;
  const widthOf = (span) => ({width: `${(100 * span) / columns}%`});
  return (
    <View role="group" aria-label={t('controls.keypad')} style={styles.keypad}>
      {rows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={[styles.cell, widthOf(key === '0' ? 1 + columns - keys.length : 1)]}>
              <Touchable
                label={/\d/.test(key) ? key : t(`controls.keys.${key}`)}
                onPress={() => onKey(key)}
                style={[styles.key, short && styles.shortKey]}>
                {key === 'back' ? (
                  <Icon name="backspace-outline" size={24} color={colors.text} />
                ) : (
                  <Text maxFontSizeMultiplier={1.4} style={styles.symbol}>
                    {SYMBOLS[key] ?? key}
                  </Text>
                )}
              </Touchable>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

/** `onRetype(valueAfter)` is given the function that makes the next value from the present one. */
export const Keypad = memo(function Keypad({openEnded, onRetype}) {
  const usual = useShortScreen() ? SHORT_ROWS : ROWS;
  const rows = openEnded ? [...usual.slice(0, -1), [...usual.at(-1), 'bound']] : usual;
  return <Keys rows={rows} onKey={(key) => onRetype((value) => afterKey(value, key))} />;
});

const styles = StyleSheet.create({
  keypad: {margin: -space.xs},
  row: {flexDirection: 'row'},
  cell: {padding: space.xs},
  key: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  shortKey: {height: sizes.target},
  symbol: {fontSize: 24, lineHeight: 30},
});
