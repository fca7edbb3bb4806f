import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';
import {radius, space} from '../theme/Theme';
import {Card} from './Card';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {figureText, isGiven, nameShowing} from './Wording';

export const ItemCard = steady(function ItemCard({tone, onPress, label, action, ...item}) {
  const {lead, title, subtitle, caption, note, chip, figure} = item;
  const rowStyle = [styles.row, action && styles.beforeAction];
  return (
    <Card tone={tone} label={onPress ? undefined : label} style={styles.card}>
      {onPress ? (
        <Touchable
          label={nameShowing(label, lead, title, subtitle, caption, note, chip?.label, figureText(figure))}
          onPress={onPress}
          style={rowStyle}>
          <ItemContent {...item} />
        </Touchable>
      ) : (
        <View style={rowStyle}>
          <ItemContent {...item} />
        </View>
      )}
      {Boolean(action) && <IconButton {...action} />}
    </Card>
  );
});

function ItemContent({thumbnail, icon, lead, title, subtitle, caption, note, chip, figure, chevron}) {
  return (
    <>
      {thumbnail}
      {isGiven(icon) && <Icon name={icon} size={24} />}
      {isGiven(lead) && (
        <Text variant="label" tone="info" style={styles.lead}>
          {lead}
        </Text>
      )}
      <View style={styles.middle}>
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {[subtitle, caption, note].filter(isGiven).map((line, index) => (
            <Text key={index} variant="caption" muted>
              {line}
            </Text>
          ))}
        </View>
        {Boolean(chip) && <Chip {...chip} />}
      </View>
      {isGiven(figure) && (
        <Text variant="label" muted={String(figure) === '0'}>
          {figureText(figure)}
        </Text>
      )}
      {Boolean(chevron) && <Icon name="chevron-right" size={20} color={colors.muted} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.card - 1,
  },
  beforeAction: {paddingRight: 0},
  lead: {minWidth: 28},
  // The chip drops under the texts when it would squeeze them below their basis.
  middle: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs},
  texts: {flexGrow: 1, flexBasis: 150, maxWidth: '100%'},
});
