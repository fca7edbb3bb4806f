import {seqOf} from './Order';
import {PACKED, recordOf} from './RecordQueries';

const OF_SUBJECT = `SELECT seq FROM record INDEXED BY record_by_subject
  WHERE type = ?1 AND deleted_at IS NULL AND subject IS NOT NULL AND subject = wanted`;

const STRETCHES = `WITH stretch (wanted, first_at, first_seq, last_at, last_seq) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?2)
  )
  SELECT ${PACKED} FROM stretch CROSS JOIN record WHERE seq IN (
    SELECT * FROM (${OF_SUBJECT} AND occurred_at <= first_at AND (occurred_at, seq) < (first_at, first_seq)
      ORDER BY occurred_at DESC, seq DESC LIMIT ?3)
    UNION ALL ${OF_SUBJECT} AND occurred_at BETWEEN first_at AND last_at
      AND (occurred_at, seq) BETWEEN (first_at, first_seq) AND (last_at, last_seq)
    UNION ALL SELECT * FROM (${OF_SUBJECT} AND occurred_at >= last_at AND (occurred_at, seq) > (last_at, last_seq)
      ORDER BY occurred_at, seq LIMIT ?4)
  )`;

const placeOf = (record) => [record.occurredAt, seqOf(record)];

/**
 * For each `{subject, first, last}`, that subject's records from the one place to the other, with so many `earlier` and
 * `later` ones. They come unlinked and in no order. It withholds nothing, so it is not for a private type.
 */
export async function selectStretches({sql}, type, stretches, {earlier = 0, later = 0} = {}) {
  const asked = stretches.map(({subject, first, last}) => [subject, ...placeOf(first), ...placeOf(last)]);
  return asked.length > 0 ? (await sql(STRETCHES, [type, JSON.stringify(asked), earlier, later])).map(recordOf) : [];
}

/** `{id, start}` for each live record of a type whose subject has one of these starts. */
export const idsBySubjectStart = ({sql}, type, starts) =>
  sql(
    `SELECT record.id, asked.value AS start FROM json_each(?) AS asked CROSS JOIN record INDEXED BY record_by_subject
    WHERE record.type = ? AND deleted_at IS NULL AND subject BETWEEN asked.value AND asked.value || char(1114111)`,
    [JSON.stringify(starts), type],
  );
