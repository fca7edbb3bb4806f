import {inTimeOrder} from '../records/reading/Order';
import {selectStretches} from '../records/reading/Stretches';
import {HOUR_MS, MINUTE_MS} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {RESULT} from './Results';
import {assayOf} from './Series';
import {seriesOfAssays} from './SeriesQueries';
import {beyond2SdAmong} from './Westgard';

const LONGEST_GAP_MS = 15 * MINUTE_MS;

const shifted = ({occurredAt}, ms) => new Date(new Date(occurredAt).getTime() + ms).toISOString();

function splitIntoRuns(results) {
  const runs = [];
  let lastTime = -Infinity;
  for (const result of results) {
    const run = runs.at(-1);
    const time = new Date(result.occurredAt).getTime();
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
 * A Map from each far-out result that was not entered together with others to the id of its run. The levels of an
 * analyte that follow one another closely are one run, until a level is run again.
 */
export async function runsByTime(scope, results) {
  const runIds = new Map();
  const loose = beyond2SdAmong(results.filter(({values}) => !values.runId));
  if (loose.length === 0) {
    return runIds;
  }
  const series = await seriesOfAssays(
    scope,
    loose.map(({links}) => assayOf(links.series)),
  );
  const byAssay = groupBy(series, ({assay}) => assay);
  const stretches = loose.flatMap((result) => {
    const [first, last] = [{occurredAt: shifted(result, -HOUR_MS), seq: 0}, {occurredAt: shifted(result, HOUR_MS)}];
    return (byAssay.get(assayOf(result.links.series)) ?? []).map(({id}) => ({subject: id, first, last}));
  });
  const saved = new Map((await selectStretches(scope, RESULT, stretches)).map((one) => [one.id, one]));
  results.forEach(({id}) => saved.delete(id));
  const assays = new Map(series.map(({id, assay}) => [id, assay]));
  const all = [...saved.values(), ...results.filter(({values}) => assays.has(values.series))];
  const isLoose = new Set(loose);
  for (const [assay, ofAssay] of groupBy(all, ({values}) => assays.get(values.series))) {
    for (const run of splitIntoRuns(ofAssay.sort(inTimeOrder))) {
      for (const result of run.filter((one) => isLoose.has(one))) {
        runIds.set(result, run.find(({values}) => values.runId)?.values.runId ?? `${run[0].occurredAt} ${assay}`);
      }
    }
  }
  return runIds;
}

/** A result leaves its run when it moves to another analyte or, if its time put it there, to another time. */
export const leavesRun = (result, previous) =>
  assayOf(previous.links.series) !== assayOf(result.links.series) ||
  (previous.occurredAt !== result.occurredAt && result.values.runId?.endsWith(assayOf(result.links.series)));
