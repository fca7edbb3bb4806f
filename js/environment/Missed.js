import {valuesOn} from '../records/history/EffectiveDated';
import {isWorkingDay} from '../schedules/Calendar';
import {isMissed, readLog} from '../schedules/Expected';
import {slotsOf} from './Slots';

/** `[{day, slot, entered}]`: when, in a period and up to today, a limit expected a reading. */
export async function expectedReadings(scope, limit, period) {
  const {days, entered, pauses} = await readLog(scope, 'environment', limit, period);
  return days
    .filter((day) => isWorkingDay(limit, pauses, day))
    .flatMap((day) =>
      slotsOf(valuesOn(limit, day)).map((slot) => ({
        day,
        slot,
        entered: Boolean(entered.get(day)?.some((entry) => !slot || entry.slot === slot)),
      })),
    );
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
