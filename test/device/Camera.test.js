import './Libraries';
import {pathToFileURL} from 'node:url';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {camera} from '../../js/device/Camera';
import {clock} from '../../js/device/Clock';
import {leaveFree, libraryFile, textInCache} from './PhoneDisk';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));

const JPEG = Buffer.from('\xff\xd8\xffpixels', 'latin1');

const aPhoto = (fileName, type, content = JPEG) => ({
  assets: [{uri: pathToFileURL(libraryFile(fileName, content)).href, fileName, type}],
});

test('a photo is named for when it was taken, with the real JPEG type', async () => {
  jest.spyOn(clock, 'now').mockReturnValue(new Date(2027, 0, 7, 7, 42));
  launchCamera.mockResolvedValueOnce(aPhoto('5D2E8A6B.jpg', 'image/jpg'));

  const photo = await camera.takePhoto();

  expect(photo).toMatchObject({name: 'Photo 7 Jan 2027, 07.42.jpg', mime: 'image/jpeg', size: JPEG.length});
  expect(textInCache(photo.path)).toContain('pixels');
});

test('a screenshot from the library stays a PNG', async () => {
  launchImageLibrary.mockResolvedValueOnce(aPhoto('1000034.png', 'image/png', 'PNG pixels'));

  expect(await camera.pickPhoto()).toMatchObject({path: expect.stringMatching(/\.png$/), mime: 'image/png'});
});

test('a HEIC photo that Android has scaled is attached as the JPEG that it has become', async () => {
  launchImageLibrary.mockResolvedValueOnce(aPhoto('1000036.heic', 'image/heic'));

  expect(await camera.pickPhoto()).toMatchObject({name: expect.stringMatching(/\.jpg$/), mime: 'image/jpeg'});
});

test('a double tap opens the camera once', async () => {
  launchCamera.mockClear().mockResolvedValueOnce(aPhoto('7A11C0DE.jpg', 'image/jpg'));

  const [first, second] = await Promise.all([camera.takePhoto(), camera.takePhoto()]);

  expect(launchCamera).toHaveBeenCalledTimes(1);
  expect([first.mime, second]).toEqual(['image/jpeg', null]);
});

test('closing the camera gives no photo', async () => {
  launchCamera.mockResolvedValueOnce({didCancel: true});

  expect(await camera.takePhoto()).toBeNull();
});

test.each([
  [{errorCode: 'camera_unavailable'}, {code: 'cameraUnavailable'}],
  [{errorCode: 'permission'}, {code: 'cameraDenied'}],
  [{errorCode: 'others', errorMessage: 'Activity error'}, {message: 'Activity error'}],
])('the answer %j is a failure', async (answer, failure) => {
  launchCamera.mockResolvedValueOnce(answer);

  await expect(camera.takePhoto()).rejects.toMatchObject(failure);
});

test('a photo that may have been cut short by a full disk is not attached', async () => {
  launchImageLibrary.mockResolvedValueOnce(aPhoto('1000035.jpg', 'image/jpeg'));
  leaveFree(0);

  await expect(camera.pickPhoto()).rejects.toMatchObject({code: 'storageFull'});
});
