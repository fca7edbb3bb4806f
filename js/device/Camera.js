import RNFS from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {DeviceError} from '../utilities/Errors';
import {clock} from './Clock';
import {locationOf} from './Paths';
import {extensionOf, keepPicked} from './PickedFile';
import {hasRoomFor} from './Storage';

// An A4 page stays legible at 2,400 pixels. A quality below 1 makes iOS turn HEIC into JPEG.
const OPTIONS = {mediaType: 'photo', maxWidth: 2400, maxHeight: 2400, quality: 0.8};

const CODES = {camera_unavailable: 'cameraUnavailable', permission: 'cameraDenied'};

const JPEG_START = '/9j/';

let isOpen = false;

/** The library keeps one callback, so two pickers from a double tap would call it twice, which ends the app. */
async function answerOf(launch) {
  if (isOpen) {
    return {didCancel: true};
  }
  isOpen = true;
  try {
    return await launch(OPTIONS);
  } finally {
    isOpen = false;
  }
}

async function photoFrom(launch) {
  const {didCancel, errorCode, errorMessage, assets} = await answerOf(launch);
  if (errorCode) {
    throw CODES[errorCode] ? new DeviceError(CODES[errorCode]) : new Error(errorMessage ?? errorCode);
  }
  if (didCancel) {
    return null;
  }
  // The library ignores a failed write, so on a full disk it hands over part of a photo.
  if (!(await hasRoomFor(0))) {
    throw new DeviceError('storageFull');
  }
  const [{uri, type}] = assets;
  // The library's own names are random ids.
  const name = t('device.photoName', {when: formatInstant(clock.now()).replace(':', '.')});
  // Android turns a HEIC photo into JPEG as it scales it, but goes on calling it HEIC. iOS says image/jpg.
  const isJpeg = !type || (await RNFS.read(locationOf(uri), 3, 0, 'base64')) === JPEG_START;
  const [extension, mime] = isJpeg ? ['jpg', 'image/jpeg'] : [extensionOf(uri), type];
  return keepPicked(uri, {name: `${name}.${extension}`, mime});
}

export const camera = {
  takePhoto: () => photoFrom(launchCamera),
  pickPhoto: () => photoFrom(launchImageLibrary),
};
