import {useState} from 'react';
import {Banner} from '../controls/Banner';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {SearchBox} from '../controls/SearchBox';
import {Tabs} from '../controls/Tabs';
import {exclusionSignature} from '../exclusions/Wording';
import {PeriodHeading} from '../form/PeriodHeading';
import {RecordList} from '../form/RecordList';
import {t} from '../locale/Locale';
import {childClauses, clauseHeading, clauseNumber, fullClauseTitle} from '../records/evidence/Clauses';
import {clauseSources, clauseTotals} from '../records/evidence/Evidence';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useSteadyLabQuery} from '../store/LabQuery';
import {chosenPeriodOf, useChosenPeriod} from './ChosenPeriod';
import {ClauseCard, filedAbove} from './ClauseCard';
import {ClauseSources} from './ClauseSources';
import {PausesBoard} from './PausesBoard';

const FEW_RECORDS = 5;

const readClause = (lab, id, period, counted) =>
  lab.read((scope) => Promise.all([clauseTotals(scope, counted), clauseSources(scope, [id], period)]));

const filterOf = (sources, period, query) => ({arms: sources?.flatMap(({arms}) => arms), period, inForce: true, query});

function NotApplicable({exclusion}) {
  const message = `${exclusion.values.justification}\n${exclusionSignature(exclusion)}`;
  return <Banner tone="neutral" title={t('inspection.exclusion.title')} message={message} />;
}

function NoEvidence({id, totals, notice}) {
  const go = useGo();
  const above = filedAbove(id, totals);
  const clause = above && clauseNumber(above);
  return (
    <>
      <Slot name="clause" about={id} />
      {notice || (
        <EmptyState
          icon="folder-search-outline"
          title={t(above ? 'inspection.noneOfItsOwn' : 'inspection.noEvidence')}
          message={t(above ? 'inspection.filedAbove' : 'inspection.noEvidenceHint', {clause})}
          action={above && {label: t('inspection.seeParent', {clause}), onPress: () => go.to('Clause', {id: above})}}
        />
      )}
    </>
  );
}

/** Route `Clause`: `{id}`. */
export function ClauseScreen({route}) {
  const {id} = route.params;
  const [tab, setTab] = useState('evidence');
  const [period, setPeriod] = useChosenPeriod();
  const [category, setCategory] = useState(null);
  const [query, setQuery] = useState('');
  const counted = tab === 'subclauses' ? period : {};
  const [totals, sources] = useSteadyLabQuery(readClause, [id, period, counted]) ?? [];

  const children = childClauses(id);
  const tabs = ['evidence', 'subclauses'].map((value) => ({
    value,
    label: t(`inspection.${value}`, {total: children.length}),
  }));
  const shown = sources?.filter((source) => !category || source.category === category);
  const filter = filterOf(shown, period, query.trim());
  const listsRecords = tab === 'evidence' && sources?.length > 0;

  function drawContent() {
    if (!totals) {
      return <Loading />;
    }
    if (tab === 'subclauses') {
      return (
        <>
          <PeriodHeading title={t('inspection.byClause')} period={period} onPeriod={setPeriod} />
          {children.map((child) => (
            <ClauseCard key={child} id={child} totals={totals} />
          ))}
        </>
      );
    }
    const {exclusion} = totals[id];
    const notice = exclusion && <NotApplicable exclusion={exclusion} />;
    return listsRecords ? (
      <RecordList
        filter={filter}
        mixed={shown.length > 1}
        header={
          <>
            {notice}
            <ClauseSources {...{id, shown, filter, category}} onPeriod={setPeriod} onCategory={setCategory} />
          </>
        }
        empty={
          filter.query ? (
            <EmptyState icon="magnify" title={t('registration.noMatch')} message={t('registration.noMatchHint')} />
          ) : (
            <EmptyState
              icon="calendar-search"
              title={t(period.from ? 'inspection.noneInPeriod' : 'inspection.noneInForce')}
              message={t(period.from ? 'inspection.widen' : 'inspection.choosePeriod')}
            />
          )
        }
      />
    ) : (
      <NoEvidence id={id} totals={totals} notice={notice} />
    );
  }

  return (
    <LabScreen
      title={clauseNumber(id)}
      subtitle={fullClauseTitle(id)}
      actions={listsRecords && <Slot name="list.actions" title={clauseHeading(id)} filter={filter} />}
      scroll={Boolean(totals) && !listsRecords}
      top={
        <>
          {children.length > 0 && <Tabs options={tabs} value={tab} onChange={setTab} />}
          {listsRecords && (totals[id].count > FEW_RECORDS || Boolean(query)) && (
            <SearchBox value={query} onChangeText={setQuery} placeholder={t('registration.search')} />
          )}
        </>
      }>
      {drawContent()}
    </LabScreen>
  );
}

ClauseScreen.readAhead = async (reader, {id}) => {
  const period = chosenPeriodOf(reader.lab.store.getState());
  const [, sources] = await reader.read(readClause, [id, period, {}]);
  if (sources.length > 0) {
    await RecordList.readAhead(reader, {filter: filterOf(sources, period, '')});
    await PausesBoard.readAhead(reader, {id, period});
  }
};
