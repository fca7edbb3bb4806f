import Big from 'big.js';
import fc from 'fast-check';
import {statisticsOf} from '../../js/qc/Statistics';
import {judgeResults, zOf} from '../../js/qc/Westgard';
import {EVERY_RULE, SIX_RULES} from './QcLab';

const result = (value, more) => ({
  seriesId: 'low',
  value: String(value),
  mean: '100',
  sd: '2',
  rules: SIX_RULES,
  ...more,
});

const hitsOf = (results) => judgeResults(results).map(({violations}) => violations.join(' '));

const times = (count, value) => Array(count).fill(value);

describe('within a series of mean 100 and SD 2', () => {
  test.each([
    ['a result exactly on 2 SD is clean', [104], ['']],
    ['one exactly on 3 SD is only a warning', [106], ['1_2s']],
    ['one beyond 3 SD hits both single rules', [107], ['1_2s 1_3s']],
    ['a spread of exactly 4 SD is no R_4s', [104, 96], ['', '']],
    ['opposite sides are R_4s, not 2_2s', [104.5, 95.5], ['1_2s', '1_2s R_4s']],
    ['R_4s needs no warning on its second result', [105, 96.4], ['1_2s', 'R_4s']],
    ['a wide spread on one side is no R_4s', [100.2, 109], ['', '1_2s 1_3s']],
    ['nor is one from the mean', [100, 109], ['', '1_2s 1_3s']],
    ['a rejected result stays in later windows', [107, 105], ['1_2s 1_3s', '1_2s 2_2s']],
    ['2_2s needs its two in a row', [105, 100, 105], ['1_2s', '', '1_2s']],
    ['4_1s falls on the fourth, with no warning', times(4, 102.5), ['', '', '', '4_1s']],
    ['four exactly on 1 SD are clean', times(4, 102), times(4, '')],
    ['4_1s needs one side', [102.5, 102.5, 97.5, 102.5], times(4, '')],
    ['results on the mean are on neither side', times(10, 100), times(10, '')],
    ['10_x falls on the tenth, and on each after it', times(11, 101), [...times(9, ''), '10_x', '10_x']],
    ['a result on the mean breaks a run of ten', [...times(5, 101), 100, ...times(5, 101)], times(11, '')],
  ])('%s', (_, values, hits) => {
    expect(hitsOf(values.map((value) => result(value)))).toEqual(hits);
    expect(hitsOf(values.map((value) => result((200 - value).toFixed(1))))).toEqual(hits);
  });

  test('only 1_2s leaves a result accepted', () => {
    const verdicts = judgeResults([100, 105, 107].map((value) => result(value)));

    expect(verdicts.map(({accepted}) => accepted)).toEqual([true, true, false]);
  });

  test('a corrected problem starts every window afresh', () => {
    expect(hitsOf([result(105), result(107, {problemCorrected: true}), result(105)])).toEqual([
      '1_2s',
      '1_2s 1_3s 2_2s',
      '1_2s',
    ]);
  });

  test('a rule that is switched off never hits', () => {
    expect(judgeResults([result(107, {rules: ['1_2s']})])).toMatchObject([{violations: ['1_2s'], accepted: true}]);
  });

  test('another series neither joins nor breaks a window', () => {
    const verdicts = judgeResults([result(105), result(95, {seriesId: 'high'}), result(105)]);

    expect(verdicts[1].violations).toEqual(['1_2s']);
    expect(verdicts[2].hits).toContainEqual({rule: '2_2s', indexes: [0, 2]});
  });
});

test('limits are exact in decimals', () => {
  expect(hitsOf([result('1.3', {mean: '1.0', sd: '0.1'})])).toEqual(['1_2s']);
  expect(hitsOf([result('5.7', {mean: '5.5', sd: '0.1'})])).toEqual(['']);
});

test('a result on a limit has not passed it, and one a hair beyond has, whatever the size of the figures', () => {
  const decimal = (least) =>
    fc.tuple(fc.integer({min: least}), fc.nat(18)).map(([digits, places]) => Big(`${digits}e-${places}`));
  const limit = fc.constantFrom([0, '10_x'], [1, '4_1s'], [2, '1_2s'], [3, '1_3s']);
  const isExact = fc.property(
    decimal(-(2 ** 31)),
    decimal(1),
    limit,
    fc.constantFrom(-1, 1),
    fc.integer({min: 1, max: 25}),
    (mean, sd, [multiple, rule], side, places) => {
      const hitAt = (hairs) => {
        const value = Big(`${hairs}e-${places}`).plus(multiple).times(sd).times(side).plus(mean).toFixed();
        return hitsOf(times(10, result(value, {mean: mean.toFixed(), sd: sd.toFixed(), rules: [rule]}))).at(-1);
      };
      expect([-1, 0, 1].map(hitAt)).toEqual([multiple === 0 ? rule : '', '', rule]);
    },
  );
  fc.assert(isExact, {seed: 15189, numRuns: 1000});
});

test('across a change of target, each result counts in its own SD', () => {
  const [before, after] = [{sd: '3'}, {mean: '50', sd: '0.3'}];

  expect(hitsOf([result(107, before), result(49.5, after)])[1]).toBe('');
  expect(hitsOf([result(107, before), result(49.49, after)])[1]).toBe('R_4s');
});

describe('across the levels of a run', () => {
  const low = (value, more) => result(value, {runId: 'a', rules: EVERY_RULE, ...more});
  const high = (value, more) => low(value, {seriesId: 'high', ...more});

  test.each([
    ['the same side rejects both', [low(104.4), high(104.8)], times(2, '1_2s 2_2s_run')],
    ['opposite sides reject both', [low(104.4), high(95.2)], times(2, '1_2s R_4s_run')],
    ['a level within 2 SD takes no part', [low(105), high(96)], ['1_2s', '']],
    ['other runs are not compared', [low(105), high(105, {runId: 'b'})], times(2, '1_2s')],
    ['nor are results with no run', [low(105, {runId: undefined}), high(105, {runId: undefined})], times(2, '1_2s')],
    ['the rules are off at first', [low(105, {rules: SIX_RULES}), high(105, {rules: SIX_RULES})], times(2, '1_2s')],
  ])('%s', (_, results, hits) => expect(hitsOf(results)).toEqual(hits));
});

test('a distance just past a limit is not shown as the limit', () => {
  expect([104, 104.001, 95.999, 100.666, 99.999].map((value) => zOf(result(value)))).toEqual([
    '2',
    '2.01',
    '-2.01',
    '0.33',
    '0',
  ]);
});

test.each([
  [[], {n: 0}],
  [['5'], {n: 1, mean: '5'}],
  [['2', '4', '4', '4', '5', '5', '7', '9'], {n: 8, mean: '5', sd: '2.14', cv: '42.8'}],
  [['7.401', '7.409', '7.396'], {n: 3, mean: '7.402', sd: '0.00656', cv: '0.09'}],
  [['-1', '1'], {n: 2, mean: '0', sd: '1.41'}],
  [['98.995', '100', '101.005'], {n: 3, mean: '100', sd: '1.01', cv: '1.0'}],
  [['98.85', '100', '101.15'], {n: 3, mean: '100', sd: '1.15', cv: '1.2'}],
  [['99999999999999.1', '99999999999999.3'], {n: 2, mean: '99999999999999.2', sd: '0.141', cv: '0.00'}],
])('the statistics of %j', (values, statistics) => expect(statisticsOf(values)).toEqual(statistics));
