import {insertRows, LIST} from '../../store/Sql';
import {allTypes} from '../definitions/Definitions';
import {linkedName} from './SearchText';
import {TAG_START} from './Tags';

// The `word` table says, for each type, between which times each word has been used. While a word is rare, it also
// lists the `seqs` of the records that have held it.

// With more records than this, a page of matches turns up early in a scan. SQL goes by the length of their list.
const MOST_LISTED = 300;
const LONGEST_LIST = 2000;

function usageBy(records) {
  let first = records[0].occurredAt;
  let last = first;
  records.forEach(({occurredAt}) => {
    if (occurredAt >= last) {
      last = occurredAt;
    } else if (occurredAt < first) {
      first = occurredAt;
    }
  });
  const isListed = records[0].seq && records.length <= MOST_LISTED;
  return {first, last, seqs: isListed ? records.map(({seq}) => seq).join() : null};
}

const joinUsages = (one, other) => ({
  first: one.first < other.first ? one.first : other.first,
  last: one.last > other.last ? one.last : other.last,
  seqs: one.seqs?.length < LONGEST_LIST ? other.seqs && `${one.seqs},${other.seqs}` : null,
});

/**
 * Notes the words of some `{occurredAt, seq}` as used by a type, given the parts of each one's search text. With no
 * `seq`, any record may hold them.
 */
export function noteWords({sql}, type, records, partsOfEach) {
  // Records share most of their parts, so each is split into words once.
  const [holders, uses] = [new Map(), new Map()];
  records.forEach((record, index) =>
    partsOfEach[index].forEach((part) => holders.get(part)?.push(record) ?? holders.set(part, [record])),
  );
  holders.forEach((holding, part) => {
    const usage = usageBy(holding);
    part.match(/\S+/g)?.forEach((word) => uses.set(word, uses.has(word) ? joinUsages(uses.get(word), usage) : usage));
  });
  return insertRows(
    sql,
    (values) => `INSERT INTO word (type, word, first_at, last_at, seqs) ${values} ON CONFLICT DO UPDATE
      SET first_at = min(first_at, excluded.first_at), last_at = max(last_at, excluded.last_at),
        seqs = iif(length(seqs) < ${LONGEST_LIST}, seqs || ',' || excluded.seqs, NULL)`,
    [...uses].map(([word, {first, last, seqs}]) => [type, word, first, last, seqs]),
  );
}

const typesFoundWith = (target) =>
  allTypes.filter(({foundWith, fieldsByKey}) => fieldsByKey[foundWith]?.to === target).map(({id}) => id);

const NAMING_OPERATOR = 'seq IN (SELECT seq FROM link WHERE target_id = ?) OR operator_id = ?';

// A QC result names its device only through its series.
const NAMING_RECORD = `seq IN (SELECT seq FROM link WHERE target_id IN (
  SELECT ? UNION ALL SELECT id FROM link CROSS JOIN record USING (seq, type) WHERE target_id = ? AND type IN ${LIST}
))`;

/** Makes the records that name an operator or a record findable by its new name. */
export async function followRename(scope, before, after) {
  const [oldName, search] = [linkedName(before), linkedName(after)];
  if (oldName === search) {
    return;
  }
  const [where, params] = after.type
    ? [NAMING_RECORD, [after.id, after.id, JSON.stringify(typesFoundWith(after.type))]]
    : [NAMING_OPERATOR, [after.id, after.id]];
  // Only once, since the record may also name another thing of the same name.
  await scope.sql(
    `UPDATE record
    SET search = substr(search, 1, instr(search, ?1) - 1) || ?2 || substr(search, instr(search, ?1) + length(?1))
    WHERE instr(search, ?1) AND (${where})`,
    [oldName, search, ...params],
  );
  const spans = await scope.sql(
    `SELECT type, min(occurred_at) AS first, max(occurred_at) AS last FROM record WHERE ${where} GROUP BY type`,
    params,
  );
  for (const {type, first, last} of spans) {
    await noteWords(scope, type, [{occurredAt: first}, {occurredAt: last}], [[search], [search]]);
  }
}

const typesParam = (arms) => JSON.stringify(arms.map((arm) => arm.type));

/**
 * A Map from each type that has used one of these spellings to the `{first, last}` time it did. If few records have,
 * `seqs` lists them as JSON.
 */
export async function spansOfWords({sql}, arms, spellings) {
  // A marked tag starts its word, so the table's key finds it.
  const [source, ...params] = spellings.every((spelling) => spelling.startsWith(TAG_START))
    ? [`${LIST} CROSS JOIN word WHERE word BETWEEN value AND value || char(1114111)`, JSON.stringify(spellings)]
    : [`word WHERE (${spellings.map(() => 'instr(word, ?)').join(' OR ')})`, ...spellings];
  const rows = await sql(
    `SELECT type, min(first_at) AS first, max(last_at) AS last,
      iif(count(seqs) = count(*) AND sum(length(seqs)) < ${2 * LONGEST_LIST}, '[' || group_concat(seqs) || ']', NULL) AS seqs
    FROM ${source} AND type IN ${LIST} GROUP BY type`,
    [...params, typesParam(arms)],
  );
  return new Map(rows.map((row) => [row.type, row]));
}

/** Whether one of these types has used each of these very words too often for its records to be listed. */
export async function areAllCommon({sql}, arms, words) {
  const rows = await sql(
    `SELECT 1 FROM word WHERE type IN ${LIST} AND word IN ${LIST} AND seqs IS NULL GROUP BY type HAVING count(*) = ?`,
    [typesParam(arms), JSON.stringify(words), new Set(words).size],
  );
  return rows.length > 0;
}

/** The words that the term could be a misspelling of. */
export async function wordsLike({sql}, arms, term) {
  const [{words}] = await sql(
    `SELECT json_group_array(DISTINCT word) AS words FROM word
    WHERE type IN ${LIST} AND length(word) >= ? AND word NOT GLOB '*[0-9${TAG_START}]*'`,
    [typesParam(arms), term.length - 1],
  );
  return JSON.parse(words);
}
