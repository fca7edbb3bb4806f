import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  goHome,
  openCategory,
  pick,
  save,
  setDate,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const field = (page, name) => page.getByRole('textbox', {name, exact: true});

async function start(page, category, kind) {
  await openCategory(page, category);
  await tap(page, 'Add');
  if (kind) {
    await choose(page, 'Kind', kind);
  }
}

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date(2027, 0, 7, 10)});
  await setUpLab(page, phone);
});

test('3,400 against 3,000 is asked about, and passes only as an exception', async ({page}) => {
  await addDevice(page, {assetNo: 'C-1', name: 'Centrifuge'});
  await start(page, 'Calibration and checks', 'Intermediate check');
  await pick(page, 'Equipment', 'Centrifuge');
  await type(page, 'Reference value', '3,000');
  await type(page, 'Measured value', '3,400');
  await type(page, 'Tolerance (±)', '100');
  await tap(page, 'Use 3000');
  await tap(page, 'Use 3400');
  await expect(field(page, 'Measured value')).toHaveValue('3400');
  await choose(page, 'Outcome', 'Pass');
  await tap(page, 'Save');
  await expect(shown(page, 'The error is outside the tolerance.')).toBeInViewport();
  await type(page, 'Reason for the exception', 'Used for urine sediment only');
  await save(page);

  await goHome(page, 'Inspection');
  await card(page, '6.5').click();
  await expect(card(page, 'Centrifuge')).toHaveAccessibleName(/Passed by exception/);
  await card(page, 'Centrifuge').click();
  await expect(shown(page, 'Used for urine sediment only')).toBeVisible();
});

test('a reply before its complaint is refused, and one tap enters the old case', async ({page}) => {
  await start(page, 'Complaints, feedback and advice');
  await choose(page, 'Who raised it', 'Clinician');
  await type(page, 'Summary', 'Late troponin');
  await setDate(page, 'Replied on', '2026-01-07');
  await type(page, 'Resolution', 'Apologised');
  await tap(page, 'Save');
  await expect(shown(page, 'It cannot be before')).toBeInViewport();
  await card(page, 'Set “Date and time” to 7 Jan 2026').click();
  await expect(card(page, 'Date and time')).toHaveAccessibleName(/7 Jan 2026/);
  await save(page);

  await expect(card(page, 'Late troponin')).toHaveAccessibleName(/7 Jan 2026.*Entered later/);
});

test('a lot with another expiry points to the first, and a step asks for its exception', async ({page}) => {
  async function receive(expiry) {
    await start(page, 'Reagents and consumables');
    await type(page, 'Name', 'Glucose R1');
    await type(page, 'Lot number', '24081');
    await setDate(page, 'Expiry date', expiry);
  }
  await receive('2027-06-30');
  await save(page);
  await receive('2028-06-30');
  await expect(shown(page, /30 Jun 2027/)).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Save anyway')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', {name: 'Open that record'}).click();

  await card(page, 'Accept').click();
  await type(page, 'Difference from the previous lot', '12');
  await type(page, 'Allowed difference', '5');
  await tap(page, 'Save');
  await expect(shown(page, 'The difference is more than is allowed.')).toBeInViewport();
  await type(page, 'Reason for the exception', 'Recalibrated, and QC is in');
  await save(page);
  await expect(shown(page, 'Accepted by exception')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Save');
  await tap(page, 'Save anyway');
  await expect(card(page, 'Glucose R1')).toHaveCount(2);
});

test('a nonconformity closes as effective only once its action is done', async ({page}) => {
  await start(page, 'Nonconformities and corrective action');
  await type(page, 'What went wrong', 'Tube mislabelled');
  await type(page, 'Immediate action', 'Recollected');
  await save(page);
  await card(page, 'NC-').click();
  await tap(page, 'Close nonconformity');
  await choose(page, 'Effect on patients', 'None');
  await type(page, 'Root cause', 'Not trained');
  await type(page, 'Corrective action', 'Will retrain next month');
  await choose(page, 'Action was effective', 'Yes');
  await tap(page, 'Save');
  await expect(shown(page, 'An action cannot be effective before it is done.')).toBeInViewport();

  await choose(page, 'Action was effective', 'Not needed');
  await expect(shown(page, 'An action cannot be effective')).toBeHidden();
  await save(page);
  await expect(shown(page, 'Closed on')).toBeVisible();
});
