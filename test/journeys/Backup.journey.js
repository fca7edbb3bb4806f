import {startBackup, unlock} from './support/BackupSteps';
import {expect, test} from './support/Journey';
import {
  addDevice,
  addOperator,
  button,
  card,
  expectTile,
  goHome,
  leaveBy,
  openCategory,
  openSetting,
  save,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const DAMAGED = 'Passphrase incorrect or file damaged';

async function backUpLabWithCentrifuge(page, phone) {
  await setUpLab(page, phone);
  await addOperator(page, 'Jun Tan');
  await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'});
  await openSetting(page, 'Back up, No backup yet');
  await startBackup(page);
  const file = await phone.catchShared(() => tap(page, 'Save to files'));
  await leaveBy(page, 'Done');
  return {...file, mime: 'application/octet-stream'};
}

async function deleteCentrifuge(page) {
  await openCategory(page, 'Equipment register');
  const row = card(page, 'Centrifuge');
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox()).y + 30, {steps: 12});
  await page.mouse.up();
  await tap(page, 'Delete');
  await type(page, 'Reason', 'Entered twice');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(row).toHaveCount(0);
}

/** Relaunches with the database gone or, when `garbled`, overwritten past its header. */
async function loseDatabase(page, phone, {garbled}) {
  await phone.kill();
  await page.evaluate(async (isGarbled) => {
    const {files} = window.standIns;
    const bytes = await files.readAll('data/lab.sqlite');
    await files.remove('data');
    if (isGarbled) {
      await files.append('data/lab.sqlite', bytes.fill(7, 100));
    }
  }, garbled);
  await page.reload();
}

test('Acceptance 9: a deleted record is back after a restore', async ({page, phone}) => {
  const file = await backUpLabWithCentrifuge(page, phone);
  expect(file.name).toMatch(/Clinical Chemistry\.clausebook$/);
  await expect(card(page, 'Back up, Last backup today')).toBeVisible();
  await deleteCentrifuge(page);

  await openSetting(page, 'Restore a backup');
  await unlock(page, phone, file);
  await expect(page.getByRole('group', {name: 'Records: 1 in the backup, 0 on this phone'})).toBeVisible();
  await expect(shown(page, 'This phone has changes that are in no backup')).toBeVisible();
  await tap(page, 'Restore this backup');
  await tap(page, 'Replace');

  await expect(card(page, 'Restore a backup')).toBeVisible();
  await expectTile(page, 'Equipment register', 1);
  await page.reload();
  await openCategory(page, 'Equipment register');
  await expect(card(page, 'Centrifuge')).toBeVisible();
  await openSetting(page, 'Audit log');
  await expect(shown(page, /All data replaced with the backup of/)).toBeVisible();
});

test('Acceptance 10: a wrong passphrase gives an error and changes nothing', async ({page, phone}) => {
  const file = await backUpLabWithCentrifuge(page, phone);
  await addDevice(page, {assetNo: 'EQ-2', name: 'Balance'});
  const rows = () => Promise.all(['record', 'audit', 'meta'].map((table) => phone.sql(`SELECT * FROM ${table}`)));
  const before = await rows();

  await openSetting(page, 'Restore a backup');
  await unlock(page, phone, file, {passphrase: 'Correct horse battery'});

  await expect(shown(page, DAMAGED)).toBeVisible();
  await expect(button(page, 'Restore this backup')).toHaveCount(0);
  await expectTile(page, 'Equipment register', 2);
  expect(await rows()).toEqual(before);
});

test('a backup can be cancelled, and then made without typing its passphrase again', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openSetting(page, 'Back up,');
  const resume = await page.evaluateHandle(() => {
    const {seal} = window.standIns.crypto;
    const {promise, resolve} = Promise.withResolvers();
    window.standIns.crypto.seal = (message) => promise.then(() => seal(message));
    return resolve;
  });
  await startBackup(page);
  await expect(page.getByRole('progressbar', {name: 'Encrypting'})).toBeVisible();

  await tap(page, 'Cancel');
  await resume.evaluate((resolve) => resolve());

  await expect(shown(page, 'Cancelled. Nothing was changed.')).toBeVisible();
  expect(await page.evaluate(() => window.standIns.files.list('cache'))).toEqual([]);
  await tap(page, 'Create backup');
  await expect(button(page, 'Save to files')).toBeVisible();
});

test('checking a backup tells a damaged copy from a sound one', async ({page, phone}) => {
  const file = await backUpLabWithCentrifuge(page, phone);
  await addDevice(page, {assetNo: 'EQ-2', name: 'Balance'});
  await openSetting(page, 'Check a backup');

  await unlock(page, phone, {...file, bytes: file.bytes.subarray(0, -1)}, {action: 'Check backup'});
  await expect(shown(page, DAMAGED)).toBeVisible();
  await unlock(page, phone, file, {action: 'Check backup'});

  await expect(shown(page, 'This backup can be restored')).toBeVisible();
  await expectTile(page, 'Equipment register', 2);
});

test('a new phone takes over a lab from First run, and asks who is signing', async ({page, phone}) => {
  const file = await backUpLabWithCentrifuge(page, phone);
  await page.evaluate(() => window.standIns.preferences.set('session', '{}'));
  await loseDatabase(page, phone, {garbled: false});

  await card(page, 'Restore a backup').click();
  await unlock(page, phone, file);
  await tap(page, 'Restore this backup');

  // The tabs that are drawn ahead do not ask as well.
  await expect(page.getByTestId('route-Settings')).toBeAttached();
  await expect(page.getByText('Who is signing?')).toHaveCount(1);
  await page.getByRole('dialog', {name: 'Who is signing?'}).getByRole('radio', {name: 'Maya Okafor'}).click();
  await expect(card(page, 'Switch operator, now Maya Okafor')).toBeVisible();
  await expectTile(page, 'Equipment register', 1);
});

test('a database that will not open is kept aside, and a backup takes its place', async ({page, phone}) => {
  const file = await backUpLabWithCentrifuge(page, phone);
  await loseDatabase(page, phone, {garbled: true});
  await expect(shown(page, 'Your records could not be opened')).toBeVisible();

  await card(page, 'Restore a backup').click();
  await unlock(page, phone, file);
  await tap(page, 'Restore this backup');
  await tap(page, 'Replace');

  await expect(page.getByRole('heading', {name: 'Workbench'})).toBeVisible();
  await expectTile(page, 'Equipment register', 1);
  expect(await page.evaluate(() => window.standIns.files.list('data/unreadable'))).toHaveLength(1);
});

test('after a week the Workbench asks for a backup, until a shared one has arrived', async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await page.clock.setSystemTime(new Date(2026, 2, 12, 10));
  await page.reload();

  await tap(page, 'Back up now');
  await type(page, 'Passphrase', 'too short');
  await tap(page, 'Create backup');
  await expect(shown(page, 'Use at least 10 characters.')).toBeVisible();
  await startBackup(page);
  await expect(shown(page, 'Now save it off this phone')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Stay');
  await phone.catchShared(() => tap(page, 'Share'));
  await tap(page, 'It arrived');
  await tap(page, 'Log it as evidence');
  await save(page);
  await leaveBy(page, 'Done');

  await expect(page.getByRole('heading', {name: 'Workbench'})).toBeVisible();
  await expect(button(page, 'Back up now')).toHaveCount(0);
  await goHome(page, 'Registration');
  await expect(card(page, 'Information systems, 1 record')).toBeVisible();
});
