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
  type,
} from './support/Steps';

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-4', name: 'Centrifuge'}, () => type(page, 'Calibration interval', '30'));
  await card(page, 'Centrifuge').click();
});

async function reportBreakdown(page) {
  await tap(page, 'Report fault');
  await type(page, 'What went wrong', 'Grinding noise');
  await choose(page, 'Taken out of service', 'Yes');
  await save(page);
}

async function returnToService(page) {
  await tap(page, 'Return to service');
  await type(page, 'Checks done', 'Speed and timer');
  await pick(page, 'Approved by', 'Maya Okafor');
  await save(page);
}

test('a device breaks down, returns to service, is calibrated and is retired for good', async ({page}) => {
  await reportBreakdown(page);
  await openTab(page, 'Calibration');
  await expect(shown(page, 'Out of service since 5 Mar 2026')).toBeVisible();
  await expect(button(page, 'Log calibration')).toBeHidden();

  await returnToService(page);
  await tap(page.getByRole('dialog', {name: 'Centrifuge is back in use'}), 'Log calibration');
  await choose(page, 'Outcome', 'Pass');
  await save(page);
  await expect(shown(page, '4 Apr 2026')).toBeVisible();
  await openTab(page, 'Faults');
  await expect(card(page, 'Fault, Grinding noise')).toContainText('Resolved');

  await openTab(page, 'Overview');
  await tap(page, 'Retire');
  await type(page, 'Reason', 'Replaced by a larger one');
  await choose(page, 'Decontaminated', 'Yes');
  await tap(page, 'Save');
  await tap(page, 'Confirm');
  await expect(shown(page, 'Retired on 5 Mar 2026')).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Report fault|Return to service|Retire)$/})).toHaveCount(0);

  await openTab(page, 'Faults');
  await card(page, 'Retirement').click();
  await tap(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('A retirement is final');
});

test('a failed calibration is red on the device’s page, its row and the Workbench until one passes', async ({page}) => {
  await openTab(page, 'Calibration');
  await tap(page, 'Log calibration');
  await choose(page, 'Outcome', 'Fail');
  await type(page, 'Action taken', 'Called the engineer');
  await save(page);
  await expect(card(page, 'Calibration failed')).toBeVisible();
  await expect(button(page, 'Take out of service')).toBeVisible();
  await openCategory(page, 'Equipment register');
  await expect(card(page, 'Centrifuge')).toContainText('Not fit');

  await goHome(page, 'Workbench');
  await card(page, 'Calibration failed, Centrifuge').click();
  await choose(page, 'Outcome', 'Pass');
  await save(page);
  await expect(card(page, 'Calibration failed')).toBeHidden();
  await openCategory(page, 'Equipment register');
  await expect(card(page, 'Centrifuge')).toContainText('In use');
});

test('a calibration that is refused out of service can be finished after the return', async ({page}) => {
  await reportBreakdown(page);
  await openCategory(page, 'Calibration and checks');
  await tap(page, 'Add');
  await pick(page, 'Equipment', 'Centrifuge');
  await type(page, 'Certificate number', 'TM-77');
  await choose(page, 'Outcome', 'Pass');
  await tap(page, 'Save');
  await expect(shown(page, 'Centrifuge is out of service')).toBeVisible();

  await returnToService(page);
  await save(page);

  await expect(card(page, 'Centrifuge')).toContainText('TM-77');
});

test('ticking off one plan’s steps logs it, and leaves the other plan due', async ({page}) => {
  await openTab(page, 'Maintenance');
  for (const frequency of ['Weekly', 'Monthly']) {
    await tap(page, 'Add plan');
    await type(page, 'Title', `${frequency} care`);
    await choose(page, 'Frequency', frequency);
    await type(page, 'Steps', 'Wipe the bowl\nInspect the rotor');
    await save(page);
    await expect(card(page, `${frequency} care`)).toBeVisible();
  }

  await tap(page, 'Log Weekly care');
  await page.getByRole('checkbox', {name: 'Wipe the bowl'}).click();
  await expect(page.getByRole('radio', {name: 'Partly done'})).toBeChecked();
  await page.getByRole('checkbox', {name: 'Inspect the rotor'}).click();
  await save(page);

  await expect(card(page, 'Weekly care')).toContainText('due 12 Mar 2026');
  await expect(card(page, 'Monthly care')).toContainText('Due today');
  await card(page, 'Maintenance record').click();
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(page.getByTestId('route-Record')).toContainText(/Wipe the bowl\W*Done.*Inspect the rotor\W*Done/);
});

test('a device’s page that is slow to read opens as loading, and its tabs then work', async ({page, phone}) => {
  await expect(button(page, 'Report fault')).toBeVisible();
  await goBack(page);
  await phone.whileReadsWait(async () => {
    await card(page, 'Centrifuge').click();
    await expect(page.getByTestId('route-Equipment').getByRole('progressbar')).toBeVisible();
  });
  await openTab(page, 'Calibration');
  await expect(button(page, 'Log calibration')).toBeVisible();
});
