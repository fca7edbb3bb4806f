import {t} from '../../locale/Locale';
import {RuleError} from '../../utilities/Errors';
import {distinct} from '../../utilities/Lists';
import {offsetOf, readTime, spellingOf} from './DateCells';
import {DATE_ORDERS, fittingSpellings} from './DateColumns';
import {FIELDS} from './Fields';
import {bestOf, shortened} from './Grid';
import {cellsOf, columnLetter, findHeading, matchHeadings, tableOf} from './Headings';
import {withWholeValues} from './SplitValues';
import {readOutcome, readYesNo, unitNamedIn} from './ValueCells';

// A mapping is `{type, sheet, headingRow, table, columns}`. `columns` gives, for each field that is read,
// `{index, spelling, offset, unit}`: its column, and how that column is written.

const SAMPLE_CELLS = 20;
const SCALE_ALONE = /^((\W|deg ?)?[cf]|celsius|fahrenheit)$/i;
const SOURCE = /^(equipment|device|sensor|logger|asset)[ _]?(name|id|no\.?)?$/i;

const isDate = ({kind}) => kind === 'day' || kind === 'instant';
const isSpeltDate = (text) => /\D.*\D/.test(text) && spellingOf(text) !== undefined;
const isTime = (text) => !isSpeltDate(text) && /^\d{4}$|^\d{0,2}\D/.test(text) && !readTime(text).problem;

function mostly(table, index, test) {
  const cells = cellsOf(table, index, SAMPLE_CELLS);
  return cells.filter(test).length > cells.length / 2;
}

/** The time zone that a column's heading names, as `{name, offset}`. */
export function zoneOf(table, index) {
  const [name] = /\b(?:UTC|GMT)(?: ?[+-]\d[\d:]*|\b)/i.exec(table.headings[index]) ?? [];
  return name && offsetOf(name) !== undefined ? {name, offset: offsetOf(name)} : undefined;
}

/** Undefined when the user must say, as under "Probe F". */
function scaleOf({titles, headings, rows}, index) {
  const isUnitColumn = (column) => /unit|scale/i.test(headings[column]) || (column === index + 1 && !headings[column]);
  const unitCell = rows[0]?.cells.find((cell, column) => isUnitColumn(column) && SCALE_ALONE.test(cell)) ?? '';
  const around = [...titles.flatMap(({cells}) => cells), ...headings].join();
  const named = [headings[index], unitCell, around].map((text) => unitNamedIn(text, 'temperature')).find(Boolean);
  return named ?? (/\bf\b/i.test(headings[index]) ? undefined : 'celsius');
}

function describeColumn(table, field, index) {
  const column = {index};
  if (isDate(field)) {
    const spellings = fittingSpellings(cellsOf(table, index));
    column.spelling = spellings.length === 1 ? spellings[0] : undefined;
  }
  // "GMT-08:00" is how a logger describes the lab's own clock, whereas a plain "UTC" says that it keeps another.
  if ((field.kind === 'instant' || field.kind === 'time') && /^utc$/i.test(zoneOf(table, index)?.name)) {
    column.offset = 0;
  }
  if (field.kind === 'temperature') {
    column.unit = scaleOf(table, index);
  }
  if (field.kind === 'interval') {
    column.unit = unitNamedIn(table.headings[index], 'interval') ?? 'days';
  }
  return column;
}

const isAnswer = (text) => !readOutcome(text).problem || !readYesNo(text).problem;

/** By field, whether a column only has its heading: "S/N" may count the rows, and "Done" say when or by whom. */
const LOOKALIKES = {
  serial: (heading, cells) => cells.length > 1 && cells.every((cell, row) => Number(cell) === row + 1),
  location: (heading) => unitNamedIn(heading, 'temperature'),
  outcome: (heading, cells) => /^(done|completed?)$/i.test(heading) && !cells.some(isAnswer),
};

function suits(table, {key, kind, neverBlank}, index) {
  const cells = cellsOf(table, index, SAMPLE_CELLS);
  if ((neverBlank && cells.length === 0) || LOOKALIKES[key]?.(table.headings[index], cells)) {
    return false;
  }
  if (kind === 'time') {
    return (
      mostly(table, index, isTime) || (/^time$/i.test(table.headings[index]) && !mostly(table, index, isSpeltDate))
    );
  }
  return kind !== 'instant' || !mostly(table, index, isTime);
}

/** A logger's dates and times are also known by sight, under any heading or none. */
function withTimesBySight(table, named) {
  const isFree = (index) => !Object.values(named).includes(index);
  const holdsDates = (index) => mostly(table, index, isSpeltDate);
  const holdsClock = (index) => mostly(table, index, (text) => text.includes(':'));
  const isCandidate = (heading) => named.readAt === undefined || /^(time)?$/i.test(heading);
  const spelt = table.headings.findIndex(
    (heading, index) => isFree(index) && isCandidate(heading) && holdsDates(index),
  );
  // Serials, or days alone, say less than a column beside them that spells the time out.
  const saysMore = spelt >= 0 && (named.readAt === undefined || (holdsClock(spelt) && !holdsClock(named.readAt)));
  const readAt = saysMore ? spelt : named.readAt;
  const next = readAt + 1;
  const timeFollows = !holdsClock(readAt) && isFree(next) && holdsClock(next) && mostly(table, next, isTime);
  const hasOwnTimes = mostly(table, readAt, (text) => /[1-9]\d?:|:\d?[1-9]/.test(text.replace(/12:00(:00)? AM/i, '')));
  return {...named, readAt, time: hasOwnTimes ? undefined : (named.time ?? (timeFollows ? next : undefined))};
}

/** Readings from several sensors would otherwise all go to the one place that is picked. */
function withPlacesBySight(table, named) {
  const source = table.headings.findIndex(
    (heading, index) => SOURCE.test(heading) && distinct(cellsOf(table, index)).length > 1,
  );
  return source < 0 || Object.values(named).includes(source) ? named : {location: source, ...named};
}

function proposeIndexes(table, type) {
  const named = matchHeadings(table.headings, type, (field, index) => suits(table, field, index));
  return type === 'environment' ? withPlacesBySight(table, withTimesBySight(table, named)) : named;
}

/** Proposes the columns of a sheet, and its heading row unless that is given. */
export function mapSheet(sheet, type, headingRow = findHeading(sheet.rows, type).number) {
  const table = withWholeValues(tableOf(sheet, headingRow, type));
  const indexes = proposeIndexes(table, type);
  const found = FIELDS[type].filter(({key}) => indexes[key] !== undefined);
  const columns = Object.fromEntries(
    found.map((field) => [field.key, describeColumn(table, field, indexes[field.key])]),
  );
  return {type, sheet, headingRow, table, columns};
}

/** Proposes the sheet, its heading row and its columns. */
export function proposeMapping(sheets, type) {
  const suitability = ({rows, hidden}) => {
    const {number, known} = findHeading(rows, type);
    return hidden || rows.at(-1).number === number ? -1 : known;
  };
  return mapSheet(sheets.length > 1 ? bestOf(sheets, suitability) : sheets[0], type);
}

/** Reads a field from another column, or with no `index` from none. A column feeds one field. */
export function withColumn(mapping, field, index) {
  const others = Object.entries(mapping.columns).filter(([key, column]) => key !== field.key && column.index !== index);
  const chosen = index === undefined ? [] : [[field.key, describeColumn(mapping.table, field, index)]];
  return {...mapping, columns: Object.fromEntries([...others, ...chosen])};
}

/** Changes the `spelling`, `offset` or `unit` in which a field's column is read. */
export const withReading = (mapping, key, reading) => ({
  ...mapping,
  columns: {...mapping.columns, [key]: {...mapping.columns[key], ...reading}},
});

/** Whether a column's dates are of the shape 03/04/26, whose order the user can choose. */
export const hasDateOrder = (column) => 'spelling' in column && [undefined, ...DATE_ORDERS].includes(column.spelling);

export const needsAnswer = (column) => ['spelling', 'unit'].some((key) => key in column && !column[key]);

export const fieldLabel = (key) => t(`import.fields.${key}`);

/** A column as messages name it: by its heading, or else by its letter. */
export const columnName = ({headings}, index) =>
  shortened(headings[index].replace(/\ufffd(?=[CF]\b)/g, '°')) || t('import.column', {letter: columnLetter(index)});

/** What keeps the rows from being read, as a RuleError; undefined when nothing does. */
export function obstacleIn(mapping) {
  const {type, table, columns} = mapping;
  if (table.rows.length === 0) {
    return new RuleError('import.refused.noRows');
  }
  const missing = FIELDS[type].find(({key, required}) => required && !columns[key]);
  if (missing) {
    return new RuleError('import.refused.columnNeeded', {field: fieldLabel(missing.key)});
  }
  if (type === 'environment' && !columns.temperature && !columns.humidity) {
    return new RuleError('import.refused.readingNeeded');
  }
  const undecided = Object.values(columns).find(needsAnswer);
  if (undecided) {
    const {index} = undecided;
    const key = hasDateOrder(undecided) ? 'import.refused.dateOrderNeeded' : 'import.refused.scaleNeeded';
    return new RuleError(key, {column: columnName(table, index), value: cellsOf(table, index, 1)[0]});
  }
}
