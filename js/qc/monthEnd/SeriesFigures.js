import Big from 'big.js';
import {addMonths, instantBoundsOf} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {placeOf} from '../ChartSpec';
import {RESULT} from '../Results';
import {statisticsOf} from '../Statistics';

// A month has drifted when so many accepted results lie, on average, more than 1 SD to one side of their target.
const FEWEST_FOR_DRIFT = 10;

const resultOf = ([day, passed, value, mean, z]) => ({day, passed, value, mean, z});

/** A Map from each series' id to its results, oldest first, `during` a month and in the one `before`. */
export async function readSeriesMonths({sql}, ids, {from, to}) {
  const both = {from: addMonths(from, -1), to};
  const rows = await sql(
    `SELECT asked.value AS id, (
      SELECT json_group_array(json_array(day, data ->> 'accepted', data ->> 'value', data ->> 'mean', data ->> 'z'))
      FROM (
        SELECT day, data FROM record INDEXED BY record_by_subject
        WHERE type = ?1 AND deleted_at IS NULL AND subject = asked.value
          AND day BETWEEN ?3 AND ?4 AND occurred_at BETWEEN ?5 AND ?6
        ORDER BY occurred_at, seq
      )
    ) AS results FROM json_each(?2) AS asked`,
    [RESULT, JSON.stringify(ids), both.from, both.to, ...instantBoundsOf(both)],
  );
  return new Map(
    rows.map(({id, results}) => {
      const all = JSON.parse(results).map(resultOf);
      return [id, {before: all.filter(({day}) => day < from), during: all.filter(({day}) => day >= from)}];
    }),
  );
}

const acceptedOf = (results) => results.filter(({passed}) => passed);
const valuesOf = (results) => results.map(({value}) => value);

const totalOf = (results, key) => results.reduce((total, result) => total.plus(result[key]), Big(0));

/** Bias and drift hold each result against the target that it was judged by. */
export function seriesFigures({before, during}) {
  const accepted = acceptedOf(during);
  const target = totalOf(accepted, 'mean');
  const shift = accepted.length >= FEWEST_FOR_DRIFT && totalOf(accepted, 'z').div(accepted.length);
  return {
    ...statisticsOf(valuesOf(accepted)),
    bias: target.eq(0)
      ? undefined
      : totalOf(accepted, 'value').minus(target).div(target.abs()).times(100).round(1).toFixed(1),
    lastCv: statisticsOf(valuesOf(acceptedOf(before))).cv,
    drift: shift && shift.abs().gt(1) ? shift.toFixed(1) : undefined,
  };
}

/** Each day's average distance from target or, if any result was rejected, that of the furthest. */
export const traceOf = (results) =>
  [...groupBy(results, ({day}) => day)].map(([day, own]) => {
    const rejected = own.filter(({passed}) => !passed).map((result) => Number(placeOf(result)));
    const [furthest] = rejected.sort((one, other) => Math.abs(other) - Math.abs(one));
    return {day, z: furthest ?? totalOf(own, 'z').div(own.length).round(2).toNumber(), passed: rejected.length === 0};
  });
