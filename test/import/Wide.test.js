import {formatOf} from '../../js/import/reader/Formats';
import {withReading} from '../../js/import/reader/Mapping';
import {proposeMapping} from '../../js/import/reader/Proposal';
import {readRows} from '../../js/import/reader/Rows';
import {openSheets} from '../../js/import/reader/SheetFile';
import {withWideColumns} from '../../js/import/reader/Wide';
import {rejectedRows} from '../../js/import/SharedSheets';
import {csvLines} from '../../js/utilities/Csv';
import {at, currentOperator, openTestLab} from '../support/TestLab';
import {commit, importLines, previewLines, reasonsIn, valuesOf} from './ImportLab';
import {csv, local, readFile, refusalOf} from './Sheets';

const rowsOf = (type, ...lines) => readFile(type, csv(...lines)).rows;

test('a column for each fridge gives a reading for each filled cell, in its own scale', () => {
  const [first, second] = ['2026-01-13T08:00', '2026-01-14T08:10'].map(local);
  const log = csv(
    'Date,Time,Fridge 1,Fridge 1 max,Fridge 2 (°F),Freezer,Store RH %,Initials',
    '2026-01-13,08:00,4.1,6,41,-21,40,SA',
    '2026-01-14,08:10,,,-,-20,,SB',
  );
  expect(refusalOf('environment', log)).toContain('“Fridge 1” are in °C or °F');
  const inCelsius = (mapping) =>
    ['temperature', 'maxSeen'].reduce((changed, key) => withReading(changed, key, {unit: 'celsius'}), mapping);
  expect(readFile('environment', log, inCelsius).rows).toEqual([
    {readAt: first, location: 'Fridge 1', temperature: '4.1', maxSeen: '6'},
    {readAt: first, location: 'Fridge 2', temperature: '5'},
    {readAt: first, location: 'Freezer', temperature: '-21'},
    {readAt: first, location: 'Store', humidity: '40'},
    {readAt: second, location: 'Freezer', temperature: '-20'},
  ]);
});

test('columns whose names do not sound like places can be chosen by hand', () => {
  const {rows} = readFile('environment', csv('Date,Alpha,Beta', '2026-01-13,4,5'), (mapping) =>
    withWideColumns(mapping, [1, 2]),
  );
  expect(rows.map(({location, temperature}) => location + temperature)).toEqual(['Alpha4', 'Beta5']);
});

test.each([
  ['in their headings', 'Analyte,Lot,Low mean,Low SD,Low CV,Mean High,SD High'],
  ['in the row above', ',,Low,,,High,\nAnalyte,Lot,Mean,SD,CV,Mean,SD'],
])('QC targets with their levels %s give a series for each', (_, headings) => {
  expect(rowsOf('qc_series', headings, 'Urea,7,5.5,0.2,3.6,15,0.5', 'Iron,7,12,1,8.3,,')).toEqual([
    {analyte: 'Urea', lot: '7', level: 'Low', targetMean: '5.5', targetSd: '0.2'},
    {analyte: 'Urea', lot: '7', level: 'High', targetMean: '15', targetSd: '0.5'},
    {analyte: 'Iron', lot: '7', level: 'Low', targetMean: '12', targetSd: '1'},
  ]);
});

test.each([
  [
    'dates',
    ['Authorized until,Urea,Glucose (POCT)', 'Jun Tan,2027-09-30,09/2027', 'Ana Ruiz,-,2027-09-30'],
    '2027-09-30',
  ],
  ['ticks', [',Urea,Glucose (POCT)', 'Jun Tan,✓,Y', 'Ana Ruiz,No,✓'], undefined],
])('a matrix of %s gives an authorization for each, once what it lacks is given', async (_, lines, validUntil) => {
  const lab = await openTestLab();
  await importLines(lab, 'personnel.profile', ['Name,Position', 'Jun Tan,', 'Ana Ruiz,']);
  await importLines(lab, 'test_menu', ['Test,Unit', 'Urea,', 'Glucose (POCT),']);
  const given = {activity: 'perform_test', grantedBy: currentOperator(lab).id, occurredAt: at('2026-01-05')};

  await importLines(lab, 'competency.authorization', lines, {given});

  const granted = await lab.records.find({of: 'competency', oldestFirst: true});
  expect(granted.map(({links, values}) => [links.person.name, links.test.values.name, values.validUntil])).toEqual([
    ['Jun Tan', 'Urea', validUntil],
    ['Jun Tan', 'Glucose (POCT)', validUntil],
    ['Ana Ruiz', 'Glucose (POCT)', validUntil],
  ]);
  expect((await importLines(lab, 'competency.authorization', lines)).values.added).toBe('0');
});

test('a bad cell rejects only its own reading, and comes back alone to be mended', async () => {
  const lab = await openTestLab();
  await importLines(lab, 'env_limit', ['Location,Range', 'Fridge 1,2-8', 'Fridge 2,2-8']);
  const preview = await previewLines(lab, 'environment', [
    'Date,Fridge 1,Fridge 2',
    '13.01.2026,4,5x',
    '14.01.2026,,6',
  ]);
  expect(reasonsIn(preview)).toEqual({2: 'Fridge 2: “5x” is not a number.'});
  await commit(lab, preview);

  const mended = await importLines(lab, 'environment', [csvLines(rejectedRows(preview)).replace(',5x', ',5')]);
  expect(mended.values).toMatchObject({added: '1', rejected: '0'});
  expect((await valuesOf(lab, 'environment')).map(({value}) => value)).toEqual(['4', '5', '6']);
});

test('any columns can be read, with no record type behind them', () => {
  const number = (key, label) => ({key, label, type: 'number'});
  const format = formatOf({
    fields: [
      {key: 'analyte', label: 'Analyte', type: 'text', required: true},
      {key: 'level', label: 'Level', type: 'text', required: true},
      ...[
        ['mean', 'Mean'],
        ['low', 'Lower limit'],
        ['high', 'Upper limit'],
      ].map((names) => number(...names)),
    ],
    range: {from: 'low', to: 'high'},
    wide: {across: 'level', cells: ['mean', 'range']},
  });
  const bytes = csv('Analyte,L1 Mean,L1 Range,L2 Mean,L2 Range', 'Urea,5.5,4.9 - 6.1,16,15.0 – 17');
  expect(readRows(proposeMapping(openSheets(bytes, format), format)).map(({values}) => values)).toEqual([
    {analyte: 'Urea', level: 'L1', mean: '5.5', low: '4.9', high: '6.1'},
    {analyte: 'Urea', level: 'L2', mean: '16', low: '15', high: '17'},
  ]);
});
