import {StyleSheet} from 'react-native';
import {DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme} from 'react-native-paper';
import {colors, tones} from './Colors';

export {colors, tones};

// One family per weight: given a fontWeight, Android falls back to the system's typeface.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {card: 12, board: 20, pill: 24};

export const sizes = {target: 48, addButton: 56, content: 840, sheet: 560};

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({config: {fontFamily: fonts.regular, fontWeight: 'normal'}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.selected,
    onPrimaryContainer: colors.primary,
    secondaryContainer: colors.selected,
    onSecondaryContainer: colors.primary,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.board,
    onSurfaceVariant: colors.muted,
    outline: colors.inputBorder,
    outlineVariant: colors.divider,
    error: tones.problem.text,
    errorContainer: tones.problem.fill,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: tones.problem.text,
  },
  fonts: {
    regular: {fontFamily: fonts.regular},
    medium: {fontFamily: fonts.medium},
    bold: {fontFamily: fonts.semiBold},
    heavy: {fontFamily: fonts.bold},
  },
};

/** A style for each tone, from its colours. */
export const stylesByTone = (styleOf) =>
  StyleSheet.create(Object.fromEntries(Object.entries(tones).map(([tone, look]) => [tone, styleOf(look)])));
