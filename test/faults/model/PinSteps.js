/* eslint-env jest */
import {currentOperator} from '../../support/TestLab';
import {entriesOf} from './Model';

// `world.holders` is the Set of the operators who have a PIN. It is no part of the model, since a restore leaves it.

export const PIN = '2468';
export const PRIVATE = ['personnel.health', 'incident.exposure'];

export async function changePin({lab, dice, holders}) {
  const {id} = currentOperator(lab);
  const forgetful = dice.pick(lab.store.getState().operators.filter((operator) => holders.has(operator.id)));
  await lab.pins.markClearingRead();
  if (!holders.has(id) || dice.oneIn(3)) {
    await lab.pins.set(PIN);
    holders.add(id);
  } else if (dice.oneIn(2)) {
    await lab.pins.remove();
    holders.delete(id);
  } else {
    await lab.pins.clear(forgetful.id, 'Forgotten');
    holders.delete(forgetful.id);
  }
}

export function expectPins({lab, holders}) {
  const {operators, pins} = lab.store.getState();
  expect(operators.filter(({id}) => pins[id]?.isSet)).toEqual(operators.filter(({id}) => holders.has(id)));
}

export async function showCovered({lab, model, dice}) {
  const entries = entriesOf(model, PRIVATE);
  const shown = dice.pick(entries);
  await lab.privacy.show(shown.id);
  const isOwn = ({input, enteredBy}) => [input.person, input.operatorId, enteredBy].includes(currentOperator(lab).id);
  const open = (await lab.records.find({of: PRIVATE})).filter((record) => !record.withheld);
  const idsOf = (list) => list.map(({id}) => id).sort();
  expect(idsOf(open)).toEqual(idsOf(entries.filter((entry) => entry === shown || isOwn(entry))));
}
