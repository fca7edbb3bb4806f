import {expect, test} from './support/Journey';

test('a second tab waits for the first, then opens with what the first saved', async ({context, page, phone}) => {
  await phone.open();
  const second = await context.newPage();
  await second.goto('/');
  const notice = second.getByRole('heading', {name: 'Clausebook is open in another tab'});
  await expect(notice).toBeVisible();

  await page.evaluate(() => window.standIns.preferences.set('bench', 'Haematology'));
  await page.close();

  await expect(notice).toBeHidden();
  expect(await second.evaluate(() => window.standIns.preferences.get('bench'))).toBe('Haematology');
});
