import {formatDay, formatTime} from '../../locale/Formats';
import {translateDefinition} from '../../locale/Locale';
import {atLocalTime, dayOf, NOON} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {offer, problem} from './FieldReaders';
import {areUnchanged, valueOf} from './Values';

export const isTime = (field) => field.type === 'date' || field.type === 'datetime';

/** The key of the date on which a record's story starts. A thing in a register may have none. */
export const ownDateOf = (type) => type.ownDate ?? (type.register ? undefined : 'occurredAt');

/** The keys of the dates that this one cannot be before: the record's own, unless it opts out, and any that it names. */
export function datesBefore(type, field) {
  const own = ownDateOf(type);
  const followsRecord = field.key !== own && !field.mayPrecede && !field.month && field.notAfter !== own;
  return distinct([followsRecord && own, field.notBefore].filter(Boolean));
}

/** The fields for a time of day that follows the record's own, such as the end of a fault. */
export const timesAfterOwn = ({inputFields}) =>
  inputFields.filter((field) => field.type === 'datetime' && field.notBefore === 'occurredAt');

const dayIn = (time) => (time.includes('T') ? dayOf(time) : time);

// Unless the form asks for it, a record's time is when it was typed, which is after the phone call that it reports.
const isToTheMinute = (type, {key, type: kind}) => kind === 'datetime' && (key !== 'occurredAt' || type.occurredLabel);

const dayText = (time) => formatDay(dayIn(time));

/** For an old case that is entered once it is over: moves the record back to this date. */
function backDating(own, time) {
  const instant = time.includes('T') ? time : atLocalTime(time, NOON).toISOString();
  const params = {other: translateDefinition(own.label), when: dayText(time)};
  return offer('ownDate', params, own.type === 'date' ? dayIn(time) : instant, own.key);
}

function tooEarly(type, earlier, time, bound) {
  const isSameDay = dayIn(time) === dayIn(bound);
  const params = {other: translateDefinition(earlier.label), when: isSameDay ? formatTime(bound) : dayText(bound)};
  // Within one day, moving the record's time to this one would make up a duration of nothing.
  const offers = earlier.key === ownDateOf(type) && !isSameDay ? [backDating(earlier, time)] : undefined;
  return {...problem('beforeField', params), acrossFields: true, offers};
}

/** What is wrong with the place of a filled date among its record's others. Two that were saved together stay good. */
export function dateOrderProblem(type, field, record, previous) {
  const time = valueOf(record, field.key);

  function isOutOfOrder(other, isWrong) {
    const pair = [time, valueOf(record, other.key)];
    const isExact = isToTheMinute(type, field) && isToTheMinute(type, other);
    // A step that is taken late can overtake what was planned to follow it.
    const questioned = field.due && other.key !== 'occurredAt' ? [field.key] : [field.key, other.key];
    return pair[1] && !areUnchanged(questioned, record, previous) && isWrong(isExact ? pair : pair.map(dayIn));
  }

  const earlier = datesBefore(type, field)
    .map((key) => type.fieldsByKey[key])
    .find((other) => isOutOfOrder(other, ([own, bound]) => own < bound));
  if (earlier) {
    return tooEarly(type, earlier, time, valueOf(record, earlier.key));
  }
  const later = type.fieldsByKey[field.notAfter];
  return later && isOutOfOrder(later, ([own, bound]) => own > bound)
    ? problem('afterField', {other: translateDefinition(later.label)})
    : undefined;
}

/** An own date that nobody gave is left blank, not set to today, when the record's other dates show it to be earlier. */
export function dropAssumedDate(type, record, input) {
  const own = type.fieldsByKey[type.ownDate];
  const isEarlier = (field) =>
    isTime(field) && datesBefore(type, field).includes(own.key) && record.values[field.key] < record.values[own.key];
  if (own && !own.required && !(own.key in input) && type.inputFields.some(isEarlier)) {
    delete record.values[own.key];
  }
}
