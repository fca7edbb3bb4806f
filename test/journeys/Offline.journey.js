import {drawFloorPlan} from '../../dev/demo/FloorPlan';
import {startBackup, unlock} from './support/BackupSteps';
import {addFridges, addGlucoseTarget, tapKeys} from './support/BenchSteps';
import {expect, test} from './support/Journey';
import {
  addDevice,
  addOperator,
  card,
  choose,
  draftDocument,
  goHome,
  leaveBy,
  openCategory,
  openSetting,
  shown,
  sign,
  startLab,
  tap,
} from './support/Steps';

const FEATURES = {
  async 'a record with a photo'(page, phone) {
    await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'}, async () => {
      await phone.chooseFile(drawFloorPlan(), () => tap(page, 'Camera'));
      await expect(shown(page, 'floor-plan.png')).toBeVisible();
    });
    await card(page, 'Centrifuge').click();
    await tap(page, /floor-plan\.png/);
    await expect(page.getByRole('img', {name: 'floor-plan.png'})).toHaveJSProperty('naturalWidth', 1200);
  },

  async 'a temperature round'(page) {
    await addFridges(page, ['Fridge 1']);
    await card(page, 'Temperature round').click();
    await tapKeys(page, '4');
    await leaveBy(page, 'Save and finish');
  },

  async 'a QC run and its printed chart'(page, phone) {
    await addGlucoseTarget(page, {level: 'Level 1', mean: '100'});
    await openCategory(page, 'Internal quality control');
    await card(page, 'QC chart').click();
    await tap(page, 'Add QC result');
    await tapKeys(page, '99');
    await leaveBy(page, 'Save and finish');
    await tap(page, 'Export');
    const report = await phone.catchOpened(() => tap(page, 'Share'));
    await expect(report.getByRole('heading', {level: 1})).toContainText('QC chart');
    await report.close();
  },

  async 'a document from draft to published'(page, phone) {
    await addOperator(page, 'Jun Tan');
    await draftDocument(page);
    await sign(page, 'Submit for review');
    await sign(page, 'Approve', 'Jun Tan');
    await sign(page, 'Publish');
    const list = await phone.catchShared(() => openSetting(page, 'Controlled-document list'));
    expect(String(list.bytes)).toMatch(/SOP-014.*Published/);
  },

  async 'an import'(page, phone) {
    const register = {name: 'Register.csv', mime: 'text/csv', bytes: 'Asset no,Name\nEQ-2,Balance\nEQ-3,Pipette'};
    await openSetting(page, 'Import spreadsheets');
    await choose(page, 'What does the file hold?', 'Equipment');
    await phone.chooseFile(register, () => tap(page, 'Choose a file'));
    await tap(page, 'Preview');
    await tap(page, 'Import 2 rows');
    await expect(page.getByRole('group', {name: 'Rows added: 2'})).toBeVisible();
  },

  async 'the gap finder and an evidence pack'(page, phone) {
    await openSetting(page, 'Gap finder');
    await expect(shown(page, /^\d+ findings$/)).toBeVisible();
    await openSetting(page, 'Evidence pack');
    await tap(page, 'Make pack');
    expect((await phone.catchShared(() => tap(page, 'Share'))).name).toMatch(/\.zip$/);
  },

  async 'a backup and its restore'(page, phone) {
    await openSetting(page, 'Back up');
    await startBackup(page);
    const backup = await phone.catchShared(() => tap(page, 'Save to files'));
    await leaveBy(page, 'Done');
    await openSetting(page, 'Restore a backup');
    await unlock(page, phone, {...backup, mime: 'application/octet-stream'});
    await tap(page, 'Restore this backup');
    await tap(page, 'Replace');
    await expect(shown(page, 'Backup restored')).toBeVisible();
  },

  async 'a clause and its export'(page, phone) {
    await goHome(page, 'Inspection');
    await card(page, '6.4,').click();
    await tap(page, 'Export');
    await choose(page, 'Format', 'CSV spreadsheet');
    const list = await phone.catchShared(() => tap(page, 'Save to files'));
    expect(String(list.bytes)).toMatch(/Centrifuge.*Balance.*Pipette/s);
  },
};

test('Acceptance 12: in airplane mode every feature works, with no error and no request', async ({
  page,
  context,
  phone,
}) => {
  test.slow();
  await phone.open('/');
  await context.setOffline(true);
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));

  await startLab(page);
  for (const [name, exercise] of Object.entries(FEATURES)) {
    await test.step(name, () => exercise(page, phone));
  }

  expect(requests.filter((address) => !/^(blob|data):/.test(address))).toEqual([]);
});
