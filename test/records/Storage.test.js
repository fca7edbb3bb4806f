import {openLab} from '../../js/Lab';
import {DATABASE_PATH, SCHEMA_VERSION} from '../../js/store/Database';
import {addSample} from '../support/Samples';
import {createTestDevice} from '../support/TestDevice';
import {openTestLab, pickFile, problemsOf, relaunch, tileCount} from '../support/TestLab';

const textAt = async (lab, path) => Buffer.from(await lab.device.files.readAll(path)).toString();
const LONG_NOTE = 'A long note. '.repeat(1500);

test('a full disk saves nothing, leaves no stray file, and the same form saves once there is room', async () => {
  const lab = await openTestLab();
  const input = {name: 'Glucose', note: LONG_NOTE, attachments: [await pickFile(lab, {bytes: 'insert'})]};
  await lab.database.sql('PRAGMA max_page_count = 1');

  await expect(lab.records.add('test_menu', input)).rejects.toMatchObject({code: 'storageFull'});
  expect(await lab.records.count({of: 'test_menu'})).toBe(0);
  expect(await lab.device.files.list('data/attachments')).toEqual([]);

  await lab.database.sql('PRAGMA max_page_count = 100000');
  const [attachment] = await lab.attachments.of((await lab.records.add('test_menu', input)).id);
  expect(await textAt(lab, attachment.path)).toBe('insert');
  expect(await lab.device.files.list('data/waiting')).toEqual([]);
});

test('a write that fails after copying its file removes the copy', async () => {
  const lab = await openTestLab();
  const attachments = [await pickFile(lab)];
  const writing = lab.write(async (scope) => {
    await scope.add('test_menu', {name: 'Glucose', attachments});
    await scope.add('test_menu', {});
  });

  expect(await problemsOf(writing)).toEqual({name: 'problems.required'});
  expect(await lab.device.files.list('data/attachments')).toEqual([]);
});

test('an attachment opens after the app’s folder has moved', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'test_menu', {attachments: [await pickFile(lab, {bytes: 'insert'})]});
  await lab.close();
  await lab.device.disk.move('/phone', '/B');

  const moved = await openLab(createTestDevice({disk: lab.device.disk, root: '/B'}));

  expect(await textAt(moved, (await moved.attachments.of(id))[0].path)).toBe('insert');
  await moved.close();
});

test('replacing an attachment shows in the history', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'test_menu', {attachments: [await pickFile(lab, {name: 'old.pdf'})]});

  await lab.records.update(id, {attachments: [await pickFile(lab, {name: 'new.pdf'})]});

  expect(await lab.attachments.of(id)).toMatchObject([{name: 'new.pdf'}]);
  expect((await lab.history.ofRecord(id))[0].changes).toEqual([{label: 'Attachments', from: 'old.pdf', to: 'new.pdf'}]);
});

test('a draft and its photo outlive the app, and an abandoned photo does not', async () => {
  const lab = await openTestLab();
  const values = {name: 'Glucose', attachments: [await pickFile(lab, {bytes: 'kept'})]};
  await lab.drafts.keep('form', values);
  await pickFile(lab, {bytes: 'abandoned'});

  const again = await relaunch(lab);

  expect((await again.drafts.get('form')).values).toEqual(values);
  expect(await again.device.files.list('data/waiting')).toHaveLength(1);
  const [{id}] = await again.records.saveForm({type: 'test_menu', draftKey: 'form'}, values);
  expect(await textAt(again, (await again.attachments.of(id))[0].path)).toBe('kept');
  expect(await again.drafts.get('form')).toBeUndefined();
});

test('a setting holds even if the preferences could not be written at the time', async () => {
  const lab = await openTestLab();
  const failing = jest.spyOn(lab.device.preferences, 'set').mockRejectedValue(new Error('No space'));
  await lab.settings.update({leadDays: '14'});
  expect(lab.store.getState().settings.leadDays).toBe(14);

  failing.mockRestore();
  await relaunch(lab);
  expect(JSON.parse(await lab.device.preferences.get('settings'))).toMatchObject({leadDays: 14, setUp: true});
});

test('a database from a newer release is refused untouched', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'test_menu');
  await lab.database.sql(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await expect(relaunch(lab)).rejects.toMatchObject({key: 'errors.newerDatabase'});

  const connection = await lab.device.database.open(DATABASE_PATH);
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`, []);
  expect(tileCount(await openLab(lab.device), 'test_menu')).toBe(1);
});

test('a database that cannot be opened is never wiped', async () => {
  const device = createTestDevice();
  await device.files.append(DATABASE_PATH, new Uint8Array(Buffer.from(LONG_NOTE)));

  await expect(openLab(device)).rejects.toThrow('not a database');
  expect(await textAt({device}, DATABASE_PATH)).toBe(LONG_NOTE);
});
