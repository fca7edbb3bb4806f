import {chipOf} from '../../js/records/definitions/Describe';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {dueDates} from '../schedules/Bench';
import {moveClock} from '../support/TestLab';
import {openBench, signSheet, wordsOfFindings} from './Bench';

const hcg = (control, outcome) => ['iqc.qualitative', {analyte: 'hCG', control, outcome}];

test.each(['negative', null])('a failed positive control is not cleared by a pass of the %s one', async (other) => {
  const {log, poct, workbench, findings} = await openBench();
  await log(...hcg('positive', 'not_as_expected'));
  await log(...hcg(other, 'as_expected'));

  expect(await poct()).toEqual(['QC failed: hCG · Positive · Since 2 Mar 2026.']);
  expect(await workbench()).toEqual(['QC failed: hCG · Positive']);
  expect(await findings('rejectedQc')).toHaveLength(1);

  await log(...hcg('both', 'as_expected'));
  expect([await poct(), await workbench(), await findings('rejectedQc')]).toEqual([[], [], []]);
});

test('a failure that names no control needs both to pass', async () => {
  const {log, workbench} = await openBench();
  await log(...hcg(null, 'invalid'));
  await log(...hcg('negative', 'as_expected'));
  expect(await workbench()).toEqual(['QC failed: hCG · Positive']);
  await log(...hcg('positive', 'as_expected'));
  expect(await workbench()).toEqual([]);
});

test('a qualitative control of a POCT device falls due by its interval, until the lab ends it', async () => {
  const {lab, log, add, workUntil, poct} = await openBench();
  await log(...hcg('positive', 'as_expected'));
  await workUntil('2026-03-04');
  const [item] = await lab.schedules.overdue();
  expect([subjectNameOf(item), await poct()]).toEqual([
    'hCG · Positive · Meter',
    ['QC is overdue: hCG · Positive · Due 3 Mar 2026.'],
  ]);

  await add('cycle.end', {recordType: item.type, source: item.sourceId});
  expect([await lab.schedules.overdue(), await poct()]).toEqual([[], []]);
});

test('a level last run 40 days ago is named, whatever the other did today, and a new lot does not clear it', async () => {
  const {lab, addLevel, run, poct} = await openBench();
  const level2 = await addLevel('Level 2');
  await run('100', {series: level2.id});
  await moveClock(lab, '2026-04-11');
  await run();
  const stale = ['QC is overdue: Glucose · Level 2 · Due 3 Mar 2026.'];
  expect(await poct()).toEqual(stale);

  const next = await addLevel('Level 2');
  await lab.records.update(level2.id, {endedOn: '2026-04-11'});
  expect([await poct(), await dueDates(lab, {sourceId: next.id})]).toEqual([stale, ['2026-03-03']]);
});

test('a rejected level stays failed on a new lot until it passes, and those days stay a finding', async () => {
  const {lab, level1, addLevel, run, poct, workbench, findings} = await openBench();
  await run('107');
  const next = await addLevel('Level 1');
  await lab.records.update(level1.id, {endedOn: '2026-03-02'});
  await moveClock(lab, '2026-03-03');
  expect(await poct()).toEqual(['QC failed: Glucose · Level 1 · Since 2 Mar 2026.']);
  expect(await workbench()).toEqual(['QC failed: Glucose · Level 1']);
  expect(await lab.standing.of(next.id)).toMatchObject([{remedy: {params: {seriesIds: [next.id]}}}]);

  await run('100', {series: next.id});
  expect([await poct(), await workbench()]).toEqual([[], []]);
  const found = await findings('rejectedQc', 'failedQcDays');
  expect(wordsOfFindings(found)).toEqual(['A day ended with a control failed: Glucose · Level 1 · Meter · 2 Mar 2026']);
  await moveClock(lab, '2026-04-01');
  await signSheet(lab, (await findings('failedQcDays'))[0].review);
  expect(await findings('failedQcDays')).toEqual([]);
});

test('a pause excuses missed runs, but an old result does not make a meter ready', async () => {
  const {lab, add, poct, workbench, findings} = await openBench();
  await add('cycle.pause', {recordType: 'iqc.quantitative'});
  await moveClock(lab, '2026-04-01');

  expect(await poct()).toEqual(['QC is out of date: Glucose · Level 1 · Last run 2 Mar 2026.']);
  expect([await workbench(), await findings('missedQc')]).toEqual([[], []]);
});

test('QC that ran only on a backup analyser shows that one in red, and no QC for the usual one', async () => {
  const {lab, test: glucose, add, addLevel, run, audit} = await openBench();
  const backup = await add('equipment', {name: 'Backup', calibIntervalDays: 30, lastCalibDate: '2026-01-01'});
  const series = await addLevel('Level 1', {device: backup.id, test: glucose.id, lot: 'B1'});
  await moveClock(lab, '2026-03-03');
  await run('100', {series: series.id});

  expect(await audit('equipment')).toEqual(
    expect.arrayContaining(['Meter: In use', 'Backup: In use', 'Calibration is overdue: Overdue']),
  );
  const {sections} = await lab.verticalAudit.on(glucose.id, '2026-03-03');
  expect(sections.find(({id}) => id === 'qualityControl').lines).toMatchObject([
    {detail: expect.stringMatching(/^Backup · 100/), chip: {label: 'Accepted'}},
    {title: 'No QC on this day: Glucose · Level 1', detail: 'Meter', chip: {tone: 'problem'}},
  ]);
});

describe('lots', () => {
  const openLot = ({add, test: glucose}, values) =>
    add('reagent.lot', {
      name: 'Strips',
      lot: 'S1',
      test: glucose.id,
      accepted: 'accepted',
      openedOn: '2026-12-30',
      expiry: '2026-12-31',
      ...values,
    });

  test('QC run after the only open lot expired is a finding, but not while a fit one was open too', async () => {
    const bench = await openBench({today: '2026-12-30'});
    await openLot(bench);
    await bench.workUntil('2027-01-07');
    expect(await bench.workbench()).toEqual(['The lot has expired']);

    await bench.workUntil('2027-01-08');
    await openLot(bench, {lot: 'S2', openedOn: '2027-01-08', expiry: '2027-12-31'});
    expect(wordsOfFindings(await bench.findings('unfitLots'))).toEqual([
      'A lot was used after it expired: Strips · S1 · 7 days from 1 Jan to 7 Jan 2027',
    ]);
  });

  test('a lot is unfit while a report on it is open', async () => {
    const bench = await openBench({today: '2026-12-30'});
    const lot = await openLot(bench, {expiry: '2027-12-31'});
    const report = await bench.add('reagent.recall_or_adverse', {affectedLot: lot.id});
    await bench.workUntil('2027-01-01');
    expect(chipOf(await bench.lab.records.get(lot.id)).label).toBe('Recalled');
    expect(await bench.workbench()).toEqual(['A recall or adverse report is open']);

    await bench.lab.records.update(report.id, {closedOn: '2027-01-01'});
    expect([await bench.audit('reagents', '2026-12-31'), await bench.audit('reagents')]).toEqual([
      ['Strips · S1: Recalled'],
      ['Strips · S1: Accepted'],
    ]);
    expect(await bench.findings('unfitLots')).toMatchObject([{detail: 'Strips · S1 · 31 Dec 2026'}]);
  });

  test('a lot that was moved later is audited in the fridge that held it', async () => {
    const bench = await openBench({today: '2026-12-30'});
    const {lab, add} = bench;
    const [fridge, freezer] = [
      await add('env_limit', {location: 'Fridge'}),
      await add('env_limit', {min: '-25', max: '-15'}),
    ];
    const lot = await openLot(bench, {storage: fridge.id});
    await add('environment', {limit: fridge.id, value: '9.4'});
    await add('environment', {limit: freezer.id, value: '-20'});
    await moveClock(lab, '2027-01-07');
    await lab.records.update(lot.id, {storage: freezer.id});

    expect(await bench.audit('storage', '2026-12-30')).toEqual(['Fridge · Temperature: Out of range']);
  });
});

test('the audit shows a control that stands failed although it names no device', async () => {
  const {add, addLevel, run, workUntil, audit} = await openBench();
  const strip = await add('test_menu', {name: 'hCG'});
  await run('120', {series: (await addLevel('Level 2', {device: null})).id});
  await add(...hcg('positive', 'invalid'));
  await workUntil('2026-03-03');
  await add(...hcg('negative', 'as_expected'));

  expect(await audit('qualityControl')).toContain('No QC on this day: Glucose · Level 2: Missing');
  expect(await audit('qualityControl', undefined, strip.id)).toEqual([
    'hCG: As expected',
    'No QC on this day: hCG · Positive: Missing',
  ]);
});

test('a lot that is open without being accepted is red in its row, as on the Workbench', async () => {
  const {lab, add, workbench} = await openBench();
  const {id} = await add('reagent.lot', {expiry: '2026-12-01'});
  expect([chipOf(await lab.records.get(id)).label, await workbench()]).toEqual(['Pending', []]);

  await lab.records.update(id, {openedOn: '2026-03-02'});
  expect(chipOf(await lab.records.get(id))).toEqual({tone: 'problem', label: 'Not accepted'});
  expect(await workbench()).toEqual(['The lot is not accepted']);
});

test('the audit shows a reading that a lot’s fridge missed beside the one that it had', async () => {
  const {lab, test: glucose, add, audit} = await openBench();
  const fridge = await add('env_limit', {location: 'Fridge', slots: ['morning', 'afternoon']});
  await add('reagent.lot', {test: glucose.id, storage: fridge.id, openedOn: '2026-03-02', expiry: '2026-12-01'});
  await moveClock(lab, '2026-03-03');
  await add('environment', {limit: fridge.id, slot: 'morning'});
  await moveClock(lab, '2026-03-04');

  expect(await audit('storage', '2026-03-03')).toEqual([
    'Fridge · Temperature: In range',
    'No reading for Fridge · Temperature · Afternoon: Missing',
  ]);
});

test('a series is red in its row while its control stands failed or overdue', async () => {
  const {lab, addLevel, run} = await openBench();
  await addLevel('Level 2');
  const rows = async () =>
    (await lab.records.find({of: 'qc_series', oldestFirst: true})).map((row) => chipOf(row).label);
  await run('120');
  expect(await rows()).toEqual(['Not fit', 'Active']);

  await moveClock(lab, '2026-03-03');
  await run();
  expect(await rows()).toEqual(['Active', 'Not fit']);
});
