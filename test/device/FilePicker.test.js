import './Libraries';
import {pathToFileURL} from 'node:url';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files} from '../../js/device/Files';
import {errorText} from '../../js/locale/Locale';
import {leaveFree, libraryFile, textInCache} from './PhoneDisk';

const choose = (file) =>
  pick.mockResolvedValueOnce([
    {uri: 'content://documents/7', name: 'Scan.pdf', type: 'application/pdf', size: 4, hasRequestedType: true, ...file},
  ]);

const failToCopy = (copyError) => keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError}]);

beforeEach(() => {
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => [
    {status: 'success', localUri: pathToFileURL(libraryFile(`copies/${fileName}`, 'scan')).href},
  ]);
});

test('a picked file keeps its name for people and lies under a safe one', async () => {
  choose({name: 'Ethanol 70% #2?.PDF', size: null});

  const picked = await files.pick();

  expect(picked).toEqual({
    path: expect.stringMatching(/^cache\/picked\/[0-9a-f-]{36}\.pdf$/),
    name: 'Ethanol 70% #2?.PDF',
    mime: 'application/pdf',
    size: 4,
  });
  expect(textInCache(picked.path)).toBe('scan');
});

test('a file of which the phone knows neither name nor type is still taken', async () => {
  choose({name: null, type: null, hasRequestedType: false});

  expect(await files.pick()).toMatchObject({name: 'Unnamed file', mime: 'application/octet-stream'});
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s picks nothing', async (code) => {
  pick.mockRejectedValueOnce({code});

  expect(await files.pick()).toBeNull();
  pick.mockRejectedValueOnce({code});
  expect(await files.pickMany()).toEqual([]);
});

test('each of many files picked at once gets a copy of its own', async () => {
  pick.mockResolvedValueOnce(['A.pdf', 'B.pdf'].map((name) => ({uri: `content://${name}`, name, size: 4})));

  const picked = await files.pickMany();

  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({allowMultiSelection: true}));
  expect(picked.map(({name, path}) => `${name} ${textInCache(path)}`)).toEqual(['A.pdf scan', 'B.pdf scan']);
  expect(picked[0].path).not.toBe(picked[1].path);
});

test('a dialog that cannot open is not mistaken for a cancel', async () => {
  pick.mockRejectedValueOnce({code: 'NULL_PRESENTER'});

  await expect(files.pick()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

test('a PDF that slips through the filter for pictures is refused', async () => {
  choose({hasRequestedType: false});

  expect(await files.pick({imagesOnly: true}).catch(errorText)).toContain('“Scan.pdf” is not a picture');
  expect(pick).toHaveBeenLastCalledWith({type: 'image/*'});
});

test('a backup larger than the free space reports a full disk', async () => {
  choose({size: 3e9});
  leaveFree(1e9);
  failToCopy('write failed');

  await expect(files.pick()).rejects.toMatchObject({code: 'storageFull'});
});

test('an empty file, which Android cannot copy, is called empty', async () => {
  choose({size: 0});
  failToCopy('No data was copied to the destination file');

  expect(await files.pick().catch(errorText)).toContain('“Scan.pdf” is empty');
});
