import {inTimeOrder} from '../records/reading/Order';
import {addDays, addMonths, earliest, latest, monthOf, startOfMonth} from '../utilities/Dates';
import {covers} from './Calendar';

// A record that reports on a `month` is owed for each month, whenever the others were entered.

const SHORTEST_MONTH = 28;
export const AVERAGE_MONTH = 30.4;

export const isMonthly = (type, cycle) => Boolean(type.fieldsByKey.month) && cycle.days >= SHORTEST_MONTH;

/** A month is reported on during the next, on the day nearest to a cycle after the record before it. */
function dueDateOf(month, before, cycle) {
  const {from, to} = monthOf(addMonths(month, 1));
  return earliest(to, latest(from, addDays(before.day, cycle.days)));
}

/** The first month from this one on that was not paused throughout. Undefined if the pause has no end. */
export function firstUnpaused(month, pauses) {
  const pause = pauses.find((one) => covers(one, month) && covers(one, monthOf(month).to));
  return pause ? pause.resumesOn && firstUnpaused(startOfMonth(pause.resumesOn), pauses) : month;
}

/**
 * `[{month, dueDate, record}]`: the first month of each run of skipped ones, and lastly the next month to come. Each
 * `record` is the one before that month. A `setUp`, such as an indicator, is owed its first whole month.
 */
export function owedMonths(records, setUp, cycle, pauses) {
  const byMonth = new Map([...records].sort(inTimeOrder).map((record) => [record.values.month, record]));
  const start = setUp && startOfMonth(setUp.day);
  if (start && !records.some(({values}) => values.month <= start)) {
    byMonth.set(start, setUp);
  }
  const months = [...byMonth.keys()].sort();
  return months.flatMap((covered, index) => {
    const [record, next] = [byMonth.get(covered), months[index + 1]];
    // Going from quarterly to monthly leaves the earlier quarters complete.
    const days = next ? Math.max(cycle.days, cycle.daysOn(byMonth.get(next).day)) : cycle.days;
    const month = firstUnpaused(addMonths(covered, Math.round(days / AVERAGE_MONTH)), pauses);
    return !next || month < next ? {month, dueDate: month && dueDateOf(month, record, cycle), record} : [];
  });
}
