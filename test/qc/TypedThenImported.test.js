import {withNewRows} from '../../js/import/Edited';
import {RESULT} from '../../js/qc/Results';
import {commit, importLines, previewLines} from '../import/ImportLab';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';
import {addSeries} from './QcLab';

const DAY = '2027-03-04';

let lab;
let series;
beforeEach(async () => {
  lab = await openTestLab();
  series = await addSeries(lab, {analyte: 'Glucose', level: '1'});
});

async function type(value, time, runAt = time) {
  await moveClock(lab, DAY, time);
  return lab.records.add(RESULT, {series: series.id, value, occurredAt: at(DAY, runAt)});
}

async function preview(...runs) {
  await moveClock(lab, DAY, '18:00');
  return previewLines(lab, RESULT, [
    'Test,Level,Date and time,Result',
    ...runs.map((run) => `Glucose,1,${DAY} ${run}`),
  ]);
}

const FAILED = [{reason: 'controlFailed'}];

const timeOf = async ({id}) => (await lab.records.get(id)).occurredAt;
const rowsOf = (list) => list.map(({row}) => row.number);

test.each(['07:31:10', '07:40:20', '07:44:00'])('a result typed at 07:40 is the file’s run of %s', async (time) => {
  const {id} = await type('101.5', '07:40');
  const shown = await preview(`${time},101.50`);
  expect(shown).toMatchObject({
    entries: [],
    edited: [],
    typed: [{saved: {id}}],
    skipped: {'import.skipped.repeats': 1},
  });
});

test('a typed result answers for one run only, in this file and in the next', async () => {
  await type('101', '08:30', '07:30');
  const runs = ['07:31:10,101', '07:52:00,101'];
  const shown = await preview(...runs);
  expect([shown.typed, shown.entries].map(rowsOf)).toEqual([[2], [3]]);
  await commit(lab, shown);

  expect((await preview(...runs)).entries).toEqual([]);
  expect(rowsOf((await preview('07:30:00,101', '07:45:00,101')).entries)).toEqual([3]);
});

test('it hides no run of a second file, unless the first was undone', async () => {
  await type('101', '08:30');
  const batch = await commit(lab, await preview('05:00:00,99', '07:31:10,101'));
  expect((await preview('07:52:00,101')).entries).toHaveLength(1);
  expect((await preview('07:31,101')).entries).toEqual([]);

  await lab.imports.undo(batch, 'Wrong analyser');
  expect(await lab.records.count({of: RESULT})).toBe(1);
  expect((await preview('07:52:00,101')).entries).toEqual([]);
});

test.each([
  ['after it was typed', '08:05:00,101'],
  ['hours before', '04:00:00,101'],
  ['with another value', '07:35:00,101.1'],
])('a run %s is another run', async (when, run) => {
  await type('101', '07:40');
  expect(await preview(run)).toMatchObject({entries: [{}], typed: []});
});

test('an imported result stands for no other time', async () => {
  await commit(lab, await preview('07:31:10,101'));
  expect((await preview('07:36:00,101')).entries).toHaveLength(1);
});

test('the user can say that it is another run', async () => {
  await type('101', '07:40');
  const {mapping, typed} = await preview('07:40:20,101');
  const shown = await lab.imports.preview(withNewRows(mapping, [typed[0].row], true));
  await type('99', '18:05');
  await commit(lab, shown);
  expect(await lab.records.count({of: RESULT})).toBe(3);
});

test('a pass typed after a later failure takes its true time, until the import is undone', async () => {
  const pass = await type('101', '08:30');
  await moveClock(lab, DAY, '18:00');
  const shown = await previewLines(lab, RESULT, [
    'Test,Level,Date and time,Result,Action taken',
    `Glucose,1,${DAY} 07:30,101,`,
    `Glucose,1,${DAY} 08:00,120,Recalibrated`,
  ]);
  const batch = await commit(lab, shown);
  expect(await lab.standing.of(series.id)).toMatchObject([{reason: 'controlFailed'}]);
  expect(await timeOf(pass)).toBe(at(DAY, '07:30'));

  await lab.imports.undo(batch, 'Wrong analyser');
  expect([await lab.standing.of(series.id), await timeOf(pass)]).toEqual([[], at(DAY, '08:30')]);
});

test('a file with no new row still puts a typed pass and failure in order, and their history says so', async () => {
  await moveClock(lab, DAY, '08:05');
  await lab.records.add(RESULT, {series: series.id, value: '107', action: 'Recalibrated'});
  const {id} = await type('103', '08:30');
  expect(await lab.standing.of(series.id)).toEqual([]);

  const batch = await commit(lab, await preview('07:30,103', '08:00,107'));

  expect([batch.values.added, await lab.records.count({of: RESULT})]).toEqual(['0', 2]);
  expect(await lab.standing.of(series.id)).toMatchObject([{reason: 'controlFailed'}]);
  expect((await lab.history.ofRecord(id))[0]).toMatchObject({reason: expect.stringMatching(/analyser’s file/)});
});

async function typeFailure(time) {
  await moveClock(lab, DAY, time);
  return lab.records.add(RESULT, {series: series.id, value: '120', action: 'Recalibrated'});
}

test('a pass and a later failure that were both typed late, in their true order, stay in it', async () => {
  const pass = await type('101', '08:30');
  await typeFailure('08:31');
  const shown = await preview('07:30,101', '07:45,120');
  await commit(lab, shown);

  expect(await lab.standing.of(series.id)).toMatchObject(FAILED);
  expect([shown.moved, await timeOf(pass)]).toEqual([[], at(DAY, '08:30')]);
});

test('the preview says which result will move, and judges the new rows in the order that results', async () => {
  const {id} = await type('105', '08:30');
  const shown = await preview('07:30,105', '07:45,104.5', '08:00,100');
  expect(shown.moved).toMatchObject([{id, occurredAt: at(DAY, '07:30')}]);
  expect(shown.entries.map(({record}) => record.values.accepted)).toEqual([false, true]);
  expect(await timeOf({id})).toBe(at(DAY, '08:30'));

  await commit(lab, shown);
  const saved = await lab.records.find({of: RESULT, oldestFirst: true});
  expect(saved.map(({values}) => values.accepted)).toEqual([true, false, true]);
  expect(await lab.history.ofRecord(saved[1].id)).toHaveLength(1);
});

test('a row that is added as another run moves nothing', async () => {
  await typeFailure('08:05');
  const pass = await type('101', '08:30');
  const {mapping, typed} = await preview('07:30,101');
  const shown = await lab.imports.preview(withNewRows(mapping, [typed[0].row], true));
  await commit(lab, shown);
  expect([shown.moved, await timeOf(pass)]).toEqual([[], at(DAY, '08:30')]);
});

test('a time that one file gave puts a result in order among the next file’s', async () => {
  await type('101', '08:30');
  await commit(lab, await preview('05:00,99', '07:30,101'));
  await commit(lab, await preview('08:00,120'));
  expect(await lab.standing.of(series.id)).toMatchObject(FAILED);
});

test('it does not, once the result has been corrected to another day', async () => {
  const pass = await type('101', '08:30');
  await commit(lab, await preview('05:00,99', '07:30,101'));
  await lab.records.update(pass.id, {occurredAt: at('2027-03-03')}, SLIP);
  expect((await preview('07:00,99')).moved).toEqual([]);
});

test('a result keeps the file’s time until every import that gives it is undone', async () => {
  const pass = await type('101', '08:30');
  const first = await commit(lab, await preview('07:30,101', '07:45,99'));
  const second = await commit(lab, await preview('07:30,101', '07:45,99', '08:00,120'));

  await lab.imports.undo(first, 'Imported twice');
  expect(await lab.standing.of(series.id)).toMatchObject(FAILED);
  await lab.imports.undo(second, 'Wrong analyser');
  expect(await timeOf(pass)).toBe(at(DAY, '08:30'));
});

test('an undo leaves a result that has been given another time, or deleted, since', async () => {
  const [retimed, deleted] = [await type('101', '08:30'), await type('102', '08:35')];
  const batch = await commit(lab, await preview('07:30,101', '07:35,102', '08:00,120'));
  await lab.records.update(retimed.id, {occurredAt: at(DAY, '07:00')}, SLIP);
  await lab.records.remove(deleted.id, SLIP.reason);
  await lab.imports.undo(batch, 'Wrong analyser');
  expect(await lab.records.find({of: RESULT})).toMatchObject([{id: retimed.id, occurredAt: at(DAY, '07:00')}]);
});

describe('across the end of a signed month', () => {
  const [MARCH, APRIL] = ['2027-03-01', '2027-04-01'];
  const sheetOf = (month) => lab.monthEnd.sheet({log: 'qc', month});
  const areSigned = async () => [(await sheetOf(MARCH)).isSigned, (await sheetOf(APRIL)).isSigned];
  const signBoth = async () => lab.monthEnd.sign([await sheetOf(MARCH), await sheetOf(APRIL)], {comment: 'Seen'});
  const importRun = (run) => importLines(lab, RESULT, ['Test,Level,Date and time,Result', `Glucose,1,${run}`]);

  let pass;
  beforeEach(async () => {
    await moveClock(lab, '2027-03-31', '23:50');
    await lab.records.add(RESULT, {series: series.id, value: '120', action: 'Recalibrated'});
    await moveClock(lab, APRIL, '00:20');
    await lab.records.update(series.id, {targetMean: '101'});
    pass = await lab.records.add(RESULT, {series: series.id, value: '101'});
    await moveClock(lab, '2027-05-02');
    await signBoth();
  });

  test('a move and its undo each reopen both sheets, and the result has its day’s target', async () => {
    const batch = await importRun('2027-03-31 23:30,101');
    expect(await areSigned()).toEqual([false, false]);
    expect(await lab.records.get(pass.id)).toMatchObject({day: '2027-03-31', values: {mean: '100'}});
    expect(await lab.signOffs.changes((await sheetOf(APRIL)).record.id)).toMatchObject({count: 1});

    await signBoth();
    await lab.imports.undo(batch, 'Wrong analyser');
    expect(await areSigned()).toEqual([false, false]);
    expect(await lab.records.get(pass.id)).toMatchObject({day: APRIL, values: {mean: '101'}});
  });

  test('a file that moves nothing reopens nothing', async () => {
    await importRun('2027-04-01 00:05,101');
    expect(await areSigned()).toEqual([true, true]);
  });
});
