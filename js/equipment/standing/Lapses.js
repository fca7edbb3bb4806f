import {isOwed} from '../../schedules/Calendar';
import {lastPass} from '../../standing/Logs';
import {unexcused, unfitSpans} from '../../standing/Problems';
import {earliest} from '../../utilities/Dates';
import {deviceProblems, serviceProblems} from './DeviceStanding';
import {routinesOn} from './Maintenance';

/** Whether a day ended with one of a device's routines owed and undone, while the device was in use. */
const wasRoutineMissed = (history, routine, day) =>
  lastPass(routine.log, day)?.day !== day &&
  routinesOn({...history, routines: [routine]}, day).some((due) => isOwed(due, routine.source, day)) &&
  serviceProblems(history, day).length === 0;

/** The days on which a routine was missed. `daysSince(start)` gives the days to look at, from its first on. */
export const missedDaysOf = (history, routine, daysSince) => {
  const {source, log} = routine;
  const start = earliest(source.day, source.values.firstDue, source.values.lastMaintDate, log[0]?.day);
  return daysSince(start).filter((day) => wasRoutineMissed(history, routine, day));
};

/** Why a device that was in use on a day should not have been, maintenance aside. */
export const misuseOn = (history, day) => unexcused(deviceProblems({...history, routines: []}, day));

/** The `unfitSpans` of that, over the days that `daysSince(start)` gives. */
export function usedUnfitSpans(history, daysSince) {
  const {device, events, recalls, calibrations, checks} = history;
  const start = earliest(
    device.day,
    device.values.lastCalibDate,
    ...[events, calibrations, ...checks].map(([first]) => first?.day),
    ...recalls.map(({day}) => day),
  );
  return unfitSpans((day) => misuseOn(history, day), daysSince(start));
}
