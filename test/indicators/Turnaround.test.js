import {inputOf, stateOf} from '../../js/records/definitions/Values';
import {at, openTestLab, SLIP} from '../support/TestLab';

test('a turnaround is judged by its test’s target, unless another is typed', async () => {
  const {records} = await openTestLab({today: '2026-03-05'});
  const troponin = await records.add('test_menu', {name: 'Troponin', tatRoutineMin: 120, tatUrgentMin: 60});
  const times = {test: troponin.id, receivedAt: at('2026-03-04', '08:00'), reportedAt: at('2026-03-04', '09:30')};
  const valuesAfter = async ({id}, changes) => (await records.update(id, changes, SLIP)).values;

  const urgent = await records.add('tat.specimen', {...times, priority: 'urgent'});
  expect(urgent.values).toMatchObject({targetMin: '60', withinTarget: false});
  expect(await valuesAfter(urgent, {priority: 'routine'})).toMatchObject({targetMin: '120', withinTarget: true});

  const agreed = await records.add('tat.specimen', {...times, priority: 'urgent', targetMin: 45});
  expect(await valuesAfter(agreed, {priority: 'routine'})).toMatchObject({targetMin: '45'});

  await records.update(troponin.id, {tatRoutineMin: 80});
  expect(await valuesAfter(urgent, {note: 'Checked'})).toMatchObject({targetMin: '120', withinTarget: true});
});

test('a cleared target is the test’s, and the form shows what will be saved', async () => {
  const {records} = await openTestLab({today: '2026-03-05'});
  const troponin = await records.add('test_menu', {name: 'Troponin', tatRoutineMin: 120, tatUrgentMin: 60});
  const times = {test: troponin.id, receivedAt: at('2026-03-04', '08:00'), reportedAt: at('2026-03-04', '09:30')};
  const {id, type} = await records.add('tat.specimen', {...times, priority: 'urgent', targetMin: 45});

  const cleared = await records.update(id, {targetMin: ''}, {reason: 'Typing mistake'});
  expect(cleared.values).toMatchObject({targetMin: '60', withinTarget: false});

  const form = inputOf(await records.requireEditable(id));
  const previewOf = async (typed) => (await records.preview(type, {...form, ...typed}, id)).record.values;
  expect(form.targetMin).toBeNull();
  expect(await previewOf({priority: 'routine'})).toMatchObject({targetMin: '120', withinTarget: true});
  expect(await previewOf({priority: 'routine', targetMin: '60'})).toMatchObject({targetMin: '60', withinTarget: false});
});

test.each([
  [{targetMin: 60, medianMin: 95}, 'missed'],
  [{nLate: 51}, 'missed'],
  [{targetMin: 60, medianMin: 40, p90Min: 100}, 'often_late'],
  [{nLate: 11}, 'often_late'],
  [{targetMin: 60, medianMin: 60}, 'within_target'],
  [{nLate: 0}, 'within_target'],
  [{medianMin: 95}, undefined],
  [{targetMin: 60}, undefined],
])('a month of 100 reports with %j is %s', async (figures, state) => {
  const {records} = await openTestLab();

  expect(stateOf(await records.add('tat.summary', {nReports: 100, ...figures}))?.id).toBe(state);
});
