import {expectedReadings} from '../../js/environment/Missed';
import {readLevels} from '../../js/qc/standing/Controls';
import {wasRunMissed} from '../../js/qc/standing/ControlStanding';
import {addDays, daysOf} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';
import {addEvent, addFridge, changeCycle, dueDates, pauseMonthEnd, read, runQc} from './Bench';

// 1 March 2026 is a Sunday.
let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-01'});
  await pauseMonthEnd(lab);
});

/** "3" for a missed day of March, "3 morning" for a slot. */
const missedBy = (source) =>
  lab.read(async (scope) => {
    const period = {from: '2026-02-01', to: addDays(scope.today, -1)};
    if (source.type === 'qc_series') {
      const [control] = await readLevels(scope, [source.subject], period);
      return daysOf(period)
        .filter((day) => wasRunMissed(control, day))
        .map((day) => String(Number(day.slice(8))));
    }
    const [expected] = await expectedReadings(scope, [await scope.records.get(source.id)], period);
    return expected
      .filter(({day, entered}) => !entered && day < scope.today)
      .map(({day, slot}) => `${Number(day.slice(8))} ${slot}`.trim());
  });

describe('readings', () => {
  test('one fridge’s reading leaves another fridge, and its own next slot, pending', async () => {
    const [first, second] = [await addFridge(lab, {slots: ['morning', 'afternoon']}), await addFridge(lab)];
    await read(lab, first, {occurredAt: at('2026-03-01', '07:30')});
    expect(await lab.schedules.today()).toMatchObject([
      {sourceId: first.id, part: 'afternoon', status: 'due'},
      {sourceId: second.id, status: 'due'},
      {sourceId: first.id, part: 'morning', status: 'done'},
    ]);
    expect(await lab.schedules.progress()).toEqual({environment: {overdue: 0, due: 2, done: 1}});
  });

  test('missed days are one overdue row, and stay gaps after the next reading', async () => {
    const fridge = await addFridge(lab);
    await read(lab, fridge);
    await moveClock(lab, '2026-03-05');
    expect(await lab.schedules.overdue()).toMatchObject([{dueDate: '2026-03-02'}]);
    await read(lab, fridge);
    expect([await dueDates(lab), await missedBy(fridge)]).toEqual([['2026-03-06'], ['2', '3', '4']]);
  });

  test('a lab closed at weekends that reads on Friday is due on Monday', async () => {
    await moveClock(lab, '2026-03-06', '23:30');
    await read(lab, await addFridge(lab, {closedDays: ['sat', 'sun']}));
    expect(await dueDates(lab)).toEqual(['2026-03-09']);
  });

  test('a fridge has no missed readings before it was added or after it was ended', async () => {
    await moveClock(lab, '2026-03-10');
    const fridge = await addFridge(lab);
    await read(lab, fridge, {occurredAt: at('2026-03-02')});
    expect(await dueDates(lab)).toEqual(['2026-03-10']);
    await moveClock(lab, '2026-03-20');
    await lab.records.update(fridge.id, {endedOn: '2026-03-12'});
    expect([await dueDates(lab), await missedBy(fridge)]).toEqual([[], ['10', '11']]);
  });

  test('new slots and closed days apply from their date', async () => {
    const fridge = await addFridge(lab, {slots: ['morning']});
    await moveClock(lab, '2026-03-03');
    await lab.records.update(fridge.id, {slots: ['morning', 'evening'], closedDays: ['sun', 'wed']});
    await moveClock(lab, '2026-03-05');
    expect(await dueDates(lab)).toEqual(['2026-03-01', '2026-03-03']);
    expect(await missedBy(fridge)).toEqual(['1 morning', '2 morning', '3 morning', '3 evening']);
  });

  test('a paused fridge misses nothing, while the others carry on', async () => {
    const [defrosting, other] = [await addFridge(lab), await addFridge(lab)];
    await changeCycle(lab, 'pause', 'environment', {source: defrosting.id, resumesOn: '2026-03-03'});
    await moveClock(lab, '2026-03-04');
    expect([await missedBy(defrosting), await missedBy(other)]).toEqual([['3'], ['1', '2', '3']]);
  });
});

describe('QC', () => {
  test('a series follows its own cycle and closed days, and has no item without a cycle', async () => {
    const series = await addSample(lab, 'qc_series', {cycleDays: 6, closedDays: ['sat']});
    await runQc(lab, series);
    expect(await dueDates(lab)).toEqual(['2026-03-08']);
    await moveClock(lab, '2026-03-20');
    expect(await missedBy(series)).toEqual(['8', '9', '10', '11', '12', '13', '15', '16', '17', '18', '19']);
    await lab.records.update(series.id, {cycleDays: null});
    expect(await dueDates(lab)).toEqual([]);
  });

  test('no run is missed while the device is out of service', async () => {
    const analyser = await addSample(lab, 'equipment');
    const series = await addSample(lab, 'qc_series', {device: analyser.id});
    await moveClock(lab, '2026-03-06');
    await addEvent(lab, 'fault', analyser, {takenOutOfService: true, occurredAt: at('2026-03-02')});
    await addEvent(lab, 'return_to_service', analyser, {occurredAt: at('2026-03-05')});
    expect([await dueDates(lab), await missedBy(series)]).toEqual([['2026-03-05'], ['1', '5']]);
  });

  test('a result that back-dating turns into a rejection asks for its note', async () => {
    const series = await addSample(lab, 'qc_series');
    await moveClock(lab, '2026-03-03');
    const later = await runQc(lab, series, {value: '105'});
    await runQc(lab, series, {value: '105', occurredAt: at('2026-03-02')});
    expect(await lab.schedules.open({sourceType: 'record_due'})).toMatchObject([{sourceId: later.id, status: 'due'}]);
    await lab.records.update(later.id, {action: 'Recalibrated'});
    expect(await lab.schedules.open({sourceType: 'record_due'})).toEqual([]);
  });
});

test.each([
  ['env_limit', read],
  ['qc_series', runQc],
])('an ended %s that is taken up again missed nothing in between', async (type, enter) => {
  const source = await addSample(lab, type);
  await enter(lab, source);
  await moveClock(lab, '2026-03-02');
  await lab.records.update(source.id, {endedOn: '2026-03-02'});
  await moveClock(lab, '2026-03-09');
  await lab.records.update(source.id, {endedOn: null}, SLIP);
  expect(await dueDates(lab)).toEqual(['2026-03-09']);

  await moveClock(lab, '2026-03-10');
  expect(await missedBy(source)).toEqual(['9']);
});
