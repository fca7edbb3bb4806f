import {expect, test} from './support/Journey';
import {
  addDevice,
  button,
  card,
  choose,
  expectTile,
  leaveBy,
  openCategory,
  openSetting,
  pick,
  save,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const group = (page, name) => page.getByRole('group', {name, exact: true});

const chooseFile = (page, phone, name, lines) =>
  phone.chooseFile({name, mime: 'text/csv', bytes: lines.join('\r\n')}, () => tap(page, 'Choose a file'));

async function openImport(page, what) {
  await openSetting(page, 'Import spreadsheets');
  await choose(page, 'What does the file hold?', what);
}

test.use({timezoneId: 'Europe/Berlin'});
test.beforeEach(({page, phone}) => setUpLab(page, phone));

test('Acceptance 8: of ten devices, the two with bad dates are flagged and eight are added', async ({page, phone}) => {
  const badDates = {3: '2025-02-30', 6: 'last spring'};
  const devices = Array.from({length: 10}, (_, n) => `00${n},Pipette ${n},${badDates[n] ?? '2025-03-04'}`);
  await openImport(page, 'Equipment');
  await chooseFile(page, phone, 'Register.csv', ['Asset no,Name,Last calibration', ...devices]);
  await expect(group(page, 'Last calibration')).toContainText('is read as 4 Mar 2025');
  await tap(page, 'Preview');

  await expect(group(page, 'Rejected: 2')).toBeVisible();
  await expect(group(page, 'Row 5')).toContainText('Last calibration: “2025-02-30” is not a day in the calendar.');
  await expect(group(page, 'Row 8')).toContainText('“last spring” is not a date');
  expect(await phone.sql('SELECT id FROM record')).toEqual([]);

  await button(page, 'Import 8 rows').dblclick();
  await expect(group(page, 'Rows added: 8')).toBeVisible();
  await expect(group(page, 'Rows rejected: 2')).toBeVisible();
  const rejected = await phone.catchShared(() => tap(page, 'Share rejected rows'));
  await expectTile(page, 'Equipment register', 8);

  await openImport(page, 'Equipment');
  await chooseFile(page, phone, rejected.name, [
    String(rejected.bytes).replace(/2025-02-30|last spring/g, '2025-02-28'),
  ]);
  await tap(page, 'Preview');
  await tap(page, 'Import 2 rows');
  await card(page, 'Equipment register, 2 new records').click();
  await expect(shown(page, '10 records')).toBeVisible();
});

test('a logger file takes its place, date order and one note for an excursion, and keeps both autumn hours', async ({
  page,
  phone,
}) => {
  await openImport(page, 'Temperature and humidity');
  await chooseFile(page, phone, 'Logger.txt', ['Time;Temp, °F', '03/04/2025 08:00;41,0']);
  await card(page, 'Place').click();
  await tap(page, 'Add a limit');
  await type(page, 'Location', 'Fridge 1');
  await type(page, 'Minimum', '2');
  await type(page, 'Maximum', '8');
  await save(page);
  await expect(group(page, 'Temperature')).toContainText('“41,0” is read as 5 °C.');
  await tap(page, 'Preview');
  await expect(page.getByRole('alert')).toContainText('can be read in more than one way');
  await choose(page, 'How are these dates written?', 'Day first: 3 Apr 2025');
  await tap(page, 'Preview');
  await expect(group(page, 'Row 2')).toContainText('3 Apr 2025, 08:00 · 5 °C');
  await tap(page, 'Import 1 row');
  await tap(page, 'Done');

  const night = ['01:30,5', '02:30,9', '02:30,9', '03:30,5'].map((reading) => `2025-10-26 ${reading}`);
  await chooseFile(page, phone, 'October.csv', ['Time,Temp', ...night]);
  await pick(page, 'Place', 'Fridge 1');
  await tap(page, 'Preview');
  await tap(page, 'Import 4 rows');
  await expect(page.getByRole('alert')).toContainText('needs a corrective action');
  await card(page, '9 °C, Fridge 1').click();
  await type(page, 'What was done', 'Door found ajar');
  await tap(page, 'Save');
  await tap(page, 'Import 4 rows');
  await expect(group(page, 'Rows added: 4')).toBeVisible();
  expect(
    await phone.sql("SELECT occurred_at FROM record WHERE data ->> 'correctiveNote' = 'Door found ajar' ORDER BY seq"),
  ).toEqual([{occurred_at: '2025-10-26T00:30:00.000Z'}, {occurred_at: '2025-10-26T01:30:00.000Z'}]);
  await expectTile(page, 'Temperature and humidity', 5);
});

test('a maintenance log with headings of its own is mapped by hand, imported and undone', async ({page, phone}) => {
  await addDevice(page, {assetNo: 'EQ-1', name: 'Analyser'});
  await openCategory(page, 'Maintenance');
  await tap(page, 'Import from a spreadsheet');
  const template = await phone.catchShared(() => tap(page, 'Share a blank template'));
  expect(template.name).toBe('Maintenance template.csv');
  await chooseFile(page, phone, 'Empty.csv', []);
  await expect(page.getByRole('alert')).toContainText('This file is empty');

  await chooseFile(page, phone, 'Log.csv', [
    'Gerät,Date,Work',
    'eq-1,31.01.2025,Lamp changed',
    'EQ-9,31.01.2025,Oiled',
  ]);
  await pick(page, 'Asset number', 'Gerät');
  await tap(page, 'Preview');
  await expect(group(page, 'Row 3')).toContainText('No equipment has the asset number “EQ-9”');
  await tap(page, 'Back');
  await expect(button(page, 'Asset number, A · Gerät')).toBeVisible();
  await button(page, 'Preview').dblclick({delay: 100});
  await tap(page, 'Import 1 row');
  await expect(group(page, 'Rows added: 1')).toBeVisible();
  await expectTile(page, 'Maintenance', 1);

  await openImport(page, 'Maintenance');
  await tap(page, 'Undo the import of Log.csv');
  await type(page, 'Reason', 'Wrong year');
  await tap(page, 'Undo import');
  await expect(shown(page, '“Wrong year”')).toBeVisible();
  await expectTile(page, 'Maintenance', 0);
});

test('a spreadsheet fills a form’s table, and names the row that it cannot read', async ({page, phone}) => {
  await openCategory(page, 'EQA and comparability');
  await tap(page, 'Add');
  await type(page, 'Analyte or panel', 'Electrolytes');
  await type(page, 'Scheme provider', 'National scheme');
  const bytes = 'Analyte;Sample;Result;Target;SD\nSodium;A;140;141;2\nPotassium;A;4,1;4,0;0,1\nUrea;A;lost;5;1';
  await phone.chooseFile({name: 'Round.csv', mime: 'text/csv', bytes}, () => tap(page, 'Add rows from a spreadsheet'));
  await tap(page, 'Preview');
  await expect(group(page, 'Row 4')).toContainText('“lost” is not a number');
  await leaveBy(page, 'Add 2 rows');
  await save(page);

  const [{results}] = await phone.sql("SELECT data ->> 'results' AS results FROM record WHERE type = 'eqa.round'");
  expect(JSON.parse(results)).toMatchObject([{result: '140'}, {result: '4.1'}]);
});
