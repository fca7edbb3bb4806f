import {strFromU8, strToU8} from 'fflate';
import {distinct} from '../utilities/Lists';
import {damaged} from './SealedFile';

export const DATABASE_ENTRY = 'database.sqlite';
export const JOURNAL = '-journal';
export const ATTACHMENTS_ENTRY = 'attachments';

// One name, which neither a phone nor a computer can read as a way out of the folder.
const ATTACHMENT_PATH = /^attachments\/(?![. ]*$)(?!.*[/\\:#?%])[ -~\u00a0-\uffff]+$/s;

const isEntry = ({path, size}, index, unreadable) =>
  (index === 0
    ? path === DATABASE_ENTRY
    : ATTACHMENT_PATH.test(path) || (unreadable && path === DATABASE_ENTRY + JOURNAL)) &&
  Number.isSafeInteger(size) &&
  size >= 0;

const isManifest = ({createdAt, schemaVersion, settings, files, unreadable}) =>
  new Date(createdAt).getTime() > 0 &&
  Number.isInteger(schemaVersion) &&
  typeof settings.department === 'string' &&
  files.length > 0 &&
  files.every((entry, index) => isEntry(entry, index, unreadable)) &&
  distinct(files.map(({path}) => path.toLowerCase())).length === files.length;

export const encodeManifest = (manifest) => strToU8(JSON.stringify(manifest));

export function decodeManifest(bytes) {
  try {
    const manifest = JSON.parse(strFromU8(bytes));
    if (isManifest(manifest)) {
      return manifest;
    }
  } catch {
    // Text of any other shape is refused like a manifest with wrong values.
  }
  throw damaged();
}
