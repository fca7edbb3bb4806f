import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {switchAttachmentFolder} from '../records/attachments/AttachmentQueries';
import {allTypes} from '../records/definitions/Definitions';
import {lastAuditSeq, writeAudit} from '../records/history/AuditQueries';
import {selectOperators} from '../records/operators/OperatorQueries';
import {operatorNamed} from '../records/operators/Operators';
import {stageSettings} from '../records/Settings';
import {reindexRecords} from '../records/writing/Reindex';
import {isIntact, openDatabase, SCHEMA_VERSION} from '../store/Database';
import {RuleError} from '../utilities/Errors';
import {beginLastStage, beginStage, discard, requireRoom} from '../utilities/Jobs';
import {openArchive, sizeOfFiles} from './Archive';
import {removeAllDrafts, selectStoredTypes, writeLastBackup} from './BackupQueries';
import {ATTACHMENTS_ENTRY, DATABASE_ENTRY} from './Manifest';
import {setPendingDeletions} from './PendingDeletions';
import {damaged} from './SealedFile';

// Not in cache/, which a phone that is short of space may empty at any moment.
export const STAGING = 'data/staging';
export const STAGED_DATABASE = `${STAGING}/${DATABASE_ENTRY}`;

const stagedPath = (path) => `${STAGING}/${path}`;
const tooNew = () => new RuleError('backup.errors.newer');

/** Where the attachments of the restore with this id go. */
export const restoredFolder = (id) => `data/attachments-${id}`;

/** `source` is `{path, passphrase}`. */
export async function openBackup(device, source) {
  const archive = await openArchive(device, source);
  if (archive.manifest.unreadable) {
    throw new RuleError('backup.errors.unreadable');
  }
  if (archive.manifest.schemaVersion > SCHEMA_VERSION) {
    throw tooNew();
  }
  return archive;
}

export async function withStagedDatabase(device, work) {
  const database = await openDatabase(device, STAGED_DATABASE);
  try {
    return await database.exclusive((sql) => work({sql}));
  } finally {
    await database.close();
  }
}

async function examine(scope) {
  if (!(await isIntact(scope)) || (await selectOperators(scope)).length === 0) {
    throw damaged();
  }
  // A release can add a kind of record with no change to the schema.
  if ((await selectStoredTypes(scope)).some((stored) => !allTypes.some(({id}) => id === stored))) {
    throw tooNew();
  }
}

/** Reads the whole backup, leaving its database, migrated and examined, and the files that `targetOf` places. */
async function stage(device, {manifest, unpack}, targetOf, job) {
  await device.files.remove(STAGING);
  await unpack(targetOf, beginStage(job, 'decrypting', sizeOfFiles(manifest.files)));
  await withStagedDatabase(device, examine).catch((error) => {
    throw /not a database|malformed/.test(error.message) ? damaged() : error;
  });
}

/** Stages every file. `roomFor(bytes)` gives the further space needed to put a database of that size to use. */
export async function stageBackup(device, source, roomFor, job) {
  const archive = await openBackup(device, source);
  const {files} = archive.manifest;
  await requireRoom(device.files, sizeOfFiles(files) + roomFor(files[0].size));
  await stage(device, archive, stagedPath, job);
  await withStagedDatabase(device, (scope) => reindexRecords(scope, job));
  beginLastStage(job, 'replacing');
  return archive.manifest;
}

/** The reading that a restore does, with nothing kept. */
export async function checkBackup(device, source, job) {
  try {
    const archive = await openBackup(device, source);
    await requireRoom(device.files, archive.manifest.files[0].size);
    await stage(device, archive, (path) => path === DATABASE_ENTRY && STAGED_DATABASE, job);
    return archive.manifest;
  } finally {
    await discard(device.files, STAGING);
  }
}

export async function placeAttachments(files, id) {
  const staged = stagedPath(ATTACHMENTS_ENTRY);
  if ((await files.list(staged)).length > 0) {
    await files.move(staged, restoredFolder(id));
  }
}

/**
 * In a transaction on a backup's rows, makes them this phone's. Gives the restored operator who is the `operator`
 * at work, if there is one. If not, the audit row is signed by nobody, rather than by someone who was not there.
 */
export async function adopt(scope, {manifest: {createdAt, settings}, id, toDelete, operator, replaced}) {
  const operators = await selectOperators(scope);
  const signer = operators.find((each) => each.id === operator?.id) ?? operatorNamed(operators, operator?.name);
  const words = operator && !signer ? 'backup.audit.restoredBy' : 'backup.audit.restored';
  const reason = t(words, {when: formatInstant(createdAt), name: operator?.name});
  const operatorId = signer?.id ?? '';
  // The entries of a lab that would not open cannot be counted.
  const diff = replaced === undefined ? {} : {replaced: [null, replaced]};

  await removeAllDrafts(scope);
  await stageSettings(scope, {...settings, setUp: true});
  await switchAttachmentFolder(scope, restoredFolder(id));
  await setPendingDeletions(scope, toDelete);
  await writeAudit({...scope, operatorId, holderId: operatorId}, {entity: 'backup', action: 'restore', diff, reason});
  await writeLastBackup(scope, createdAt, await lastAuditSeq(scope));
  return signer;
}
