import {expect, test} from './support/Journey';
import {addDevice, card, leaveBy, openCategory, setUpLab, shown, tap} from './support/Steps';

test('a crash in a screen shows a way back, and loses nothing', async ({page, phone, faults}) => {
  const renameTable = (from, to) => phone.sql(`ALTER TABLE ${from} RENAME TO ${to}`);
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'});
  await renameTable('attachment', 'mislaid');

  await card(page, 'Centrifuge').click();
  await expect(shown(page, 'Your saved records are safe')).toBeVisible();
  await leaveBy(page, 'Go back');

  await openCategory(page, 'Equipment register');
  await card(page, 'Centrifuge').click();
  await expect(shown(page, 'Your saved records are safe')).toBeVisible();
  await renameTable('mislaid', 'attachment');
  await tap(page, 'Try again');
  await expect(page.getByRole('heading', {name: 'Centrifuge'})).toBeVisible();

  // React logs the error that it caught. Any other still fails the journey.
  expect(faults.splice(0).filter((fault) => !fault.includes('no such table: attachment'))).toEqual([]);
});
