import {memo} from 'react';
import {StyleSheet, Text as NativeText} from 'react-native';
import {colors} from '../theme/Colors';
import {fonts, stylesByTone} from '../theme/Theme';

export const Text = memo(function Text({variant = 'body', tone, muted, style, ...props}) {
  const color = toned[tone] ?? (muted && styles.muted);
  return <NativeText {...props} style={[styles.text, variants[variant], color, style]} />;
});

const styles = StyleSheet.create({
  // `flexShrink` is a phone's default. Without it a browser would wrap text in a row that a phone lets overflow.
  text: {flexShrink: 0, color: colors.text},
  muted: {color: colors.muted},
});

const toned = stylesByTone(({text}) => ({color: text}));

const variants = StyleSheet.create({
  title: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  label: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  figure: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
});
