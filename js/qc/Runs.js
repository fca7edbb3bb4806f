import {HOUR_MS, MINUTE_MS} from '../utilities/Dates';
import {ascending} from '../utilities/Lists';
import {RESULT} from './Results';
import {assayOf} from './Series';

const LONGEST_GAP_MS = 15 * MINUTE_MS;

const shifted = ({occurredAt}, ms) => new Date(new Date(occurredAt).getTime() + ms).toISOString();

/** Results that are not saved yet come after the saved ones of their instant. */
export const inRunOrder = (saved, unsaved) =>
  [...saved, ...unsaved].sort((one, other) => ascending(one.occurredAt, other.occurredAt));

function splitIntoRuns(results) {
  const runs = [];
  for (const result of results) {
    const run = runs.at(-1);
    const isNear = run && result.occurredAt <= shifted(run.at(-1), LONGEST_GAP_MS);
    if (isNear && run.every(({values}) => values.series !== result.values.series)) {
      run.push(result);
    } else {
      runs.push([result]);
    }
  }
  return runs;
}

/**
 * The run of a result that was not entered together with others. The levels of an analyte that follow one another
 * closely are one run, until a level is run again. `unsaved` are the others that will be saved with it.
 */
export async function runByTime({records}, result, unsaved = [result]) {
  const assay = assayOf(result.links.series);
  const [from, to] = [-HOUR_MS, HOUR_MS].map((ms) => shifted(result, ms));
  const saved = await records.find({
    of: RESULT,
    after: {occurredAt: from, seq: 0},
    before: {occurredAt: to},
    oldestFirst: true,
  });
  const around = inRunOrder(
    saved.filter(({id}) => id !== result.id),
    unsaved.filter(({occurredAt}) => from <= occurredAt && occurredAt <= to),
  ).filter(({links}) => assayOf(links.series) === assay);
  const run = splitIntoRuns(around).find((one) => one.includes(result));
  return run.find(({values}) => values.runId)?.values.runId ?? `${run[0].occurredAt} ${assay}`;
}

/** A result leaves its run when it moves to another analyte or, if its time put it there, to another time. */
export const leavesRun = (result, previous) =>
  assayOf(previous.links.series) !== assayOf(result.links.series) ||
  (previous.occurredAt !== result.occurredAt && result.values.runId?.endsWith(assayOf(result.links.series)));
