import {insertRows, LIST, ROWS_PER_INSERT} from '../../store/Sql';
import {chunksOf, groupBy} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {isInactive, keyOf, lastingStateOf, subjectOf} from '../definitions/Values';
import {filingKeyOf, filingKeysMovedBy} from '../evidence/Filing';
import {auditCreations, auditDeletions} from '../history/AuditQueries';
import {behindParam, CLOCK_BEHIND} from '../history/Clock';
import {holdersOfKeys, lastSeq, TWIN_MARK} from '../reading/RecordQueries';
import {followRename, noteWords} from '../search/SearchIndex';
import {searchPartsOf} from '../search/SearchText';

// The SQL that stores records, and keeps their links and words in step.

const DERIVED = 'subject, filing_key, state, in_use';
const CONTENT = `${DERIVED}, search, occurred_at, day, operator_id, data`;

const derivedOf = (type, record) => [
  record.subject,
  filingKeyOf(type, record),
  lastingStateOf(record)?.id ?? null,
  type.inactiveWhen ? Number(!isInactive(record)) : null,
];

const contentOf = (type, record, searchParts) =>
  derivedOf(type, record).concat([
    searchParts.join(' '),
    record.occurredAt,
    record.day,
    record.operatorId,
    JSON.stringify(record.values),
  ]);

const uniqueKeyOf = (type, {values}) => (type.unique ? keyOf(type, type.unique, values) : null);

const LINKS_OF_ROWS = `SELECT data ->> field.value, record.type, occurred_at, seq FROM record, json_each(?) AS field
  WHERE seq IN ${LIST} AND data ->> field.value IS NOT NULL`;

const LISTED_LINKS_OF_ROWS = `SELECT listed.value, record.type, occurred_at, seq
  FROM record, json_each(?) AS field, json_each(data, '$.' || field.value) AS listed WHERE seq IN ${LIST}`;

const ADD_LINKS = (rows) => `INSERT OR IGNORE INTO link (target_id, type, occurred_at, seq) ${rows}`;
const DROP_LINKS = (rows) => `DELETE FROM link WHERE (target_id, type, occurred_at, seq) IN (${rows})`;

async function changeLinks({sql}, statement, records) {
  const filled = typeOf(records[0].type).linkFields.filter(({key}) => records.some((record) => record.values[key]));
  for (const [rows, fields] of groupBy(filled, ({multiple}) => (multiple ? LISTED_LINKS_OF_ROWS : LINKS_OF_ROWS))) {
    await sql(statement(rows), [
      JSON.stringify(fields.map(({key}) => key)),
      JSON.stringify(records.map(({seq}) => seq)),
    ]);
  }
}

// Wholly random ids would have an import rewrite nearly every page of the two indexes that hold them.
function neighbouringIds(id) {
  const start = id.slice(0, -5);
  return (index) => start + index.toString(16).padStart(5, '0');
}

const INSERT_RECORDS = (values) =>
  `INSERT INTO record (clock_behind, created_at, created_day, batch_id, type, seq, id, unique_key, ${CONTENT})
  SELECT ${CLOCK_BEHIND}, ?, ?, ?, ?, * FROM (${values})`;

/** Stores new records of one type, each with the audit row of its creation, and gives them their ids. */
export async function insertRecords(scope, type, records, {batchId = null, onProgress}) {
  const {sql, now, today} = scope;
  const last = await lastSeq(scope);
  const idAt = neighbouringIds(scope.newId());
  const parts = searchPartsOf(type, records);
  function rowOf(record, index) {
    record.seq = last + index + 1;
    record.id = idAt(index);
    record.createdAt = now;
    record.createdDay = today;
    record.batchId = batchId;
    return [record.seq, record.id, uniqueKeyOf(type, record)].concat(contentOf(type, record, parts[index]));
  }
  let stored = 0;
  for (const chunk of chunksOf(records, ROWS_PER_INSERT)) {
    const rows = chunk.map((record, index) => rowOf(record, stored + index));
    await insertRows(sql, INSERT_RECORDS, rows, [behindParam(now), now, today, batchId, type.id]);
    stored += chunk.length;
    onProgress?.(stored / records.length);
  }
  await auditCreations(scope, last, type.signOff?.signer);
  await changeLinks(scope, ADD_LINKS, records);
  await noteWords(scope, type.id, records, parts);
}

/** Moves the records that are filed by one of this record's values, when that has changed. */
async function followFilingKey({sql}, before, after) {
  for (const {type, filingKey} of filingKeysMovedBy(before, after)) {
    await sql('UPDATE record SET filing_key = ? WHERE seq IN (SELECT seq FROM link WHERE target_id = ? AND type = ?)', [
      filingKey,
      after.id,
      type,
    ]);
  }
}

export async function updateRecord(scope, before, after) {
  const type = typeOf(after.type);
  const parts = searchPartsOf(type, [after]);
  const content = contentOf(type, after, parts[0]);
  after.updatedAt = scope.now;
  await changeLinks(scope, DROP_LINKS, [before]);
  await scope.sql(
    `UPDATE record SET (updated_at, corrected, ${CONTENT}) = (?, ?, ${content.map(() => '?')}) WHERE seq = ?`,
    [scope.now, after.corrected ? JSON.stringify(after.corrected) : null, ...content, after.seq],
  );
  if (uniqueKeyOf(type, after) !== uniqueKeyOf(type, before)) {
    await scope.sql('UPDATE record SET unique_key = ? WHERE seq = ?', [uniqueKeyOf(type, after), after.seq]);
  }
  await changeLinks(scope, ADD_LINKS, [after]);
  await noteWords(scope, after.type, [after], parts);
  await followRename(scope, before, after);
  await followFilingKey(scope, before, after);
}

/** Marks records of one type as deleted, each with its audit row. */
export async function markDeleted(scope, records, reason) {
  const seqs = JSON.stringify(records.map((record) => record.seq));
  await changeLinks(scope, DROP_LINKS, records);
  await scope.sql(`UPDATE record SET deleted_at = ?, delete_reason = ? WHERE seq IN ${LIST}`, [
    scope.now,
    reason,
    seqs,
  ]);
  await auditDeletions(scope, records);
}

export async function clearIndexes({sql}) {
  await sql('DELETE FROM link');
  await sql('DELETE FROM word');
  await sql('UPDATE record SET unique_key = NULL WHERE deleted_at IS NULL AND unique_key IS NOT NULL');
}

/** Each row is a record's `seq` and its values for these columns. A record that already has them is not rewritten. */
function setColumns({sql}, columns, rows) {
  const anew = rows[0].slice(1).map((_, index) => `column${index + 2}`);
  return insertRows(
    sql,
    (values) => `UPDATE record SET (${columns}) = (${anew}) FROM (${values})
      WHERE seq = column1 AND (${columns}) IS NOT (${anew})`,
    rows,
  );
}

// Records saved before their type had its unique key may share one. Each after the first holds it as a twin.
async function storeKeys(scope, type, records) {
  const keys = records.map((record) => uniqueKeyOf(type, record));
  const taken = new Set((await holdersOfKeys(scope, type.id, keys)).keys());
  const rows = records.map(({seq}, index) => {
    const key = taken.has(keys[index]) ? keys[index] + TWIN_MARK + seq : keys[index];
    taken.add(key);
    return [seq, key];
  });
  await setColumns(scope, 'unique_key', rows);
}

/** After `clearIndexes`, stores what today's definitions make of some linked records of one type. */
export async function indexAgain(scope, type, records) {
  const parts = searchPartsOf(type, records);
  const rows = records.map((record, index) => {
    record.subject = subjectOf(type.id, record.values);
    return [record.seq, ...derivedOf(type, record)];
  });
  await setColumns(scope, DERIVED, rows);
  // Apart, since SQLite rewrites the indexes of every column that is named, changed or not.
  await setColumns(
    scope,
    'search',
    records.map(({seq}, index) => [seq, parts[index].join(' ')]),
  );
  if (type.unique) {
    await storeKeys(scope, type, records);
  }
  await changeLinks(scope, ADD_LINKS, records);
  await noteWords(scope, type.id, records, parts);
}

/** Row by row, since GROUP BY would sort every record in memory. */
export async function recount({sql}) {
  await sql('DELETE FROM tally');
  await sql(
    `INSERT INTO tally (type, filing_key, count, latest_day)
    SELECT type, filing_key, deleted_at IS NULL, iif(deleted_at IS NULL, day, NULL) FROM record WHERE true
    ON CONFLICT DO UPDATE SET count = count + excluded.count,
      latest_day = coalesce(max(latest_day, excluded.latest_day), latest_day, excluded.latest_day)`,
  );
}
