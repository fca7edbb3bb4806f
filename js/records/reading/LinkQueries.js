import {LIST} from '../../store/Sql';
import {addDays} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {allTypes, typeOf, typesOf} from '../definitions/Definitions';
import {inTimeOrder} from './Order';
import {cover} from './Privacy';
import {PACKED, recordOf} from './RecordQueries';

// Each query asks once for many records, since an import brings thousands.

/**
 * For each `{id, value, since}`, the newest record of a type that links to that id and, given a value, has it under
 * `key`. The search need go no further back than the day `since`. Answers come in the same order, as
 * `{day, occurredAt, seq, values}` or undefined.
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

/** A Map from each of these ids to the live records of these types that name it under `key`, oldest first. */
export async function linkedRecords(scope, types, ids, key) {
  const rows = await scope.sql(
    `SELECT ${PACKED} FROM record WHERE seq IN (SELECT seq FROM link WHERE target_id IN ${LIST} AND type IN ${LIST})`,
    [JSON.stringify(ids), JSON.stringify(types)],
  );
  const records = await cover(scope, rows.map(recordOf));
  return groupBy(records.sort(inTimeOrder), (record) => record.values[key]);
}

/** The types of the live records that link to any of these, leaving out these records themselves. */
export async function typesLinkingTo({sql}, records) {
  const rows = await sql(
    `SELECT DISTINCT type FROM link WHERE target_id IN ${LIST} AND seq NOT IN ${LIST}`,
    ['id', 'seq'].map((key) => JSON.stringify(records.map((record) => record[key]))),
  );
  return rows.map((row) => row.type);
}

/** The types of the live records that linked to any of these in an earlier period, leaving out these themselves. */
export async function typesOnceLinkingTo({sql}, records) {
  const targets = new Set(records.map((record) => typeOf(record.type)));
  const couldLink = ({dated, to}) => dated && to && typesOf(to).some((type) => targets.has(type));
  const types = allTypes.filter((type) => type.linkFields.some(couldLink));
  const rows = await sql(
    `SELECT DISTINCT record.type FROM record INDEXED BY record_by_time, json_tree(data, '$.periods')
    WHERE record.type IN ${LIST} AND deleted_at IS NULL AND json_array_length(data, '$.periods') > 1
      AND atom IN ${LIST} AND record.id NOT IN ${LIST}`,
    [types, records, records].map((list) => JSON.stringify(list.map(({id}) => id))),
  );
  return rows.map((row) => row.type);
}
