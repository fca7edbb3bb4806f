import {isBlank} from '../../records/definitions/Values';
import {RuleError} from '../../utilities/Errors';
import {onceEach} from '../../utilities/Lists';
import {DATE_ORDERS} from './DateColumns';
import {labelOf} from './Formats';
import {cellsOf, columnName} from './Grid';

// A mapping is `{format, sheet, headingRow, table, columns, wide, given}`. `columns` gives, for each field that is
// read, `{index, spelling, offset, unit, comma}`: its column, and how that column is written. `wide` lists the columns
// of a wide sheet, each with its `name` and `key` too. `given` has the values that hold for every row.

/** What the user may have to say about a column, each with the sentence that asks for it. */
const QUESTIONS = {spelling: 'dateOrderNeeded', unit: 'scaleNeeded', comma: 'commaNeeded', spread: 'spreadNeeded'};

// A table's columns are described when they are proposed, when an earlier layout is recalled, and when this one is kept.
const describers = new WeakMap();

export function describeColumn(table, {cell}, index, texts) {
  const describe = (kind, at, some) => kind.describe?.({table, index: at, heading: table.headings[at], texts: some});
  if (!describers.has(table)) {
    describers.set(
      table,
      onceEach((kind) => onceEach((at) => kind.describe && describe(kind, at, cellsOf(table, at)))),
    );
  }
  return {index, ...(texts ? describe(cell, index, texts) : describers.get(table)(cell)(index))};
}

/** Reads a field from another column, or with no `index` from none. A column feeds one field. */
export function withColumn(mapping, field, index) {
  const others = Object.entries(mapping.columns).filter(([key, column]) => key !== field.key && column.index !== index);
  const chosen = index === undefined ? [] : [[field.key, describeColumn(mapping.table, field, index)]];
  const wide = mapping.wide?.filter((column) => column.index !== index);
  return {...mapping, columns: Object.fromEntries([...others, ...chosen]), wide};
}

/**
 * Changes the `spelling`, `offset`, `unit`, `comma` or `spread` in which a field's columns are read. One answer serves
 * all those of a wide sheet, except for what a column says `inHeading`.
 */
export const withReading = ({columns, wide, ...mapping}, key, reading) => ({
  ...mapping,
  columns: columns[key] ? {...columns, [key]: {...columns[key], ...reading}} : columns,
  wide: wide?.map((column) => (column.key === key ? {...column, ...reading, ...column.inHeading} : column)),
});

export const withGiven = (mapping, values) => ({...mapping, given: {...mapping.given, ...values}});

/** Whether a column's dates are of the shape 03/04/26, whose order the user can choose. */
export const hasDateOrder = (column) => 'spelling' in column && [undefined, ...DATE_ORDERS].includes(column.spelling);

/** Which of a column's readings the user has yet to choose, if any. */
export const openQuestionOf = (column) => Object.keys(QUESTIONS).find((key) => key in column && !column[key]);

/** Every column that is read, each with its field's `key`. */
export const columnsOf = ({columns, wide = []}) => [
  ...Object.entries(columns).map(([key, column]) => ({...column, key})),
  ...wide,
];

/** The keys of the fields that the file itself fills. */
export function keysInFile(mapping) {
  const {format, columns, wide} = mapping;
  const read = columnsOf(mapping).filter(({hasOnlyTicks}) => !hasOnlyTicks);
  const keys = read.flatMap(({key}) => {
    const {fills, timeFor} = format.fieldsByKey[key];
    return fills ?? (timeFor && columns.occurredAt ? [key, timeFor] : key);
  });
  return new Set(wide?.length > 0 ? [...keys, format.wide.across] : keys);
}

/** The values that were given for the whole file, and that no column replaces. */
export function givenValues(mapping) {
  const inFile = keysInFile(mapping);
  return Object.fromEntries(
    Object.entries(mapping.given ?? {}).filter(([key, value]) => !inFile.has(key) && !isBlank(value)),
  );
}

/** The required fields that have neither a column nor a value for the whole file. */
export function lackingFields(mapping) {
  const [inFile, given] = [keysInFile(mapping), givenValues(mapping)];
  return mapping.format.fields.filter(({key, required}) => required && !inFile.has(key) && !(key in given));
}

/** The cell that makes a column's open question plain. */
export const doubtfulCell = (table, column) =>
  cellsOf(table, column.index).find((text) => !('comma' in column) || /,\d{3}/.test(text));

/** What keeps the rows from being read, as a RuleError; undefined when nothing does. */
export function obstacleIn(mapping) {
  const {format, table} = mapping;
  if (table.rows.length === 0) {
    return new RuleError('import.refused.noRows');
  }
  const [lacking] = lackingFields(mapping);
  if (lacking) {
    return new RuleError(`import.refused.${lacking.type ? 'valueNeeded' : 'columnNeeded'}`, {field: labelOf(lacking)});
  }
  if (format.needsOneOf?.every((key) => !keysInFile(mapping).has(key))) {
    const [one, other] = format.needsOneOf.map((key) => labelOf(format.fieldsByKey[key]).toLowerCase());
    return new RuleError('import.refused.eitherNeeded', {one, other});
  }
  const undecided = columnsOf(mapping).find((column) => openQuestionOf(column) && doubtfulCell(table, column));
  if (undecided) {
    const questions = {...QUESTIONS, ...format.fieldsByKey[undecided.key].cell.questions};
    return new RuleError(`import.refused.${questions[openQuestionOf(undecided)]}`, {
      column: columnName(table, undecided.index),
      value: doubtfulCell(table, undecided),
    });
  }
}
