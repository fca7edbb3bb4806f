import {expectedEntries} from '../schedules/Expected';

/**
 * The readings that these limits expected in a period and did not get: `[{limit, day, slot}]`, where a once-a-day
 * limit's slot is ''. Today's can still be taken, so they are not missed. No reading is loaded.
 */
export async function missedReadings(scope, limits, period) {
  const missed = [];
  for (const limit of limits) {
    for (const {day, slot, entered} of await expectedEntries(scope, limit, period)) {
      if (!entered && day < scope.today) {
        missed.push({limit, day, slot});
      }
    }
  }
  return missed;
}
