import {createTestDevice} from '../support/TestDevice';

const PATH = 'data/lab.db';
const names = async (db, table = 'fridge') => (await db.execute(`SELECT name FROM ${table}`)).map((row) => row.name);

let device;
let db;

beforeEach(async () => {
  device = createTestDevice();
  db = await device.database.open(PATH);
  await db.execute('CREATE TABLE fridge (name TEXT UNIQUE)');
  await db.execute('INSERT INTO fridge VALUES (?); -- the first', ['Kühlschrank 冰箱']);
});

test('binds and reads values as the phone does', async () => {
  const sql = 'SELECT typeof(?) AS whole, ? AS large, ? AS fraction, ? AS missing, ? AS empty, ? AS cut';
  expect(await db.execute(sql, [5, 2 ** 50, 4.5, null, '', 'a\0b'])).toStrictEqual([
    {whole: 'integer', large: 2 ** 50, fraction: 4.5, missing: null, empty: '', cut: 'a'},
  ]);
});

test.each([
  ['full-text search', 'CREATE VIRTUAL TABLE words USING fts5(text)', [], /has no fts5/],
  ['a math function', 'SELECT SQRT(4)', [], /has no SQRT/],
  ['a double-quoted string', 'SELECT "cold"', [], /no such column/],
  ['two statements', 'DELETE FROM fridge; SELECT 1', [], /only the first/],
  ['an undefined parameter', 'SELECT ?', [undefined], /is undefined/],
  ['a boolean parameter', 'SELECT ?', [true], /is boolean/],
  ['a Date parameter', 'SELECT ?', [new Date()], /is object/],
  ['too few parameters', 'SELECT ?, ?', [1], /Expected 2/],
  ['too many parameters', 'SELECT ?', [1, 2], /Expected 1/],
  ['a duplicate', 'INSERT INTO fridge SELECT name FROM fridge', [], /UNIQUE constraint failed/],
])('refuses %s and changes nothing', async (_case, sql, params, message) => {
  await expect(db.execute(sql, params)).rejects.toThrow(message);
  expect(await names(db)).toEqual(['Kühlschrank 冰箱']);
});

test('a repeated query sees a column that was added since', async () => {
  await db.execute('SELECT * FROM fridge');
  await db.execute('ALTER TABLE fridge ADD COLUMN shelves DEFAULT 3');
  expect(await db.execute('SELECT * FROM fridge')).toMatchObject([{shelves: 3}]);
});

test('a kill keeps what was committed and loses the open transaction', async () => {
  await db.execute('BEGIN IMMEDIATE');
  await db.execute("INSERT INTO fridge VALUES ('Unsaved')");

  expect(await names(await device.database.open(PATH))).toEqual(['Kühlschrank 冰箱']);
  await expect(db.execute('COMMIT')).rejects.toThrow(/not open/);
});

test('a closed database is a file, which opens under another root', async () => {
  await device.database.closeAll();
  await device.disk.move('/phone', '/moved');

  const moved = createTestDevice({disk: device.disk, root: '/moved'});
  expect(await names(await moved.database.open(PATH))).toEqual(['Kühlschrank 冰箱']);
  await expect(names(await device.database.open(PATH))).rejects.toThrow(/no such table/);
});

test('a snapshot passes through files and can be attached, outside a transaction only', async () => {
  await db.snapshotTo('cache/snapshot.db');
  await device.files.move('cache/snapshot.db', 'data/staged.db');

  await db.execute('BEGIN');
  await db.execute('DELETE FROM fridge');
  await expect(db.snapshotTo('cache/other.db')).rejects.toThrow(/within a transaction/);
  await expect(db.attach('data/staged.db', 'staged')).rejects.toThrow(/within a transaction/);
  await db.execute('COMMIT');

  await db.attach('data/staged.db', 'staged');
  await db.execute('INSERT INTO fridge SELECT * FROM staged.fridge');
  await db.detach('staged');
  expect(await names(db)).toEqual(['Kühlschrank 冰箱']);
  expect(await names(await device.database.open('data/staged.db'))).toEqual(['Kühlschrank 冰箱']);
});

test('a file that is no database is refused and left as it was', async () => {
  const bytes = new Uint8Array(4096).fill(7);
  await device.files.append('data/damaged.db', bytes);

  const damaged = await device.database.open('data/damaged.db');
  await expect(damaged.execute('PRAGMA user_version')).rejects.toThrow(/not a database/);
  await damaged.close();
  expect(await device.files.readAll('data/damaged.db')).toEqual(bytes);
});

test('a full database fails in SQLite’s own words', async () => {
  await db.execute('PRAGMA max_page_count = 1');
  await expect(db.execute('INSERT INTO fridge VALUES (?)', ['x'.repeat(50000)])).rejects.toThrow(
    'database or disk is full',
  );
});
