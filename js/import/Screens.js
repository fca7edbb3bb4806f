import {allTypes} from '../records/definitions/Definitions';
import {groupBy} from '../utilities/Lists';
import {ImportButton, ImportLink, TableButton} from './EntryPoints';
import {importableTypes} from './Importers';
import {ImportScreen} from './ImportScreen';
import {tablesOf} from './Tables';

const buttonFor = ([category, [{id}]]) => ({
  slot: 'list',
  for: category,
  edits: true,
  Part: () => <ImportButton type={id} />,
});

const tableButtonsFor = (type) =>
  tablesOf(type).map((field) => ({
    slot: `form.${field.key}`,
    for: type.id,
    edits: true,
    Part: ({form}) => <TableButton type={type.id} field={field} form={form} />,
  }));

export const importScreens = {
  editors: {Import: ImportScreen},
  parts: [
    {slot: 'settings.data', edits: true, Part: ImportLink},
    ...[...groupBy(importableTypes, ({category}) => category)].map(buttonFor),
    ...allTypes.flatMap(tableButtonsFor),
  ],
};
