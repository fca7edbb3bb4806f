import './Libraries';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {viewDocument} from '@react-native-documents/viewer';
import {files} from '../../js/device/Files';
import {container, leaveFree, libraryFile, reactNativeFs} from './PhoneDisk';

const SCAN = 'data/attachments/scan.pdf';
const BYTES = Uint8Array.of(0, 255, 128, 10, 13);

beforeEach(() => files.append(SCAN, BYTES));

test('a file written in pieces is read back in other pieces, and then gives nothing', async () => {
  await files.append(SCAN, Uint8Array.of(9, 7, 8, 9).subarray(1, 3));

  expect(await files.size(SCAN)).toBe(7);
  expect(await files.read(SCAN, 0, 3)).toEqual(Uint8Array.of(0, 255, 128));
  expect(await files.read(SCAN, 3, 100)).toEqual(Uint8Array.of(10, 13, 7, 8));
  expect(await files.read(SCAN, 7, 100)).toHaveLength(0);
  expect(await files.read(SCAN, 0, 0)).toHaveLength(0);
});

test('what is missing has no size and no names, and can be removed', async () => {
  expect(await files.list('data/attachments')).toEqual(['scan.pdf']);
  expect(await files.size('data/attachments')).toBeNull();

  await files.remove('data/attachments');
  await files.remove('data/attachments');

  expect(await files.size(SCAN)).toBeNull();
  expect(await files.list('data/attachments')).toEqual([]);
});

test.each(['copy', 'move'])('%s makes folders and never replaces a file', async (action) => {
  await files.append('cache/new.pdf', Uint8Array.of(1));

  await expect(files[action]('cache/new.pdf', SCAN)).rejects.toThrow('Already exists');
  await files[action]('cache/new.pdf', 'data/restored/2027/new.pdf');

  expect(await files.read(SCAN, 0, 100)).toEqual(BYTES);
  expect(await files.size('data/restored/2027/new.pdf')).toBe(1);
});

test.each(['/data/x', 'database/x', 'data/../x', 'cache/a#b.pdf', 'cache/a?b.pdf', 'cache/50%.pdf', ''])(
  'the path "%s" is refused',
  async (path) => {
    await expect(files.append(path, BYTES)).rejects.toThrow('Not a path');
    await expect(files.remove(path)).rejects.toThrow('Not a path');
  },
);

test('a copy that fills the disk says so and leaves no part behind', async () => {
  leaveFree(0);
  jest.spyOn(reactNativeFs, 'copyFile').mockImplementation(async (from, to) => {
    fs.writeFileSync(to, 'part');
    throw Object.assign(new Error('write failed'), {code: 'EUNSPECIFIED'});
  });

  await expect(files.copy(SCAN, 'cache/scan.pdf')).rejects.toMatchObject({code: 'storageFull'});
  expect(await files.size('cache/scan.pdf')).toBeNull();
});

test('a full disk is recognised although iOS calls it a missing file', async () => {
  leaveFree(4096);
  jest.spyOn(reactNativeFs, 'appendFile').mockRejectedValue({code: 'ENOENT', message: 'no such file'});

  await expect(files.append('cache/backup', BYTES)).rejects.toMatchObject({code: 'storageFull'});
  expect(await files.freeSpace()).toBe(4096);
});

test('an append that iOS drops without a word is a failure', async () => {
  jest.spyOn(reactNativeFs, 'appendFile').mockResolvedValue();

  await expect(files.append(SCAN, BYTES)).rejects.toMatchObject({code: 'storageFailed'});
});

test("removing the picked files removes the pickers' stray copies and nothing else", async () => {
  await files.append('cache/picked/photo.jpg', BYTES);
  libraryFile('0B9F3C52-7A41-4E0D-9C11-5D2E8A6B7F30/picked.clausebook', 'half a backup');
  libraryFile('rn_image_picker_lib_temp_0b9f3c52-7a41-4e0d-9c11-5d2e8a6b7f30.jpg', 'a second copy');
  libraryFile('image_cache/thumbnail', "the system's");

  await files.remove('cache/picked');

  expect(fs.readdirSync(reactNativeFs.CachesDirectoryPath)).toEqual(['cache', 'image_cache']);
  expect(await files.list('cache')).toEqual([]);
  expect(await files.size(SCAN)).toBe(5);
});

test('an image and the viewer get an encoded file URI', async () => {
  const uri = await files.imageUri(SCAN);
  await files.view(SCAN, {name: 'Certificate.pdf', mime: 'application/pdf'});

  expect(uri).toContain('clausebook%20%C3%A9%20');
  expect(fileURLToPath(uri)).toBe(`${container}/Documents/${SCAN}`);
  expect(viewDocument).toHaveBeenCalledWith({uri, mimeType: 'application/pdf', headerTitle: 'Certificate.pdf'});
});

test('a phone with no app for the file says so', async () => {
  viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(files.view(SCAN, {name: 'a.pdf', mime: 'application/pdf'})).rejects.toMatchObject({code: 'noViewer'});
});
