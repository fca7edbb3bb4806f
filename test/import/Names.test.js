import {CREATE, LEAVE_BLANK, SKIP} from '../../js/import/Names';
import {openTestLab} from '../support/TestLab';
import {answering, commit, importLines, previewLines, reasonsIn, valuesOf} from './ImportLab';

const STAFF = [
  'Full name,Position,Section',
  'Jun Tan,Technologist,Chemistry',
  'Ana Ruiz,Nurse, chemistry',
  'maya okafor,Quality manager,',
];
const activeNames = (lab) =>
  lab.store
    .getState()
    .operators.filter(({active}) => active)
    .map(({name}) => name);
const importStaff = async (lab) =>
  commit(lab, await answering(lab, await previewLines(lab, 'personnel.profile', STAFF), CREATE));

async function labWithTwins() {
  const lab = await openTestLab();
  await importLines(lab, 'equipment', ['Asset no,Name', 'CH-1,Analyser', 'CH-2,Analyser', 'CF-1,Centrifuge']);
  return {lab, ids: (await lab.records.find({of: 'equipment', oldestFirst: true})).map(({id}) => id)};
}

const PLANS = [
  'Equipment,Task,Frequency',
  'ch-2,Clean,daily',
  'CENTRIFUGE,Oil,Annual',
  'Analyser,Flush,Weekly',
  'analyser,Lamp,Monthly',
];

test('a link is found by code or name, and one that fits two waits for a choice that serves all its rows', async () => {
  const {lab, ids} = await labWithTwins();
  const preview = await previewLines(lab, 'maintenance.plan', PLANS);
  expect(reasonsIn(preview)).toEqual({4: 'Equipment: “Analyser” could be any of 2.', 5: expect.any(String)});
  expect(preview.questions).toMatchObject([{choices: [SKIP], candidates: [{value: ids[0]}, {value: ids[1]}]}]);

  await commit(lab, await answering(lab, preview, ids[0]));
  expect((await valuesOf(lab, 'maintenance.plan')).map(({device}) => ids.indexOf(device))).toEqual([1, 2, 0, 0]);
});

test('an unknown name can be left blank, or its rows skipped', async () => {
  const lab = await openTestLab();
  const preview = await previewLines(lab, 'test_menu', ['Test,SOP', 'Urea,SOP-9', 'Sodium,']);
  expect(reasonsIn(await answering(lab, preview, SKIP))).toEqual({2: expect.stringContaining('document code “SOP-9”')});

  await commit(lab, await answering(lab, preview, LEAVE_BLANK));
  expect((await valuesOf(lab, 'test_menu')).map(({name, sop}) => [name, sop])).toEqual([
    ['Urea', undefined],
    ['Sodium', undefined],
  ]);
});

test('a staff list brings operators, profiles and sections, none of them before it is confirmed', async () => {
  const lab = await openTestLab();
  const audited = () => lab.database.sql('SELECT count(*) AS count FROM audit');
  const before = await audited();
  const preview = await answering(lab, await previewLines(lab, 'personnel.profile', STAFF), CREATE);
  expect(preview.created.map(({name}) => name).sort()).toEqual(['Ana Ruiz', 'Chemistry', 'Jun Tan']);
  expect(await audited()).toEqual(before);
  expect(await lab.database.sql('SELECT name FROM operator')).toHaveLength(1);

  await commit(lab, preview);
  const profiles = await lab.records.find({of: 'personnel.profile', oldestFirst: true});
  expect(profiles.map(({links}) => [links.person.name, links.person.role, links.section?.values.name])).toEqual([
    ['Jun Tan', 'technologist', 'Chemistry'],
    ['Ana Ruiz', 'other', 'Chemistry'],
    ['Maya Okafor', expect.any(String), undefined],
  ]);
  expect((await importStaff(lab)).values.added).toBe('0');
});

test('a rejected row creates nothing', async () => {
  const lab = await openTestLab();
  const lines = ['Name,Section,Start date,Left on', 'Jun Tan,Stores,2025-05-01,2024-01-01', 'Ana Ruiz,,,'];
  await commit(lab, await answering(lab, await previewLines(lab, 'personnel.profile', lines), CREATE));

  expect(activeNames(lab)).toEqual(['Ana Ruiz', 'Maya Okafor']);
  expect(await valuesOf(lab, 'section')).toEqual([]);
});

test('undoing takes back what was created, unless it is in use since, and the file can be imported again', async () => {
  const lab = await openTestLab();
  await lab.imports.undo(await importStaff(lab), 'Wrong list');
  expect(activeNames(lab)).toEqual(['Maya Okafor']);
  expect(await lab.records.count({of: ['section', 'personnel']})).toBe(0);

  const again = await importStaff(lab);
  expect(activeNames(lab)).toEqual(['Ana Ruiz', 'Jun Tan', 'Maya Okafor']);
  await importLines(lab, 'equipment', ['Asset no,Name,Section', 'A1,Balance,Chemistry']);
  await importLines(lab, 'training.safety', ['Name,Course,Date', 'Jun Tan,Fire,2026-02-01']);
  await lab.imports.undo(again, 'Wrong list');
  expect(activeNames(lab)).toEqual(['Jun Tan', 'Maya Okafor']);
  expect(await lab.records.count({of: 'section'})).toBe(1);
});

test('several attendees in one cell get a record each, and a comma in a name parts nothing', async () => {
  const lab = await openTestLab();
  await lab.operators.save({name: 'Tan, Jun'});
  await importLines(lab, 'training.safety', ['Attendees,Topic,Date', '"Tan, Jun; Maya Okafor",Fire,2026-02-01']);

  const records = await lab.records.find({of: 'training', oldestFirst: true});
  expect(records.map(({links}) => links.person.name)).toEqual(['Tan, Jun', 'Maya Okafor']);
});

test('a required column that the file lacks is given once, and no date is made up', async () => {
  const {lab, ids} = await labWithTwins();
  const log = ['Date,Work', '2026-02-01,Oiled', '2026-02-08,Oiled'];
  await expect(previewLines(lab, 'maintenance', log)).rejects.toMatchObject({params: {field: 'Asset number'}});
  await importLines(lab, 'maintenance', log, {given: {device: ids[2]}});
  expect(await valuesOf(lab, 'maintenance')).toMatchObject([{device: ids[2]}, {device: ids[2]}]);

  await expect(previewLines(lab, 'safety.disinfection', ['Area,Method', 'Bench,Wipe'])).rejects.toMatchObject({
    key: 'import.refused.valueNeeded',
  });
  await importLines(lab, 'reagent.lot', ['Item,Lot,Expiry', 'Stain,7,2027-01-01']);
  expect((await valuesOf(lab, 'reagent.lot'))[0].receivedAt).toBeUndefined();
});

test.each([
  ['maintenance', ['Asset no,Date,Work', 'CF-1,2026-01-13,Oiled', 'cf-1,2026-01-13,oiled']],
  ['environment', ['Time,Location,Temp', '2026-01-13 08:00,Fridge,4.50', '2026-01-13 08:00,Fridge,4.5']],
  ['test_menu', ['Test,Specimen', 'Glucose,Serum', 'glucose,serum', 'Glucose,CSF']],
])('of two identical %s rows in one file, the second is a repeat', async (type, lines) => {
  const {lab} = await labWithTwins();
  await lab.records.add('env_limit', {location: 'Fridge', min: 2, max: 8});
  expect(reasonsIn(await previewLines(lab, type, lines))).toEqual({
    3: expect.stringContaining('repeats an earlier row'),
  });
});

test('a device is taken by its asset number where the file has its name too', async () => {
  const {lab, ids} = await labWithTwins();
  await importLines(lab, 'calibration', ['Equipment,Asset ID,Date,Outcome', 'Analyser,CH-2,2026-02-01,Passed']);
  expect(await valuesOf(lab, 'calibration')).toMatchObject([{device: ids[1], outcome: 'pass'}]);
});

test('one cell names all of a test’s devices, and a column of groups creates them', async () => {
  const {lab, ids} = await labWithTwins();
  await importLines(lab, 'test_menu', ['Test,Analysers', 'Glucose,CH-1; CH-2']);
  expect(await valuesOf(lab, 'test_menu')).toMatchObject([{device: ids[0], otherDevices: [ids[1]]}]);

  const meters = await previewLines(lab, 'equipment', ['Asset no,Name,Group', 'G1,Meter,Wards', 'G2,Meter,wards']);
  await commit(lab, await answering(lab, meters, CREATE));
  const [group] = await lab.records.find({of: 'device_group'});
  expect(await lab.records.count({of: 'equipment', linkedTo: group.id})).toBe(2);
});

test.each([
  ['maintenance.plan', ['Group,Task,Frequency', 'Wards,Clean,Weekly']],
  ['qc_series', ['Group,Analyte,Level,Lot,Mean,SD', 'Wards,Glucose,Low,7,3,0.2']],
])('a %s for a group reaches each member, only once, and can be undone', async (type, lines) => {
  const lab = await openTestLab();
  const meters = await previewLines(lab, 'equipment', ['Asset no,Name,Group', 'G1,Meter,Wards', 'G2,Meter,Wards']);
  await commit(lab, await answering(lab, meters, CREATE));

  const batch = await importLines(lab, type, lines);
  expect((await importLines(lab, type, lines)).values.added).toBe('0');
  expect(await valuesOf(lab, type)).toHaveLength(2);
  await lab.imports.undo(batch, 'Wrong list');
  expect(await valuesOf(lab, type)).toEqual([]);
});

test('a control result that is there already is a repeat, and is not judged against itself', async () => {
  const lab = await openTestLab();
  await importLines(lab, 'qc_series', ['Analyte,Level,Lot,Mean,SD', 'Urea,Low,7,100,2']);
  const results = ['Date,QC series,Result', '2026-03-05 08:00,Urea,105'];
  await importLines(lab, 'iqc.quantitative', results);

  expect(await previewLines(lab, 'iqc.quantitative', results)).toMatchObject({
    rows: [],
    skipped: {'import.skipped.repeats': 1},
  });
});
