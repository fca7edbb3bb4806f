import {expect, test} from './support/Journey';
import {button, card, goHome, pick, save, shown, switchOperator, tap} from './support/Steps';

test('a department’s first screen puts failures, then an unread handover, before the work', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  const boards = page.getByRole('heading', {level: 2, name: /^(Not fit for use|Latest handover|Today)$/});
  await tap(page, 'Hand over');
  await page.getByRole('textbox').first().fill('Fridge 3 is being defrosted');
  await save(page);
  await switchOperator(page, 'Aisha Bello');
  await pick(page, 'Section', 'All sections');
  await expect(boards).toHaveText(['Not fit for use', 'Latest handover', 'Today']);
  await expect(button(page, 'Got it')).toBeInViewport();
  await expect(page.getByRole('button', {name: /ESR reagent/})).toHaveCount(1);
  await tap(page, 'Got it');
  await expect(boards).toHaveText(['Not fit for use', 'Today', 'Latest handover']);

  await expect(card(page, 'QC · Ward glucose meters')).toContainText('30 devices, 29 done');
  await card(page, 'QC · Ward glucose meters').click();
  await card(page, 'QC · Glucose meter · GM-120 · Outpatients').click();
  await expect(shown(page, /1 of 2.*GM-120 · Outpatients/)).toBeVisible();

  await goHome(page, 'Workbench');
  await card(page, 'Gap finder').click();
  const nurse = page.getByRole('button', {name: /Authorization has lapsed.*George Antoniou/});
  await expect(nurse).toBeVisible();
  await pick(page, 'Section', 'Haematology');
  await expect(nurse).toBeHidden();
});
