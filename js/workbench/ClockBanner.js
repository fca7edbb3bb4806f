import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {formatDay} from '../locale/Formats';
import {categories} from '../records/definitions/Definitions';
import {useGo} from '../shell/Go';
import {useLabQuery} from '../store/LabQuery';

// Once a document is signed, its date cannot be changed.
const CORRECTABLE = [...categories.map(({id}) => id).filter((id) => id !== 'document'), 'env_limit', 'qc_series'];

export function ClockBanner() {
  const {t} = useTranslation();
  const go = useGo();
  const record = useLabQuery((lab) => lab.records.latestAfterToday(CORRECTABLE));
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
