import moment from 'moment';

// A day is `YYYY-MM-DD` and never passes through a time zone. An instant is a UTC ISO string.
// The functions that run over many records use Date, which is far quicker than moment on a phone.

export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const NOON = 12;
const pad = (number, width = 2) => String(number).padStart(width, '0');
const partsOf = (day) => [Number(day.slice(0, 4)), day.slice(5, 7) - 1, Number(day.slice(8, 10))];
const utcMidnight = (day) => Date.UTC(...partsOf(day));

/** The local day on which a Date or an instant falls. */
export function dayOf(instant) {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The local time of day, in hours. */
export function hourOf(instant) {
  const time = new Date(instant);
  return time.getHours() + time.getMinutes() / 60;
}

/** The Date at which local clocks show that time on that day. */
export const atLocalTime = (day, hour = 0, minute = 0) => new Date(...partsOf(day), hour, minute);

export const addDays = (day, count) => new Date(utcMidnight(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Clamps to the month's end. */
export const addMonths = (day, count) => moment.utc(day).add(Number(count), 'months').format('YYYY-MM-DD');

export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const startOfMonth = (day) => `${day.slice(0, 7)}-01`;

/** The period `{from, to}` of the month that holds the day. */
export const monthOf = (day) => ({from: startOfMonth(day), to: addDays(addMonths(startOfMonth(day), 1), -1)});

/** The period of that many days which ends on that day. */
export const lastDays = (to, count) => ({from: addDays(to, 1 - count), to});

/** Text that sorts before, and after, every instant of a period. A local day lies within a day of the same UTC day. */
export const instantBoundsOf = ({from, to}) => [from && addDays(from, -1), to && addDays(to, 2)];

export const daysOf = ({from, to}) => Array.from({length: daysBetween(from, to) + 1}, (_, n) => addDays(from, n));

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
export const weekdayOf = (day) => WEEKDAYS[new Date(utcMidnight(day)).getUTCDay()];

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;

/** The earliest and the latest of some days or instants, ignoring blanks. */
export const earliest = (...days) => days.filter(Boolean).sort()[0];
export const latest = (...days) => days.filter(Boolean).sort().pop();
