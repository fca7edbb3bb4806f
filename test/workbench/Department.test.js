import {titleOf} from '../../js/schedules/Tasks';
import {hasUnseen, latestHandovers, markSeen} from '../../js/shifts/Handovers';
import {loadWorkbench} from '../../js/workbench/Boards';
import {cardOf} from '../../js/workbench/CardText';
import {problemStacksOf} from '../../js/workbench/Failures';
import {addLimit, addReading} from '../environment/Fridge';
import {addResult, addSeries} from '../qc/QcLab';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, relaunch, SLIP} from '../support/TestLab';

async function todaysCards(lab) {
  return (await loadWorkbench(lab)).today.cards
    .map((items) => cardOf(items, '2026-03-05'))
    .map(({title, subtitle, chip}) => `${title}: ${subtitle}: ${chip.label}`);
}

async function labWithMeters(count) {
  const lab = await openTestLab();
  const series = [];
  for (let number = 1; number <= count; number++) {
    const {id} = await lab.records.add('equipment', {name: `Glucose meter ${number}`, assetNo: `GM-${number}`});
    series.push(await addSeries(lab, {device: id}));
  }
  return {lab, series};
}

test('QC on like devices is one card, which counts those done and is not green over a failure', async () => {
  const {lab, series} = await labWithMeters(8);
  expect(await todaysCards(lab)).toEqual(['QC · Glucose meter: 8 devices: Pending']);
  for (const one of series.slice(1)) {
    await addResult(lab, one, '100');
  }
  expect(await todaysCards(lab)).toEqual(['QC · Glucose meter: 8 devices, 7 done: Pending']);
  await addResult(lab, series[0], '109', {action: 'New strips'});
  expect(await todaysCards(lab)).toEqual(['QC · Glucose meter: 8 devices, 7 done, 1 failed: Rejected']);
});

test('like failures share a card, and a failed control is shown once', async () => {
  const {lab, series} = await labWithMeters(4);
  for (const one of [...series, series[0]]) {
    await addResult(lab, one, '109', {action: 'New strips'});
  }
  const {unfit, alarms} = await loadWorkbench(lab);
  expect(problemStacksOf(unfit).map(({length}) => length)).toEqual([4]);
  expect([alarms, await todaysCards(lab)]).toEqual([[], []]);
});

test('an expired open lot is shown once, and still counts as overdue', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'reagent.lot', {expiry: '2026-03-06', accepted: 'accepted', openedOn: '2026-03-05'});
  moveClock(lab, '2026-03-09');
  const {unfit, overdue} = await loadWorkbench(lab);
  expect(unfit).toMatchObject([{reason: 'expired'}]);
  expect([overdue.total, overdue.cards]).toEqual([1, []]);
});

test('an unreached critical value, even yesterday’s, and an excursion come first', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'critical_value', {status: 'not_reached'});
  moveClock(lab, '2026-03-06');
  await addReading(lab, await addLimit(lab), '9', {correctiveNote: 'Door closed'});
  const {alarms, today, overdue} = await loadWorkbench(lab);
  expect(alarms.map(({items}) => titleOf(items[0]))).toEqual(['Notify critical value', 'Temperature round']);
  expect([...today.cards, ...overdue.cards]).toEqual([]);
});

test('an unanswered complaint and an open incident rank with the failures', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'complaint');
  await addSample(lab, 'incident');
  const {alarms, today} = await loadWorkbench(lab);
  expect(alarms.map(({items}) => titleOf(items[0]))).toEqual(['Reply to complaint', 'Follow up incident']);
  expect(today.cards).toEqual([]);
});

test('a handover is news to each colleague until they have read it, and again once it is edited', async () => {
  let lab = await openTestLab();
  const isNews = async () => hasUnseen(lab.store.getState(), await lab.read(latestHandovers));
  const [jun, rita] = [await lab.operators.save({name: 'Jun Tan'}), await lab.operators.save({name: 'Rita Silva'})];
  const note = await addSample(lab, 'handover');
  expect(await isNews()).toBe(false);
  await lab.operators.switchTo(jun.id);
  expect(await isNews()).toBe(true);
  await markSeen(lab, await lab.read(latestHandovers));
  lab = await relaunch(lab);
  expect(await isNews()).toBe(false);
  await lab.operators.switchTo(rita.id);
  expect(await isNews()).toBe(true);
  await lab.records.update(note.id, {notes: 'The analyser is down'}, SLIP);
  await lab.operators.switchTo(jun.id);
  expect(await isNews()).toBe(true);
});
