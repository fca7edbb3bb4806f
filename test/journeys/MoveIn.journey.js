import {SOPS} from '../../dev/demo/reference/catalogue/Documents';
import {DEVICES, FRIDGES, PLANS} from '../../dev/demo/reference/catalogue/Equipment';
import {NURSES, STAFF} from '../../dev/demo/reference/catalogue/Staff';
import {LOTS, SERIES, TESTS} from '../../dev/demo/reference/catalogue/Tests';
import {csvLines} from '../../js/utilities/Csv';
import {countTaps} from './support/Effort';
import {expect, test} from './support/Journey';
import {card, goHome, pick, setUpLab, shown, tap} from './support/Steps';

const MOST_TAPS = 100;

const PEOPLE = [...STAFF, ...NURSES];
const mayRun = (person, one) => person.section === one.section;

/** A CSV file from `{heading: key or function}`. */
function sheet(items, columns) {
  const rowOf = (item) => Object.values(columns).map((cell) => (typeof cell === 'string' ? item[cell] : cell(item)));
  return {name: 'List.csv', mime: 'text/csv', bytes: csvLines([Object.keys(columns), ...items.map(rowOf)])};
}

const SHEETS = {
  staff: sheet(PEOPLE, {'Full name': 'name', Position: 'jobTitle', Department: 'section'}),
  documents: sheet(SOPS, {
    'Doc No': 'code',
    Title: 'title',
    Type: () => 'SOP',
    Rev: 'version',
    Effective: () => '15.06.2025',
    Clause: 'clause',
    Section: 'section',
  }),
  devices: sheet(DEVICES, {
    'Asset no': 'assetNo',
    Name: 'name',
    Model: 'model',
    Location: 'location',
    Section: 'section',
    Group: ({isPoct}) => (isPoct ? 'Ward glucose meters' : ''),
    POCT: ({isPoct}) => (isPoct ? 'Y' : 'N'),
  }),
  tests: sheet(TESTS, {Test: 'name', Method: 'method', Units: 'unit', Analyser: 'assetNo', Section: 'section'}),
  limits: sheet(FRIDGES, {Fridge: 'location', 'Range (°C)': ({min, max}) => `${min} to ${max}`, Section: 'section'}),
  plans: sheet(PLANS, {'Asset no': 'assetNo', Task: 'title', 'How often': 'frequency', Steps: 'steps'}),
  targets: sheet(SERIES, {
    Instrument: 'assetNo',
    Analyte: 'analyte',
    Test: 'test',
    Units: 'unit',
    Level: 'level',
    Lot: 'lot',
    Mean: 'targetMean',
    SD: 'targetSd',
  }),
  lots: sheet(LOTS, {Item: 'name', Lot: 'lot', Expiry: () => '07/2049', Test: 'test', 'Stored in': 'storage'}),
  matrix: sheet(PEOPLE, {
    Name: 'name',
    ...Object.fromEntries(TESTS.map((one) => [one.name, (person) => (mayRun(person, one) ? '✓' : '')])),
  }),
};

test('Effort: move in', async ({page, phone}) => {
  test.slow();
  await setUpLab(page, phone);
  const effort = await countTaps(page, phone);

  async function bringIn(file, {inColumns, inPreview} = {}) {
    await effort.chooseFile(file, () => tap(page, 'Choose a file'));
    await inColumns?.();
    await tap(page, 'Preview');
    await inPreview?.();
    await expect(page.getByRole('group', {name: 'Rejected: 0'})).toBeVisible();
    await tap(page, /^Import \d+ rows$/);
    await expect(shown(page, 'Import finished')).toBeVisible();
  }
  const next = () => tap(page, /^Next: /);

  await tap(page, 'Move in from spreadsheets');
  await bringIn(SHEETS.staff, {inPreview: () => tap(page, 'Create all 5')});
  await next();

  await bringIn(SHEETS.documents);
  await card(page, 'Add many files').click();
  const files = SOPS.map(({code, version}) => ({
    name: `${code} v${version}.pdf`,
    mime: 'application/pdf',
    bytes: code,
  }));
  await effort.chooseFile(files, () => tap(page, 'Choose files'));
  await tap(page, 'Add the files');
  await expect(shown(page, 'Import finished')).toBeVisible({timeout: 0});

  await next();
  await bringIn(SHEETS.devices, {inPreview: () => tap(page, 'Create it')});

  for (const file of [SHEETS.tests, SHEETS.limits, SHEETS.plans, SHEETS.targets, SHEETS.lots]) {
    await next();
    await bringIn(file);
  }

  await next();
  await bringIn(SHEETS.matrix, {
    async inColumns() {
      await tap(page, 'Use Now');
      await pick(page, 'For every row: Authorized to', 'Perform tests');
      await pick(page, 'For every row: Granted by', 'Maya Okafor');
    },
  });
  await goHome(page, 'Workbench');

  test.info().annotations.push({type: 'taps', description: String(effort.taps)});
  expect(effort.taps).toBeLessThanOrEqual(MOST_TAPS);
  await expect(shown(page, 'First steps')).toBeHidden();
  const counts = await phone.sql('SELECT type, count(*) AS count FROM record GROUP BY type');
  expect(Object.fromEntries(counts.map(({type, count}) => [type, count]))).toMatchObject({
    'personnel.profile': 65,
    section: 5,
    device_group: 1,
    document: 180,
    equipment: 60,
    test_menu: 54,
    env_limit: 14,
    'maintenance.plan': 23,
    qc_series: 196,
    'reagent.lot': 54,
    'competency.authorization': PEOPLE.flatMap((person) => TESTS.filter((one) => mayRun(person, one))).length,
  });
  expect(await phone.sql('SELECT DISTINCT local_path FROM attachment')).toHaveLength(180);
});
