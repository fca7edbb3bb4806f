import {StyleSheet, View} from 'react-native';
import {Text} from '../controls/Text';
import {space} from '../theme/Theme';
import {PeriodPicker} from './PeriodPicker';

/** A list's heading, with the period that the list covers beside it. */
export function PeriodHeading({title, period, onPeriod}) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <PeriodPicker value={period} onChange={onPeriod} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.sm,
  },
});
