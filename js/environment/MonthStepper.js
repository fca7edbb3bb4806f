import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Dropdown} from '../controls/Dropdown';
import {IconButton} from '../controls/IconButton';
import {formatMonth} from '../locale/Formats';
import {addMonths} from '../utilities/Dates';

/** Steps through, or picks from, the months from `first` to `last`. A month is its first day. */
export function MonthStepper({value, first, last, onChange}) {
  const {t} = useTranslation();
  const options = [];
  for (let month = last; month >= first || month >= value; month = addMonths(month, -1)) {
    options.push({value: month, label: formatMonth(month)});
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('environment.chart.previousMonth')}
        disabled={value <= first}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Dropdown label={t('environment.chart.month')} options={options} value={value} onChange={onChange} />
      <IconButton
        icon="chevron-right"
        label={t('environment.chart.nextMonth')}
        disabled={value >= last}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
