import {readMeta, writeMeta} from '../../store/Meta';
import {LIST} from '../../store/Sql';

// A row holds only its file's name. The folder is named once, so that a restore can switch folders as it commits.
const FOLDER = 'attachmentFolder';

export const attachmentFolder = async (scope) => (await readMeta(scope, FOLDER)) ?? 'data/attachments';

export const switchAttachmentFolder = (scope, folder) => writeMeta(scope, FOLDER, folder);

const COLUMNS = `id, file_name AS name, mime, size_bytes AS size, ? || '/' || local_path AS path`;

/** A record's attachments, each `{id, name, mime, size, path}`. */
export const selectAttachments = async (scope, ownerId) =>
  scope.sql(`SELECT ${COLUMNS} FROM attachment WHERE owner_id = ? AND removed_at IS NULL ORDER BY rowid`, [
    await attachmentFolder(scope),
    ownerId,
  ]);

/** What edits have taken off these records, each also with its `ownerId` and `removedAt`. */
export const selectRemovedAttachments = async (scope, ownerIds) =>
  scope.sql(
    `SELECT ${COLUMNS}, owner_id AS ownerId, removed_at AS removedAt
    FROM attachment WHERE owner_id IN ${LIST} AND removed_at IS NOT NULL ORDER BY rowid`,
    [await attachmentFolder(scope), JSON.stringify(ownerIds)],
  );

/** The Set of those of these records that have a file. */
export async function ownersOfFiles({sql}, ids) {
  const rows = await sql(`SELECT owner_id AS id FROM attachment WHERE owner_id IN ${LIST} AND removed_at IS NULL`, [
    JSON.stringify(ids),
  ]);
  return new Set(rows.map(({id}) => id));
}

export const isStoredFile = async ({sql}, localPath) =>
  (await sql('SELECT 1 FROM attachment WHERE local_path = ? LIMIT 1', [localPath])).length > 0;

export const insertAttachment = ({sql, newId, now}, ownerId, {name, mime, size}, localPath) =>
  sql(
    `INSERT INTO attachment (id, owner_id, file_name, mime, local_path, size_bytes, added_at)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [newId(), ownerId, name, mime, localPath, size, now],
  );

export const markRemoved = ({sql, now}, id) => sql('UPDATE attachment SET removed_at = ? WHERE id = ?', [now, id]);
