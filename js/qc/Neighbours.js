import {inTimeOrder} from '../records/reading/Order';
import {selectStretches} from '../records/reading/Stretches';
import {addDays, daysBetween} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {RESULT} from './Results';
import {assayOf} from './Series';
import {seriesOfAssays} from './SeriesQueries';
import {beyond2SdAmong, comparesLevels, judgeResults, REACH} from './Westgard';

// Each function here reads once, for one result or for thousands.

const bySeries = (results) => groupBy(results, ({values}) => values.series);

/** A Map from each result that is far enough out for them to matter to the other levels of its run. */
export async function otherLevels(scope, results) {
  const asking = beyond2SdAmong(results.filter(({values}) => values.runId));
  if (asking.length === 0) {
    return new Map();
  }
  const days = distinct(asking.map(({day}) => day)).sort();
  const own = await scope.records.getMany([...bySeries(asking).keys()], {withoutLinks: true});
  const saved = await scope.records.find({
    of: RESULT,
    subject: (await seriesOfAssays(scope, own.map(assayOf))).map(({id}) => id),
    period: {from: addDays(days[0], -1), to: addDays(days.at(-1), 1)},
    anyOf: {runId: distinct(asking.map(({values}) => values.runId))},
    withoutLinks: true,
  });
  const runs = groupBy([...saved, ...asking.filter(({id}) => !id)], ({values}) => values.runId);
  const levelsBeside = ({id, values, day}) =>
    (runs.get(values.runId) ?? []).filter(
      (other) =>
        (!id || other.id !== id) && other.values.series !== values.series && Math.abs(daysBetween(day, other.day)) <= 1,
    );
  return new Map(asking.map((result) => [result, levelsBeside(result)]));
}

/**
 * For each series of these results, `{own, saved}`, both in order: its own among them, and the saved ones from a few
 * before the first to so many `later` than the last.
 */
export async function readNeighbours(scope, results, later) {
  const lists = [...bySeries(results).values()].map((own) => own.sort(inTimeOrder));
  const stretches = lists.map((own) => ({subject: own[0].values.series, first: own[0], last: own.at(-1)}));
  // One more, since an edit that moves a result later still finds it stored at its old place.
  const saved = bySeries(await selectStretches(scope, RESULT, stretches, {earlier: REACH + 1, later}));
  return lists.map((own) => ({own, saved: saved.get(own[0].values.series)?.sort(inTimeOrder) ?? []}));
}

function forRules({values: {series, value, mean, sd, rules = [], problemCorrected}}, runId) {
  return {seriesId: series, runId, value, mean, sd, rules, problemCorrected};
}

/**
 * Judges the `wanted` results among lists that each hold a series' results in order. Gives a Map from each to
 * `{violations, accepted, hits}`, a hit being `{rule, results}`. `runs` has the `levels` of any whose run is not saved yet.
 */
export async function judgeInOrder(scope, lists, wanted, runs) {
  const levels = await otherLevels(scope, wanted.some(({values}) => comparesLevels(values)) ? wanted : []);
  runs?.forEach((run, result) => run.levels && levels.has(result) && levels.set(result, run.levels));
  const verdicts = new Map(wanted.map((result) => [result]));
  for (const list of lists) {
    const records = [...list];
    // Each result's run is its own here, since a level that is within a day of one result may not be of the next.
    const plain = list.map((result, index) => forRules(result, levels.has(result) && index + 1));
    list.forEach((result, index) =>
      levels.get(result)?.forEach((level) => {
        records.push(level);
        plain.push(forRules(level, index + 1));
      }),
    );
    const judged = judgeResults(plain);
    list.forEach((result, index) => {
      if (verdicts.has(result)) {
        const {violations, accepted, hits} = judged[index];
        const named = hits.map(({rule, indexes}) => ({rule, results: indexes.map((at) => records[at])}));
        verdicts.set(result, {violations, accepted, hits: named});
      }
    });
  }
  return verdicts;
}

/** The verdicts of results that may be new, edited or as they were saved, among each other and the saved ones. */
export async function judgeAmongNeighbours(scope, results, runs) {
  const ids = new Set(results.map(({id}) => id));
  const lists = (await readNeighbours(scope, results)).map(({own, saved}) =>
    [...saved.filter(({id}) => !ids.has(id)), ...own].sort(inTimeOrder),
  );
  return judgeInOrder(scope, lists, results, runs);
}
