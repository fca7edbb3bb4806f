import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../../..');

// A change to what the app stores comes with a migration, so js/ need not be among these.
const REFERENCE_SOURCES = ['dev/demo', 'json', 'database'];

async function readPhone({database, files, preferences}) {
  const [[databasePath, connection]] = database.connections;
  await connection.snapshotTo('cache/copy');
  const addressOf = (bytes) =>
    new Promise((resolve) => {
      const reader = Object.assign(new FileReader(), {onload: () => resolve(reader.result)});
      reader.readAsDataURL(new Blob([bytes]));
    });
  const copy = {files: {}, preferences: {}};
  for (const file of await files.pathsUnder('data')) {
    copy.files[file] = await addressOf(await files.readAll(file === databasePath ? 'cache/copy' : file));
  }
  for (const key of preferences.keys()) {
    copy.preferences[key] = await preferences.get(key);
  }
  return JSON.stringify(copy);
}

async function writePhone({database, files, preferences, notifier}, text) {
  const copy = JSON.parse(text);
  await database.closeAll();
  await files.remove('data');
  for (const [file, address] of Object.entries(copy.files)) {
    await files.append(file, new Uint8Array(await (await fetch(address)).arrayBuffer()));
  }
  for (const [key, value] of Object.entries(copy.preferences)) {
    await preferences.set(key, value);
  }
  await notifier.requestPermission();
}

/** The first journey that needs a lab builds it, at its `address`. The rest each get a copy of the `kept` file. */
async function openCopy({open, withDevice}, address, kept) {
  if (existsSync(kept)) {
    await open('/');
    await withDevice(writePhone, await readFile(kept, 'utf8'));
    await open('/');
  } else {
    const unfinished = `${kept}.${process.pid}`;
    await open(address);
    await mkdir(path.dirname(kept), {recursive: true});
    await writeFile(unfinished, await withDevice(readPhone));
    await rename(unfinished, kept);
  }
}

function fingerprintOf(folders) {
  const hash = createHash('sha256');
  for (const folder of folders) {
    const files = readdirSync(path.join(ROOT, folder), {recursive: true}).filter((file) => path.extname(file));
    files.sort().forEach((file) => hash.update(file).update(readFileSync(path.join(ROOT, folder, file))));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Its copy lasts as long as this run's `folder`. */
export const openDemo = (phone, folder) => openCopy(phone, '/?demo', path.join(folder, 'demo-lab.json'));

/** Its copy is kept between runs, until one of its sources changes. */
export const openReferenceLab = (phone) =>
  openCopy(phone, '/?demo=large', path.join(ROOT, 'build/reference-lab', `${fingerprintOf(REFERENCE_SOURCES)}.json`));
