import {whileAwake} from '../../js/utilities/Jobs';
import {addWithFile, makeBackup, refusalOf} from '../backup/Labs';
import {moveClock, openTestLab, relaunch} from '../support/TestLab';

let lab;
let attachment;
beforeEach(async () => {
  lab = await openTestLab();
  [attachment] = await lab.attachments.of((await addWithFile(lab, 'SOP 4.1 Na/K #2.PDF', '%PDF-1.4')).id);
});

test('the viewer shows a file under its own name, in Inspection too, from one copy', async () => {
  await lab.attachments.view(attachment);
  await lab.device.files.remove('cache');
  await lab.inspector.attachments.view(attachment);
  await lab.inspector.attachments.view(attachment);

  const shown = {name: 'SOP 4.1 Na K 2.pdf', bytes: await lab.device.files.readAll(attachment.path)};
  expect(lab.device.files.viewed).toMatchObject([shown, shown, shown]);
  expect(await lab.device.files.pathsUnder('cache/viewed')).toHaveLength(1);
});

test('a full phone still opens the file', async () => {
  lab.device.files.setFreeSpace(0);

  await lab.attachments.view(attachment);

  expect(lab.device.files.viewed).toMatchObject([{path: attachment.path}]);
});

test('a restart leaves for a day what other apps were handed, and removes all else at once', async () => {
  const {files, sharer} = lab.device;
  const list = {title: 'Tests', filter: {of: 'test_menu'}};
  await lab.backups.share(await makeBackup(lab));
  await lab.reports.send(await lab.reports.csv(list), 'share');
  await lab.documents.shareList();
  await lab.attachments.view(attachment);
  const lent = [...sharer.shared, ...files.viewed].map(({path}) => path);
  await lab.reports.send(await lab.reports.csv(list), 'save');
  await files.append('cache/backup/database.sqlite', Uint8Array.of(1));

  lab = await relaunch(await relaunch(lab));
  expect((await files.pathsUnder('cache')).filter((path) => !path.startsWith('cache/lent/'))).toEqual(lent.sort());
  expect(lent).toHaveLength(4);

  await moveClock(lab, '2026-03-07');
  await relaunch(lab);
  expect(await files.pathsUnder('cache')).toEqual([]);
});

test('neither a cut copy nor Android’s share sheet counts as a saved backup', async () => {
  const backup = await makeBackup(lab);
  lab.device.sharer.cutNext();
  lab.device.sharer.cancelNext({android: true});

  expect(await refusalOf(lab.backups.save(backup))).toMatch(/delete it/);
  expect(await lab.backups.share(backup)).toBe(true);
  expect((await lab.backups.status()).ageInDays).toBeUndefined();
});

test('the screen stays lit until the last job ends, well or badly', async () => {
  const {device} = lab;

  const failing = whileAwake(device, async () => {
    await whileAwake(device, () => {});
    throw new Error(`Lit: ${device.display.isKeptAwake}`);
  });

  await expect(failing).rejects.toThrow('Lit: true');
  expect(device.display.isKeptAwake).toBe(false);
});
