import {openTestLab} from '../support/TestLab';
import {previewLines, reasonsIn} from './ImportLab';
import {csv, local, readFile, refusalOf} from './Sheets';

const read = (type, ...lines) => readFile(type, csv(...lines));
const valuesIn = ({entries}) => entries.map(({record}) => record.values);

describe('a log with several times in a row', () => {
  const times = {receivedAt: local('2026-01-15T08:00'), reportedAt: local('2026-01-15T13:20')};

  test.each([
    ['Date received,Time received,Date reported,Time reported', '2026-01-15,08:00,2026-01-15,13:20'],
    ['Received,Time,Reported,Time', '2026-01-15,08:00,2026-01-15,13:20'],
    ['Reported time,Received time,Received date,Reported date', '1320,0800,2026-01-15,2026-01-15'],
    ['Date,Received,Reported', '2026-01-15,08:00,13:20'],
  ])('%s', (...lines) => expect(read('tat.specimen', ...lines).rows).toMatchObject([times]));

  test('a turnaround is not timed from a midnight that nobody wrote', () => {
    expect(read('tat.specimen', 'Received,Reported', '2026-01-15,2026-01-15').rejected).toEqual({
      2: expect.stringContaining('does not give a time of day'),
    });
  });

  test('a downtime is no time of day', () => {
    const lines = ['Equipment,Date,Description,Taken out of service,Downtime', 'CH-1,2026-01-15,Jam,N,2:30'];
    expect(read('equipment_event.fault', ...lines).rows).toMatchObject([{occurredAt: local('2026-01-15T00:00')}]);
  });
});

test('a length of time with no unit is asked about', () => {
  expect(refusalOf('test_menu', csv('Test,TAT', 'Glucose,4'))).toContain('“TAT” have no unit');
  expect(read('test_menu', 'Test,TAT', 'Glucose,4 h').rows).toMatchObject([{tatRoutineMin: '240'}]);
  expect(refusalOf('document', csv('Code,Title,Type,Review period', 'S1,Gram,SOP,2'))).toContain('have no unit');
  expect(read('document', 'Code,Title,Type,Review period', 'S1,Gram,SOP,24').rows).toMatchObject([
    {reviewIntervalMonths: '24'},
  ]);
});

test('numbered levels keep their SDs, and twice an SD is not one', () => {
  const headings = 'Analyte,Lot,Level 1 Mean,Level 1 SD,Level 2 Mean,Level 2 SD';
  expect(read('qc_series', headings, 'Glucose,A,5,0.2,15,0.5').rows).toMatchObject([
    {level: 'Level 1', targetMean: '5', targetSd: '0.2'},
    {level: 'Level 2', targetMean: '15', targetSd: '0.5'},
  ]);
  expect(refusalOf('qc_series', csv('Analyte,Level,Lot,Mean,SD (2SD)', 'Glucose,1,A,5,0.4'))).toContain('Target SD');
});

test('a training matrix makes nothing of a staff number or a birthday, and dates nothing today', () => {
  const lines = [
    'Name,Staff no,DOB,Fire safety,Spills,Lifting expiry',
    'Jun Tan,40123,1990-01-15,2025-02-15,2025-01-15,2027-01-15',
  ];
  const {rows, rejected} = read('training.safety', ...lines);
  expect(rows.map(({topic}) => topic)).toEqual(['Fire safety', 'Spills']);
  expect(rejected).toEqual({2: expect.stringContaining('Attended on')});
});

test('an expiry is read as a spreadsheet saves a month, but not from six digits', () => {
  const {rows, rejected} = read('reagent.lot', 'Item,Lot,Expiry', 'Urea,1,Jul-27', 'Urea,2,050127');
  expect(rows).toMatchObject([{expiry: '2027-07-31'}]);
  expect(Object.keys(rejected)).toEqual(['3']);
});

test('a limit is of the fridge, not of its room, in the scale of its headings', () => {
  expect(read('env_limit', 'Location,Fridge,Min °F,Max °F', 'Room 14,Fridge 9,32,41').rows).toEqual([
    {location: 'Fridge 9', min: '0', max: '5'},
  ]);
});

test.each([
  [
    'personnel.profile',
    'Name,Status,Leaving date',
    'Ann Lee,Active,',
    'Bo Kim,Resigned,',
    'Cy Roy,Resigned,2025-01-15',
  ],
  ['test_menu', 'Test,Active,Withdrawn on', 'Urea,Y,', 'CK-MB,N,', 'ESR,N,2025-01-15'],
  [
    'reagent.lot',
    'Item,Lot,Expiry,Status,Finished',
    'Urea,1,2027-07,In use,',
    'Urea,2,2027-07,Discarded,',
    'Urea,3,2027-07,Finished,2026-01-15',
  ],
])('%s: what a status column calls ended does not come in as current', async (type, ...lines) => {
  const preview = await previewLines(await openTestLab(), type, lines);
  expect(reasonsIn(preview)).toEqual({3: expect.stringContaining('no longer current')});
});

test('a failure under Result or Status is kept', () => {
  expect(read('training.technical', 'Name,Course,Date,Result', 'Jun Tan,Films,2025-01-15,Fail').rows).toMatchObject([
    {outcome: 'failed'},
  ]);
  expect(read('reagent.lot', 'Item,Lot,Expiry,Status', 'Urea,1,2027-07,Rejected').rows).toMatchObject([
    {accepted: 'rejected'},
  ]);
});

test('a master list’s next review gives the interval, and its withdrawn documents stay out', async () => {
  const preview = await previewLines(await openTestLab(), 'document', [
    'Code,Title,Type,Version,Effective,Next review,Date withdrawn',
    'S1,Gram stain,SOP,1,2025-01-15,2025-07-15,',
    'S2,Films,SOP,1,2025-01-15,2028-01-14,',
    'S3,Old films,SOP,1,2020-01-15,2021-01-15,2022-01-15',
  ]);
  expect(valuesIn(preview)).toMatchObject([{reviewIntervalMonths: '6'}, {reviewIntervalMonths: '36'}]);
  expect(Object.keys(reasonsIn(preview))).toEqual(['4']);
});

test('a row of totals is no test', () => {
  expect(read('test_menu', 'Test,TAT (min)', 'Total protein,60', 'Total,60')).toEqual({
    rows: [{name: 'Total protein', tatRoutineMin: '60'}],
    rejected: {3: expect.stringContaining('adds up')},
  });
});

describe('a staff list', () => {
  test.each([
    ['Surname,First name,Position', 'Lee,Ann,Nurse'],
    ['Name,Surname,Position', 'Ann,Lee,Nurse'],
  ])('joins the names under %s', (...lines) => {
    expect(read('personnel.profile', ...lines).rows).toEqual([{person: 'Ann Lee', jobTitle: 'Nurse'}]);
  });

  test('knows an operator whose surname comes first', async () => {
    const {created, entries} = await previewLines(await openTestLab(), 'personnel.profile', [
      'Name;Position',
      'Okafor, Maya;Director',
    ]);
    expect(created).toEqual([]);
    expect(entries).toHaveLength(1);
  });

  test('asks before it makes an operator of a subheading, a total or a known name written another way', async () => {
    const lines = ['Name;Position', 'Chemistry;', 'Okafor, Dr Maya;Director', 'Ann Lee;', 'Total: 2;'];
    const {created, questions} = await previewLines(await openTestLab(), 'personnel.profile', lines);
    expect(created.map(({name}) => name)).toEqual(['Ann Lee']);
    expect(questions.map(({name}) => name)).toEqual(['Chemistry', 'Okafor, Dr Maya', 'Total: 2']);
  });
});
