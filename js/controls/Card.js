import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../theme/Colors';
import {radius, sizes, space, stylesByTone} from '../theme/Theme';
import {Touchable} from './Touchable';

export function Card({tone, onPress, onPressIn, label, style, children}) {
  const look = [styles.card, glows[tone], style];
  return onPress ? (
    <Touchable label={label} onPress={onPress} onPressIn={onPressIn} style={look}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

const glows = stylesByTone(({line}) => ({borderColor: `${line}55`, boxShadow: `0 1px 5px ${line}66`}));

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    minHeight: sizes.target,
    padding: space.md,
    borderWidth: 1,
    borderColor: tones.neutral.fill,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
});
