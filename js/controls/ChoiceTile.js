import {StyleSheet} from 'react-native';
import {colors} from '../theme/Colors';
import {fonts, radius, sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The tile that choices, tabs and dropdowns share. Choosing it never changes its size, so its neighbours stay put. */
export const ChoiceTile = steady(function ChoiceTile({
  text,
  icon,
  trailingIcon,
  chosen,
  tight,
  label = text,
  ...props
}) {
  const color = chosen ? colors.primary : colors.text;
  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.tile, chosen && styles.chosen, tight && (chosen ? styles.tightChosen : styles.tight)]}>
      {Boolean(icon) && <Icon name={icon} size={18} color={color} />}
      <Text style={[styles.text, {color}]}>{text}</Text>
      {Boolean(trailingIcon) && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 56,
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: {
    paddingHorizontal: space.md - 1,
    paddingVertical: space.sm - 1,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.selected,
  },
  tight: {minWidth: sizes.target, paddingHorizontal: space.sm},
  tightChosen: {minWidth: sizes.target, paddingHorizontal: space.sm - 1},
  text: {flexShrink: 1, fontFamily: fonts.medium},
});
