import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '../controls/Banner';
import {useFeedback} from '../controls/Feedback';
import {useLab, useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

/** What has gone wrong between the app and the phone, with no screen open that could have said so. */
export function PhoneBanners() {
  const {t} = useTranslation();
  const {reminders, refresh} = useLab();
  const {attempt} = useFeedback();
  const isStale = useLabState((state) => state.isStale);
  const isAllowed = useLabQuery(reminders.isAllowed);
  const haveFailed = useStore(reminders.status, (status) => status.haveFailed);

  const banner = (words, mend) => (
    <Banner
      tone="warning"
      title={t(`workbench.${words}.title`)}
      message={t(`workbench.${words}.message`)}
      action={{label: t(`workbench.${words}.action`), onPress: () => attempt(mend)}}
    />
  );
  return (
    <>
      {isStale && banner('stale', refresh)}
      {isAllowed === false ? banner('denied', reminders.allow) : haveFailed && banner('unset', reminders.update)}
    </>
  );
}
