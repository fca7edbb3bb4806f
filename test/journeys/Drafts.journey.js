import {expect, test} from './support/Journey';
import {
  addOperator,
  button,
  card,
  goHome,
  leaveBy,
  moveDocumentIn,
  openCategory,
  save,
  setUpLab,
  shown,
  switchOperator,
  tap,
  type,
} from './support/Steps';

const pdf = (name) => ({name, mime: 'application/pdf', bytes: '%PDF-1.4'});

async function revise(page, code) {
  await openCategory(page, 'Controlled documents');
  await card(page, code).click();
  await tap(page, 'Revise');
}

test('a kept revision stays with its document and its author, and its new file replaces the old', async ({
  page,
  phone,
}) => {
  await setUpLab(page, phone);
  await addOperator(page, 'Jun Tan');
  await openCategory(page, 'Controlled documents');
  await moveDocumentIn(page, phone, pdf('SOP-001 Receipt v3.pdf'), '2026-01-06', 'SOP');
  await openCategory(page, 'Controlled documents');
  await moveDocumentIn(page, phone, pdf('SOP-002 Storage v1.pdf'), '2026-01-06', 'SOP');

  await revise(page, 'SOP-001');
  await type(page, 'What changed', 'New limits');
  await tap(page, 'Back');
  await leaveBy(page, 'Keep draft');
  await expect(page.getByRole('textbox', {name: 'What changed'})).toBeHidden();

  await revise(page, 'SOP-002');
  await expect(page.getByRole('textbox', {name: 'What changed'})).toHaveValue('');
  await revise(page, 'SOP-001');
  await expect(card(page, 'Document version')).toContainText('SOP-001 · Receipt');

  await goHome(page, 'Workbench');
  await expect(shown(page, 'Your unsaved drafts')).toBeVisible();
  await switchOperator(page, 'Jun Tan');
  await expect(shown(page, 'Your unsaved drafts')).toBeHidden();
  await switchOperator(page, 'Maya Okafor');
  await card(page, 'Document version').click();
  await expect(page.getByRole('textbox', {name: 'What changed'})).toHaveValue('New limits');

  await phone.chooseFile(pdf('Receipt v4.pdf'), () => tap(page, 'Files'));
  await expect(shown(page, '“SOP-001 Receipt v3.pdf” is replaced.')).toBeVisible();
  await save(page);
  await card(page, 'SOP-001 v4').click();
  await expect(shown(page, 'Receipt v4.pdf')).toBeVisible();
  await expect(shown(page, 'Receipt v3.pdf')).toBeHidden();
  expect(await phone.sql('SELECT 1 FROM draft')).toEqual([]);
});

test('the Workbench lists a draft that was kept after a touch on Back, and none that was discarded', async ({
  page,
  phone,
}) => {
  await setUpLab(page, phone);
  await tap(page, 'Add a record');
  await card(page.getByRole('dialog'), 'Critical value').click();
  await button(page, 'Back').hover();
  await page.mouse.down();
  await page.mouse.move(200, 400);
  await page.mouse.up();
  await type(page, 'Analyte', 'Sodium');
  await tap(page, 'Back');
  await leaveBy(page, 'Keep draft');
  await expect(shown(page, 'Your unsaved drafts')).toBeVisible();

  await card(page, 'Critical value').click();
  await expect(page.getByRole('textbox', {name: 'Analyte'})).toHaveValue('Sodium');
  await tap(page, 'Back');
  await leaveBy(page, 'Discard');
  await expect(button(page, 'Add a record')).toBeVisible();
  await expect(shown(page, 'Your unsaved drafts')).toBeHidden();
});
