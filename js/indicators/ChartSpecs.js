import moment from 'moment';
import {t} from '../locale/Locale';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
import {distinct} from '../utilities/Lists';
import {dayOfRound} from './EqaRounds';

const HEIGHT = 190;
const MOST_MONTH_TICKS = 24;

const isJanuary = (month) => month.endsWith('-01-01');

const tickAt = (day, x) => ({x, label: moment(day).format('MMM ’YY')});

const lineAt = (y, name, tone) => ({y: Number(y), label: y, rightLabel: t(`indicators.${name}`), tone, dashed: true});

const pointOf = (record, key, x) => ({
  id: record?.id,
  x,
  y: record?.values[key] ?? null,
  tone: record && stateOf(record)?.tone,
  corrected: record && hasCorrectedPoint(record),
});

/** Months without a result show as gaps, from the first result on. */
export function trendSpec(indicator, trend) {
  const {target} = indicator.values;
  const first = trend.findIndex(({result}) => result);
  const earlier = distinct(trend.map(({result}) => result?.values.target ?? target)).filter((y) => y !== target);
  return {
    height: HEIGHT,
    xTicks: trend.flatMap(({month}, x) =>
      trend.length <= MOST_MONTH_TICKS || isJanuary(month) ? tickAt(month, x) : [],
    ),
    lines: [lineAt(target, 'target', 'done'), ...earlier.slice(-2).map((y) => lineAt(y, 'earlierTarget', 'neutral'))],
    points: trend.map(({result}, x) => pointOf(result, 'value', x)),
    gaps: trend.flatMap(({result}, x) => (!result && x > first ? [x] : [])),
  };
}

export function scoreSpec(rounds) {
  const lowest = Math.min(...rounds.map(({values}) => Number(values.scorePct ?? 100)));
  return {
    height: HEIGHT,
    yDomain: [Math.max(0, Math.min(lowest - 10, 60)), 100],
    xTicks: rounds.map((round, x) => tickAt(dayOfRound(round), x)),
    points: rounds.map((round, x) => pointOf(round, 'scorePct', x)),
  };
}
