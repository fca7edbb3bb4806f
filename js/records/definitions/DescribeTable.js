import {t, translateDefinition} from '../../locale/Locale';
import {joinParts} from '../../utilities/Text';
import {describeValue} from './Describe';
import {isBlank} from './Values';

// A table in the lab's words, for its view, its history and reports.

/** A row as a record, so that a column can take its unit from another column or from the record itself. */
export const rowAsRecord = ({columns}, row, record) => ({
  ...record,
  values: {...record.values, ...Object.fromEntries(columns.map(({key}) => [key, undefined])), ...row},
});

export const shownColumnsOf = ({columns}) => columns.filter((column) => !column.hidden);

/** The columns that are filled in at least one of these rows. */
export const filledColumnsOf = (field, rows) =>
  shownColumnsOf(field).filter(({key}) => rows.some((row) => !isBlank(row[key])));

/** A `{key, label, text, tone}` for each column. */
export function cellsOf(columns, row, record) {
  const own = rowAsRecord({columns}, row, record);
  return columns.map((column) => ({
    key: column.key,
    label: translateDefinition(column.label),
    text: describeValue(row[column.key], column, own),
    tone: column.tones?.[row[column.key]],
  }));
}

export const namesRow = (field, {key}) => Boolean(field.name?.includes(key));

/** What a row is called: its naming columns, or else its number. */
export function rowNameOf(field, row, index, record) {
  const cells = cellsOf(
    field.columns.filter((column) => namesRow(field, column)),
    row,
    record,
  );
  return joinParts(...cells.map(({text}) => text)) || t('table.row', {number: index + 1});
}
