import {expect, test} from './support/Journey';
import {choose, openSetting, save, setUpLab, shown, tap} from './support/Steps';

test('the phone is checked, and the result is logged as a system validation', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openSetting(page, 'Check this phone');

  const trialPage = await phone.catchOpened(() => tap(page, 'Run the checks'));
  await expect(trialPage.getByText('冰箱')).toBeVisible();
  await trialPage.close();
  await expect(shown(page, 'Not everything could be confirmed')).toBeVisible();
  for (const name of ['Database', 'Stored records', 'Files', 'Encryption', 'Reminder']) {
    await expect(page.getByRole('group', {name})).toContainText('Passed');
  }
  await expect(page.getByRole('group', {name: 'PDF'})).toContainText('Not confirmed');
  expect(await phone.reminders()).toEqual([]);

  await tap(page, 'Log the result');
  await choose(page, 'Outcome', 'Pass');
  await save(page);
  await tap(page, 'Open the record');
  await expect(shown(page, 'Encryption: Passed.')).toBeVisible();
});
