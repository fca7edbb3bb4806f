import {inTimeOrder} from '../records/reading/Order';
import {addDays, daysBetween} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {figuresIn, RESULT} from './Results';
import {assayOf} from './Series';
import {seriesOfAssays} from './SeriesQueries';
import {beyond2SdAmong, comparesLevels, judgeOfSeries, REACH} from './Westgard';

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

/** Some results as turns of a few whole series, each in order, so that only one turn's neighbours are in memory. */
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

/**
 * For each series of a turn, `{own, saved}`, both in order: its own results, and the saved ones from a few before the
 * first to so many `later` than the last.
 */
export async function readNeighbours(scope, turn, later) {
  const stretches = turn.map((own) => ({subject: own[0].values.series, first: own[0], last: own.at(-1)}));
  // One more, since an edit that moves a result later still finds it stored at its old place.
  const saved = await figuresIn(scope, stretches, {earlier: REACH + 1, later});
  return turn.map((own, index) => ({own, saved: saved[index].sort(inTimeOrder)}));
}

/** `otherLevels`, unless no rule of these results compares them. */
export const levelsToCompare = (scope, results) =>
  otherLevels(scope, distinct(results.map(({values}) => values.rules)).some(comparesLevels) ? results : []);

/**
 * A Map from each of some results, which may be new, edited or as they were saved, to its verdict among the others and
 * the saved ones. `runs` has the `levels` of any whose run is not saved yet.
 */
export async function judgeAmongNeighbours(scope, results, runs) {
  const levels = await levelsToCompare(scope, results);
  runs?.forEach((run, result) => run.levels && levels.has(result) && levels.set(result, run.levels));
  const ids = new Set(results.map(({id}) => id).filter(Boolean));
  const verdicts = new Map(results.map((result) => [result]));
  for (const turn of inTurns(results)) {
    for (const {own, saved} of await readNeighbours(scope, turn)) {
      const all = (ids.size > 0 ? saved.filter(({id}) => !ids.has(id)) : saved).concat(own).sort(inTimeOrder);
      const judge = judgeOfSeries(all);
      all.forEach((result, index) => verdicts.has(result) && verdicts.set(result, judge(index, levels.get(result))));
    }
  }
  return verdicts;
}
