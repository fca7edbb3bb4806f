/* eslint-env jest */
import {createHash} from 'node:crypto';
import {openLab} from '../../js/Lab';
import {errorText} from '../../js/locale/Locale';
import {attachmentFolder} from '../../js/records/attachments/AttachmentQueries';
import {addSample} from '../support/Samples';
import {createTestDevice} from '../support/TestDevice';
import {at, openTestLab, pickFile} from '../support/TestLab';

export const PASSPHRASE = 'correct horse battery';
export const DAMAGED = 'Passphrase incorrect or file damaged';
export const MB = 1024 * 1024;

/** Bytes that differ for each seed, and do not repeat with the size of a chunk. */
export const noise = (length, seed) =>
  new Uint8Array(createHash('shake128', {outputLength: length}).update(String(seed)).digest());

export const addWithFile = async (lab, name, bytes) =>
  addSample(lab, 'test_menu', {attachments: [await pickFile(lab, {name, bytes})]});

/** Two operators, a device that falls due, a deleted record, and attachments of which one was removed. */
export async function chemistryLab({certificateBytes = 2000} = {}) {
  const lab = await openTestLab();
  await lab.operators.save({name: 'Jun Tan'});
  await lab.settings.update({leadDays: 14});
  await addSample(lab, 'equipment', {
    assetNo: 'EQ-1',
    name: 'Balance',
    lastCalibDate: '2026-01-10',
    calibIntervalDays: '90',
    attachments: [await pickFile(lab, {bytes: noise(certificateBytes, 1)})],
  });
  await lab.records.update((await addWithFile(lab, 'old.pdf', noise(300, 2))).id, {attachments: []});
  await lab.records.remove((await addWithFile(lab, 'empty.txt', '')).id, 'Entered twice');
  return lab;
}

export async function haematologyLab() {
  const lab = await openTestLab();
  await lab.settings.update({department: 'Haematology', leadDays: 3});
  await addWithFile(lab, 'film.jpg', noise(500, 3));
  return lab;
}

export const newPhone = () => createTestDevice({now: new Date(at('2026-03-05')), root: '/another/phone'});

export const freshInstall = () => openLab(newPhone());

export const makeBackup = (lab, job) => lab.backups.make({passphrase: PASSPHRASE, repeated: PASSPHRASE}, job);

/** The bytes that leave the phone. */
export async function exportBackup(lab, passphrase = PASSPHRASE) {
  await lab.backups.save(await lab.backups.make({passphrase, repeated: passphrase}));
  return lab.device.sharer.shared.pop().bytes;
}

export async function pickBackup({files}, bytes, passphrase = PASSPHRASE) {
  files.queuePick({name: 'lab.clausebook', bytes});
  return {path: (await files.pick({})).path, passphrase};
}

export async function restore(lab, bytes, passphrase, job) {
  const source = await pickBackup(lab.device, bytes, passphrase);
  return lab.backups.restore(source, job).finally(() => lab.backups.forget(source));
}

/** What the user is told when the work is refused. */
export const refusalOf = (work) => work.then(() => 'It was not refused', errorText);

/**
 * Everything that a lab is: its settings, the rows of every table and the content of every attachment. Left out are
 * the notes in `meta` about this phone, and the audit row of a restore.
 */
export async function contentsOf({database, device: {files}, store}) {
  const contents = {settings: store.getState().settings, tables: {}, attachments: {}};
  for (const {name} of await database.sql(`SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'meta'`)) {
    // Schedule rows lie in the order in which they were planned, which a rebuild changes and nothing reads.
    const clause = {audit: `WHERE entity != 'backup'`, schedule: 'ORDER BY 1, 2, 3, 4, 5'}[name] ?? '';
    const rows = await database.sql(`SELECT * FROM ${name} ${clause}`);
    contents.tables[name] = rows.map((row) => ({...row, notification_id: undefined}));
  }
  contents.schema = await database.sql('SELECT sql FROM sqlite_schema ORDER BY name');
  const folder = await attachmentFolder(database);
  for (const name of await files.list(folder)) {
    contents.attachments[name] = createHash('sha1')
      .update(await files.readAll(`${folder}/${name}`))
      .digest('hex');
  }
  return contents;
}

/** Files that are neither the lab's own nor an encrypted backup. */
export async function leftoversOf({database, device: {files}}) {
  const folder = await attachmentFolder(database);
  const paths = [...(await files.pathsUnder('data')), ...(await files.pathsUnder('cache'))];
  return paths.filter((path) => !path.startsWith(`${folder}/`) && !/^data\/lab\.sqlite$|\.clausebook$/.test(path));
}

export async function expectContents(lab, contents) {
  expect(await contentsOf(lab)).toEqual(contents);
  expect(await leftoversOf(lab)).toEqual([]);
  expect(await lab.database.sql('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
}

const keys = new Map();

/** For tests that open the same backup hundreds of times: each key is derived once. */
export function rememberKeys({crypto}) {
  const {deriveKey} = crypto;
  crypto.deriveKey = (...input) => {
    keys.set(String(input), keys.get(String(input)) ?? deriveKey(...input));
    return keys.get(String(input));
  };
}
