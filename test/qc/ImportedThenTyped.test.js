import {RESULT} from '../../js/qc/Results';
import {importLines} from '../import/ImportLab';
import {at, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {addSeries} from './QcLab';

const DAY = '2027-03-04';
const FAILED = [{reason: 'controlFailed'}];
const ASKED = {value: 'qc.import.typedAgain'};

let lab;
let series;
beforeEach(async () => {
  lab = await openTestLab();
  series = await addSeries(lab, {analyte: 'Glucose', level: '1'});
  await moveClock(lab, DAY, '08:10');
});

const importRuns = (...runs) =>
  importLines(lab, RESULT, [
    'Test,Level,Date and time,Result,Action taken',
    ...runs.map((run) => `Glucose,1,${DAY} ${run}`),
  ]);
const importPassThenFailure = () => importRuns('07:30,103.0,', '08:00,107,Recalibrated');
const type = (value, more) => lab.records.add(RESULT, {series: series.id, value, ...more});

test.each(['08:30', '17:00'])('an imported pass that is typed again at %s clears no later failure', async (time) => {
  await importPassThenFailure();
  await moveClock(lab, DAY, time);
  expect(await problemsOf(type('103'))).toEqual(ASKED);
  expect(await lab.standing.of(series.id)).toMatchObject(FAILED);
});

test('nor one that was typed, on another lot of the control', async () => {
  await importRuns('07:30,103,');
  const next = await addSeries(lab, {analyte: 'Glucose', level: '1', lot: 'Next'});
  await type('107', {series: next.id, action: 'Recalibrated'});
  expect(await problemsOf(type('103'))).toEqual(ASKED);
});

test('one tap says that it is a new run, which clears the failure and can be edited', async () => {
  await importPassThenFailure();
  const [{field, value}] = (await lab.records.preview(RESULT, {series: series.id, value: '103'})).problems.value.offers;
  const {id} = await type('103', {[field]: value});
  await lab.records.update(id, {note: 'Fresh vial'});
  expect(await lab.standing.of(series.id)).toEqual([]);
});

test('a result that is corrected to the imported value is asked about too', async () => {
  await importPassThenFailure();
  const {id} = await type('102');
  expect(await problemsOf(lab.records.update(id, {value: '103'}, SLIP))).toEqual(ASKED);
});

test('nothing is asked with no failure to clear, of a file’s own repeat, or on the next day', async () => {
  await importRuns('07:00,103,');
  await type('103');
  await moveClock(lab, DAY, '09:10');
  await importRuns('08:30,107,Recalibrated');
  await importRuns('08:45,103,', '09:00,93,Recalibrated');
  await lab.records.update((await lab.records.latest({of: RESULT})).id, {problemCorrected: true});
  await moveClock(lab, '2027-03-05');
  await type('103');
  expect([await lab.records.count({of: RESULT}), await lab.standing.of(series.id)]).toEqual([6, []]);
});

describe('with the failure still to come in a later file', () => {
  beforeEach(async () => {
    await importRuns('07:30,103,');
    await moveClock(lab, DAY, '08:30');
    await type('103');
    await moveClock(lab, DAY, '18:00');
  });

  test('the pass that was typed again goes back beside its run, until that file is undone', async () => {
    const batch = await importPassThenFailure();
    expect(await lab.standing.of(series.id)).toMatchObject(FAILED);
    await lab.imports.undo(batch, 'Wrong analyser');
    expect((await lab.records.latest({of: RESULT})).occurredAt).toBe(at(DAY, '08:30'));
  });

  test('it is the repeat, if the file has one with its value', async () => {
    await importRuns('07:30,103,', '08:00,107,Recalibrated', '08:25,103,');
    await importRuns('08:05,100,', '08:10,107,Recalibrated');
    expect([await lab.records.count({of: RESULT}), await lab.standing.of(series.id)]).toEqual([5, []]);
  });
});
