import {addSample} from '../support/Samples';
import {at, openTestLab} from '../support/TestLab';

const DAY = '2026-03-05';

const notifyAt = (lab, time, status = 'notified') =>
  addSample(lab, 'critical_value', {status, occurredAt: at(DAY, '08:00'), notifiedAt: at(DAY, time)});

test('a critical value is on time up to and including the limit, and is not judged until someone is reached', async () => {
  const lab = await openTestLab({today: DAY});

  expect((await notifyAt(lab, '08:00')).values.onTime).toBe(true);
  expect((await notifyAt(lab, '08:30')).values.onTime).toBe(true);
  expect((await notifyAt(lab, '08:31')).values.onTime).toBe(false);
  expect((await notifyAt(lab, '08:10', 'not_reached')).values.onTime).toBeUndefined();
});

test('a saved one keeps the limit that it was judged by', async () => {
  const lab = await openTestLab({today: DAY});
  const {id} = await notifyAt(lab, '08:20');
  await lab.settings.update({criticalMinutes: '15'});

  const corrected = await lab.records.update(id, {notifiedAt: at(DAY, '08:25')});
  expect(corrected.values).toMatchObject({limitMinutes: '30', onTime: true});
  expect((await notifyAt(lab, '08:20')).values).toMatchObject({limitMinutes: '15', onTime: false});
});
