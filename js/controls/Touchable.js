import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';

const HAS_RIPPLE = Platform.OS === 'android';

/** The base of everything tappable. `onPress` is called with no event. */
export function Touchable({label, role = 'button', filled, disabled, onPress, style, children, ...props}) {
  const color = filled ? colors.rippleOnFill : colors.ripple;
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      android_ripple={HAS_RIPPLE ? {color, foreground: true} : undefined}
      disabled={disabled || !onPress}
      // A phone's default. A browser would wait 50 ms.
      delayPressIn={0}
      onPress={() => onPress()}
      style={[styles.touchable, style]}>
      {({pressed}) => (
        <>
          {children}
          {pressed && !HAS_RIPPLE && <View style={[styles.shade, {backgroundColor: color}]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: {overflow: 'hidden'},
  shade: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
