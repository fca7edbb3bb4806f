import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {clauseNumber} from '../records/evidence/Clauses';
import {LabScreen} from '../shell/LabScreen';
import {DeviceRow} from './DeviceRow';
import {ReadinessSummary, useReadiness} from './ReadinessSummary';

function Matrix({rows}) {
  const {t} = useTranslation();
  if (rows.length === 0) {
    return <EmptyState icon="bed-outline" title={t('poct.tally', {count: 0})} message={t('poct.hint')} />;
  }
  return (
    <>
      <ReadinessSummary rows={rows} />
      {[...rows]
        .sort((a, b) => a.isReady - b.isReady)
        .map((row) => (
          <DeviceRow key={row.device.id} row={row} />
        ))}
      <AidNote />
    </>
  );
}

/** Route `PoctReadiness`. */
export function ReadinessScreen() {
  const {t} = useTranslation();
  const rows = useReadiness();
  return (
    <LabScreen title={t('poct.title')} subtitle={clauseNumber('A')}>
      {rows ? <Matrix rows={rows} /> : <Loading />}
    </LabScreen>
  );
}
