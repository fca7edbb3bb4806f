import {PACKED, recordOf} from '../../records/reading/RecordQueries';
import {readMeta, writeMeta} from '../../store/Meta';
import {HOUR_MS, MINUTE_MS} from '../../utilities/Dates';
import {RESULT} from '../Results';
import {makeMoves, planMoves, undoMoves} from './TypedOrder';

// A result that is typed from the analyser's screen gets the time of typing, or a rough one, and its file has the exact
// time. Nothing can be typed before it is run, so a later run is a repeat run, beyond what the two clocks may differ by.

const NEAR_HOURS = 2;

const shifted = (by) => `strftime('%Y-%m-%dT%H:%M:%fZ', run_at, '${by}')`;

const TYPED_NEAR = `WITH asked (position, series, run_at, result) AS MATERIALIZED (
    SELECT key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
  )
  SELECT position, ${PACKED} FROM asked CROSS JOIN record INDEXED BY record_by_subject
  WHERE type = ? AND deleted_at IS NULL AND subject = series
    AND occurred_at BETWEEN ${shifted(`-${NEAR_HOURS} hours`)} AND ${shifted(`+${NEAR_HOURS} hours`)}
    AND batch_id IS NULL AND data ->> 'value' = result AND created_at >= ${shifted('-10 minutes')}
  ORDER BY abs(julianday(occurred_at) - julianday(run_at))`;

// Each `[id, runAt, batchId]` says which run a typed result has answered for, so that it hides none in another file.
// One that ends with `isPresumed` only puts the result in order, until a file has a run of its own for it.
const KEY = 'qcTypedRuns';
const MOST_KEPT = 500;

const readAnswered = async (scope) => (await readMeta(scope, KEY)) ?? [];

const addAnswered = async (scope, answered) =>
  writeMeta(scope, KEY, [...answered, ...(await readAnswered(scope))].slice(0, MOST_KEPT));

export const presumeRun = (scope, {id}, {occurredAt, batchId}) => addAnswered(scope, [[id, occurredAt, batchId, true]]);

export const isNear = (time, first, last = first) =>
  Math.max(new Date(first) - new Date(time), new Date(time) - new Date(last)) <= NEAR_HOURS * HOUR_MS;

/** `[{result, runAt}]`: when typed results were run, as this file says or, near its rows, an earlier one. */
async function readRuns(scope, typed, added) {
  const times = [...typed.map(({record}) => record), ...added].map(({occurredAt}) => occurredAt).sort();
  const earlier = (await readAnswered(scope)).filter(([, runAt]) => isNear(runAt, times[0], times.at(-1)));
  const runs = new Map([...earlier.reverse(), ...typed.map(({saved, record}) => [saved.id, record.occurredAt])]);
  return (await scope.records.getMany([...runs.keys()], {withoutLinks: true}))
    .map((result) => ({result, runAt: runs.get(result.id)}))
    .filter(({result, runAt}) => isNear(result.occurredAt, runAt));
}

/** The importer's `moveTyped`. */
export const moveTyped = async (scope, typed, added) =>
  (await planMoves(scope, await readRuns(scope, typed, added), added)).map(({after}) => after);

/** The importer's `keepTyped`. */
export async function keepTyped(scope, {typed, added, repeated}, batch) {
  await makeMoves(scope, await planMoves(scope, await readRuns(scope, typed, added), []), repeated, batch);
  if (typed.length > 0) {
    const answered = typed.map(({saved, record}) => [saved.id, record.occurredAt, batch.id]);
    await addAnswered(scope, answered);
  }
}

export async function forgetTyped(scope, batch) {
  await undoMoves(scope, batch);
  await writeMeta(
    scope,
    KEY,
    (await readAnswered(scope)).filter(([, , batchId]) => batchId !== batch.id),
  );
}

/** The importer's `findTyped`. Each typed result answers for one row, the nearest in time, unless it is `repeated`. */
export async function findTyped(scope, entries, repeated) {
  const asked = entries.map(({record: {values, occurredAt}}) => [values.series, occurredAt, values.value]);
  const taken = new Set(repeated.map(({id}) => id));
  const typed = new Map();
  const near = await scope.sql(TYPED_NEAR, [JSON.stringify(asked), RESULT]);
  const answered = near.length > 0 ? await readAnswered(scope) : [];
  const runOf = new Map(answered.filter(([, , , isPresumed]) => !isPresumed));
  for (const row of near) {
    const [entry, saved] = [entries[row.position], recordOf(row)];
    // Saving a file again can drop its seconds.
    const isOtherRun = Math.abs(new Date(runOf.get(saved.id)) - new Date(entry.record.occurredAt)) >= MINUTE_MS;
    if (!typed.has(entry) && !taken.has(saved.id) && !isOtherRun) {
      typed.set(entry, saved);
      taken.add(saved.id);
    }
  }
  return typed;
}
