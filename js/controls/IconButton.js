import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors} from '../theme/Colors';
import {radius, sizes} from '../theme/Theme';
import {useBusyPress} from './BusyPress';
import {Icon} from './Icon';
import {steady} from './Steady';
import {Touchable} from './Touchable';

export const IconButton = steady(function IconButton({icon, label, hint, disabled, onPress, onPressIn}) {
  const [busy, press] = useBusyPress(onPress);
  const color = disabled ? colors.inputBorder : colors.primary;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      onPressIn={onPressIn}
      style={styles.button}>
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
