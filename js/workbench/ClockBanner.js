import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {useFeedback} from '../controls/Feedback';
import {formatDay, formatInstant} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

function SetBackBanner({when}) {
  const {t} = useTranslation();
  const {history} = useLab();
  const today = useToday();
  const {ask, toast} = useFeedback();

  async function confirm() {
    const reason = await ask({
      title: t('history.clock.question', {when}),
      message: t('history.clock.explanation', {today: formatDay(today)}),
      label: t('form.remove.reason'),
      confirmLabel: t('form.confirm'),
      onSubmit: history.confirmClock,
    });
    if (reason) {
      toast(t('history.clock.done'));
    }
  }

  return (
    <Banner
      tone="warning"
      title={t('history.clock.title', {when})}
      message={t('history.clock.message')}
      action={{label: t('history.clock.action'), onPress: confirm}}
    />
  );
}

export function ClockBanner() {
  const {t} = useTranslation();
  const go = useGo();
  const [behind, record] =
    useLabQuery((lab) => Promise.all([lab.history.clockBehind(), lab.records.latestAfterToday()])) ?? [];
  return (
    <>
      {behind && <SetBackBanner when={formatInstant(behind)} />}
      {record && (
        <Banner
          tone="warning"
          title={t('workbench.clock.title', {day: formatDay(record.day)})}
          message={t('workbench.clock.message')}
          action={{label: t('workbench.clock.action'), onPress: () => go.open(record)}}
        />
      )}
    </>
  );
}
