import {instantBoundsOf} from '../utilities/Dates';

/** The `{day, slot}` pairs in which a subject has a record. */
export async function selectEntered({sql}, type, subject, period) {
  const [{pairs}] = await sql(
    `SELECT json_group_array(DISTINCT json_object('day', day, 'slot', data -> 'slot')) AS pairs
    FROM record INDEXED BY record_by_subject
    WHERE type = ? AND deleted_at IS NULL AND subject = ? AND occurred_at BETWEEN ? AND ?`,
    [type, subject, ...instantBoundsOf(period)],
  );
  return JSON.parse(pairs);
}
