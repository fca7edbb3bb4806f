import {StyleSheet, View} from 'react-native';
import {Text} from '../controls/Text';
import {figureText} from '../controls/Wording';
import {space} from '../theme/Theme';

/** The `[{label, value}]` that sum a chart up, in a row beneath it. */
export function ChartFigures({figures, note}) {
  return (
    <View style={styles.row}>
      {figures.map(({label, value}) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" muted>
            {label}
          </Text>
          <Text variant="heading">{figureText(value) ?? '–'}</Text>
        </View>
      ))}
      {Boolean(note) && (
        <Text variant="caption" muted style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: space.sm},
  note: {width: '100%', textAlign: 'center'},
  // Reversed, so that the label is read before the figure above it.
  figure: {flexDirection: 'column-reverse', alignItems: 'center'},
});
