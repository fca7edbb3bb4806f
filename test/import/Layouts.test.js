import {withColumn, withGiven, withReading} from '../../js/import/reader/Mapping';
import {moveClock, openTestLab, relaunch} from '../support/TestLab';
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

const withOrder = ({mapping}, spelling) => withReading({...mapping, place: 'Fridge 1'}, 'readAt', {spelling});

test('a day that reads alike in both orders neither gives an order nor changes the one that was chosen', async () => {
  const lab = await labWithFridge();
  const open = (day) => openLines(lab, 'environment', 'Time,Temp', `${day} 08:00,5`);
  await importLines(lab, 'environment', ['Time,Temp', '01/01/2026 08:00,5'], {place: 'Fridge 1'});
  const second = await open('01/02/2026');
  expect(await lab.imports.obstacleIn(second.mapping)).toMatchObject({key: 'import.refused.dateOrderNeeded'});

  await commit(lab, await lab.imports.preview(withOrder(second, 'mdy')));
  await importLines(lab, 'environment', ['Time,Temp', '02/02/2026 08:00,5']);
  expect(await firstRow(lab, await open('02/03/2026'))).toMatchObject({readAt: local('2026-02-03T08:00')});
});

test('°C in a later file’s title outranks °F that was chosen for a file that named no scale', async () => {
  const lab = await labWithFridge();
  const {mapping} = await openLines(lab, 'environment', 'Time,Temp', '2026-01-13 08:00,41');
  const chosen = withReading({...mapping, place: 'Fridge 1'}, 'temperature', {unit: 'fahrenheit'});
  await commit(lab, await lab.imports.preview(chosen));

  const next = await openLines(lab, 'environment', 'Unit:,Celsius', 'Time,Temp', '2026-01-14 08:00,5');
  expect(await firstRow(lab, next)).toMatchObject({temperature: '5'});
});

test('a column that was empty the first time is read once it is filled', async () => {
  const lab = await openTestLab();
  await lab.records.add('equipment', {assetNo: 'EQ-1', name: 'Analyser'});
  const headings = 'Asset no,Date,Work,Result';
  await importLines(lab, 'maintenance', [headings, 'EQ-1,2026-01-13,Lamp,']);

  const {entries} = await previewLines(lab, 'maintenance', [headings, 'EQ-1,2026-01-14,Lamp,Fail'], {
    given: {action: 'Called'},
  });
  expect(entries[0].record.values.outcome).toBe('problem_found');
});

test('a logger’s place is asked again where the file’s name or title is of another', async () => {
  const lab = await labWithFridge();
  await lab.records.add('env_limit', {location: 'Fridge 12', min: 2, max: 8});
  const lines = ['Time,Temp', '2026-01-13 08:00,5'];
  await importLines(lab, 'environment', lines, {place: 'Fridge 1'});
  const placeFor = async (fileName, ...titles) => {
    const {sheets} = await openLines(lab, 'environment', ...titles, ...lines);
    return (await lab.imports.map('environment', sheets, fileName)).mapping.place;
  };

  expect(await placeFor('fridge_01 March.csv')).toBe('Fridge 1');
  expect(await placeFor('FRIDGE12.csv')).toBeUndefined();
  expect(await placeFor('log.csv', 'Plot title: Fridge 12')).toBeUndefined();
});

test('a date given for every row does not back-date the new rows of a later list, nor double its old ones', async () => {
  const lab = await openTestLab();
  const {id} = await lab.operators.save({name: 'Jun Tan'});
  const type = 'competency.authorization';
  const lines = ['Name,Scope,Valid until', 'Maya Okafor,Glucose,2027-01-31'];
  const grown = [...lines, 'Maya Okafor,Urea,2027-06-30'];
  await importLines(lab, type, lines, {
    given: {occurredAt: local('2026-03-01T08:00'), activity: 'perform_test', grantedBy: id},
  });
  await moveClock(lab, '2026-06-30', '12:00');

  expect((await openLines(lab, type, ...lines)).isRemembered).toBe(true);
  const {mapping, isRemembered} = await openLines(lab, type, ...grown);
  expect({isRemembered, ...mapping.given}).toMatchObject({isRemembered: false, occurredAt: null, grantedBy: id});
  const {entries} = await lab.imports.preview(withGiven(mapping, {occurredAt: local('2026-06-29T08:00')}));
  expect(entries.map(({input}) => input.scope)).toEqual(['Urea']);
});
