import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/EmptyState';
import {Tabs} from '../controls/Tabs';
import {PagedList} from '../form/PagedList';
import {HistoryCard} from '../form/RecordHistory';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useLabPages} from '../store/LabQuery';

export function AuditLogScreen() {
  const {t} = useTranslation();
  const go = useGo();
  const [action, setAction] = useState('');
  const pages = useLabPages(
    async (lab, cursor) => {
      const {entries, next} = await lab.history.page(action, cursor);
      return {items: entries, next};
    },
    [action],
  );
  const actions = ['create', 'update', 'delete'].map((value) => ({value, label: t(`form.history.actions.${value}`)}));

  const drawEntry = (entry) => (
    <HistoryCard
      entry={entry}
      about={entry.name === entry.noun ? entry.noun : `${entry.noun}: ${entry.name}`}
      onPress={entry.recordId && (() => go.to('Record', {id: entry.recordId}))}
    />
  );

  return (
    <LabScreen
      title={t('settings.audit.title')}
      scroll={false}
      top={<Tabs options={[{value: '', label: t('common.all')}, ...actions]} value={action} onChange={setAction} />}>
      <PagedList
        pages={pages}
        keyOf={(entry) => String(entry.seq)}
        drawItem={drawEntry}
        empty={<EmptyState icon="history" title={t('settings.audit.empty')} message={t('settings.audit.emptyHint')} />}
      />
    </LabScreen>
  );
}
