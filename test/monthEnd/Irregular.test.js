import {importLines} from '../import/ImportLab';
import {openBench} from '../standing/Bench';
import {at, moveClock, SLIP} from '../support/TestLab';

const MONTH = '2026-03-01';
const [EVE, LAST] = ['2026-03-30', '2026-03-31'];
const UNCLEAN = [{item: 'Clean', answer: 'No'}];

let bench, lab;
beforeEach(async () => {
  bench = await openBench({today: EVE});
  ({lab} = bench);
});

async function exceptionsOn(log) {
  await moveClock(lab, '2026-04-01');
  const sheet = (await lab.inspector.monthEnd.sheets(MONTH)).find(({kind}) => kind.log === log);
  return sheet.contents.exceptions;
}

// Each gives the type of a log's entries, what names their thing, and what makes one pass or fail.
const LOGS = {
  qc: async () => ['iqc.quantitative', {series: bench.level1.id}, {value: '100'}, {value: '120'}],
  maintenance: async () => [
    'maintenance.performed',
    {device: bench.meter.id, plan: (await bench.log('maintenance.plan', {frequency: 'daily'})).id},
    {outcome: 'done'},
    {outcome: 'problem_found'},
  ],
  routine_check: async () => [
    'safety.routine_check',
    {checklist: (await bench.add('checklist', {frequency: 'daily'})).id},
    {answers: [{item: 'Clean', answer: 'Yes'}]},
    {answers: UNCLEAN},
  ],
  environment: async () => ['environment', {limit: (await bench.add('env_limit')).id}, {value: '4'}, {value: '12'}],
};

describe.each(Object.keys(LOGS))('a sheet of %s', (log) => {
  let enter, pass, failure;
  beforeEach(async () => {
    const [type, about, ...verdicts] = await LOGS[log]();
    [pass, failure] = verdicts;
    enter = (values, day) => bench.add(type, {...about, ...values, occurredAt: at(day)});
    await enter(pass, EVE);
  });

  async function failThenPass() {
    await moveClock(lab, LAST);
    const failed = await enter(failure, LAST);
    await enter(pass, LAST);
    return failed;
  }

  test('shows a day that was filled by moving an earlier entry to it', async () => {
    const {id} = await enter(pass, EVE);
    await moveClock(lab, '2026-04-01');
    await lab.records.update(id, {occurredAt: at(LAST)}, SLIP);
    expect(await exceptionsOn(log)).toMatchObject([
      {reason: expect.stringMatching(/^(moved|corrected)/), days: [LAST]},
    ]);
  });

  test('shows a day that was filled in afterwards', async () => {
    await moveClock(lab, '2026-04-01');
    await enter(pass, LAST);
    expect(await exceptionsOn(log)).toEqual([{reason: expect.stringMatching(/^late/), days: [LAST], count: 1}]);
  });

  test('shows that a failure was deleted, and nothing of the record', async () => {
    await lab.records.remove((await failThenPass()).id, 'Not needed');
    expect(await exceptionsOn(log)).toEqual([{reason: 'failureGone', days: [LAST], count: 1}]);
  });

  test('shows that a failure was corrected to a pass', async () => {
    await lab.records.update((await failThenPass()).id, pass, SLIP);
    expect(await exceptionsOn(log)).toContainEqual({reason: 'failureGone', days: [LAST], count: 1});
  });

  test('shows nothing for a pass that was deleted, or a failure that only gained a note', async () => {
    await lab.records.remove((await enter(pass, EVE)).id, 'Entered twice');
    await lab.records.update((await failThenPass()).id, {action: 'Looked into'}, SLIP);
    expect((await exceptionsOn(log)).map(({reason}) => reason)).not.toContain('failureGone');
  });
});

test('a rejection that a wider target has judged away is shown', async () => {
  await bench.run('108');
  await bench.workUntil(LAST);
  await lab.judging.judgeAgain(await lab.records.update(bench.level1.id, {targetSd: '9'}, SLIP), SLIP.reason);
  expect(await exceptionsOn('qc')).toEqual([{reason: 'failureGone', days: [EVE], count: 1}]);
});

test('a file is not late, and its rejection is shown once whether it stands, is undone or is imported again', async () => {
  await moveClock(lab, '2026-04-01');
  const runs = [`Glucose,Level 1,${LAST} 08:00,120`, `Glucose,Level 1,${LAST} 09:00,100`];
  const importFile = () =>
    importLines(lab, 'iqc.quantitative', [
      'Test,Level,Date and time,Result',
      ...runs,
      `Glucose,Level 1,${LAST} 10:00,100`,
    ]);
  const reasons = async () => [...new Set((await exceptionsOn('qc')).map(({reason}) => reason))];

  const batch = await importFile();
  expect(await reasons()).toEqual(['rejected']);
  await lab.imports.undo(batch, 'Wrong file');
  expect(await reasons()).toEqual(['missedQc', 'failureGone']);
  await importFile();
  expect(await reasons()).toEqual(['rejected']);
});

test('a deleted failure gives a sheet to a device that would have had none', async () => {
  const {id} = await bench.log('calibration.calibration', {outcome: 'fail'});
  await lab.records.remove(id, 'Not needed');
  expect(await exceptionsOn('maintenance')).toEqual([{reason: 'failureGone', days: [EVE], count: 1}]);
});

test.each([
  ['shows a late calibration that takes away overdue days', '2025-03-29', [{reason: 'lateEntries', days: [EVE]}]],
  ['is not made for one that takes away none', '2025-06-01', []],
])('a device’s sheet %s', async (_, lastCalibDate, exceptions) => {
  const {id: device} = await bench.add('equipment', {calibIntervalDays: 365, lastCalibDate});
  await moveClock(lab, '2026-04-01');
  await bench.add('calibration.calibration', {device, outcome: 'pass', occurredAt: at(EVE)});
  const sheets = (await lab.monthEnd.sheets(MONTH)).filter(({thing}) => thing?.id === device);
  expect(sheets.flatMap(({contents}) => contents.exceptions)).toMatchObject(exceptions);
});
