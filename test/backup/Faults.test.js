import {createRescue} from '../../js/backup/Backups';
import {openLab} from '../../js/Lab';
import {atEachStep, withFault} from '../faults/Injection';
import {
  chemistryLab,
  contentsOf,
  expectContents,
  exportBackup,
  haematologyLab,
  leftoversOf,
  noise,
  pickBackup,
  rememberKeys,
} from './Labs';

jest.setTimeout(300000);

let bytes;
let restored;

beforeAll(async () => {
  const original = await chemistryLab();
  bytes = await exportBackup(original);
  restored = await contentsOf(original);
});

async function haematologyPhone() {
  const lab = await haematologyLab();
  const before = await contentsOf(lab);
  await lab.close();
  rememberKeys(lab.device);
  return {phone: lab.device, before};
}

async function launchAfresh(phone) {
  await phone.database.closeAll();
  return openLab(phone);
}

const sideOf = (lab) => (lab.store.getState().settings.department === 'Haematology' ? 'old' : 'new');

test('an error at any step of a restore leaves all of the old data or all of the new, and says which', async () => {
  const results = await atEachStep(async (nth) => {
    const {phone, before} = await haematologyPhone();
    const {device, during} = withFault(phone, 'error');
    const lab = await openLab(device);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(() => lab.backups.restore(source), nth);

    await lab.refresh();
    expect(await contentsOf(lab)).toEqual(outcome === 'refused' ? before : restored);
    if (outcome === 'refused') {
      expect(await leftoversOf(lab)).toEqual([]);
    }
    await lab.backups.restore(source);
    await expectContents(lab, restored);
    await lab.close();
    return outcome;
  });

  expect(results.sort()).toEqual(['done', 'refused', 'unharmed']);
});

test('a kill at any step of a restore leaves all of the old data or all of the new, and nothing else', async () => {
  const results = await atEachStep(async (nth) => {
    const {phone, before} = await haematologyPhone();
    const {device, during} = withFault(phone, 'kill');
    const doomed = await openLab(device);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(() => doomed.backups.restore(source), nth);

    const lab = await launchAfresh(phone);
    await expectContents(lab, sideOf(lab) === 'old' ? before : restored);
    await lab.close();
    return outcome === 'killed' ? sideOf(lab) : outcome;
  });

  expect(results).toEqual(['old', 'new', 'unharmed']);
});

test.each(['error', 'kill'])('an unreadable database and its files survive a restore with any one %s', async (kind) => {
  const [unreadable, journal] = [noise(8192, 1), noise(512, 2)];

  const results = await atEachStep(async (nth) => {
    const {phone} = await haematologyPhone();
    const {files} = phone;
    await files.overwrite('data/lab.sqlite', unreadable);
    await files.overwrite('data/lab.sqlite-journal', journal);
    const paths = await files.pathsUnder('data');
    const kept = await Promise.all(paths.map(files.readAll));
    const {device, during} = withFault(phone, kind);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(async () => {
      await createRescue(device).restore(source);
      await (await openLab(device)).close();
    }, nth);

    const lab = await launchAfresh(phone).catch(() => null);
    if (lab) {
      expect(await contentsOf(lab)).toEqual(restored);
      expect(await files.size('data/lab.sqlite-journal')).toBeNull();
    }
    const others = lab ? await leftoversOf(lab) : await files.pathsUnder('data');
    expect((await Promise.all(others.map(files.readAll))).map(String)).toEqual(kept.map(String));
    await lab?.close();
    return outcome === 'unharmed' ? outcome : Boolean(lab);
  });

  expect(results).toEqual([false, true, 'unharmed']);
});
