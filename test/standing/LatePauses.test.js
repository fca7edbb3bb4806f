import {typeOf} from '../../js/records/definitions/Definitions';
import {inputOf} from '../../js/records/definitions/Values';
import {pausesUnder} from '../../js/schedules/CycleChanges';
import {CO2_ITEMS, co2Answers} from '../checklists/ChecklistLab';
import {importLines} from '../import/ImportLab';
import {at, moveClock} from '../support/TestLab';
import {openBench, signSheet} from './Bench';

const DAILY_WORK = {
  'iqc.quantitative': ['missedQc', async ({level1}) => ({series: level1.id, value: '100'})],
  environment: ['missedReadings', async ({add}) => ({limit: (await add('env_limit')).id})],
  'maintenance.performed': [
    'missedMaintenance',
    async ({log, meter}) => ({device: meter.id, plan: (await log('maintenance.plan', {frequency: 'daily'})).id}),
  ],
  'safety.routine_check': [
    'missedChecks',
    async ({add}) => ({
      checklist: (await add('checklist', {frequency: 'daily', items: CO2_ITEMS})).id,
      answers: co2Answers('5'),
    }),
  ],
};

describe.each(Object.keys(DAILY_WORK))('%s', (recordType) => {
  const [check, setUp] = DAILY_WORK[recordType];

  async function openLog() {
    const bench = await openBench();
    const {values} = await bench.add(recordType, await setUp(bench));
    return {
      ...bench,
      sourceId: values.series ?? values.limit ?? values.plan ?? values.checklist,
      shown: (period = {}) =>
        bench.lab.inspector.read((scope) => pausesUnder(scope, typeOf(recordType).clauseRefs[0], period)),
      pause: (from, resumesOn) => bench.add('cycle.pause', {recordType, from, resumesOn}),
      missed: async () => (await bench.findings(check)).map(({detail}) => detail.split(' · ').at(-1)),
    };
  }

  test('a back-dated pause clears what is due, and the missed days stay until their sheet is signed', async () => {
    const {lab, pause, missed, findings} = await openLog();
    await moveClock(lab, '2026-03-06');
    await pause('2026-03-03');
    expect((await lab.schedules.overdue()).filter(({type}) => type === recordType)).toEqual([]);

    await moveClock(lab, '2026-04-01');
    expect(await missed()).toEqual(['3 days from 3 Mar to 5 Mar 2026']);
    const [{review}] = await findings(check);
    expect((await lab.inspector.monthEnd.sheet(review)).contents.exceptions).toMatchObject([
      {days: ['2026-03-03', '2026-03-04', '2026-03-05']},
    ]);
    await signSheet(lab, review);
    expect(await missed()).toEqual([]);
  });

  test.each([
    ['ended', {endedOn: '2026-03-02'}, '2026-03-05'],
    ['closed', {closedDays: ['tue', 'wed'], appliesFrom: '2026-03-02'}, '2026-03-04'],
    ['closed', {closedDays: ['tue']}, '2026-03-03'],
  ])('missed days that are %s afterwards by %j leave a note for inspectors', async (change, edit, to) => {
    const {lab, sourceId, shown} = await openLog();
    await moveClock(lab, '2026-03-06');
    await lab.records.update(sourceId, edit, {reason: 'Forgotten'});
    const notes = await shown({from: to});
    expect(notes).toMatchObject([{createdDay: '2026-03-06', values: {change, from: '2026-03-03', to}}]);
    expect(await shown({from: '2026-03-06'})).toEqual([]);
    await expect(lab.records.remove(notes[0].id, 'Untidy')).rejects.toThrow();
  });

  test('a change from today, or one that reaches only days with entries, leaves none', async () => {
    const {lab, sourceId, shown} = await openLog();
    await moveClock(lab, '2026-03-03');
    await lab.records.update(sourceId, {closedDays: ['mon'], appliesFrom: '2026-03-02'});
    await moveClock(lab, '2026-03-06');
    await lab.records.update(sourceId, {closedDays: ['wed']});
    await lab.records.update(sourceId, {endedOn: '2026-03-06'});
    expect(await shown()).toEqual([]);
  });

  test('a pause entered in time excuses its days, but not those that it is stretched over later', async () => {
    const {lab, pause, missed} = await openLog();
    const {id} = await pause('2026-03-04', '2026-03-08');
    await moveClock(lab, '2026-03-10');
    expect(await missed()).toEqual(['3 days from 3 Mar to 9 Mar 2026']);

    await lab.records.update(id, {from: '2026-03-03', resumesOn: null}, {reason: 'Closed for longer'});
    await moveClock(lab, '2026-03-20');
    await lab.records.update(id, {resumesOn: '2026-03-20'});
    expect(await missed()).toEqual(['3 days from 3 Mar to 9 Mar 2026']);
  });
});

test('an inspector finds each pause under the clause of its work, in the periods that it reaches', async () => {
  const {lab, add} = await openBench();
  const pause = (recordType) => add('cycle.pause', {recordType, from: '2026-02-10', resumesOn: '2026-03-01'});
  const [qc, review] = [await pause('iqc.quantitative'), await pause('management_review.review')];
  const under = async (clause, period) =>
    (await lab.inspector.read((scope) => pausesUnder(scope, clause, period))).map(({id}) => id);

  expect([await under('7.3', {}), await under('8.9', {from: '2026-02-28'})]).toEqual([[qc.id], [review.id]]);
  expect([await under('7.3', {from: '2026-03-01'}), await under('7.3', {to: '2026-02-09'})]).toEqual([[], []]);
  expect(await under('6.3', {})).toEqual([]);
});

test('ending a finished lot late leaves no note where the next took over, but a longer interval does', async () => {
  const {lab, add, level1, findings} = await openBench({meter: {isPoct: false}});
  await add('iqc.quantitative', {series: level1.id, value: '100'});
  await moveClock(lab, '2026-03-03');
  const next = await add('qc_series', {...inputOf(level1), lot: 'Next'});
  await add('iqc.quantitative', {series: next.id, value: '100'});
  await moveClock(lab, '2026-03-09');
  const missed = await findings('missedQc');
  const notes = async () => (await lab.records.find({of: 'late_change'})).map(({values}) => values);

  await lab.records.update(level1.id, {endedOn: '2026-03-03'});
  expect(await notes()).toEqual([]);
  expect(await findings('missedQc')).toHaveLength(missed.length);

  await lab.records.update(next.id, {cycleDays: 30, appliesFrom: '2026-03-03'});
  expect(await notes()).toMatchObject([{change: 'interval', from: '2026-03-04', to: '2026-03-08'}]);
});

test.each(['cycle.end', 'cycle.length'])('an inspector also finds a %s in its period', async (type) => {
  const {lab, add} = await openBench();
  const {id} = await add(type, {recordType: 'management_review.review'});
  const under = (period) => lab.inspector.read((scope) => pausesUnder(scope, '8.9', period));
  expect([await under({to: '2026-03-02'}), await under({to: '2026-03-01'})]).toMatchObject([[{id}], []]);
});

test.each(['maintIntervalDays', 'calibIntervalDays', 'qcCycleDays'])(
  'a device’s %s, changed afterwards, leaves a note only if it grew',
  async (key) => {
    const {lab, add} = await openBench();
    const lastDone = {lastMaintDate: '2026-03-02', lastCalibDate: '2026-03-02'};
    const {id} = await add('equipment', {isPoct: true, ...lastDone, [key]: 3});
    const series = await add('qc_series', {device: id, cycleDays: 90});
    await add('iqc.quantitative', {series: series.id, value: '100'});
    await moveClock(lab, '2026-03-12');
    const notesAfter = async (days) => {
      await lab.records.update(id, {[key]: days, appliesFrom: '2026-03-02'});
      return lab.records.find({of: 'late_change'});
    };
    expect([await notesAfter(2), await notesAfter(90)]).toMatchObject([[], [{values: {change: 'interval'}}]]);
  },
);

describe.each([
  [
    'a plan',
    'maintenance.plan',
    {frequency: 'weekly'},
    ({id, values}) => ['maintenance.performed', {device: values.device, plan: id}],
  ],
  ['a checklist', 'checklist', {frequency: 'weekly'}, ({id}) => ['safety.routine_check', {checklist: id}]],
  ['a control', 'qc_series', {cycleDays: 7}, ({id}) => ['iqc.quantitative', {series: id, value: '100'}]],
  ['a panel', 'qc_panel', {due: 'cycle', cycleDays: 7}, ({id}) => ['iqc.panel', {panel: id}]],
])('%s that is due weekly, and is changed late', (_, type, weekly, entryFor) => {
  test.each([
    ['leaves no note if it had not fallen due', '2026-03-09', {endedOn: '2026-03-04'}, []],
    ['leaves none for closing a day on which it was not due', '2026-03-11', {closedDays: ['sun']}, []],
    [
      'has a note from the day it fell due',
      '2026-03-12',
      {endedOn: '2026-03-04'},
      [{from: '2026-03-09', to: '2026-03-11'}],
    ],
  ])('%s', async (title, today, edit, notes) => {
    const {lab, add} = await openBench();
    const source = await add(type, weekly);
    await add(...entryFor(source));
    await moveClock(lab, today);
    await lab.records.update(source.id, edit, {reason: 'Forgotten'});
    expect((await lab.records.find({of: 'late_change'})).map(({values}) => values)).toMatchObject(notes);
  });
});

test.each([
  [{calibIntervalDays: 400, appliesFrom: '2026-03-02'}, '2026-03-08', []],
  [{calibIntervalDays: 400, appliesFrom: '2026-03-02'}, '2026-03-20', [{change: 'interval', from: '2026-03-11'}]],
  [{lastCalibDate: '2026-03-15'}, '2026-03-20', [{change: 'interval', from: '2026-03-15', to: '2026-03-19'}]],
  [{inServiceOn: '2026-03-18'}, '2026-03-20', [{change: 'started', from: '2026-03-11', to: '2026-03-17'}]],
])('a device’s %j, entered on %s, leaves a note only of the days that were overdue', async (edit, today, notes) => {
  const {lab, add} = await openBench();
  const {id} = await add('equipment', {calibIntervalDays: 365, lastCalibDate: '2025-03-10'});
  await moveClock(lab, today);
  await lab.records.update(id, edit);
  expect((await lab.records.find({of: 'late_change'})).map(({values}) => values)).toMatchObject(notes);
});

describe('an outage that is entered late', () => {
  const FAULT = ['equipment_event.fault', {takenOutOfService: true}];
  const notesIn = async (lab) => (await lab.records.find({of: 'late_change'})).map(({values}) => values);

  test.each([FAULT, ['equipment_event.retirement', {}]])(
    'leaves a note of the missed QC that a %s takes away',
    async (type, values) => {
      const {lab, log, findings} = await openBench();
      await moveClock(lab, '2026-03-09');
      await log(type, {...values, occurredAt: at('2026-03-05')});
      expect(await findings('missedQc')).toMatchObject([{title: 'QC was missed on 2 days'}]);
      expect(await notesIn(lab)).toEqual([
        {cycleName: 'Meter', recordType: 'iqc.quantitative', change: 'outage', from: '2026-03-05', to: '2026-03-08'},
      ]);
    },
  );

  test.each([
    ['2026-03-05', [{change: 'outage', from: '2026-03-05', to: '2026-03-08'}]],
    ['2026-02-05', []],
  ])('leaves one when imported, unless it is history from before the device was set up: %s', async (day, notes) => {
    const {lab} = await openBench({meter: {assetNo: 'EQ-1'}});
    await moveClock(lab, '2026-03-09');
    await importLines(lab, FAULT[0], [
      'Equipment,Date and time,Description,Taken out of service',
      `EQ-1,${day} 08:00,No display,Yes`,
      `EQ-1,${day} 09:00,Cracked case,Yes`,
    ]);
    expect(await notesIn(lab)).toMatchObject(notes);
  });

  test('leaves one too when its return is put later, and none for a fault that stopped nothing', async () => {
    const {lab, log} = await openBench();
    await log(...FAULT);
    const back = await log('equipment_event.return_to_service');
    await moveClock(lab, '2026-03-09');
    await log('equipment_event.fault', {takenOutOfService: false, occurredAt: at('2026-03-08')});
    expect(await notesIn(lab)).toEqual([]);

    await lab.records.update(back.id, {occurredAt: at('2026-03-06')}, {reason: 'Wrong day'});
    expect(await notesIn(lab)).toMatchObject([{change: 'outage', from: '2026-03-03', to: '2026-03-05'}]);
  });
});
