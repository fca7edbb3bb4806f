import {TouchableRipple} from 'react-native-paper';
import {colors} from '../theme/Theme';

/** The base of everything tappable. `onPress` is called with no event. */
export function Touchable({label, role = 'button', filled, onPress, children, ...props}) {
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      aria-label={label}
      rippleColor={filled ? colors.rippleOnFill : colors.ripple}
      onPress={onPress ? () => onPress() : undefined}>
      <>{children}</>
    </TouchableRipple>
  );
}
