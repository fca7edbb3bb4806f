import {expect} from './Journey';

// What a user does on any screen. A name given as text must match whole.

export const button = (page, name) => page.getByRole('button', {name, exact: true});

/** A card, tile or picker, by the words that its name starts with. */
export const card = (page, start) =>
  page.getByRole('button', {name: new RegExp(`^${start.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`)});

/** Text on the screen in view, and not on one that it covers. */
export const shown = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({visible: true}).first();

export const tap = (page, name) => button(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const type = (page, label, text) => page.getByRole('textbox', {name: label, exact: true}).fill(text);

/** Taps one of a field's tiles. */
export const choose = (page, label, option) =>
  page.getByRole('radiogroup', {name: label, exact: true}).getByRole('radio', {name: option, exact: true}).click();

/** Opens a picker or a dropdown, and picks from its sheet. */
export async function pick(page, label, option) {
  await card(page, label).click();
  await page.getByRole('dialog').getByRole('radio', {name: option}).click();
}

/** Gives a date field `2026-03-05` or `2026-03-05T09:30`. */
export async function setDate(page, label, value) {
  await card(page, label).click();
  const dialog = page.getByRole('dialog', {name: 'Choose a day'});
  await dialog.getByLabel('Date').fill(value);
  await dialog.getByRole('button', {name: 'OK'}).click();
}

/** Does something that leaves the screen, and waits until it has gone. */
export async function leaveBy(page, name) {
  const control = await button(page, name).elementHandle();
  await control.click();
  await control.waitForElementState('hidden');
}

export const save = (page) => leaveBy(page, 'Save');

export const goBack = (page) => leaveBy(page, 'Back');

export async function goHome(page, tab) {
  while (await button(page, 'Back').isVisible()) {
    await goBack(page);
  }
  await openTab(page, tab);
}

export async function openCategory(page, title) {
  await goHome(page, 'Registration');
  await card(page, `${title},`).click();
}

export async function openSetting(page, title) {
  await goHome(page, 'Settings');
  await card(page, title).click();
}

/** Fills in First run. */
export async function startLab(page) {
  await type(page, 'Department name', 'Clinical Chemistry');
  await type(page, 'Operator name', 'Maya Okafor');
  await tap(page, 'Get started');
  await expect(page.getByRole('tab', {name: 'Workbench'})).toBeVisible();
}

export async function setUpLab(page, phone) {
  await phone.open('/');
  await startLab(page);
}

/** Ends on the page of a new draft, SOP-014. */
export async function draftDocument(page) {
  await openCategory(page, 'Controlled documents');
  await tap(page, 'Add');
  await type(page, 'Document code', 'SOP-014');
  await type(page, 'Title', 'Sample receipt');
  await choose(page, 'Type', 'SOP');
  await save(page);
  await card(page, 'SOP-014').click();
}

/** From the list of documents, adds one that is already in force, starting from its file. */
export async function moveDocumentIn(page, phone, file, since, docType) {
  await card(page, 'Add a document already in force').click();
  await phone.chooseFile(file, () => card(page, 'Start from its file').click());
  await expect(shown(page, 'File attached')).toBeVisible();
  if (docType) {
    await choose(page, 'Type', docType);
  }
  await setDate(page, 'In force since', since);
  await save(page);
}

export async function confirmSignature(page) {
  await tap(page, 'Sign');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Takes a step on the open document. */
export async function sign(page, action, signer) {
  await tap(page, action);
  if (signer) {
    await pick(page, 'Signed by', signer);
  }
  await confirmSignature(page);
}

export async function addOperator(page, name) {
  await openSetting(page, 'Operators');
  await tap(page, 'Add operator');
  await type(page, 'Operator name', name);
  await save(page);
}

export async function switchOperator(page, name) {
  await page.getByRole('button', {name: 'Switch operator'}).click();
  await page.getByRole('radio', {name}).click();
}

/** Ends on the equipment list. `fillMore` can fill other fields before the save. */
export async function addDevice(page, {assetNo, name}, fillMore) {
  await openCategory(page, 'Equipment register');
  await tap(page, 'Add');
  await type(page, 'Asset number', assetNo);
  await type(page, 'Name', name);
  await fillMore?.();
  await save(page);
}

export async function expectTile(page, title, count) {
  await goHome(page, 'Registration');
  await expect(card(page, `${title}, ${count} record`)).toBeVisible();
}
