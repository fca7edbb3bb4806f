import {t} from '../../locale/Locale';
import {PACKED, recordOf} from '../../records/reading/RecordQueries';
import {readMeta, removeMeta, writeMeta} from '../../store/Meta';
import {dayOf, MINUTE_MS} from '../../utilities/Dates';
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

const OUT_OF_ORDER = `WITH asked (position, series, typed_at, run_at, accepted) AS MATERIALIZED (
    SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
  )
  SELECT DISTINCT position FROM asked CROSS JOIN record INDEXED BY record_by_subject
  WHERE type = ? AND deleted_at IS NULL AND subject = series
    AND occurred_at BETWEEN min(typed_at, run_at) AND max(typed_at, run_at) AND data ->> 'accepted' != accepted`;

const movesKeyOf = (batch) => `qcTypedMoves ${batch.id}`;

/** Each move is `{id, from, to}`. A result that has been deleted or given another time since is left alone. */
async function move(scope, moves, reason) {
  const byId = new Map(moves.map((one) => [one.id, one]));
  const results = await scope.records.link(await scope.records.getMany([...byId.keys()], {withoutLinks: true}));
  await scope.together(async () => {
    for (const before of results.filter(({id, occurredAt}) => occurredAt === byId.get(id).from)) {
      const {to} = byId.get(before.id);
      const after = {...before, values: {...before.values}, occurredAt: to, day: dayOf(new Date(to))};
      await scope.replace(before, after, {action: 'update', reason});
    }
  });
}

/** A typed result takes the file's time where its own puts it on the wrong side of a result with the other verdict. */
async function putInOrder(scope, typed, batch) {
  const asked = typed.map(({saved, record}) => [
    saved.subject,
    saved.occurredAt,
    record.occurredAt,
    saved.values.accepted,
  ]);
  const moves = (await scope.sql(OUT_OF_ORDER, [JSON.stringify(asked), RESULT]))
    .map(({position}) => typed[position])
    .map(({saved, record}) => ({id: saved.id, from: saved.occurredAt, to: record.occurredAt}));
  if (moves.length > 0) {
    await move(scope, moves, t('qc.import.timeFromFile'));
    await writeMeta(scope, movesKeyOf(batch), moves);
  }
}

/** The importer's `keepTyped`. */
export async function keepTyped(scope, typed, batch) {
  if (typed.length > 0) {
    const answered = typed.map(({saved, record}) => [saved.id, record.occurredAt, batch.id]);
    await writeMeta(scope, KEY, [...answered, ...(await readAnswered(scope))].slice(0, MOST_KEPT));
    await putInOrder(scope, typed, batch);
  }
}

export async function forgetTyped(scope, batch) {
  const moves = await readMeta(scope, movesKeyOf(batch));
  if (moves) {
    const back = moves.map(({id, from, to}) => ({id, from: to, to: from}));
    await move(scope, back, t('qc.import.timeAsTyped'));
    await removeMeta(scope, movesKeyOf(batch));
  }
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
