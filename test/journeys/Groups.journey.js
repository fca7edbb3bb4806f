import {NURSES} from '../../dev/demo/reference/catalogue/Staff';
import {countTaps} from './support/Effort';
import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  goHome,
  openCategory,
  openSetting,
  pick,
  save,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const MOST_TAPS = 25;

async function tickIn(page, opener, names) {
  await card(page, opener).click();
  for (const name of names) {
    await page.getByRole('dialog').getByRole('checkbox', {name}).click();
  }
  await tap(page, 'Done');
}

async function confirm(page) {
  await tap(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Effort: authorize a ward', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  const nurses = NURSES.slice(0, 10).map(({name}) => name);
  const effort = await countTaps(page, phone);

  await openCategory(page, 'Competency and authorization');
  await card(page, 'Several people at once').click();
  await tickIn(page, 'People', nurses);
  await tickIn(page, 'Device groups', ['Ward glucose meters']);
  await pick(page, 'Granted by', 'Maya Okafor');
  await card(page, 'In 12 months').click();
  await save(page);
  test.info().annotations.push({type: 'taps', description: String(effort.taps)});
  expect(effort.taps).toBeLessThanOrEqual(MOST_TAPS);

  await card(page, 'Staff matrix').click();
  await pick(page, 'Rows', 'By equipment');
  await page.getByRole('searchbox').fill('Glucose meter');
  await tap(page, 'Export');
  await page.getByRole('radio', {name: /CSV/}).click();
  const {bytes} = await phone.catchShared(() => tap(page, 'Share'));
  const onAllMeters = String(bytes)
    .split('\r\n')
    .filter((line) => line.match(/Authorized · 2028-01-07/g)?.length === 30);
  expect(onAllMeters.map((line) => line.split(',')[0]).sort()).toEqual(nurses.sort());
});

test('a group’s QC target falls due on each device that joins', async ({page, phone}) => {
  await setUpLab(page, phone);
  for (const assetNo of ['GM-1', 'GM-2', 'GM-3']) {
    await addDevice(page, {assetNo, name: 'Glucose meter'}, () => expect(card(page, 'Device group')).toBeHidden());
  }
  await openSetting(page, 'Device groups');
  await tap(page, 'Add');
  await type(page, 'Name', 'Ward meters');
  await save(page);
  await card(page, 'Ward meters').click();

  await tap(page, 'Add QC target');
  const target = {Analyte: 'Glucose', Level: 'Low', 'Control lot': 'L-1', 'Target mean': '55', 'Target SD': '3'};
  for (const [label, text] of Object.entries(target)) {
    await type(page, label, text);
  }
  await save(page);
  await tickIn(page, 'Choose devices', ['GM-1']);
  await confirm(page);
  await card(page, 'Add the other 2').click();
  await confirm(page);
  await expect(shown(page, '3 devices')).toBeVisible();

  await card(page, 'Glucose · Low').click();
  await expect(button(page, /^Glucose · Low.*Glucose meter/)).toHaveCount(3);
  await card(page, 'Glucose · Low').first().click();
  await expect(card(page, 'Shared by Ward meters')).toBeVisible();
  await expect(button(page, 'Edit for the whole group')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
  await goHome(page, 'Workbench');
  await expect(card(page, 'QC').first()).toBeVisible();

  await openSetting(page, 'QC targets');
  await expect(shown(page, /^1 record$/)).toBeVisible();
  await openCategory(page, 'Internal quality control');
  await card(page, 'QC chart').click();
  await expect(shown(page, /^Glucose meter · GM-\d · Target 55/)).toBeVisible();
});
