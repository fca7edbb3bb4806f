import clauses from '../../json/clauses.json';
import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  goBack,
  goHome,
  openSetting,
  pick,
  setDate,
  setUpLab,
  shown,
  tap,
} from './support/Steps';
import {routesOf, TOUR, walk} from './support/Tour';

const EDIT_VERBS =
  `Accept Acknowledge Add Approve Camera Change Delete Edit Enter Files Finish Import Log Mark Move Obsolete
  Photos Pin Publish Raise Record Reject Remove Renew Replace Report Retire Return Reviewed Revise Revoke Save Say Sign Start
  Submit Use`.split(/\s+/);
const EDIT_CONTROLS = new RegExp(`^(${EDIT_VERBS.join('|')})\\b|^(Close non|Open lot)|Switch operator`);

const leadsToReport = (stop) =>
  routesOf(stop).some((route) => ['VerticalAudit', 'EnvironmentChart', 'Equipment', 'QcChart'].includes(route));

const rowsWritten = (phone) => phone.sql('SELECT total_changes()');

test('under every second-level clause, a record opens in two taps', async ({page, phone}) => {
  test.slow();
  const ids = clauses.map(({id}) => id).filter((id) => id.split('.').length === 2);
  const firstRecord = card(page, 'Period').locator('xpath=following::button[1]');
  expect(ids).toHaveLength(35);
  await phone.openDemo();
  for (const id of ids) {
    await goHome(page, 'Inspection');
    await card(page, `${id},`).click();
    await firstRecord.click();
    await expect(
      page.getByTestId(/route-(Record|Document|Equipment)$/).getByRole('heading', {level: 1}),
    ).not.toBeEmpty();
  }
});

test('no Inspection screen has an edit control, and a tour of them all writes nothing', async ({page, phone}) => {
  test.slow();
  await phone.openDemo();
  await expect(button(page, EDIT_CONTROLS)).not.toHaveCount(0);
  await expect.poll(phone.reminders).not.toEqual([]);
  const before = await rowsWritten(phone);
  let exports = 0;

  await walk(page, TOUR.Inspection, async () => {
    await expect(shown(page, 'Read-only')).toBeVisible();
    await expect(button(page, EDIT_CONTROLS).or(page.getByRole('textbox')).or(page.getByRole('checkbox'))).toHaveText(
      [],
    );
    exports += await button(page, 'Export').count();
  });

  expect(exports).toBeGreaterThan(0);
  expect(await rowsWritten(phone)).toEqual(before);
});

test('a handed-over phone shows only Inspection and no export, until a long press is confirmed', async ({
  page,
  phone,
}) => {
  test.slow();
  const bar = button(page, /Press and hold/);
  async function hold() {
    await bar.hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog', {name: 'Leave inspector mode?'})).toBeVisible();
    await page.mouse.up();
  }

  await phone.openDemo();
  await openSetting(page, 'Hand to inspector');
  await tap(page, 'Hand over');
  await expect(bar).toBeVisible();

  await page.reload();
  await expect(bar).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  for (const stop of TOUR.Inspection.beyond.filter(leadsToReport)) {
    await walk(page, stop, () => expect(button(page, /^(Export|Share|Save)/)).toHaveCount(0));
  }

  await bar.click();
  await expect(shown(page, 'Keep holding')).toBeVisible();
  await hold();
  await tap(page, 'Cancel');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await hold();
  await tap(page, 'Leave');
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('an inspector can search a clause, but can neither find nor read who was exposed', async ({page, phone}) => {
  await phone.openDemo();
  await goHome(page, 'Inspection');
  await card(page, '6.3,').click();
  await card(page, 'Exposures').click();
  await page.getByRole('searchbox').fill('tube broke');
  await expect(card(page, 'Occupational exposure')).toBeHidden();
  await expect(card(page, 'Spill')).toBeVisible();
  await page.getByRole('searchbox').fill('decapping');
  await expect(shown(page, 'No records match')).toBeVisible();

  await page.getByRole('searchbox').fill('');
  await card(page, 'Occupational exposure').click();
  await expect(shown(page, 'Personal details are not shown')).toBeVisible();
  await expect(page.getByTestId('route-Record')).not.toContainText(/Omar|decapping/);
});

test('each line of a vertical audit opens its evidence, as it stood on that day', async ({page, phone}) => {
  await phone.openDemo();
  await goHome(page, 'Inspection');
  await card(page, 'Vertical audit').click();
  await pick(page, 'Test', /^Glucose/);
  await expect(card(page, 'SOP-021, version 3')).toBeVisible();
  await expect(shown(page, 'Missing')).toBeHidden();

  await setDate(page, 'Day', '2026-06-21');
  for (const [line, evidence] of Object.entries({
    'SOP-021, version 2': 'Obsolete. Do not use.',
    Calibration: 'Manufacturer’s calibrators',
    'Glucose · Level 1': /45102/,
    'Reagent fridge 1': 'Month chart',
    'General chemistry': /^Meridian EQA$/,
  })) {
    await card(page, line).first().click();
    await expect(page.getByRole('heading', {name: 'Vertical audit'})).toBeHidden();
    await expect(shown(page, evidence)).toBeVisible();
    await goBack(page);
  }

  await pick(page, 'Test', /^ALT/);
  await expect(shown(page, 'Something is missing')).toBeVisible();
  await expect(shown(page, 'No QC was logged on this day')).toBeVisible();
});

test('a clause narrowed to a period keeps a device that was entered long before it', async ({page, phone}) => {
  await page.clock.install({time: new Date(2025, 5, 1, 10)});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Balance'});
  await page.clock.setSystemTime(new Date(2026, 2, 5, 10));
  await page.reload();

  await goHome(page, 'Inspection');
  await card(page, '6.4,').click();
  await pick(page, 'Period', 'Last 30 days');
  await expect(shown(page, 'still stood')).toBeVisible();
  await expect(card(page, 'Balance')).toBeVisible();
  await tap(page, 'Export');
  await expect(page.getByRole('dialog')).toContainText('1 record');
});
