import {joinParts} from '../../utilities/Text';
import {typeOf} from './Definitions';
import {formulas} from './Formulas';
import {isBlank, isRequired, keyOf} from './Values';

// A table's value is a list of rows. Its columns are fields, and a row holds values as a record does.

const MOST_ROWS = 500;

export const mostRowsOf = (field) => field.maxRows ?? MOST_ROWS;

/** The table fields in which a record has rows. */
export const filledTablesOf = ({type, values}) =>
  typeOf(type).fields.filter((field) => field.type === 'table' && values[field.key]);

export const tableLengthsOf = (record) => filledTablesOf(record).map(({key}) => record.values[key].length);

export const typedColumnsOf = ({columns}) => columns.filter((column) => !column.compute && !column.derived);

/** A row's `{values, problems}`, with what is worked out from it. `readCells(columns, typed)` reads it as fields. */
export function readRow(typed, field, readCells) {
  const {values, problems} = readCells(typedColumnsOf(field), typed);
  const row = {values, links: {}};
  for (const column of field.columns) {
    const result = column.compute && formulas[column.compute](row);
    if (!isBlank(result)) {
      values[column.key] = result;
    }
  }
  for (const column of field.columns) {
    if (isBlank(values[column.key]) && isRequired(column, row)) {
      problems[column.key] ??= {key: 'problems.required'};
    }
  }
  return {values, problems};
}

export const isEmptyRow = (typed, field) => typedColumnsOf(field).every(({key}) => !String(typed[key] ?? '').trim());

function markRepeats(rows, {columns, unique}) {
  const fieldsByKey = Object.fromEntries(columns.map((column) => [column.key, column]));
  const seen = new Set();
  for (const {values, problems} of rows) {
    const key = keyOf({fieldsByKey}, unique, values);
    if (seen.has(key) && !unique.some((one) => problems[one])) {
      problems[unique.at(-1)] = {
        key: 'table.problems.repeated',
        params: {value: joinParts(...unique.map((one) => values[one]))},
      };
    }
    seen.add(key);
  }
}

const isRow = (typed) => Boolean(typed) && typeof typed === 'object' && !Array.isArray(typed);

/** Gives `{value}` without the empty rows, or `{problem}`, whose `cells[row][column key]` count rows as they were typed. */
export function readTable(typed, field, readCells) {
  if (!Array.isArray(typed) || !typed.every(isRow)) {
    return {problem: {key: 'table.problems.notRows'}};
  }
  const filled = [...typed.entries()].filter(([, row]) => !isEmptyRow(row, field));
  if (filled.length > mostRowsOf(field)) {
    return {problem: {key: 'table.problems.tooManyRows', params: {most: mostRowsOf(field)}}};
  }
  const rows = filled.map(([index, row]) => ({index, ...readRow(row, field, readCells)}));
  if (field.unique) {
    markRepeats(rows, field);
  }
  const faulty = rows.filter(({problems}) => Object.keys(problems).length > 0);
  if (faulty.length === 0) {
    return {value: rows.map(({values}) => values)};
  }
  const cells = Object.fromEntries(faulty.map(({index, problems}) => [index, problems]));
  return {problem: {key: 'table.problems.inRows', params: {count: faulty.length, first: faulty[0].index + 1}, cells}};
}
