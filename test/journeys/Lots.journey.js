import {expect, test} from './support/Journey';
import {button, card, choose, goBack, openCategory, save, setDate, setUpLab, shown, tap, type} from './support/Steps';

async function receiveLot(page, phone, expiry) {
  await page.clock.install({time: new Date(2027, 0, 7, 10)});
  await setUpLab(page, phone);
  await openCategory(page, 'Reagents and consumables');
  await tap(page, 'Add');
  await type(page, 'Name', 'ALT reagent');
  await type(page, 'Lot number', '24K118');
  await setDate(page, 'Expiry date', expiry);
  await save(page);
}

test('a lot is accepted, opened and finished', async ({page, phone}) => {
  await receiveLot(page, phone, '2027-06-30');
  await card(page, 'ALT reagent').click();

  await tap(page, 'Accept lot');
  await choose(page, 'Basis for acceptance', 'QC');
  await save(page);
  await expect(shown(page, 'Decided by')).toBeVisible();

  await tap(page, 'Open lot');
  await type(page, 'Life once opened', '14');
  await save(page);
  await expect(shown(page, '21 Jan 2027')).toBeVisible();

  await tap(page, 'Finish lot');
  await save(page);
  await goBack(page);
  await expect(card(page, 'ALT reagent')).toContainText('Finished');
});

test('an expired lot is flagged, cannot be accepted, and is rejected with a note', async ({page, phone}) => {
  await receiveLot(page, phone, '2027-01-06');
  await expect(card(page, 'ALT reagent')).toContainText('Expired');
  await card(page, 'ALT reagent').click();
  await expect(shown(page, 'Expired on 6 Jan 2027')).toBeVisible();
  await expect(button(page, 'Accept lot')).toBeHidden();

  await tap(page, 'Reject lot');
  await choose(page, 'Acceptance', 'Accepted');
  await tap(page, 'Save');
  await expect(shown(page, 'so it cannot be accepted')).toBeVisible();
  await choose(page, 'Acceptance', 'Rejected');
  await type(page, 'Acceptance note', 'Expired on arrival');
  await save(page);

  await goBack(page);
  await expect(card(page, 'ALT reagent')).toContainText('Rejected');
});
