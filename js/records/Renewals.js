import {addDays, addMonths, daysBetween} from '../utilities/Dates';
import {typeOf} from './definitions/Definitions';
import {stateOf, subjectOf} from './definitions/Values';

const DAYS_IN_A_MONTH = 365.25 / 12;
const DAYS_OF_SLACK = 3;

/** A failed or unfinished attempt renews nothing, unless it sets a date of its own. */
export const isAttempt = (state) => !state?.live && ['problem', 'todo'].includes(state?.tone);

/** The dates whose term a newer record takes over. A register's are renewed by changing them. */
export const renewedFieldsOf = (type) =>
  type.inputFields.filter((field) => field.due?.renewed && !field.due.ownTerm && !type.register);

const startOf = (field, record) => record.values[field.notBefore] ?? record.day;

export function sameTermFrom(start, from, to) {
  const days = daysBetween(from, to);
  const months = Math.round(days / DAYS_IN_A_MONTH);
  const isInMonths = months > 0 && Math.abs(daysBetween(addMonths(from, months), to)) <= DAYS_OF_SLACK;
  return isInMonths ? addMonths(start, months) : addDays(start, days);
}

/** `{fieldKey: day}`: the dates that give a new record as long as the last one about its subject had. */
export async function proposedDates({records}, record) {
  const fields = renewedFieldsOf(typeOf(record.type));
  if (fields.length === 0) {
    return {};
  }
  const subject = subjectOf(record.type, record.values);
  const last = await records.firstThat(
    {of: record.type, subject, withoutLinks: true},
    (one) => !isAttempt(stateOf(one)),
  );
  return Object.fromEntries(
    fields
      .filter((field) => last && last.values[field.key] > startOf(field, last))
      .map((field) => [field.key, sameTermFrom(startOf(field, record), startOf(field, last), last.values[field.key])]),
  );
}

/** Those that a form starts with. One that could turn out to be an attempt starts with none. */
export const startingDates = (scope, {type, ...values}) =>
  typeOf(type).states.some(isAttempt) ? {} : proposedDates(scope, {type, values, day: scope.today});
