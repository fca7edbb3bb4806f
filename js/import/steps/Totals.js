import {StyleSheet, View} from 'react-native';
import {Card} from '../../controls/Card';
import {Text} from '../../controls/Text';
import {formatCount} from '../../locale/Formats';
import {space} from '../../theme/Theme';

/** A row of `{label, count, tone}`. A count of zero is not coloured. */
export function Totals({totals}) {
  return (
    <View style={styles.totals}>
      {totals.map(({label, count, tone}) => (
        <Card
          key={label}
          label={`${label}: ${formatCount(count)}`}
          tone={count > 0 ? tone : undefined}
          style={styles.total}>
          <Text variant="figure" tone={count > 0 ? tone : undefined}>
            {formatCount(count)}
          </Text>
          <Text variant="caption" muted>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  total: {flexGrow: 1, flexBasis: 88, alignItems: 'center', gap: 0},
});
