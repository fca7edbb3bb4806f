import {useState} from 'react';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {SearchBox} from '../controls/SearchBox';
import {TileRow} from '../controls/TileRow';
import {PeriodPicker} from '../form/PeriodPicker';
import {RecordList} from '../form/RecordList';
import {useListedCount} from '../groups/ListedCount';
import {t, translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {listFiltersOf} from './ListFilters';

const firstViewOf = ({filter}) => ({query: filter?.query ?? '', period: filter?.period ?? {}, chosen: {}});

function listOf(params, {query, period, chosen}) {
  const base = params.filter ?? {of: params.category, asListed: true};
  const {narrowing, ...choices} = listFiltersOf(base, chosen);
  return {...choices, base, filter: {...base, ...narrowing, period, query}};
}

/** Route `Records`: `{category}` for a whole category, or `{title, filter, add: {type, prefill}}` for any other list. */
export function RecordsScreen({route: {params}}) {
  const go = useGo();
  const readOnly = useReadOnly();
  const [view, setView] = useState(firstViewOf(params));
  const {query, period, chosen} = view;
  const change = (part) => (value) => setView((now) => ({...now, [part]: value}));

  const {base, filter, dropdowns, kind} = listOf(params, view);
  const category = categoryOf(base.of);
  const title = params.title ?? translateDefinition(category.title);
  const count = useListedCount(params.category);
  const isNarrowed = Boolean(query || period.from) || Object.values(chosen).some(Boolean);
  const hasPeriod = Boolean(period.from) || !typesOf(base.of).every((type) => type.register);
  const hasFilters = !params.category || count > 0 || isNarrowed;

  const adding = !readOnly && (params.add ?? (params.category && {type: params.category}));
  const add = adding
    ? go.link((way) => way.add(adding.type === params.category ? kind : adding.type, adding.prefill))
    : undefined;

  return (
    <LabScreen
      title={title}
      subtitle={params.category && t('common.records', {count})}
      actions={hasFilters && <Slot name="list.actions" title={title} filter={filter} />}
      scroll={false}
      fab={add && {label: t('common.add'), ...add}}
      top={
        hasFilters && <SearchBox value={query} onChangeText={change('query')} placeholder={t('registration.search')} />
      }>
      <RecordList
        filter={filter}
        mixed={typesOf(base.of).some((type) => type.category !== category.id)}
        header={
          <>
            {hasFilters && (
              <TileRow>
                {dropdowns.map(({id, ...dropdown}) => (
                  <Dropdown key={id} {...dropdown} onChange={(value) => change('chosen')({...chosen, [id]: value})} />
                ))}
                {hasPeriod && <PeriodPicker value={period} onChange={change('period')} />}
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
              action={add && {label: t('registration.addFirst'), ...add}}
            />
          )
        }
      />
    </LabScreen>
  );
}

RecordsScreen.readAhead = (reader, params) => RecordList.readAhead(reader, listOf(params, firstViewOf(params)));
