import {at, openTestLab} from '../support/TestLab';

test('a turnaround is judged by its test’s target, unless another is typed', async () => {
  const {records} = await openTestLab({today: '2026-03-05'});
  const troponin = await records.add('test_menu', {name: 'Troponin', tatRoutineMin: 120, tatUrgentMin: 60});
  const times = {test: troponin.id, receivedAt: at('2026-03-04', '08:00'), reportedAt: at('2026-03-04', '09:30')};
  const valuesAfter = async ({id}, changes) => (await records.update(id, changes)).values;

  const urgent = await records.add('tat.specimen', {...times, priority: 'urgent'});
  expect(urgent.values).toMatchObject({targetMin: '60', withinTarget: false});
  expect(await valuesAfter(urgent, {priority: 'routine'})).toMatchObject({targetMin: '120', withinTarget: true});

  const agreed = await records.add('tat.specimen', {...times, priority: 'urgent', targetMin: 45});
  expect(await valuesAfter(agreed, {priority: 'routine'})).toMatchObject({targetMin: '45'});

  await records.update(troponin.id, {tatRoutineMin: 80});
  expect(await valuesAfter(urgent, {note: 'Checked'})).toMatchObject({targetMin: '120', withinTarget: true});
});
