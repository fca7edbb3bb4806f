import './Libraries';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {sharer} from '../../js/device/Sharer';
import {errorText} from '../../js/locale/Locale';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const LIST = 'cache/out/Hématologie list.csv';
const URI = expect.stringMatching(/^file:\/\/\/\S+\/Caches\/cache\/out\/H%C3%A9matologie%20list\.csv$/);

test.each([
  ['ios', true, true],
  ['ios', false, false],
  ['android', true, true],
  // What a sent email gives.
  ['android', false, true],
])('on %s, success %s from the share sheet gives %s', async (system, success, mayHaveLeft) => {
  Platform.OS = system;
  Share.open.mockResolvedValueOnce({success, message: ''});

  expect(await sharer.share(LIST, 'text/csv')).toBe(mayHaveLeft);
  expect(Share.open).toHaveBeenLastCalledWith({url: URI, type: 'text/csv', failOnCancel: false});
});

test("the lab's own folder cannot be shared from", async () => {
  await expect(sharer.share('data/lab.db', 'text/csv')).rejects.toThrow('cache/');
});

test('saving copies the file under its own name', async () => {
  saveDocuments.mockResolvedValueOnce([{uri: 'content://downloads/3', name: null, error: null}]);

  expect(await sharer.save(LIST, 'text/csv')).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [URI],
    fileName: 'Hématologie list.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('neither a cancelled nor a failed save counts as saved', async () => {
  saveDocuments.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  saveDocuments.mockResolvedValueOnce([{uri: 'content://usb/3', name: null, error: 'No output stream found'}]);

  expect(await sharer.save(LIST, 'text/csv')).toBe(false);
  await expect(sharer.save(LIST, 'text/csv')).rejects.toThrow('No output stream found');
});

test.each([
  ['rejects', () => Promise.reject(Object.assign(new Error('write failed: ENOSPC'), {code: 'EUNSPECIFIED'}))],
  ['reports an error', async () => [{uri: 'content://usb/3', name: null, error: 'No data was copied'}]],
])('when the copy %s, the user is told to delete what it left', async (_, failure) => {
  saveDocuments.mockImplementationOnce(failure);

  expect(await sharer.save(LIST, 'text/csv').catch(errorText)).toMatch(/delete it, because it is incomplete/);
});
