import {expect, test} from './support/Journey';
import {
  addDevice,
  addOperator,
  button,
  card,
  choose,
  goHome,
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

test.use({timezoneId: 'America/Los_Angeles'});

async function startAt(page, phone, time) {
  await page.clock.install({time: new Date(`2026-03-05T${time}-08:00`)});
  await setUpLab(page, phone);
}

const board = (page, title) => page.getByRole('heading', {name: title, exact: true}).locator('../../..');

async function addBalance(page, lastCalibrated) {
  await addDevice(page, {assetNo: 'EQ-7', name: 'Balance'}, async () => {
    await type(page, 'Calibration interval', '365');
    await setDate(page, 'Last calibrat', lastCalibrated);
  });
  await goHome(page, 'Workbench');
}

const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('Acceptance 1: a fresh install has an empty Workbench and 30 tiles at 0', async ({page, phone}) => {
  await setUpLab(page, phone);
  await expect(board(page, 'Today')).toContainText('Nothing is due today');
  await expect(board(page, 'Overdue')).toContainText('Nothing is overdue');
  await expect(board(page, 'Expiring in 30 days')).toContainText('Nothing expires');
  await expect(board(page, 'Latest handover')).toContainText('No handover yet');
  await expect(board(page, 'Today’s work log')).toContainText('Nothing logged today');
  await openTab(page, 'Registration');
  await expect(page.getByRole('button', {name: /, 0 records$/})).toHaveCount(30);
});

test('Acceptance 7: an overdue calibration is logged from the Workbench and gets its next date', async ({
  page,
  phone,
}) => {
  await startAt(page, phone, '10:00');
  await addBalance(page, '2025-03-04');
  await card(board(page, 'Overdue'), 'Calibration, Balance · EQ-7, Due 4 Mar, 1 day').click();
  await expect(card(page, 'Equipment, Balance')).toBeVisible();
  await choose(page, 'Outcome', 'Pass');
  await save(page);

  await expect(board(page, 'Overdue')).toContainText('Nothing is overdue');
  await expect(card(board(page, 'Today'), 'Calibration, Balance')).toHaveAccessibleName(/Next 5 Mar 2027, Done$/);
  await openTab(page, 'Registration');
  const tile = page.getByRole('button', {name: /^Calibration and checks, 1 records?$/}).locator('..');
  await expect(tile.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
});

test('Acceptance 11: denied notifications show a banner and change nothing else', async ({page, phone}) => {
  await startAt(page, phone, '10:00');
  await phone.denyNotifications();
  await phone.open('/');
  await expect(shown(page, 'Reminders are off')).toBeVisible();
  await addBalance(page, '2025-03-20');
  await expect(card(board(page, 'Expiring in 30 days'), 'Calibration, Balance')).toContainText('15 days');
  expect(await phone.reminders()).toEqual([]);

  await tap(page, 'Open phone settings');
  await page.waitForFunction(() => window.standIns.notifier.settingsOpened === 1);
  await page.evaluate(() => window.standIns.notifier.setAllowed(true));
  await returnToApp(page);
  await expect(page.getByText('Reminders are off')).toBeHidden();
  await expect.poll(phone.reminders).toHaveLength(2);
});

test('tapping a reminder opens the Workbench', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Critical values');
  await expect(button(page, 'Back')).toBeVisible();
  await page.evaluate(() => window.standIns.notifier.press());
  await expect(page.getByRole('heading', {name: 'Workbench'})).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
});

test('what was due becomes overdue at midnight with the app open', async ({page, phone}) => {
  await startAt(page, phone, '23:30');
  await addBalance(page, '2025-03-05');
  await expect(card(board(page, 'Today'), 'Calibration, Balance')).toContainText('Pending');

  await page.clock.fastForward('30:00');

  await expect(shown(page, 'Fri 6 Mar')).toBeVisible();
  await expect(card(board(page, 'Overdue'), 'Calibration, Balance')).toContainText('1 day');
  await expect(board(page, 'Today')).toContainText('Nothing is due today');
});

test('a shift is handed over and its work logged', async ({page, phone}) => {
  await startAt(page, phone, '15:00');
  await addOperator(page, 'Jun Tan');
  await goHome(page, 'Workbench');
  for (const notes of ['Quiet morning', 'Wash solution is low']) {
    await tap(page, 'Hand over');
    await pick(page, 'Handed over to', 'Jun Tan');
    await type(page, 'Handover notes', notes);
    await save(page);
  }
  await tap(page, 'Log work');
  await type(page, 'What happened', 'Changed the label roll');
  await save(page);
  await expect(board(page, 'Today’s work log')).toContainText('Changed the label roll');

  await page.clock.fastForward('16:00:00');

  await expect(board(page, 'Today’s work log')).toContainText('Nothing logged today');
  await expect(board(page, 'Latest handover')).toContainText(/Yesterday.*Maya Okafor to Jun Tan.*Wash solution is low/);
  await expect(board(page, 'Latest handover')).not.toContainText('Quiet morning');
  await tap(page, 'All handovers');
  await expect(card(page, 'Quiet morning')).toBeVisible();
  await goHome(page, 'Workbench');
  await tap(page, 'Whole log');
  await expect(card(page, 'Changed the label roll')).toBeVisible();
});

test('a cycle is changed, paused, resumed and ended', async ({page, phone}) => {
  await startAt(page, phone, '10:00');
  await tap(page, 'Add a record');
  await page.getByRole('searchbox').fill('disinfection');
  await card(page, 'Disinfection').click();
  await type(page, 'Area', 'Bnech 1');
  await choose(page, 'Method', 'Autoclave');
  await save(page);
  await page.clock.fastForward('48:00:00');

  await tap(board(page, 'Overdue'), 'Change, pause or end this cycle');
  await tap(page, 'Change interval');
  await type(page, 'Repeat every', '7');
  await save(page);
  await expect(card(page, 'Bnech 1')).toContainText('Due 12 Mar 2026');
  await tap(page, 'Pause all');
  await type(page, 'Reason', 'Refit');
  await save(page);
  await expect(card(page, 'Bnech 1')).toContainText('Paused');
  await tap(page, 'Resume today');
  await card(page, 'Bnech 1, Due 12 Mar 2026').click();
  await tap(page, 'End cycle');
  await expect(shown(page, 'Not started')).toBeVisible();
});
