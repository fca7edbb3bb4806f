import {openArchive} from '../../js/backup/Archive';
import {createRescue} from '../../js/backup/Backups';
import {openLab} from '../../js/Lab';
import {DATABASE_PATH} from '../../js/store/Database';
import {openTestLab} from '../support/TestLab';
import {
  addWithFile,
  DAMAGED,
  exportBackup,
  noise,
  PASSPHRASE,
  pickBackup,
  refusalOf,
  rememberKeys,
  restore,
} from './Labs';

const TYPED = {passphrase: PASSPHRASE, repeated: PASSPHRASE};
const [GARBLED, JOURNAL, EARLIER, LATER] = [5000, 600, 70, 80].map((length) => noise(length, length));

let device;
let backup;
beforeEach(async () => {
  const lab = await openTestLab();
  device = lab.device;
  rememberKeys(device);
  await addWithFile(lab, 'earlier.pdf', EARLIER);
  backup = await exportBackup(lab);
  await addWithFile(lab, 'later.pdf', LATER);
  await lab.close();
  await device.files.overwrite(DATABASE_PATH, GARBLED);
  await device.files.overwrite(`${DATABASE_PATH}-journal`, JOURNAL);
});

/** As `npm run open-backup` reads it. */
async function unpacked({bytes}, passphrase) {
  const {manifest, unpack} = await openArchive(device, await pickBackup(device, bytes, passphrase));
  await unpack((path) => `cache/opened/${path}`);
  const entries = [...manifest.files].sort((one, other) => other.size - one.size);
  return Promise.all(
    entries.map(async ({path}) => [path.split('/')[0], await device.files.readAll(`cache/opened/${path}`)]),
  );
}

test('with no backup at hand, a database that will not open leaves whole, under a passphrase', async () => {
  const rescue = createRescue(device);

  await rescue.saveFile(await rescue.sealUnreadable({path: DATABASE_PATH}, TYPED));

  const [saved] = device.sharer.shared;
  expect(saved.name).toBe('2026-03-05 1000 Unreadable records.clausebook');
  expect(await refusalOf(unpacked(saved, 'another passphrase'))).toBe(DAMAGED);
  expect(await unpacked(saved)).toEqual([
    ['database.sqlite', GARBLED],
    ['database.sqlite-journal', JOURNAL],
    ['attachments', LATER],
    ['attachments', EARLIER],
  ]);
});

test('one that a restore set aside leaves with the attachments that the backup lacked, and is no backup', async () => {
  await createRescue(device).restore(await pickBackup(device, backup));
  const lab = await openLab(device);
  const setAside = await lab.backups.unreadable();
  expect(setAside).toMatchObject([{size: GARBLED.length}]);

  await lab.backups.share(await lab.backups.sealUnreadable(setAside[0], TYPED));

  const [shared] = device.sharer.shared;
  expect(await unpacked(shared)).toEqual([
    ['database.sqlite', GARBLED],
    ['database.sqlite-journal', JOURNAL],
    ['attachments', LATER],
  ]);
  expect(await refusalOf(restore(lab, shared.bytes))).toMatch(/records that would not open/);
});
