import {dayOf} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';
import {addBalance, addFridge, backUp, changeCycle, pauseMonthEnd, read} from './Bench';

// 2 March 2026 is a Monday.
let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-02'});
  await pauseMonthEnd(lab);
});

async function reminders() {
  await lab.reminders.update();
  return lab.device.notifier.scheduled().map((reminder) => ({...reminder, day: dayOf(reminder.fireAt)}));
}

async function doDailyPlan() {
  const {id, values} = await addSample(lab, 'maintenance.plan', {frequency: 'daily'});
  return addSample(lab, 'maintenance.performed', {device: values.device, plan: id, outcome: 'done'});
}

test.each([
  ['Temperature round', () => addSample(lab, 'environment')],
  ['QC', () => addSample(lab, 'iqc.quantitative', {value: '100'})],
  ['Maintenance', doDailyPlan],
  ['Disinfection', () => addSample(lab, 'safety.disinfection')],
])('%s that was missed yesterday is overdue, due today, and in every reminder', async (title, enter) => {
  const {type, values} = await enter();
  await moveClock(lab, '2026-03-04', '08:00');

  expect(await lab.schedules.overdue()).toMatchObject([{dueDate: '2026-03-03', status: 'overdue'}]);
  expect(await lab.schedules.today()).toMatchObject([{dueDate: '2026-03-04', status: 'due'}]);
  expect(await reminders()).toMatchObject(
    Array(31).fill({title: '1 due today, 1 overdue', body: expect.stringContaining(title)}),
  );

  await lab.records.add(type, values);
  expect([await lab.schedules.overdue(), await lab.schedules.today()]).toMatchObject([[], [{status: 'done'}]]);
  expect((await reminders()).slice(0, 2)).toMatchObject([
    {day: '2026-03-05', title: '1 due today'},
    {day: '2026-03-06', title: '1 due today, 1 overdue'},
  ]);
});

test('closed and paused days ask for nothing, though the missed day stays overdue', async () => {
  await addFridge(lab, {closedDays: ['sat', 'sun']});
  await changeCycle(lab, 'pause', 'environment', {from: '2026-03-04', resumesOn: '2026-03-06'});
  expect((await reminders()).slice(0, 3).map(({day}) => day)).toEqual(['2026-03-03', '2026-03-06', '2026-03-09']);

  for (const day of ['2026-03-05', '2026-03-07']) {
    await moveClock(lab, day);
    expect([await lab.schedules.today(), await lab.schedules.overdue()]).toMatchObject([[], [{dueDate: '2026-03-02'}]]);
  }
});

test('weekly work that is late is only overdue', async () => {
  await backUp(lab, '2026-02-01');
  expect([await lab.schedules.today(), await reminders()]).toEqual([[], []]);
});

test('daily reminders leave room for a far date, and a day’s work sets again only the next day’s', async () => {
  const fridges = [];
  for (const location of 'ABCDE') {
    fridges.push(await addFridge(lab, {location}));
  }
  await addBalance(lab, {lastCalibDate: '2026-01-01'});
  expect((await reminders()).at(-1)).toMatchObject({day: '2027-01-01', body: expect.stringContaining('Calibration')});

  const schedule = jest.spyOn(lab.device.notifier, 'schedule');
  for (const fridge of fridges) {
    await read(lab, fridge);
    await reminders();
  }
  expect(schedule.mock.calls.map(([{id}]) => id)).toEqual(Array(5).fill('due-2026-03-03'));
});
