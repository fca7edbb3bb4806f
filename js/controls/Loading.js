import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../theme/Theme';

export function Loading() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator aria-label={t('controls.loading')} size="large" color={colors.primary} style={styles.loading} />
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, padding: space.xl},
});
