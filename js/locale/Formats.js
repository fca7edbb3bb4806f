import moment from 'moment';
import {addDays, dayOf} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {t} from './Locale';

const MONTHS = moment.monthsShort();
const FULL_MONTHS = moment.months();
const pad = (number) => String(number).padStart(2, '0');

/** "7 Jan" */
export const formatShortDay = (day) => `${Number(day.slice(8, 10))} ${MONTHS[day.slice(5, 7) - 1]}`;

/** "7 Jan 2027" */
export const formatDay = (day) => `${formatShortDay(day)} ${day.slice(0, 4)}`;

/** "Thu 7 Jan" */
export const formatWeekday = (day) => moment(day).format('ddd D MMM');

/** "January 2027" */
export const formatMonth = (day) => `${FULL_MONTHS[day.slice(5, 7) - 1]} ${day.slice(0, 4)}`;

/** "Today", "Yesterday" or the date. */
export function formatRecentDay(day, today) {
  if (day === today) {
    return t('common.today');
  }
  return day === addDays(today, -1) ? t('common.yesterday') : formatDay(day);
}

/** "07:42" */
export function formatTime(instant) {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** "7 Jan 2027, 07:42" */
export const formatInstant = (instant) => `${formatDay(dayOf(instant))}, ${formatTime(instant)}`;

/** "2,904" */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "412 KB" */
export function formatBytes(bytes) {
  const step = Math.min(3, Math.floor(Math.log2(Math.max(bytes, 1)) / 10));
  const size = bytes / 1024 ** step;
  return t(`common.bytes.${step}`, {size: Number(size.toFixed(size < 10 ? 1 : 0))});
}

/** "1 Jan 2027 to 7 Jan 2027", "7 Jan 2027" or "All time" */
export function formatPeriod({from, to}) {
  if (!from) {
    return t('form.period.all');
  }
  return from === to ? formatDay(from) : t('form.period.range', {from: formatDay(from), to: formatDay(to)});
}

/** The first few of the different filled texts, and how many more there are. */
export function fewOf(texts, most) {
  const all = distinct(texts).filter(Boolean);
  const first = all.slice(0, most).join(', ');
  return all.length > most ? t('common.andMore', {first, more: all.length - most}) : first;
}
