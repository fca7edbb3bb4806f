import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {colors, radius, sizes, space} from '../theme/Theme';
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
const SYMBOLS = {sign: '±', point: '.', clear: 'C'};
const SHORT_SCREEN = 720;

export function Keypad({value, onChange}) {
  const {t} = useTranslation();
  const short = useSafeAreaFrame().height < SHORT_SCREEN;
  return (
    <View role="group" aria-label={t('controls.keypad')} style={styles.keypad}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={[styles.cell, key === '0' && styles.wide]}>
              <Touchable
                label={/\d/.test(key) ? key : t(`controls.keys.${key}`)}
                onPress={() => onChange(afterKey(value, key))}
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
}

const styles = StyleSheet.create({
  keypad: {margin: -space.xs},
  row: {flexDirection: 'row'},
  cell: {width: '25%', padding: space.xs},
  wide: {width: '75%'},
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
