import {StyleSheet} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {radius, space} from '../theme/Theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

export function SearchBox({value, onChangeText, placeholder}) {
  const prompt = placeholder ?? t('controls.search');
  return (
    <Input
      role="searchbox"
      aria-label={prompt}
      placeholder={prompt}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color={colors.muted} />}
      trailing={
        Boolean(value) && (
          <IconButton icon="close" label={t('controls.clear')} hint={prompt} onPress={() => onChangeText('')} />
        )
      }
      frameStyle={styles.frame}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  frame: {paddingLeft: space.md, borderRadius: radius.pill + 1},
  input: {paddingLeft: space.sm},
});
