import {expect, test} from './support/Journey';
import {
  button,
  card,
  choose,
  goBack,
  goHome,
  openCategory,
  openSetting,
  pick,
  save,
  setUpLab,
  shown,
  switchOperator,
  tap,
  type,
} from './support/Steps';

test('a lab sees nothing of sections until it lists them', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Equipment register');
  await tap(page, 'Add');
  await expect(button(page, 'More details')).toBeVisible();
  await expect(card(page, 'Section')).toBeHidden();

  await openSetting(page, 'Sections');
  for (const name of ['Chemistry', 'Haematology']) {
    await button(page, 'Add').last().click();
    await type(page, 'Name', name);
    await save(page);
  }
  await goHome(page, 'Workbench');
  await pick(page, 'Section', 'Haematology');
  await openCategory(page, 'Equipment register');
  await tap(page, 'Add');
  await expect(card(page, 'Section')).toContainText('Haematology');
});

test('a section walks its own round, in its own order', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  await pick(page, 'Section', 'Chemistry');
  await expect(button(page, /failures? in (another section|other sections)/)).toBeVisible();

  await openSetting(page, 'Environmental limits');
  await tap(page, 'Order of the round');
  const place = (await card(page, '3,').getAttribute('aria-label')).split(', ')[1];
  await card(page, '3,').click();
  await save(page);
  await tap(page, 'Order of the round');
  await expect(card(page, `1, ${place}`)).toBeVisible();
  await expect(button(page, /^\d+, .*Haematology/)).toHaveCount(0);
});

test('a document gets new readers, who sign in turn or on paper', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  await openCategory(page, 'Controlled documents');
  await tap(page, 'Set readers');
  await pick(page, 'Add a section’s documents', 'Blood bank');
  await choose(page, 'Readers', 'Everyone');
  await save(page);

  await goHome(page, 'Workbench');
  await switchOperator(page, 'Rita Silva');
  await button(page, /Not read$/)
    .first()
    .click();
  const left = parseInt(await shown(page, /^\d+ left$/).textContent(), 10);
  await expect(button(page, 'Sign and next')).toBeDisabled();
  await page.getByRole('checkbox', {name: 'I have read and understood'}).click();
  await tap(page, 'Sign and next');
  await expect(shown(page, `${left - 1} left`)).toBeVisible();
  await expect(button(page, 'Sign and next')).toBeDisabled();
  await goBack(page);

  await openCategory(page, 'Controlled documents');
  await tap(page, 'Not yet read');
  await card(page, 'SOP').first().click();
  await tap(page, 'Record reading signed on paper');
  await tap(page, 'Save');
  await pick(page, 'Add a section’s people', 'All sections');
  await save(page);
  await button(page, /On paper$/)
    .first()
    .scrollIntoViewIfNeeded();
  await button(page, /On paper$/)
    .first()
    .click();
  await expect(shown(page, 'Signed on or before')).toBeVisible();
});
