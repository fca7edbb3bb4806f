import {cardOf} from '../../js/workbench/CardText';
import {cardsOf} from '../../js/workbench/Groups';
import {addLimit, addReading} from '../environment/Fridge';
import {addResult, addSeries} from '../qc/QcLab';
import {openTestLab} from '../support/TestLab';
import {listed} from './Listed';

async function todaysCards(lab, most = 5) {
  const groups = cardsOf(await listed(lab, 'today'), most);
  return groups
    .map((items) => cardOf(items, lab.store.getState().today))
    .map(({subtitle, chip}) => `${subtitle}: ${chip.label}`);
}

test('a rejected control is not shown as done until it has been repeated', async () => {
  const lab = await openTestLab();
  const low = await addSeries(lab);
  const high = await addSeries(lab, {level: 'Level 2'});
  await addResult(lab, low, '100');
  await addResult(lab, high, '107', {action: 'Recalibrated'});
  expect(await todaysCards(lab)).toEqual(['Level 2: Rejected', 'Level 1: Done']);
  expect(await todaysCards(lab, 0)).toEqual(['Level 2: Rejected']);

  lab.device.clock.advance(60000);
  await addResult(lab, high, '101');
  expect(await todaysCards(lab)).toEqual(['Level 1, Level 2: Done']);
});

test('an excursion marks its own slot until a recheck is in range', async () => {
  const lab = await openTestLab();
  const fridge = await addLimit(lab, {slots: ['morning', 'afternoon']});
  await addReading(lab, fridge, '5', {slot: 'morning'});
  await addReading(lab, fridge, '8.5', {slot: 'afternoon', correctiveNote: 'Door closed'});
  expect(await todaysCards(lab)).toEqual(['Afternoon · Fridge 1: Out of range', 'Morning · Fridge 1: Done']);

  await addReading(lab, fridge, '6', {slot: 'afternoon'});
  expect(await todaysCards(lab)).toEqual(['Morning, Afternoon · Fridge 1: Done']);
});
