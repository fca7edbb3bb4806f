import {openTestLab, problemsOf} from '../support/TestLab';
import {addResult, addSeries} from './QcLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

const addDevice = async (assetNo) => (await lab.records.add('equipment', {assetNo, name: 'Analyser'})).id;

async function seriesInUse(values) {
  const series = await addSeries(lab, values);
  await addResult(lab, series, '101');
  return (changes) => lab.records.update(series.id, changes);
}

test('a series with results cannot be made to mean something else, whatever reason is given', async () => {
  const edit = await seriesInUse({device: await addDevice('EQ-1')});
  const others = {analyte: 'Urea', level: 'High', lot: '51200', unit: 'mmol/L', device: await addDevice('EQ-2')};

  for (const [key, value] of [...Object.entries(others), ['unit', null], ['device', null]]) {
    expect(await problemsOf(edit({[key]: value, correction: 'Typo'}))).toEqual({[key]: 'qc.relabel.refused'});
  }
});

test('a typing mistake is put right with a reason, which does not excuse the next change', async () => {
  const edit = await seriesInUse({analyte: 'Glucoes', lot: '4587'});
  const unexplained = {correction: 'qc.relabel.explain'};
  const mended = {analyte: 'Glucose', lot: '45871'};

  expect(await problemsOf(edit(mended))).toEqual(unexplained);
  expect((await edit({...mended, correction: 'Checked against the vial'})).values).toMatchObject(mended);
  expect(await problemsOf(edit({lot: '45872'}))).toEqual(unexplained);
  expect(await problemsOf(edit({unit: 'mg/L'}))).toEqual(unexplained);
});

test('letter case, a blank label and a series with no results are changed freely', async () => {
  const edit = await seriesInUse({analyte: 'glucose', unit: null});
  const completed = {analyte: 'Glucose', unit: 'mg/dL', device: await addDevice('EQ-1')};
  const unused = await addSeries(lab, {level: 'Level 2'});

  expect((await edit(completed)).values).toMatchObject(completed);
  expect((await lab.records.update(unused.id, {analyte: 'Urea'})).values.analyte).toBe('Urea');
});
