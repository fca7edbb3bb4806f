import {groupBy} from '../utilities/Lists';
import {ImportButton, ImportLink} from './EntryPoints';
import {importableTypes} from './Importers';
import {ImportScreen} from './ImportScreen';

const buttonFor = ([category, [{id}]]) => ({
  slot: 'list',
  for: category,
  edits: true,
  Part: () => <ImportButton type={id} />,
});

export const importScreens = {
  editors: {Import: ImportScreen},
  parts: [
    {slot: 'settings.data', edits: true, Part: ImportLink},
    ...[...groupBy(importableTypes, ({category}) => category)].map(buttonFor),
  ],
};
