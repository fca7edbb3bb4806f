import loadSqlite from '@sqlite.org/sqlite-wasm';
import {createSqliteEngine} from '../SqliteEngine';

// A page that is being reloaded lets go well within this time.
const PATIENCE_MS = 1500;

// Only one worker can hold the pool's files, and a pool that fails to get them tries to delete them.
function holdLock(name) {
  const timer = setTimeout(() => postMessage({blocked: true}), PATIENCE_MS);
  return new Promise((resolve) => {
    navigator.locks.request(name, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}

async function startEngine(name) {
  await holdLock(name);
  const sqlite3 = await loadSqlite();
  const pool = await sqlite3.installOpfsSAHPoolVfs({name, initialCapacity: 12});
  return createSqliteEngine(sqlite3, {
    Db: pool.OpfsSAHPoolDb,
    exportFile: (file) => pool.exportFile(file),
    discardFile: (file) => pool.unlink(file),
    importFile(file, bytes) {
      pool.unlink(file);
      pool.importDb(file, bytes);
    },
  });
}

const methods = {
  async start(name) {
    Object.assign(methods, await startEngine(name));
  },
};

self.onmessage = async ({data: {id, method, args}}) => {
  try {
    postMessage({id, result: await methods[method](...args)});
  } catch (error) {
    postMessage({id, error});
  }
};
