import {qcChartSpec} from '../../js/qc/ChartSpec';
import {setUpOf} from '../../js/qc/Series';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, problemsOf} from '../support/TestLab';
import {addResult, addSeries, SIX_RULES} from './QcLab';

const action = 'Recalibrated';
let lab;
let device;
let series;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-04-01'});
  device = (await addSample(lab, 'equipment', {name: 'Analyser A'})).id;
  series = await addSeries(lab, {device});
  await moveClock(lab, '2026-05-20');
});

test('a series starts with the six rules, needs an SD above zero, and is set up once', async () => {
  expect(series.values.rules).toEqual(SIX_RULES);
  expect(await problemsOf(addSeries(lab, {targetSd: '0'}))).toEqual({targetSd: 'problems.notAbove'});
  expect(await problemsOf(addSeries(lab, {device, analyte: ' glucose'}))).toEqual({lot: 'problems.duplicate'});
});

test('a result keeps the target and rules it was judged by, and a new target applies from its date', async () => {
  const old = await addResult(lab, series, '103', {day: '2026-05-12'});
  await lab.records.update(series.id, {targetMean: '90', rules: ['1_2s'], appliesFrom: '2026-05-10'});

  const edited = await lab.records.update(old.id, {value: '103.5'});
  const before = await addResult(lab, series, '99', {day: '2026-05-09'});
  const after = await addResult(lab, series, '99', {day: '2026-05-10'});

  expect(edited.values).toMatchObject({mean: '100', rules: SIX_RULES, z: '1.75'});
  expect(before.values).toMatchObject({mean: '100', z: '-0.5'});
  expect(after.values).toMatchObject({mean: '90', violations: ['1_2s'], accepted: true});
  const {lines, points} = qcChartSpec(await lab.qc.chart(series.id));
  expect(points.map(({y}) => y)).toEqual(['-0.5', '4.5', '1.75']);
  expect(lines.filter(({label}) => label)).toEqual([]);
});

test('with every rule switched off, any result is accepted', async () => {
  await lab.records.update(series.id, {rules: []});

  expect((await addResult(lab, series, '120')).values.accepted).toBe(true);
});

test('an ended series takes no later result, and its old ones stay editable', async () => {
  const result = await addResult(lab, series, '100');
  await lab.records.update(series.id, {endedOn: '2026-05-15'});

  expect(await problemsOf(addResult(lab, series, '100'))).toEqual({series: 'qc.seriesEnded'});
  expect((await addResult(lab, series, '100', {day: '2026-05-15'})).day).toBe('2026-05-15');
  expect((await lab.records.update(result.id, {note: 'Checked'})).values.note).toBe('Checked');
});

test('a new lot starts from the old one’s set-up, and needs its own lot and mean', async () => {
  const old = await lab.records.update(series.id, {cycleDays: '7', closedDays: ['sun'], endedOn: '2026-05-19'});

  expect(Object.keys(await problemsOf(lab.records.add('qc_series', setUpOf(old))))).toEqual(['lot', 'targetMean']);
  const next = await lab.records.add('qc_series', {...setUpOf(old), lot: '46000', targetMean: '102'});

  expect(next).toMatchObject({day: '2026-05-20', values: {device, targetSd: '2', cycleDays: '7', closedDays: ['sun']}});
  expect(next.values.endedOn).toBeUndefined();
});

test('from 20 accepted results on, their mean and SD are offered as the target', async () => {
  await addResult(lab, series, '120', {action, problemCorrected: true});
  for (let n = 0; n < 19; n++) {
    await addResult(lab, series, n % 2 ? '102' : '99');
  }
  expect(await lab.qc.observed(series)).toMatchObject({statistics: {n: 19}, offer: undefined});

  await addResult(lab, series, '102');
  const {offer} = await lab.qc.observed(series);

  expect(offer).toEqual({targetMean: '100.5', targetSd: '1.54'});
  expect((await lab.qc.observed(await lab.records.update(series.id, offer))).offer).toBeUndefined();
});

describe('the chart', () => {
  test('has the mean and three SD each side, and leaves rejections out of its figures', async () => {
    for (const value of ['98', '102', '160']) {
      await addResult(lab, series, value, {action});
    }
    const chart = await lab.qc.chart(series.id);

    expect(chart.statistics).toEqual({n: 2, mean: '100', sd: '2.83', cv: '2.8'});
    expect(qcChartSpec(chart).lines.map(({label}) => label)).toEqual(['106', '104', '102', '100', '98', '96', '94']);
    expect(qcChartSpec(chart).yDomain).toEqual([-4, 4]);
  });

  test('opens on the last 30 days, or around an older result', async () => {
    const old = await addResult(lab, series, '101', {day: '2026-04-02'});
    const recent = await addResult(lab, series, '99');
    const idsOn = async (view) => (await lab.qc.chart(series.id, view)).results.map(({id}) => id);

    expect(await idsOn()).toEqual([recent.id]);
    expect(await idsOn({resultId: old.id})).toEqual([old.id]);
    expect(await idsOn({period: {}})).toEqual([old.id, recent.id]);
  });
});

test('a monthly review freezes the figures of its instrument’s month', async () => {
  const elsewhere = await addSeries(lab, {analyte: 'Urea'});
  await addResult(lab, elsewhere, '100', {day: '2026-04-10'});
  for (const [day, value] of Object.entries({'04-01': '98', '04-15': '102', '04-30': '109', '05-01': '101'})) {
    await addResult(lab, series, value, {day: `2026-${day}`, action});
  }
  const summary = 'Glucose · Level 1 · 45871\nn 2, Mean 100, SD 2.83, CV 2.8%, 1 rejected';

  const review = await lab.records.add('iqc.review', {device, conclusion: 'acceptable'});
  await addResult(lab, series, '100', {day: '2026-04-02'});
  await lab.signOffs.withdraw(review.id, 'To be discussed');
  const summaryAfter = async (changes) =>
    (await lab.records.update(review.id, changes, {reason: 'Typing mistake'})).values.summary;

  expect(review.values.summary).toBe(summary);
  expect(await summaryAfter({note: 'Discussed'})).toBe(summary);
  expect(await summaryAfter({device: null})).toMatch(
    /^Glucose .* Analyser A\nn 3, .*\n\nUrea .*\nn 1, Mean 100, 0 rejected$/,
  );
  expect(await summaryAfter({month: '2026-03-01'})).toBe('No quantitative results in this month.');
});
