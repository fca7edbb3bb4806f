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
      {rows.filter(Boolean).map(({label, value, onPress}, index) =>
        onPress ? (
          <Touchable
            key={index}
            label={isValidElement(value) ? undefined : spokenName(label, value)}
            onPress={onPress}
            style={[styles.row, styles.link]}>
            <Fact label={label} value={value} linked />
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ) : (
          <View key={index} style={styles.row}>
            <Fact label={label} value={value} />
          </View>
        ),
      )}
    </View>
  );
}

function Fact({label, value, linked}) {
  return (
    <View style={styles.fact}>
      <Text muted style={styles.part}>
        {label}
      </Text>
      <View style={styles.part}>
        {isValidElement(value) ? (
          value
        ) : (
          <Text tone={linked && 'info'} style={linked && styles.linkText}>
            {isGiven(value) ? value : '–'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, paddingVertical: 6},
  link: {minHeight: sizes.target, borderRadius: space.sm},
  // A value too long to share the line wraps under its label.
  fact: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  part: {maxWidth: '100%'},
  linkText: {fontFamily: fonts.medium},
});
