import Big from 'big.js';
import {formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
import {distinct, groupBy} from '../utilities/Lists';
import {openSideOf} from '../utilities/Numbers';
import {joinParts} from '../utilities/Text';
import {placesOf} from './Statistics';

const EDGE = 4;
const LINE_TONES = {2: 'warning', 3: 'problem'};
const BANDS = [
  {from: -3, to: -2, tone: 'warning'},
  {from: -2, to: 2, tone: 'done'},
  {from: 2, to: 3, tone: 'warning'},
];

const valueAt = (multiple, {mean, sd}) =>
  Big(sd)
    .times(multiple)
    .plus(mean)
    .toFixed(Math.max(placesOf(mean), placesOf(sd)));

const lineAt = (multiple, target) => ({
  y: multiple,
  label: target && valueAt(multiple, target),
  rightLabel:
    multiple === 0
      ? t('qc.figures.mean')
      : t(multiple > 0 ? 'qc.chart.plus' : 'qc.chart.minus', {size: Math.abs(multiple)}),
  tone: LINE_TONES[Math.abs(multiple)],
  dashed: multiple !== 0,
});

/** A result's height in SD. One that could not be measured lies beyond the edge. */
export const placeOf = ({value, z}) => z ?? openSideOf(value) * (EDGE + 1);

/** Each result's place from the left. A day's levels stand above one another, until one of them is run again. */
function columnsOf(results) {
  let [x, column] = [-1, []];
  return results.map((result) => {
    const joins = column[0]?.day === result.day && column.every(({subject}) => subject !== result.subject);
    [x, column] = joins ? [x, [...column, result]] : [x + 1, [result]];
    return x;
  });
}

/** The Levey-Jennings chart. It is drawn in SD, so each result sits against the target that it was judged by. */
export function qcChartSpec({results, target, traces, events = []}, markedIds = []) {
  const xs = columnsOf(results);
  const count = (xs.at(-1) ?? 0) + 1;
  const columnAfter = ({occurredAt}) => xs[results.findIndex((result) => result.occurredAt >= occurredAt)] ?? count;
  return {
    xDomain: [-0.5, count - 0.5],
    yDomain: [-EDGE, EDGE],
    xTicks: results.flatMap(({day}, index) =>
      day === results[index - 1]?.day ? [] : {x: xs[index], label: formatShortDay(day)},
    ),
    lines: [3, 2, 1, 0, -1, -2, -3].map((multiple) => lineAt(multiple, target)),
    bands: BANDS,
    marks: [...groupBy(events, columnAfter)].map(([x, own]) => ({
      x: x - 0.5,
      label: distinct(own.map(({kind}) => t(`qc.chart.marks.${kind}.letter`))).join(''),
    })),
    points: results.map((result, index) => ({
      id: result.id,
      x: xs[index],
      y: placeOf(result.values),
      trace: traces ? traces.findIndex(({series}) => series.id === result.subject) : 0,
      tone: stateOf(result).tone,
      corrected: hasCorrectedPoint(result),
      marked: markedIds.includes(result.id),
    })),
  };
}

/** What the letters on a chart stand for. */
export const marksKey = (events) =>
  joinParts(
    ...distinct(events.map(({kind}) => `${t(`qc.chart.marks.${kind}.letter`)}: ${t(`qc.chart.marks.${kind}.name`)}`)),
  );
