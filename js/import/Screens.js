import {ImportButton, ImportLink} from './EntryPoints';
import {ImportScreen} from './ImportScreen';
import {IMPORT_TYPES} from './reader/Fields';

export const importScreens = {
  editors: {Import: ImportScreen},
  parts: [
    {slot: 'settings.data', edits: true, Part: ImportLink},
    ...IMPORT_TYPES.map((type) => ({slot: 'list', for: type, edits: true, Part: () => <ImportButton type={type} />})),
  ],
};
