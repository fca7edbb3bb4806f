import {attachmentFolder} from '../records/AttachmentQueries';
import {readMeta, removeMeta, writeMeta} from '../store/Meta';
import {selectStoredFiles} from './BackupQueries';

// Attachments go only when the open database lists them as unwanted. Files that it merely does not know
// may belong to a database that is unreadable or missing.
const UNWANTED = 'unwantedPaths';

export const markUnwanted = (scope, paths) => writeMeta(scope, UNWANTED, paths);

/** The paths of this database's attachments: their folder, unless that also holds files which it does not know. */
export async function ownAttachmentPaths(scope) {
  const folder = await attachmentFolder(scope);
  const known = new Set((await selectStoredFiles(scope)).map(({localPath}) => localPath));
  const names = await scope.device.files.list(folder);
  const own = names.filter((name) => known.has(name));
  return own.length === names.length ? [folder] : own.map((name) => `${folder}/${name}`);
}

export async function sweepUnwanted({database, device}) {
  const paths = await readMeta(database, UNWANTED);
  if (paths) {
    for (const path of paths) {
      await device.files.remove(path);
    }
    await removeMeta(database, UNWANTED);
  }
}
