import {valuesOn} from '../records/history/EffectiveDated';
import {isWorkingDay} from '../schedules/Calendar';
import {isMissed, readDailyLogs} from '../schedules/Expected';
import {addDays, hourOf} from '../utilities/Dates';
import {cameTooLate, countedDayOf, nightEndOf, slotsOf} from './Slots';

function expectedIn(scope, limit, {days, entered, pauses}) {
  const taken = new Set();
  for (const {day, slot, times} of entered) {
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

/** `[{day, slot, entered}]` for each limit: when, in a period and up to today, it expected a reading. */
export const expectedReadings = async (scope, limits, period, known) =>
  (await readDailyLogs(scope, 'environment', limits, period, known)).map((log, n) => expectedIn(scope, limits[n], log));

/**
 * The readings that these limits expected in a period and did not get: `[{limit, day, slot}]`, where a once-a-day
 * limit's slot is ''. No reading is loaded, and none is looked for if they are `known`.
 */
export const missedReadings = async (scope, limits, period, known) =>
  (await expectedReadings(scope, limits, period, known)).flatMap((expected, n) =>
    expected.filter((entry) => isMissed(entry, scope.today)).map(({day, slot}) => ({limit: limits[n], day, slot})),
  );
