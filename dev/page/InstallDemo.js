import loadSqlite from '@sqlite.org/sqlite-wasm';
import {buildDemoLab} from '../demo/DemoLab';
import {buildReferenceLab} from '../demo/reference/ReferenceLab';
import {createScriptedDevice} from '../standins/ScriptedDevice';

// Unlike a timer, a message is not slowed in a background tab or stopped by a journey's clock.
function letPagePaint() {
  return new Promise((resolve) => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Builds a demo lab in memory, where thousands of transactions are quick, then copies it to `device`. */
export async function installDemo(device, isLarge, showProgress) {
  showProgress(0);
  const draft = createScriptedDevice({sqlite3: await loadSqlite()});
  await (isLarge ? buildReferenceLab : buildDemoLab)(draft, (fraction) => {
    showProgress(fraction);
    return letPagePaint();
  });
  await draft.database.closeAll();

  await device.files.remove('data');
  for (const path of await draft.files.pathsUnder('data')) {
    await device.files.append(path, await draft.files.readAll(path));
  }
  for (const key of draft.preferences.keys()) {
    await device.preferences.set(key, await draft.preferences.get(key));
  }
  await device.notifier.requestPermission();
}
