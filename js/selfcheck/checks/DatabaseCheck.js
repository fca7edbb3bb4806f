import {isIntact, openDatabase} from '../../store/Database';
import {readMeta, writeMeta} from '../../store/Meta';
import {insist, SAMPLE_TEXT, SCRATCH} from './Expect';

const KEY = 'sample';
const TRIAL = `${SCRATCH}/trial.sqlite`;
const COPY = `${SCRATCH}/copy.sqlite`;

async function exercise(sql, connection) {
  await writeMeta({sql}, KEY, SAMPLE_TEXT);
  insist((await readMeta({sql}, KEY)) === SAMPLE_TEXT, 'text');

  await sql('BEGIN');
  await writeMeta({sql}, KEY, 'changed');
  await sql('ROLLBACK');
  insist((await readMeta({sql}, KEY)) === SAMPLE_TEXT, 'rollback');

  await connection.snapshotTo(COPY);
  await connection.attach(COPY, 'copy');
  const [row] = await sql("SELECT value ->> '$' AS text FROM copy.meta WHERE key = ?", [KEY]);
  await connection.detach('copy');
  insist(row?.text === SAMPLE_TEXT, 'snapshot');
}

/** Builds an empty database of its own, and does to it what saving, backing up and restoring do. */
export async function checkDatabase({device}) {
  // SQLite creates a missing file, but not its folder.
  await device.files.append(TRIAL, new Uint8Array());
  const database = await openDatabase(device, TRIAL);
  try {
    await database.exclusive(exercise);
  } finally {
    await database.close();
  }
}

export async function checkRecords(lab) {
  insist(await lab.read(isIntact), 'damaged');
}
