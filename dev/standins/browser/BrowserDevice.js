import {createCamera} from '../Camera';
import {webCrypto} from '../Crypto';
import {createDatabase} from '../Database';
import {createDisplay} from '../Display';
import {createFiles} from '../Files';
import {createMemoryDisk} from '../MemoryDisk';
import {createNotifier} from '../Notifier';
import {createPreferences} from '../Preferences';
import {createSharer} from '../Sharer';
import {DatePicker} from './DatePicker';
import {chooseFiles, downloadFile, printPage, viewFile} from './Dialogs';
import {openStoredMap} from './StoredMap';
import {startWorkerEngine} from './WorkerEngine';

function createBrowserFiles(entries) {
  const addresses = new Map();
  function imageUri(location) {
    const parts = entries.get(location);
    if (!addresses.has(parts)) {
      addresses.set(parts, URL.createObjectURL(new Blob(parts)));
    }
    return addresses.get(parts);
  }
  return createFiles({
    disk: createMemoryDisk(entries),
    root: '',
    dialogs: {choose: chooseFiles, view: viewFile, imageUri},
  });
}

/** A phone in a browser tab. What it holds outlives a reload, apart from that of any other `storage`. */
export async function createBrowserDevice({storage, onBlocked}) {
  // The engine comes first, since it waits until no other tab can write.
  const engine = await startWorkerEngine({storage, onBlocked});
  const [entries, preferences, permissions] = await Promise.all([
    openStoredMap(`${storage}-files`, (path) => path.startsWith('/data/')),
    openStoredMap(`${storage}-preferences`),
    openStoredMap(`${storage}-permissions`),
  ]);
  const files = createBrowserFiles(entries);
  const clock = {now: () => new Date(), uptime: () => performance.now()};
  return {
    database: createDatabase({engine, files, namespace: storage}),
    preferences: createPreferences(preferences),
    files,
    camera: createCamera(files),
    notifier: createNotifier({clock, permissions}),
    sharer: createSharer({files, deliver: downloadFile}),
    crypto: webCrypto,
    printer: {toPdf: printPage},
    display: createDisplay(),
    clock,
    DatePicker,
  };
}
