import {earliest} from '../../utilities/Dates';
import {diffOf, isSame} from '../writing/Changes';

// A type's `dated` fields, such as a limit or a QC target, remember what they were and from which day.
// `values.periods` is `[{from, ...values}]`, oldest first. The first period also covers all earlier days.

export const APPLIES_FROM = {
  key: 'appliesFrom',
  label: 'Changes apply from',
  type: 'date',
  past: true,
  editOnly: true,
  help: 'Left blank, they apply from today. Saved records keep what they were judged by.',
};

const datedKeys = (type) => type.fields.filter((field) => field.dated).map((field) => field.key);

const periodOn = (periods, day) => periods.findLast((period) => period.from <= day) ?? periods[0];

/** Gives the changed values their day, and leaves the others' as they were. A day alone back-dates the latest change. */
export function keepPeriods(type, record, today) {
  const {appliesFrom, periods: kept, ...values} = record.values;
  const pick = (source, keys = datedKeys(type)) => Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));
  const [first, ...later] = kept ?? [{from: record.day, ...pick(values)}];
  const periods = [{...first, from: earliest(first.from, record.day)}, ...later];
  const candidates = periods.slice(appliesFrom ? 0 : -1).reverse();
  const replaced = candidates.find((period) => !isSame(pick(period), pick(values)));
  record.values = {...values, periods};
  if (replaced) {
    const from = appliesFrom ?? today;
    const changes = pick(values, Object.keys(diffOf(pick(replaced), pick(values))));
    const since = [{...periodOn(periods, from), from}, ...periods.filter((period) => period.from > from)];
    const all = [
      ...periods.filter((period) => period.from < from),
      ...since.map((period) => ({...period, ...changes})),
    ];
    record.values.periods = all.filter((period, index) => index === 0 || !isSame(pick(period), pick(all[index - 1])));
  }
}

/** A record's values, with its dated ones as they were on that day. A blank one is null. */
export const valuesOn = ({values}, day) => Object.assign({}, values, periodOn(values.periods ?? [], day));

/** The first day on which two lists of periods differ, if they do. */
export function firstDayChanged(lists) {
  const days = lists.flat().map((period) => period.from);
  const valuesOfEach = (day) => lists.map((periods) => ({...periodOn(periods, day), from: day}));
  return earliest(...days.filter((day) => !isSame(...valuesOfEach(day))));
}
