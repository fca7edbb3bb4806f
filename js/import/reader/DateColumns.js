import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {readDate, readTime, spellingOf} from './DateCells';
import {bestOf} from './Grid';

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

/** The spellings that a column's filled cells may be in. With more than one, the user must choose. */
export function fittingSpellings(texts) {
  const spellings = texts.map(spellingOf);
  const commonest = bestOf(
    distinct(['iso', ...spellings.filter(Boolean)]),
    (name) => spellings.filter((spelling) => spelling === name).length,
  );
  return commonest === 'dmy' ? fittingOrders(texts.filter((_, index) => spellings[index] === 'dmy')) : [commonest];
}

/** A cell of a date column. ISO dates and serials are read whatever the column's spelling. */
export function readDateIn({spelling, offset}, text, date1904) {
  const isIso = spelling === 'iso' || spellingOf(text) === 'iso';
  const date = readDate(text, isIso ? 'iso' : spelling, date1904);
  if (date.problem) {
    return date;
  }
  // A spreadsheet set to the other order converts only the dates that it can misread, and leaves the rest as text.
  if (isIso && DATE_ORDERS.includes(spelling)) {
    const day = new Date(date.value.wall);
    if (day.getUTCDate() <= 12 && day.getUTCDate() !== day.getUTCMonth() + 1) {
      return {problem: 'import.problems.maybeSwapped'};
    }
  }
  return offset === undefined || date.value.offset !== undefined || !date.value.timed
    ? date
    : {value: {...date.value, offset}};
}

/** A cell of a column that holds only the time of day. */
export function readTimeIn({offset}, text) {
  const time = /^\d\d?:\d\d ?-/.test(text) ? {problem: 'import.problems.notATime'} : readTime(text);
  return time.problem ? time : {value: {...time.value, offset: time.value.offset ?? offset}};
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
