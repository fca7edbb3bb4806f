import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../theme/Colors';
import {space} from '../theme/Theme';
import {useAnnouncement} from './Announcement';
import {Icon} from './Icon';
import {InCell} from './TableGrid';
import {Text} from './Text';
import {spokenName} from './Wording';

const Label = ({text, required}) =>
  required ? (
    <View style={[styles.line, styles.inset]}>
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <Text aria-hidden variant="label" tone="problem">
        *
      </Text>
    </View>
  ) : (
    <Text variant="label" style={styles.inset}>
      {text}
    </Text>
  );

export function Field({label, required, error, help, children}) {
  const inCell = useContext(InCell);
  useAnnouncement(!inCell && error && spokenName(label, error));
  if (inCell) {
    return children;
  }
  return (
    <View style={styles.field}>
      {Boolean(label) && <Label text={label} required={required} />}
      {children}
      {Boolean(error) && (
        <View style={[styles.line, styles.inset]}>
          <Icon name={tones.problem.icon} size={17} color={tones.problem.text} />
          <Text role="alert" variant="caption" tone="problem" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
      {Boolean(help) && (
        <Text variant="caption" muted style={styles.inset}>
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  line: {flexDirection: 'row', gap: space.xs},
  text: {flexShrink: 1},
  inset: {paddingHorizontal: space.xs},
});
