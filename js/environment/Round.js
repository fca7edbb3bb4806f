import {openItems} from '../schedules/Items';
import {hourOf, slotAt, USUAL_HOURS} from './Slots';

function timingOf({record, part}, now) {
  if (!part || part === slotAt(record.values.slots, now)) {
    return 'now';
  }
  return USUAL_HOURS[part] > hourOf(now) ? 'later' : 'passed';
}

/**
 * Today's unread due items, in the order in which their limits were added: those for this time of day, those for
 * `later`, and those whose time has `passed`.
 */
export async function pendingReadings(scope) {
  const items = await openItems(scope, {sourceType: 'reading', to: scope.today});
  items.sort((a, b) => a.record.seq - b.record.seq);
  const timed = (timing) => items.filter((item) => timingOf(item, scope.now) === timing);
  return {passed: timed('passed'), now: timed('now'), later: timed('later')};
}
