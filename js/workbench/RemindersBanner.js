import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {useFeedback} from '../controls/Feedback';
import {useLab} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

export function RemindersBanner() {
  const {t} = useTranslation();
  const {reminders} = useLab();
  const {attempt} = useFeedback();
  const isAllowed = useLabQuery(reminders.isAllowed);
  return (
    isAllowed === false && (
      <Banner
        tone="warning"
        title={t('workbench.denied.title')}
        message={t('workbench.denied.message')}
        action={{label: t('workbench.denied.action'), onPress: () => attempt(reminders.allow)}}
      />
    )
  );
}
