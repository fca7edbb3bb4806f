import {missedEntries} from '../schedules/Expected';

/**
 * The readings that these limits expected in a period and did not get: `[{limit, day, slot}]`, where a once-a-day
 * limit's slot is ''. No reading is loaded.
 */
export async function missedReadings(scope, limits, period) {
  const missed = [];
  for (const limit of limits) {
    for (const {day, slot} of await missedEntries(scope, limit, period)) {
      missed.push({limit, day, slot});
    }
  }
  return missed;
}
