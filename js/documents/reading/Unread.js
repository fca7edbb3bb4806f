import {groupBy, onceEach} from '../../utilities/Lists';
import {readReadingLists} from './ReadingLists';

const PAGE_SIZE = 40;

// Acknowledgements are looked up by their unique keys, so those of earlier versions are never touched.
const READS = 'record AS read INDEXED BY record_by_key';
const isReadOf = (version, firstReader, lastReader = firstReader) => `read.type = 'document_read'
  AND read.deleted_at IS NULL AND read.unique_key IS NOT NULL
  AND read.unique_key BETWEEN ${version} || '|' || ${firstReader} AND ${version} || '|' || ${lastReader}`;

const VERSIONS = 'record AS version INDEXED BY version_in_force';
const IN_FORCE = `+version.type = 'document_version' AND +version.state = 'published' AND version.deleted_at IS NULL`;

/**
 * `[{id, documentId, list}]` for each version in force, newest first. Given a reader, it leaves out what they have
 * read, and the lists hold nobody else.
 */
export async function listsInForce(scope, readerId) {
  const isUnread = `AND NOT EXISTS (SELECT 1 FROM ${READS} WHERE ${isReadOf('version.id', '?1')})`;
  const [{packed}] = await scope.sql(
    `SELECT json_group_array(json_array(version.id, document.id, document.data ->> 'readers', document.data ->> 'section')) AS packed
    FROM ${VERSIONS} CROSS JOIN record AS document INDEXED BY document_readers
      ON +document.type = 'document' AND document.id = version.data ->> 'document'
    WHERE ${IN_FORCE} ${readerId ? isUnread : ''}`,
    readerId ? [readerId] : [],
  );
  // The index gives them oldest first.
  const rows = JSON.parse(packed).reverse();
  const listOf = rows.length > 0 && (await readReadingLists(scope, readerId));
  const listFor = onceEach(
    ({1: id, 2: readers, 3: section}) => listOf({id, type: 'document', values: {readers, section}}),
    ({1: id, 2: readers, 3: section}) => (readers ? id : section),
  );
  return rows.map((row) => ({id: row[0], documentId: row[1], list: listFor(row)}));
}

/**
 * `{[id]: places}` for each version that some of its list have not read: the places in the list of those who have, as
 * JSON. Each list goes to the database once, however many versions share it, and only acknowledgements are walked.
 */
async function selectPlacesRead({sql}, lists) {
  const asked = lists.map(({readers, versions}) => {
    const ids = readers.map(({id}) => id);
    const sorted = [...ids].sort();
    return {readers: ids, first: sorted[0], last: sorted.at(-1), versions: versions.map(({id}) => id)};
  });
  const [{found}] = await sql(
    `WITH list AS MATERIALIZED (
      SELECT key, value -> 'readers' AS readers, json_array_length(value, '$.readers') AS size,
        value ->> 'first' AS first, value ->> 'last' AS last, value -> 'versions' AS versions FROM json_each(?)
    ), reader AS MATERIALIZED (
      SELECT list.key AS list, one.key AS place, one.value AS id FROM list CROSS JOIN json_each(list.readers) AS one
    ), reading AS MATERIALIZED (
      SELECT version.value AS id, list.size, (
        SELECT json_group_array(place) FROM ${READS}
        CROSS JOIN reader ON reader.list = list.key AND reader.id = substr(read.unique_key, length(version.value) + 2)
        WHERE ${isReadOf('version.value', 'list.first', 'list.last')}
      ) AS places FROM list CROSS JOIN json_each(list.versions) AS version
    )
    SELECT json_group_object(id, '' || places) AS found FROM reading WHERE json_array_length(places) < size`,
    [JSON.stringify(asked)],
  );
  return JSON.parse(found);
}

/**
 * Those of these versions in force that some of their readers have not read: `[{id, documentId, operators()}]`.
 * Who they are is worked out only when asked for, and versions with the same people share the answer.
 */
export async function unreadAmong(scope, inForce) {
  const lists = new Map();
  for (const [list, versions] of groupBy(inForce, (version) => version.list)) {
    const readers = list.operators;
    const allBut = onceEach((places) => {
      const read = new Set(JSON.parse(places));
      return readers.filter((_, place) => !read.has(place));
    });
    lists.set(list, {readers, versions, allBut});
  }
  const placesRead = inForce.length > 0 && (await selectPlacesRead(scope, [...lists.values()]));
  return inForce
    .filter(({id}) => placesRead[id])
    .map(({id, documentId, list}) => ({id, documentId, operators: () => lists.get(list).allBut(placesRead[id])}));
}

/** The same of all versions in force, for everyone or for the given reader. */
export async function unreadInForce(scope, readerId) {
  const versions = await listsInForce(scope, readerId);
  return readerId
    ? versions
        .filter(({list}) => list.operators.length > 0)
        .map(({id, documentId, list}) => ({id, documentId, operators: () => list.operators}))
    : unreadAmong(scope, versions);
}

const linked = async ({records}, ids) => records.link(await records.getMany(ids, {withoutLinks: true}));

/** A page of the versions that are unread, as `{items: [{version, operators}], total, next}`. */
export async function unreadPage(scope, operatorId, start = 0, size = PAGE_SIZE) {
  const unread = await unreadInForce(scope, operatorId);
  const end = start + size;
  const shown = unread.slice(start, end);
  const ids = shown.map(({id}) => id);
  const versions = new Map((await linked(scope, ids)).map((version) => [version.id, version]));
  return {
    items: shown
      .filter(({id}) => versions.has(id))
      .map(({id, operators}) => ({version: versions.get(id), operators: operators()})),
    total: unread.length,
    next: end < unread.length && end,
  };
}

/** When and how an acknowledgement was given: `{readAt}` in the app, and for one on paper `{readAt, paper}`. */
export const readingOf = ({occurredAt, links}) => ({readAt: occurredAt, paper: links.paper});

/** `[{version, readAt, paper}]`: the versions in force that an operator has read, the latest read first. */
export async function documentsReadBy(scope, operatorId) {
  const rows = await scope.sql(
    `SELECT read.id FROM ${VERSIONS} CROSS JOIN ${READS} WHERE ${isReadOf('version.id', '?1')} AND ${IN_FORCE}`,
    [operatorId],
  );
  const ids = rows.map(({id}) => id);
  return (await linked(scope, ids))
    .sort((one, other) => other.seq - one.seq)
    .map((read) => ({version: read.links.version, ...readingOf(read)}));
}
