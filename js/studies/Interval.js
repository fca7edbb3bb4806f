import {commaIn, openSideOf, readNumber} from '../utilities/Numbers';

export const SET_SIZE = 20;

const MOST_TO_VERIFY = 2;
const FEWEST_TO_FAIL = 5;

const figureIn = (result) => result.replace(/^[<>≤≥=]+/, '');

/** The number that a result names: 0.01 for `<0.01`. */
export const numberIn = (result) => Number(readNumber(figureIn(result)).value);

/**
 * Whether a result lies outside the interval, whose limits belong to it. Undefined for one such as `<5` that could be on
 * either side. What is reported as less than something is taken to be no less than zero.
 */
export function isOutside(result, {low = -Infinity, high = Infinity}) {
  const [from, to, side] = [Number(low), Number(high), openSideOf(result)];
  const value = numberIn(result);
  if (side === 0) {
    return value < from || value > to;
  }
  if (commaIn(figureIn(result)) === 'either') {
    return undefined;
  }
  const beyondBy = side < 0 ? from - value : value - to;
  const isBeyond = /[≤≥=]/.test(result) ? beyondBy > 0 : beyondBy >= 0;
  const isWithin = side < 0 ? from <= 0 && value <= to : to === Infinity && value >= from;
  return isBeyond || (isWithin ? false : undefined);
}

/** What `follows` from one set of results: `verified`, `repeat`, `failed` or `tooFew`. A larger set goes by its share. */
export function analyseInterval({results, low, high}) {
  const n = results.length;
  const outside = results.filter((result) => isOutside(result, {low, high})).length;
  const inTwenty = (outside * SET_SIZE) / Math.max(n, SET_SIZE);
  if (inTwenty >= FEWEST_TO_FAIL) {
    return {n, outside, follows: 'failed'};
  }
  const ofFullSet = inTwenty <= MOST_TO_VERIFY ? 'verified' : 'repeat';
  return {n, outside, follows: n < SET_SIZE ? 'tooFew' : ofFullSet};
}
