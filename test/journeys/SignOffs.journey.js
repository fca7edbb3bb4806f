import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  goHome,
  openCategory,
  openSetting,
  pick,
  save,
  setDate,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date('2026-03-05T10:00')});
  await setUpLab(page, phone);
});

test('a review shows an entry that came after it, and is withdrawn and signed again', async ({page}) => {
  await openCategory(page, 'Audits and record reviews');
  await tap(page, 'Add');
  await choose(page, 'Kind', 'Monthly record review');
  await choose(page, 'Log reviewed', 'Critical values');
  await choose(page, 'Acceptable', 'Yes');
  await expect(shown(page, 'Saving signs this off in the name of Maya Okafor')).toBeVisible();
  await save(page);

  await openCategory(page, 'Critical values');
  await tap(page, 'Add');
  await type(page, 'Accession number', 'A1');
  await type(page, 'Analyte', 'Potassium');
  await type(page, 'Result', '7');
  await choose(page, 'Status', 'Not reached');
  await setDate(page, 'Result available at', '2026-02-10T09:00');
  await save(page);

  await goHome(page, 'Workbench');
  await card(page, 'Sign again').click();
  await expect(shown(page, '1 change to the month’s entries')).toBeVisible();
  await expect(card(page, 'Added · Critical value: Potassium')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  await tap(page, 'Withdraw');
  await type(page, 'Reason', 'A result was missing');
  await tap(page.getByRole('dialog'), 'Withdraw');
  await expect(button(page, 'Edit')).toBeVisible();
  await tap(page, 'Sign again');
  await tap(page, 'Sign');

  await expect(shown(page, 'Signed off by Maya Okafor')).toBeVisible();
  await expect(shown(page, 'An earlier sign-off was withdrawn by Maya Okafor')).toBeVisible();
  await expect(shown(page, 'A result was missing')).toBeVisible();
});

test('the audit log is narrowed, searched and exported, and Inspection has it under 8.4', async ({page, phone}) => {
  await addDevice(page, {assetNo: 'EQ-7', name: 'Balance'});
  await addDevice(page, {assetNo: 'EQ-8', name: 'Mixer'});

  await openSetting(page, 'Audit log');
  await pick(page, 'Category', 'Equipment register');
  await expect(shown(page, 'Operator: Maya Okafor')).toBeHidden();
  await page.getByRole('searchbox').fill('mixer');
  await expect(shown(page, 'Balance')).toBeHidden();
  await tap(page, 'Export');
  const csv = String((await phone.catchShared(() => tap(page, 'Share'))).bytes);
  expect(csv).toContain('EQ-8');
  expect(csv).not.toContain('Balance');

  await expect(page.getByRole('dialog')).toBeHidden();
  await goHome(page, 'Inspection');
  await card(page, '8.4,').click();
  await card(page, 'Audit log').click();
  await expect(shown(page, 'Without deleted records')).toBeVisible();
  await expect(shown(page, 'Balance')).toBeVisible();
});
