import {valuesOn} from '../records/history/EffectiveDated';
import {addDays, daysOf, earliest, latest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {isWorkingDay, pausesOfDevice, slotsOf} from './Calendar';
import {readCycle} from './CycleChanges';
import {readEvents} from './DeviceEvents';
import {selectEntered} from './ExpectedQueries';
import {ENTRY_TYPES} from './Resuming';

const expectedReadings = (limit, workingDays, entered) =>
  workingDays.flatMap((day) =>
    slotsOf(valuesOn(limit, day)).map((slot) => ({
      day,
      slot,
      entered: Boolean(entered.get(day)?.some((entry) => !slot || entry.slot === slot)),
    })),
  );

// The cycle counts from the last run, or from the last day on which one was missed.
function expectedRuns(series, days, isWorking, entered, lastDay) {
  const runs = [];
  let last = lastDay;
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

/** `[{day, slot, entered}]`: when, in a period and up to today, a limit or a QC series expected an entry. */
export async function expectedEntries(scope, source, {from, to}) {
  const period = {from: latest(from, source.day), to: earliest(to, scope.today, source.values.endedOn)};
  if (period.from > period.to) {
    return [];
  }
  const type = ENTRY_TYPES[source.type];
  const entered = groupBy(await selectEntered(scope, type, source.id, period), (entry) => entry.day);
  const pauses = (await readCycle(scope, type)).pausesOf(source.id);
  const isWorking = (day) => isWorkingDay(source, pauses, day);
  if (type === 'environment') {
    return expectedReadings(source, daysOf(period).filter(isWorking), entered);
  }
  const {device} = source.values;
  pauses.push(...pausesOfDevice((await readEvents(scope, [device]))(device)));
  const before = await scope.records.latest({
    of: type,
    subject: source.id,
    period: {to: addDays(period.from, -1)},
    withoutLinks: true,
  });
  return expectedRuns(source, daysOf(period), isWorking, entered, before?.day);
}

/** Those that were not entered. Today's can still be, so they are not missed. */
export const missedEntries = async (scope, source, period) =>
  (await expectedEntries(scope, source, period)).filter(({day, entered}) => !entered && day < scope.today);
