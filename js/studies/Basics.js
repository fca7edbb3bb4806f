import jStat from 'jstat';
import {sum} from '../utilities/Lists';

// A figure that cannot be worked out is undefined, and never NaN or infinite.

export const Z_95 = 1.96;

// Far below any result's last digit, and far above what floating point loses.
const ROUNDING = 1e-9;

// Beyond this, t is the normal distribution to four figures, and the library's own search for it drifts.
const MANY_DEGREES = 10000;

export const finite = (number) => (Number.isFinite(number) ? number : undefined);

export const numberOf = (text) => finite(parseFloat(text));

export const percentOf = (part, whole) => finite((100 * part) / Math.abs(whole));

/** A figure exactly on its limit is within it. */
export const isAtMost = (figure, limit) => figure <= limit + Math.abs(limit) * ROUNDING;

/** Zero where the two differ by no more than floating point loses, whatever their unit. */
export const differenceOf = (one, other) => (Math.abs(one - other) < Math.abs(one) * ROUNDING ? 0 : one - other);

/** Exact for equal values, and for values that cancel out. */
export function meanOf(numbers) {
  const [first] = numbers;
  const mean = first + sum(numbers.map((number) => number - first)) / numbers.length;
  return Math.abs(mean) < (ROUNDING * sum(numbers.map(Math.abs))) / numbers.length ? 0 : finite(mean);
}

export function squaresOf(numbers) {
  const mean = meanOf(numbers);
  return sum(numbers.map((number) => (number - mean) ** 2));
}

export const sdOf = (numbers) =>
  numbers.length > 1 ? Math.sqrt(squaresOf(numbers) / (numbers.length - 1)) : undefined;

export const around = (middle, reach) =>
  Number.isFinite(middle + reach) ? [middle - reach, middle + reach] : undefined;

export const extentOf = (numbers) => [Math.min(...numbers), Math.max(...numbers)];

export const chiSquareQuantile = (probability, df) => jStat.chisquare.inv(probability, df);

export const tQuantile = (probability, df) =>
  df < MANY_DEGREES ? jStat.studentt.inv(probability, df) : jStat.normal.inv(probability, 0, 1);

/** The error allowed at a value, as an amount: a percentage, an amount, or the greater of the two. */
export const allowedAt = (value, {percent, amount}) =>
  (percent ?? amount) === undefined ? undefined : Math.max(Math.abs(value * (percent ?? 0)) / 100, amount ?? 0);
