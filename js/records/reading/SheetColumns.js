import {formatTime} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {dayOf} from '../../utilities/Dates';
import {describeValue, unitOf} from '../definitions/Describe';
import {rowAsRecord} from '../definitions/DescribeTable';
import {tableLengthsOf} from '../definitions/Tables';
import {isShown, valueOf} from '../definitions/Values';
import {clauseNumber} from '../evidence/Clauses';

// A record as the cells of a list's CSV, which an export writes and an import knows again.

// A yes or no that only a new record's form asks, such as "Already in force", is no fact about the record today.
export const isExported = (field) => field.reported || !(field.hidden || (field.newOnly && field.type === 'bool'));

/** The fields that an export gives apart from the date and the signer. */
export const detailFieldsOf = ({fields, fieldsByKey, isSignedLater}) =>
  isSignedLater ? [...fields, fieldsByKey.operatorId] : fields;

export const isExportedFor = (field, record) => field.reported || (isExported(field) && isShown(field, record));

// Every spreadsheet reads `2026-03-05 07:30` the same way, whatever its region.
export const sheetTime = (instant) => instant && `${dayOf(instant)} ${formatTime(instant)}`;

// A number stays a number, so its unit goes in the heading or in a column of its own.
// The section sign keeps clause 7.2 from becoming a date.
function columnsOfField(field) {
  const {key, type, unit} = field;
  const label = translateDefinition(field.label);
  const stored = (record) => valueOf(record, key);
  if (unit?.field) {
    return [
      [label, stored],
      [t('reports.columns.unitOf', {label}), (record) => stored(record) && unitOf(field, record)],
    ];
  }
  const readers = {
    number: stored,
    date: stored,
    datetime: (record) => sheetTime(stored(record)),
    select: field.options === 'clauses' && ((record) => [stored(record) ?? []].flat().map(clauseNumber).join(', ')),
  };
  return [
    [
      unit ? `${label} (${unitOf(field)})` : label,
      readers[type] || ((record) => describeValue(stored(record), field, record)),
    ],
  ];
}

// A record takes as many lines as its longest table has rows, and these columns are read from the row of each `line`.
function columnsOfTable(field) {
  const inRow = (read) => (record, line) => {
    const row = record.values[field.key]?.[line];
    return row && read(rowAsRecord(field, row, record), line);
  };
  const columns = [
    [t('table.rowNumber'), (row, line) => line + 1],
    ...field.columns.filter(isExported).flatMap(columnsOfField),
  ];
  return columns.map(([label, read]) => [`${translateDefinition(field.label)}: ${label}`, inRow(read)]);
}

export const sheetColumnsOf = (field) =>
  (field.type === 'table' ? columnsOfTable : columnsOfField)(field).map(([label, read]) => [
    label,
    (record, line) => (isExportedFor(field, record) ? read(record, line) : ''),
  ]);

export const lineNumbersOf = (record) =>
  Array.from({length: Math.max(1, ...tableLengthsOf(record))}, (_, line) => line);
