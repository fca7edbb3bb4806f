import {withColumn, withReading} from '../../js/import/reader/Mapping';
import {openTestLab, relaunch} from '../support/TestLab';
import {answering, commit, importLines, openLines, previewLines} from './ImportLab';
import {local} from './Sheets';

async function labWithFridge() {
  const lab = await openTestLab();
  await lab.records.add('env_limit', {location: 'Fridge 1', min: 2, max: 8});
  return lab;
}

const firstRow = async (lab, {mapping}) => (await lab.imports.preview(mapping)).rows[0].values;

test('a file with known headings takes the earlier columns and answers, which can still be changed', async () => {
  const before = await labWithFridge();
  const first = await openLines(before, 'environment', 'Zeit;Wert', '02/01/2026 08:00;41');
  expect(first.isRemembered).toBe(false);
  const chosen = withColumn({...first.mapping, place: 'Fridge 1'}, first.mapping.format.fieldsByKey.temperature, 1);
  const answered = withReading(withReading(chosen, 'readAt', {spelling: 'mdy'}), 'temperature', {unit: 'fahrenheit'});
  await commit(before, await before.imports.preview(answered));

  const lab = await relaunch(before);
  const next = await openLines(lab, 'environment', 'February', 'ZEIT;Wert', '02/03/2026 08:00;50');
  expect(next).toMatchObject({isRemembered: true, mapping: {place: 'Fridge 1'}});
  expect(await lab.imports.obstacleIn(next.mapping)).toBeUndefined();
  expect(await firstRow(lab, next)).toEqual({readAt: local('2026-02-03T08:00'), temperature: '10'});
  expect(await firstRow(lab, {mapping: withReading(next.mapping, 'readAt', {spelling: 'dmy'})})).toMatchObject({
    readAt: local('2026-03-02T08:00'),
  });
});

test('what a later file says for itself outranks what was remembered', async () => {
  const lab = await labWithFridge();
  await importLines(lab, 'environment', ['Time,Temp', '01/31/2026 08:00,5'], {place: 'Fridge 1'});

  const next = await openLines(lab, 'environment', 'Unit:,Fahrenheit', 'Time,Temp', '13/02/2026 08:00,41');
  expect(next.isRemembered).toBe(true);
  expect(await firstRow(lab, next)).toEqual({readAt: local('2026-02-13T08:00'), temperature: '5'});
});

test('a matched name is remembered, but only from an import that was confirmed', async () => {
  const lab = await labWithFridge();
  const [{id}] = await lab.records.find({of: 'env_limit'});
  const preview = (day) => previewLines(lab, 'environment', ['Date,Location,Temp', `${day},F1,4`]);
  const matched = await answering(lab, await preview('2026-01-13'), id);
  expect((await preview('2026-01-14')).entries).toEqual([]);

  await commit(lab, matched);
  expect(await preview('2026-01-14')).toMatchObject({questions: [{answer: id}], entries: [{input: {limit: id}}]});
});
