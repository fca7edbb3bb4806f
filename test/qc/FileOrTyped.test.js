import fc from 'fast-check';
import {RESULT} from '../../js/qc/Results';
import {judgeResults} from '../../js/qc/Westgard';
import {daysOf} from '../../js/utilities/Dates';
import {commit, previewLines} from '../import/ImportLab';
import {at, moveClock, openTestLab} from '../support/TestLab';
import {addSeries, EVERY_RULE} from './QcLab';

const LOTS = [
  ['1', 'A'],
  ['1', 'B'],
  ['2', 'C'],
];

const row = fc.record({
  lot: fc.nat(2),
  value: fc.constantFrom(100.5, 102.5, 103, 103, 104.5, 105, 105, 107, 95),
  day: fc.constantFrom('2026-03-03', '2026-03-04'),
  time: fc.tuple(fc.nat(3), fc.nat(3), fc.nat(9)).map(([hour, tens, minute]) => `1${hour}:${tens}${minute}`),
  isSaved: fc.boolean(),
});

async function openLots() {
  const lab = await openTestLab({today: '2026-03-02'});
  const series = [];
  for (const [level, lot] of LOTS) {
    series.push(await addSeries(lab, {level, lot, rules: EVERY_RULE}));
  }
  await moveClock(lab, '2026-03-05');
  await lab.records.update(series[0].id, {targetMean: '99', appliesFrom: '2026-03-04'});
  async function type(rows) {
    for (const {lot, value, day, time} of rows) {
      await lab.records.add(RESULT, {series: series[lot].id, value, occurredAt: at(day, time), action: 'Checked'});
    }
  }
  return {lab, type, verdicts: async () => (await lab.records.find({of: RESULT})).map(verdictOf)};
}

const verdictOf = ({occurredAt, values}) => `${occurredAt} ${values.z} ${values.accepted} ${values.violations ?? ''}`;

const preview = (lab, rows) =>
  previewLines(lab, RESULT, [
    'Test;Level;Lot;Date and time;Result;Action',
    ...rows.map(({lot, value, day, time}) => `Glucose;${LOTS[lot].join(';')};${day} ${time};${value};Checked`),
  ]);

test('a file among saved results gets the verdicts of typing them in any order, and its undo takes them back', async () => {
  const files = fc.uniqueArray(row, {minLength: 40, maxLength: 50, selector: ({day, time}) => day + time});
  for (const rows of fc.sample(files, {seed: 15189, numRuns: 8, unbiased: true})) {
    const [typed, filed] = [await openLots(), await openLots()];
    await typed.type(rows);
    await commit(
      filed.lab,
      await preview(
        filed.lab,
        rows.filter(({isSaved}) => isSaved),
      ),
    );
    const before = await filed.verdicts();
    const shown = await preview(filed.lab, rows);
    const promised = shown.entries.map(({record}) => verdictOf(record));
    const batch = await commit(filed.lab, shown);

    expect(await filed.verdicts()).toEqual(await typed.verdicts());
    expect(await filed.verdicts()).toEqual(expect.arrayContaining(promised));
    await filed.lab.imports.undo(batch, 'Wrong file');
    expect(await filed.verdicts()).toEqual(before);
  }
}, 120000);

test.each([
  ['1.290,5', '1.300', '998,25'],
  ['1 290,5', '1\u00a0300', '998,250'],
])('a column of %s, %s and %s reads as a clean one', async (...values) => {
  const {lab} = await openLots();
  const rows = values.map((value, hour) => ({lot: 2, value, day: '2026-03-03', time: `1${hour}:00`}));
  expect((await preview(lab, rows)).entries.map(({record}) => record.values.value)).toEqual([
    '1290.5',
    '1300',
    '998.25',
  ]);
});

test.each([
  ['as it was previewed', []],
  ['after a result was typed since its preview', [{lot: 1, value: 105, day: '2026-01-10', time: '07:30'}]],
])('a long file has the verdicts of one pass over all results, %s', async (_, typedSince) => {
  const {lab, type} = await openLots();
  const hours = daysOf({from: '2026-01-01', to: '2026-01-25'}).flatMap((day) =>
    Array.from({length: 24}, (__, hour) => ({day, time: `${hour}:00`})),
  );
  const values = fc.sample(row, {seed: 15189, numRuns: 2 * hours.length, unbiased: true}).map(({value}) => value);
  const rows = hours.flatMap((hour) => [1, 2].map((lot) => ({...hour, lot, value: values.pop()})));
  const [before, after] = ['7:00', '8:00'].map((time) =>
    rows.find((one) => one.day === '2026-01-10' && one.time === time),
  );
  [before.value, after.value] = [100, 104.5];

  const previewed = await preview(lab, rows);
  await type(typedSince);
  await commit(lab, previewed);

  const stored = await lab.records.find({of: RESULT, oldestFirst: true, withoutLinks: true});
  const onePass = judgeResults(stored.map((one) => ({...one.values, seriesId: one.subject, runId: one.occurredAt})));
  expect(stored).toHaveLength(rows.length + typedSince.length);
  expect(stored.map((one) => one.values.violations ?? [])).toEqual(onePass.map(({violations}) => violations));
  const following = stored.find(({occurredAt}) => occurredAt === new Date(at('2026-01-10', '08:00')).toISOString());
  expect(following.values.violations.includes('2_2s')).toBe(typedSince.length > 0);
});
