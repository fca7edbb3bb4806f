import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Tabs} from '../controls/Tabs';
import {RecordBoard} from '../form/RecordBoard';
import {nameOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {useSteadyLabQuery} from '../store/LabQuery';
import {DEFINITION, MEASUREMENT} from './Targets';
import {TrendCard} from './TrendCard';
import {trendOf} from './Trends';

const SPANS_IN_YEARS = [1, 2, 5];

const readTrend = (lab, id, years) =>
  lab.read(async (scope) =>
    trendOf(scope, await scope.records.get(id, {deleted: true, withoutLinks: true}), years * 12),
  );

export function IndicatorTrend({record}) {
  const {t} = useTranslation();
  const [years, setYears] = useState(SPANS_IN_YEARS[0]);
  const trend = useSteadyLabQuery(readTrend, [record.id, years]);
  const spans = SPANS_IN_YEARS.map((count) => ({value: count, label: t('indicators.years', {count})}));
  return (
    <>
      <Tabs options={spans} value={years} onChange={setYears} />
      {trend && <TrendCard indicator={record} trend={trend} />}
    </>
  );
}

IndicatorTrend.readAhead = ({read}, {record}) => read(readTrend, [record.id, SPANS_IN_YEARS[0]]);

export function IndicatorResults({record}) {
  const {t} = useTranslation();
  const add = {label: t('indicators.addResult'), type: MEASUREMENT, prefill: {indicator: record.id}};
  return (
    <RecordBoard
      title={t('indicators.results')}
      filter={{of: MEASUREMENT, subject: record.id}}
      within={nameOf(record)}
      emptyText={t('indicators.noResults')}
      add={isInactive(record) ? undefined : add}
    />
  );
}

export function ObjectiveIndicators({record}) {
  const {t} = useTranslation();
  return <RecordBoard title={t('indicators.measuredBy')} filter={{of: DEFINITION, linkedTo: record.id}} />;
}
