import {strToU8} from 'fflate';
import {CSV_BOM, csvLines} from './Csv';
import {safeFileName} from './Text';

/** A fresh path for a file that is about to leave the app under this name. */
export const outgoingPath = ({crypto}, name, extension) =>
  `cache/outgoing/${crypto.randomId()}/${safeFileName(name, extension)}`;

/** Sends rows through the share sheet. Resolves to false when the user cancels. */
export async function shareCsv(device, name, rows) {
  const path = outgoingPath(device, name, 'csv');
  await device.files.append(path, strToU8(CSV_BOM + csvLines(rows)));
  return device.sharer.share(path, 'text/csv');
}
