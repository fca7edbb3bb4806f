import {createScriptedDevice} from '../../dev/standins/ScriptedDevice';

/** An empty phone whose clock stands still at `now`. Give it another's `disk` to find files under `root`. */
export function createTestDevice({now, disk, root} = {}) {
  return createScriptedDevice({sqlite3: globalThis.sqlite3, now, disk, root});
}
