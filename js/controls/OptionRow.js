import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const marks = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
};

export function OptionRow({role, label, detail, checked, onPress, style}) {
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={detail || undefined}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, style]}>
      <Icon name={marks[role][checked ? 'on' : 'off']} size={24} color={checked ? colors.primary : colors.muted} />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" muted>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    padding: space.xs,
    borderRadius: radius.card,
  },
  texts: {flex: 1},
});
