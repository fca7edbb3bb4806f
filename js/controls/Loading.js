import {ActivityIndicator, StyleSheet} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';

export function Loading() {
  return (
    <ActivityIndicator aria-label={t('controls.loading')} size="large" color={colors.primary} style={styles.loading} />
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, padding: space.xl},
});
