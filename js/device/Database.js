import RNFS from 'react-native-fs';
import {NitroSQLite, open as openSqlite} from 'react-native-nitro-sqlite';
import {locate} from './Paths';
import {sizeAt, storageError, writeTo} from './Storage';

const connections = new Map();

/**
 * The library looks for a database from the documents folder and tells connections apart by name alone,
 * so the name is the whole way from that folder to the file.
 */
function nameOf(path) {
  const from = RNFS.DocumentDirectoryPath.split('/');
  const to = locate(path).split('/');
  while (from.length > 0 && from[0] === to[0]) {
    from.shift();
    to.shift();
  }
  return [...from.fill('..'), ...to].join('/');
}

function connect(path) {
  const sqlite = openSqlite({name: nameOf(path)});
  let lastStatement;
  let closing;

  async function execute(sql, params = []) {
    // A later connection to the same file has the same name, and would run the statement.
    if (closing) {
      throw new Error(`${path} is not open`);
    }
    lastStatement = sqlite.executeAsync(sql, params);
    return (await lastStatement).rows._array;
  }

  return {
    execute,
    snapshotTo: async (target) =>
      writeTo(target, await sizeAt(locate(path)), (location) => execute('VACUUM INTO ?', [location])),
    attach: async (other, alias) => execute('ATTACH ? AS ?', [locate(other), alias]),
    detach: (alias) => execute('DETACH ?', [alias]),
    close() {
      // The library refuses to close while statements wait in its queue.
      closing ??= Promise.allSettled([lastStatement]).then(() => sqlite.close());
      return closing;
    },
  };
}

function closeOrphan(name) {
  try {
    NitroSQLite.native.close(name);
  } catch {
    // A native connection is left open only when JavaScript was reloaded without the process.
  }
}

async function open(path) {
  const name = nameOf(path);
  try {
    await RNFS.mkdir(locate('data/'), {NSURLIsExcludedFromBackupKey: true});
  } catch (error) {
    throw await storageError(error);
  }
  await connections.get(name)?.close();
  closeOrphan(name);
  connections.set(name, connect(path));
  return connections.get(name);
}

export const database = {open};
