import {StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Theme';

export const percentOf = (fraction) => Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

export const progressProps = (fraction, label) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label ?? t('controls.progress'),
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': percentOf(fraction),
});

export function Progress({fraction, label}) {
  return (
    <View {...progressProps(fraction, label)} style={styles.track}>
      <View style={[styles.bar, {width: `${percentOf(fraction)}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.divider},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.outline},
});
