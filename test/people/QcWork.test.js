import {unauthorizedRuns} from '../../js/people/QcWork';
import {onlyDay} from '../../js/standing/Problems';
import {daysOf} from '../../js/utilities/Dates';
import {openGroupLab} from '../groups/GroupLab';
import {moveClock} from '../support/TestLab';

test('a month of runs is judged as each of its days is alone, whatever changed along the way', async () => {
  const {lab, add, authorize, move, group, meters, maya, test: glucose} = await openGroupLab();
  const [meter] = meters;
  const {id: person} = await lab.operators.save({name: 'Jun Tan'});
  const assess = (outcome) => add('competency.assessment', {person, group, outcome, assessor: maya});
  let grant;
  const changes = {
    '04': () => authorize({person, group, validUntil: '2026-03-06'}),
    '09': async () => (grant = await authorize({person, group})),
    11: () => move(meter, null),
    13: () => move(meter, group),
    15: () => assess('not_competent'),
    17: () => assess('competent'),
    19: () => lab.records.update(grant.id, {revokedOn: '2026-03-19', revokeReason: 'Moved'}),
    21: () => authorize({person, test: glucose.id}),
    23: () => lab.operators.save({id: person, active: false}),
    26: () => lab.operators.save({id: person, active: true}),
    29: () => lab.records.update(glucose.id, {withdrawnOn: '2026-03-29'}),
  };
  for (const date of Object.keys(changes).sort()) {
    await moveClock(lab, `2026-03-${date}`);
    await changes[date]();
  }
  await moveClock(lab, '2026-04-02');

  async function datesIn(period) {
    const work = daysOf(period).map((day) => ({
      result: {id: day, operatorId: person},
      day,
      tests: [],
      device: meter.id,
    }));
    const runs = await lab.read((scope) => unauthorizedRuns(scope, period, work));
    return runs.map(({day}) => Number(day.slice(8)));
  }
  const march = {from: '2026-03-02', to: '2026-03-31'};
  const alone = (await Promise.all(daysOf(march).map(onlyDay).map(datesIn))).flat();

  expect(await datesIn(march)).toEqual(alone);
  expect(alone).toEqual([2, 3, 7, 8, 11, 12, 15, 16, 19, 20, 24, 25, 29, 30, 31]);
});
