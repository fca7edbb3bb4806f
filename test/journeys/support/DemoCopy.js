import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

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

/** The first journey that needs the demo lab builds it. The rest each get a copy, kept in this run's `folder`. */
export async function openDemo({open, withDevice}, folder) {
  const kept = path.join(folder, 'demo-lab.json');
  if (existsSync(kept)) {
    await open('/');
    await withDevice(writePhone, await readFile(kept, 'utf8'));
    await open('/');
  } else {
    const unfinished = `${kept}.${process.pid}`;
    await open('/?demo');
    await mkdir(folder, {recursive: true});
    await writeFile(unfinished, await withDevice(readPhone));
    await rename(unfinished, kept);
  }
}
