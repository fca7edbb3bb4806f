import {entryOf, subjectNameOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';
import {changeCycle} from './Bench';

const RESULT = 'indicator.measurement';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2027-01-07'});
});

const owed = async (type = RESULT) =>
  (await lab.schedules.open({type, sourceType: 'record_cycle'})).map(
    (item) => `${entryOf(item).prefill.month} by ${item.dueDate}`,
  );

/** Enters a first month, and gives a function that enters more for the same subject. */
async function begin(month, type = RESULT) {
  const {values} = await addSample(lab, type, {month, log: 'safety'});
  return (...months) =>
    lab.records.addMany(
      type,
      months.map((other) => ({...values, month: other})),
    );
}

test.each([RESULT, 'audit.record_review', 'tat.summary'])('each month of %s is owed in turn', async (type) => {
  const enter = await begin('2026-07-01', type);
  expect(await owed(type)).toEqual(['2026-08-01 by 2026-09-30']);
  expect(subjectNameOf((await lab.schedules.overdue())[0])).toContain('August 2026');

  await enter('2026-12-01', '2026-08-01', '2026-10-01');
  expect(await owed(type)).toEqual([
    '2026-09-01 by 2026-10-31',
    '2026-11-01 by 2026-12-31',
    '2027-01-01 by 2027-02-06',
  ]);

  await enter('2026-11-01', '2026-09-01');
  expect(await lab.schedules.overdue()).toEqual([]);
  expect(await lab.schedules.today()).toMatchObject([{status: 'done', dueDate: '2027-02-06'}]);
  expect(subjectNameOf((await lab.schedules.today())[0])).toContain('September 2026');
});

test('a month is never due before it is over', async () => {
  await moveClock(lab, '2027-03-01');
  await begin('2027-02-01');
  expect(await owed()).toEqual(['2027-03-01 by 2027-04-01']);
});

test('an indicator is owed its first whole month, even if a later one is entered first', async () => {
  const {id} = await addSample(lab, 'indicator.definition');
  await moveClock(lab, '2027-04-05');
  await addSample(lab, RESULT, {indicator: id, month: '2027-03-01'});
  expect(await owed()).toEqual(['2027-02-01 by 2027-03-01', '2027-04-01 by 2027-05-05']);
});

test('months that were paused throughout are not owed', async () => {
  await begin('2026-07-01');
  await changeCycle(lab, 'pause', RESULT, {from: '2026-08-01', resumesOn: '2026-11-15'});
  expect(await owed()).toEqual(['2026-11-01 by 2026-12-31']);
});

test('a cycle that is ended and begun again owes nothing for the time between', async () => {
  const enter = await begin('2026-07-01');
  await changeCycle(lab, 'end', RESULT, {source: (await lab.schedules.overdue())[0].sourceId});
  await enter('2026-12-01');
  expect(await owed()).toEqual(['2027-01-01 by 2027-02-06']);
});

test('a quarterly cycle is owed every third month, and its quarters stay complete once it is monthly again', async () => {
  await changeCycle(lab, 'length', RESULT, {days: 91});
  await (
    await begin('2026-09-01')
  )('2026-12-01');
  expect(await owed()).toEqual(['2027-03-01 by 2027-04-08']);
  await moveClock(lab, '2027-01-08');
  await changeCycle(lab, 'length', RESULT, {days: 30});
  expect(await owed()).toEqual(['2027-01-01 by 2027-02-06']);
});
