import {PACKED, recordOf} from '../../records/reading/RecordQueries';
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

/** The importer's `findTyped`. Each typed result answers for one row, the nearest in time, unless it is `repeated`. */
export async function findTyped({sql}, entries, repeated) {
  const asked = entries.map(({record: {values, occurredAt}}) => [values.series, occurredAt, values.value]);
  const taken = new Set(repeated.map(({id}) => id));
  const typed = new Map();
  for (const row of await sql(TYPED_NEAR, [JSON.stringify(asked), RESULT])) {
    const [entry, saved] = [entries[row.position], recordOf(row)];
    if (!typed.has(entry) && !taken.has(saved.id)) {
      typed.set(entry, saved);
      taken.add(saved.id);
    }
  }
  return typed;
}
