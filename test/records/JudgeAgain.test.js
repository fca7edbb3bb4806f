import {stateOf} from '../../js/records/definitions/Values';
import {openItems} from '../../js/schedules/Items';
import {titleOf} from '../../js/schedules/Tasks';
import {addResult, addSeries} from '../qc/QcLab';
import {addSample} from '../support/Samples';
import {openTestLab, SLIP} from '../support/TestLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

const statesOf = async (of) => (await lab.records.find({of, oldestFirst: true})).map((record) => stateOf(record).id);
const owedNotes = async () => (await lab.read(openItems)).map(titleOf).filter((title) => title.startsWith('Explain'));

async function correct(record, values) {
  await lab.records.update(record.id, values, SLIP);
  return lab.judging.judgeAgain(record, 'Target mistyped');
}

test('results judged by a mistyped mean are judged again, with the reason in their history', async () => {
  const series = await addSeries(lab, {targetMean: '104'});
  const results = [];
  for (const value of ['140', '141', '139']) {
    results.push(await addResult(lab, series, value, {action: 'Checked'}));
  }

  expect(await correct(series, {targetMean: '140'})).toEqual({judged: 3, changed: 3});

  await addResult(lab, series, '139.5');
  expect(await statesOf('iqc')).toEqual(Array(4).fill('accepted'));
  expect(await lab.judging.offer(series)).toEqual([]);
  const reasons = await lab.read(({sql}) =>
    sql('SELECT reason FROM audit WHERE entity_id = ? AND reason IS NOT NULL', [results[2].id]),
  );
  expect(reasons).toEqual([{reason: 'Judged again: Target mistyped'}]);
});

test('a result that a mistyped SD let through is rejected, and asks for its action', async () => {
  const series = await addSeries(lab, {targetSd: '20'});
  await addResult(lab, series, '110');

  await correct(series, {targetSd: '2'});

  expect(await statesOf('iqc')).toEqual(['rejected']);
  expect(await owedNotes()).toEqual(['Explain rejected QC']);
});

test('so is a reading under a mistyped limit', async () => {
  const limit = await addSample(lab, 'env_limit', {max: '80'});
  await lab.records.add('environment', {limit: limit.id, value: '11'});

  await correct(limit, {max: '8'});

  expect(await statesOf('environment')).toEqual(['out_of_range']);
  expect(await owedNotes()).toEqual(['Explain reading out of range']);
});

describe('an indicator’s result', () => {
  const addIndicator = () =>
    addSample(lab, 'indicator.definition', {unit: 'count', direction: 'at_most', target: '50'});
  const measure = ({id}) =>
    lab.records.add('indicator.measurement', {indicator: id, month: '2026-02-01', numerator: '9'});

  test('is judged again under a mistyped target', async () => {
    const indicator = await addIndicator();
    await measure(indicator);

    await correct(indicator, {target: '5'});

    expect(await statesOf('indicator.measurement')).toEqual(['missed']);
    expect(await owedNotes()).toEqual(['Explain missed target']);
  });

  test('keeps its own month’s target when that changes on the day it was set up', async () => {
    const indicator = await addIndicator();
    await lab.records.update(indicator.id, {target: '5'});

    expect((await measure(indicator)).values).toMatchObject({target: '50', met: true});
  });
});

test('a group’s target offers the results of all its devices', async () => {
  const group = (await addSample(lab, 'device_group')).id;
  await addSample(lab, 'equipment', {group});
  await addSample(lab, 'equipment', {group});
  const shared = await addSeries(lab, {group, targetMean: '104'});
  for (const copy of await lab.records.find({of: 'qc_series'})) {
    await addResult(lab, copy, '140', {action: 'Checked'});
  }

  expect(await correct(shared, {targetMean: '140'})).toEqual({judged: 2, changed: 2});
});

test('a change from today offers nothing, and an offer needs a reason and can be declined', async () => {
  const series = await addSeries(lab);
  await addResult(lab, series, '101');
  await lab.records.update(series.id, {targetMean: '103'});
  expect(await lab.judging.offer(series)).toEqual([]);

  await lab.records.update(series.id, {targetSd: '0.2'}, SLIP);
  expect(await lab.judging.offer(series)).toHaveLength(1);
  await expect(lab.judging.judgeAgain(series, ' ')).rejects.toMatchObject({key: 'errors.reasonNeeded'});
  await lab.judging.decline(series);

  expect(await lab.judging.offer(series)).toEqual([]);
  expect(await statesOf('iqc')).toEqual(['accepted']);
});

test('a change that is moved to an earlier day offers only the results since then', async () => {
  const series = await addSeries(lab);
  await addResult(lab, series, '101', {day: '2026-02-20'});
  const later = await addResult(lab, series, '101', {day: '2026-03-02'});
  await lab.records.update(series.id, {targetMean: '103'});

  await lab.records.update(series.id, {}, {appliesFrom: '2026-03-01'});

  expect((await lab.judging.offer(series)).map(({id}) => id)).toEqual([later.id]);
});
