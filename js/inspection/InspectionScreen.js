import {useState} from 'react';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {useInViewFirst} from '../controls/InViewFirst';
import {Loading} from '../controls/Loading';
import {SearchBox} from '../controls/SearchBox';
import {Text} from '../controls/Text';
import {PeriodHeading} from '../form/PeriodHeading';
import {t} from '../locale/Locale';
import {childClauses, clauseHeading, fullClauseTitle, parentClause} from '../records/evidence/Clauses';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useSteadyLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';
import {useChosenPeriod} from './ChosenPeriod';
import {ClauseCard} from './ClauseCard';
import {findClauses} from './ClauseSearch';

const SCREENS_AHEAD = 3;

const isNearEnd = ({contentOffset, layoutMeasurement, contentSize}) =>
  contentSize.height - contentOffset.y < SCREENS_AHEAD * layoutMeasurement.height;

function Tree({totals, heading, isFar}) {
  const clauses = useInViewFirst(
    childClauses().flatMap((section) => childClauses(section)),
    {height: 80},
  );
  return (
    <>
      <Slot name="inspection" />
      {heading}
      {[...groupBy(clauses, parentClause)].map(([section, ids]) => (
        <Board key={section} title={clauseHeading(section)}>
          <Slot name="clause" about={section} isFar={isFar} />
          {ids.map((id) => (
            <ClauseCard key={id} id={id} totals={totals} />
          ))}
        </Board>
      ))}
      <Text variant="caption" muted>
        {t('inspection.countsNote')}
      </Text>
    </>
  );
}

function Found({query, totals, heading}) {
  const ids = useInViewFirst(findClauses(query), {height: 70});
  if (ids.length === 0) {
    return <EmptyState icon="magnify" title={t('inspection.noClause')} message={t('inspection.noClauseHint')} />;
  }
  return (
    <>
      {heading}
      {ids.map((id) => (
        <ClauseCard key={id} id={id} title={fullClauseTitle(id)} totals={totals} />
      ))}
    </>
  );
}

export function InspectionScreen() {
  const [query, setQuery] = useState('');
  // The annex, at the very end, judges every POCT device, so it waits until the user scrolls near it.
  const [isFar, setFar] = useState(true);
  const [period, setPeriod] = useChosenPeriod();
  const totals = useSteadyLabQuery((lab) => lab.evidence.totals(period), [period]);
  const heading = <PeriodHeading title={t('inspection.byClause')} period={period} onPeriod={setPeriod} />;
  const Content = query.trim() ? Found : Tree;
  return (
    <LabScreen
      inTabs
      onScroll={({nativeEvent}) => isNearEnd(nativeEvent) && setFar(false)}
      title={t('shell.tabs.Inspection')}
      subtitle={t('inspection.standard')}
      top={<SearchBox value={query} onChangeText={setQuery} placeholder={t('inspection.find')} />}>
      {totals ? <Content query={query} totals={totals} heading={heading} isFar={isFar} /> : <Loading />}
    </LabScreen>
  );
}
