import {LIST} from '../../store/Sql';
import {typeOf, typesOf} from '../definitions/Definitions';
import {filterSql} from './FilterSql';
import {SHARED_NAMES} from './Namesakes';

const COLUMNS = `seq, id, type, record.occurred_at, day, subject, operator_id, created_at, created_day, updated_at,
  json(corrected), deleted_at, delete_reason, batch_id, clock_behind, ${SHARED_NAMES}`;

// One text column per row crosses from SQLite to JavaScript several times faster than many do.
export const PACKED = `'[' || json_array(${COLUMNS}) || ',' || data || ']' AS packed`;

// By position, since destructuring a list goes through its iterator, which is slow on a phone.
export function recordOf({packed}) {
  const {0: columns, 1: values} = JSON.parse(packed);
  const {id: type, category, kind} = typeOf(columns[2]);
  return {
    seq: columns[0],
    id: columns[1],
    type,
    category,
    kind,
    values,
    links: {},
    occurredAt: columns[3],
    day: columns[4],
    subject: columns[5],
    operatorId: columns[6],
    createdAt: columns[7],
    createdDay: columns[8],
    updatedAt: columns[9],
    corrected: columns[10],
    deletedAt: columns[11],
    deleteReason: columns[12],
    batchId: columns[13],
    clockBehind: columns[14],
    sharedNames: columns[15] ?? undefined,
  };
}

/** `{type}` and any filters of its own, for each type, and for each filter of which `either` may hold. */
export const armsOf = (filter) =>
  filter.arms ?? typesOf(filter.of).flatMap(({id}) => (filter.either ?? [{}]).map((own) => ({type: id, ...own})));

function unionOf(filter, wrap) {
  const params = [];
  const selects = armsOf(filter).map((arm) => {
    const narrowed = {...filter, ...arm, inUse: (filter.inUse && typeOf(arm.type).inactiveWhen) || undefined};
    const own = filterSql(arm.type, narrowed);
    params.push(...own.params);
    return wrap(own.from, typeOf(arm.type));
  });
  return {union: selects.join(' UNION ALL '), params};
}

export async function selectRecords({sql}, filter) {
  const direction = filter.oldestFirst ? 'ASC' : 'DESC';
  const order = `ORDER BY occurred_at ${direction}, seq ${direction} LIMIT ${Number(filter.limit ?? -1)}`;
  const {union, params} = unionOf(filter, (from) => `SELECT * FROM (SELECT seq, occurred_at ${from} ${order})`);
  const statement = `SELECT ${PACKED} FROM (${union} ${order}) CROSS JOIN record USING (seq, occurred_at) ${order}`;
  return union ? (await sql(statement, params)).map(recordOf) : [];
}

export async function countRecords({sql}, filter) {
  const {union, params} = unionOf(filter, (from) => `SELECT count(*) AS count ${from}`);
  return union ? (await sql(`SELECT sum(count) AS count FROM (${union})`, params))[0].count : 0;
}

/** `{value, count}` for each value that a filter's records have under a key, the commonest first. */
export function countByValue({sql}, filter, key) {
  const {union, params} = unionOf(filter, (from) => `SELECT data ${from}`);
  return sql(`SELECT data ->> ? AS value, count(*) AS count FROM (${union}) GROUP BY 1 ORDER BY 2 DESC, 1`, [
    key,
    ...params,
  ]);
}

/** A filter's records whose value under a key `isWanted`. The others are not read out. */
export async function selectByValue(scope, filter, key, isWanted) {
  const {union, params} = unionOf(filter, (from) => `SELECT seq, data ${from}`);
  const statement = `SELECT data ->> ? AS value, group_concat(seq) AS seqs FROM (${union}) GROUP BY 1`;
  const wanted = (await scope.sql(statement, [key, ...params])).filter(({value}) => isWanted(value));
  return selectRecords(scope, {...filter, seqs: `[${wanted.map(({seqs}) => seqs)}]`});
}

function leadOf({subject, name, fieldsByKey}) {
  if (fieldsByKey[(subject ?? name)[0]]?.type !== 'text') {
    return 'NULL';
  }
  return subject ? "substr(subject, 1, instr(subject || '|', '|') - 1)" : `lower(data ->> '${name[0]}')`;
}

/** `{lead, seqs}` for each text with which the subjects, or else the names, of a filter's records start. It may be null. */
export async function selectLeads({sql}, filter) {
  // The index of names has them ready, so that no record's values need be parsed.
  const arms = armsOf(filter).map((arm) => ({
    ...arm,
    index: filter.inUse && typeOf(arm.type).inactiveWhen && !typeOf(arm.type).subject ? 'name' : undefined,
  }));
  const {union, params} = unionOf({...filter, arms}, (from, type) => `SELECT seq, ${leadOf(type)} AS lead ${from}`);
  const [{leads}] = await sql(
    `SELECT json_group_array(json_object('lead', lead, 'seqs', seqs)) AS leads
    FROM (SELECT lead, group_concat(seq) AS seqs FROM (${union}) GROUP BY lead)`,
    params,
  );
  return JSON.parse(leads);
}

/** `{count, latestAt}` for each of a filter's arms. */
export async function countByArm({sql}, filter) {
  const {union, params} = unionOf(filter, (from) => `SELECT count(*) AS count, max(occurred_at) AS latestAt ${from}`);
  return union ? sql(union, params) : [];
}

/** Deleted records too. */
export const selectByIds = async ({sql}, ids) =>
  (await sql(`SELECT ${PACKED} FROM record WHERE id IN ${LIST}`, [JSON.stringify(ids)])).map(recordOf);

/** As `selectByIds`, with the records whose ids are among their values, and among those records' in turn. */
export async function selectReached({sql}, ids) {
  const rows = await sql(
    `WITH RECURSIVE reached (id) AS (
      SELECT value FROM json_each(?)
      UNION SELECT atom FROM reached CROSS JOIN record USING (id), json_each(data) WHERE length(atom) BETWEEN 32 AND 36
    )
    SELECT ${PACKED} FROM reached CROSS JOIN record USING (id)`,
    [JSON.stringify(ids)],
  );
  return rows.map(recordOf);
}

export const lastSeq = async ({sql}) => (await sql('SELECT coalesce(max(seq), 0) AS last FROM record'))[0].last;

/** The next live records of any type, in the order in which they were entered. */
export const selectFollowing = async ({sql}, seq, limit) =>
  (
    await sql(`SELECT ${PACKED} FROM record WHERE seq > ? AND deleted_at IS NULL ORDER BY seq LIMIT ?`, [seq, limit])
  ).map(recordOf);

/** The newest record of each of a type's subjects that starts with one of these, found by hopping along the index. */
export async function selectLatestPerSubject({sql}, type, starts = ['']) {
  const live = 'FROM record INDEXED BY record_by_subject WHERE type = ?1 AND deleted_at IS NULL';
  const rows = await sql(
    `WITH RECURSIVE subjects (start, name) AS (
      SELECT value, (SELECT min(subject) ${live} AND subject >= value) FROM json_each(?2)
      UNION ALL SELECT start, (SELECT min(subject) ${live} AND subject > name) FROM subjects WHERE instr(name, start) = 1
    )
    SELECT ${PACKED} FROM subjects
    CROSS JOIN record ON seq = (SELECT seq ${live} AND subject = name ORDER BY occurred_at DESC, seq DESC LIMIT 1)
    WHERE instr(name, start) = 1 ORDER BY occurred_at DESC`,
    [type, JSON.stringify(starts)],
  );
  return rows.map(recordOf);
}

/** Follows a unique key that an earlier record also has, and is followed by the record's `seq`. */
export const TWIN_MARK = '\u001f';

/** A Map from each of these unique keys that is taken to the id of a live record that has it. */
export async function holdersOfKeys({sql}, type, keys) {
  const rows = await sql(
    `SELECT wanted.value AS key, record.id FROM json_each(?) AS wanted CROSS JOIN record INDEXED BY record_by_key
    WHERE record.type = ? AND deleted_at IS NULL AND unique_key IS NOT NULL
      AND unique_key BETWEEN wanted.value AND wanted.value || ?`,
    [JSON.stringify(keys), type, `${TWIN_MARK}~`],
  );
  return new Map(rows.map((row) => [row.key, row.id]));
}

/** Those of these types that have a live record on a later day. */
export async function typesUsedAfter({sql}, types, day) {
  const rows = await sql(`SELECT DISTINCT type FROM tally WHERE type IN ${LIST} AND latest_day > ?`, [
    JSON.stringify(types.map((type) => type.id)),
    day,
  ]);
  return rows.map((row) => row.type);
}

/** The number of live records in each category. */
export async function countsByType({sql}) {
  const rows = await sql('SELECT type, sum(count) AS count FROM tally GROUP BY type');
  return Object.fromEntries(rows.map(({type, count}) => [type, count]));
}

export async function countsByCategory(scope) {
  const counts = {};
  for (const [type, count] of Object.entries(await countsByType(scope))) {
    const {category} = typeOf(type);
    counts[category] = (counts[category] ?? 0) + count;
  }
  return counts;
}
