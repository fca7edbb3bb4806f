import {formatDay, formatInstant} from '../../locale/Formats';
import {DAY_MS, HOUR_MS, MINUTE_MS, monthOf} from '../../utilities/Dates';
import {distinct, onceEach, onceInARow} from '../../utilities/Lists';
import {isoText, isSerial, offsetOf, readDate, readMonth, readTime, spellingOf} from './DateCells';
import {bestOf} from './Grid';
import {problem} from './ValueCells';

/** The spellings that share one shape, such as 03/04/26. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

function fittingOrders(texts) {
  const days = distinct(texts.map((text) => text.replace(/,? +\d\d?:.*/, '')));
  const [dmy, mdy, ymd] = DATE_ORDERS.map((order) => days.map((day) => readDate(day, order).value?.wall));
  const readsMore = (walls, others) => walls.some((wall, index) => wall !== undefined && others[index] === undefined);
  const spanOf = (walls) => Math.max(...walls.filter(Number.isFinite)) - Math.min(...walls.filter(Number.isFinite));

  let orders = ['dmy', 'mdy'];
  if (readsMore(dmy, mdy) !== readsMore(mdy, dmy)) {
    orders = [readsMore(dmy, mdy) ? 'dmy' : 'mdy'];
  } else if (dmy.every((wall, index) => wall === mdy[index])) {
    orders = ['dmy'];
  }
  // 26/01/13, 26/01/14 are valid day-first, a year apart. Year-first is in question when it brings dates closer.
  const usual = orders[0] === 'dmy' ? dmy : mdy;
  return !readsMore(usual, ymd) && spanOf(ymd) < spanOf(usual) ? [...orders, 'ymd'] : orders;
}

// Each row of a log has its own date and time, but few days and times of day make them all.
function splitAtSpace(text) {
  const at = text.indexOf(' ');
  return at < 0 ? {day: text} : {day: text.slice(0, at), time: text.slice(at + 1)};
}

/** The spellings that a column's filled cells may be in. With more than one, the user must choose. */
export function fittingSpellings(texts) {
  const spellingOfDay = onceEach((day) => !isSerial(day) && spellingOf(day));
  const spellings = texts.map(onceInARow((text) => spellingOfDay(splitAtSpace(text).day) || spellingOf(text)));
  const commonest = bestOf(
    distinct(['iso', ...spellings.filter(Boolean)]),
    (name) => spellings.filter((spelling) => spelling === name).length,
  );
  return commonest === 'dmy' ? fittingOrders(texts.filter((_, index) => spellings[index] === 'dmy')) : [commonest];
}

/** A cell of a date column. ISO dates and serials are read whatever the column's spelling. */
function readDateIn({spelling, offset}, text, date1904) {
  const isIso = spelling === 'iso' || spellingOf(text) === 'iso';
  const date = readDate(text, isIso ? 'iso' : spelling, date1904);
  if (date.problem) {
    return date;
  }
  // A spreadsheet set to the other order converts only the dates that it can misread, and leaves the rest as text.
  if (isIso && DATE_ORDERS.includes(spelling)) {
    const day = new Date(date.value.wall);
    if (day.getUTCDate() <= 12 && day.getUTCDate() !== day.getUTCMonth() + 1) {
      return problem('maybeSwapped');
    }
  }
  return offset === undefined || date.value.offset !== undefined || !date.value.timed
    ? date
    : {value: {...date.value, offset}};
}

/** A cell of a column that holds only the time of day. */
function readTimeIn({offset}, text) {
  const time = /^\d\d?:\d\d ?-/.test(text) ? problem('notATime') : readTime(text);
  return time.problem ? time : {value: {...time.value, offset: time.value.offset ?? offset}};
}

/** Reads a column's cells as a day beside a time of day, each of them once. Any other cell is read whole. */
function instantReaderOf(column, {date1904}) {
  const dayIn = onceEach((text) => !isSerial(text) && readDateIn(column, text, date1904).value);
  const timeIn = onceEach((text) => readTimeIn(column, text).value);
  return (text) => {
    const parts = splitAtSpace(text);
    const day = parts.time && dayIn(parts.day);
    const time = day && !day.timed && timeIn(parts.time);
    return time ? {value: withTime(day, time)} : readDateIn(column, text, date1904);
  };
}

/** The time zone that a heading names, as `{name, offset}`. */
export function zoneIn(heading) {
  const [name] = /\b(?:UTC|GMT)(?: ?[+-]\d[\d:]*|\b)/i.exec(heading) ?? [];
  return name && offsetOf(name) !== undefined ? {name, offset: offsetOf(name)} : undefined;
}

// "GMT-08:00" is how a logger describes the lab's own clock, whereas a plain "UTC" says that it keeps another.
const describeClock = ({heading}) => (/^utc$/i.test(zoneIn(heading)?.name) ? {offset: 0} : {});

// A file of 02/02/2026 alone needs no question, but says nothing about the order of the next day's.
const readsAlike = (text) => readDate(text, 'dmy').value?.wall === readDate(text, 'mdy').value?.wall;

function describeDates({texts}) {
  const spellings = fittingSpellings(texts);
  const spelling = spellings.length === 1 ? spellings[0] : undefined;
  return {spelling, ...(spelling === 'dmy' && texts.every(readsAlike) && {isAssumed: true})};
}

export const timeCell = {hasZone: true, describe: describeClock, read: (text, column) => readTimeIn(column, text)};

/** Its cells are read to wall times, which become instants once their rows' times and order are known. */
export const instantCell = {
  isDate: true,
  hasZone: true,
  describe: (column) => ({...describeDates(column), ...describeClock(column)}),
  read: (text, column, {date1904}) => readDateIn(column, text, date1904),
  readerOf: instantReaderOf,
  show(value) {
    const instant = typeof value === 'string' ? value : value.timed && instantOf(value);
    return instant ? formatInstant(instant) : formatDay(isoText({wall: value.wall}));
  },
};

const MONTH_AND_YEAR = /^\d\d?20[1-4]\d$/;
const MOST_YEARS_AWAY = 15;

/** 72027 and 63027 are a month and a day without their marks sooner than a spreadsheet's numbers for 2097 and 2072. */
function lacksItsMarks(text, {value}) {
  const yearsAway = value && Math.abs(new Date(value.wall).getUTCFullYear() - new Date().getFullYear());
  return MONTH_AND_YEAR.test(text) || (/^\d{5}$/.test(text) && yearsAway > MOST_YEARS_AWAY);
}

/** A month alone is taken where it says enough: for a field that is a month, and for an end, which is its last day. */
export function dayCell({month, due, label}) {
  const isEnd = Boolean(due) || /expir|until/i.test(label);
  return {
    isDate: true,
    describe: describeDates,
    read(text, column, {date1904, monthColumns}) {
      const named = (month || isEnd) && readMonth(text);
      const date = named || readDateIn(column, text, date1904);
      if ((month || isEnd) && lacksItsMarks(text, date)) {
        return problem('unmarkedDate');
      }
      if (date.problem) {
        return date;
      }
      const day = isoText({wall: date.value.wall});
      const isMonth = named || (monthColumns?.has(column.index) && day.endsWith('-01'));
      return {value: isEnd && isMonth ? monthOf(day).to : day};
    },
  };
}

export const withTime = ({wall}, {sinceMidnight, offset}) => ({
  wall: Math.floor(wall / DAY_MS) * DAY_MS + sinceMidnight,
  timed: true,
  offset,
});

/** What local clocks show at an instant. Both are in milliseconds. */
export const wallAt = (instant) => instant - new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** The instant of a date, in milliseconds; undefined for a local time that the clocks skipped. */
export function instantOf({wall, timed, offset}) {
  if (offset !== undefined) {
    return wall - offset * MINUTE_MS;
  }
  const instant = new Date(1970, 0, 1, 0, 0, wall / 1000).getTime();
  return timed && wallAt(instant) !== wall ? undefined : instant;
}

/** The second of the two instants that share a local time when clocks go back; otherwise the same instant. */
export const secondPassOf = (instant) => (wallAt(instant + HOUR_MS) === wallAt(instant) ? instant + HOUR_MS : instant);
