import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {answerOf} from './FilePicker';
import {uriOf} from './Paths';

async function share(path, mime) {
  // Android would open the sheet with nothing in it.
  if (!path.startsWith('cache/')) {
    throw new Error(`Only a file in cache/ can be shared: ${path}`);
  }
  const {success} = await Share.open({url: uriOf(path), type: mime, failOnCancel: false});
  return success;
}

async function save(path, mime) {
  const saved = await answerOf(
    saveDocuments({sourceUris: [uriOf(path)], fileName: path.split('/').pop(), mimeType: mime, copy: true}),
  );
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved !== null;
}

export const sharer = {share, save};
