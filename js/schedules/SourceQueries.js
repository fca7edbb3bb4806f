import {LIST} from '../store/Sql';
import {addDays, dayOf} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';

// What planners ask of the records. Each asks once for many sources, since an import brings thousands.

/**
 * For each `{id, value, since}`, the newest record of a type that links to that id and, given a value, has it under
 * `key`. The search need go no further back than the day `since`. Answers
 * come in the same order, as `{day, occurredAt, seq, values}` or undefined.
 */
export async function latestLinked({sql}, type, wanted, key = null) {
  const rows = await sql(
    `SELECT asked.key AS position, day, occurred_at AS occurredAt, seq, data FROM json_each(?) AS asked
    CROSS JOIN record ON seq = (
      SELECT seq FROM link CROSS JOIN record AS linking USING (seq)
      WHERE target_id = asked.value ->> 0 AND link.type = ? AND link.occurred_at >= asked.value ->> 2
        AND (asked.value ->> 1 IS NULL OR linking.data ->> ? = asked.value ->> 1)
      ORDER BY link.occurred_at DESC, link.seq DESC LIMIT 1
    )`,
    [JSON.stringify(wanted.map(({id, value, since}) => [id, value, since ? addDays(since, -1) : ''])), type, key],
  );
  const found = new Map(rows.map(({position, data, ...row}) => [position, {...row, values: JSON.parse(data)}]));
  return wanted.map((_, position) => found.get(position));
}

/** A Map from each of these ids to the live records of a type that link to it, oldest first. */
export async function linkedRecords(scope, types, ids, key) {
  const rows = await scope.sql(
    `SELECT id FROM link CROSS JOIN record USING (seq) WHERE target_id IN ${LIST} AND link.type IN ${LIST}`,
    [JSON.stringify(ids), JSON.stringify(types)],
  );
  const records =
    rows.length > 0
      ? await scope.records.getMany(
          rows.map((row) => row.id),
          {bare: true},
        )
      : [];
  return groupBy(
    records.sort((a, b) => (isAfter(a, b) ? 1 : -1)),
    (record) => record.values[key],
  );
}

export const isAfter = (record, other) =>
  record.occurredAt === other.occurredAt ? record.seq > other.seq : record.occurredAt > other.occurredAt;

/** Gives `editsOf(record)` for these records: `[{day, occurredAt, diff}]`, newest first. */
export async function readEdits({sql}, records) {
  const ids = records.filter((record) => record.updatedAt).map((record) => record.id);
  const rows =
    ids.length > 0
      ? await sql(
          `SELECT entity_id, at, diff FROM audit INDEXED BY audit_by_entity
          WHERE entity_id IN ${LIST} AND diff IS NOT NULL ORDER BY seq DESC`,
          [JSON.stringify(ids)],
        )
      : [];
  const byRecord = groupBy(rows, (row) => row.entity_id);
  return ({id}) =>
    (byRecord.get(id) ?? []).map(({at, diff}) => ({day: dayOf(at), occurredAt: at, diff: JSON.parse(diff)}));
}

/** The `{day, slot}` pairs in which a subject has a record. */
export async function selectEntered({sql}, type, subject, {from, to}) {
  const [{pairs}] = await sql(
    `SELECT json_group_array(DISTINCT json_object('day', day, 'slot', data -> 'slot')) AS pairs
    FROM record INDEXED BY record_by_subject
    WHERE type = ? AND deleted_at IS NULL AND subject = ? AND occurred_at BETWEEN ? AND ?`,
    [type, subject, addDays(from, -1), addDays(to, 2)],
  );
  return JSON.parse(pairs);
}
