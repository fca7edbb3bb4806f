import {StyleSheet, View} from 'react-native';
import {Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {formatCount} from '../locale/Formats';
import {colors} from '../theme/Colors';
import {sizes, space} from '../theme/Theme';

/** A bar chart that lies on its side, so that long names fit. A bar is `{label, value, onPress}`. */
export function Bars({bars}) {
  const most = Math.max(...bars.map(({value}) => value));
  return (
    <View>
      {bars.map(({label, value, onPress}) => (
        <Touchable key={label} label={`${label} ${formatCount(value)}`} onPress={onPress} style={styles.row}>
          <View style={styles.words}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="label">{formatCount(value)}</Text>
          </View>
          <View style={[styles.bar, {width: `${(100 * value) / most}%`}]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.target, justifyContent: 'center', gap: space.xs},
  words: {flexDirection: 'row', gap: space.sm},
  label: {flex: 1},
  bar: {height: 10, minWidth: 2, borderRadius: 5, backgroundColor: colors.outline},
});
