import {addSample} from '../support/Samples';
import {moveClock, openTestLab, problemsOf, relaunch} from '../support/TestLab';
import {unpack} from './DocumentedFormat';
import {
  addWithFile,
  chemistryLab,
  contentsOf,
  DAMAGED,
  expectContents,
  exportBackup,
  freshInstall,
  makeBackup,
  MB,
  noise,
  PASSPHRASE,
  refusalOf,
  restore,
} from './Labs';

const cacheOf = (lab) => lab.device.files.pathsUnder('cache');

test('a backup is one named file in the documented format, with nothing readable in it', async () => {
  const lab = await chemistryLab({certificateBytes: 2.5 * MB});

  await lab.backups.save(await makeBackup(lab));

  const [{name, path, bytes}] = lab.device.sharer.shared;
  expect(name).toBe('2026-03-05 1000 Clinical Chemistry.clausebook');
  expect(await cacheOf(lab)).toEqual([path]);
  expect(Buffer.from(bytes).toString('latin1', 0, 9)).toBe('CLAUSEBK\x01');
  expect(Buffer.from(bytes).includes('Clinical Chemistry')).toBe(false);
  const {manifest, files} = unpack(bytes, PASSPHRASE);
  expect(manifest).toMatchObject({
    settings: {department: 'Clinical Chemistry', leadDays: 14},
    summary: {records: 2, attachments: 3, operators: 2, missing: 0},
  });
  expect([files[0][0], files[0][1].toString('latin1', 0, 6)]).toEqual(['database.sqlite', 'SQLite']);
  expect(files.filter(([, content]) => content.equals(noise(2.5 * MB, 1)))).toHaveLength(1);
});

test('each backup has its own salt and IV, and the passphrase is kept nowhere', async () => {
  const lab = await chemistryLab();
  const [first, second] = [await exportBackup(lab), await exportBackup(lab)];
  await lab.close();

  expect(first.subarray(9, 25)).not.toEqual(second.subarray(9, 25));
  expect(first.subarray(25, 37)).not.toEqual(second.subarray(25, 37));
  const {files, preferences} = lab.device;
  const paths = [...(await files.pathsUnder('data')), ...(await cacheOf(lab))];
  const kept = await Promise.all([...paths.map(files.readAll), ...preferences.keys().map(preferences.get)]);
  expect(kept.some((content) => Buffer.from(content).includes(PASSPHRASE))).toBe(false);
});

test.each([
  ['nine characters', '123456789', '123456789', {passphrase: 'backup.errors.tooShort'}],
  ['five emoji', '🔬🧪🧫🧬🩸', '🔬🧪🧫🧬🩸', {passphrase: 'backup.errors.tooShort'}],
  ['five decomposed accents', 'e\u0301'.repeat(5), 'e\u0301'.repeat(5), {passphrase: 'backup.errors.tooShort'}],
  ['two spellings', PASSPHRASE, `${PASSPHRASE} `, {repeated: 'backup.errors.differs'}],
])('a passphrase of %s is refused', async (_, passphrase, repeated, problems) => {
  const lab = await openTestLab();

  expect(await problemsOf(lab.backups.make({passphrase, repeated}))).toEqual(problems);
});

const CHINESE = '检验科质量管理体系文件备份口令请妥善保管勿丢';

test.each([
  ['exactly ten characters', '1234567890', '1234567890'],
  [`${CHINESE.length} Chinese characters`, CHINESE, CHINESE],
  ['composed accents, typed decomposed', 'contrôle qualité'.normalize('NFC'), 'contrôle qualité'.normalize('NFD')],
  ['decomposed accents, typed composed', 'contrôle qualité'.normalize('NFD'), 'contrôle qualité'.normalize('NFC')],
  ["an iPhone's curly punctuation, typed straight", 'Maya’s “blue”—fridge', 'Maya\'s "blue"--fridge'],
  ['outer spaces', ' spaces count ', ' spaces count '],
])('a passphrase of %s opens its backup, and not without its last character', async (_, chosen, typed) => {
  const bytes = await exportBackup(await openTestLab(), chosen);
  const lab = await freshInstall();

  expect(await refusalOf(restore(lab, bytes, typed.slice(0, -1)))).toBe(DAMAGED);
  await restore(lab, bytes, typed);
  expect(lab.store.getState().settings.department).toBe('Clinical Chemistry');
});

test('a missing attachment is reported, and everything else is backed up', async () => {
  const lab = await chemistryLab();
  const record = await addWithFile(lab, 'lost.pdf', 'gone');
  await lab.device.files.remove((await lab.attachments.of(record.id))[0].path);

  const backup = await makeBackup(lab);

  expect(backup).toMatchObject({missing: [{name: 'lost.pdf', recordId: record.id}], manifest: {summary: {missing: 1}}});
  const other = await freshInstall();
  await restore(other, await lab.device.files.readAll(backup.path));
  await expectContents(other, await contentsOf(lab));
});

test('a record saved while the file is being written is left for the next backup', async () => {
  const lab = await chemistryLab({certificateBytes: 3 * MB});
  const before = await contentsOf(lab);
  let saving;

  const backup = await makeBackup(lab, {onProgress: () => (saving ??= addWithFile(lab, 'late.pdf', 'late'))});
  await saving;
  await lab.backups.save(backup);

  const other = await freshInstall();
  await restore(other, lab.device.sharer.shared[0].bytes);
  await expectContents(other, before);
  expect(await lab.backups.status()).toMatchObject({changedSince: '2026-03-05'});
});

test('too little space is found before anything is written', async () => {
  const lab = await chemistryLab({certificateBytes: 5 * MB});
  lab.device.files.setFreeSpace(25 * MB);
  const append = jest.spyOn(lab.device.files, 'append');

  expect(await refusalOf(makeBackup(lab))).toMatch(/storage is too full.*Free about 1[23] MB/);
  expect(append).not.toHaveBeenCalled();
});

test.each(['gathering', 'encrypting', 'readingBack'])('cancelling at the %s stage leaves no file', async (when) => {
  const lab = await chemistryLab({certificateBytes: 3 * MB});
  const controller = new AbortController();
  const onProgress = ({stage, fraction}) => stage === when && fraction > 0.3 && controller.abort();

  expect(await refusalOf(makeBackup(lab, {signal: controller.signal, onProgress}))).toMatch(/^Cancelled/);
  expect(await cacheOf(lab)).toEqual([]);
});

test('a backup that the phone wrote wrongly is never offered', async () => {
  const lab = await chemistryLab({certificateBytes: 3 * MB});
  const {append} = lab.device.files;
  let writes = 0;
  lab.device.files.append = (path, bytes) => append(path, ++writes === 4 ? bytes.fill(0, 100, 200) : bytes);

  expect(await refusalOf(makeBackup(lab))).toMatch(/did not read back/);
  expect(await cacheOf(lab)).toEqual([]);
});

test('a backup is asked for once a change has gone seven days without one', async () => {
  let lab = await openTestLab({today: '2026-03-01'});
  const statusOn = (day) => moveClock(lab, day).then(lab.backups.status);
  expect(await statusOn('2026-03-07')).toEqual({ageInDays: undefined, changedSince: '2026-03-01', isDue: false});
  expect(await statusOn('2026-03-08')).toMatchObject({isDue: true});

  await exportBackup(lab);
  lab = await relaunch(lab);
  expect(await statusOn('2026-04-08')).toEqual({ageInDays: 31, changedSince: undefined, isDue: false});

  await addSample(lab, 'test_menu');
  expect(await statusOn('2026-04-14')).toMatchObject({isDue: false});
  await addSample(lab, 'test_menu');
  expect(await statusOn('2026-04-15')).toEqual({ageInDays: 38, changedSince: '2026-04-08', isDue: true});
});

test('a backup counts only once it is known to have left', async () => {
  const lab = await openTestLab();
  const backup = await makeBackup(lab);

  lab.device.sharer.cancelNext();
  await lab.backups.save(backup);
  await lab.backups.share(backup);
  expect((await lab.backups.status()).ageInDays).toBeUndefined();

  await lab.backups.markKept(backup);
  expect((await lab.backups.status()).ageInDays).toBe(0);
});
