import {expect, test} from './support/Journey';
import {printedPages} from './support/PrintedPages';
import {button, card, choose, goBack, leaveBy, openCategory, pick, save, shown, tap, type} from './support/Steps';

const PLANTED = [
  /^Out of range: 8\.7 °C/,
  /^Calibration is overdue.*30–31 Dec/,
  /^Rejected by 1-3s.*Potassium.*electrode replaced/,
];

async function print(page, phone, name) {
  await tap(page, 'Export');
  const tab = await phone.catchOpened(() => tap(page, 'Share'));
  return (await printedPages(tab, test.info().outputPath(name))).join(' ');
}

test('Effort: month end', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), true));

  await card(page, 'Month end').click();
  await card(page, 'December 2026 · Chemistry').click();
  await card(page, 'Specimen fridge').click();
  for (const exception of PLANTED) {
    await expect(page.getByRole('button', {name: exception})).toBeInViewport();
    await page.getByRole('textbox', {name: 'Comment'}).click();
    await type(page, 'Comment', 'Seen. No result was affected.');
    await leaveBy(page, exception === PLANTED.at(-1) ? 'Sign' : 'Sign and next');
  }
  await card(page, 'Sign these').click();
  await tap(page, 'Sign');
  await expect(shown(page, /^(\d+) of \1 sheets signed$/)).toBeVisible();
  expect(taps).toBeLessThanOrEqual(30);

  expect(await print(page, phone, 'month-end.pdf')).toContain('Signed by Maya Okafor on 7 Jan 2027');
  await type(page, 'Specimens received', '3200');
  await button(page, 'Save result').first().click();
  await expect(page.getByRole('button', {name: /^Rejected specimens.*December 2026.*On target/})).toBeVisible();
  await card(page, 'Specimen fridge').click();
  await expect(card(page, 'Signed by Maya Okafor')).toBeVisible();
  expect(await print(page, phone, 'sheet.pdf')).toContain('Thermostat adjusted');
});

test('a management review fills itself, and prints its agenda and its minutes', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  await openCategory(page, 'Management review and governance');
  await tap(page, 'Add');
  await pick(page, 'Chair', 'Maya Okafor');
  await choose(page, 'Usual periods', 'Last 12 months');
  await save(page);

  await page.getByRole('button', {name: /^Management review.*Maya Okafor/}).click();
  await tap(page, 'Complaints · This period · 3');
  await expect(page.getByRole('button', {name: /Replied/})).toHaveCount(3);
  await goBack(page);
  await button(page, 'Add a comment').first().click();
  await type(page, 'Earlier actions, and changes since', 'This is the first review.');
  await save(page);
  expect(await print(page, phone, 'agenda.pdf')).toContain('Management review agenda');

  await tap(page, 'Record decisions and sign');
  await type(page, 'Decisions', 'Buy a second analyser.');
  await save(page);
  await expect(shown(page, 'as they were at signing')).toBeVisible();
  expect(await print(page, phone, 'minutes.pdf')).toContain('Buy a second analyser.');
});
