import fc from 'fast-check';
import {afterKey} from '../../js/controls/KeypadKeys';
import {qcChartSpec} from '../../js/qc/ChartSpec';
import {RESULT} from '../../js/qc/Results';
import {judgeResults} from '../../js/qc/Westgard';
import {commit, importLines, previewLines, valuesOf} from '../import/ImportLab';
import {at, openTestLab, SLIP} from '../support/TestLab';
import {addResult, addSeries, EVERY_RULE, hitsOn} from './QcLab';

const CHECKED = {action: 'Checked'};

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

test('a missed result is judged by its own day’s target, even if that was changed on the day it was set up', async () => {
  const series = await addSeries(lab);
  await addResult(lab, series, '100.5', {day: '2026-02-20'});
  await lab.records.update(series.id, {targetMean: '103', targetSd: '1'});

  expect((await addResult(lab, series, '99.5', {day: '2026-02-26'})).values).toMatchObject({
    accepted: true,
    mean: '100',
  });
});

test('levels added at one earlier time are a run, until one of them is moved', async () => {
  const levels = [
    await addSeries(lab, {rules: EVERY_RULE}),
    await addSeries(lab, {level: 'Level 2', rules: EVERY_RULE}),
  ];
  const high = await addResult(lab, levels[0], '104.6', {day: '2026-03-03'});
  const low = await addResult(lab, levels[1], '95.2', {day: '2026-03-03', ...CHECKED});
  const hits = () => Promise.all([high, low].map((result) => hitsOn(lab, result)));

  expect(await hits()).toEqual(Array(2).fill(['1_2s', 'R_4s_run']));
  await lab.records.update(high.id, {occurredAt: at('2026-03-03', '14:00')}, SLIP);
  expect(await hits()).toEqual(Array(2).fill(['1_2s']));
});

test('a repeat names the rejection that counts against it, and passes once that is marked corrected', async () => {
  const series = await addSeries(lab);
  const failure = await addResult(lab, series, '109', {action: 'Recalibrated'});
  const repeat = async () => (await lab.records.preview(RESULT, {series: series.id, value: '99.9'})).record;

  expect(await lab.qc.explain(await repeat())).toMatchObject([{rule: 'R_4s', results: [{id: failure.id}, {}]}]);
  await lab.records.update(failure.id, {problemCorrected: true});
  expect((await repeat()).values.accepted).toBe(true);
});

test('a sentence about results under different targets gives each its own', async () => {
  const series = await addSeries(lab);
  for (const day of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await addResult(lab, series, '103', {day});
  }
  await lab.records.update(series.id, {targetMean: '103'});

  const [{sentence}] = await lab.qc.explain(await addResult(lab, series, '105.2', CHECKED));

  expect(sentence).toBe(
    'Four results in a row are each more than 1 SD above their own mean: 103, 103, 103 against 100 ± 2; 105.2 against 103 ± 2.',
  );
});

test.each([
  ['<0.010', -5],
  ['> 500', 5],
])('%s is saved as written, rejected, drawn at the edge and left out of the figures', async (typed, y) => {
  const series = await addSeries(lab);
  await addResult(lab, series, '101');
  const {values} = await addResult(lab, series, typed, CHECKED);
  const next = await addResult(lab, series, '99');
  const chart = await lab.qc.chart(series.id);

  expect(values).toMatchObject({value: typed.replace(' ', ''), accepted: false});
  expect(next.values.accepted).toBe(true);
  expect(qcChartSpec(chart).points[1]).toMatchObject({y, tone: 'problem'});
  expect(chart.statistics).toMatchObject({n: 2, mean: '100'});
});

test('the keypad types a value beyond the measuring range', () => {
  expect(['bound', 'point', '0', '1'].reduce(afterKey, '')).toBe('<0.01');
  expect(['5', 'bound', 'bound', '0'].reduce(afterKey, '')).toBe('>50');
});

describe('the same results get the same verdicts', () => {
  const value = fc.constantFrom('100', '100.5', '102.5', '103', '103', '103', '104.5', '104.6', '95.2', '107', '<50');
  // Runs of up to three levels a minute apart, with each run an hour after the last.
  const runs = fc.array(fc.tuple(value, fc.option(value), fc.option(value)), {minLength: 12, maxLength: 16});
  const timeOf = (run, level) => `${String(run).padStart(2, '0')}:0${level}`;
  const resultsIn = (values, run) =>
    values.flatMap((one, level) => (one ? {value: one, level, time: timeOf(run, level)} : []));
  const inputOf = (levels, result) => ({
    series: levels[result.level].id,
    value: result.value,
    occurredAt: at('2026-03-04', result.time),
    ...CHECKED,
  });

  const WAYS = {
    async keypad(own, levels, all) {
      for (const results of all) {
        const [{runId}] = await own.qc.planRun(results.map(({level}) => levels[level].id));
        for (const result of results) {
          await own.qc.saveInRun({...inputOf(levels, {...result, time: results[0].time}), runId});
        }
      }
    },
    async form(own, levels, all) {
      for (const result of all.flat().reverse()) {
        await own.records.add(RESULT, inputOf(levels, result));
      }
    },
    async file(own, levels, all) {
      const lines = all
        .flat()
        .map((result) => `2026-03-04 ${result.time},Level ${result.level + 1},Glucose,${result.value}`);
      const file = (some) => ['Date,Level,Test,Result', ...some];
      await importLines(own, RESULT, file(lines.slice(0, 10)));
      const preview = await previewLines(own, RESULT, file(lines));
      const previewed = preview.entries.map(({record}) => record.values.violations);
      await commit(own, preview);
      expect((await valuesOf(own, RESULT)).slice(10).map(({violations}) => violations)).toEqual(previewed);
    },
  };

  test('by keypad, form and file', async () => {
    const rulesHit = new Set();
    async function agree(values) {
      const all = values.map(resultsIn);
      const plain = all.flatMap((results, run) =>
        results.map((result) => ({
          ...result,
          seriesId: result.level,
          runId: run + 1,
          mean: 100,
          sd: 2,
          rules: EVERY_RULE,
        })),
      );
      const expected = judgeResults(plain).map(({violations}) => violations);
      expected.flat().forEach((rule) => rulesHit.add(rule));
      for (const [way, enter] of Object.entries(WAYS)) {
        const own = await openTestLab();
        const levels = await Promise.all(
          [1, 2, 3].map((level) => addSeries(own, {level: `Level ${level}`, rules: EVERY_RULE})),
        );
        await enter(own, levels, all);
        expect({[way]: (await valuesOf(own, RESULT)).map(({violations = []}) => violations)}).toEqual({
          [way]: expected,
        });
      }
    }

    await fc.assert(fc.asyncProperty(runs, agree), {seed: 15189, numRuns: 10, unbiased: true, endOnFailure: true});

    expect(rulesHit).toEqual(new Set([...EVERY_RULE, 'beyond_measuring_range']));
  }, 180000);
});
