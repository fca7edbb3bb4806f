import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  goBack,
  goHome,
  pick,
  save,
  setDate,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

test('a POCT device goes from not ready to ready, one condition at a time', async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-41', name: 'Glucose meter'}, async () => {
    await type(page, 'Calibration interval', '30');
    await setDate(page, 'Last calibrated', '2026-01-01');
    await choose(page, 'Point-of-care (POCT) device', 'Yes');
  });
  await card(page, 'Glucose meter').click();
  await card(page, 'POCT readiness, Not ready').click();

  await card(page, 'Calibration, Calibration is overdue · Due 31 Jan 2026').click();
  await tap(page, 'Log calibration');
  await choose(page, 'Outcome', 'Pass');
  await save(page);
  await goBack(page);

  await card(page, 'QC, No QC has been run').click();
  await type(page, 'Analyte', 'Glucose');
  await choose(page, 'Outcome', 'As expected');
  await save(page);

  await card(page, 'Operator, Nobody is authorized').click();
  await pick(page, 'Staff member', 'Maya Okafor');
  await pick(page, 'Granted by', 'Maya Okafor');
  await save(page);
  await expect(card(page, 'Operator, Maya Okafor')).toBeVisible();
  await expect(shown(page, '0 of 1 device ready')).toBeVisible();

  await card(page, 'SOP, The register names no SOP').click();
  await card(page, 'SOP').click();
  await tap(page, 'Add new');
  await choose(page, 'Already in force', 'Yes');
  await type(page, 'Document code', 'SOP-041');
  await type(page, 'Title', 'Bedside glucose');
  await choose(page, 'Type', 'SOP');
  await type(page, 'Version', '2');
  await setDate(page, 'In force since', '2026-01-06');
  await save(page);
  await tap(page, 'Save');
  await tap(page, 'It was always so');
  await expect(shown(page, '1 of 1 device ready')).toBeVisible();

  await goHome(page, 'Inspection');
  const summary = page.getByRole('button', {name: 'POCT readiness'});
  await expect(summary).toContainText('Checking');
  await summary.scrollIntoViewIfNeeded();
  await expect(summary).toContainText('1 of 1 device ready');
  await summary.click();
  await expect(shown(page, '1 of 1 device ready')).toBeVisible();
  await card(page, 'Calibration, Next due 4 Apr 2026').click();
  await expect(shown(page, 'Calibrations')).toBeVisible();
  await expect(button(page, 'Log calibration')).toBeHidden();
});
