import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {SearchBox} from '../controls/SearchBox';
import {TileRow} from '../controls/TileRow';
import {PeriodPicker} from '../form/PeriodPicker';
import {RecordList} from '../form/RecordList';
import {useListedCount} from '../groups/ListedCount';
import {translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {listFiltersOf} from './ListFilters';

/** Route `Records`: `{category}` for a whole category, or `{title, filter, add: {type, prefill}}` for any other list. */
export function RecordsScreen({route: {params}}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const [query, setQuery] = useState(params.filter?.query ?? '');
  const [period, setPeriod] = useState(params.filter?.period ?? {});
  const [chosen, setChosen] = useState({});

  const base = params.filter ?? {of: params.category, asListed: true};
  const category = categoryOf(base.of);
  const title = params.title ?? translateDefinition(category.title);
  const count = useListedCount(params.category);
  const {dropdowns, kind, narrowing} = listFiltersOf(base, chosen);
  const filter = {...base, ...narrowing, period, query};
  const isNarrowed = Boolean(query || period.from) || Object.values(chosen).some(Boolean);
  const hasPeriod = Boolean(period.from) || !typesOf(base.of).every((type) => type.register);
  const hasFilters = !params.category || count > 0 || isNarrowed;

  const adding = !readOnly && (params.add ?? (params.category && {type: params.category}));
  const add = adding ? () => go.add(adding.type === params.category ? kind : adding.type, adding.prefill) : undefined;

  return (
    <LabScreen
      title={title}
      subtitle={params.category && t('common.records', {count})}
      actions={hasFilters && <Slot name="list.actions" title={title} filter={filter} />}
      scroll={false}
      fab={add && {label: t('common.add'), onPress: add}}
      top={hasFilters && <SearchBox value={query} onChangeText={setQuery} placeholder={t('registration.search')} />}>
      <RecordList
        filter={filter}
        mixed={typesOf(base.of).some((type) => type.category !== category.id)}
        header={
          <>
            {hasFilters && (
              <TileRow>
                {dropdowns.map(({id, ...dropdown}) => (
                  <Dropdown key={id} {...dropdown} onChange={(value) => setChosen({...chosen, [id]: value})} />
                ))}
                {hasPeriod && <PeriodPicker value={period} onChange={setPeriod} />}
              </TileRow>
            )}
            {params.category && !query && <Slot name="list" about={params.category} />}
          </>
        }
        empty={
          isNarrowed ? (
            <EmptyState icon="magnify" title={t('registration.noMatch')} message={t('registration.noMatchHint')} />
          ) : (
            <EmptyState
              icon={category.icon}
              title={t('registration.empty')}
              message={add && translateDefinition(category.hint)}
              action={add && {label: t('registration.addFirst'), onPress: add}}
            />
          )
        }
      />
    </LabScreen>
  );
}
