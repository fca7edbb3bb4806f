import Big from 'big.js';
import fc from 'fast-check';
import {analyseAgreement} from '../../js/studies/Agreement';
import {compareMethods} from '../../js/studies/Comparison';
import {analyseInterval, isOutside} from '../../js/studies/Interval';
import {analyseBias, analysePrecision} from '../../js/studies/Precision';
import {analyseRange} from '../../js/studies/Range';
import {analyseUncertainty, sigmaOf} from '../../js/studies/Uncertainty';
import {FERRITIN, PAIRS} from './Examples';

const near = (number, places = 6) => expect.closeTo(number, places);

describe('worked examples', () => {
  test('precision and bias', () => {
    const precision = analysePrecision({
      runs: FERRITIN,
      claimedRepeatabilityCv: 1,
      claimedWithinLabCv: '1.5',
      levels: 3,
    });
    expect(precision).toMatchObject({
      mean: near(140.12),
      repeatabilitySd: near(1.777639),
      withinLabSd: near(2.387467),
      repeatabilityLimitCv: near(1.336085),
      withinLabLimitCv: near(2.24771),
    });
    expect(analyseBias(precision, {target: '142.5', uncertainty: '0.5', levels: 3})).toMatchObject({
      targetSpan: [near(139.643, 3), near(145.357, 3)],
      isSignificant: false,
    });
  });

  test('unequal runs are weighted by their size', () => {
    // By hand: the mean squares are 4/3 within and 19.2 between, and the effective run size is 2.4.
    expect(
      analysePrecision({
        runs: [
          ['1', '3'],
          ['5', '6', '7'],
        ],
      }),
    ).toMatchObject({
      repeatabilitySd: near(Math.sqrt(4 / 3)),
      withinLabSd: near(Math.sqrt(4 / 3 + (19.2 - 4 / 3) / 2.4)),
    });
  });

  test('a comparison', () => {
    expect(compareMethods({pairs: PAIRS})).toMatchObject({
      passingBablok: {
        slope: near(1.05988),
        slopeInterval: [near(1.011765), near(1.105263)],
        intercept: near(-0.072455),
      },
      deming: {slope: near(1.056009), slopeInterval: [near(1.017331), near(1.094687)], intercept: near(-0.122072)},
      meanDifference: near(0.316667),
      sdOfDifferences: near(0.38573),
    });
  });

  test('a measuring range', () => {
    const means = {1: '1.05', 5: '5.1', 10: '10.1', 20: '19.8', 30: '26.9'};
    const verified = (changes, allowed) =>
      analyseRange({
        levels: Object.entries({...means, ...changes}).map(([assigned, mean]) => ({assigned, results: [mean]})),
        allowed,
      }).verified;
    expect(verified({}, {percent: '10'})).toEqual([1, 20]);
    expect(verified({1: '1.1', 30: '27'}, {percent: '10'})).toEqual([1, 30]);
    expect(verified({5: '6'}, {percent: '10'})).toEqual([10, 20]);
    expect(verified({5: '6'}, {percent: '10', amount: '1'})).toEqual([1, 20]);
  });

  test('qualitative agreement', () => {
    expect(analyseAgreement({bothPositive: 47, onlyReference: 3, onlyCandidate: 1, bothNegative: 49})).toMatchObject({
      positivePct: 94,
      positivePctInterval: [near(83.78, 2), near(97.94, 2)],
      negativePct: 98,
      negativePctInterval: [near(89.5, 2), near(99.65, 2)],
      kappa: near(0.92),
    });
  });

  test('a reference interval', () => {
    const follows = (outside, n = 20) =>
      analyseInterval({results: Array.from({length: n}, (_, at) => (at < outside ? '9' : '5')), low: '3.5', high: '5'})
        .follows;
    expect([2, 3, 4, 5].map((outside) => follows(outside))).toEqual(['verified', 'repeat', 'repeat', 'failed']);
    expect([follows(0, 19), follows(5, 6), follows(4, 40)]).toEqual(['tooFew', 'failed', 'verified']);
  });

  test.each([
    ['<0.01', {high: '5'}, false],
    ['<0.01', {low: '0', high: '5'}, false],
    ['<0.01', {low: '0.4', high: '5'}, true],
    ['<1', {low: '0.4', high: '5'}, undefined],
    ['<10', {high: '5'}, undefined],
    ['<0,4', {low: '0.4'}, true],
    ['<=0.4', {low: '0.4'}, undefined],
    ['>1,000', {high: '5'}, undefined],
    ['>90', {low: '60'}, false],
    ['>5', {high: '5'}, true],
    ['≥5', {high: '5'}, undefined],
  ])('%s against %j is outside: %s', (result, limits, expected) => {
    expect(isOutside(result, limits)).toBe(expected);
  });

  test('uncertainty and sigma', () => {
    const lots = [
      {n: 60, cv: 2.1},
      {n: 120, cv: 2.6},
    ];
    expect(analyseUncertainty({lots, calibratorPct: '0.8'})).toEqual({
      pooledCv: near(2.445622),
      expandedPct: near(5.146287),
    });
    expect(sigmaOf({allowedPct: 10, biasPct: -2, cv: 1.6})).toBe(5);
  });
});

describe('any results', () => {
  const whole = fc.integer({min: 1, max: 60});
  const factors = fc.constantFrom('0.1', '0.001', '18.016', '1000');
  const withShuffled = (lists) =>
    lists.chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, {minLength: list.length})));
  const times = (rows, factor) => rows.map((row) => row.map((value) => Big(value).times(factor).toFixed()));
  const IN_UNITS =
    /^(mean|assigned|allowed|verified|intercept.*|meanDifference|sdOfDifferences|limitsOfAgreement|.*Sd)$/;

  /** What the figures should be in a unit that is `factor` times smaller. */
  function scaled(figures, factor, key = '') {
    if (typeof figures === 'number') {
      expect(Number.isFinite(figures)).toBe(true);
      const size = IN_UNITS.test(key) ? Number(factor) : 1;
      return near(figures * size, 5 - Math.log10(size * Math.max(1, Math.abs(figures))));
    }
    if (Array.isArray(figures)) {
      return figures.map((one) => scaled(one, factor, key));
    }
    return typeof figures === 'object'
      ? Object.fromEntries(Object.entries(figures).map(([name, one]) => [name, scaled(one, factor, name)]))
      : figures;
  }

  const runs = fc.array(fc.array(whole, {minLength: 1, maxLength: 6}), {minLength: 1, maxLength: 7});
  const pairs = fc.array(
    fc.tuple(whole, fc.integer({min: -6, max: 6})).map(([x, off]) => [x, x + off]),
    {minLength: 1, maxLength: 40, size: 'max'},
  );
  const levels = fc.uniqueArray(fc.array(whole, {minLength: 2, maxLength: 4}), {selector: ([assigned]) => assigned});

  test.each([
    ['precision', runs, (rows) => analysePrecision({runs: rows, claimedRepeatabilityCv: 2, claimedWithinLabCv: 3.1})],
    ['a comparison', pairs, (rows) => compareMethods({pairs: rows})],
    [
      'a range',
      levels,
      (rows) =>
        analyseRange({levels: rows.map(([assigned, ...results]) => ({assigned, results})), allowed: {percent: 50}}),
    ],
  ])('%s does not depend on their order, and scales with the unit', (name, lists, analyse) => {
    fc.assert(
      fc.property(withShuffled(lists), factors, ([rows, shuffled], factor) => {
        const figures = analyse(times(rows, 1));
        expect(analyse(times(shuffled, 1))).toEqual(scaled(figures, 1));
        expect(analyse(times(rows, factor))).toEqual(scaled(figures, factor));
      }),
      {seed: 15189, numRuns: 300},
    );
  });
});
