import {readMonth, readTime, spellingOf} from './DateCells';
import {instantCell} from './DateColumns';
import {bestOf, cellsOf, mostly, SAMPLE_CELLS} from './Grid';
import {findHeading, tableOf} from './Headings';
import {matchHeadings} from './HeadingWords';
import {describeColumn} from './Mapping';
import {withWholeValues} from './SplitValues';
import {proposeWide} from './Wide';

const CLOCK = /(^|[^\d:])\d\d?:\d\d/;
const OTHER_CLOCK = /elapsed|duration|down ?time|turnaround|\btat\b|run|taken|spent|due|start|stop|end/i;
const MEASURE = /(?:[([] ?|(?=[°º]))(mg|g|kg|lbs?|oz|[°º]?[cf]) ?(?:[)\]]|$)/i;

export const isSpeltDate = (text) => /\D.*\D/.test(text) && spellingOf(text) !== undefined;

const isDateLike = (text) => isSpeltDate(text) || /^\d{5}([.,]|$)|^\d{8}$/.test(text) || Boolean(readMonth(text));

// A clock counts even where it cannot be read, so that its rows are rejected and not timed at midnight.
const isTimeLike = (text) =>
  !isSpeltDate(text) &&
  ((CLOCK.test(text) && !/\d{4}/.test(text)) || (/^\d{4}$|^\d{0,2}\D/.test(text) && !readTime(text).problem));

/** Grams under a field that is kept in kilograms would be stored as kilograms. */
function isInOtherUnit({unit, cell}, heading) {
  const named = typeof unit === 'string' && !cell.units && MEASURE.exec(heading)?.[1];
  const lettersOf = (text) => text.replace(/[°º]/, '').toLowerCase();
  return Boolean(named) && lettersOf(named) !== lettersOf(unit);
}

function suits(table, field, index) {
  const heading = table.headings[index];
  const cells = cellsOf(table, index, SAMPLE_CELLS);
  if ((field.neverBlank && cells.length === 0) || field.suits?.(heading, cells) === false) {
    return false;
  }
  if (field.timeFor) {
    const isPlainlyNamed = /^time\W*((utc|gmt|local).*)?$/i.test(heading);
    return mostly(table, index, isTimeLike) || (isPlainlyNamed && !mostly(table, index, isSpeltDate));
  }
  return field.cell === instantCell ? !mostly(table, index, isTimeLike) : !isInOtherUnit(field, heading);
}

/** A column of clock times belongs to the dates before it that have none, or else to the row's own, under any heading. */
function withTimeBySight(table, {key, timeFor}, named) {
  const date = named[timeFor];
  if (date === undefined) {
    return named;
  }
  if (mostly(table, date, (text) => /[1-9]\d?:|:\d?[1-9]/.test(text.replace(/12:00(:00)? AM/i, '')))) {
    return {...named, [key]: undefined};
  }
  if (key !== 'time' && named.time === date + 1) {
    return {...named, time: undefined, [key]: named[key] ?? date + 1};
  }
  const isClock = (index) =>
    !Object.values(named).includes(index) && mostly(table, index, (text) => CLOCK.test(text) && isTimeLike(text));
  const others = table.headings.flatMap((heading, index) => (key !== 'time' || OTHER_CLOCK.test(heading) ? [] : index));
  return {...named, [key]: named[key] ?? [date + 1, ...others].find(isClock)};
}

function proposeIndexes(table, format) {
  const named = matchHeadings(table.headings, format, {
    suits: (field, index) => suits(table, field, index),
    holdsDates: (index) => cellsOf(table, index, SAMPLE_CELLS).some(isDateLike),
  });
  const seen = format.bySight?.(table, named) ?? named;
  const times = format.fields.filter(({timeFor}) => timeFor);
  return times.reduceRight((found, time) => withTimeBySight(table, time, found), seen);
}

/** Proposes the columns of a sheet, and its heading row unless that is given. */
export function mapSheet(sheet, format, headingRow = findHeading(sheet.rows, format).number) {
  const whole = withWholeValues(tableOf(sheet, headingRow, format));
  const table = format.ownRowsOf?.(whole) ?? whole;
  const indexes = proposeIndexes(table, format);
  const found = format.fields.filter(({key}) => indexes[key] !== undefined);
  const columns = Object.fromEntries(
    found.map((field) => [field.key, describeColumn(table, field, indexes[field.key])]),
  );
  const mapping = {format, sheet, headingRow, table, columns};
  return format.wide ? proposeWide(mapping) : mapping;
}

/** Proposes the sheet, its heading row and its columns. */
export function proposeMapping(sheets, format) {
  const suitability = ({rows, hidden}) => {
    const {number, known} = findHeading(rows, format);
    return hidden || rows.at(-1).number === number ? -1 : known;
  };
  return mapSheet(sheets.length > 1 ? bestOf(sheets, suitability) : sheets[0], format);
}
