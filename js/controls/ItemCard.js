import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';
import {radius, space} from '../theme/Theme';
import {Card} from './Card';
import {Pill} from './Chip';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {figureText, isGiven, nameShowing} from './Wording';

export const ItemCard = steady(function ItemCard({tone, onPress, onPressIn, label, action, ...item}) {
  const {lead, title, subtitle, caption, note, chip, figure} = item;
  const name = onPress
    ? nameShowing(label, lead, title, subtitle, caption, note, chip?.label, figureText(figure))
    : label;
  const content = <ItemContent {...item} />;
  if (!action) {
    return (
      <Card {...{tone, onPress, onPressIn}} label={name} style={[styles.row, styles.alone]}>
        {content}
      </Card>
    );
  }
  const rowStyle = [styles.row, styles.beforeAction];
  return (
    <Card tone={tone} label={onPress ? undefined : label} style={styles.card}>
      {onPress ? (
        <Touchable label={name} onPress={onPress} onPressIn={onPressIn} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      <IconButton {...action} />
    </Card>
  );
});

function ItemContent({thumbnail, icon, lead, title, subtitle, caption, note, chip, figure, chevron}) {
  const texts = (
    <View style={chip ? styles.textsBesideChip : styles.texts}>
      <Text variant="label">{title}</Text>
      {[subtitle, caption, note].filter(isGiven).map((line, index) => (
        <Text key={index} variant="caption" muted>
          {line}
        </Text>
      ))}
    </View>
  );
  return (
    <>
      {thumbnail}
      {isGiven(icon) && <Icon name={icon} size={24} />}
      {isGiven(lead) && (
        <Text variant="label" tone="info" style={styles.lead}>
          {lead}
        </Text>
      )}
      {chip ? (
        <View style={styles.middle}>
          {texts}
          <Pill {...chip} />
        </View>
      ) : (
        texts
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  alone: {minHeight: 58},
  beforeAction: {flex: 1, minHeight: 56, paddingRight: 0, borderRadius: radius.card - 1},
  texts: {flex: 1},
  lead: {minWidth: 28},
  // The chip drops under the texts when it would squeeze them below their basis.
  middle: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs},
  textsBesideChip: {flexGrow: 1, flexBasis: 150, maxWidth: '100%'},
});
