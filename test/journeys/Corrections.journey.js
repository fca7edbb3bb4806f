import {expect, test} from './support/Journey';
import {
  addDevice,
  card,
  choose,
  goBack,
  goHome,
  leaveBy,
  openCategory,
  pick,
  save,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

async function calibratedInMarch(page, phone) {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Main analyser'});
  await openCategory(page, 'Calibration and checks');
  await tap(page, 'Add');
  await pick(page, 'Equipment', 'Main analyser');
  await type(page, 'Certificate number', 'C-17');
  await choose(page, 'Outcome', 'Pass');
  await save(page);
  await page.clock.setSystemTime(new Date(2026, 3, 9, 10));
  await phone.open();
}

test('a correction takes one tap for its reason, and is marked', async ({page, phone}) => {
  await calibratedInMarch(page, phone);
  await openCategory(page, 'Calibration and checks');
  await card(page, 'Main analyser').click();
  await tap(page, 'Edit');
  await type(page, 'Certificate number', 'C-71');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('C-17 → C-71');
  await tap(page, 'Cancel');
  await tap(page, 'Save');
  await tap(page, 'Typing mistake');

  await expect(shown(page, 'Certificate number (corrected)')).toBeVisible();
  await expect(shown(page, 'Reason: Typing mistake')).toBeVisible();
  await goBack(page);
  await expect(card(page, 'Main analyser')).toContainText('Corrected: Certificate number');
});

test('a renamed device keeps its old name in the past, and a period holds from clause to clause', async ({
  page,
  phone,
}) => {
  await calibratedInMarch(page, phone);
  await openCategory(page, 'Equipment register');
  await card(page, 'Main analyser').click();
  await tap(page, 'Edit');
  await type(page, 'Name', 'Backup analyser');
  await tap(page, 'Save');
  await leaveBy(page, 'From today');
  await expect(shown(page, 'Until 8 Apr 2026')).toBeVisible();
  await addDevice(page, {assetNo: 'EQ-2', name: 'New analyser'});

  await goHome(page, 'Inspection');
  await card(page, '6.4,').click();
  await expect(card(page, 'Equipment register')).toHaveAccessibleName(/, 2$/);
  await pick(page, 'Period', 'Last quarter');
  await expect(card(page, 'Equipment register')).toHaveAccessibleName(/, 1$/);
  await expect(card(page, 'Main analyser')).toHaveCount(2);
  await expect(card(page, 'Backup analyser')).toBeHidden();
  await goBack(page);
  await expect(card(page, '6.4,')).toHaveAccessibleName(/, 2$/);
  await card(page, '6.5,').click();
  await expect(card(page, 'Period')).toContainText('Last quarter');
});
