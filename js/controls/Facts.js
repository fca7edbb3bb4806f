import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts, sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {isGiven, spokenName} from './Wording';

export function Facts({rows}) {
  return (
    <View>
      {rows.filter(Boolean).map(({label, value, onPress, onPressIn}, index) =>
        onPress ? (
          <Touchable
            key={index}
            label={isValidElement(value) ? undefined : spokenName(label, value)}
            onPress={onPress}
            onPressIn={onPressIn}
            style={[styles.row, styles.link]}>
            <Fact label={label} value={value} linked />
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ) : (
          <Fact key={index} label={label} value={value} />
        ),
      )}
    </View>
  );
}

function Fact({label, value, linked}) {
  return (
    <View style={[styles.fact, linked ? styles.inLink : styles.row]}>
      <Text muted style={styles.part}>
        {label}
      </Text>
      {isValidElement(value) ? (
        <View style={styles.part}>{value}</View>
      ) : (
        <Text tone={linked && 'info'} style={[styles.part, linked && styles.linkText]}>
          {isGiven(value) ? value : '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.xs, paddingVertical: 6},
  inLink: {flex: 1},
  link: {flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: sizes.target, borderRadius: space.sm},
  // A value too long to share the line wraps under its label.
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  part: {maxWidth: '100%'},
  linkText: {fontFamily: fonts.medium},
});
