import {pausesOfDevice, readEvents} from '../equipment/DeviceEvents';
import {valuesOn} from '../records/history/EffectiveDated';
import {isWorkingDay} from '../schedules/Calendar';
import {readLog} from '../schedules/Expected';
import {addDays} from '../utilities/Dates';
import {RESULT, resultsOf} from './Results';

/** `[{day, slot, entered}]`. The cycle counts from the last run, or from the last day on which one was missed. */
export async function expectedRuns(scope, series, period) {
  const {days, entered, pauses} = await readLog(scope, RESULT, series, period);
  const {device} = series.values;
  pauses.push(...pausesOfDevice((await readEvents(scope, [device]))(device)));
  const isWorking = (day) => isWorkingDay(series, pauses, day);
  const [before] =
    days.length > 0 ? await resultsOf(scope, series.id, {period: {to: addDays(days[0], -1)}, limit: 1}) : [];
  const runs = [];
  let last = before?.day;
  for (const day of days) {
    const {cycleDays} = valuesOn(series, day);
    const isDue = cycleDays && isWorking(day) && (!last || addDays(last, Number(cycleDays)) <= day);
    if (isDue || (cycleDays && isWorking(day) && entered.has(day))) {
      runs.push({day, slot: '', entered: entered.has(day)});
    }
    last = isDue || entered.has(day) ? day : last;
  }
  return runs;
}
