import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {EmptyState} from '../controls/EmptyState';
import {PagedList} from '../form/PagedList';
import {nameOf} from '../records/definitions/Describe';
import {clauseNumber} from '../records/evidence/Clauses';
import {LabScreen} from '../shell/LabScreen';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {byName} from '../utilities/Lists';
import {DeviceRow} from './DeviceRow';
import {ReadinessSummary, useReadiness} from './ReadinessSummary';

const inOrder = (one, other) => one.isReady - other.isReady || byName(nameOf(one.device), nameOf(other.device));

const drawRow = (row) => <DeviceRow row={row} />;

/** Route `PoctReadiness`. */
export function ReadinessScreen() {
  const {t} = useTranslation();
  const all = useReadiness();
  const sections = useSections({browsing: true});
  const rows = sections && all?.filter(({device}) => sections.shows(device, sections.mine)).sort(inOrder);
  return (
    <LabScreen title={t('poct.title')} subtitle={clauseNumber('A')} scroll={false}>
      <PagedList
        pages={{items: rows}}
        keyOf={(row) => row.device.id}
        drawItem={drawRow}
        header={
          <>
            <SectionSwitch sections={sections} />
            {rows?.length > 0 && <ReadinessSummary rows={rows} />}
          </>
        }
        empty={<EmptyState icon="bed-outline" title={t('poct.tally', {count: 0})} message={t('poct.hint')} />}
        footer={rows?.length > 0 ? <AidNote /> : undefined}
      />
    </LabScreen>
  );
}

ReadinessScreen.readAhead = (reader) => Promise.all([useReadiness.readAhead(reader), useSections.readAhead(reader)]);
