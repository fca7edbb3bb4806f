import {createRescue} from '../../js/backup/Backups';
import {openLab} from '../../js/Lab';
import {DeviceError} from '../../js/utilities/Errors';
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

const STEPS = {
  files: ['size', 'list', 'read', 'append', 'move', 'remove', 'freeSpace'],
  preferences: ['get', 'set'],
  connection: ['execute', 'attach', 'detach', 'close'],
};

/**
 * The same phone, on which `during(work)` meets a fault at its nth file, preference or database step. After an
 * 'error' the next step works. After a 'kill' no step ever ends. Gives how the work ended.
 */
function withFault(phone, kind, nth) {
  let steps = -Infinity;
  let onKill;
  const guarded =
    (call) =>
    async (...input) => {
      steps += 1;
      if (kind === 'kill' && steps >= nth) {
        onKill('killed');
        await new Promise(() => {});
      }
      if (steps === nth) {
        throw new DeviceError('storageFailed');
      }
      return call(...input);
    };
  const guard = (service, names) => ({
    ...service,
    ...Object.fromEntries(names.map((name) => [name, guarded(service[name])])),
  });

  return {
    device: {
      ...phone,
      files: guard(phone.files, STEPS.files),
      preferences: guard(phone.preferences, STEPS.preferences),
      database: {open: guarded(async (path) => guard(await phone.database.open(path), STEPS.connection))},
    },
    async during(work) {
      steps = 0;
      const killed = new Promise((resolve) => (onKill = resolve));
      const outcome = await Promise.race([
        killed,
        work().then(
          () => 'restored',
          () => 'refused',
        ),
      ]);
      const wasReached = steps >= nth;
      steps = wasReached ? steps : -Infinity;
      return wasReached ? outcome : 'unharmed';
    },
  };
}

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

/** Tries step 1, 2, 3 and so on, until the work ends before its fault. Gives the results, without repetitions. */
async function atEachStep(attempt) {
  const results = [];
  for (let nth = 1; results.at(-1) !== 'unharmed'; nth++) {
    results.push(await attempt(nth));
  }
  expect(results.length).toBeGreaterThan(40);
  return [...new Set(results)];
}

async function launchAfresh(phone) {
  await phone.database.closeAll();
  return openLab(phone);
}

const sideOf = (lab) => (lab.store.getState().settings.department === 'Haematology' ? 'old' : 'new');

test('an error at any step of a restore leaves all of the old data or all of the new, and says which', async () => {
  const results = await atEachStep(async (nth) => {
    const {phone, before} = await haematologyPhone();
    const {device, during} = withFault(phone, 'error', nth);
    const lab = await openLab(device);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(() => lab.backups.restore(source));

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

  expect(results.sort()).toEqual(['refused', 'restored', 'unharmed']);
});

test('a kill at any step of a restore leaves all of the old data or all of the new, and nothing else', async () => {
  const results = await atEachStep(async (nth) => {
    const {phone, before} = await haematologyPhone();
    const {device, during} = withFault(phone, 'kill', nth);
    const doomed = await openLab(device);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(() => doomed.backups.restore(source));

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
    const {device, during} = withFault(phone, kind, nth);
    const source = await pickBackup(phone, bytes);

    const outcome = await during(async () => {
      await createRescue(device).restore(source);
      await (await openLab(device)).close();
    });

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
