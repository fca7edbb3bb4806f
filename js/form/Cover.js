import {Banner} from '../controls/Banner';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {t} from '../locale/Locale';
import {useLab, useReadOnly} from '../store/LabContext';

/** Stands in for health or exposure details. `onShow(lab.privacy)` uncovers them. */
export function Cover({compact, onShow}) {
  const {privacy} = useLab();
  const {attempt} = useFeedback();
  return useReadOnly() ? (
    <Banner tone="info" title={t('form.withheld.title')} message={t('form.withheld.message')} />
  ) : (
    <EmptyState
      compact={compact}
      icon="eye-off-outline"
      title={t('privacy.covered')}
      message={t('privacy.why')}
      action={{icon: 'eye-outline', label: t('privacy.show'), onPress: () => attempt(() => onShow(privacy))}}
    />
  );
}
