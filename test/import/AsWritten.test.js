import {withReading} from '../../js/import/reader/Mapping';
import {csv, formatted, local, readFile, refusalOf, workbook} from './Sheets';

const read = (type, ...lines) => readFile(type, csv(...lines));
const column = (type, key, ...lines) => read(type, ...lines).rows.map((row) => row[key]);

test('options match their labels in any case, and anything else names the choices', () => {
  const {rows, rejected} = read(
    'reagent.lot',
    'Item;Lot;Expiry;Type',
    ...['CONTROL', 'made in-house', 'in_house', 'Kit'].map((type) => `A;1;2027-01-01;${type}`),
  );
  expect(rows.map(({itemType}) => itemType)).toEqual(['control', 'in_house', 'in_house']);
  expect(rejected).toEqual({5: expect.stringMatching(/^Type: “Kit” is not one of: Reagent, Calibrator/)});
});

test('"None" is an answer where it is an option, and a cell can hold several options', () => {
  expect(
    column('nonconformity', 'patientImpact', 'Date,What went wrong,Effect on patients', '2026-01-05,Spill,None'),
  ).toEqual(['none']);
  expect(column('env_limit', 'closedDays', 'Location;Range;Closed on', 'A;2-8;Saturday, sun')).toEqual([
    ['sat', 'sun'],
  ]);
});

test('yes, no, Y, N and ticks are read', () => {
  const lines = ['yes', 'Y', '✓', '☑', 'POCT', 'No', 'n', '✗', ''].map((cell, n) => `A${n},Meter,${cell}`);
  expect(column('equipment', 'isPoct', 'Asset no,Name,POCT', ...lines)).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
    false,
    false,
    undefined,
  ]);
});

test('an expiry that is only a month is its last day, and a receipt is not guessed', () => {
  const lines = ['07/2027', '2027-07', 'Jul 2027', '7.2027'].map((month) => `A;1;${month};`);
  const {rows, rejected} = read(
    'reagent.lot',
    'Item;Lot;Expiry;Received',
    ...lines,
    'A;1;13/2027;',
    'A;1;2027-07;2026-01',
  );
  expect(rows.map(({expiry}) => expiry)).toEqual(Array(4).fill('2027-07-31'));
  expect(Object.keys(rejected)).toEqual(['6', '7']);

  const lots = [
    ['Item', 'Lot', 'Expiry'],
    ['A', '1', formatted(46569, 'mmm-yy')],
  ];
  expect(readFile('reagent.lot', workbook({lots})).rows[0].expiry).toBe('2027-07-31');
});

test.each([
  ['-25 to -15', '-25', '-15'],
  ['-15 to -25 °C', '-25', '-15'],
  ['-25--15', '-25', '-15'],
  ['−25 – −15', '-25', '-15'],
  ['4.9 - 6.1', '4.9', '6.1'],
  ['4,9-6,1', '4.9', '6.1'],
  ['+2°C ~ +8°C', '2', '8'],
  ['37 ± 1', '36', '38'],
  ['-80 +/- 10', '-90', '-70'],
  ['41-50 °F', '5', '10'],
])('the range %s fills both limits', (range, min, max) => {
  expect(read('env_limit', 'Location;Range', `A;${range}`).rows).toEqual([{location: 'A', min, max}]);
});

test.each(['-25 -15', '< -18', '4'])('%s is not taken for a range', (range) => {
  expect(read('env_limit', 'Location;Range', `A;${range}`).rejected[2]).toContain('is not a range');
});

test('a length of time is converted to its field’s unit, and a weight in another unit is not taken', () => {
  expect(
    column('test_menu', 'tatRoutineMin', 'Test,Routine TAT (hours)', 'A,4', 'B,1.5', 'C,45 min', 'D,2 days'),
  ).toEqual(['240', '90', '45', '2880']);
  expect(
    column(
      'document',
      'reviewIntervalMonths',
      'Code,Title,Type,Review every',
      'A,a,SOP,2 years',
      'B,b,SOP,Annual',
      'C,c,SOP,6',
    ),
  ).toEqual(['24', '12', '6']);
  expect(column('safety.waste', 'weightKg', 'Date,Type of waste,Weight (lb)', '2026-01-05,Sharps,9')).toEqual([
    undefined,
  ]);
});

describe('a comma that could be a thousands mark', () => {
  const targets = (...means) => csv('Analyte;Level;Lot;Mean;SD', ...means.map((mean) => `A;1;7;${mean};2`));
  const meansIn = (...file) => readFile('qc_series', ...file).rows.map(({targetMean}) => targetMean);

  test('is asked about once for its column', () => {
    const bytes = targets('3,000', '3,400', '12');
    const choosing = (comma) => (mapping) => withReading(mapping, 'targetMean', {comma});
    expect(refusalOf('qc_series', bytes)).toContain('The comma in 3,000, under “Mean”');
    expect(meansIn(bytes, choosing('thousands'))).toEqual(['3000', '3400', '12']);
    expect(meansIn(bytes, choosing('decimal'))).toEqual(['3', '3.4', '12']);
  });

  test('needs no question where the column’s other cells settle it', () => {
    expect(meansIn(targets('3,400', '0,125'))).toEqual(['3.4', '0.125']);
    expect(meansIn(targets('3,400', '1,250.5'))).toEqual(['3400', '1250.5']);
  });
});

describe('a log’s times and values', () => {
  test('a logger’s error value is no reading', () => {
    const {rejected} = read('environment', 'Time,Temp,RH', '2026-01-13 08:00,-999,40', '2026-01-13 09:00,4,-999');
    expect(rejected).toEqual({2: expect.stringContaining('no temperature'), 3: expect.stringContaining('no humidity')});
  });

  test.each([
    ['Date;Time, GMT+02:00;Temp', '2026-01-13;11:00:00 odp.;4'],
    ['Date;Temp;Čas', '2026-01-13;4;11:00:00 odp.'],
  ])('a time that cannot be read under %s rejects its row', (...lines) => {
    expect(read('environment', ...lines)).toEqual({rows: [], rejected: {2: expect.stringContaining('time of day')}});
  });

  test('8.30 and 16.05 are both times, in a workbook too, and a fraction of a day is not', () => {
    const expected = ['2026-01-13T08:30', '2026-01-13T16:05'].map(local);
    expect(
      column(
        'environment',
        'readAt',
        'Date,Time,Temp',
        '2026-01-13,8.30,4',
        '2026-01-13,16.05,4',
        '2026-01-13,0.3333,4',
      ),
    ).toEqual(expected);
    const log = [['Date', 'Time', 'Temp'], ...[8.3, 16.05].map((time) => ['2026-01-13', formatted(time, '0.00'), 4])];
    expect(readFile('environment', workbook({log})).rows.map(({readAt}) => readAt)).toEqual(expected);
  });

  test.each(['00:00:00 21/Nov/2025', '12:00 AM, 21.11.2025', 'Fri 21 Nov 2025 00:00'])('%s is read', (time) => {
    expect(column('environment', 'readAt', 'Time;Temp', `${time};4`)).toEqual([local('2025-11-21T00:00')]);
  });
});
