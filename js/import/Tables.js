import {typedColumnsOf} from '../records/definitions/Tables';
import {formatOf, labelOf} from './reader/Formats';
import {BRACKETED} from './reader/HeadingWords';
import {isSpeltDate} from './reader/Proposal';
import {wordsOf} from './reader/ValueCells';

export const tablesOf = ({inputFields}) => inputFields.filter(({type, hidden}) => type === 'table' && !hidden);

const HEADING = {key: 'heading', label: 'Run or replicate', type: 'text', patterns: []};
const REPEAT_HEADING = /^(rep|replicate|repeat|result|value|measurement|r|x|run|day)? ?(no )?\d+$/;

const STATISTIC = /^(% ?)?((grand )?mean|average|avg|median|sd|std? ?dev|standard deviation|cv)( ?%)?$/;

const holdsStatistic = (cells) => cells.some((cell) => cell && STATISTIC.test(wordsOf(cell)));

const namesRun = (heading) => /^(run|day)/i.test(heading) || isSpeltDate(heading);

/** Repeated results often stand side by side, with a column for each run, or a line for each and a column for each repeat. */
const sideBySide = ({cells, counts}, fields) => ({
  fields: [...fields, HEADING],
  wide: {
    across: HEADING.key,
    cells,
    split(heading) {
      const name = heading.replace(BRACKETED, '').trim();
      return {name: REPEAT_HEADING.test(wordsOf(name)) || isSpeltDate(name) ? name : ''};
    },
  },
  joinLines({table, given}, rows) {
    const places = new Map(table.rows.map(({number}, index) => [number, String(index + 1)]));
    return rows.map(({values: {heading, ...values}, ...row}) => {
      const isImplied = heading && counts && !given?.[counts];
      return {
        ...row,
        values: {...(isImplied && {[counts]: namesRun(heading) ? heading : places.get(row.number)}), ...values},
      };
    });
  },
});

/** For a file whose rows are those of one record's table. */
export function tableFormatOf(type, table) {
  const {key, wide, range, entry} = table;
  const fields = typedColumnsOf(table).filter(({hidden}) => !hidden);
  return formatOf({
    id: `${type.id} ${key}`,
    fields,
    wide,
    range,
    isSummary: entry && holdsStatistic,
    ...(entry?.cells.length === 1 && sideBySide(entry, fields)),
  });
}

/** In a file of records, as in a list's export, a table's columns are headed by the table's name and their own. */
export const tableFieldsOf = (type) =>
  tablesOf(type).flatMap((table) =>
    typedColumnsOf(table).map((column) => {
      const label = `${labelOf(table)}: ${labelOf(column)}`;
      // Where the record is nothing without its table, as a checklist is, the column's own name will do.
      const patterns = [label, ...(table.required ? [labelOf(column)] : [])].map(
        (name) => new RegExp(`^${wordsOf(name)}$`),
      );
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
