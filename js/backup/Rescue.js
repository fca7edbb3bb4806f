import {leaveToFeatures} from '../records/writing/Reindex';
import {DATABASE_PATH, inTransaction} from '../store/Database';
import {discard} from '../utilities/Jobs';
import {JOURNAL} from './Manifest';
import {adopt, placeAttachments, stageBackup, STAGED_DATABASE, STAGING, withStagedDatabase} from './Staging';

// A database that will not open can run no transaction, so the backup's own database takes its place.
// It waits here, under its restore's id. The restore counts from the moment the unreadable one has been moved aside.
const READY = `${STAGING}/ready`;
export const UNREADABLE = 'data/unreadable';

const keptAside = (id) => `${UNREADABLE}/${id}.sqlite`;

async function moveIfThere(files, from, to) {
  if ((await files.size(from)) !== null) {
    await files.move(from, to);
  }
}

/** Restores a backup where the lab cannot be opened. Opening the lab again completes it. */
export async function rescueFromBackup(device, source, job) {
  const {clock, crypto, files} = device;
  const id = crypto.randomId();
  try {
    const manifest = await stageBackup(device, source, () => 0, job);
    const now = clock.now().toISOString();
    await withStagedDatabase(device, ({sql}) =>
      inTransaction(sql, async () => {
        await adopt({sql, now}, {manifest, id, toDelete: []});
        await leaveToFeatures({sql});
      }),
    );
    await files.move(STAGED_DATABASE, `${READY}/${id}`);
    await moveIfThere(files, DATABASE_PATH, keptAside(id));
  } catch (error) {
    await discard(files, STAGING);
    throw error;
  }
}

/** Before the database opens: completes a rescue, and clears whatever a killed restore had decrypted. */
export async function settleStaging({files}) {
  const [id] = (await files.size(DATABASE_PATH)) === null ? await files.list(READY) : [];
  if (id) {
    // SQLite would play the old database's journal into the new one.
    await moveIfThere(files, DATABASE_PATH + JOURNAL, keptAside(id) + JOURNAL);
    await placeAttachments(files, id);
    await files.move(`${READY}/${id}`, DATABASE_PATH);
  }
  await discard(files, STAGING);
}
