import {addDays, daysOf} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, relaunch} from '../support/TestLab';
import {addBalance, addFridge, backUp, calibrate, read} from './Bench';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05', time: '10:00'});
});

async function reminders() {
  await lab.reminders.update();
  return lab.device.notifier.scheduled();
}

const times = async () => (await reminders()).map(({fireAt}) => new Date(fireAt).toISOString());
const nineOn = (...days) => days.map((day) => at(day, '09:00'));

test('reminders come at 09:00 on the due date and the lead days before it, across a clock change', async () => {
  await addBalance(lab, {assetNo: 'EQ-7', lastCalibDate: '2025-03-13'});
  const [early, onTheDay] = await reminders();
  expect(await times()).toEqual(nineOn('2026-03-06', '2026-03-13'));
  expect([early, onTheDay].map(({fireAt}) => new Date(fireAt).getHours())).toEqual([9, 9]);
  expect(early).toMatchObject({title: '1 due on 13 Mar', body: 'Calibration: Balance · EQ-7'});
  expect(onTheDay).toMatchObject({title: '1 due today', body: 'Calibration: Balance · EQ-7'});
});

test('a schedule holds the id of its next reminder', async () => {
  await addBalance(lab, {lastCalibDate: '2025-03-13'});
  const [early, onTheDay] = await reminders();
  expect(await lab.schedules.open()).toMatchObject([{notificationId: early.id}]);
  await moveClock(lab, '2026-03-07');
  await reminders();
  expect(await lab.schedules.open()).toMatchObject([{notificationId: onTheDay.id}]);
});

test('a changed interval or lead time replaces the old reminders', async () => {
  const balance = await addBalance(lab, {lastCalibDate: '2026-01-01'});
  expect(await times()).toEqual(nineOn('2026-12-25', '2027-01-01'));
  await lab.records.update(balance.id, {calibIntervalDays: 180});
  expect(await times()).toEqual(nineOn('2026-06-23', '2026-06-30'));
  await lab.settings.update({leadDays: 60});
  expect(await times()).toEqual(nineOn('2026-05-01', '2026-06-30'));
  await lab.settings.update({leadDays: 0});
  expect(await reminders()).toMatchObject([{title: '1 due today'}]);
});

test('a reminder whose time has passed is left out', async () => {
  const fridge = await addFridge(lab);
  const daysAhead = nineOn(...daysOf({from: '2026-03-06', to: '2026-04-04'}));
  expect(await times()).toEqual(daysAhead);
  await read(lab, fridge);
  expect(await times()).toEqual(daysAhead);
});

test('opening the app at 09:01 leaves the day’s late reminder to arrive, and gives it one of the 50 places', async () => {
  const {notifier} = lab.device;
  notifier.lateByMs = 30 * 60000;
  await lab.records.addMany(
    'equipment',
    daysOf({from: '2025-03-06', to: '2025-05-06'}).map((day) => ({
      assetNo: day,
      name: 'Pipette',
      calibIntervalDays: 365,
      lastCalibDate: day,
    })),
  );
  const [todays] = await reminders();

  await moveClock(lab, '2026-03-06', '09:01');
  lab = await relaunch(lab);
  await lab.reminders.borrow(() => {});

  expect(notifier.scheduled()).toHaveLength(50);
  expect(notifier.scheduled()[0]).toEqual({...todays, fireAt: new Date(at('2026-03-06', '09:00')).getTime()});
  expect(lab.reminders.status.getState().haveFailed).toBe(false);
});

test('a reminder is cancelled if its work is done before 09:00, or if it has not come by the next day', async () => {
  lab.device.notifier.lateByMs = Infinity;
  await addBalance(lab, {assetNo: '1', lastCalibDate: '2025-03-06'});
  const balance = await addBalance(lab, {assetNo: '2', lastCalibDate: '2025-03-07'});
  expect(await times()).toEqual(nineOn('2026-03-06', '2026-03-07'));

  await moveClock(lab, '2026-03-07', '08:00');
  await lab.records.update(balance.id, {calibIntervalDays: 400});

  expect(await times()).toEqual(nineOn('2026-04-04', '2026-04-11'));
});

test.each(['schedule', 'pendingIds'])('a failure of %s is shown and logged, until a try succeeds', async (call) => {
  await addBalance(lab, {lastCalibDate: '2025-03-13'});
  jest.spyOn(lab.device.notifier, call).mockRejectedValueOnce(new Error('Alarm refused'));

  await lab.reminders.update();
  expect(lab.reminders.status.getState().haveFailed).toBe(true);
  await lab.reminders.update();
  expect(lab.reminders.status.getState().haveFailed).toBe(false);
  expect(await lab.selfcheck.errors()).toMatchObject([{during: 'reminders', times: 1}]);
});

test('a weekly task done before 09:00 is not announced again that morning', async () => {
  await moveClock(lab, '2026-03-06', '08:00');
  await backUp(lab, '2026-03-06');
  expect(await times()).toEqual(nineOn('2026-03-13'));
});

test('one day’s reminder names what is due and what is coming', async () => {
  for (const assetNo of ['1', '2', '3', '4', '5']) {
    await addBalance(lab, {assetNo, lastCalibDate: '2025-03-06'});
  }
  await addSample(lab, 'reagent.lot', {name: '<b>ALT {{more}}', lot: '24K', expiry: '2026-03-13'});
  const [{title, body}] = await reminders();
  expect(title).toBe('5 due today, 1 due on 13 Mar');
  expect(body.split('\n')).toEqual([
    '5 due today',
    expect.stringMatching(/^Calibration: (Balance · \d,? ){3}and 2 more$/),
    '1 due on 13 Mar',
    'Lot expires: <b>ALT {{more}} · 24K',
  ]);
});

test('100 devices due on 100 days lose no reminder, though the phone keeps only 50', async () => {
  const days = Array.from({length: 100}, (_, n) => addDays('2026-04-01', n));
  await lab.records.addMany(
    'equipment',
    days.map((day) => ({assetNo: day, name: 'Pipette', calibIntervalDays: 365, lastCalibDate: addDays(day, -365)})),
  );
  const bodies = new Map();
  for (const day of ['2026-03-05', '2026-05-01', '2026-06-15']) {
    await moveClock(lab, day);
    (await reminders()).forEach(({fireAt, body}) => bodies.set(new Date(fireAt).toISOString(), body));
  }
  const isReminded = (day) => nineOn(day, addDays(day, -7)).every((time) => bodies.get(time)?.includes(day));
  expect(days.filter(isReminded)).toHaveLength(100);
});

test('a private record’s reminder gives no detail', async () => {
  await addSample(lab, 'personnel.health', {checkType: 'tb_screen', nextDue: '2026-03-06'});
  await addSample(lab, 'incident.exposure', {followUpDue: '2026-03-07'});
  expect((await reminders()).map(({body}) => body)).toEqual(['Health check', 'Follow up incident']);
});

test('a reminder that fails never fails a save, nor the other reminders', async () => {
  const balance = await addBalance(lab);
  jest.spyOn(lab.device.notifier, 'schedule').mockRejectedValueOnce(new Error('Alarm refused'));
  await calibrate(lab, balance);
  expect(await times()).toContain(at('2027-03-05', '09:00'));
  expect(await times()).toEqual(nineOn('2027-02-26', '2027-03-05'));
});

test('reminders are back after their places were borrowed, even by work that failed', async () => {
  await addBalance(lab, {lastCalibDate: '2025-03-13'});
  const before = await reminders();
  expect(await lab.reminders.borrow(lab.device.notifier.pendingIds)).toEqual([]);
  await expect(lab.reminders.borrow(() => Promise.reject(new Error('Refused')))).rejects.toThrow('Refused');
  expect(lab.device.notifier.scheduled()).toEqual(before);
});

test('Acceptance 11: with notifications denied everything is still due, and reminders start once allowed', async () => {
  await lab.device.notifier.setAllowed(false);
  await addBalance(lab, {lastCalibDate: '2025-03-06'});
  expect([await lab.reminders.isAllowed(), await times()]).toEqual([false, []]);
  expect(await lab.schedules.expiring()).toHaveLength(1);
  await lab.device.notifier.setAllowed(true);
  expect(await times()).toEqual(nineOn('2026-03-06'));
});

test('a save sets reminders without being asked, and a launch sets them all again', async () => {
  const {notifier} = lab.device;
  const nextSet = () =>
    new Promise((resolve) =>
      jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (reminder) => resolve(reminder)),
    );
  const afterSave = nextSet();
  await addBalance(lab, {lastCalibDate: '2025-03-06'});
  const reminder = await afterSave;
  expect(await reminders()).toEqual([reminder]);

  const afterLaunch = nextSet();
  lab = await relaunch(lab);
  expect(await afterLaunch).toEqual(reminder);
});
