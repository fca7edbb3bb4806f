import {expect, test} from './support/Journey';
import {card, choose, goBack, openCategory, save, setDate, setUpLab, shown, tap, type} from './support/Steps';

test('a missed target needs an action, and shows on the indicator’s trend', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Objectives and quality indicators');
  await card(page, 'Indicator trends').click();
  await tap(page, 'Add an indicator');
  await type(page, 'Name', 'Haemolysis');
  await choose(page, 'Measured as', 'Percent');
  await choose(page, 'Result should be', 'At most');
  await type(page, 'Target', '2');
  await save(page);

  await tap(page, 'Add a result for Haemolysis');
  await type(page, 'Count or minutes', '25');
  await type(page, 'Out of', '1000');
  await tap(page, 'Save');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await type(page, 'Action taken', 'Ward staff retrained');
  await save(page);

  await expect(page.getByRole('button', {name: /2\.5 %.*at most 2 %.*Target missed/})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Monthly results of Haemolysis'})).toBeVisible();
});

test('an EQA round goes from its closing date to its score', async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
  await openCategory(page, 'EQA and comparability');
  await card(page, 'EQA rounds').click();
  await tap(page, 'Add round');
  await type(page, 'Analyte or panel', 'Blood gases');
  await type(page, 'Scheme provider', 'Meridian');
  await setDate(page, 'Closing date', '2026-03-19');
  await save(page);
  await expect(card(page, 'Blood gases')).toHaveAccessibleName(/19 Mar 2026.*days left/);

  await card(page, 'Blood gases').click();
  await tap(page, 'Mark as submitted');
  await save(page);
  await tap(page, 'Enter the report');
  await type(page, 'Results graded', '15');
  await type(page, 'Results acceptable', '14');
  await choose(page, 'Outcome', 'Satisfactory');
  await save(page);
  await goBack(page);
  await expect(card(page, '19 Mar 2026 · 93.3 %')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Scores of Blood gases'})).toBeVisible();
});
