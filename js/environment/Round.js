import {openItems} from '../schedules/Items';
import {dayOf, hourOf, NOON} from '../utilities/Dates';
import {hasPassed, slotAt} from './Slots';

function timingOf({record: {values}, part, dueDate}, {now, today}) {
  const isNow = !part || part === slotAt(values.slots, now);
  // Until noon a night reading counts for last night, so tonight's cannot be taken early.
  if (part === 'night' && hourOf(now) < NOON) {
    const lastNight = isNow ? 'now' : 'passed';
    return dueDate < today ? lastNight : 'tonight';
  }
  if (isNow) {
    return 'now';
  }
  return hasPassed(part, values.slots, now) ? 'passed' : 'later';
}

/**
 * Today's unread due items, in the order in which their limits were added: those for `now`, those for `later`, those
 * whose time has `passed` and, until noon, those for `tonight`.
 */
export async function pendingReadings(scope) {
  const items = await openItems(scope, {sourceType: 'reading', to: scope.today});
  items.sort((a, b) => a.record.seq - b.record.seq);
  const timed = (timing) => items.filter((item) => timingOf(item, scope) === timing);
  return {passed: timed('passed'), now: timed('now'), later: timed('later'), tonight: timed('tonight')};
}

/** A round's reading counts for the time at which it is entered, unless it is taken early for a slot still to come. */
export function slotInRound({values: {slots}}, instant, early) {
  const isStillEarly = early?.day === dayOf(instant) && !hasPassed(early.slot, slots, instant);
  return isStillEarly ? early.slot : slotAt(slots, instant);
}
