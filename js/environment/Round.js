import {openItems} from '../schedules/Items';
import {inMySection} from '../sections/Sections';
import {dayOf, hourOf, NOON} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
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

// A limit that has not been given a place comes last.
const placeOf = ({values}) => Number(values.roundPlace ?? Number.MAX_SAFE_INTEGER);

const asWalked = (one, other) => placeOf(one) - placeOf(other) || one.seq - other.seq;

const limitsInUse = async ({records}) => (await records.find({of: 'env_limit', inUse: true})).sort(asWalked);

/** The limits of the current operator's round, in its order. */
export const roundOf = async (scope) => inMySection(scope, await limitsInUse(scope));

/** Puts these limits in this order among the places that they hold, so that no other section's round changes. */
export async function setRoundOrder(scope, ids) {
  const limits = await limitsInUse(scope);
  const ordered = distinct(ids).flatMap((id) => limits.filter((limit) => limit.id === id));
  const walk = limits.map((limit) => (ids.includes(limit.id) ? ordered.shift() : limit));
  for (const [index, limit] of walk.entries()) {
    if (placeOf(limit) !== index + 1) {
      await scope.amend(limit.id, {roundPlace: String(index + 1)});
    }
  }
}

/**
 * Today's unread due items of the current operator's round, in its order: those for `now`, those for `later`, those
 * whose time has `passed` and, until noon, those for `tonight`.
 */
export async function pendingReadings(scope) {
  const open = await openItems(scope, {sourceType: 'reading', to: scope.today});
  const items = (await inMySection(scope, open, (item) => item.record)).sort((a, b) => asWalked(a.record, b.record));
  const timed = (timing) => items.filter((item) => timingOf(item, scope) === timing);
  return {passed: timed('passed'), now: timed('now'), later: timed('later'), tonight: timed('tonight')};
}

/** A round's reading counts for the time at which it is entered, unless it is taken early for a slot still to come. */
export function slotInRound({values: {slots}}, instant, early) {
  const isStillEarly = early?.day === dayOf(instant) && !hasPassed(early.slot, slots, instant);
  return isStillEarly ? early.slot : slotAt(slots, instant);
}
