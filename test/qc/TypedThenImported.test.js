import {withNewRows} from '../../js/import/Edited';
import {RESULT} from '../../js/qc/Results';
import {commit, previewLines} from '../import/ImportLab';
import {at, moveClock, openTestLab} from '../support/TestLab';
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
  const {id} = await type('101', '08:30');
  const timeOf = async () => new Date((await lab.records.get(id)).occurredAt);
  await moveClock(lab, DAY, '18:00');
  const shown = await previewLines(lab, RESULT, [
    'Test,Level,Date and time,Result,Action taken',
    `Glucose,1,${DAY} 07:30,101,`,
    `Glucose,1,${DAY} 08:00,120,Recalibrated`,
  ]);
  const batch = await commit(lab, shown);
  expect(await lab.standing.of(series.id)).toMatchObject([{reason: 'controlFailed'}]);
  expect(await timeOf()).toEqual(new Date(at(DAY, '07:30')));

  await lab.imports.undo(batch, 'Wrong analyser');
  expect([await lab.standing.of(series.id), await timeOf()]).toEqual([[], new Date(at(DAY, '08:30'))]);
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
