import {expect, test} from './support/Journey';
import {card, choose, openCategory, save, setUpLab, shown, tap, type} from './support/Steps';

const row = (page, number) => page.getByRole('group', {name: `Row ${number}`, exact: true});

async function addRow(page, number, cells) {
  await tap(page, 'Add row');
  for (const [label, text] of Object.entries(cells)) {
    await type(row(page, number), label, text);
  }
}

async function beginRound(page, phone) {
  await setUpLab(page, phone);
  await openCategory(page, 'EQA and comparability');
  await tap(page, 'Add');
  await type(page, 'Analyte or panel', 'Chemistry');
  await type(page, 'Scheme provider', 'Meridian');
}

test('on a phone a table is entered row by row, and a refused save opens the cell at fault', async ({page, phone}) => {
  await beginRound(page, phone);
  await addRow(page, 1, {Sample: 'C-01', Result: '5,6', Target: '5.4', SD: '0.16'});
  await choose(row(page, 1), 'Grade', 'Acceptable');
  await expect(shown(page, 'SD index: 1.25')).toBeVisible();
  await addRow(page, 2, {Analyte: 'Sodium'});
  await expect(row(page, 1)).toBeHidden();
  await choose(page, 'Outcome', 'Satisfactory');

  await tap(page, 'Save');
  await expect(row(page, 1).getByRole('alert')).toHaveText('This is required.');
  await type(row(page, 1), 'Analyte', 'Glucose');
  await tap(page, 'Edit Sodium');
  await tap(page, 'Remove row 2');
  await tap(page, 'Remove');
  await save(page);

  await card(page, 'Chemistry').click();
  await expect(shown(page, 'Glucose · C-01')).toBeVisible();
  await expect(shown(page, '1 row')).toBeVisible();
});

test('on a tablet a table is a grid', async ({page, phone}) => {
  await page.setViewportSize({width: 820, height: 1180});
  await beginRound(page, phone);
  await addRow(page, 1, {Analyte: 'Glucose', Result: '5.6', Target: '5.4', SD: '0.16'});
  await addRow(page, 2, {Analyte: 'Sodium', Result: '133', Target: '140', 'Allowed error': '3'});
  await type(row(page, 1), 'Result', '5.8');
  await save(page);

  await card(page, 'Chemistry').click();
  await expect(page.getByRole('group', {name: /Analyte Glucose.*Bias 0.4.*SD index 2.5/})).toBeVisible();
  await expect(page.getByRole('group', {name: /Analyte Sodium.*Within allowed No/})).toBeVisible();
});
