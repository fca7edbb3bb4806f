import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {formatDay} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {useLabQuery} from '../store/LabQuery';

export function ClockBanner() {
  const {t} = useTranslation();
  const go = useGo();
  const record = useLabQuery((lab) => lab.records.latestAfterToday());
  return (
    record && (
      <Banner
        tone="warning"
        title={t('workbench.clock.title', {day: formatDay(record.day)})}
        message={t('workbench.clock.message')}
        action={{label: t('workbench.clock.action'), onPress: () => go.open(record)}}
      />
    )
  );
}
