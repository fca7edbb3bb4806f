import {expect, test} from './support/Journey';
import {
  addDevice,
  card,
  choose,
  openCategory,
  openTab,
  pick,
  save,
  setDate,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date(2027, 0, 7, 10)});
  await setUpLab(page, phone);
});

test('maintenance logged from a device is offered its due plan', async ({page, phone}) => {
  await addDevice(page, {assetNo: 'EQ-7', name: 'Balance'});
  await card(page, 'Balance').click();
  await openTab(page, 'Maintenance');
  await page.getByRole('button', {name: /^Add.* plan/}).click();
  await type(page, 'Title', 'Clean the pan');
  await choose(page, 'Frequency', 'Weekly');
  await save(page);

  await tap(page, 'Log maintenance');
  await shown(page, 'Tap if this is the work that was done').click();
  await choose(page, 'Outcome', 'Done');
  await save(page);

  await expect(shown(page, /14 Jan 2027/)).toBeVisible();
});

test('renewing a six-month authorization proposes its end', async ({page}) => {
  await openCategory(page, 'Competency and authorization');
  await tap(page, 'Add');
  await choose(page, 'Kind', 'Authorization');
  await pick(page, 'Staff member', 'Maya Okafor');
  await type(page, 'Scope', 'Blood gases');
  await pick(page, 'Authorized to', 'Perform tests');
  await pick(page, 'Granted by', 'Maya Okafor');
  await setDate(page, 'Granted on', '2026-07-20T09:00');
  await setDate(page, 'Valid until', '2027-01-20');
  await save(page);

  await card(page, 'Maya Okafor').click();
  await tap(page, 'Renew');
  await expect(card(page, 'Valid until')).toContainText('7 Jul 2027');
});

test('a stock below zero is questioned', async ({page}) => {
  await openCategory(page, 'Biosafety, waste and chemicals');
  await tap(page, 'Add');
  await choose(page, 'Kind', 'Hazardous chemical');
  await type(page, 'Chemical', 'Methanol');
  await choose(page, 'Movement', 'Used');
  await type(page, 'Quantity', '500');
  await type(page, 'Unit', 'mL');
  await tap(page, 'Save');
  await expect(shown(page, 'This takes the stock below zero.')).toBeVisible();
  await tap(page, 'Confirm');

  await expect(card(page, 'Methanol')).toContainText('Stock below zero');
});
