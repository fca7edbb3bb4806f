import {environmentChartSpec} from '../../js/environment/ChartSpec';
import {slotInRound} from '../../js/environment/Round';
import {monthSheet} from '../../js/reports/sheets/MonthSheet';
import {pauseMonthEnd} from '../schedules/Bench';
import {at, moveClock, openTestLab} from '../support/TestLab';
import {listed} from '../workbench/Listed';
import {addLimit, addReading} from './Fridge';

let lab;
let fridge;

const missed = async (month = '2026-03-01') =>
  (await lab.environment.chart(fridge.id, month)).missed.map(({day, slot}) => `${day} ${slot}`);
const nights = async (list) =>
  (await lab.schedules[list]()).filter(({part}) => part === 'night').map(({status, dueDate}) => `${status} ${dueDate}`);
const pending = async (timing) => (await lab.environment.pending())[timing].map(({part}) => part);

describe('the last night of March, at 00:05', () => {
  beforeEach(async () => {
    lab = await openTestLab({today: '2026-03-31', time: '08:00'});
    fridge = await addLimit(lab, {slots: ['morning', 'night']});
    await addReading(lab, fridge, '4');
    await moveClock(lab, '2026-04-01', '00:05');
  });

  test('is due, and is overdue and missed only once the morning has taken over', async () => {
    expect([await nights('today'), await pending('now')]).toEqual([['due 2026-03-31'], ['night']]);
    expect([await nights('overdue'), await missed()]).toEqual([[], []]);

    await moveClock(lab, '2026-04-01', '04:30');
    expect([await nights('overdue'), await missed()]).toEqual([['overdue 2026-03-31'], ['2026-03-31 night']]);
    expect([await nights('today'), await pending('passed')]).toEqual([['due 2026-04-01'], ['night']]);
  });

  test('is done by a reading, which leaves the next night to do', async () => {
    await addReading(lab, fridge, '5');
    expect(await nights('open')).toEqual(['due 2026-04-01']);
    expect([await pending('now'), await pending('tonight')]).toEqual([[], ['night']]);

    await moveClock(lab, '2026-04-01', '23:30');
    expect([await nights('today'), await pending('now'), await missed()]).toEqual([['due 2026-04-01'], ['night'], []]);
    await moveClock(lab, '2026-04-02');
    expect(await missed('2026-04-01')).toEqual(['2026-04-01 morning', '2026-04-01 night']);
  });

  test('is on March’s chart and sheet, and not on April’s', async () => {
    await addReading(lab, fridge, '5');
    const {points, xDomain} = environmentChartSpec(await lab.environment.chart(fridge.id, '2026-03-01'));
    const {blocks} = await monthSheet(lab, {limitId: fridge.id, month: '2026-03-01'});

    expect(points.at(-1)).toMatchObject({x: xDomain[1], y: '5'});
    expect(blocks[1].rows.at(-1)).toMatchObject([{text: 'Tue 31 Mar'}, {}, {text: expect.stringContaining('00:05')}]);
    expect((await lab.environment.chart(fridge.id, '2026-04-01')).readings).toEqual([]);
  });

  test('stays red on the Workbench if it was out of range before midnight', async () => {
    const {id} = await addReading(lab, fridge, '9', {when: '2026-03-31 23:50', correctiveNote: 'Door closed'});
    expect((await listed(lab, 'today')).at(-1)).toMatchObject({status: 'done', failure: {id}});
  });

  test('a logger’s readings at both ends of one day count for two nights', async () => {
    await moveClock(lab, '2026-04-02');
    const rows = ['00:30', '08:30', '23:30'].map((time) => ({
      limit: fridge.id,
      value: '4',
      occurredAt: at('2026-04-01', time),
    }));
    await lab.records.addMany('environment', rows);
    expect([await missed(), await missed('2026-04-01'), await nights('open')]).toEqual([[], [], ['due 2026-04-02']]);
  });
});

describe('a time to read that had passed when it was added', () => {
  const owed = async () => (await lab.schedules.open()).map(({dueDate, part}) => `${dueDate} ${part}`);
  beforeEach(async () => {
    lab = await openTestLab({today: '2026-03-05', time: '14:00'});
    await pauseMonthEnd(lab);
  });

  test.each(['afternoon', 'evening', 'night'])('is not owed by a new limit read each morning and %s', async (slot) => {
    fridge = await addLimit(lab, {slots: ['morning', slot]});
    expect([await owed(), await pending('passed')]).toEqual([[`2026-03-05 ${slot}`, '2026-03-06 morning'], []]);
    await moveClock(lab, '2026-03-06');
    expect(await missed()).toEqual([`2026-03-05 ${slot}`]);
  });

  test.each([
    ['14:00', '2026-03-07', []],
    ['07:00', '2026-03-06', ['2026-03-06 morning']],
  ])('a morning added to a limit at %s is first owed on %s', async (time, first, gaps) => {
    fridge = await addLimit(lab, {slots: ['afternoon']});
    await moveClock(lab, '2026-03-06', time);
    await lab.records.update(fridge.id, {slots: ['morning', 'afternoon']});
    await moveClock(lab, '2026-03-07', '15:00');
    await lab.records.update(fridge.id, {max: '7'});

    expect(await owed()).toContain(`${first} morning`);
    expect((await missed()).filter((gap) => gap.endsWith('morning'))).toEqual(gaps);
  });
});

test('a round’s reading counts for the time of its entry, unless it is taken early that same day', () => {
  const limit = {values: {slots: ['morning', 'afternoon', 'evening']}};
  const early = {slot: 'afternoon', day: '2026-03-05'};
  expect(slotInRound(limit, at('2026-03-05', '16:00'))).toBe('afternoon');
  expect(slotInRound(limit, at('2026-03-05', '11:00'), early)).toBe('afternoon');
  expect(slotInRound(limit, at('2026-03-05', '21:00'), early)).toBe('evening');
  expect(slotInRound(limit, at('2026-03-06', '08:00'), early)).toBe('morning');
});
