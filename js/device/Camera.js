import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {DeviceError} from '../utilities/Errors';
import {clock} from './Clock';
import {extensionOf, keepPicked} from './PickedFile';
import {hasRoomFor} from './Storage';

// An A4 page stays legible at 2,400 pixels. A quality below 1 makes iOS turn HEIC into JPEG.
const OPTIONS = {mediaType: 'photo', maxWidth: 2400, maxHeight: 2400, quality: 0.8};

const CODES = {camera_unavailable: 'cameraUnavailable', permission: 'cameraDenied'};

async function photoFrom(launch) {
  const {didCancel, errorCode, errorMessage, assets} = await launch(OPTIONS);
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
  return keepPicked(uri, {
    name: `${name}.${extensionOf(uri)}`,
    mime: !type || type === 'image/jpg' ? 'image/jpeg' : type,
  });
}

export const camera = {
  takePhoto: () => photoFrom(launchCamera),
  pickPhoto: () => photoFrom(launchImageLibrary),
};
