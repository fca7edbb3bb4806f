import {readRows} from '../../js/import/reader/Rows';
import {tableFormatOf} from '../../js/import/Tables';
import {analyteSpec, measureOf} from '../../js/indicators/ChartSpecs';
import {eqaOverview, ROUND} from '../../js/indicators/EqaRounds';
import {typeOf} from '../../js/records/definitions/Definitions';
import {openLines} from '../import/ImportLab';
import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

const addRound = (month, results, more) =>
  lab.records.add(ROUND, {
    analyte: 'Chemistry',
    provider: 'Meridian',
    closingDate: `2025-0${month}-10`,
    outcome: 'satisfactory',
    exceptionReason: 'Reviewed',
    results,
    ...more,
  });

const samples = (analyte, ...results) =>
  results.map((result, index) => ({analyte, sample: `S${index}`, result, target: '100', sd: '2'}));

const flags = async () =>
  (await lab.read(eqaOverview)).analytes.map(({name, unacceptable, leaning}) => [name, unacceptable.length, leaning]);

test('a provider’s sheet fills a round’s table, in its own words', async () => {
  const format = tableFormatOf(typeOf(ROUND), typeOf(ROUND).fieldsByKey.results);
  const {mapping} = await openLines(
    lab,
    format,
    'Test,Specimen,Your result,Peer mean,Peer SD,Evaluation',
    'Urea,A,5.2,5,0.1,Satisfactory',
    'Urea,B,18,20,0.5,Fail',
  );

  const {values} = await addRound(
    1,
    readRows(mapping).map((row) => row.values),
  );

  expect(values.results).toMatchObject([
    {sample: 'A', bias: '0.2', biasPct: '4', sdi: '2', grade: 'acceptable'},
    {sample: 'B', bias: '-2', biasPct: '-10', sdi: '-4', grade: 'unacceptable'},
  ]);
});

test('an unacceptable result is flagged first, even in a round that passed, until its analyte passes', async () => {
  await addRound(2, [...samples('Albumin', '101'), ...samples('Urea', '100', '107')]);
  await addRound(1, samples('Urea', '100'));
  await addRound(3, [...samples('Albumin', '99'), {analyte: 'Urea', grade: 'not_graded'}]);
  await addRound(4, samples('Urea', '100'), {device: (await addSample(lab, 'equipment')).id});
  expect(await flags()).toEqual([
    ['Urea', 1, undefined],
    ['Albumin', 0, undefined],
    ['Urea', 0, undefined],
  ]);

  await addRound(5, samples('Urea', '101'));
  expect((await flags()).map(([, count]) => count)).toEqual([0, 0, 0]);
});

test('a result such as <0.01 keeps its grade, and has no bias', async () => {
  const {values} = await addRound(1, [{...samples('Troponin', '<0.01')[0], grade: 'unacceptable'}]);

  expect(values.results.map(({result, bias, sdi}) => [result, bias, sdi])).toEqual([['<0.01', undefined, undefined]]);
  expect(await flags()).toEqual([['Troponin', 1, undefined]]);
});

test('a bias is flagged while it stays on one side for three rounds, and charted in SD', async () => {
  await addRound(1, samples('Urea', '99', '101'));
  await addRound(2, samples('Urea', '99', '98'));
  await addRound(3, samples('Urea', '99', '98'));
  expect(await flags()).toEqual([['Urea', 0, undefined]]);

  await addRound(4, samples('Urea', '97', '98'));
  expect(await flags()).toEqual([['Urea', 0, {side: -1, rounds: 3}]]);
  const [{rounds}] = (await lab.read(eqaOverview)).analytes;
  expect(analyteSpec(rounds, measureOf(rounds)).points.map(({y}) => Number(y))).toEqual([
    -0.5, 0.5, -0.5, -1, -0.5, -1, -1.5, -1,
  ]);

  await addRound(5, samples('Urea', '97', '101'));
  expect(await flags()).toEqual([['Urea', 0, undefined]]);
});
