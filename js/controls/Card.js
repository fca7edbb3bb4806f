import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space, tones} from '../theme/Theme';
import {Touchable} from './Touchable';

const glowOf = ({line}) => ({borderColor: `${line}55`, boxShadow: `0 1px 5px ${line}66`});

export function Card({tone, onPress, label, style, children}) {
  const look = [styles.card, tones[tone] && glowOf(tones[tone]), style];
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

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
