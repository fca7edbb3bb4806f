import Big from 'big.js';
import {formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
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

/** The Levey-Jennings chart. It is drawn in SD, so each result sits against the target that it was judged by. */
export const qcChartSpec = ({results, target}, markedIds = []) => ({
  xDomain: [-0.5, Math.max(results.length, 1) - 0.5],
  yDomain: [-EDGE, EDGE],
  xTicks: results.flatMap(({day}, x) => (day === results[x - 1]?.day ? [] : {x, label: formatShortDay(day)})),
  lines: [3, 2, 1, 0, -1, -2, -3].map((multiple) => lineAt(multiple, target)),
  bands: BANDS,
  points: results.map((result, x) => ({
    id: result.id,
    x,
    y: result.values.z,
    tone: stateOf(result).tone,
    corrected: hasCorrectedPoint(result),
    marked: markedIds.includes(result.id),
  })),
});
