import {allTypes} from '../records/definitions/Definitions';
import {mostRowsOf} from '../records/definitions/Tables';
import {groupBy} from '../utilities/Lists';
import {ImportButton, ImportLink, TableButtons} from './EntryPoints';
import {importableTypes} from './Importers';
import {ImportScreen} from './ImportScreen';
import {tablesOf} from './Tables';

// A table as short as this is quicker to type.
const FEW_ROWS = 10;

const buttonFor = ([category, [{id}]]) => ({
  slot: 'list',
  for: category,
  edits: true,
  Part: () => <ImportButton type={id} />,
});

const tableButtonsFor = (type) =>
  tablesOf(type)
    .filter((field) => !field.drawnByPart && mostRowsOf(field) > FEW_ROWS)
    .map((field) => ({
      slot: `form.${field.key}`,
      for: type.id,
      edits: true,
      Part: (props) => <TableButtons field={field} {...props} />,
    }));

export const importScreens = {
  editors: {Import: ImportScreen},
  parts: [
    {slot: 'settings.data', edits: true, Part: ImportLink},
    ...[...groupBy(importableTypes, ({category}) => category)].map(buttonFor),
    ...allTypes.flatMap(tableButtonsFor),
  ],
};
