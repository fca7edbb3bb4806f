import {expect, test} from './support/Journey';
import {addDevice, button, goHome, setDate, setUpLab, shown, tap} from './support/Steps';

test('a record entered while the clock ran a year ahead is pointed out until it is corrected', async ({
  page,
  phone,
}) => {
  await page.clock.install({time: new Date('2027-03-05T10:00')});
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-7', name: 'Balance'});

  await page.clock.setSystemTime(new Date('2026-03-05T11:00'));
  await page.reload();
  await expect(shown(page, 'A record is dated 5 Mar 2027, after today')).toBeVisible();

  await tap(page, 'That time was wrong');
  await expect(page.getByRole('dialog')).toContainText('Confirm only if today is 5 Mar 2026');
  await tap(page, 'Cancel');

  await tap(page, 'Open the record');
  await tap(page, 'Edit');
  await setDate(page, 'Date and time', '2026-03-05T10:00');
  await tap(page, 'Save');
  await tap(page, 'Typing mistake');
  await expect(shown(page, 'Reason: Typing mistake')).toBeVisible();
  await goHome(page, 'Workbench');

  await expect(shown(page, 'Nothing is overdue')).toBeVisible();
  await expect(button(page, 'Open the record')).toBeHidden();
});
