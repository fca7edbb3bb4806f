import RNFS from 'react-native-fs';
import {DeviceError} from '../utilities/Errors';
import {folderOf, locate} from './Paths';

// Writes begin to fail a little before the reported free space reaches zero.
const NEARLY_FULL = 16 * 1024 ** 2;

export const freeSpace = async () => (await RNFS.getFSInfo()).freeSpace;

export const hasRoomFor = async (bytes) => (await freeSpace()) >= bytes + NEARLY_FULL;

/** The libraries' error codes do not tell a full disk from another failure, so the free space decides. */
export const storageError = async (cause, bytes = 0) =>
  new DeviceError((await hasRoomFor(bytes)) ? 'storageFailed' : 'storageFull', cause);

export async function sizeAt(location) {
  if (!(await RNFS.exists(location))) {
    return null;
  }
  const found = await RNFS.stat(location);
  return found.isFile() ? found.size : null;
}

export async function removeAt(location) {
  if (await RNFS.exists(location)) {
    await RNFS.unlink(location);
  }
}

/** Makes the path's folders, then runs `write(location)`, which needs about `bytes` of space. */
export async function writeTo(path, bytes, write) {
  const location = locate(path);
  try {
    await RNFS.mkdir(folderOf(location));
    await write(location);
  } catch (error) {
    throw await storageError(error, bytes);
  }
}

/** Android would replace the file, where iOS refuses. */
export async function refuseExisting(path) {
  if (await RNFS.exists(locate(path))) {
    throw new Error(`Already exists: ${path}`);
  }
}

export async function moveInto(path, source) {
  await refuseExisting(path);
  await writeTo(path, 0, (target) => RNFS.moveFile(source, target));
}
