import {inTimeOrder} from '../records/reading/Order';
import {bothSidesOf} from '../records/writing/Changes';
import {addDays, HOUR_MS, MINUTE_MS} from '../utilities/Dates';
import {distinct, groupBy, onceEach} from '../utilities/Lists';
import {figuresIn, RESULT} from './Results';
import {assayOf} from './Series';
import {seriesOfAssays} from './SeriesQueries';
import {beyond2SdAmong} from './Westgard';

const LONGEST_GAP_MS = 15 * MINUTE_MS;

const shifted = ({occurredAt}, ms) => new Date(new Date(occurredAt).getTime() + ms).toISOString();

function splitIntoRuns(results, timeOf) {
  const runs = [];
  let lastTime = -Infinity;
  for (const result of results) {
    const run = runs.at(-1);
    const time = timeOf(result.occurredAt);
    const isNear = time - lastTime <= LONGEST_GAP_MS;
    lastTime = time;
    if (isNear && run.every(({values}) => values.series !== result.values.series)) {
      run.push(result);
    } else {
      runs.push([result]);
    }
  }
  return runs;
}

/**
 * A Map from each far-out result that was not entered together with others to `{runId, levels}`. The levels of an
 * analyte that follow one another closely are one run, until a level is run again.
 */
export async function runsByTime(scope, results) {
  const runs = new Map();
  const loose = beyond2SdAmong(results.filter(({values}) => !values.runId));
  if (loose.length === 0) {
    return runs;
  }
  const assayOfResult = onceEach(
    ({links}) => assayOf(links.series),
    ({links}) => links.series,
  );
  const series = await seriesOfAssays(scope, loose.map(assayOfResult));
  const byAssay = groupBy(series, ({assay}) => assay);
  const stretches = [];
  for (const result of loose) {
    const [first, last] = [{occurredAt: shifted(result, -HOUR_MS), seq: 0}, {occurredAt: shifted(result, HOUR_MS)}];
    byAssay.get(assayOfResult(result))?.forEach(({id}) => stretches.push({subject: id, first, last}));
  }
  const saved = new Map();
  (await figuresIn(scope, stretches)).forEach((found) => found.forEach((one) => saved.set(one.id, one)));
  results.forEach(({id}) => saved.delete(id));
  const assays = new Map(series.map(({id, assay}) => [id, assay]));
  const all = [...saved.values(), ...results.filter(({values}) => assays.has(values.series))];
  const isLoose = new Set(loose);
  const timeOf = onceEach((instant) => new Date(instant).getTime());
  const hasLoose = (run) => run.some((one) => isLoose.has(one));
  for (const [assay, ofAssay] of groupBy(all, ({values}) => assays.get(values.series))) {
    for (const run of splitIntoRuns(ofAssay.sort(inTimeOrder), timeOf).filter(hasLoose)) {
      for (const result of run.filter((one) => isLoose.has(one))) {
        const ids = run.flatMap(({values}) => values.runId ?? []);
        const keyedIn = ids.find((id) => !id.endsWith(assay));
        const levels = run.filter((one) => one !== result && (one.values.runId || isLoose.has(one)));
        runs.set(result, keyedIn ? {runId: keyedIn} : {runId: ids[0] ?? `${run[0].occurredAt} ${assay}`, levels});
      }
    }
  }
  return runs;
}

const isRunByTime = ({values, links}) => values.runId?.endsWith(assayOf(links.series));

/**
 * A result that is put among others, or taken from among them, can split a run or join two. A Map from the id of each
 * saved result that these changes move to the id of its new run.
 */
export async function runsAlteredBy(scope, changes) {
  const isAmongOthers = ({before, after}) =>
    before
      ? before.occurredAt !== after?.occurredAt || before.subject !== after.subject
      : shifted(after, MINUTE_MS) < scope.now;
  if (!changes.some(isAmongOthers)) {
    return new Map();
  }
  const changed = bothSidesOf(changes).sort(inTimeOrder);
  const [first, last] = [changed[0], changed.at(-1)];
  const series = await seriesOfAssays(scope, distinct(changed.map(({links}) => links.series)).map(assayOf));
  const inRuns = await scope.records.find({
    of: RESULT,
    subject: series.map(({id}) => id),
    period: {from: addDays(first.day, -1), to: addDays(last.day, 1)},
    only: ["instr(data ->> 'runId', '|')"],
    withoutLinks: true,
  });
  // Those that have just been added were placed together.
  const added = new Set(changes.map(({before, after}) => !before && after.id));
  const [from, to] = [shifted(first, -HOUR_MS), shifted(last, HOUR_MS)];
  if (!inRuns.some(({id, occurredAt}) => !added.has(id) && occurredAt >= from && occurredAt <= to)) {
    return new Map();
  }
  const saved = (await scope.records.link(inRuns)).filter(isRunByTime);
  const loose = saved.map((result) => ({...result, values: {...result.values, runId: undefined}}));
  const afresh = await runsByTime(scope, loose);
  const moves = saved.flatMap(({id, values}, n) =>
    afresh.has(loose[n]) ? {id, was: values.runId, is: afresh.get(loose[n]).runId} : [],
  );
  // A run that has only gained an earlier level keeps its id.
  const counts = [({was}) => was, ({is}) => is, ({was, is}) => was + is].map((keyOf) => groupBy(moves, keyOf).size);
  return new Map(
    distinct(counts).length > 1 ? moves.filter(({was, is}) => was !== is).map(({id, is}) => [id, is]) : [],
  );
}

/** A result leaves its run when it moves to another analyte or, if its time put it there, to another time. */
export const leavesRun = (result, previous) =>
  assayOf(previous.links.series) !== assayOf(result.links.series) ||
  (previous.occurredAt !== result.occurredAt && isRunByTime(result));
