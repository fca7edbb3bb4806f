import {trendSpec} from '../../js/indicators/ChartSpecs';
import {currentTrends} from '../../js/indicators/Trends';
import {moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';

let lab, haemolysis;

const define = (values) =>
  lab.records.add('indicator.definition', {
    name: 'Haemolysed samples',
    unit: 'percent',
    direction: 'at_most',
    target: '2',
    ...values,
  });

const measure = (month, numerator, denominator, indicator = haemolysis) =>
  lab.records.add('indicator.measurement', {indicator: indicator.id, month: `${month}-01`, numerator, denominator});

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
  haemolysis = await define();
});

test('a result on the target meets it, and one that only rounds to it needs an action', async () => {
  expect((await measure('2026-01', '20', '1000')).values).toMatchObject({value: '2', target: '2', met: true});
  expect(await problemsOf(measure('2026-02', '200001', '10000000'))).toEqual({action: 'problems.required'});
});

test('a target can be a floor, or zero', async () => {
  const coverage = await define({name: 'EQA coverage', direction: 'at_least', target: '95'});
  const errors = await define({name: 'Incorrect reports', unit: 'count', target: '0'});

  expect((await measure('2026-01', '19', '20', coverage)).values.met).toBe(true);
  expect(await problemsOf(measure('2026-02', '18', '20', coverage))).toEqual({action: 'problems.required'});
  expect((await measure('2026-01', '0', null, errors)).values.met).toBe(true);
  expect(await problemsOf(measure('2026-02', '1', null, errors))).toEqual({action: 'problems.required'});
});

test('a month is judged by the target then in force, and a saved result keeps its target', async () => {
  const february = await measure('2026-02', '15', '1000');
  await moveClock(lab, '2026-04-02');
  await lab.records.update(haemolysis.id, {target: '1'});
  await moveClock(lab, '2026-05-04');

  expect((await measure('2026-03', '15', '1000')).values).toMatchObject({target: '2', met: true});
  expect(await problemsOf(measure('2026-04', '15', '1000'))).toEqual({action: 'problems.required'});

  await lab.records.update(haemolysis.id, {appliesFrom: '2026-01-01'});
  expect((await lab.records.update(february.id, {note: 'Checked'})).values).toMatchObject({target: '2', met: true});
});

test('figures that cannot be right are refused', async () => {
  await measure('2026-01', '10', '1000');

  expect(await problemsOf(measure('2026-01', '11', '1000'))).toEqual({month: 'problems.duplicate'});
  expect(await problemsOf(measure('2026-02', '1,000', '90000'))).toEqual({numerator: 'problems.maybeThousands'});
  expect(await problemsOf(measure('2026-02', '1000', '10'))).toMatchObject({
    numerator: 'indicators.problems.moreThanTotal',
  });
  expect(await problemsOf(define({target: '101'}))).toEqual({target: 'indicators.problems.over100'});
  expect(await problemsOf(lab.records.update(haemolysis.id, {unit: 'count'}))).toEqual({
    unit: 'indicators.problems.unitInUse',
  });
});

test('a trend runs by month, marks a miss, and leaves a gap for a deleted result', async () => {
  await define({name: 'Clotted samples', endedOn: '2026-03-01'});
  await measure('2026-02', '10', '1000');
  await lab.records.remove((await measure('2026-01', '12', '1000')).id, 'Wrong report');
  await lab.records.update(
    (await measure('2025-12', '1', '1000')).id,
    {numerator: '25', action: 'Ward retrained'},
    SLIP,
  );

  const trends = await lab.inspector.read(currentTrends);
  const {points, gaps, lines} = trendSpec(trends[0].indicator, trends[0].trend);
  expect(trends).toHaveLength(1);
  expect(points.slice(9)).toMatchObject([{y: '2.5', tone: 'problem'}, {y: null}, {y: '1', tone: 'done'}]);
  expect(gaps).toEqual([10]);
  expect(lines).toMatchObject([{y: 2}]);
});

test('minutes can have decimals, and a count cannot', async () => {
  const median = await define({name: 'Median turnaround', unit: 'minutes', target: '45'});
  expect((await measure('2026-01', '42,5', null, median)).values).toMatchObject({value: '42.5', met: true});
  expect(await problemsOf(measure('2026-02', '1,440', null, median))).toEqual({numerator: 'problems.maybeThousands'});
  expect(await problemsOf(measure('2026-02', '1.5', '100'))).toEqual({numerator: 'problems.notWhole'});
});
