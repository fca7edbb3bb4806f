import {errorText} from '../../js/locale/Locale';
import {childClauses} from '../../js/records/evidence/Clauses';
import {HOSTILE, openPack, wordsOf} from '../reports/Reading';
import {exportedCsv, printed} from '../reports/ReportLab';
import {openTestLab, problemsOf} from '../support/TestLab';

const ROUND = {analyte: 'Chemistry', provider: 'Meridian', outcome: 'unsatisfactory', action: 'Recalibrated'};
const GLUCOSE = {analyte: 'Glucose', sample: 'C-01', result: '5.6', target: '5.4', sd: '0.16', grade: 'acceptable'};
const SODIUM = {
  analyte: 'Sodium',
  sample: 'C-01',
  result: '133',
  target: '140',
  allowedPct: '3',
  grade: 'unacceptable',
};
const UREA = {analyte: 'Urea', sample: 'C-02', result: '7'};

const addRound = (lab, results, given) => lab.records.add('eqa.round', {...ROUND, results, ...given});
const correct = (lab, {id}, changes) => lab.records.update(id, changes, {reason: 'Typing mistake'});
const manyRows = (length) => Array.from({length}, (_, index) => ({...GLUCOSE, sample: `C-${index}`}));

test('cells are read as fields are, empty rows are dropped, and each row’s figures are worked out', async () => {
  const lab = await openTestLab();
  const baseExcess = {analyte: 'Base excess', result: '−0.5', target: 0, sd: '0.4'};

  const {values} = await addRound(lab, [
    {...GLUCOSE, result: ' 5,60', sdi: '0', stray: 1},
    {sample: ' '},
    SODIUM,
    baseExcess,
  ]);

  expect(values.results).toEqual([
    {...GLUCOSE, bias: '0.2', biasPct: '3.7', sdi: '1.25'},
    {...SODIUM, bias: '-7', biasPct: '-5', withinAllowed: false},
    {analyte: 'Base excess', result: '-0.5', target: '0', sd: '0.4', bias: '-0.5', sdi: '-1.25'},
  ]);
});

test('a result exactly at the allowed error is within it', async () => {
  const rows = ['144.2', '144.201'].map((result) => ({...SODIUM, sample: result, result}));
  const {values} = await addRound(await openTestLab(), rows);
  expect(values.results.map(({biasPct, withinAllowed}) => [biasPct, withinAllowed])).toEqual([
    ['3', true],
    ['3', false],
  ]);
});

test('each problem names its row, as typed, and its column', async () => {
  const lab = await openTestLab();
  const results = [GLUCOSE, {}, {result: 'high', sd: '0', grade: 'fine'}, {...GLUCOSE, analyte: 'glucose '}];

  const {problems} = await lab.records.preview('eqa.round', {...ROUND, results});

  expect(errorText(problems.results)).toBe('Check 2 rows, starting with row 3.');
  expect(
    Object.entries(problems.results.cells).flatMap(([row, cells]) =>
      Object.entries(cells).map(([column, {key}]) => `${row} ${column} ${key}`),
    ),
  ).toEqual([
    '2 analyte problems.required',
    '2 result problems.notANumber',
    '2 sd problems.notAbove',
    '2 grade problems.notAnOption',
    '3 sample table.problems.repeated',
  ]);
});

test.each([
  [manyRows(201), 'tooManyRows'],
  ['Glucose 5.6', 'notRows'],
  [[null], 'notRows'],
  [[['Glucose']], 'notRows'],
])('what is too long, or is not rows, is refused (%#)', async (results, problem) => {
  expect(await problemsOf(addRound(await openTestLab(), results))).toEqual({results: `table.problems.${problem}`});
});

test('a round’s counts follow its grades, unless others were typed, and those cannot hide a failure', async () => {
  const lab = await openTestLab();
  const round = await addRound(lab, [GLUCOSE, SODIUM, UREA]);
  expect(round.values).toMatchObject({nResults: '2', nAcceptable: '1', scorePct: '50'});

  const regraded = await correct(lab, round, {results: [GLUCOSE, SODIUM, {...UREA, grade: 'borderline'}]});
  expect(regraded.values).toMatchObject({nResults: '3', nAcceptable: '2'});

  await correct(lab, round, {nResults: '20', nAcceptable: '19'});
  expect((await correct(lab, round, {results: [SODIUM]})).values.scorePct).toBe('95');
  expect(await problemsOf(correct(lab, round, {nAcceptable: '20'}))).toEqual({
    nAcceptable: 'indicators.problems.hidesUnacceptable',
  });
});

test.each([
  ['a corrected cell', [GLUCOSE, SODIUM, {...UREA, result: '7.1'}], [['Result of Urea · C-02', '7', '7.1']]],
  [
    'a row removed above a corrected one',
    [GLUCOSE, {...UREA, grade: 'not_graded'}],
    [
      ['Grade of Urea · C-02', '', 'Not graded'],
      [
        'Removed from Results by sample',
        '',
        expect.stringMatching(/^Sodium · C-01 · Result 133 · Target 140 · .*Unacceptable/),
      ],
    ],
  ],
  ['a renamed row', [GLUCOSE, SODIUM, {...UREA, sample: 'C-03'}], [['Sample of Urea · C-03', 'C-02', 'C-03']]],
  ['a row added first', [{analyte: 'Iron'}, GLUCOSE, SODIUM, UREA], [['Added to Results by sample', '', 'Iron']]],
  [
    'a new order',
    [UREA, GLUCOSE, SODIUM],
    [['Order of Results by sample', expect.stringMatching(/^Glucose/), expect.stringMatching(/^Urea/)]],
  ],
])('the history shows %s, and nothing else', async (_, results, changes) => {
  const lab = await openTestLab();
  const round = await addRound(lab, [GLUCOSE, SODIUM, UREA], {nResults: '20', nAcceptable: '19'});

  await correct(lab, round, {results});

  const [latest] = await lab.history.ofRecord(round.id);
  expect(latest.changes.map(({label, from, to}) => [label, from, to])).toEqual(changes);
});

test('a record is found by the words in its table', async () => {
  const lab = await openTestLab();
  const {id} = await addRound(lab, [GLUCOSE, SODIUM]);
  await addRound(lab, [GLUCOSE]);
  expect((await lab.records.page({of: 'eqa', query: 'sodium 133 unacceptable'})).records).toMatchObject([{id}]);
});

test('a CSV has a line for each row, in which numbers stay numbers and text stays text', async () => {
  const lab = await openTestLab();
  await addRound(lab, [{...GLUCOSE, analyte: '=1+1'}, SODIUM]);
  await addRound(lab, null, {provider: 'Northgate'});
  const headings = ['Row', 'Analyte', 'Bias', 'Relative bias (%)', 'Grade'].map(
    (label) => `Results by sample: ${label}`,
  );

  const lines = await exportedCsv(lab, {of: 'eqa'});

  expect(lines.map((line) => ['Scheme provider', ...headings].map((heading) => line[heading]))).toEqual([
    ['Meridian', '1', "'=1+1", '0.2', '3.7', 'Acceptable'],
    ['Meridian', '2', 'Sodium', '-7', '-5', 'Unacceptable'],
    ['Northgate', '', '', '', '', ''],
  ]);
});

test('a PDF and a pack print the table under its record', async () => {
  const lab = await openTestLab();
  await addRound(lab, [{...GLUCOSE, analyte: HOSTILE}]);
  const {path} = await lab.reports.pack({clauses: childClauses(), period: {}});
  const pack = openPack(await lab.device.files.readAll(path));

  for (const html of [
    await printed(lab, 'list', {title: 'EQA', filter: {of: 'eqa', period: {}}}),
    pack.pages.map(pack.page).find((page) => page.includes('Results by sample')),
  ]) {
    expect(html).not.toContain('<script>');
    expect(wordsOf(html)).toContain(
      `Analyte Sample Result Target SD Bias Relative bias SD index Grade ${HOSTILE} C-01 5.6 5.4 0.16 0.2 3.7 % 1.25 Acceptable`,
    );
  }
});

test('a table’s rows count towards the length of a PDF', async () => {
  const lab = await openTestLab();
  for (let round = 0; round < 16; round++) {
    await addRound(lab, manyRows(200), {roundNo: String(round)});
  }
  await expect(printed(lab, 'list', {title: 'EQA', filter: {of: 'eqa', period: {}}})).rejects.toMatchObject({
    key: 'reports.tablesTooLongForPdf',
  });
});
