import {tones} from '../../js/theme/Colors';
import {addGlucoseTarget, tapKeys} from './support/BenchSteps';
import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  goHome,
  leaveBy,
  openCategory,
  pick,
  save,
  setDate,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const LEVEL_1 = {level: 'Level 1', mean: '100'};

test.beforeEach(({page, phone}) => setUpLab(page, phone));

test('Acceptance 6: 107 against 100 ± 2 is a 1-3s rejection, marked on the chart', async ({page}) => {
  const chart = page.getByRole('img', {name: 'Levey-Jennings chart of Glucose'});
  const rejectionMarker = chart.locator(`path[fill="${tones.problem.line}"]`);
  await addGlucoseTarget(page, LEVEL_1);
  await openCategory(page, 'Internal quality control');
  await card(page, 'QC chart').click();
  await expect(chart).toBeVisible();
  await expect(rejectionMarker).toBeHidden();

  await tap(page, 'Add QC result');
  await tapKeys(page, '107');
  await expect(shown(page, 'Rejected · 1-3s')).toBeVisible();
  await tap(page, 'Save and finish');
  await expect(shown(page, 'Say what was done, then save.')).toBeVisible();
  await choose(page, 'Action taken', 'Recalibrated');
  await leaveBy(page, 'Save and finish');
  await expect(rejectionMarker).toBeVisible();
  await expect(card(page, '1-3s · 107 mg/dL')).toContainText('Rejected');

  await goHome(page, 'Inspection');
  await card(page, '7.3,').click();
  await card(page, 'QC chart').click();
  await card(page, '1-3s · 107 mg/dL').click();
  await expect(shown(page, '107 is 3.5 SD above the mean, beyond the 3 SD limit.')).toBeVisible();
  await expect(rejectionMarker).toBeVisible();
  await expect(button(page, 'Add QC result')).toBeHidden();
});

test('the due levels are entered as one run, and a rule across them rejects both', async ({page}) => {
  for (const target of [LEVEL_1, {level: 'Level 2', mean: '200'}]) {
    await addGlucoseTarget(page, target, async () => {
      await tap(page, 'More details');
      await page.getByRole('checkbox', {name: '2-2s across levels'}).click();
    });
  }
  await goHome(page, 'Workbench');
  await card(page, 'QC · Glucose').click();

  await tapKeys(page, '104.4');
  await expect(shown(page, 'Warning · 1-2s')).toBeVisible();
  await tap(page, 'Save and next');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await tapKeys(page, '204.8');
  await expect(shown(page, 'Rejected · 2-2s across levels')).toBeVisible();
  await choose(page, 'Action taken', 'Recalibrated');
  await leaveBy(page, 'Save and finish');

  await expect(card(page, 'QC failed: Glucose')).toHaveCount(2);
  await openCategory(page, 'Internal quality control');
  await card(page, 'Glucose · Level 1').click();
  await expect(shown(page, 'this level and Level 2 are more than 2 SD above their means')).toBeVisible();
  await card(page, 'Mark the problem corrected').click();
  await expect(shown(page, 'Problem corrected: Yes')).toBeVisible();
});

test('a new lot takes over from the old one', async ({page}) => {
  await addGlucoseTarget(page, LEVEL_1);
  await card(page, 'Glucose').click();

  await card(page, 'Start a new lot').click();
  await type(page, 'Control lot', '46000');
  await type(page, 'Target mean', '103');
  await save(page);
  await tap(page, 'End the old lot');
  await expect(shown(page, 'Ended on')).toBeVisible();

  await openCategory(page, 'Internal quality control');
  await card(page, 'QC chart').click();
  await expect(shown(page, 'Target 103 ± 2 mg/dL')).toBeVisible();
  await pick(page, 'Control lot', 'Lot 45871');
  await expect(shown(page, 'Target 100 ± 2 mg/dL')).toBeVisible();
  await expect(button(page, 'Add QC result')).toBeHidden();
});

test('an instrument that is out of service says so before anything is typed', async ({page}) => {
  await addDevice(page, {assetNo: 'EQ-1', name: 'Analyser A'});
  await addGlucoseTarget(page, LEVEL_1, () => pick(page, 'Instrument', 'Analyser A'));
  await openCategory(page, 'Faults and retirement');
  await tap(page, 'Add');
  await pick(page, 'Equipment', 'Analyser A');
  await type(page, 'What went wrong', 'Lamp failed');
  await choose(page, 'Taken out of service', 'Yes');
  await save(page);

  await openCategory(page, 'Internal quality control');
  await card(page, 'Enter a run').click();

  await expect(page.getByRole('alert')).toContainText('out of service');
  await expect(page.getByRole('group', {name: 'Keypad'})).toBeHidden();
  await tap(page, 'Open the instrument');
  await expect(page.getByRole('heading', {name: 'Analyser A'})).toBeVisible();
});

test('a back-dated result rejects the next one, which asks for its note on the Workbench', async ({page}) => {
  await addGlucoseTarget(page, LEVEL_1);
  await openCategory(page, 'Internal quality control');
  await card(page, 'Enter a run').click();
  await tapKeys(page, '105');
  await leaveBy(page, 'Save and finish');

  await tap(page, 'Add');
  await pick(page, 'QC series', 'Glucose');
  await type(page, 'Result', '104');
  await expect(shown(page, /^Accepted$/)).toBeVisible();
  await type(page, 'Result', '104.5');
  await setDate(page, 'Run at', '2025-05-02T08:00');
  await expect(shown(page, 'Warning · 1-2s')).toBeVisible();
  await save(page);

  await goHome(page, 'Workbench');
  await card(page, 'Explain rejected QC').click();
  await expect(shown(page, 'Two results in a row, 104.5 and 105, are more than 2 SD above the mean.')).toBeVisible();
  await type(page, 'Action taken', 'Patient results rechecked');
  await save(page);
  await expect(card(page, 'Explain rejected QC')).toContainText('Done');
});
