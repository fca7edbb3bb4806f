import {addDays, earliest} from '../../utilities/Dates';
import {diffOf, isSame} from '../writing/Changes';

// What a register says, such as a fridge's name or a test's device, remembers what it was and from which day.
// `values.periods` holds a type's `dated` fields as `[{from, ...values}]`, oldest first, with null for a blank. The
// first period also covers all earlier days, and the last is what the record's own values say.

export const APPLIES_FROM = {key: 'appliesFrom', label: 'Changes apply from', type: 'date', past: true};

export const periodOn = (periods, day) => periods.findLast((period) => period.from <= day) ?? periods[0];

export const withoutRepeats = (periods) =>
  periods.filter((period, index) => index === 0 || !isSame(period, {...periods[index - 1], from: period.from}));

/** The periods with these values in force from a day on. No earlier day is altered. */
export function changeFrom([first, ...later], changes, from) {
  const periods = [{...first, from: earliest(first.from, addDays(from, -1))}, ...later];
  const since = [{...periodOn(periods, from), from}, ...periods.filter((period) => period.from > from)];
  return withoutRepeats([
    ...periods.filter((period) => period.from < from),
    ...since.map((period) => ({...period, ...changes})),
  ]);
}

/** The periods with each present value put right, as far back as it has held without a break. */
function putRight(periods, changes) {
  const corrected = periods.map((period) => ({...period}));
  for (const [key, value] of Object.entries(changes)) {
    const lastOther = periods.findLastIndex((period) => !isSame(period[key], periods.at(-1)[key]));
    corrected.slice(lastOther + 1).forEach((period) => (period[key] = value));
  }
  return withoutRepeats(corrected);
}

/**
 * Brings a record's periods up to its values. What differs either `corrects` a mistake or is a change `from` a day.
 * With `backDates` and nothing changed, the latest change moves back to that day.
 */
export function keepPeriods({datedKeys}, record, previous = record, {from, corrects, backDates} = {}) {
  if (datedKeys.length === 0) {
    return;
  }
  const pick = (source, keys = datedKeys) => Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));
  const periods = (previous.values.periods ?? [{}]).map((period, index) => ({
    from: index === 0 ? earliest(period.from, record.day) : period.from,
    ...pick({...previous.values, ...period}),
  }));
  const present = pick(record.values);
  const replaced = periods.slice(backDates ? 0 : -1).findLast((period) => !isSame(pick(period), present));
  record.values.periods = periods;
  if (replaced) {
    const changes = pick(present, Object.keys(diffOf(pick(replaced), present)));
    record.values.periods = corrects ? putRight(periods, changes) : changeFrom(periods, changes, from);
  }
}

/** A record's values, with its dated ones as they were on that day. A blank one is null. */
export const valuesOn = ({values}, day) => Object.assign({}, values, periodOn(values.periods ?? [], day));

/** One of `valuesOn`, without copying the rest, for rules that ask about every day. */
export function valueOn({values}, key, day) {
  const period = values.periods && periodOn(values.periods, day);
  return period && key in period ? period[key] : values[key];
}

/** The record's values in each of its periods, oldest first, and as it holds them, which may not be saved yet. */
export const everyValuesOf = ({values}) =>
  values.periods?.length > 1 ? [...values.periods.map((period) => ({...values, ...period})), values] : [values];

/** Whether an operator was active for any part of a day. */
export const wasActiveOn = ({periods}, day) => periodOn(periods, day).active;

/** The first day on which two lists of periods differ, unless they always have or never do. */
export function firstDayChanged(lists) {
  const days = lists.flat().map((period) => period.from);
  const valuesOfEach = (day) => lists.map((periods) => ({...periodOn(periods, day), from: day}));
  const first = earliest(...days.filter((day) => Object.keys(diffOf(...valuesOfEach(day))).length > 0));
  return first === earliest(...days) ? undefined : first;
}
