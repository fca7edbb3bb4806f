import loadSqlite from '@sqlite.org/sqlite-wasm';
import {createScriptedDevice} from '../ScriptedDevice';
import {nodeDisk} from './NodeDisk';

/** The device of a Node command. Its data/ and cache/ lie in `folder`, or in memory when none is given. */
export async function createNodeDevice({folder, now} = {}) {
  return createScriptedDevice({sqlite3: await loadSqlite(), now, ...(folder && {disk: nodeDisk, root: folder})});
}
