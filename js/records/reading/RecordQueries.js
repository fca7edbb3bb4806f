import {LIST} from '../../store/Sql';
import {addDays, earliest, instantBoundsOf, latest} from '../../utilities/Dates';
import {typeOf, typesOf} from '../definitions/Definitions';

const COLUMNS = `seq, id, type, record.occurred_at, day, subject, operator_id, created_at, created_day, updated_at,
  json(corrected), deleted_at, delete_reason, batch_id, clock_behind`;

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
  };
}

// The index is named, so that no query quietly becomes a scan of history.
function sourceOf(filter) {
  if (filter.linkedTo) {
    return 'link CROSS JOIN record USING (seq, type, occurred_at)';
  }
  if (filter.seqs) {
    return 'record NOT INDEXED';
  }
  const narrowest = [
    ['batchId', 'batch'],
    ['months', 'month'],
    ['subject', 'subject'],
    ['filingKeys', 'filing'],
    ['state', 'state'],
    ['inUse', 'use'],
  ].find(([key]) => filter[key] !== undefined);
  return `record INDEXED BY record_by_${narrowest?.[1] ?? 'time'}`;
}

const oneOf = (column, wanted) =>
  Array.isArray(wanted) ? [`${column} IN ${LIST}`, JSON.stringify(wanted)] : [`${column} = ?`, wanted];

const valueIs = ([key, wanted]) => ['data -> ? IS ?', key, wanted === null ? null : JSON.stringify(wanted)];

const holdsAll = (terms) =>
  terms.map((spellings) => `(${spellings.map(() => 'instr(search, ?)').join(' OR ')})`).join(' AND ');

// A group's master is never run or due, so only a list finds it, and there it stands for its copies until they are
// searched for. An import's own records are all found.
function sharingCondition({asListed, terms, batchId, withMasters}) {
  return !withMasters && !batchId && !(asListed && terms) && valueIs([asListed ? 'master' : 'group', null]);
}

function conditionsOf(type, filter) {
  const {linkedTo, batchId, subject, filingKeys, state, period, before, after, where = {}, span, terms} = filter;
  const [start, end] = instantBoundsOf({...period});
  // SQLite bounds an index search by one term each way, so it is given the tightest.
  const first = latest(start, after?.occurredAt, span?.first);
  const last = earliest(end, before?.occurredAt, span?.last);
  return [
    ['type = ? AND deleted_at IS NULL', type],
    filter.seqs && [`seq IN ${LIST}`, filter.seqs],
    linkedTo && oneOf('target_id', linkedTo),
    batchId && ['batch_id = ?', batchId],
    subject !== undefined && oneOf('subject IS NOT NULL AND subject', subject),
    filter.months && oneOf("data ->> 'month' IS NOT NULL AND data ->> 'month'", filter.months),
    filingKeys && oneOf("filing_key != '' AND filing_key", filingKeys),
    state && oneOf('state IS NOT NULL AND state', state),
    filter.inUse && ['in_use = 1'],
    first && ['occurred_at >= ?', first],
    last && ['occurred_at <= ?', last],
    // Well inside a period the index alone answers, and the row is not read.
    period?.from && ['(occurred_at >= ? OR day >= ?)', addDays(period.from, 1), period.from],
    period?.to && ['(occurred_at < ? OR day <= ?)', period.to, period.to],
    filter.minutes && oneOf('substr(occurred_at, 1, 16)', filter.minutes),
    before && ['(occurred_at, seq) < (?, ?)', before.occurredAt, before.seq ?? Number.MAX_SAFE_INTEGER],
    after && ['(occurred_at, seq) > (?, ?)', after.occurredAt, after.seq ?? Number.MAX_SAFE_INTEGER],
    ...(filter.stillStood ?? []),
    filter.only,
    typeOf(type).shared && sharingCondition(filter),
    ...Object.entries(where).map(valueIs),
    ...Object.entries(filter.notOver ?? {}).map(([key, day]) => ['coalesce(data ->> ? >= ?, 1)', key, day ?? null]),
    filter.ids && oneOf('record.id', filter.ids),
    ...Object.entries(filter.between ?? {}).map(([key, ends]) => ['data ->> ? BETWEEN ? AND ?', key, ...ends]),
    ...Object.entries(filter.anyOf ?? {}).map(([key, wanted]) => [
      `data ->> ? IN ${LIST}`,
      key,
      JSON.stringify(wanted),
    ]),
    terms && [holdsAll(terms), ...terms.flat()],
    filter.notTerms && [`NOT (${holdsAll(filter.notTerms)})`, ...filter.notTerms.flat()],
  ].filter(Boolean);
}

/** One arm per type: `{type}` and any filters of its own. */
export const armsOf = (filter) => filter.arms ?? typesOf(filter.of).map((type) => ({type: type.id}));

function unionOf(filter, wrap) {
  const params = [];
  const selects = armsOf(filter).map((arm) => {
    const narrowed = {...filter, ...arm, inUse: (filter.inUse && typeOf(arm.type).inactiveWhen) || undefined};
    const conditions = conditionsOf(arm.type, narrowed);
    params.push(...conditions.flatMap((condition) => condition.slice(1)));
    return wrap(`FROM ${sourceOf(narrowed)} WHERE ${conditions.map(([text]) => text).join(' AND ')}`);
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

/** `{count, latestAt}` for each of a filter's arms. */
export async function countByArm({sql}, filter) {
  const {union, params} = unionOf(filter, (from) => `SELECT count(*) AS count, max(occurred_at) AS latestAt ${from}`);
  return union ? sql(union, params) : [];
}

/** Deleted records too. */
export const selectByIds = async ({sql}, ids) =>
  (await sql(`SELECT ${PACKED} FROM record WHERE id IN ${LIST}`, [JSON.stringify(ids)])).map(recordOf);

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
