import {lastNumbers, skipNumbers} from '../nonconformities/Numbering';
import {keepingPins} from '../records/pins/PinQueries';
import {discard} from '../utilities/Jobs';
import {copyTables, countEntriesNotIn, databaseSize} from './BackupQueries';
import {ownAttachmentPaths, runPendingDeletions, setPendingDeletions} from './PendingDeletions';
import {adopt, placeAttachments, restoredFolder, stageBackup, STAGED_DATABASE, STAGING} from './Staging';

const ALIAS = 'staged';

const attach = ({database}) =>
  database.exclusive(async (sql, connection) => {
    await connection.attach(STAGED_DATABASE, ALIAS);
    // With foreign keys on, SQLite empties and copies a table row by row, which is several times slower.
    await sql('PRAGMA foreign_keys = OFF');
  });

const detach = ({database}) =>
  database.exclusive((sql, connection) =>
    Promise.allSettled([sql('PRAGMA foreign_keys = ON'), connection.detach(ALIAS)]),
  );

/** The one transaction. Until it commits the new attachments are the ones to delete, and afterwards the old are. */
async function switchOver(lab, manifest) {
  const id = lab.device.crypto.randomId();
  const {operator, operators} = lab.store.getState();
  await setPendingDeletions(lab.database, [restoredFolder(id)]);
  await placeAttachments(lab.device.files, id);
  await attach(lab);

  return lab.write(async (scope) => {
    const toDelete = await ownAttachmentPaths(scope);
    const usedNumbers = await lastNumbers(scope);
    const replaced = await countEntriesNotIn(scope, ALIAS);
    await keepingPins(scope, () => copyTables(scope, ALIAS));
    await scope.rereadRoster();
    const isSameLab = scope.operators.some((restored) => operators.some((own) => own.id === restored.id));
    if (isSameLab) {
      await skipNumbers(scope, usedNumbers);
    }
    await lab.reindexFeatures(scope);
    return adopt(scope, {manifest, id, toDelete, operator, replaced});
  });
}

/** Replaces all of an open lab's data with a backup's. It rejects only if nothing has changed. */
export async function restoreBackup(lab, source, job) {
  // The last restore may have failed to clear up.
  await detach(lab);
  await runPendingDeletions(lab);
  try {
    // SQLite keeps the old pages in its journal while it writes the new.
    const journal = await lab.read(databaseSize);
    const manifest = await stageBackup(lab.device, source, (bytes) => bytes + journal, job);
    const signer = await switchOver(lab, manifest);
    await Promise.allSettled([lab.operators.switchTo(signer?.id)]);
  } finally {
    await detach(lab);
    await Promise.allSettled([discard(lab.device.files, STAGING), runPendingDeletions(lab)]);
  }
}
