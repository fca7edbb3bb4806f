import {entryOf, subjectNameOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';
import {backUp, changeCycle, dueDates} from './Bench';

const BACKUP = 'info_system.backup';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-25'});
});

test('Acceptance 1: a fresh install has no items', async () => {
  expect([await lab.schedules.open(), await lab.schedules.today(), await lab.schedules.progress()]).toEqual([
    [],
    [],
    {},
  ]);
});

test('the next date counts from the latest record’s own date, and back-dating changes nothing', async () => {
  await backUp(lab, '2026-02-23');
  expect(await dueDates(lab)).toEqual(['2026-03-02']);
  await backUp(lab, '2026-03-25');
  await backUp(lab, '2026-03-10');
  expect(await dueDates(lab)).toEqual(['2026-04-01']);
});

test('each subject has its own cycle, whatever its case and spacing', async () => {
  await backUp(lab, '2026-03-01', 'LIS');
  await backUp(lab, '2026-03-02', 'Middleware: main');
  await backUp(lab, '2026-03-24', ' lis ');
  expect(await dueDates(lab)).toEqual(['2026-03-09', '2026-03-31']);
  expect(entryOf((await lab.schedules.overdue())[0])).toEqual({add: BACKUP, prefill: {system: 'Middleware: main'}});
});

test('correcting a mistyped subject takes its cycle away', async () => {
  await backUp(lab, '2026-03-24');
  const typo = await backUp(lab, '2026-03-01', 'LSI');
  await lab.records.update(typo.id, {system: 'LIS'});
  expect(await dueDates(lab)).toEqual(['2026-03-31']);
});

test('a lab can change a cycle’s length, and undo that', async () => {
  await backUp(lab, '2026-03-01');
  const change = await changeCycle(lab, 'length', BACKUP, {days: 30});
  expect(await dueDates(lab)).toEqual(['2026-03-31']);
  await lab.records.remove(change.id, 'Weekly after all');
  expect(await dueDates(lab)).toEqual(['2026-03-08']);
});

test('an ended subject makes no item until it is logged again', async () => {
  await backUp(lab, '2026-03-01');
  const [{sourceId}] = await lab.schedules.overdue();
  await changeCycle(lab, 'end', BACKUP, {source: sourceId});
  expect(await dueDates(lab)).toEqual([]);
  await moveClock(lab, '2026-04-01');
  await backUp(lab, '2026-04-01');
  expect(await dueDates(lab)).toEqual(['2026-04-08']);
});

test('pausing takes an overdue item away, and resuming makes it due that day', async () => {
  await backUp(lab, '2026-03-01');
  const pause = await changeCycle(lab, 'pause', BACKUP);
  expect(await dueDates(lab)).toEqual([]);
  expect(await lab.schedules.cycles()).toContainEqual(expect.objectContaining({type: BACKUP, isPaused: true}));
  await moveClock(lab, '2026-05-04');
  await lab.records.update(pause.id, {resumesOn: '2026-05-04'});
  expect(await dueDates(lab)).toEqual(['2026-05-04']);
});

test('a pause planned ahead, or entered afterwards, excuses only its own days', async () => {
  await backUp(lab, '2026-03-01', 'LIS');
  await backUp(lab, '2026-03-25', 'Middleware');
  await changeCycle(lab, 'pause', BACKUP, {from: '2026-03-10', resumesOn: '2026-03-12'});
  await changeCycle(lab, 'pause', BACKUP, {from: '2026-03-30', resumesOn: '2026-04-07'});
  expect(await dueDates(lab)).toEqual(['2026-03-08', '2026-04-07']);
});

test('an internal audit starts its cycle on the day it was performed, not when it was planned', async () => {
  const audit = await addSample(lab, 'audit.internal', {plannedFor: '2026-03-20'});
  expect(await lab.schedules.open()).toMatchObject([{sourceType: 'record_due', dueDate: '2026-03-20'}]);
  await lab.records.update(audit.id, {performedOn: '2026-03-23', conclusion: 'Conforms'});
  await addSample(lab, 'audit.internal');
  expect(await lab.schedules.open()).toMatchObject([{sourceType: 'record_cycle', dueDate: '2027-03-23'}]);
});

test('an ended indicator is no longer asked for', async () => {
  const {values} = await addSample(lab, 'indicator.measurement');
  expect(await dueDates(lab)).toEqual(['2026-04-24']);
  await lab.records.update(values.indicator, {endedOn: '2026-03-25'});
  expect(await dueDates(lab)).toEqual([]);
});

test.each([
  ['indicator.definition', 'indicator.measurement', 'indicator', '2026-04-24', '2026-04-25', {endedOn: '2026-03-26'}],
  ['supplier.provider', 'supplier.evaluation', 'provider', '2027-03-25', '2027-03-26', {approval: 'removed'}],
])('a new %s starts the cycle of its %s', async (setUp, type, key, firstDue, nextDue, ending) => {
  const {id} = await addSample(lab, setUp, {name: 'Courier'});
  const [item] = await lab.schedules.open();
  expect(item).toMatchObject({type, dueDate: firstDue, doneOn: null});
  expect([subjectNameOf(item), entryOf(item)]).toEqual(['Courier', {add: type, prefill: {[key]: id}}]);

  await moveClock(lab, '2026-03-26');
  const entry = await addSample(lab, type, {[key]: id});
  expect(await dueDates(lab)).toEqual([nextDue]);
  await lab.records.remove(entry.id, 'Entered by mistake');
  expect(await dueDates(lab)).toEqual([firstDue]);
  await lab.records.update(id, ending);
  expect(await dueDates(lab)).toEqual([]);
});

test('a cycle of the whole lab outlives the test that its last record named', async () => {
  const test = await addSample(lab, 'test_menu');
  await addSample(lab, 'tat.summary', {test: test.id});
  await lab.records.update(test.id, {withdrawnOn: '2026-03-25'});
  const [item] = await lab.schedules.open();
  expect([item?.dueDate, item && entryOf(item).prefill]).toEqual(['2026-04-24', {month: '2026-03-01'}]);
});
