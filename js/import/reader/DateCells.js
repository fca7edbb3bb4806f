import moment from 'moment';
import {DAY_MS} from '../../utilities/Dates';
import {problem} from './ValueCells';

// A wall time is what a clock showed, in milliseconds as if that clock were on UTC.
// A cell is read to `{wall, timed, offset}`: whether it gave a time of day, and its zone in minutes if it gave one.

const FIRST_WALL = Date.UTC(1950, 0, 1);
const END_WALL = Date.UTC(2101, 0, 1);
const SERIAL_OF_1970 = 25569;
const DAYS_1900_TO_1904 = 1462;

const MONTHS = moment.months().map((name) => name.toLowerCase());
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? +/i;
const TIME_FIRST = /^(\d\d?:[\d:]+(?: ?[ap]\.?m\.?)?),? +(.*\d[-/., ]+\w+[-/., ]+\d+|.*[a-z] \d\d?,? \d{4})$/i;
// 050127 is a date without its marks, in an order that nothing tells.
const SERIAL = /^(?!0\d{5})\d{1,7}(?:[.,]\d+)?$/;
const TIME =
  /^(\d\d?(?=[:h])|[1-9](?=\.\d\d(?!\d))|\d\d)[:h.]?(\d\d)(?:[:.]?(\d\d(?:[.,]\d+)?))? ?(?:([ap])\.? ?m\.?)? ?(.*)$/i;
const ZONE = /^(?:Z|UTC|GMT|(?:UTC|GMT)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/i;

// A paper log often has no clock, only its morning and afternoon rounds.
const HALF_DAYS = [
  [/^(a\.?m\.?|morning)$/i, '08:30'],
  [/^(p\.?m\.?|afternoon)$/i, '15:30'],
];

const shape = (date) => new RegExp(`^${date}(?:(?:T|,? +(?:at |- )?)(.+))?$`, 'i');
const NUMERIC = shape(String.raw`(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)`);

/** Each spelling's shapes, with the groups that hold the year, the month and the day. */
const SHAPES = {
  iso: [
    [shape(String.raw`(\d{4})-(\d\d?)-(\d\d?)`), 1, 2, 3],
    [shape(String.raw`(\d{4})(\d\d)(\d\d)`), 1, 2, 3],
  ],
  yearFirst: [[shape(String.raw`(\d{4})[/.年] ?(\d\d?)[/.月] ?(\d\d?)[.日]?`), 1, 2, 3]],
  named: [
    [shape(String.raw`(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,9})\.?[-/, ]{0,2}(\d{4}|\d\d)`), 3, 2, 1],
    [shape(String.raw`([a-z]{3,9})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?[-/, ]{1,2}(\d{4}|\d\d)`), 3, 1, 2],
    [shape(String.raw`(\d{4})[-/ ]([a-z]{3,9})[-/ ](\d\d?)`), 1, 2, 3],
  ],
  dmy: [[NUMERIC, 3, 2, 1]],
  mdy: [[NUMERIC, 3, 1, 2]],
  ymd: [[NUMERIC, 1, 2, 3]],
};

const inRange = (wall) => wall >= FIRST_WALL && wall < END_WALL;
const halfWidth = (text) => (/[\uff01-\uff5e\u3000]/.test(text) ? text.normalize('NFKC') : text);
const plain = (text) => halfWidth(text).replace(TIME_FIRST, '$2 $1').replace(WEEKDAY, '');

export const isSerial = (cell) => SERIAL.test(plain(cell));

/** The minutes east of UTC that "Z", "+01:00" or "GMT-8" stand for; undefined for other text. */
export function offsetOf(zone) {
  const [found, sign, hours = 0, minutes = 0] = ZONE.exec(zone) ?? [];
  return found === undefined ? undefined : (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
}

/** A time of day as `{value: {sinceMidnight, offset}}`, rounded to the second, or `{problem}`. */
export function readTime(text) {
  const clock = HALF_DAYS.find(([name]) => name.test(text))?.[1] ?? text;
  const found = TIME.exec(halfWidth(clock).replace(/^(\d\d?)(?= ?[ap]\.?m)/i, '$1:00'));
  if (!found) {
    return problem('notATime');
  }
  const [, hours, minutes, secondsText = '0', half, zone] = found;
  const seconds = Number(secondsText.replace(',', '.'));
  const offset = zone ? offsetOf(zone) : undefined;
  if (hours > (half ? 12 : 23) || minutes > 59 || seconds >= 60 || (zone && offset === undefined)) {
    return problem('notATime');
  }
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return {value: {sinceMidnight: (hour * 3600 + minutes * 60 + Math.round(seconds)) * 1000, offset}};
}

function wallOfSerial(serial, date1904) {
  return Math.round((serial + (date1904 ? DAYS_1900_TO_1904 : 0) - SERIAL_OF_1970) * 86400) * 1000;
}

function readSerial(text, date1904) {
  const serial = Number(text.replace(',', '.'));
  const wall = wallOfSerial(serial, date1904);
  return inRange(wall) ? {value: {wall, timed: !Number.isInteger(serial)}} : problem('notADate');
}

function yearOf(digits) {
  return digits.length === 4 ? Number(digits) : Number(digits) + (digits < 50 ? 2000 : 1900);
}

function monthOf(text) {
  return text.length > 2 ? MONTHS.findIndex((name) => name.startsWith(text.toLowerCase())) : text - 1;
}

function readParts(year, month, day, timeText) {
  const midnight = Date.UTC(year, month, day);
  if (new Date(midnight).getUTCMonth() !== month || day > 31) {
    return problem('noSuchDate');
  }
  if (year < 100 || !inRange(midnight)) {
    return problem('yearOutOfRange');
  }
  if (!timeText) {
    return {value: {wall: midnight, timed: false}};
  }
  const time = readTime(timeText);
  return time.problem
    ? time
    : {value: {wall: midnight + time.value.sinceMidnight, timed: true, offset: time.value.offset}};
}

/** The first spelling whose shape the text has. The three orders of 03/04/26 all answer `dmy`. */
export function spellingOf(cell) {
  const text = plain(cell);
  return SERIAL.test(text) ? 'iso' : Object.keys(SHAPES).find((name) => SHAPES[name].some(([form]) => form.test(text)));
}

/** A date in the given spelling, as `{value}` or `{problem}`. `iso` also takes spreadsheet serials. */
export function readDate(cell, spelling, date1904 = false) {
  const text = plain(cell);
  if (spelling === 'iso' && SERIAL.test(text)) {
    return readSerial(text, date1904);
  }
  // "08:00-09:00" after a space is a span of time far more often than a time and its zone.
  if (/ \d\d?:\d\d ?- ?\d/.test(text)) {
    return problem('notATime');
  }
  for (const [form, year, month, day] of SHAPES[spelling]) {
    const parts = form.exec(text);
    if (parts) {
      return readParts(yearOf(parts[year]), monthOf(parts[month]), Number(parts[day]), parts[4]);
    }
  }
  return problem(spellingOf(text) ? 'straySpelling' : 'notADate');
}

const MONTH_SHAPES = [
  [/^(\d{4})[-/.](\d\d?|[a-z]{3,9})$/i, 1, 2],
  [/^(\d\d?|[a-z]{3,9})(?:[-/. ]|[.,] )(\d{4})$/i, 2, 1],
  [/^([a-z]{3})-(\d\d)$/i, 2, 1],
];

/** The first day of the month that 07/2027, 2027-07, Jul 2027 or Jul-27 names; undefined for text of another shape. */
export function readMonth(text) {
  const [form, year, month] = MONTH_SHAPES.find(([one]) => one.test(text)) ?? [];
  const parts = form?.exec(text);
  return parts && readParts(yearOf(parts[year]), monthOf(parts[month]), 1);
}

/** ISO text that reads back as the same value. */
export function isoText({wall, timed, offset}) {
  const text = new Date(wall - (offset ?? 0) * 60000).toISOString();
  return timed ? `${text.slice(0, 10)} ${text.slice(11, 19)}${offset === undefined ? '' : 'Z'}` : text.slice(0, 10);
}

/** A workbook's date or time cell as ISO text; undefined when it is neither. */
export function serialText(serial, date1904, showsTime) {
  if (showsTime && serial >= 0 && serial < 1) {
    return new Date(Math.min(Math.round(serial * 86400), 86399) * 1000).toISOString().slice(11, 19);
  }
  const wall = wallOfSerial(serial, date1904);
  return inRange(wall) ? isoText({wall, timed: showsTime || wall % DAY_MS !== 0}) : undefined;
}
