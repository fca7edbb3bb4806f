import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {t} from '../locale/Locale';
import {RuleError} from '../utilities/Errors';
import {extensionOf, keepPicked} from './PickedFile';
import {storageError} from './Storage';

/** What was chosen in a system file dialog: nothing when it was cancelled or a double tap asked for it twice. */
async function answersOf(dialog) {
  try {
    return await dialog;
  } catch (error) {
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) {
      return [];
    }
    throw error;
  }
}

export const answerOf = async (dialog) => (await answersOf(dialog))[0] ?? null;

async function keepChosen(chosen, imagesOnly) {
  const name = chosen.name ?? t('device.unnamedFile');
  // Some Android file managers ignore the filter.
  if (imagesOnly && !chosen.hasRequestedType) {
    throw new RuleError('device.notAnImage', {name});
  }
  const [copy] = await keepLocalCopy({
    files: [{uri: chosen.uri, fileName: `picked.${extensionOf(name)}`}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android cannot copy an empty file.
    throw chosen.size === 0
      ? new RuleError('device.emptyFile', {name})
      : await storageError(new Error(copy.copyError), chosen.size ?? 0);
  }
  return keepPicked(copy.localUri, {name, mime: chosen.type ?? 'application/octet-stream'});
}

export async function pickFile({imagesOnly = false} = {}) {
  const chosen = await answerOf(pick({type: imagesOnly ? types.images : types.allFiles}));
  return chosen && keepChosen(chosen, imagesOnly);
}

export async function pickFiles() {
  const picked = [];
  for (const chosen of await answersOf(pick({type: types.allFiles, allowMultiSelection: true}))) {
    picked.push(await keepChosen(chosen));
  }
  return picked;
}
