import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {SearchBox} from '../controls/SearchBox';
import {TileRow} from '../controls/TileRow';
import {PagedList} from '../form/PagedList';
import {PeriodPicker} from '../form/PeriodPicker';
import {LogCard} from '../form/RecordHistory';
import {logChoicesOf} from '../records/history/LogFilters';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useLabState, useReadOnly} from '../store/LabContext';
import {useLabPages} from '../store/LabQuery';

const drawEntry = (entry) => <LogCard entry={entry} />;

/** The way in from Inspection. */
export function AuditLogCard() {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <ItemCard
      icon="history"
      title={t('settings.audit.title')}
      subtitle={t('history.log.inspectionHint')}
      chevron
      onPress={() => go.to('AuditLog')}
    />
  );
}

export function AuditLogScreen() {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const operators = useLabState((state) => state.operators);
  const pins = useLabState((state) => state.pins);
  const [filter, setFilter] = useState({operatorId: '', category: '', action: '', period: {}, query: ''});
  const setter = (key) => (value) => setFilter((now) => ({...now, [key]: value}));
  const pages = useLabPages(
    async (lab, asked, cursor) => {
      const {entries, next} = await lab.history.page(asked, cursor);
      return {items: entries, next};
    },
    [filter],
  );

  return (
    <LabScreen
      title={t('settings.audit.title')}
      subtitle={readOnly ? t('history.log.withoutDeleted') : undefined}
      actions={<Slot name="auditLog.actions" filter={filter} />}
      scroll={false}
      top={<SearchBox value={filter.query} onChangeText={setter('query')} placeholder={t('history.log.search')} />}>
      <PagedList
        pages={pages}
        keyOf={(entry) => String(entry.seq)}
        drawItem={drawEntry}
        header={
          <TileRow>
            {Object.entries(logChoicesOf({operators, pins})).map(([key, options]) => (
              <Dropdown
                key={key}
                label={t(`history.log.filters.${key}.label`)}
                options={[{value: '', label: t(`history.log.filters.${key}.any`)}, ...options]}
                value={filter[key]}
                onChange={setter(key)}
              />
            ))}
            <PeriodPicker value={filter.period} onChange={setter('period')} />
          </TileRow>
        }
        empty={<EmptyState icon="history" title={t('settings.audit.empty')} message={t('registration.noMatchHint')} />}
      />
    </LabScreen>
  );
}
