import {buildDemoLab} from '../../dev/demo/DemoLab';
import {pinOf} from '../../js/equipment/map/DepartmentMap';
import {openLab} from '../../js/Lab';
import {addSample} from '../support/Samples';
import {createTestDevice} from '../support/TestDevice';
import {at, currentOperator, openTestLab, pickFile, relaunch, tileCount} from '../support/TestLab';
import {HEADER, pack, SEALED_CHUNK, unpack} from './DocumentedFormat';
import {
  addWithFile,
  chemistryLab,
  contentsOf,
  expectContents,
  exportBackup,
  freshInstall,
  haematologyLab,
  leftoversOf,
  makeBackup,
  MB,
  noise,
  PASSPHRASE,
  pickBackup,
  refusalOf,
  restore,
} from './Labs';

const latestAuditEntry = async (lab) => (await lab.history.page()).entries[0];

test('a fresh install under another root gets every table, attachment and setting', async () => {
  const original = await chemistryLab({certificateBytes: 2.5 * MB});
  const lab = await freshInstall();

  await restore(lab, await exportBackup(original));

  const contents = await contentsOf(original);
  expect(Object.keys(contents.attachments)).toHaveLength(3);
  await expectContents(lab, contents);
  expect(tileCount(lab, 'equipment')).toBe(1);
  expect(await lab.backups.status()).toEqual({ageInDays: 0, isDue: false});
  const [balance] = await lab.read((scope) => scope.records.find({of: 'equipment'}));
  const [certificate] = await lab.attachments.of(balance.id);
  expect(await lab.attachments.imageUri(certificate)).toMatch('file:///another/phone/');
  await expectContents(await relaunch(lab), contents);
});

test('a restored lab goes on working, and can be backed up and restored in its turn', async () => {
  const lab = await haematologyLab();
  await restore(lab, await exportBackup(await chemistryLab()));

  await addWithFile(lab, 'new.pdf', 'new');
  expect(tileCount(lab, 'test_menu')).toBe(2);

  const contents = await contentsOf(lab);
  const bytes = await exportBackup(lab);
  await addWithFile(lab, 'later.pdf', 'later');
  await Promise.all([restore(lab, bytes), restore(lab, bytes)]);
  await expectContents(lab, contents);
});

test.each([
  ['a phone in use', haematologyLab],
  ['a phone that has never been asked to allow them', freshInstall],
])('the reminders of %s become those of the restored lab', async (_, open) => {
  const lab = await open();

  await restore(lab, await exportBackup(await chemistryLab()));
  await lab.close();

  const days = lab.device.notifier.scheduled().map(({fireAt}) => new Date(fireAt).toDateString());
  expect(days).toEqual(expect.arrayContaining(['Fri Mar 27 2026', 'Fri Apr 10 2026']));
});

test('the floor plan and its pins come back', async () => {
  const original = await chemistryLab();
  const picture = noise(4000, 4);
  await original.map.setPlan(await pickFile(original, {name: 'plan.png', mime: 'image/png', bytes: picture}));
  await original.map.pin((await original.map.devices())[0].id, {x: 0.25, y: 0.75});
  const lab = await freshInstall();

  await restore(lab, await exportBackup(original));

  const uri = await lab.attachments.imageUri(await lab.map.plan());
  expect(await lab.device.files.readAll(uri.replace('file:///another/phone/', ''))).toEqual(picture);
  expect((await lab.map.devices()).map(pinOf)).toEqual([{x: 0.25, y: 0.75}]);
});

test('no draft outlives a restore, from either side', async () => {
  const [original, lab] = [await chemistryLab(), await haematologyLab()];
  await original.drafts.keep('theirs', {name: 'Half typed'});
  await lab.drafts.keep('ours', {attachments: [await pickFile(lab)]});

  await restore(lab, await exportBackup(original));

  expect([await lab.drafts.get('theirs'), await lab.drafts.get('ours')]).toEqual([undefined, undefined]);
  expect(await leftoversOf(await relaunch(lab))).toEqual([]);
});

test('the audit log says who restored which backup, and names nobody who was not there', async () => {
  const bytes = await exportBackup(await chemistryLab());
  const [known, stranger, nobody] = [await haematologyLab(), await haematologyLab(), await freshInstall()];
  await stranger.operators.switchTo((await stranger.operators.save({name: 'Rui Silva'})).id);

  for (const lab of [known, stranger, nobody]) {
    await restore(lab, bytes);
  }

  const reason = 'All data replaced with the backup of 5 Mar 2026, 10:00';
  expect(await latestAuditEntry(known)).toMatchObject({action: 'restore', operatorName: 'Maya Okafor', reason});
  expect(currentOperator(known).name).toBe('Maya Okafor');
  expect(await latestAuditEntry(stranger)).toMatchObject({
    operatorName: null,
    reason: expect.stringMatching('Rui Silva'),
  });
  expect(await latestAuditEntry(nobody)).toMatchObject({operatorName: null, reason});
});

test('checking a backup reads all of it and changes nothing', async () => {
  const bytes = await exportBackup(await chemistryLab({certificateBytes: 3 * MB}));
  const lab = await haematologyLab();
  const before = await contentsOf(lab);
  const check = async () => lab.backups.check(await pickBackup(lab.device, bytes));

  expect(await check()).toMatchObject({settings: {department: 'Clinical Chemistry'}, summary: {records: 2}});
  bytes[bytes.length - 100] ^= 1;
  expect(await refusalOf(check())).toMatch(/damaged/);
  await expectContents(lab, before);
});

test('cancelling a restore changes nothing, even as its last byte is read', async () => {
  const bytes = await exportBackup(await chemistryLab({certificateBytes: 3 * MB}));
  const lab = await haematologyLab();
  const before = await contentsOf(lab);

  for (const when of [0.3, 1]) {
    const controller = new AbortController();
    const job = {signal: controller.signal, onProgress: ({fraction}) => fraction >= when && controller.abort()};
    expect(await refusalOf(restore(lab, bytes, PASSPHRASE, job))).toMatch(/^Cancelled/);
    await expectContents(lab, before);
  }
});

test('a full disk is called that, whether it is found before, while or after the files are staged', async () => {
  const original = await chemistryLab({certificateBytes: 3 * MB});
  await original.drafts.keep('long', {note: 'x'.repeat(100000)});
  const bytes = await exportBackup(original);
  const lab = await haematologyLab();
  const before = await contentsOf(lab);
  const {files} = lab.device;

  files.setFreeSpace(10 * MB);
  expect(await refusalOf(restore(lab, bytes))).toMatch(/storage is too full/);

  files.setFreeSpace(100 * MB);
  const onProgress = ({fraction}) => fraction > 0.3 && files.setFreeSpace(0);
  expect(await refusalOf(restore(lab, bytes, PASSPHRASE, {onProgress}))).toMatch(/storage is full/);

  files.setFreeSpace(100 * MB);
  await lab.database.sql('PRAGMA max_page_count = 1');
  expect(await refusalOf(restore(lab, bytes))).toMatch(/storage is full/);
  await expectContents(lab, before);
});

test('the attachments of a database that has gone missing outlive launches and a restore', async () => {
  const bytes = await exportBackup(await chemistryLab());
  const [neverRestored, restored] = [await haematologyLab(), await haematologyLab()];
  await restore(restored, bytes);

  for (const {close, device} of [neverRestored, restored]) {
    await close();
    await device.files.remove('data/lab.sqlite');
    const orphans = await device.files.pathsUnder('data');
    const lab = await openLab(device);
    await lab.settings.setUp({department: 'Haematology', name: 'Rui Silva'});
    await addWithFile(lab, 'replaced.pdf', 'replaced');

    await restore(lab, bytes);

    expect(orphans).not.toEqual([]);
    expect(await leftoversOf(await relaunch(lab))).toEqual(orphans);
  }
});

test('the demo lab, with a year of every subject, comes through whole', async () => {
  const device = createTestDevice({now: new Date(at('2026-03-05'))});
  await buildDemoLab(device, () => {});
  const [original, lab] = [await openLab(device), await freshInstall()];

  await restore(lab, await exportBackup(original));

  await expectContents(lab, await contentsOf(original));
}, 300000);

test.each([-1, 0, 1])('content that ends %i bytes from the end of a chunk is written and read whole', async (past) => {
  const lab = await openTestLab();
  const record = await addWithFile(lab, 'scan.pdf', noise(500000, 1));
  const [{path}] = await lab.attachments.of(record.id);
  const {size} = await makeBackup(lab);
  await lab.device.files.append(path, noise(HEADER + SEALED_CHUNK - size + past, 2));

  const bytes = await exportBackup(lab);

  expect(bytes).toHaveLength(HEADER + SEALED_CHUNK + (past > 0 ? 17 : past));
  const other = await freshInstall();
  await restore(other, pack(unpack(bytes, PASSPHRASE), PASSPHRASE));
  await expectContents(other, await contentsOf(lab));
});

test('a phone that reads fewer bytes than it was asked for loses none', async () => {
  const lab = await chemistryLab({certificateBytes: 2 * MB});
  const contents = await contentsOf(lab);
  const {read} = lab.device.files;
  lab.device.files.read = (path, position, length) => read(path, position, Math.ceil(length * 0.7));

  const bytes = await exportBackup(lab);
  await addSample(lab, 'test_menu');
  await restore(lab, bytes);

  await expectContents(lab, contents);
});

test('going back to an earlier backup frees no nonconformity number, and another lab’s backup skips none', async () => {
  const raise = async (lab) => (await addSample(lab, 'nonconformity')).values.number;
  const [lab, other] = [await chemistryLab(), await haematologyLab()];
  await raise(lab);
  const bytes = await exportBackup(lab);
  for (const each of [lab, other]) {
    await raise(each);
    await raise(each);
    await restore(each, bytes);
  }
  expect([await raise(lab), await raise(other)]).toEqual(['NC-2026-004', 'NC-2026-002']);
});
