import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {DeviceError} from '../utilities/Errors';
import {answerOf} from './FilePicker';
import {uriOf} from './Paths';

async function share(path, mime) {
  // Android would open the sheet with nothing in it.
  if (!path.startsWith('cache/')) {
    throw new Error(`Only a file in cache/ can be shared: ${path}`);
  }
  const {success} = await Share.open({url: uriOf(path), type: mime, failOnCancel: false});
  // Android reports a cancellation unless the receiving app sets a result, which mail apps do not.
  return success || Platform.OS === 'android';
}

async function save(path, mime) {
  try {
    const saved = await answerOf(
      saveDocuments({sourceUris: [uriOf(path)], fileName: path.split('/').pop(), mimeType: mime, copy: true}),
    );
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return saved !== null;
  } catch (error) {
    // The library creates the document before it copies into it, and leaves it there when the copy fails.
    throw new DeviceError('saveIncomplete', error);
  }
}

export const sharer = {share, save};
