import {groupBy} from '../../utilities/Lists';
import {reachesNobody, readReadingLists} from './ReadingLists';

// Acknowledgements are looked up by their unique keys, so those of earlier versions are never touched.
const readOf = (version, reader) => `record AS read INDEXED BY record_by_key WHERE read.type = 'document_read'
  AND read.deleted_at IS NULL AND read.unique_key IS NOT NULL AND read.unique_key = ${version} || '|' || ${reader}`;

const VERSIONS = 'record AS version INDEXED BY record_by_state';
const IN_FORCE = `version.type = 'document_version' AND version.deleted_at IS NULL AND version.state = 'published'`;

/** `[{id, documentId, list}]` for each version in force, newest first. */
async function listsInForce(scope) {
  const rows = await scope.sql(
    `SELECT version.id, document.id AS documentId, document.data ->> 'readers' AS readers,
      document.data ->> 'section' AS section
    FROM ${VERSIONS} CROSS JOIN record AS document ON document.id = version.data ->> 'document'
    WHERE ${IN_FORCE} ORDER BY version.occurred_at DESC, version.seq DESC`,
  );
  const listOf = rows.length > 0 && (await readReadingLists(scope));
  return rows.map(({id, documentId, ...values}) => ({
    id,
    documentId,
    list: listOf({id: documentId, type: 'document', values}),
  }));
}

/** A Map from the id of each version in force that some of its readers, or the given one, have not read, to them. */
export async function whoHasNotRead(scope, operatorId) {
  const versions = await listsInForce(scope);
  // Each list goes to the database once, however many documents share it, and only what is unread comes back.
  const lists = [...groupBy(versions, ({list}) => list)].map(([{operators}, sharing]) => ({
    readers: operators.filter(({id}) => id === (operatorId ?? id)),
    sharing,
  }));
  const rows = await scope.sql(
    `SELECT version.value AS id, list.key AS list, json_group_array(reader.key) AS places
    FROM json_each(?) AS list CROSS JOIN json_each(list.value, '$[0]') AS reader
    CROSS JOIN json_each(list.value, '$[1]') AS version
    WHERE NOT EXISTS (SELECT 1 FROM ${readOf('version.value', 'reader.value')}) GROUP BY 1`,
    [JSON.stringify(lists.map(({readers, sharing}) => [readers, sharing].map((some) => some.map(({id}) => id))))],
  );
  const readersIn = ({list, places}) =>
    JSON.parse(places)
      .sort((one, other) => one - other)
      .map((place) => lists[list].readers[place]);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return new Map(versions.filter(({id}) => byId.has(id)).map(({id}) => [id, readersIn(byId.get(id))]));
}

const linked = async ({records}, ids) => records.link(await records.getMany(ids, {withoutLinks: true}));

/** `[{version, operators}]` for some entries of that Map, in their order. */
export async function withVersions(scope, entries) {
  const ids = entries.map(([id]) => id);
  const versions = new Map((ids.length > 0 ? await linked(scope, ids) : []).map((version) => [version.id, version]));
  return entries.map(([id, operators]) => ({version: versions.get(id), operators})).filter(({version}) => version);
}

/** `[{version, operators}]`: each version in force that some of its readers, or the given one, have not read. */
export const unreadVersions = async (scope, operatorId) =>
  withVersions(scope, [...(await whoHasNotRead(scope, operatorId))]);

/** The documents in force that are meant to be read, but whose list holds nobody on the staff. */
export async function documentsWithoutReaders(scope) {
  const ids = (await listsInForce(scope)).filter(({list}) => reachesNobody(list)).map(({documentId}) => documentId);
  return ids.length > 0 ? linked(scope, ids) : [];
}

/** When and how an acknowledgement was given: `{readAt}` in the app, and for one on paper `{readAt, paper}`. */
export const readingOf = ({occurredAt, links}) => ({readAt: occurredAt, paper: links.paper});

/** `[{version, readAt, paper}]`: the versions in force that an operator has read, the latest read first. */
export async function documentsReadBy(scope, operatorId) {
  const rows = await scope.sql(
    `SELECT read.id FROM ${VERSIONS} CROSS JOIN ${readOf('version.id', '?')} AND ${IN_FORCE}`,
    [operatorId],
  );
  const ids = rows.map(({id}) => id);
  return (await linked(scope, ids))
    .sort((one, other) => other.seq - one.seq)
    .map((read) => ({version: read.links.version, ...readingOf(read)}));
}
