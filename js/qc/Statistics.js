import Big from 'big.js';

export const placesOf = (value) => value.split('.')[1]?.length ?? 0;

// Big's own root is slow. Dropping a float's last digits puts a figure that is exactly a half back on it, to round up.
const decimalOf = (float) => Big(float.toPrecision(14));

/** `{n, mean, sd, cv}` of decimal strings, rounded for showing. The SD is the sample's, and needs two values. */
export function statisticsOf(values) {
  const n = values.length;
  if (n === 0) {
    return {n};
  }
  let [total, squares, places] = [Big(0), Big(0), 0];
  for (const value of values) {
    const exact = Big(value);
    total = total.plus(exact);
    squares = squares.plus(exact.times(exact));
    places = Math.max(places, placesOf(value));
  }
  const mean = total.div(n);
  const spread = squares.times(n).minus(total.times(total)).toNumber();
  const root = Math.sqrt(spread / (n * (n - 1)));
  const sd = n > 1 ? decimalOf(root) : undefined;
  const cv = sd && !mean.eq(0) ? decimalOf((100 * root * n) / total.abs().toNumber()) : undefined;
  return {
    n,
    mean: mean.round(places + 1).toFixed(),
    sd: sd?.prec(3).toFixed(),
    cv: cv?.toFixed(cv.lt(1) ? 2 : 1),
  };
}
