import './Libraries';
import fs from 'node:fs';
import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import {database} from '../../js/device/Database';
import {container, leaveFree, reactNativeFs} from './PhoneDisk';

jest.mock('react-native-nitro-sqlite', () => ({open: jest.fn(), NitroSQLite: {native: {close: jest.fn()}}}));

const openNames = new Set();
let run;

// As in the library: one connection to a name, and no closing while a statement waits.
beforeEach(() => {
  run = jest.fn(() => []);
  NitroSQLite.native.close.mockImplementation((name) => {
    if (!openNames.delete(name)) {
      throw new Error(`${name} is not open`);
    }
  });
  open.mockImplementation(({name}) => {
    if (openNames.has(name)) {
      throw new Error(`${name} is already open`);
    }
    openNames.add(name);
    let waiting = 0;
    return {
      async executeAsync(sql, params) {
        waiting += 1;
        await new Promise(setImmediate);
        waiting -= 1;
        return {rows: {_array: run(sql, params)}};
      },
      close() {
        if (waiting > 0) {
          throw new Error(`${name} is busy`);
        }
        NitroSQLite.native.close(name);
      },
    };
  });
});

test("the lab's folder is left out of iCloud before the database is made", async () => {
  const mkdir = jest.spyOn(reactNativeFs, 'mkdir');

  await database.open('data/lab.db');

  expect(mkdir).toHaveBeenCalledWith(`${container}/Documents/data`, {NSURLIsExcludedFromBackupKey: true});
  expect(mkdir.mock.invocationCallOrder[0]).toBeLessThan(open.mock.invocationCallOrder.at(-1));
});

test('a restored database in the cache opens beside the live one of the same name', async () => {
  await database.open('data/lab.db');
  await database.open('cache/restore/lab.db');

  expect([...openNames]).toEqual(expect.arrayContaining(['data/lab.db', '../Library/Caches/cache/restore/lab.db']));
});

test('a connection that outlived a JavaScript reload does not keep the lab shut', async () => {
  openNames.add('data/reloaded.db');
  run.mockReturnValue([{name: 'Ada'}]);

  const connection = await database.open('data/reloaded.db');

  expect(await connection.execute('SELECT name FROM operator WHERE id = ?', [1])).toEqual([{name: 'Ada'}]);
  expect(run).toHaveBeenCalledWith('SELECT name FROM operator WHERE id = ?', [1]);
});

test('opening again ends the earlier connection, which can no longer reach the new one', async () => {
  const earlier = await database.open('data/lab.db');
  await database.open('data/lab.db');

  await expect(earlier.execute('COMMIT')).rejects.toThrow('not open');
  await earlier.close();
  expect(openNames).toContain('data/lab.db');
});

test('closing waits for a running statement, even one that fails', async () => {
  const connection = await database.open('data/lab.db');
  run.mockImplementation(() => {
    throw new Error('UNIQUE constraint failed');
  });

  const [statement] = await Promise.allSettled([connection.execute('INSERT INTO t VALUES (1)'), connection.close()]);

  expect(statement.reason.message).toBe('UNIQUE constraint failed');
  expect(openNames).not.toContain('data/lab.db');
});

test('a snapshot gets its folder, and file names reach SQLite as parameters', async () => {
  const connection = await database.open('data/lab.db');
  const folder = `${container}/Library/Caches/cache/backup`;

  await connection.snapshotTo("cache/backup/St Mary's.db");
  await connection.attach("cache/backup/St Mary's.db", 'backup');
  await connection.detach('backup');

  expect(fs.existsSync(folder)).toBe(true);
  expect(run.mock.calls).toEqual([
    ['VACUUM INTO ?', [`${folder}/St Mary's.db`]],
    ['ATTACH ? AS ?', [`${folder}/St Mary's.db`, 'backup']],
    ['DETACH ?', ['backup']],
  ]);
});

test('a snapshot that does not fit reports a full disk, whatever SQLite calls it', async () => {
  const connection = await database.open('data/lab.db');
  leaveFree(0);
  run.mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await expect(connection.snapshotTo('cache/copy.db')).rejects.toMatchObject({code: 'storageFull'});
});
