import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {DeviceError} from '../utilities/Errors';
import {pickFile, pickFiles} from './FilePicker';
import {locate, uriOf} from './Paths';
import {freeSpace, moveInto, refuseExisting, removeAt, sizeAt, writeTo} from './Storage';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

async function list(folder) {
  const location = locate(folder);
  return (await RNFS.exists(location)) ? RNFS.readdir(location) : [];
}

async function read(path, position, length) {
  // On iOS a length of 0 would read the whole file.
  return length > 0 ? toByteArray(await RNFS.read(locate(path), length, position, 'base64')) : new Uint8Array();
}

const append = (path, bytes) =>
  writeTo(path, bytes.length, async (location) => {
    const before = (await sizeAt(location)) ?? 0;
    await RNFS.appendFile(location, fromByteArray(bytes), 'base64');
    // iOS reports success when it could not open the file.
    if ((await sizeAt(location)) !== before + bytes.length) {
      throw new Error(`Could not append to ${path}`);
    }
  });

async function copy(from, to) {
  const source = locate(from);
  const {size} = await RNFS.stat(source);
  await refuseExisting(to);
  await writeTo(to, size, async (target) => {
    try {
      await RNFS.copyFile(source, target);
    } catch (error) {
      await removeAt(target);
      throw error;
    }
  });
}

/** The pickers and the printer write beside cache/, under names with a UUID, and leave copies there. */
async function removeLibraryCopies() {
  const entries = await RNFS.readDir(RNFS.CachesDirectoryPath);
  await Promise.all(entries.filter(({name}) => UUID.test(name)).map(({path}) => removeAt(path)));
}

async function remove(path) {
  await removeAt(locate(path));
  if (locate(path) === locate('cache/picked')) {
    await removeLibraryCopies();
  }
}

async function view(path, {name, mime}) {
  try {
    await viewDocument({uri: uriOf(path), mimeType: mime, headerTitle: name});
  } catch (error) {
    throw error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE ? new DeviceError('noViewer', error) : error;
  }
}

export const files = {
  pick: pickFile,
  pickMany: pickFiles,
  size: async (path) => sizeAt(locate(path)),
  list,
  read,
  append,
  copy,
  move: async (from, to) => moveInto(to, locate(from)),
  remove,
  freeSpace,
  imageUri: async (path) => uriOf(path),
  view,
};
