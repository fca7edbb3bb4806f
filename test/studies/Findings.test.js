import fc from 'fast-check';
import {chartToSvg} from '../../js/charts/ChartSvg';
import {plotsOf} from '../../js/studies/Plots';
import {workOut} from '../../js/studies/Studies';
import {describeStudy} from '../../js/studies/Wording';
import {CLAIMS, FERRITIN, PAIRS, pairsOf, replicatesOf} from './Examples';

const recordOf = (values) =>
  JSON.parse(JSON.stringify({type: 'method.verification', values: {...values, ...workOut(values)}}));

const precision = (runs, claims, more) => ({
  study: 'precision',
  materials: [{...CLAIMS, ...claims}],
  replicates: replicatesOf(runs),
  ...more,
});
const comparison = (pairs, more) => ({study: 'comparison', allowedErrorPct: '10', pairs: pairsOf(pairs), ...more});
const at = (...levels) => ({decisionLevels: levels.map((level) => ({level}))});
const setOf = (outside, set) => Array.from({length: 20}, (_, n) => ({set, result: n < outside ? '9' : '4'}));
const interval = (...sets) => ({study: 'interval', low: '3.5', high: '5', referenceResults: sets.flat()});
const range = (more) => ({
  study: 'range',
  allowedErrorPct: '10',
  recoveries: Object.entries({0: '0', 5: '5.1', 20: '19.8', 30: '26.9'}).map(([assigned, result]) => ({
    assigned,
    result,
  })),
  ...more,
});
const counts = (bothPositive, onlyReference, onlyCandidate, bothNegative) => ({
  study: 'agreement',
  leastAgreementPct: '95',
  bothPositive,
  onlyReference,
  onlyCandidate,
  bothNegative,
});
const SHUFFLED = Array.from({length: 20}, (_, n) => [10 + n, 10 + ((n * 7 + 12) % 20)]);
const LOOSE = {claimedRepeatabilityCv: '1.2'};
const FAR = {...LOOSE, target: '150'};

test.each([
  ['met', 'Within-lab CV 1.7% verifies the claim of 1.5%', precision(FERRITIN, LOOSE)],
  ['not_met', 'Repeatability CV 1.27% is over 1.25%', precision(FERRITIN)],
  ['no_criteria', 'no claim or limit was given', precision(FERRITIN, {}, {materials: undefined})],
  ['incomplete', 'no results', precision([])],
  ['incomplete', 'One result is too few', precision([[5]])],
  ['incomplete', '3 of 5 runs', precision(FERRITIN.slice(0, 3), LOOSE)],
  ['incomplete', 'only one result', precision([[5], [6], [7]])],
  ['incomplete', 'repeatability alone', precision([Array(10).fill(5)])],
  ['met', 'All results are equal', precision(Array(5).fill(['0.1', '0.1', '0.1']))],
  ['incomplete', 'The mean is zero', precision(Array(5).fill(['0.1', '0.2', '-0.3']))],
  ['met', 'runs differ in size', precision([...FERRITIN, [140]], LOOSE)],
  ['incomplete', 'below the claimed repeatability', precision(FERRITIN, {claimedRepeatabilityCv: '2'})],
  ['incomplete', 'Give the repeatability claim', precision(FERRITIN, {claimedRepeatabilityCv: undefined})],
  ['incomplete', 'Row 26 is <0.01', precision([...FERRITIN, ['<0.01']], LOOSE)],
  ['met', 'no more than chance', precision(FERRITIN, {...LOOSE, target: '141'})],
  ['incomplete', 'too scattered', precision(FERRITIN, {...LOOSE, target: '141'}, {allowedBiasAmount: '0.5'})],
  ['incomplete', 'Give the allowed bias', precision(FERRITIN, FAR)],
  ['met', 'significant, but within the 15 allowed', precision(FERRITIN, FAR, {allowedBiasPct: '10'})],
  ['not_met', '−9.88 is significant, and over the 7.5', precision(FERRITIN, FAR, {allowedBiasPct: '5'})],
  ['met', 'At 7 mmol/L the bias is 0.3467 mmol/L (4.95%)', comparison(PAIRS, {...at('7'), unit: 'mmol/L'})],
  ['met', 'At 7 the bias is 0.27 (3.86%)', comparison(PAIRS, {...at('7'), line: 'deming'})],
  ['incomplete', 'outside the results, which run from 2.8 to 19.5', comparison(PAIRS, at('25'))],
  ['not_met', '1 of 12 differences is over the allowed error, in row 5', comparison(PAIRS)],
  [
    'met',
    'Row 1 differs by 0.1 (10%), within',
    comparison([
      [1, 1.1],
      [0, 0],
    ]),
  ],
  [
    'not_met',
    'Row 2 differs by −1 (−20%), over the 0.5',
    comparison([
      [1, 1],
      [5, 4],
    ]),
  ],
  ['incomplete', 'do not clearly rise together', comparison(SHUFFLED, at('20'))],
  [
    'incomplete',
    'do not clearly rise together',
    comparison(
      PAIRS.map(([x]) => [x, 7]),
      at('7'),
    ),
  ],
  ['met', '1 of 12 differences is over the allowed error', comparison(PAIRS, at('7'))],
  [
    'not_met',
    'differs by 0.00000000001 (100%), over the 0.000000000001',
    comparison([['0.00000000001', '0.00000000002']]),
  ],
  ['met', '"Intercept","value":"0"', comparison(PAIRS.map(([x]) => [Math.round(x * 1e12), Math.round(x * 1.1e12)]))],
  ['incomplete', 'Give the allowed error', range({neededTo: '20', allowedErrorPct: undefined})],
  [
    'met',
    'verified from 40 to 50.',
    range({
      neededFrom: '40',
      recoveries: [...range().recoveries, ...['40', '50'].map((assigned) => ({assigned, result: assigned}))],
    }),
  ],
  ['incomplete', 'One pair', comparison([[1, 1]])],
  ['incomplete', 'give no line', comparison(Array(12).fill([5, 5]), at('5'))],
  ['not_met', 'verified from 0 to 20, which falls short of 0 to 30', range()],
  ['met', 'verified from 0 to 20.', range({neededTo: '20'})],
  ['incomplete', 'beyond the levels tested', range({neededTo: '50'})],
  ['not_met', '83.78 to 97.94%', counts('47', '3', '1', '49')],
  ['incomplete', 'positive by the reference, and the study has 0', counts('0', '0', '0', '20')],
  ['incomplete', 'all four counts', counts('20')],
  ['met', '2 of 20', interval(setOf(2))],
  ['incomplete', 'Test another 20', interval(setOf(3))],
  ['met', 'the second decides', interval(setOf(4), setOf(2, '2'))],
  ['not_met', 'not verified', interval(setOf(3), setOf(3, '2'))],
  ['not_met', '5 of 20', interval(setOf(5), setOf(0, '2'))],
])('%s: “%s”', (finding, words, values) => {
  const record = recordOf(values);
  expect(JSON.stringify(describeStudy(record))).toContain(words);
  expect(record.values.finding).toBe(finding);
});

test.each([
  ['too few results', precision(FERRITIN.slice(0, 1), LOOSE)],
  ['too few controls', {study: 'uncertainty', allowedPct: '5', controlLots: [{n: '2', mean: '5', cv: '1'}]}],
  ['a result that could not be used', comparison([...PAIRS, ['15', '<0.01']], {allowedErrorPct: '15'})],
  ['pairs that are out of step', comparison(SHUFFLED, at('20'))],
])('no sentence says that a criterion is met with %s', (_, values) => {
  const {figures, finding} = workOut(values);
  expect(finding).toBe('incomplete');
  expect(figures.flatMap(({checks}) => checks).filter(({verdict}) => verdict === 'met')).toEqual([]);
});

test('results on both sides of zero give the Passing–Bablok intercept no interval', () => {
  const [, line] = workOut(comparison(PAIRS.map((pair) => pair.map((result) => (result - 7).toFixed(1))))).figures;
  expect(line.slopeInterval).toHaveLength(2);
  expect(line.interceptInterval).toBeUndefined();
});

test.each([
  precision([...FERRITIN, ['<0.01']]),
  comparison([...PAIRS, ['<0.01', '1']]),
  range({recoveries: [{assigned: '0', result: '<0.01'}]}),
  interval(setOf(0), {result: '<0.01'}),
])('the first plot of a $study study shows <0.01 as it was written', (values) => {
  const [first, ...others] = plotsOf(recordOf(values)).map(({spec}) => chartToSvg(spec));
  expect(first).toContain('&lt;0.01');
  expect(others.join()).not.toContain('&lt;0.01');
});

test('a result that is left out changes no figure, and stays in the plots', () => {
  const plain = comparison(PAIRS, at('7'));
  const record = recordOf({...plain, pairs: [...plain.pairs, {reference: '5', candidate: '50', leftOut: 'Clot'}]});

  expect(record.values.figures.slice(1)).toEqual(recordOf(plain).values.figures.slice(1));
  expect(plotsOf(record).map(({spec}) => spec.points.filter(({hollow}) => hollow).map(({y}) => y))).toEqual([
    [50],
    [45],
  ]);
});

test('no results give a missing figure, an unfinished sentence or a broken plot, in any order', () => {
  const number = fc.constantFrom('0', '0', '1', '-1', '0.1', '5', '5', '999999999999999', '0.0000001');
  const result = fc.oneof({weight: 9, arbitrary: number}, fc.constantFrom('<0.01', '>5'));
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const table = (cells) =>
    fc.array(fc.record({...cells, leftOut: maybe(undefined, undefined, 'Clot')}), {maxLength: 25, size: 'max'});
  const call = fc.constantFrom('positive', 'negative');
  const studies = fc.record({
    study: fc.constantFrom('precision', 'comparison', 'range', 'agreement', 'interval'),
    materials: fc.array(
      fc.record({
        level: fc.constant('A'),
        claimedRepeatabilityCv: maybe('1', '3'),
        claimedWithinLabCv: maybe('2'),
        target: maybe('0', '5'),
        targetUncertainty: maybe('0', '1'),
      }),
      {maxLength: 1},
    ),
    replicates: table({level: maybe('A', 'B'), run: maybe('1', '2'), result}),
    pairs: table({reference: result, candidate: result}),
    recoveries: table({assigned: number, result}),
    calls: table({reference: call, candidate: call}),
    referenceResults: table({set: maybe('2'), result}),
    decisionLevels: maybe([{level: '0'}, {level: '1'}]),
    allowedErrorPct: maybe('0', '10'),
    allowedBiasAmount: maybe('0', '1'),
    leastAgreementPct: maybe('90'),
    low: maybe('0'),
    high: maybe('5'),
  });
  fc.assert(
    fc.property(studies, (values) => {
      const record = recordOf(values);
      const {finding, parts} = describeStudy(record);
      const drawn = plotsOf(record).map(({spec}) => chartToSvg(spec));
      expect(JSON.stringify([record.values.figures, finding, parts, drawn])).not.toMatch(
        /NaN|Infinity|null|undefined|\{\{|studies\.| {2}| [.,]/,
      );
      expect(finding.message).toBeTruthy();
      const reversed = Object.entries(values).map(([key, value]) => [
        key,
        Array.isArray(value) ? [...value].reverse() : value,
      ]);
      expect(workOut(Object.fromEntries(reversed)).finding).toBe(record.values.finding);
    }),
    {seed: 15189, numRuns: 400},
  );
});
