import {StyleSheet, View} from 'react-native';
import {colors, radius, tones} from '../theme/Theme';

/** The outline that typed and picked values share. */
export function InputFrame({focused, invalid, style, children}) {
  const usual = focused ? colors.primary : colors.inputBorder;
  const borderColor = invalid ? tones.problem.line : usual;
  return (
    <View style={[styles.frame, {borderColor}, focused && {boxShadow: `0 0 0 1px ${borderColor}`}, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
