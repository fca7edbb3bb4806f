import {valuesOn} from '../records/history/EffectiveDated';
import {isWorkingDay} from '../schedules/Calendar';
import {isMissed, readLog} from '../schedules/Expected';
import {addDays, hourOf} from '../utilities/Dates';
import {cameTooLate, countedDayOf, nightEndOf, slotsOf} from './Slots';

/** `[{day, slot, entered}]`: when, in a period and up to today, a limit expected a reading. */
export async function expectedReadings(scope, limit, period) {
  const {days, entered = new Map(), pauses} = await readLog(scope, 'environment', limit, period);
  const taken = new Set();
  for (const {day, slot, times} of [...entered.values()].flat()) {
    for (const occurredAt of times) {
      const counted = countedDayOf({day, occurredAt, values: {slot}});
      taken.add(counted).add(counted + (slot ?? ''));
    }
  }
  // Last night is not yet accounted for while it can still be read.
  const isUnderWay = ({day, slot}) =>
    slot === 'night' && addDays(day, 1) === scope.today && hourOf(scope.now) < nightEndOf(valuesOn(limit, day).slots);
  return days
    .filter((day) => isWorkingDay(limit, pauses, day))
    .flatMap((day) => slotsOf(valuesOn(limit, day)).map((slot) => ({day, slot, entered: taken.has(day + slot)})))
    .filter((entry) => entry.entered || !(isUnderWay(entry) || cameTooLate(limit, entry.slot, entry.day)));
}

/**
 * The readings that these limits expected in a period and did not get: `[{limit, day, slot}]`, where a once-a-day
 * limit's slot is ''. No reading is loaded.
 */
export async function missedReadings(scope, limits, period) {
  const missed = [];
  for (const limit of limits) {
    const expected = await expectedReadings(scope, limit, period);
    missed.push(...expected.filter((entry) => isMissed(entry, scope.today)).map(({day, slot}) => ({limit, day, slot})));
  }
  return missed;
}
