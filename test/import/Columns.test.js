import {withColumn, withReading} from '../../js/import/reader/Mapping';
import {csv, importerOf, local, readFile, refusalOf} from './Sheets';

const calibrated = (...dates) =>
  csv('Asset no;Name;Last calibration', ...dates.map((date, n) => `A${n};Balance;${date}`));
const datesIn = (bytes, change) => readFile('equipment', bytes, change).rows.map(({lastCalibDate}) => lastCalibDate);
const readingsIn = (...lines) => readFile('environment', csv(...lines)).rows;

describe('dates', () => {
  test('ISO dates and serials are read, and impossible ones are rejected with their row and column', () => {
    const bytes = calibrated('44431', '20130320', '2026-02-30', '2025', '2026-03-04', '0026-03-04', 'n/a');
    expect(datesIn(bytes)).toEqual(['2021-08-23', '2013-03-20', '2026-03-04', undefined]);
    expect(readFile('equipment', bytes).rejected).toEqual({
      4: 'Last calibration: “2026-02-30” is not a day in the calendar.',
      5: expect.stringContaining('“2025” is not a date'),
      7: expect.stringContaining('between 1950 and 2100'),
    });
  });

  test.each([
    ['31.01.2026', '03.04.2026'],
    ['1/31/26', '4/3/26'],
    ['31 Jan 2026', '3-Apr-26'],
    ['Saturday, January 31, 2026', '3rd April 2026'],
    ['2026/1/31', '2026年4月3日'],
  ])('a column of %s and %s needs no question', (...dates) => {
    expect(datesIn(calibrated(...dates))).toEqual(['2026-01-31', '2026-04-03']);
  });

  test('where day-first and month-first both fit, the user chooses', () => {
    const bytes = calibrated('03/04/2026', '05/04/2026');
    const choosing = (spelling) => (mapping) => withReading(mapping, 'lastCalibDate', {spelling});
    expect(refusalOf('equipment', bytes)).toMatch(/“Last calibration”, such as 03\/04\/2026/);
    expect(datesIn(bytes, choosing('dmy'))).toEqual(['2026-04-03', '2026-04-05']);
    expect(datesIn(bytes, choosing('mdy'))).toEqual(['2026-03-04', '2026-05-04']);
  });

  test.each([
    ['contradict each other', ['13/04/2026', '04/13/2026', '03/04/2026']],
    ['may start with the year', ['26/01/13', '26/01/14']],
  ])('the user also chooses where the dates %s', (_, dates) => {
    expect(refusalOf('equipment', calibrated(...dates))).toContain('more than one way');
  });

  test('a stray spelling in an ISO column is a bad date', () => {
    const {rejected} = readFile('equipment', calibrated('2026-01-05', '31/01/2026'));
    expect(rejected).toEqual({3: expect.stringContaining('not written like the other dates')});
  });

  test('a date that a spreadsheet may have swapped is rejected', () => {
    const {rejected} = readFile('equipment', calibrated('2026-03-04', '13/04/2026', '14/04/2026'));
    expect(rejected).toEqual({2: expect.stringContaining('swapped its day and month')});
  });
});

describe('loggers', () => {
  test('°F is converted, and the dew point is not taken for the temperature', () => {
    const rows = readingsIn(
      '"Plot Title: Fridge"',
      '"#","Date Time, GMT-05:00","DewPt, °F","Temp, °F (S/N: 1)","RH, % (S/N: 1)"',
      '1,01/13/26 12:00:00 AM,25.7,41.000,79.640',
      '2,01/13/26 01:00:00 PM,25.7,46.401,80',
    );
    expect(rows).toEqual([
      {readAt: local('2026-01-13T00:00'), temperature: '5', humidity: '79.64'},
      {readAt: local('2026-01-13T13:00'), temperature: '8.001', humidity: '80'},
    ]);
  });

  test.each([
    ['a heading that lost its degree sign', 'Time,Temp(\ufffdF)', '2026-01-13 08:00,41'],
    ['a run-together heading', 'Time,TempF', '2026-01-13 08:00,41'],
    ['a line above the table', 'Unit:,Fahrenheit\nTime,Temp', '2026-01-13 08:00,41'],
    ['a letter above the table', 'Temperature unit,F\nTime,Temp', '2026-01-13 08:00,41'],
    ['a row of units', 'Time,Temp\n,°F', '2026-01-13 08:00,41'],
    ['a column of units', 'Time,Temp,Unit', '2026-01-13 08:00,41,F'],
    ['the cell', 'Time,Temp', '2026-01-13 08:00,41 °F'],
  ])('°F is noticed in %s', (_, ...lines) => {
    expect(readingsIn(...lines)).toEqual([{readAt: local('2026-01-13T08:00'), temperature: '5'}]);
  });

  test('a title that names the columns is not taken for the headings', () => {
    expect(readingsIn('Temperature log, by date', 'Date,Temp', '2026-01-13 08:00,4')).toHaveLength(1);
  });

  test('an F that may be a name or a scale is asked about', () => {
    expect(refusalOf('environment', csv('Time,Probe F', '2026-01-13 08:00,4'))).toContain('“Probe F” are in °C or °F');
  });

  test.each([
    ['initials', 'Checked by (F. Smith)', 'Time,Temp,Initials', '2026-01-13 08:05,4,F'],
    ['a percentage of CO2', 'Time,Temp,CO2 %', '2026-01-13 08:05,4,5'],
    ['a running time', 'Run time,Date,Temp', '00:05:00,2026-01-13 08:05,4'],
    ['the date of calibration', 'Calibration date,Reading time,Temp', '2025-05-05,2026-01-13 08:05,4'],
  ])('a reading is not changed by %s beside it', (_, ...lines) => {
    expect(readingsIn(...lines)).toEqual([{readAt: local('2026-01-13T08:05'), temperature: '4'}]);
  });

  test('three heading rows are read as one, and spelt times are preferred to coarse serials', () => {
    const rows = readingsIn(
      ',Date/Time,No.1,No.2,No.3',
      ',Date/Time,a,b,c',
      ',,lx,°C,%',
      '2026-01-13 08:00:00,46035.333,6.2,20.5,51',
    );
    expect(rows).toEqual([{readAt: local('2026-01-13T08:00'), temperature: '20.5', humidity: '51'}]);
  });

  test('a file with no headings loses no row once its columns are chosen', () => {
    const temperature = importerOf('environment').fieldsByKey.temperature;
    const bytes = csv('2026-01-13,08:00,4.5', '2026-01-13,09:00,−80');
    expect(readFile('environment', bytes, (mapping) => withColumn(mapping, temperature, 2)).rows).toEqual([
      {readAt: local('2026-01-13T08:00'), temperature: '4.5'},
      {readAt: local('2026-01-13T09:00'), temperature: '-80'},
    ]);
  });

  test('a zone in the cell, or UTC in the heading, is obeyed', () => {
    expect(readingsIn('Time,Temp', '2026-01-13T08:00:00+05:30,4')[0].readAt).toBe('2026-01-13T02:30:00.000Z');
    expect(readingsIn('Time (UTC),Temp', '2026-01-13 08:00,4')[0].readAt).toBe('2026-01-13T08:00:00.000Z');
  });

  test('a blank is never zero, and a missing time is never midnight', () => {
    const bytes = csv(
      'Date,Time,Temp',
      '2026-01-13,0800,0',
      '2026-01-13,16:00,',
      '2026-01-14,,4',
      '2026-01-14,16:00,4.5.1',
    );
    expect(readFile('environment', bytes)).toEqual({
      rows: [{readAt: local('2026-01-13T08:00'), temperature: '0'}],
      rejected: {3: 'Temp: A value is needed.', 4: 'Time: A value is needed.', 5: 'Temp: “4.5.1” is not a number.'},
    });
  });
});

describe('equipment lists', () => {
  test('intervals in months become days, and a thousands mark is not taken for a decimal', () => {
    const bytes = csv(
      'Asset no;Name;Calibration interval (months)',
      'A;x;12',
      'B;x;6.0',
      'C;x;90 days',
      'D;x;Annual',
      'E;x;1.000',
    );
    const {rows, rejected} = readFile('equipment', bytes);
    expect(rows.map(({calibIntervalDays}) => calibIntervalDays)).toEqual(['365', '182', '90', '365']);
    expect(rejected).toEqual({6: expect.stringContaining('whole number')});
  });

  test('a serial number that a spreadsheet rounded is rejected', () => {
    const {rejected} = readFile('equipment', csv('Asset no,Name,Serial', 'A1,Balance,1.23457E+11'));
    expect(rejected).toEqual({2: expect.stringContaining('last digits')});
  });

  test('a due date is not taken for the last calibration', () => {
    const bytes = csv('Asset no,Name,Next calibration date,Calibration date (due)', 'A1,Balance,2026-05-01,2026-05-01');
    expect(readFile('equipment', bytes).rows).toEqual([{assetNo: 'A1', name: 'Balance'}]);
  });
});

test('a maintenance outcome is read from the usual words, and never guessed', () => {
  const bytes = csv(
    'Asset,Date,Result',
    ...['OK', 'partly done', 'Failed.', 'not done', ''].map((word) => `A1,2026-01-05,${word}`),
  );
  const {rows, rejected} = readFile('maintenance', bytes);
  expect(rows.map(({outcome}) => outcome)).toEqual(['done', 'partly_done', 'problem_found']);
  expect(Object.keys(rejected)).toEqual(['5', '6']);
});

describe('a value that goes on in the next column', () => {
  const timesIn = (...lines) => readingsIn('Date,Time,AM/PM,Temp', ...lines).map(({readAt}) => readAt);

  test('4:00 beside PM is in the afternoon, and a 24-hour clock is left alone', () => {
    const expected = [local('2026-01-13T08:00'), local('2026-01-13T16:00')];
    expect(timesIn('2026-01-13,8:00,AM,4', '2026-01-13,4:00,p.m.,5')).toEqual(expected);
    expect(timesIn('2026-01-13,08:00,AM,4', '2026-01-13,16:00,PM,5')).toEqual(expected);
  });

  test.each(['Initials', 'Shift'])('a PM under %s changes no time', (heading) => {
    const [{readAt}] = readingsIn(`Date,Time,${heading},Temp`, '2026-01-13,11:30,PM,4');
    expect(readAt).toBe(local('2026-01-13T11:30'));
  });

  test('each row keeps its own scale', () => {
    const rows = readingsIn('Date,Temp,Unit', '2026-01-13,4,°C', '2026-01-14,41,°F');
    expect(rows.map(({temperature}) => temperature)).toEqual(['4', '5']);
  });

  test('12 beside Months is a year', () => {
    const list = csv('Asset no,Name,Calibration interval,Unit', 'A1,Balance,12,Months', 'A2,Bath,,', 'A3,Meter,2,week');
    expect(readFile('equipment', list).rows.map((row) => row.calibIntervalDays)).toEqual(['365', undefined, '14']);
  });
});

test('a log of several fridges is not taken for one, nor a freezer’s readings for places', () => {
  const placesIn = (...lines) => readingsIn(...lines).map(({location}) => location);
  expect(placesIn('Date,Equipment,Temp', '2026-01-13,F1,4', '2026-01-13,F2,5')).toEqual(['F1', 'F2']);
  expect(placesIn('Date,Sensor,Temp', '2026-01-13,S1,4', '2026-01-14,S1,5')).toEqual([undefined, undefined]);
  expect(placesIn('Date,Fridge (°C),Freezer (°C)', '2026-01-13,4,-20')).toEqual(['Fridge', 'Freezer']);
});

test.each(['Pass/Fail', 'Done?', 'Completed (Y/N)', 'OK', 'Work order status', 'Test result'])(
  'maintenance is not logged as done against what its “%s” column says',
  (heading) => {
    const log = csv(`Date,Asset no,${heading}`, '2026-01-13,A1,Y', '2026-01-14,A1,Fail', '2026-01-15,A1,No');
    const {rows, rejected} = readFile('maintenance', log);
    expect(rows.map(({outcome}) => outcome)).toEqual(['done', 'problem_found']);
    expect(Object.keys(rejected)).toEqual(['4']);
  },
);

test('an expected result, or when and by whom work was done, is no outcome', () => {
  const log = csv('Date,Asset no,Completed,Done,Expected result', '2026-01-13,A1,2026-01-14,MO,Pass');
  expect(readFile('maintenance', log).rows).toEqual([{device: 'A1', occurredAt: local('2026-01-13T00:00')}]);
});

test('an S/N column that only numbers the rows is no serial number', () => {
  const serialsIn = (...lines) => readFile('equipment', csv(...lines)).rows.map(({serial}) => serial);
  expect(serialsIn('S/N,Asset no,Name,Serial no', '1,A1,Bath,X9')).toEqual(['X9']);
  expect(serialsIn('S/N,Asset no,Name', '1,A1,Bath', '2,A2,Oven')).toEqual([undefined, undefined]);
  expect(serialsIn('S/N,Asset no,Name', '1071,A1,Bath', '1072,A2,Oven')).toEqual(['1071', '1072']);
});
