import {translateDefinition} from '../../locale/Locale';
import {atLocalTime, dayOf, NOON} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {describeValue} from './Describe';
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

const dayIn = (time) => (time.includes('T') ? dayOf(time) : time);

// Unless the form asks for it, a record's time is when it was typed, which is after the phone call that it reports.
const isToTheMinute = (type, {key, type: kind}) => kind === 'datetime' && (key !== 'occurredAt' || type.occurredLabel);

/** For an old case that is entered once it is over: moves the record back to this date. */
function backDating(own, time) {
  const instant = time.includes('T') ? time : atLocalTime(time, NOON).toISOString();
  const params = {other: translateDefinition(own.label), when: describeValue(dayIn(time), {type: 'date'})};
  return offer('ownDate', params, own.type === 'date' ? dayIn(time) : instant, own.key);
}

/** What is wrong with the place of a filled date among its record's others. Two that were saved together stay good. */
export function dateOrderProblem(type, field, record, previous) {
  const time = valueOf(record, field.key);

  function isOutOfOrder(other, isWrong) {
    const pair = [time, valueOf(record, other.key)];
    const isExact = isToTheMinute(type, field) && isToTheMinute(type, other);
    return (
      pair[1] && !areUnchanged([field.key, other.key], record, previous) && isWrong(isExact ? pair : pair.map(dayIn))
    );
  }

  const earlier = datesBefore(type, field)
    .map((key) => type.fieldsByKey[key])
    .find((other) => isOutOfOrder(other, ([own, bound]) => own < bound));
  if (earlier) {
    // Within one day, moving the record's time to this one would make up a duration of nothing.
    const isOldCase = earlier.key === ownDateOf(type) && dayIn(time) < dayIn(valueOf(record, earlier.key));
    const offers = isOldCase ? [backDating(earlier, time)] : undefined;
    return {...problem('beforeField', {other: translateDefinition(earlier.label)}), acrossFields: true, offers};
  }
  const later = type.fieldsByKey[field.notAfter];
  return later && isOutOfOrder(later, ([own, bound]) => own > bound)
    ? problem('afterField', {other: translateDefinition(later.label)})
    : undefined;
}
