import {qcChartSpec} from '../../js/qc/ChartSpec';
import {chipOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {addResult, addSeries, EVERY_RULE, hitsOn} from './QcLab';

const action = 'Recalibrated';
let lab;
let series;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-05-01'});
  series = await addSeries(lab);
  await moveClock(lab, '2026-05-20');
});

const awaitingNotes = async () => (await lab.schedules.open({sourceType: 'record_due'})).map((item) => item.sourceId);

test('Acceptance 6: 107 against 100 ± 2 is a 1_3s rejection that needs a note and is marked on the chart', async () => {
  expect(await problemsOf(addResult(lab, series, '107'))).toEqual({action: 'problems.required'});

  const result = await addResult(lab, series, '107', {action});

  expect(result.values).toMatchObject({z: '3.5', violations: ['1_2s', '1_3s'], ruleHits: '1-3s', accepted: false});
  expect(qcChartSpec(await lab.qc.chart(series.id)).points).toMatchObject([{id: result.id, y: '3.5', tone: 'problem'}]);
  expect(await lab.qc.explain(result)).toMatchObject([
    {rule: '1_3s', sentence: '107 is 3.5 SD above the mean, beyond the 3 SD limit.'},
  ]);
});

test('a verdict looks the same on the chart, in the list and in Inspection', async () => {
  for (const value of ['100', '105', '107']) {
    await addResult(lab, series, value, {action});
  }
  const tonesIn = async (view) =>
    (await view.records.find({of: 'iqc', oldestFirst: true})).map((one) => chipOf(one).tone);
  const tones = ['done', 'warning', 'problem'];

  expect(await tonesIn(lab)).toEqual(tones);
  expect(await tonesIn(lab.inspector)).toEqual(tones);
  expect(qcChartSpec(await lab.inspector.qc.chart(series.id)).points.map(({tone}) => tone)).toEqual(tones);
});

describe('a correction judges the later results again', () => {
  test('back-dating rejects the next result, says so in its history and asks for its note', async () => {
    const third = await addResult(lab, series, '105', {day: '2026-05-03'});
    const second = await addResult(lab, series, '105', {day: '2026-05-02'});

    expect([await hitsOn(lab, second), await hitsOn(lab, third)]).toEqual([['1_2s'], ['1_2s', '2_2s']]);
    expect((await lab.history.ofRecord(third.id))[0].changes).toContainEqual({
      label: 'Accepted',
      from: 'Yes',
      to: 'No',
    });
    expect(await awaitingNotes()).toEqual([third.id]);

    await lab.records.update(third.id, {action});
    expect(await awaitingNotes()).toEqual([]);
  });

  test.each([
    ['editing the value', (id) => lab.records.update(id, {value: '100.5'}, SLIP)],
    ['deleting', (id) => lab.records.remove(id, 'Wrong level')],
    ['marking the problem corrected', (id) => lab.records.update(id, {problemCorrected: true})],
    [
      'moving it to another series',
      async (id) => lab.records.update(id, {series: (await addSeries(lab, {lot: 'B'})).id}),
    ],
  ])('%s lifts the rejection that it caused', async (_, correct) => {
    const first = await addResult(lab, series, '105', {day: '2026-05-02'});
    const second = await addResult(lab, series, '105', {day: '2026-05-03', action});

    await correct(first.id);

    expect((await lab.records.get(second.id)).values).toMatchObject({violations: ['1_2s'], accepted: true, action});
  });

  test('a result moved later is not compared with itself', async () => {
    const result = await addResult(lab, series, '105', {day: '2026-05-02'});

    await lab.records.update(result.id, {occurredAt: at('2026-05-04')});

    expect(await hitsOn(lab, result)).toEqual(['1_2s']);
  });

  test('results of one instant are judged in the order of entry', async () => {
    const first = await addResult(lab, series, '105', {day: '2026-05-02'});
    const second = await addResult(lab, series, '105', {day: '2026-05-02', action});

    await lab.records.update(first.id, {value: '105.5'});

    expect([await hitsOn(lab, first), await hitsOn(lab, second)]).toEqual([['1_2s'], ['1_2s', '2_2s']]);
  });
});

test('saving a back-dated result reads as few rows in a long series as in a short one', async () => {
  const [connection] = lab.device.database.connections.values();
  async function rowsReadAmong(count) {
    const {id} = await addSeries(lab, {analyte: `Analyte ${count}`});
    const resultAt = (_, n) => ({series: id, value: 100, occurredAt: at(n % 2 ? '2026-05-02' : '2026-05-19')});
    await lab.records.addMany('iqc.quantitative', Array.from({length: count}, resultAt));
    const execute = jest.spyOn(connection, 'execute');
    await addResult(lab, {id}, '101', {day: '2026-05-10'});
    const rows = await Promise.all(execute.mock.results.map(({value}) => value));
    execute.mockRestore();
    return rows.flat().flatMap((row) => (row.lists ? JSON.parse(row.lists) : row)).length;
  }

  const amongFew = await rowsReadAmong(30);

  expect(amongFew).toBeGreaterThan(18);
  expect(await rowsReadAmong(600)).toBe(amongFew);
});

describe('a run', () => {
  async function enterRun(entries) {
    const device = (await addSample(lab, 'equipment')).id;
    const values = new Map();
    for (const [analyte, level, value, note = action] of entries) {
      values.set((await addSeries(lab, {analyte, level, device, rules: EVERY_RULE})).id, {value, note});
    }
    for (const {series: one, runId} of await lab.qc.planRun([...values.keys()])) {
      const {value, note} = values.get(one.id);
      const input = {series: one.id, runId, value};
      const {problems} = await lab.records.preview('iqc.quantitative', input);
      await lab.qc.saveInRun({...input, action: problems.action && note});
    }
    return lab.records.find({of: 'iqc', oldestFirst: true});
  }

  const BOTH_HIGH = [
    ['Urea', 'Level 2', '104.8'],
    ['urea ', 'Level 1', '104.4'],
  ];

  test('rejects both levels beyond 2 SD, and one note serves them', async () => {
    const [first, second] = await enterRun(BOTH_HIGH);

    expect([first.values, second.values]).toMatchObject(Array(2).fill({violations: ['1_2s', '2_2s_run'], action}));
    expect((await lab.qc.explain(first))[0].sentence).toBe(
      'In one run, this level and Level 2 are more than 2 SD above their means.',
    );
    expect(await awaitingNotes()).toEqual([]);
  });

  test('leaves a level that has a note of its own with that note', async () => {
    const [first, second] = await enterRun([
      ['Urea', 'Level 1', '107', 'New vial opened'],
      ['Urea', 'Level 2', '108', 'Probe cleaned'],
    ]);

    expect([first.values, second.values]).toMatchObject([
      {accepted: false, action: 'New vial opened'},
      {accepted: false, action: 'Probe cleaned'},
    ]);
  });

  test('clears one level when the other is corrected', async () => {
    const [first, second] = await enterRun(BOTH_HIGH);

    await lab.records.update(second.id, {value: '100.8'}, SLIP);

    expect(await hitsOn(lab, first)).toEqual(['1_2s']);
  });

  test('never compares different analytes, even after an edit', async () => {
    const [alt, first, second] = await enterRun([...BOTH_HIGH, ['ALT', 'Level 1', '105']]);
    expect(alt.values.violations).toEqual(['1_2s']);

    await lab.records.update(second.id, {series: series.id}, SLIP);

    expect(await hitsOn(lab, first)).toEqual(['1_2s']);
  });
});
