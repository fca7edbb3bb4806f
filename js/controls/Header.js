import {StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {space} from '../theme/Theme';
import {IconButton} from './IconButton';
import {useNarrow} from './Narrow';
import {Text} from './Text';

// The header never scrolls away, so its growth is bounded to leave room for the page.
const MAX_SCALE = {title: 1.2, subtitle: 1.5};

export function Header({title, subtitle, onBack, onTouchBack, right, large}) {
  const smallTitle = useNarrow() ? styles.narrowTitle : styles.smallTitle;
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} onPressIn={onTouchBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_SCALE.title}
          style={!large && smallTitle}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" muted numberOfLines={3} maxFontSizeMultiplier={MAX_SCALE.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 68,
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  withBack: {paddingLeft: space.xs},
  titles: {flex: 1},
  smallTitle: {fontSize: 19, lineHeight: 24},
  narrowTitle: {fontSize: 17, lineHeight: 22},
  right: {flexDirection: 'row', alignItems: 'center', maxWidth: '55%'},
});
