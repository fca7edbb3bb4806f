import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../theme/Colors';
import {fonts, radius, space, stylesByTone} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A Chip for a row. */
export function Pill({tone, label, icon}) {
  const key = tone ?? 'neutral';
  return (
    <View style={[styles.chip, fills[key]]}>
      <Icon name={icon ?? tones[key].icon} size={14} color={tones[key].text} />
      <Text tone={key} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const Chip = memo(function Chip(chip) {
  return (
    <View style={styles.holder}>
      <Pill {...chip} />
    </View>
  );
});

const fills = stylesByTone(({fill}) => ({backgroundColor: fill}));

const styles = StyleSheet.create({
  // The holder takes its parent's alignment, so the pill hugs its text in a row and in a column alike.
  holder: {flexDirection: 'row', maxWidth: '100%'},
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1, fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
});
