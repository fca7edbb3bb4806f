import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../theme/Colors';
import {fonts, radius, space} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';

export const Chip = memo(function Chip({tone, label, icon}) {
  const look = tones[tone ?? 'neutral'];
  return (
    <View style={styles.holder}>
      <View style={[styles.chip, {backgroundColor: look.fill}]}>
        <Icon name={icon ?? look.icon} size={14} color={look.text} />
        <Text style={[styles.label, {color: look.text}]}>{label}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The holder takes its parent's alignment, so the pill hugs its text in a row and in a column alike.
  holder: {flexDirection: 'row', maxWidth: '100%'},
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1, fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
});
