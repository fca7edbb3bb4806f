import {t} from '../locale/Locale';
import {requireRoom} from '../utilities/Jobs';
import {sizeOfFiles} from './Archive';
import {sealInCache} from './MakeBackup';
import {ATTACHMENTS_ENTRY, DATABASE_ENTRY, JOURNAL} from './Manifest';
import {UNREADABLE} from './Rescue';

/** `[{path, size}]` of the databases that a restore has set aside. */
export async function listUnreadable(files) {
  const paths = (await files.list(UNREADABLE))
    .filter((name) => !name.endsWith(JOURNAL))
    .map((name) => `${UNREADABLE}/${name}`);
  return Promise.all(paths.map(async (path) => ({path, size: await files.size(path)})));
}

// Only the database itself could say which are its attachments, so all go that the lab now in use does not hold.
async function strayAttachments(files, folderInUse) {
  const held = new Set(folderInUse && (await files.list(folderInUse)));
  const strays = [];
  for (const folder of (await files.list('data')).filter((name) => name.startsWith('attachments'))) {
    const names = (await files.list(`data/${folder}`)).filter((name) => !held.has(name));
    strays.push(names.map((name) => [`${ATTACHMENTS_ENTRY}/${name}`, `data/${folder}/${name}`]));
  }
  return strays.flat();
}

async function gather({clock, files}, {path, folderInUse}) {
  const sources = new Map([
    [DATABASE_ENTRY, path],
    [DATABASE_ENTRY + JOURNAL, path + JOURNAL],
    ...(await strayAttachments(files, folderInUse)),
  ]);
  const entries = [];
  for (const [entry, source] of sources) {
    const size = await files.size(source);
    if (size !== null) {
      entries.push({path: entry, size});
    }
  }
  await requireRoom(files, sizeOfFiles(entries));
  return {
    sourceOf: (entry) => sources.get(entry),
    manifest: {
      unreadable: true,
      createdAt: clock.now().toISOString(),
      schemaVersion: 0,
      settings: {department: t('backup.unreadable.name')},
      files: entries,
    },
  };
}

/** Seals the database at `source.path` byte for byte, in a backup's format, without opening it. */
export const sealUnreadable = (device, source, passphrase, job) =>
  sealInCache(device, passphrase, () => gather(device, source), job);
