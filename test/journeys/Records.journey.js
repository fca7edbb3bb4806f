import path from 'path';
import {expect, test} from './support/Journey';
import {
  addDevice,
  addOperator,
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

const PHOTO = path.join(__dirname, '../../android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');
const EDIT_CONTROLS = /^(Add|Edit|Delete|Save|Switch operator)/;
const box = (page, name) => page.getByRole('textbox', {name, exact: true});

test.beforeEach(({page, phone}) => setUpLab(page, phone));

test('Acceptance 2: a new device raises its tile and appears read-only under §6.4', async ({page}) => {
  await goHome(page, 'Registration');
  await expect(button(page, 'Equipment register, 0 records')).toBeVisible();

  await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'});
  await expect(shown(page, 'Saved')).toBeVisible();
  await goHome(page, 'Registration');
  await expect(button(page, 'Equipment register, 1 records')).toBeVisible();

  await goHome(page, 'Inspection');
  await card(page, '6.4').click();
  await expect(card(page, 'Centrifuge')).toBeVisible();
  await expect(button(page, EDIT_CONTROLS)).toHaveCount(0);
  await card(page, 'Centrifuge').click();
  await expect(page.getByRole('heading', {name: 'Centrifuge'})).toBeVisible();
  await expect(shown(page, 'Read-only')).toBeVisible();
  await expect(button(page, EDIT_CONTROLS)).toHaveCount(0);
});

test('a record with a photo survives a reload, and Inspection shows it with its history', async ({page, phone}) => {
  await addOperator(page, 'Jun Tan');
  await openCategory(page, 'Nonconforming specimens');
  await tap(page, 'Add');
  await type(page, 'Accession number', '00123');
  await pick(page, 'Reason', 'Clotted');
  await phone.chooseFile(PHOTO, () => tap(page, 'Camera'));
  await expect(card(page, 'Open ic_launcher.png')).toBeVisible();
  await save(page);
  await switchOperator(page, 'Jun Tan');
  await button(page, /00123/).click();
  await tap(page, 'Edit');
  await pick(page, 'Reason', 'Haemolysed');
  await tap(page, 'Save');
  await tap(page, 'Wrong item chosen');
  await expect(button(page, 'Edit')).toBeVisible();

  await page.reload();
  await goHome(page, 'Inspection');
  await page.getByRole('searchbox').fill('7.2.6.1');
  await card(page, '7.2.6.1').click();
  await pick(page, 'Period', 'Last month');
  await expect(shown(page, 'Nothing in this period')).toBeVisible();
  await pick(page, 'Period', 'Last 30 days');
  await button(page, /00123/).click();
  await expect(shown(page, /Clotted → Haemolysed/)).toBeVisible();
  await expect(shown(page, /^Jun Tan ·/)).toBeVisible();
  await card(page, 'Open ic_launcher.png').click();
  await expect(page.getByRole('img', {name: 'ic_launcher.png'})).toHaveJSProperty('naturalWidth', 192);
});

test('a full disk shows an error and keeps the form', async ({page, phone}) => {
  const description = 'Two samples were swapped. '.repeat(700);
  await openCategory(page, 'Nonconformities and corrective action');
  await tap(page, 'Add');
  await phone.fillDisk();
  await page.getByRole('textbox').first().fill(description);
  await tap(page, 'Save');

  await expect(shown(page, /storage is full/)).toBeVisible();
  await expect(page.getByRole('textbox').first()).toHaveValue(description);

  await phone.freeDisk();
  await save(page);
  await expect(shown(page, '1 record')).toBeVisible();
});

test('an unsaved form asks before it is left, and is offered again after the app is killed', async ({page, phone}) => {
  await openCategory(page, 'Test menu');
  await tap(page, 'Add');
  await page.getByRole('textbox').first().fill('Glucose');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect.poll(() => phone.sql('SELECT 1 FROM draft')).toHaveLength(1);

  await page.reload();
  await openCategory(page, 'Test menu');
  // On a busy phone, a look for drafts can end after one has been taken up.
  await page.evaluate(() => {
    const [connection] = window.standIns.database.connections.values();
    const {execute} = connection;
    const wait = (sql) => /^SELECT.*FROM draft WHERE/s.test(sql) && new Promise((resolve) => setTimeout(resolve, 1500));
    connection.execute = async (sql, params) => execute(sql, params).finally(() => wait(sql));
  });
  await tap(page, 'Add');
  await tap(page, 'Continue draft');
  await expect(page.getByRole('textbox').first()).toHaveValue('Glucose');

  await button(page, 'Save').dblclick();
  await expect(card(page, 'Glucose')).toHaveCount(1);
  expect(await phone.sql('SELECT (SELECT count(*) FROM record) AS saved, count(*) AS drafts FROM draft')).toEqual([
    {saved: 1, drafts: 0},
  ]);
});

test('a link picker creates its target, and a refused save goes to the field that is missing', async ({page}) => {
  await openCategory(page, 'Calibration and checks');
  await tap(page, 'Add');
  await card(page, 'Equipment').click();
  await tap(page, 'Add new');
  await type(page, 'Asset number', 'EQ-7');
  await type(page, 'Name', 'Balance');
  await save(page);
  await choose(page, 'Outcome', 'Fail');
  await button(page, 'Equipment, Balance').scrollIntoViewIfNeeded();

  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await expect(box(page, 'Action taken')).toBeInViewport();

  await type(page, 'Action taken', 'Sent for repair');
  await save(page);
  await expect(button(page, /^Balance.*Failed/)).toBeVisible();
});

test('search forgives a typo, and a swiped row is deleted with a reason', async ({page}) => {
  await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'});
  await addDevice(page, {assetNo: 'EQ-2', name: 'Balance'});
  await page.getByRole('searchbox').fill('centrifgue');
  await expect(shown(page, 'Showing results for “centrifuge”')).toBeVisible();
  await expect(card(page, 'Balance')).toHaveCount(0);

  await card(page, 'Centrifuge').hover({position: {x: 330, y: 30}});
  await page.mouse.down();
  await page.mouse.move(60, (await card(page, 'Centrifuge').boundingBox()).y + 30, {steps: 12});
  await page.mouse.up();
  await tap(page, 'Delete');
  await type(page, 'Reason', 'Entered twice');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(shown(page, 'No records match')).toBeVisible();

  await openSetting(page, 'Audit log');
  await expect(button(page, /^Deleted.*Centrifuge.*Reason: Entered twice/)).toBeVisible();
});

test('the form of every kind of every category opens', async ({page}) => {
  test.slow();
  await goHome(page, 'Registration');
  const tiles = button(page, /, 0 records$/);
  await expect(tiles).toHaveCount(30);
  for (const tile of await tiles.all()) {
    await tile.click();
    await tap(page, 'Add');
    await tap(page, 'More details');
    const kinds = await page.getByRole('radiogroup', {name: 'Kind', exact: true}).getByRole('radio').all();
    for (const kind of kinds) {
      await kind.click();
      await expect(kind).toBeChecked();
    }
    await type(page, 'Note', 'Just looking');
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await expect(button(page, 'Add')).toBeVisible();
    await goBack(page);
  }
});
