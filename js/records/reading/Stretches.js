import {seqOf} from './Order';
import {PACKED, recordOf} from './RecordQueries';

const OF_SUBJECT = `SELECT seq FROM record INDEXED BY record_by_subject
  WHERE type = ?1 AND deleted_at IS NULL AND subject IS NOT NULL AND subject = wanted`;

const ASKED = `WITH stretch (position, wanted, first_at, first_seq, last_at, last_seq) AS MATERIALIZED (
    SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?2)
  )`;

const WITHIN = `FROM stretch CROSS JOIN record WHERE seq IN (
    SELECT * FROM (${OF_SUBJECT} AND occurred_at <= first_at AND (occurred_at, seq) < (first_at, first_seq)
      ORDER BY occurred_at DESC, seq DESC LIMIT ?3)
    UNION ALL ${OF_SUBJECT} AND occurred_at BETWEEN first_at AND last_at
      AND (occurred_at, seq) BETWEEN (first_at, first_seq) AND (last_at, last_seq)
    UNION ALL SELECT * FROM (${OF_SUBJECT} AND occurred_at >= last_at AND (occurred_at, seq) > (last_at, last_seq)
      ORDER BY occurred_at, seq LIMIT ?4)
  )`;

function select({sql}, columns, type, stretches, {earlier = 0, later = 0} = {}) {
  const asked = stretches.map(({subject, first, last}) => [
    subject,
    first.occurredAt,
    seqOf(first),
    last.occurredAt,
    seqOf(last),
  ]);
  const statement = `${ASKED} SELECT ${columns} ${WITHIN}`;
  return asked.length > 0 ? sql(statement, [type, JSON.stringify(asked), earlier, later]) : [];
}

/**
 * For each `{subject, first, last}`, that subject's records from the one place to the other. They come unlinked and in
 * no order. It withholds nothing, so it is not for a private type.
 */
export const selectStretches = async (scope, type, stretches) =>
  (await select(scope, PACKED, type, stretches)).map(recordOf);

/**
 * The same for thousands, each as a list: its stretch's position, and then these SQL `columns`. `reach` asks for so many
 * `earlier` and `later` ones too.
 */
export async function selectStretchColumns(scope, type, stretches, columns, reach) {
  const packed = `json_group_array(json_array(position, ${columns})) AS lists`;
  const [row] = await select(scope, packed, type, stretches, reach);
  return row ? JSON.parse(row.lists) : [];
}

/** `{id, start}` for each live record of a type whose subject has one of these starts. */
export const idsBySubjectStart = ({sql}, type, starts) =>
  sql(
    `SELECT record.id, asked.value AS start FROM json_each(?) AS asked CROSS JOIN record INDEXED BY record_by_subject
    WHERE record.type = ? AND deleted_at IS NULL AND subject BETWEEN asked.value AND asked.value || char(1114111)`,
    [JSON.stringify(starts), type],
  );
