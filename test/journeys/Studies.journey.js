import {FERRITIN, PAIRS} from '../studies/Examples';
import {expect, test} from './support/Journey';
import {printedPages} from './support/PrintedPages';
import {
  button,
  card,
  choose,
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

const sheet = (page) => page.getByRole('dialog');
const linesOf = (rows) => rows.map((row) => row.join('\t')).join('\n');

async function startStudy(page, phone, analyte, study) {
  await setUpLab(page, phone);
  await openCategory(page, 'Method verification and validation');
  await tap(page, 'Add');
  await type(page, 'Analyte', analyte);
  await choose(page, 'Study', study);
  await expect(shown(page, 'There are no results to work with yet.')).toBeVisible();
}

async function approve(page) {
  await choose(page, 'Outcome', 'Acceptable');
  await pick(page, 'Approved by', 'Maya Okafor');
  await save(page);
}

async function printReport(page, phone) {
  await tap(page, 'Export');
  const tab = await phone.catchOpened(() => tap(page, 'Share'));
  const plots = await tab.locator('svg').count();
  const pages = await printedPages(tab, test.info().outputPath('Study.pdf'));
  return {plots, text: pages.join(' ')};
}

test('a precision study is keyed in, waits on the Workbench, and ends as a signed PDF', async ({page, phone}) => {
  test.slow();
  await startStudy(page, phone, 'Ferritin', 'Precision and bias');
  await button(page, 'Add row').first().click();
  await type(page, 'Level', 'Level 1');
  await type(page, 'Claimed repeatability CV', '1.2');
  await type(page, 'Claimed within-lab CV', '1.5');
  await tap(page, 'Keypad');
  for (const result of FERRITIN[0]) {
    for (const key of [...result, 'Next']) {
      await tap(sheet(page), key);
    }
  }
  await expect(shown(page, '5 entered')).toBeVisible();
  await leaveBy(page, 'Done');
  await choose(page, 'Outcome', 'In progress');
  await save(page);

  await goHome(page, 'Workbench');
  await card(page, 'Ferritin').click();
  await expect(shown(page, '5 results are too few')).toBeVisible();
  await tap(page, 'Edit');
  await tap(page, 'Paste');
  await expect(sheet(page).getByRole('textbox', {name: 'Run'})).toHaveValue('2');
  await type(page, 'Copied cells', linesOf(FERRITIN.slice(1)));
  await choose(page, 'What the columns are', 'Results, with a line for each run');
  await leaveBy(page, 'Add 20 rows');
  await expect(shown(page, 'Within-lab CV 1.7% verifies the claim of 1.5%')).toBeVisible();
  await approve(page);

  const {plots, text} = await printReport(page, phone);
  expect(plots).toBe(1);
  expect(text).toMatch(/analysis of variance.*140\.12.*2\.387.*25\s*Level 1\s*5\s*141.*Signed by Maya Okafor/);
});

test('a comparison is read from a file, has a pair left out, and ends as a signed PDF', async ({page, phone}) => {
  test.slow();
  await startStudy(page, phone, 'Glucose', 'Comparison of pairs');
  await type(page, 'Allowed error', '15');
  const bytes = linesOf([['Old method', 'New method'], ...PAIRS, ['8', '14'], ['<0.5', '0.6']]);
  await phone.chooseFile({name: 'pairs.csv', mime: 'text/csv', bytes}, () => tap(page, 'Add rows from a spreadsheet'));
  await tap(page, 'Preview');
  await leaveBy(page, 'Add 14 rows');
  await expect(shown(page, '1 of 13 differences is over the allowed error, in row 13.')).toBeVisible();
  await expect(shown(page, 'Row 14 is <0.5, which is no exact number.')).toBeVisible();

  for (const [row, reason] of Object.entries({13: 'Clotted', 14: 'Below the range'})) {
    await tap(page, `Leave out row ${row}`);
    await tap(sheet(page), 'Leave out');
    await type(sheet(page), 'Reason', reason);
    await leaveBy(page, 'Leave out');
  }
  await expect(shown(page, 'All 12 differences are within the allowed error.')).toBeVisible();
  await approve(page);

  await card(page, 'Glucose').click();
  const {plots, text} = await printReport(page, phone);
  expect(plots).toBe(2);
  expect(text).toMatch(/Slope\s*1\.06.*1\.012 to 1\.105.*8\s*14\s*Clotted.*Signed by Maya Okafor/);
});
