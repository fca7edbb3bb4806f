import {t} from '../../locale/Locale';
import {groupBy, onceEach, onceInARow} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {instantCell, instantOf, secondPassOf, withTime} from './DateColumns';
import {labelOf} from './Formats';
import {columnName, filledWidth, shortened} from './Grid';
import {checkWideEntries} from './Limits';
import {givenValues, keysInFile, obstacleIn} from './Mapping';
import {holdsCv, sdOfCv} from './Spreads';
import {problem, readYesNo} from './ValueCells';

const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/\d]+[!?]|#+)$/;
const TOTAL = /^(grand |sub-?)?totals?:?$/i;
const STANDS_FOR_BLANK = /^([-–—/]+|n\/?a|none|not (applicable|needed|required))$/i;

/** Whether a line is worked out from the others, as a total is. */
export const sumsUp = ({isSummary}, cells) => TOTAL.test(cells.find(Boolean)) || Boolean(isSummary?.(cells));

export const isBlankCell = ({cell}, text = '') => text === '' || (STANDS_FOR_BLANK.test(text) && !cell.isValue?.(text));

/** In a matrix of dates, a tick says that there is a record, and gives no date. True, false or undefined. */
export const tickIn = ({cell}, text) => (cell.isDate ? readYesNo(text).value : undefined);

/** Gives a function that reads a cell of a field's column, as `{value}` or `{problem}`. A blank has neither. */
function cellReaderOf(table, field, column) {
  const read = field.cell.readerOf?.(column, table) ?? field.cell.read;
  return (text = '') => {
    if (isBlankCell(field, text)) {
      return field.required || field.neverBlank ? problem('blank') : {};
    }
    if (column.name && tickIn(field, text)) {
      return field.required && !column.hasOnlyTicks ? problem('notADate') : {};
    }
    if (text.includes('\ufffd')) {
      return problem('undecodable');
    }
    return SPREADSHEET_ERROR.test(text) ? problem('errorCell') : read(text, column, table);
  };
}

export const readCell = (table, field, column, text) => cellReaderOf(table, field, column)(text);

/** A sentence about one of a row's fields, led by the name of its column. */
export function reasonAbout({table}, {columns}, field, cause) {
  const column = columns[field.key];
  return t('import.reason', {column: column ? columnName(table, column.index) : labelOf(field), cause});
}

function reject(mapping, row, field, read) {
  const value = shortened(row.cells[row.columns[field.key]?.index] ?? '');
  row.reasons.push(reasonAbout(mapping, row, field, t(read.problem, {value, ...read.params})));
}

// An unquoted separator pushes a row's last values past the headings, or leaves it longer than the other rows.
function shiftedTest({headings, rows}) {
  const named = filledWidth(headings);
  const usual = rows.map(({cells}) => cells.length).sort((a, b) => a - b)[Math.floor((rows.length - 1) / 2)];
  return (cells) => cells.length > headings.length && (cells.length > usual || filledWidth(cells) > named);
}

/**
 * Puts a time of day with its date, or with the row's own where it has no column for one. A field that `isTimed`
 * measures how long something took, so a missing time is not taken for midnight.
 */
function joinTime(mapping, row, time) {
  const {values, columns} = row;
  const field = mapping.format.fieldsByKey[time.timeFor];
  const date = columns[field.key] ? values[field.key] : values[time.key] && values.occurredAt;
  if (date && values[time.key]) {
    values[field.key] = withTime(date, values[time.key]);
  } else if (date && !date.timed && field.isTimed && (field.required || columns[time.key]) && !row.reasons.length) {
    reject(mapping, row, field, problem('notATime'));
  }
  delete values[time.key];
}

/** Turns each row's date and time into an instant. In the hour that repeats in autumn, a log's order tells which is meant. */
function placeInTime(mapping, rows, field) {
  const {key} = field;
  const {fields, loggedPer} = mapping.format;
  const time = fields.find((one) => one.timeFor === key && mapping.columns[one.key]);
  const dated = rows.filter(({values}) => values[key]);
  if (dated.length > 1 && dated[0].values[key].wall > dated.at(-1).values[key].wall) {
    dated.reverse();
  }
  const latestAt = new Map();
  const [instantAt, textOf] = [instantOf, (instant) => new Date(instant).toISOString()].map(onceInARow);
  for (const row of dated) {
    const {[key]: date, [loggedPer]: log} = row.values;
    let instant = instantAt(date);
    if (instant === undefined) {
      delete row.values[key];
      reject(mapping, row, time || field, problem('skippedTime'));
      continue;
    }
    if (loggedPer && date.offset === undefined && instant <= latestAt.get(log)) {
      instant = secondPassOf(instant);
    }
    latestAt.set(log, instant);
    row.values[key] = textOf(instant);
  }
}

/** What is read from each line: all of it or, in a wide sheet, a part for each name. */
function partsOf(mapping) {
  const {format, table, columns: shared, wide} = mapping;
  const inFile = keysInFile(mapping);
  const ofEachName = format.fields.filter(
    ({key, required}) => required && inFile.has(key) && wide?.some((one) => one.key === key),
  );
  function partOf(columns, more) {
    const fields = format.fields.filter(({key}) => columns[key]);
    const readerOf = (field) => ({
      field,
      index: columns[field.key].index,
      readText: (field.cell.readerOf ? onceInARow : onceEach)(cellReaderOf(table, field, columns[field.key])),
    });
    return {
      columns,
      readers: fields.map(readerOf),
      spreads: fields.filter(({key}) => holdsCv(columns[key])),
      lacking: ofEachName.filter(({key}) => !columns[key]),
      ...more,
    };
  }
  if (!wide?.length) {
    return [partOf(shared, {isIn: () => true})];
  }
  const isFilled = (field, text) => !isBlankCell(field, text) && tickIn(field, text) !== false;
  return [...groupBy(wide, ({name}) => sameNameKey(name)).values()].map((own) =>
    partOf(
      {...shared, ...Object.fromEntries(own.map((column) => [column.key, column]))},
      {name: own[0].name, isIn: (cells) => own.some(({key, index}) => isFilled(format.fieldsByKey[key], cells[index]))},
    ),
  );
}

function turnIntoSd(mapping, row, field) {
  const meanKey = [field.inTable?.[0] ?? [], field.spreadOf].flat().join('.');
  const read = sdOfCv(row.values[field.key], row.values[meanKey] ?? givenValues(mapping)[meanKey]);
  if (read.problem) {
    delete row.values[field.key];
    reject(mapping, row, field, read);
  } else {
    row.values[field.key] = read.value;
  }
}

function readPart(mapping, {number, cells}, {name, columns, readers, spreads, lacking}) {
  const {format} = mapping;
  const row = {number, name, cells, columns, values: name ? {[format.wide.across]: name} : {}, reasons: []};
  readers.forEach(({field, index, readText}) => {
    const read = readText(cells[index]);
    if (read.problem) {
      reject(mapping, row, field, read);
    } else if (field.fills) {
      read.value?.forEach((end, at) => (row.values[field.fills[at]] ??= end));
    } else if (read.value !== undefined) {
      row.values[field.key] = read.value;
    }
  });
  spreads.forEach((field) => row.values[field.key] && turnIntoSd(mapping, row, field));
  lacking.forEach((field) => reject(mapping, row, field, problem('needsColumn')));
  if (row.reasons.length === 0 && format.needsOneOf?.every((key) => !row.values[key])) {
    const key = format.needsOneOf.find((one) => columns[one]) ?? format.needsOneOf[0];
    reject(mapping, row, format.fieldsByKey[key], problem('blank'));
  }
  return row;
}

/**
 * Every data row as `{number, cells, columns, values, reasons}`, with values in the form in which records store them
 * and links as their text. A row with reasons is rejected. A line of a wide sheet gives a row for each `name` it fills.
 */
export function readRows(mapping) {
  const obstacle = obstacleIn(mapping);
  if (obstacle) {
    throw obstacle;
  }
  const {format, table, columns} = mapping;
  const parts = partsOf(mapping);
  const isShifted = shiftedTest(table);
  const rows = [];
  for (const line of table.rows) {
    const flaw = isShifted(line.cells) ? 'tooManyValues' : sumsUp(format, line.cells) && 'total';
    if (flaw) {
      rows.push({...line, columns, values: {}, reasons: [t(`import.problems.${flaw}`)]});
    } else {
      parts.forEach((part) => part.isIn(line.cells) && rows.push(readPart(mapping, line, part)));
    }
    checkWideEntries(rows.length);
  }
  const isRead = (key) => parts.some((part) => part.columns[key]);
  const times = format.fields.filter(
    ({key, timeFor}) => timeFor && (isRead(key) || format.fieldsByKey[timeFor].isTimed),
  );
  times.forEach((time) => rows.forEach((row) => joinTime(mapping, row, time)));
  format.fields.filter(({cell}) => cell === instantCell).forEach((field) => placeInTime(mapping, rows, field));
  return format.joinLines?.(mapping, rows) ?? rows;
}
