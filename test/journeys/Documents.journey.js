import {read, utils} from 'xlsx';
import {expect, test} from './support/Journey';
import {
  addOperator,
  button,
  card,
  confirmSignature,
  draftDocument,
  goBack,
  goHome,
  moveDocumentIn,
  openCategory,
  pick,
  save,
  setUpLab,
  shown,
  sign,
  tap,
  type,
} from './support/Steps';

const pdf = (name) => ({name, mime: 'application/pdf', bytes: '%PDF-1.4'});

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 10)});
  await setUpLab(page, phone);
});

test('Acceptance 4: the author cannot approve, and a different reviewer is required', async ({page}) => {
  await draftDocument(page);
  await sign(page, 'Submit for review');
  await expect(button(page, 'Edit')).toBeHidden();

  await tap(page, 'Approve');
  await expect(shown(page, 'Maya Okafor wrote this version, so a different reviewer must approve it.')).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();

  await tap(page, 'Add a reviewer');
  await type(page, 'Operator name', 'Jun Tan');
  await save(page);
  await pick(page, 'Signed by', 'Jun Tan');
  await confirmSignature(page);
  await expect(button(page, 'Publish')).toBeVisible();
  await expect(shown(page, /^Approved 5 Mar 2026/)).toBeVisible();
});

test('Acceptance 5: publishing version 2 makes version 1 obsolete and moves the review date', async ({page, phone}) => {
  await addOperator(page, 'Jun Tan');
  await openCategory(page, 'Controlled documents');
  await moveDocumentIn(page, phone, pdf('SOP-014 Sample receipt v1.pdf'), '2026-01-06', 'SOP');
  await card(page, 'SOP-014 · Sample receipt').click();
  await expect(shown(page, /^6 Jan 2027$/)).toBeVisible();

  await tap(page, 'Revise');
  await type(page, 'What changed', 'Adds haemolysis limits');
  await save(page);
  await sign(page, 'Submit for review');
  await sign(page, 'Approve', 'Jun Tan');
  await sign(page, 'Publish');
  await goBack(page);

  await expect(page.getByRole('heading', {name: 'Version 2'})).toBeVisible();
  await expect(shown(page, /^5 Mar 2027$/)).toBeVisible();
  await card(page, 'Version 1').click();
  await expect(shown(page, 'Obsolete. Do not use.')).toBeVisible();
  await expect(button(page, 'Revise')).toBeHidden();
});

test('documents moved in are read and reviewed from the Workbench, inspected and exported', async ({page, phone}) => {
  await openCategory(page, 'Controlled documents');
  await moveDocumentIn(page, phone, pdf('QM-001 质量手册, 第2版 v2.pdf'), '2025-03-01', 'Manual');
  await moveDocumentIn(page, phone, pdf('QM-002 =1+1 v5.pdf'), '2026-01-06');

  await goHome(page, 'Workbench');
  await card(page, 'QM-001 v2').click();
  await page.getByRole('checkbox', {name: 'I have read and understood QM-001 v2'}).click();
  await tap(page, 'Sign and next');
  await expect(shown(page, '1 left')).toBeVisible();
  await goBack(page);
  await expect(card(page, 'QM-002 v5')).toBeVisible();
  await expect(card(page, 'QM-001 v2')).toBeHidden();
  await card(page, 'Review document').click();
  await sign(page, 'Reviewed, no change');

  await goHome(page, 'Inspection');
  await card(page, '8.3').click();
  await card(page, 'QM-002').click();
  await expect(shown(page, 'Approved outside Clausebook')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);

  await goHome(page, 'Settings');
  const file = await phone.catchShared(() => card(page, 'Controlled-document list').click());
  expect(file.name).toBe('Controlled documents 2026-03-05.csv');
  expect(utils.sheet_to_json(read(file.bytes, {raw: true}).Sheets.Sheet1)).toMatchObject([
    {Code: 'QM-001', Title: '质量手册, 第2版', Type: 'Manual', Version: '2', 'Next review': '2027-03-05'},
    {Code: 'QM-002', Title: "'=1+1", Type: 'Manual', Version: '5', 'Not yet read by': 'Maya Okafor'},
  ]);
});
