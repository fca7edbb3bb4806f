import {expect, test} from './support/Journey';
import {
  button,
  card,
  choose,
  goBack,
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

test('an out-of-range reading leads to a closed nonconformity', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Temperature and humidity');
  await tap(page, 'Add');
  await card(page, 'Location').click();
  await tap(page, 'Add new');
  await type(page, 'Location', 'Reagent fridge');
  await choose(page, 'Parameter', 'Temperature');
  await type(page, 'Minimum', '2');
  await type(page, 'Maximum', '8');
  await save(page);
  await type(page, 'Reading', '8.5');
  await type(page, 'Corrective action', 'Contents moved');
  await save(page);
  await card(page, 'Reagent fridge').click();

  await tap(page, 'Raise nonconformity');
  await expect(page.getByRole('textbox', {name: 'What went wrong'})).toHaveValue(/^Out of range: Reagent fridge.*8\.5/);
  await save(page);
  await card(page, 'NC-').click();
  await expect(card(page, 'Raised from, Reagent fridge')).toBeVisible();

  await tap(page, 'Record corrective action');
  await type(page, 'Root cause', 'Worn door seal');
  await type(page, 'Corrective action', 'Seal cleaned');
  await save(page);

  await tap(page, 'Close nonconformity');
  await choose(page, 'Effect on patients', 'None');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await choose(page, 'Action was effective', 'No');
  await save(page);
  await expect(shown(page, 'The action was not effective')).toBeVisible();
  await expect(button(page, 'Close nonconformity')).toBeHidden();

  await tap(page, 'Record corrective action');
  await type(page, 'Corrective action', 'Seal replaced');
  await save(page);
  await tap(page, 'Close nonconformity');
  await choose(page, 'Action was effective', 'Yes');
  await save(page);
  await expect(shown(page, 'Closed on')).toBeVisible();

  await openCategory(page, 'Nonconformities and corrective action');
  await pick(page, 'Status', 'Closed');
  await expect(card(page, 'NC-')).toHaveAccessibleName(/^NC-\d{4}-001.*Closed/);
});

test('a half-typed corrective action survives the app being killed, and is not offered once saved', async ({
  page,
  phone,
}) => {
  const drafts = () => phone.sql('SELECT data FROM draft');
  async function openAction() {
    await card(page, 'NC-').click();
    await tap(page, 'Record corrective action');
  }
  await setUpLab(page, phone);
  await openCategory(page, 'Nonconformities and corrective action');
  await tap(page, 'Add');
  await type(page, 'What went wrong', 'Fridge too warm');
  await save(page);
  await openAction();
  await type(page, 'Root cause', 'Worn door seal');
  await expect.poll(drafts).toEqual([{data: expect.stringContaining('Worn door seal')}]);

  await phone.open('/');
  await openCategory(page, 'Nonconformities and corrective action');
  await openAction();
  await tap(page, 'Continue draft');
  await type(page, 'Corrective action', 'Seal replaced');
  await save(page);

  await expect(shown(page, 'Worn door seal')).toBeVisible();
  expect(await drafts()).toEqual([]);
});

test('an audit lists its findings, which an inspector cannot change', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Audits and record reviews');
  await tap(page, 'Add');
  await type(page, 'Scope', 'Specimen reception');
  await save(page);
  await card(page, 'Specimen reception').click();
  await tap(page, 'Add finding');
  await type(page, 'What went wrong', 'Receipt times are missing');
  await save(page);
  await card(page, 'NC-').click();
  await expect(button(page, 'Close nonconformity')).toBeVisible();
  await goBack(page);

  await goHome(page, 'Inspection');
  await card(page, '8.7').click();
  await card(page, 'NC-').click();
  await expect(card(page, 'Raised from')).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Close|Record|Edit)/})).toHaveCount(0);
  await card(page, 'Raised from').click();
  await expect(card(page, 'NC-')).toBeVisible();
  await expect(button(page, 'Add finding')).toBeHidden();
});

test('a management review lists its actions', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Management review and governance');
  await tap(page, 'Add');
  await pick(page, 'Chair', 'Maya Okafor');
  await save(page);
  await card(page, 'Management review').click();
  await tap(page, 'Add action');
  await type(page, 'Action', 'Fit fridge alarms');
  await pick(page, 'Owner', 'Maya Okafor');
  await setDate(page, 'Due on', '2040-01-31');
  await save(page);

  await expect(card(page, 'Fit fridge alarms')).toHaveAccessibleName(/31 Jan 2040.*Open/);
});
