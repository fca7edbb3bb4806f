import {formatTime} from '../locale/Formats';
import {attachmentFolder} from '../records/attachments/AttachmentQueries';
import {lastAuditSeq} from '../records/history/AuditQueries';
import {settleSettings} from '../records/Settings';
import {SCHEMA_VERSION} from '../store/Database';
import {dayOf} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {beginStage, discard, requireRoom} from '../utilities/Jobs';
import {safeFileName} from '../utilities/Text';
import {openArchive, sizeOfFiles, writeArchive} from './Archive';
import {databaseSize, selectStoredFiles, summarise} from './BackupQueries';
import {ATTACHMENTS_ENTRY, DATABASE_ENTRY} from './Manifest';
import {damaged} from './SealedFile';

const FOLDER = 'cache/backup';
const SNAPSHOT = `${FOLDER}/${DATABASE_ENTRY}`;

async function findAttachments(scope, files, folder, job) {
  const stored = await selectStoredFiles(scope);
  const advance = beginStage(job, 'gathering', stored.length);
  const [entries, missing] = [[], []];
  for (const {localPath, name, recordId} of stored) {
    const size = await files.size(`${folder}/${localPath}`);
    if (size === null) {
      missing.push({name, recordId});
    } else {
      entries.push({path: `${ATTACHMENTS_ENTRY}/${localPath}`, size});
    }
    advance(1);
  }
  return {entries, missing};
}

/** The lab at one moment. A stored file never changes, so only the database has to be copied to keep it so. */
const takeSnapshot = ({database, device: {clock, files, preferences}}, job) =>
  database.exclusive(async (sql, connection) => {
    const scope = {sql};
    const folder = await attachmentFolder(scope);
    const {entries, missing} = await findAttachments(scope, files, folder, job);
    await requireRoom(files, 2 * (await databaseSize(scope)) + sizeOfFiles(entries));
    await connection.snapshotTo(SNAPSHOT);
    return {
      missing,
      auditSeq: await lastAuditSeq(scope),
      sourceOf: (path) => (path === DATABASE_ENTRY ? SNAPSHOT : folder + path.slice(ATTACHMENTS_ENTRY.length)),
      manifest: {
        createdAt: clock.now().toISOString(),
        schemaVersion: SCHEMA_VERSION,
        settings: await settleSettings(scope, preferences),
        summary: {...(await summarise(scope)), attachments: entries.length, missing: missing.length},
        files: [{path: DATABASE_ENTRY, size: await files.size(SNAPSHOT)}, ...entries],
      },
    };
  });

async function readBack(device, source, advance) {
  try {
    const {unpack} = await openArchive(device, source);
    await unpack(() => null, advance);
  } catch (error) {
    throw error.key === damaged().key ? new RuleError('backup.errors.readBack') : error;
  }
}

/** Seals what `gather()` gives, `{manifest, sourceOf, …}`, into a file in cache/, and reads it back. */
export async function sealInCache(device, passphrase, gather, job) {
  try {
    await device.files.remove(FOLDER);
    const {manifest, sourceOf, ...findings} = await gather();
    const {createdAt, settings, files} = manifest;
    const time = formatTime(createdAt).replace(':', '');
    const name = safeFileName(`${dayOf(createdAt)} ${time} ${settings.department}`, 'clausebook');
    const path = `${FOLDER}/${name}`;

    const total = sizeOfFiles(files);
    await writeArchive(device, {path, passphrase, manifest, sourceOf}, beginStage(job, 'encrypting', total));
    await device.files.remove(SNAPSHOT);
    await readBack(device, {path, passphrase}, beginStage(job, 'readingBack', total));
    return {path, name, size: await device.files.size(path), manifest, ...findings};
  } catch (error) {
    await discard(device.files, FOLDER);
    throw error;
  }
}

/** `missing` lists the attachments whose files were not on the phone. */
export const makeBackup = (lab, passphrase, job) =>
  sealInCache(lab.device, passphrase, () => takeSnapshot(lab, job), job);
