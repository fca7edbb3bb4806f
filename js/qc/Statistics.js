import Big from 'big.js';

export const placesOf = (value) => value.split('.')[1]?.length ?? 0;

/** `{n, mean, sd, cv}` of decimal strings, rounded for showing. The SD is the sample's, and needs two values. */
export function statisticsOf(values) {
  const n = values.length;
  if (n === 0) {
    return {n};
  }
  let [total, squares, places] = [Big(0), Big(0), 0];
  for (const value of values) {
    total = total.plus(value);
    squares = squares.plus(Big(value).pow(2));
    places = Math.max(places, placesOf(value));
  }
  const mean = total.div(n);
  const sd =
    n > 1
      ? squares
          .times(n)
          .minus(total.pow(2))
          .div(n * (n - 1))
          .sqrt()
      : undefined;
  const cv = mean.eq(0) ? undefined : sd?.div(mean.abs()).times(100);
  return {
    n,
    mean: mean.round(places + 1).toFixed(),
    sd: sd?.prec(3).toFixed(),
    cv: cv?.toFixed(cv.lt(1) ? 2 : 1),
  };
}
