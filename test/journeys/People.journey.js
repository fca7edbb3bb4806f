import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  goBack,
  goHome,
  openCategory,
  openTab,
  pick,
  save,
  setUpLab,
  shown,
  tap,
} from './support/Steps';

test('the matrix grants an authorization, with a caution, and follows its revocation', async ({page, phone}) => {
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Glucose meter'});
  await openCategory(page, 'Competency and authorization');
  await card(page, 'Staff matrix').click();

  await tap(page, 'Maya Okafor, Glucose meter, None');
  await pick(page, 'Granted by', 'Maya Okafor');
  await expect(shown(page, 'This person grants their own authorization')).toBeVisible();
  await save(page);

  await tap(page, 'Maya Okafor, Glucose meter, Authorized');
  await tap(page, 'Revoke');
  await button(page.getByRole('dialog'), 'Revoke').click();
  await expect(shown(page, 'Revoked on')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Maya Okafor, Glucose meter, None')).toBeVisible();
});

test('an assessment leads to an authorization that lasts until the next, and is then renewed', async ({
  page,
  phone,
}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Glucose meter'});
  await openCategory(page, 'Competency and authorization');
  await tap(page, 'Add');
  await pick(page, 'Staff member', 'Maya Okafor');
  await pick(page, 'Equipment', 'Glucose meter');
  await pick(page, 'Assessor', 'Maya Okafor');
  await choose(page, 'Occasion', 'Initial');
  await choose(page, 'Outcome', 'Competent');
  await tap(page, 'In 6 months: 5 Sep 2026');
  await save(page);
  await card(page, 'Maya Okafor').click();
  await tap(page, 'Authorize for this work');
  await pick(page, 'Authorized to', 'Perform tests');
  await pick(page, 'Granted by', 'Maya Okafor');
  await save(page);
  await expect(button(page, 'Revoke')).toBeVisible();

  await page.clock.setSystemTime(new Date(2026, 8, 6, 10));
  await phone.open('/');
  await openCategory(page, 'Competency and authorization');
  await card(page, 'Staff matrix').click();
  await tap(page, 'Maya Okafor, Glucose meter, Lapsed');
  await tap(page, 'Renew');
  await pick(page, 'Granted by', 'Maya Okafor');
  await save(page);
  await goBack(page);
  await expect(shown(page, 'Replaced')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Maya Okafor, Glucose meter, Authorized')).toBeVisible();
});

test('a person’s page shows an inspector no health record and no way to add', async ({page, phone}) => {
  async function openProfile() {
    await card(page, 'People').click();
    await card(page, 'Maya Okafor').click();
    await openTab(page, 'Profile');
    await expect(shown(page, 'No declarations are recorded.')).toBeVisible();
  }
  await setUpLab(page, phone);
  await openCategory(page, 'Staff profiles and health');
  await openProfile();
  await tap(page, 'Add health check');
  await choose(page, 'Type of check', 'TB screen');
  await save(page);
  await expect(shown(page, 'TB screen')).toBeVisible();

  await goHome(page, 'Inspection');
  await card(page, '6.2').click();
  await openProfile();
  await expect(shown(page, /Health|TB screen/)).toBeHidden();
  await expect(card(page, 'Add')).toHaveCount(0);
});
