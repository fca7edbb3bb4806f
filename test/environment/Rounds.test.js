import {environmentChartSpec} from '../../js/environment/ChartSpec';
import {missedReadings} from '../../js/environment/Missed';
import {moveClock, openTestLab} from '../support/TestLab';
import {addLimit, addReading} from './Fridge';

const correctiveNote = 'Door closed';
const TWICE = {slots: ['morning', 'afternoon']};

test('a round holds one reading for each place that is pending at this time of day', async () => {
  const lab = await openTestLab({today: '2026-03-02'});
  const fridge = await addLimit(lab, TWICE);
  const room = await addLimit(lab, {location: 'Cold room'});
  await addReading(lab, fridge, '5');
  const pending = async (timing) =>
    (await lab.environment.pending())[timing].map(({record, part}) => `${record.values.location} ${part}`.trim());

  await moveClock(lab, '2026-03-05', '07:00');
  expect(await pending('now')).toEqual(['Fridge 1 morning', 'Cold room']);
  expect(await pending('later')).toEqual(['Fridge 1 afternoon']);

  await addReading(lab, room, '5');
  await moveClock(lab, '2026-03-05', '15:00');
  expect(await pending('now')).toEqual(['Fridge 1 afternoon']);

  await addReading(lab, fridge, '5');
  expect(await pending('now')).toEqual([]);
  expect(await pending('passed')).toEqual(['Fridge 1 morning']);
});

test('a missed reading is one that was expected: not before the limit, on closed days or still today', async () => {
  const lab = await openTestLab({today: '2026-03-12', time: '07:00'});
  const fridge = await addLimit(lab, {...TWICE, closedDays: ['sat', 'sun']});
  const room = await addLimit(lab, {location: 'Cold room'});
  await moveClock(lab, '2026-03-16', '17:00');
  for (const when of ['2026-03-12 08:00', '2026-03-12 15:00', '2026-03-13 15:00', '2026-03-13 16:00']) {
    await addReading(lab, fridge, '5', {when});
  }
  const ended = await lab.records.update(room.id, {endedOn: '2026-03-13'});

  const missed = await lab.read((scope) =>
    missedReadings(scope, [fridge, ended], {from: '2026-03-01', to: '2026-03-31'}),
  );

  expect(missed).toEqual([
    {limit: fridge, day: '2026-03-13', slot: 'morning'},
    {limit: ended, day: '2026-03-12', slot: ''},
  ]);
});

test('the month chart shows the limits that applied, each excursion once, and the gaps', async () => {
  const lab = await openTestLab({today: '2026-02-28'});
  const fridge = await addLimit(lab);
  await addReading(lab, fridge, '12', {correctiveNote});
  await moveClock(lab, '2026-03-06');
  await lab.records.update(fridge.id, {max: '6'});
  for (const [day, value] of Object.entries({1: '8.5', 2: '9.5', 3: '9', 5: '4'})) {
    await addReading(lab, fridge, value, {when: `2026-03-0${day} 12:00`, correctiveNote});
  }
  await addReading(lab, fridge, '4', {minSeen: '-1', correctiveNote});

  const chart = await lab.inspector.environment.chart(fridge.id, '2026-03-20');
  const {lines, points, gaps} = environmentChartSpec(chart);

  expect(chart.excursions.map(({readings, worst}) => [readings.length, worst.day])).toEqual([
    [3, '2026-03-02'],
    [1, '2026-03-06'],
  ]);
  expect(lines.map(({y}) => y)).toEqual(['2', '8', '6']);
  expect(points.filter(({tone}) => tone === 'problem').map(({y}) => y)).toEqual(['8.5', '9.5', '9', '-1']);
  expect(gaps).toEqual([3.5]);
});
