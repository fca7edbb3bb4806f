import {strToU8} from 'fflate';
import {CSV_BOM, csvLines} from './Csv';
import {lend} from './LentFiles';
import {safeFileName} from './Text';

/** A fresh path for a file that is about to leave the app under this name. */
export const outgoingPath = ({crypto}, name, extension) =>
  `cache/outgoing/${crypto.randomId()}/${safeFileName(name, extension)}`;

/** Opens the share sheet. Resolves to false when the user is known to have cancelled; true is no proof of arrival. */
export async function shareFile(device, path, mime) {
  await lend(device, path);
  return device.sharer.share(path, mime);
}

export async function shareText(device, {name, extension, mime}, text) {
  const path = outgoingPath(device, name, extension);
  await device.files.append(path, strToU8(text));
  return shareFile(device, path, mime);
}

export const shareCsv = (device, name, rows) =>
  shareText(device, {name, extension: 'csv', mime: 'text/csv'}, CSV_BOM + csvLines(rows));

async function namedCopy(device, {path, name}) {
  const {files} = device;
  const [id, extension] = path.split('/').pop().split('.');
  const copy = `cache/viewed/${id}/${safeFileName(name.replace(/\.[a-z0-9]+$/i, ''), extension)}`;
  if ((await files.size(copy)) !== (await files.size(path))) {
    await files.remove(copy);
    await files.copy(path, copy);
  }
  await lend(device, copy);
  return copy;
}

/** Android shows and prints a file under its name on disk, which is an id. With no room for a copy, that has to do. */
export async function viewFile(device, file) {
  await device.files.view(await namedCopy(device, file).catch(() => file.path), file);
}
