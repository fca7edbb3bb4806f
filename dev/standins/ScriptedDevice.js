import {DeviceError} from '../../js/utilities/Errors';
import {createCamera} from './Camera';
import {webCrypto} from './Crypto';
import {createDatabase} from './Database';
import {createDisplay} from './Display';
import {createFiles} from './Files';
import {createMemoryDisk} from './MemoryDisk';
import {createNotifier} from './Notifier';
import {createPreferences} from './Preferences';
import {createSharer} from './Sharer';
import {createMemoryEngine} from './SqliteEngine';

const encode = (text) => new TextEncoder().encode(text);

function createStillClock(start) {
  let time = new Date(start).getTime();
  let uptime = 0;
  return {
    now: () => new Date(time),
    uptime: () => uptime,
    set(instant) {
      time = new Date(instant).getTime();
    },
    advance(milliseconds) {
      time += milliseconds;
      uptime += milliseconds;
    },
  };
}

function createScriptedFiles({disk, root}) {
  const picks = [];
  const viewed = [];
  const dialogs = {
    choose() {
      const next = picks.shift();
      if (next instanceof Error) {
        throw next;
      }
      return [next ?? []]
        .flat()
        .map((file) => (typeof file.bytes === 'string' ? {...file, bytes: encode(file.bytes)} : file));
    },
    view(file) {
      viewed.push(file);
    },
    imageUri: (location) => `file://${location}`,
  };
  return {...createFiles({disk, root, dialogs}), viewed, queuePick: (file) => picks.push(file)};
}

function createRecordingSharer(files) {
  const shared = [];
  const mishaps = [];
  const arrive = (file) => Boolean(shared.push(file));
  function cutShort(file) {
    arrive({...file, bytes: file.bytes.slice(0, file.bytes.length / 2)});
    throw new DeviceError('saveIncomplete');
  }
  return {
    ...createSharer({files, deliver: (file) => (mishaps.shift() ?? arrive)(file)}),
    shared,
    // Android cannot tell a dismissed share sheet from a sent email.
    cancelNext: ({android = false} = {}) => mishaps.push(({how}) => android && how === 'share'),
    cutNext: () => mishaps.push(cutShort),
  };
}

function createRecordingPrinter(files) {
  const printed = [];
  return {
    printed,
    async toPdf(html, path) {
      const output = `cache/${webCrypto.randomId()}.pdf`;
      await files.append(output, encode(`%PDF-1.4\n${html}`));
      await files.move(output, path);
      printed.push({html, path});
      return true;
    },
  };
}

/** A phone with nobody holding it: a script sets its clock, answers its dialogs and reads what left it. */
export function createScriptedDevice({
  sqlite3,
  engine = createMemoryEngine(sqlite3),
  now = new Date(),
  disk = createMemoryDisk(),
  root = '/phone',
}) {
  const clock = createStillClock(now);
  const files = createScriptedFiles({disk, root});
  return {
    database: createDatabase({engine, files, namespace: webCrypto.randomId()}),
    preferences: createPreferences(),
    // Copies, so that a fault that a test injects reaches only the app's own calls on this device.
    files: {...files},
    crypto: {...webCrypto},
    camera: createCamera(files),
    notifier: createNotifier({clock}),
    sharer: createRecordingSharer(files),
    printer: createRecordingPrinter(files),
    display: createDisplay(),
    clock,
    disk,
  };
}
