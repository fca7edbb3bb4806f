import Big from 'big.js';
import jStat from 'jstat';
import {sum} from '../utilities/Lists';
import {around, differenceOf, finite, meanOf, percentOf, sdOf, tQuantile, Z_95} from './Basics';

const FEWEST_FOR_A_LINE = 3;
const NO_CORRELATION = 1e-9;

/**
 * The slopes above −1 between all pairs of points, in order, and the `count` of all that are not exactly −1. Leaving the
 * lower ones out of the list is the method's shift of the median. Two points lie on a slope of −1 when x + y is the
 * same for both, which is summed in exact decimals.
 */
function slopesOf(points) {
  const ordered = [...points].sort((one, other) => one.x - other.x);
  const slopes = new Float64Array((points.length * (points.length - 1)) / 2);
  let [kept, lower] = [0, 0];
  ordered.forEach(({x, y, total}, index) => {
    for (let later = index + 1; later < ordered.length; later++) {
      const other = ordered[later];
      if (other.total === total) {
        continue;
      }
      if (other.x === x) {
        slopes[kept++] = Infinity;
      } else if (other.total > total) {
        slopes[kept++] = (other.y - y) / (other.x - x);
      } else {
        lower++;
      }
    }
  });
  return {slopes: slopes.subarray(0, kept).sort(), count: kept + lower};
}

function passingBablok(points) {
  const n = points.length;
  const {slopes, count} = slopesOf(points);
  const slope = finite((slopes[Math.floor((count - 1) / 2)] + slopes[Math.ceil((count - 1) / 2)]) / 2);
  if (slope === undefined) {
    return undefined;
  }
  const interceptAt = (gradient) => jStat.median(points.map(({x, y}) => differenceOf(y, gradient * x)));
  const first = Math.round((count - Z_95 * Math.sqrt((n * (n - 1) * (2 * n + 5)) / 18)) / 2);
  const ends = [slopes[first - 1], slopes[count - first]];
  // With results on both sides of zero, the steepest and the flattest line do not bound the intercept.
  const isOneSided = points.every(({x}) => x >= 0) || points.every(({x}) => x <= 0);
  return {
    slope,
    intercept: interceptAt(slope),
    ...(ends.every(Number.isFinite) && {
      slopeInterval: ends,
      interceptInterval: isOneSided ? ends.map(interceptAt).sort((one, other) => one - other) : undefined,
    }),
  };
}

function demingLine({meanX, meanY, xx, yy, xy}) {
  const isRelated = Math.abs(xy) > NO_CORRELATION * (xx + yy);
  const slope = isRelated ? (yy - xx + Math.hypot(yy - xx, 2 * xy)) / (2 * xy) : undefined;
  return isRelated ? {slope, intercept: differenceOf(meanY, slope * meanX)} : undefined;
}

function spreadOf(points) {
  const [meanX, meanY] = ['x', 'y'].map((axis) => meanOf(points.map((point) => point[axis])));
  const centred = points.map(({x, y}) => ({x: x - meanX, y: y - meanY}));
  const [xx, yy, xy] = ['xx', 'yy', 'xy'].map(([a, b]) => sum(centred.map((point) => point[a] * point[b])));
  return {meanX, meanY, centred, xx, yy, xy};
}

const correlationOf = ({xx, yy, xy}) => finite(Number((xy / Math.sqrt(xx * yy)).toFixed(9)));

/** With an error ratio of 1, and jackknife intervals. */
function deming(points) {
  const n = points.length;
  const {meanX, meanY, centred, xx, yy, xy} = spreadOf(points);
  const line = demingLine({meanX, meanY, xx, yy, xy});
  const weight = n / (n - 1);
  const withoutEach = centred.map(({x, y}) =>
    demingLine({
      meanX: meanX - x / (n - 1),
      meanY: meanY - y / (n - 1),
      xx: xx - weight * x * x,
      yy: yy - weight * y * y,
      xy: xy - weight * x * y,
    }),
  );
  if (!line || !withoutEach.every(Boolean)) {
    return line;
  }
  const intervalOf = (key) =>
    around(
      line[key],
      (tQuantile(0.975, n - 2) * sdOf(withoutEach.map((other) => other[key])) * (n - 1)) / Math.sqrt(n),
    );
  return {...line, slopeInterval: intervalOf('slope'), interceptInterval: intervalOf('intercept')};
}

/**
 * Two lines and the Bland–Altman figures for `[reference, candidate]` pairs of decimal strings. A line is undefined where
 * the points give none. Percentages are of the reference result, and undefined if one of those is zero.
 */
export function compareMethods({pairs}) {
  const points = pairs.map(([x, y]) => ({x: Number(x), y: Number(y), total: Number(Big(x).plus(y).toFixed())}));
  const differences = pairs.map(([x, y]) => Number(Big(y).minus(x).toFixed()));
  const percentages = points.some(({x}) => x === 0) ? [] : points.map(({x, y}) => percentOf(y - x, x));
  const limitsOf = (numbers) => around(meanOf(numbers), Z_95 * sdOf(numbers));
  const hasLine = points.length >= FEWEST_FOR_A_LINE;
  return {
    n: points.length,
    passingBablok: hasLine ? passingBablok(points) : undefined,
    deming: hasLine ? deming(points) : undefined,
    correlation: hasLine ? correlationOf(spreadOf(points)) : undefined,
    meanDifference: meanOf(differences),
    sdOfDifferences: sdOf(differences),
    limitsOfAgreement: limitsOf(differences),
    meanDifferencePct: meanOf(percentages),
    limitsOfAgreementPct: limitsOf(percentages),
  };
}

export const biasAt = (level, {slope, intercept}) => differenceOf(intercept + slope * level, level);

/** Whether the correlation is above zero by more than chance explains. Unrelated results give a slope near 1 too. */
export const risesTogether = ({n, correlation}) =>
  correlation * Math.sqrt(n - 2) > tQuantile(0.995, n - 2) * Math.sqrt(1 - correlation ** 2);
