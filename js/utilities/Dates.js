// A day is `YYYY-MM-DD` and never passes through a time zone. An instant is a UTC ISO string.
// These run over many records, so they use Date, which is far quicker than moment on a phone.

export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const NOON = 12;
const SHORTEST_MONTH = 28;
const pad = (number, width) => String(number).padStart(width, '0');
const TWO_DIGITS = Array.from({length: 32}, (_, number) => pad(number, 2));
const partsOf = (day) => [Number(day.slice(0, 4)), day.slice(5, 7) - 1, Number(day.slice(8, 10))];
const utcMidnight = (day) => Date.UTC(...partsOf(day));
const utcDayOf = (time) => new Date(time).toISOString().slice(0, 10);

/** The local day on which a Date or an instant falls. */
export function dayOf(instant) {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${TWO_DIGITS[date.getMonth() + 1]}-${TWO_DIGITS[date.getDate()]}`;
}

/** The local time of day, in hours. */
export function hourOf(instant) {
  const time = new Date(instant);
  return time.getHours() + time.getMinutes() / 60;
}

/** The Date at which local clocks show that time on that day. */
export const atLocalTime = (day, hour = 0, minute = 0) => new Date(...partsOf(day), hour, minute);

export function addDays(day, count) {
  const date = Number(day.slice(8, 10)) + Math.floor(count);
  const isInMonth = date >= 1 && date <= SHORTEST_MONTH;
  return isInMonth ? day.slice(0, 8) + TWO_DIGITS[date] : utcDayOf(utcMidnight(day) + count * DAY_MS);
}

/** Clamps to the month's end. */
export function addMonths(day, count) {
  const [year, month, date] = partsOf(day);
  const reached = month + Number(count);
  return utcDayOf(Math.min(Date.UTC(year, reached, date), Date.UTC(year, reached + 1, 0)));
}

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

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && utcDayOf(utcMidnight(text)) === text;

/** The earliest and the latest of some days or instants, ignoring blanks. */
export const earliest = (...days) => days.reduce((first, day) => (day && !(first <= day) ? day : first), undefined);
export const latest = (...days) => days.reduce((last, day) => (day && !(last >= day) ? day : last), undefined);
