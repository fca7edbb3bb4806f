import {Pressable, StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {fonts, radius, space} from '../theme/Theme';
import {Card} from './Card';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {Ring} from './Ring';
import {steady} from './Steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {figureText} from './Wording';

const HEAD_HEIGHT = 46;

// It takes a tap like the rest of the tile, but is read on its own, so that the button's name holds through the day.
function Status({progress, chip, onPress}) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()} style={styles.status}>
      {progress && (
        <View style={styles.progress}>
          <Ring fraction={progress.done / progress.total} size={20} />
          <Text variant="caption" muted style={styles.progressText}>
            {t('controls.doneOf', progress)}
          </Text>
        </View>
      )}
      {chip && <Chip {...chip} />}
    </Pressable>
  );
}

export const Tile = steady(function Tile({icon, title, count, label, chip, progress, onPress, onPressIn}) {
  return (
    <Card style={styles.tile}>
      <Touchable label={label} onPress={onPress} onPressIn={onPressIn} style={styles.summary}>
        <Text style={styles.title}>{title}</Text>
      </Touchable>
      <View aria-hidden style={styles.head}>
        <Icon name={icon} size={26} />
        <Text variant="figure" muted={count === 0} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.count}>
          {figureText(count)}
        </Text>
      </View>
      {(progress || chip) && <Status progress={progress} chip={chip} onPress={onPress} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 0, minHeight: 92, padding: 0},
  status: {gap: 6, paddingHorizontal: 10, paddingBottom: space.md},
  summary: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingTop: HEAD_HEIGHT,
    paddingBottom: space.md,
    borderRadius: radius.card,
  },
  // It lies over the button, whose name gives the count in plain digits.
  head: {
    position: 'absolute',
    top: space.xs,
    left: 10,
    right: 10,
    height: HEAD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  count: {flex: 1, fontSize: 20, textAlign: 'right'},
  title: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 18},
  progress: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  progressText: {flexShrink: 1},
});
