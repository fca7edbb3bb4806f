import {inTimeOrder} from '../records/reading/Order';
import {addDays, daysBetween} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {figuresIn, RESULT} from './Results';
import {assayOf} from './Series';
import {seriesOfAssays} from './SeriesQueries';
import {beyond2SdAmong, comparesLevels, judgeResults, NO_HITS, REACH} from './Westgard';

const RESULTS_A_TURN = 500;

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

/** Whole series, each in order, a few at a time. That keeps memory flat, however many saved results lie among them. */
export function inTurns(results) {
  const turns = [];
  let room = 0;
  for (const own of bySeries(results).values()) {
    if (room <= 0) {
      turns.push([]);
      room = RESULTS_A_TURN;
    }
    turns.at(-1).push(own.sort(inTimeOrder));
    room -= own.length;
  }
  return turns;
}

/** For each of a turn's lists, the saved results of its series, from a few before its first to so many `later` than its last. */
export async function readNeighbours(scope, lists, later) {
  const stretches = lists.map((own) => ({subject: own[0].values.series, first: own[0], last: own.at(-1)}));
  // One more, since an edit that moves a result later still finds it stored at its old place.
  const saved = bySeries(await figuresIn(scope, stretches, {earlier: REACH + 1, later}));
  return stretches.map(({subject}) => saved.get(subject)?.sort(inTimeOrder) ?? []);
}

function forRules({values: {series, value, mean, sd, rules = [], problemCorrected}}, runId) {
  return {seriesId: series, runId, value, mean, sd, rules, problemCorrected};
}

/** `otherLevels`, unless no rule of these results compares them. */
export const levelsToCompare = (scope, results) =>
  otherLevels(scope, distinct(results.map(({values}) => values.rules)).some(comparesLevels) ? results : []);

/**
 * Judges a series' results, given in order. Gives `[result, {violations, accepted, hits}]` for each that has a hit, which
 * is `{rule, results}`.
 */
export function hitsAmong(list, levels) {
  const records = [...list];
  const plain = list.map((result) => forRules(result));
  // Each result's run is its own here, since a level that is within a day of one result may not be of the next.
  (levels.size > 0 ? list : []).forEach((result, index) =>
    levels.get(result)?.forEach((level) => {
      plain[index].runId = index + 1;
      records.push(level);
      plain.push(forRules(level, index + 1));
    }),
  );
  return judgeResults(plain)
    .slice(0, list.length)
    .filter(({hits}) => hits.length > 0)
    .map(({violations, accepted, hits}) => {
      const named = hits.map(({rule, indexes}) => ({rule, results: indexes.map((at) => records[at])}));
      return [named[0].results.at(-1), {violations, accepted, hits: named}];
    });
}

/** Gives a function from a result to its verdict. */
export function verdictsFrom(hits) {
  const verdicts = new Map(hits);
  return (result) => verdicts.get(result) ?? NO_HITS;
}

/**
 * The verdicts of results that may be new, edited or as they were saved, among each other and the saved ones. `runs` has
 * the `levels` of any whose run is not saved yet.
 */
export async function judgeAmongNeighbours(scope, results, runs) {
  const levels = await levelsToCompare(scope, results);
  runs?.forEach((run, result) => run.levels && levels.has(result) && levels.set(result, run.levels));
  const seqs = new Set(results.map(({seq}) => seq));
  const hits = [];
  for (const lists of inTurns(results)) {
    (await readNeighbours(scope, lists)).forEach((saved, index) => {
      const others = saved.filter(({seq}) => !seqs.has(seq));
      hits.push(hitsAmong(others.concat(lists[index]).sort(inTimeOrder), levels));
    });
  }
  return verdictsFrom(hits.flat());
}
