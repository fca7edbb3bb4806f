import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createMemoryDisk} from '../../dev/standins/MemoryDisk';
import {nodeDisk} from '../../dev/standins/node/NodeDisk';
import {DeviceError} from '../../js/utilities/Errors';
import {createTestDevice} from '../support/TestDevice';

const bytes = (...values) => Uint8Array.from(values);

describe.each([
  ['in memory', createMemoryDisk],
  ['on disk', () => nodeDisk],
])('files %s', (_where, createDisk) => {
  let root;
  let device;
  let files;

  beforeEach(async () => {
    root = mkdtempSync(join(tmpdir(), 'clausebook-'));
    device = createTestDevice({disk: createDisk(), root});
    files = device.files;
    await files.append('data/photos/fridge.jpg', bytes(1, 2, 3));
  });

  afterEach(() => rmSync(root, {recursive: true}));

  test('are read in pieces across appends, with nothing at the end', async () => {
    await files.append('data/photos/fridge.jpg', bytes(0, 4, 5).subarray(1));

    expect(await files.size('data/photos/fridge.jpg')).toBe(5);
    expect(await files.read('data/photos/fridge.jpg', 2, 10)).toEqual(bytes(3, 4, 5));
    expect(await files.read('data/photos/fridge.jpg', 5, 10)).toEqual(bytes());
  });

  test('move and go by the folder, sparing one with a longer name', async () => {
    await files.copy('data/photos/fridge.jpg', 'data/photos-2/fridge.jpg');
    await files.move('data/photos', 'data/old/photos');
    expect(await files.pathsUnder('data')).toEqual(['data/old/photos/fridge.jpg', 'data/photos-2/fridge.jpg']);

    await files.remove('data/old');
    await files.remove('data/photos');
    expect(await files.list('data')).toEqual(['photos-2']);
    expect(await files.size('data/old/photos/fridge.jpg')).toBeNull();
  });

  test.each(['copy', 'move'])('refuse to %s onto an existing file or from a missing one', async (action) => {
    await files.append('cache/new.jpg', bytes(9));

    await expect(files[action]('cache/new.jpg', 'data/photos/fridge.jpg')).rejects.toThrow(/Already exists/);
    await expect(files[action]('cache/missing.jpg', 'data/other.jpg')).rejects.toThrow(/missing\.jpg/);
    expect(await files.readAll('data/photos/fridge.jpg')).toEqual(bytes(1, 2, 3));
  });

  test.each([0, 8 * 1024 ** 2 + 1])('refuse a read of %d bytes', async (length) => {
    await expect(files.read('data/photos/fridge.jpg', 0, length)).rejects.toThrow(/1 byte to 8 MB/);
  });

  test.each(['photos/a.jpg', 'data/../a.jpg', 'cache/Fridge #2.csv'])('refuse the path %s', async (path) => {
    await expect(files.append(path, bytes(1))).rejects.toThrow(/Not a usable path/);
  });

  test('run out of space, and get it back on removal', async () => {
    files.setFreeSpace(4);
    await files.copy('data/photos/fridge.jpg', 'cache/copy.jpg');
    await expect(files.append('cache/copy.jpg', bytes(1, 2))).rejects.toMatchObject({code: 'storageFull'});

    await files.remove('cache');
    expect(await files.freeSpace()).toBe(4);
  });

  test('are picked as queued, and a picker with nothing queued is cancelled', async () => {
    files.queuePick({name: 'Label #2.PNG', mime: 'image/png', bytes: bytes(7)});
    files.queuePick(new DeviceError('cameraDenied'));

    const {path, ...picked} = await files.pick({imagesOnly: false});
    expect(picked).toEqual({name: 'Label #2.PNG', mime: 'image/png', size: 1});
    expect(path).toMatch(/^cache\/picked\/[\da-f-]{36}\.png$/);
    await expect(device.camera.takePhoto()).rejects.toMatchObject({code: 'cameraDenied'});
    expect(await device.camera.pickPhoto()).toBeNull();
  });

  test('are shared from the cache only', async () => {
    await expect(device.sharer.share('data/photos/fridge.jpg', 'image/jpeg')).rejects.toThrow(/Only a file in cache/);

    await files.copy('data/photos/fridge.jpg', 'cache/Fridge.jpg');
    device.sharer.cancelNext();
    expect(await device.sharer.share('cache/Fridge.jpg', 'image/jpeg')).toBe(false);
    expect(await device.sharer.save('cache/Fridge.jpg', 'image/jpeg')).toBe(true);
    expect(device.sharer.shared).toMatchObject([{how: 'save', name: 'Fridge.jpg', bytes: bytes(1, 2, 3)}]);
  });
});
