import {attachmentFolder} from '../../records/AttachmentQueries';
import {LIST} from '../../store/Sql';

/** The attachments of every live record of these types: `{ownerId, type, shelf, day, name, size, path}`. */
export const selectFilesOfTypes = async (scope, types) =>
  scope.sql(
    `SELECT owner_id AS ownerId, type, shelf, day, file_name AS name, size_bytes AS size, ? || '/' || local_path AS path
    FROM attachment CROSS JOIN record ON record.id = owner_id
    WHERE removed_at IS NULL AND deleted_at IS NULL AND type IN ${LIST} ORDER BY attachment.rowid`,
    [await attachmentFolder(scope), JSON.stringify(types)],
  );
