import {typeOf} from '../records/definitions/Definitions';
import {keyOf} from '../records/definitions/Values';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {addMonths, startOfMonth} from '../utilities/Dates';
import {DEFINITION, MEASUREMENT} from './Targets';

const RESULT = typeOf(MEASUREMENT);

/**
 * `[{month, result}]` for an indicator's last `length` months, oldest first.
 * The present month, or the one in which the indicator ended, counts only once it has a result.
 */
export async function trendOf(scope, indicator, length) {
  const lastMonth = startOfMonth(indicator.values.endedOn ?? scope.today);
  const months = Array.from({length: length + 1}, (_, index) => addMonths(lastMonth, index - length));
  const keys = months.map((month) => keyOf(RESULT, RESULT.unique, {month, indicator: indicator.id}));
  const results = await scope.records.getMany([...(await holdersOfKeys(scope, MEASUREMENT, keys)).values()]);
  const trend = months.map((month) => ({month, result: results.find(({values}) => values.month === month)}));
  return trend.at(-1).result ? trend.slice(1) : trend.slice(0, -1);
}

/** `[{indicator, trend}]`: the last twelve months of each indicator in use. */
export async function currentTrends(scope) {
  const trends = [];
  for (const indicator of await scope.records.find({of: DEFINITION, state: 'active', oldestFirst: true})) {
    trends.push({indicator, trend: await trendOf(scope, indicator, 12)});
  }
  return trends;
}
