import {typedColumnsOf} from '../records/definitions/Tables';
import {formatOf, labelOf} from './reader/Formats';
import {wordsOf} from './reader/ValueCells';

export const tablesOf = ({inputFields}) => inputFields.filter(({type, hidden}) => type === 'table' && !hidden);

/** For a file whose rows are those of one record's table. */
export const tableFormatOf = (type, table) =>
  formatOf({
    id: `${type.id} ${table.key}`,
    fields: typedColumnsOf(table).filter(({hidden}) => !hidden),
    wide: table.wide,
    range: table.range,
  });

/** In a file of records, as in a list's export, a table's columns are headed by the table's name and their own. */
export const tableFieldsOf = (type) =>
  tablesOf(type).flatMap((table) =>
    typedColumnsOf(table).map((column) => {
      const label = `${labelOf(table)}: ${labelOf(column)}`;
      const patterns = [new RegExp(`^${wordsOf(label)}$`)];
      return {
        ...column,
        key: `${table.key}.${column.key}`,
        label,
        patterns,
        required: false,
        inTable: [table.key, column.key],
      };
    }),
  );

/** A record with a table takes a line for each of its rows. Lines that differ only in the table become one row. */
export function joinLines({format, columns}, lines) {
  const read = format.fields.filter(({key}) => columns[key]);
  const [cellFields, ownFields] = [true, false].map((isCell) =>
    read.filter(({inTable}) => Boolean(inTable) === isCell),
  );
  const cellsOf = (line, fields) => fields.map(({key}) => line.cells[columns[key].index] ?? '');
  const isInTable = (line) => cellsOf(line, cellFields).some(Boolean);
  const continues = (row, line) =>
    isInTable(line) && isInTable(row) && cellsOf(row, ownFields).join('\n') === cellsOf(line, ownFields).join('\n');

  const rows = [];
  for (const line of cellFields.length > 0 ? lines : []) {
    if (rows.length > 0 && continues(rows.at(-1), line)) {
      (rows.at(-1).laterLines ??= []).push(line);
      rows.at(-1).reasons.push(...line.reasons);
    } else {
      rows.push(line);
    }
    const tableRows = {};
    for (const {
      key,
      inTable: [table, column],
    } of cellFields.filter((field) => field.key in line.values)) {
      (tableRows[table] ??= {})[column] = line.values[key];
      delete line.values[key];
    }
    Object.entries(tableRows).forEach(([table, row]) => (rows.at(-1).values[table] ??= []).push(row));
  }
  return cellFields.length > 0 ? rows : lines;
}
