import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../theme/Colors';
import {space} from '../theme/Theme';
import {useAnnouncement} from './Announcement';
import {Icon} from './Icon';
import {InCell} from './TableGrid';
import {Text} from './Text';
import {spokenName} from './Wording';

export function Field({label, required, error, help, children}) {
  const inCell = useContext(InCell);
  useAnnouncement(!inCell && error && spokenName(label, error));
  if (inCell) {
    return children;
  }
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <View style={styles.line}>
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
          {Boolean(required) && (
            <Text aria-hidden variant="label" tone="problem">
              *
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.line}>
          <Icon name={tones.problem.icon} size={17} color={tones.problem.text} />
          <Text role="alert" variant="caption" tone="problem" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
      {Boolean(help) && (
        <Text variant="caption" muted style={styles.help}>
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  line: {flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs},
  text: {flexShrink: 1},
  help: {paddingHorizontal: space.xs},
});
