import {StyleSheet} from 'react-native';
import {t} from '../locale/Locale';
import {space} from '../theme/Theme';
import {Text} from './Text';

export function AidNote() {
  return (
    <Text variant="caption" muted style={styles.note}>
      {t('controls.aidNote')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {paddingVertical: space.xs, fontSize: 12, textAlign: 'center'},
});
