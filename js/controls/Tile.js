import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fonts, space} from '../theme/Theme';
import {Card} from './Card';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {Ring} from './Ring';
import {Text} from './Text';
import {figureText, isGiven, nameShowing} from './Wording';

export function Tile({icon, title, count, label, chip, progress, onPress}) {
  const {t} = useTranslation();
  const progressText = progress?.total > 0 && t('controls.doneOf', {done: progress.done, total: progress.total});
  return (
    <Card
      label={nameShowing(label, title, figureText(count), progressText, chip?.label)}
      onPress={onPress}
      style={styles.tile}>
      <View style={styles.summary}>
        <Text style={styles.title}>{title}</Text>
        <View style={styles.head}>
          <Icon name={icon} size={26} />
          {isGiven(count) && (
            <Text variant="figure" muted={String(count) === '0'} style={styles.count}>
              {figureText(count)}
            </Text>
          )}
        </View>
      </View>
      {progressText && (
        <View style={styles.progress}>
          <Ring fraction={progress.done / progress.total} size={20} label={progressText} />
          <Text variant="caption" muted style={styles.progressText}>
            {progressText}
          </Text>
        </View>
      )}
      {Boolean(chip) && <Chip {...chip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 6, minHeight: 92, paddingHorizontal: 10},
  // Reversed, so that the title is read before the count above it.
  summary: {flexDirection: 'column-reverse', gap: 6},
  head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
  count: {fontSize: 20},
  title: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 18},
  progress: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  progressText: {flexShrink: 1},
});
