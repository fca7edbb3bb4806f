import {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, tones} from '../theme/Colors';
import {radius, sizes, space} from '../theme/Theme';
import {useBusyPress} from './BusyPress';
import {InButtonRow} from './ButtonRow';
import {Icon} from './Icon';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';

const palettes = {
  usual: {text: colors.primary, border: colors.outline, fill: colors.primary, onFill: colors.onPrimary},
  danger: {text: tones.problem.text, border: tones.problem.line, fill: tones.problem.text, onFill: colors.onPrimary},
  disabled: {text: colors.muted, border: colors.divider, fill: tones.neutral.fill, onFill: colors.muted},
};

export const Button = steady(function Button({
  label,
  onPress,
  onPressIn,
  kind = 'filled',
  danger,
  icon,
  disabled,
  busy,
}) {
  const [pending, press] = useBusyPress(onPress);
  const inRow = useContext(InButtonRow);
  const working = Boolean(busy) || pending;
  const filled = kind === 'filled';
  const palette = disabled ? palettes.disabled : palettes[danger ? 'danger' : 'usual'];
  const color = filled ? palette.onFill : palette.text;

  return (
    <Touchable
      label={label}
      aria-busy={working}
      disabled={Boolean(disabled) || working}
      filled={filled}
      onPress={press}
      onPressIn={onPressIn}
      style={[
        styles.button,
        filled && {backgroundColor: palette.fill},
        kind === 'outlined' && [styles.outlined, {borderColor: palette.border}],
        inRow && (filled ? styles.mainInRow : styles.inRow),
      ]}>
      {working && <ActivityIndicator aria-hidden color={color} />}
      {!working && Boolean(icon) && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  outlined: {borderWidth: 1.5, backgroundColor: colors.card},
  inRow: {flexGrow: 1},
  mainInRow: {flexGrow: 2},
  label: {flexShrink: 1, textAlign: 'center'},
});
