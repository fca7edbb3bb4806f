import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {colors, fonts, sizes, space} from '../theme/Theme';
import {InputFrame} from './InputFrame';

export function Input({value, invalid, leading, trailing, frameStyle, style, onFocus, onBlur, ...props}) {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame focused={focused} invalid={invalid} style={frameStyle}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        {...props}
        aria-invalid={invalid}
        value={String(value ?? '')}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});
