import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {TileRow} from '../controls/TileRow';
import {PagedList} from '../form/PagedList';
import {PeriodPicker} from '../form/PeriodPicker';
import {HistoryCard} from '../form/RecordHistory';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useLabPages} from '../store/LabQuery';

export function AuditLogScreen() {
  const {t} = useTranslation();
  const go = useGo();
  const [action, setAction] = useState('');
  const [period, setPeriod] = useState({});
  const pages = useLabPages(
    async (lab, cursor) => {
      const {entries, next} = await lab.history.page({action, period}, cursor);
      return {items: entries, next};
    },
    [action, period],
  );
  const actions = ['create', 'update', 'state_change', 'delete'].map((value) => ({
    value,
    label: t(`form.history.actions.${value}`),
  }));

  // Only the plain record view can show a deleted record.
  const open = (record) => (record.deletedAt ? go.to('Record', {id: record.id}) : go.open(record));

  const drawEntry = (entry) => (
    <HistoryCard
      entry={entry}
      about={entry.name === entry.noun ? entry.noun : `${entry.noun}: ${entry.name}`}
      onPress={entry.record && (() => open(entry.record))}
    />
  );

  return (
    <LabScreen
      title={t('settings.audit.title')}
      scroll={false}
      top={
        <TileRow>
          <Dropdown
            label={t('settings.audit.change')}
            options={[{value: '', label: t('settings.audit.anyChange')}, ...actions]}
            value={action}
            onChange={setAction}
          />
          <PeriodPicker value={period} onChange={setPeriod} />
        </TileRow>
      }>
      <PagedList
        pages={pages}
        keyOf={(entry) => String(entry.seq)}
        drawItem={drawEntry}
        empty={<EmptyState icon="history" title={t('settings.audit.empty')} message={t('settings.audit.emptyHint')} />}
      />
    </LabScreen>
  );
}
