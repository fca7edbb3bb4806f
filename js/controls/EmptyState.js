import {StyleSheet, View} from 'react-native';
import {colors, space} from '../theme/Theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export function EmptyState({icon, title, message, action, compact}) {
  if (compact && !title && !action) {
    return (
      <View style={styles.line}>
        {Boolean(icon) && <Icon name={icon} size={24} />}
        <Text variant="caption" muted style={styles.lineText}>
          {message}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.empty, compact && styles.compact]}>
      {Boolean(icon) && (
        <View style={!compact && styles.badge}>
          <Icon name={icon} size={compact ? 28 : 36} />
        </View>
      )}
      {Boolean(title) && (
        <Text variant={compact ? 'label' : 'heading'} style={styles.text}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text variant={compact ? 'caption' : 'body'} muted style={styles.text}>
          {message}
        </Text>
      )}
      {Boolean(action) && (
        <View style={styles.action}>
          <Button kind={compact ? 'outlined' : 'filled'} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 40},
  compact: {gap: space.xs, paddingVertical: space.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 11, paddingVertical: space.xs},
  lineText: {flex: 1},
  badge: {
    width: 76,
    height: 76,
    marginBottom: space.sm,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
  text: {width: '100%', maxWidth: 340, textAlign: 'center'},
  action: {minWidth: 160, maxWidth: '100%', marginTop: space.sm},
});
