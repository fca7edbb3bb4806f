import {strToU8, unzipSync, zipSync} from 'fflate';
import {CFB} from 'xlsx';
import {csv, formatted, local, mappingOf, readFile, refusalOf, workbook} from './Sheets';

const DEVICES = [
  {assetNo: '007', name: 'Bath, 37 °C', lastCalibDate: '2026-03-04'},
  {assetNo: 'EQ-2', name: 'Étuve'},
];
const LINES = ['Asset no,Name,Last calibration', '007,"Bath, 37 °C",2026-03-04', 'EQ-2,Étuve,'];
const separatedBy = (separator) => LINES.map((line) => line.replace(/,(?! 37)/g, separator));
const latin1 = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const utf16 = (text) =>
  new Uint8Array(Uint16Array.from(`\ufeff${text}`, (character) => character.charCodeAt(0)).buffer);
const numbered = (count) => Array.from({length: count}, (_, n) => [`A${n}`, 'Pipette']);

test.each([
  ['semicolons', csv(...separatedBy(';'))],
  ['tabs', csv(...separatedBy('\t'))],
  ['bars', csv(...separatedBy('|'))],
  ['a space after each comma', csv(...separatedBy(', '))],
  ['a sep= line', csv('sep=;', ...separatedBy(';'))],
  ['a BOM and Windows line ends', csv(`\ufeff${LINES.join('\r\n')}\r\n`)],
  ['old Mac line ends', csv(LINES.join('\r'))],
  ['UTF-16', utf16(LINES.join('\r\n'))],
  ['decomposed accents', csv(LINES.join('\n').normalize('NFD'))],
  ['headings in capitals', csv(' ASSET NO. ,NAME,LAST CALIBRATION', ...LINES.slice(1))],
  [
    'titles and empty rows',
    csv('Equipment, Chemistry', 'Printed,2026-05-01', '', LINES[0], LINES[1], ',,', '  ', LINES[2]),
  ],
  ['a row of units', csv(LINES[0], ',,yyyy-mm-dd', ...LINES.slice(1))],
  ['headings repeated on a second page', csv(LINES[0], LINES[1], LINES[0], LINES[2])],
  ['a separator ending each row', csv(LINES[0], ...LINES.slice(1).map((line) => `${line},`))],
  ['a first heading that looks like another format', csv('ID;Name;Last calibration', ...separatedBy(';').slice(1))],
  ['text guarded as a formula', csv(LINES[0], LINES[1].replace('007', '="007"'), LINES[2])],
])('a list saved with %s gives the same devices', (_, bytes) => {
  expect(readFile('equipment', bytes)).toEqual({rows: DEVICES, rejected: {}});
});

test('asset numbers that look like numbers or dates stay as typed', () => {
  const {rows} = readFile('equipment', csv('Asset no,Name', '00123,A', '123,B', '1E5,C', '1-2,离心机'));
  expect(rows.map(({assetNo}) => assetNo)).toEqual(['00123', '123', '1E5', '1-2']);
  expect(rows[3].name).toBe('离心机');
});

test('a semicolon file is known although its title, headings and decimals hold commas', () => {
  const bytes = csv(
    'Cold room, Store, May',
    'Date, time;Temp, °C;RH, %',
    '21.05.2026 08:00;7,870;41,0',
    '21.05.2026 16:00; ;40,5',
  );
  expect(readFile('environment', bytes).rows).toEqual([
    {readAt: local('2026-05-21T08:00'), temperature: '7.87', humidity: '41'},
    {readAt: local('2026-05-21T16:00'), humidity: '40.5'},
  ]);
});

test('a comma file is known although every row holds a semicolon', () => {
  const {rows} = readFile('maintenance', csv('Asset no,Date,Work', 'A1,2026-01-05,Cleaned; oiled'));
  expect(rows[0].work).toBe('Cleaned; oiled');
});

test('an unquoted comma rejects its row, even when the last cell is blank', () => {
  const bytes = csv('Date,Temp,RH', '2026-01-13,4,5,41', '2026-01-14,4,5,', '2026-01-15,4.5,41', '2026-01-16,4.5,');
  const {rows, rejected} = readFile('environment', bytes);
  expect(rows.map(({temperature}) => temperature)).toEqual(['4.5', '4.5']);
  expect(rejected).toEqual({2: expect.stringContaining('more values'), 3: expect.stringContaining('more values')});
});

test('undecodable bytes reject a row only where they would be imported', () => {
  const bytes = latin1('Asset no,Name,Store at °C,Model\nA1,Pipette µL,,P2\nA2,Fridge,4°,F7');
  expect(readFile('equipment', bytes)).toEqual({
    rows: [{assetNo: 'A2', name: 'Fridge', model: 'F7'}],
    rejected: {2: expect.stringMatching(/^Name: .*Save the file as CSV UTF-8 or \.xlsx/)},
  });
});

test('a quote that is never closed refuses the file, and quotes and line breaks inside a cell do not', () => {
  expect(refusalOf('equipment', csv('Asset no,Name', 'A1,"Fridge', 'A2,Freezer'))).toMatch(/^Row 2 opens a quotation/);
  const {rows} = readFile('equipment', csv('Asset no,Name', 'A1,19" monitor', 'A2,"""Big"" fridge,\nleft"'));
  expect(rows.map(({name}) => name)).toEqual(['19" monitor', '"Big" fridge,\nleft']);
});

describe('workbooks', () => {
  test('the filled sheet is proposed, and cells read as the 1904 workbook shows them', () => {
    const list = [
      ['Register'],
      [],
      ['Asset no', 'Name', 'Serial', 'Last calibration'],
      [formatted(42, '00000'), 'Incubator', 123456789012345, formatted(41915, 'dd/mm/yyyy')],
      [formatted(7, '"EQ-"000'), 'Autoclave', null, 41915],
    ];
    const bytes = workbook({Empty: [], Cover: [['Quality manual', 'Annex']], List: list}, {date1904: true});
    expect(mappingOf('equipment', bytes)).toMatchObject({sheet: {name: 'List'}, headingRow: 3});
    expect(readFile('equipment', bytes).rows).toEqual([
      {assetNo: '00042', name: 'Incubator', serial: '123456789012345', lastCalibDate: '2018-10-04'},
      {assetNo: 'EQ-007', name: 'Autoclave', lastCalibDate: '2018-10-04'},
    ]);
  });

  test.each(['xlsx', 'xls'])('formats in an .%s file hide no digit, scale, time or error', (bookType) => {
    const log = [
      ['Date', 'Time', 'Temperature', 'Humidity'],
      [formatted(46035, 'd-mmm'), formatted(0.479166666, 'h:mm'), formatted(8.04, '0.0'), formatted(0.415, '0%')],
      [formatted(46036, 'd-mmm'), formatted(0.5, 'h:mm'), formatted(41, '0.0"°F"')],
      [formatted(46037, 'd-mmm'), formatted(0.5, 'h:mm'), {t: 'e', v: 7}],
    ];
    expect(readFile('environment', workbook({log}, {bookType}))).toEqual({
      rows: [
        {readAt: local('2026-01-13T11:30'), temperature: '8.04', humidity: '41.5'},
        {readAt: local('2026-01-14T12:00'), temperature: '5'},
      ],
      rejected: {4: 'Temperature: “#DIV/0!” is a spreadsheet error, not a value.'},
    });
  });

  test('a formula that was never calculated is not taken for a blank', () => {
    const list = [
      ['Asset no', 'Name', 'Last calibration'],
      ['A1', 'Fridge', {t: 'n', f: 'TODAY()'}],
    ];
    expect(readFile('equipment', workbook({list})).rejected[2]).toMatch(/^Last calibration: .*spreadsheet error/);
  });

  test('a cell merged down several rows holds for each', () => {
    const list = [
      ['Location', 'Asset no', 'Name'],
      ['Store', 'A1', 'Fridge'],
      [null, 'A2', 'Freezer'],
    ];
    const {rows} = readFile('equipment', workbook({list}, {merges: ['A2:A3']}));
    expect(rows.map(({location}) => location)).toEqual(['Store', 'Store']);
  });
});

describe('limits', () => {
  const asCsv = (rows) => csv(rows.join('\n'));
  const asWorkbook = (rows) => workbook({rows});

  test.each([
    ['CSV', asCsv],
    ['workbook', asWorkbook],
  ])('a %s of 5,000 rows is read, and a longer one is refused whole', (_, save) => {
    const fileOf = (count) => save([['Equipment list'], ['Asset no', 'Name'], ...numbered(count)]);
    expect(readFile('equipment', fileOf(5000)).rows).toHaveLength(5000);
    expect(refusalOf('equipment', fileOf(5001))).toContain('more than 5,000 rows');
    expect(refusalOf('equipment', fileOf(20000))).toContain('more than 5,000 rows');
  });

  test('empty rows and line breaks inside cells do not count towards the limit', () => {
    const rows = numbered(4000).map(([assetNo]) => `${assetNo},"Two\nlines"\n,`);
    expect(readFile('equipment', csv('Asset no,Name', ...rows)).rows).toHaveLength(4000);
  });

  test('a file over 20 MB, or a workbook that unpacks to more, is refused', () => {
    const large = new Uint8Array(20 * 1024 * 1024 + 1);
    expect(refusalOf('equipment', large)).toContain('larger than 20 MB');
    const parts = {...unzipSync(asWorkbook([['Asset no']])), 'xl/sharedStrings.xml': large};
    expect(refusalOf('equipment', zipSync(parts, {level: 1}))).toContain('unpacks to more than 20 MB');
  });

  test('a workbook with a password says so', () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0]);
    CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
    expect(refusalOf('equipment', Uint8Array.from(CFB.write(container, {type: 'array'})))).toContain(
      'password-protected',
    );
  });

  test.each([
    ['an empty file', csv(''), 'is empty'],
    ['a file of separators', csv(',,', ''), 'is empty'],
    ['an empty workbook', asWorkbook([]), 'is empty'],
    ['headings alone', csv('Asset no,Name'), 'no rows under the headings'],
    ['a list with no names', csv('Asset no,Model', 'A1,X'), 'column that holds “Name”'],
    ['a very wide file', csv('a,'.repeat(501)), 'more than 500 columns'],
    ['a PDF', csv('%PDF-1.7', '1 0 obj'), 'not a spreadsheet'],
    ['a web page', csv('<!doctype html>', '<html></html>'), 'not a spreadsheet'],
    ['a picture', latin1('\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01'), 'not a spreadsheet'],
    ['a Word file', zipSync({'word/document.xml': strToU8('<w/>')}), 'not a spreadsheet'],
    ['half a workbook', asWorkbook(numbered(3)).subarray(0, 2000), 'damaged'],
  ])('%s gets its own message', (_, bytes, message) => {
    expect(refusalOf('equipment', bytes)).toContain(message);
  });
});
