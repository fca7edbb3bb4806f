import moment from 'moment';
import {t} from '../locale/Locale';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
import {distinct} from '../utilities/Lists';
import {gradeOf} from './EqaAnalytes';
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

export const GRADE_TONES = {unacceptable: 'problem', borderline: 'warning', acceptable: 'done'};

const SDI_LINES = [3, 2, 0, -2, -3].map((y) => ({
  y,
  label: String(y),
  tone: {2: 'warning', 3: 'problem'}[Math.abs(y)],
  dashed: y !== 0,
}));

/** The SD index, unless fewer results have one than have a relative bias. */
export function measureOf(rounds) {
  const countOf = (key) => rounds.flatMap(({rows}) => rows).filter((row) => row[key]).length;
  return countOf('sdi') >= countOf('biasPct') ? countOf('sdi') > 0 && 'sdi' : 'biasPct';
}

/** One analyte's samples across its rounds. */
export const analyteSpec = (rounds, measure) => ({
  ...(measure === 'sdi' ? {yDomain: [-4, 4], lines: SDI_LINES} : {lines: [{y: 0, label: '0'}]}),
  xDomain: [-0.5, rounds.length - 0.5],
  xTicks: rounds.map(({round}, x) => tickAt(dayOfRound(round), x)),
  points: rounds.flatMap(({round, rows}, x) =>
    rows.map((row, index) => ({
      id: round.id,
      x: x + ((index + 0.5) / rows.length - 0.5) / 2,
      y: row[measure] ?? null,
      tone: GRADE_TONES[gradeOf(row)],
    })),
  ),
});
