import {PACKED, recordOf} from '../../records/reading/RecordQueries';
import {readMeta, writeMeta} from '../../store/Meta';
import {MINUTE_MS} from '../../utilities/Dates';
import {RESULT} from '../Results';

// A result that is typed from the analyser's screen gets the time of typing, or a rough one, and its file has the exact
// time. Nothing can be typed before it is run, so a later run is a repeat run, beyond what the two clocks may differ by.

const shifted = (by) => `strftime('%Y-%m-%dT%H:%M:%fZ', run_at, '${by}')`;

const TYPED_NEAR = `WITH asked (position, series, run_at, result) AS MATERIALIZED (
    SELECT key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
  )
  SELECT position, ${PACKED} FROM asked CROSS JOIN record INDEXED BY record_by_subject
  WHERE type = ? AND deleted_at IS NULL AND subject = series
    AND occurred_at BETWEEN ${shifted('-2 hours')} AND ${shifted('+2 hours')}
    AND batch_id IS NULL AND data ->> 'value' = result AND created_at >= ${shifted('-10 minutes')}
  ORDER BY abs(julianday(occurred_at) - julianday(run_at))`;

// Each `[id, runAt, batchId]` says which run a typed result has answered for, so that it hides none in another file.
const KEY = 'qcTypedRuns';
const MOST_KEPT = 500;

const readAnswered = async (scope) => (await readMeta(scope, KEY)) ?? [];

/** The importer's `keepTyped`. */
export async function keepTyped(scope, typed, batch) {
  if (typed.length > 0) {
    const answered = typed.map(({saved, record}) => [saved.id, record.occurredAt, batch.id]);
    await writeMeta(scope, KEY, [...answered, ...(await readAnswered(scope))].slice(0, MOST_KEPT));
  }
}

export const forgetTyped = async (scope, batch) =>
  writeMeta(
    scope,
    KEY,
    (await readAnswered(scope)).filter(([, , batchId]) => batchId !== batch.id),
  );

/** The importer's `findTyped`. Each typed result answers for one row, the nearest in time, unless it is `repeated`. */
export async function findTyped(scope, entries, repeated) {
  const asked = entries.map(({record: {values, occurredAt}}) => [values.series, occurredAt, values.value]);
  const taken = new Set(repeated.map(({id}) => id));
  const typed = new Map();
  const near = await scope.sql(TYPED_NEAR, [JSON.stringify(asked), RESULT]);
  const runOf = new Map(near.length > 0 ? await readAnswered(scope) : []);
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
