import {attachmentFolder} from '../records/attachments/AttachmentQueries';
import {readMeta, removeMeta, writeMeta} from '../store/Meta';
import {selectStoredFiles} from './BackupQueries';

// Attachments go only when the open database lists them for deletion. Files that it merely does not know
// may belong to a database that is unreadable or missing.
const PENDING_DELETIONS = 'unwantedPaths';

export const setPendingDeletions = (scope, paths) => writeMeta(scope, PENDING_DELETIONS, paths);

/** The paths of this database's attachments: their folder, unless that also holds files which it does not know. */
export async function ownAttachmentPaths(scope) {
  const folder = await attachmentFolder(scope);
  const known = new Set((await selectStoredFiles(scope)).map(({localPath}) => localPath));
  const names = await scope.device.files.list(folder);
  const own = names.filter((name) => known.has(name));
  return own.length === names.length ? [folder] : own.map((name) => `${folder}/${name}`);
}

export async function runPendingDeletions({database, device}) {
  const paths = await readMeta(database, PENDING_DELETIONS);
  if (paths) {
    for (const path of paths) {
      await device.files.remove(path);
    }
    await removeMeta(database, PENDING_DELETIONS);
  }
}
