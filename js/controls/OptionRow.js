import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';
import {radius, sizes, space} from '../theme/Theme';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {spokenName} from './Wording';

const marks = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
};

export const OptionRow = steady(function OptionRow({role, label, detail, chip, checked, onPress, onPressIn, style}) {
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={spokenName(detail, chip?.label) || undefined}
      aria-checked={checked}
      onPress={onPress}
      onPressIn={onPressIn}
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
      {Boolean(chip) && <Chip {...chip} />}
    </Touchable>
  );
});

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
