import {moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {addResult, addSeries} from './QcLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

const addDevice = async (assetNo) => (await lab.records.add('equipment', {assetNo, name: 'Analyser'})).id;

async function seriesInUse(values) {
  const series = await addSeries(lab, values);
  await addResult(lab, series, '101');
  return (changes, options) => lab.records.update(series.id, changes, options);
}

test('a series with results cannot be made to mean something else, whatever reason is given', async () => {
  const edit = await seriesInUse({device: await addDevice('EQ-1')});
  const others = {analyte: 'Urea', level: 'High', lot: '51200', unit: 'mmol/L', device: await addDevice('EQ-2')};

  for (const [key, value] of [...Object.entries(others), ['unit', null], ['device', null]]) {
    expect(await problemsOf(edit({[key]: value}, SLIP))).toEqual({[key]: 'qc.relabel.refused'});
  }
});

test('a typing mistake is put right with a reason, which does not excuse the next change', async () => {
  const edit = await seriesInUse({analyte: 'Glucoes', lot: '4587'});
  const unexplained = {key: 'errors.reasonNeeded'};
  const mended = {analyte: 'Glucose', lot: '45871'};
  await moveClock(lab, '2026-03-06');

  await expect(edit(mended)).rejects.toMatchObject(unexplained);
  expect(await edit(mended, SLIP)).toMatchObject({values: mended, corrected: ['analyte', 'lot']});
  await expect(edit({lot: '45872'})).rejects.toMatchObject(unexplained);
  await expect(edit({unit: 'mg/L'})).rejects.toMatchObject(unexplained);
});

test('letter case, a blank label and a series with no results are changed freely', async () => {
  const edit = await seriesInUse({analyte: 'glucose', unit: null});
  const completed = {analyte: 'Glucose', unit: 'mg/dL', device: await addDevice('EQ-1')};
  const unused = await addSeries(lab, {level: 'Level 2'});

  expect((await edit(completed)).values).toMatchObject(completed);
  expect((await lab.records.update(unused.id, {analyte: 'Urea'})).values.analyte).toBe('Urea');
});
