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

export function keepPeriods(type, record, today) {
  const {appliesFrom, periods = [], ...values} = record.values;
  const pick = (source) => Object.fromEntries(datedKeys(type).map((key) => [key, source[key] ?? null]));
  const isChanged = periods.length === 0 || JSON.stringify(pick(values)) !== JSON.stringify(pick(periods.at(-1)));
  const from = periods.length === 0 ? record.day : (appliesFrom ?? today);
  const renewed = [...periods.filter((period) => period.from < from), {from, ...pick(values)}];
  record.values = {...values, periods: isChanged || appliesFrom ? renewed : periods};
}

/** A record's values, with its dated ones as they were on that day. A blank one is null. */
export function valuesOn({values}, day) {
  const periods = values.periods.filter((period, index) => index === 0 || period.from <= day);
  return {...values, ...periods.at(-1)};
}
