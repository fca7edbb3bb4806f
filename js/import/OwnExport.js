import {t} from '../locale/Locale';
import {isExported, lineNumbersOf, sheetColumnsOf, sheetTime} from '../records/reading/SheetColumns';
import {nameKey} from './Directories';
import {isoText} from './reader/DateCells';
import {columnsOf} from './reader/Mapping';
import {readCell} from './reader/Rows';

export const ALREADY_RECORDED = 'import.skipped.repeats';

const MINUTE_LENGTH = '2026-03-05 07:30'.length;

export const isOwnExport = ({table}) => Boolean(table.otherKinds);

// A spreadsheet that saves the file again writes 4.50 as 4.5, and dates in its own way.
const comparable = (text) =>
  nameKey(String(text ?? '')).replace(/^-?\d+[.,]\d+$/, (one) => Number(one.replace(',', '.')));

/** Gives a function from a line and a column's index to that cell as the export wrote it. */
function cellReaderOf(mapping) {
  const {format, table} = mapping;
  const dates = columnsOf(mapping).filter(({key}) => format.fieldsByKey[key].cell.isDate);
  return ({cells}, index) => {
    const column = dates.find((one) => one.index === index);
    const {value = cells[index]} = column ? readCell(table, format.fieldsByKey[column.key], column, cells[index]) : {};
    return value?.wall === undefined ? value : isoText({...value, timed: true}).slice(0, MINUTE_LENGTH);
  };
}

/** A device is the same one after its next calibration. An event is known by all that was entered. */
const comparedFieldsOf = ({register, unique, name, fields, inputFields}) =>
  fields.filter((field) =>
    register && unique ? [...unique, ...name].includes(field.key) : inputFields.includes(field),
  );

async function recordedAt({records}, type, times) {
  const days = [...times].flatMap((time) => /^\d{4}-\d\d-\d\d/.exec(time)?.[0] ?? []).sort();
  if (!type.register && days.length === 0) {
    return [];
  }
  const period = type.register ? undefined : {from: days[0], to: days.at(-1)};
  const found = await records.find({of: type.id, period, withMasters: true, asListed: true, withoutLinks: true});
  const wanted = found.filter(({occurredAt}) => type.register || times.has(sheetTime(occurredAt)));
  return records.getMany(wanted.map(({id}) => id));
}

/**
 * Skips the rows of a list's own export that say what a saved record says, and gives those records. They are compared
 * as text, so neither today's rules nor a name that fits two things can keep one from being known.
 */
export async function skipExported(scope, mapping, rows) {
  const {format, table} = mapping;
  const {type} = format;
  const cellOf = cellReaderOf(mapping);
  const dateIndex = table.headings.indexOf(t('reports.columns.date'));
  const columns = [...new Map(comparedFieldsOf(type).filter(isExported).flatMap(sheetColumnsOf))]
    .map(([heading, read]) => ({index: table.headings.lastIndexOf(heading), read}))
    .filter(({index}) => index >= 0);
  if (columns.length === 0) {
    return [];
  }
  if (!type.register) {
    columns.push({index: dateIndex, read: ({occurredAt}) => sheetTime(occurredAt)});
  }
  const savedLine = (record, line) => columns.map(({read}) => comparable(read(record, line))).join('\n');
  const fileLine = (line) => columns.map(({index}) => comparable(cellOf(line, index))).join('\n');

  const saved = await recordedAt(scope, type, new Set(rows.map((row) => cellOf(row, dateIndex))));
  const known = new Set(saved.flatMap((record) => lineNumbersOf(record).map((line) => savedLine(record, line))));
  for (const row of known.size > 0 ? rows : []) {
    if ([row, ...(row.laterLines ?? [])].every((line) => known.has(fileLine(line)))) {
      row.skipped = ALREADY_RECORDED;
    }
  }
  const inFile = new Set(rows.filter(({skipped}) => skipped).map(fileLine));
  return saved.filter((record) => inFile.has(savedLine(record, 0)));
}
