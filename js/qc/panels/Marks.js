import {stoppedBy} from '../../equipment/DeviceEvents';
import {isClosedOrPaused} from '../../schedules/Calendar';
import {runsOn, wasRunMissed} from '../standing/ControlStanding';

/** A grid's mark for a day on which a qualitative control was not run. */
export function idleMarkOf(control, day) {
  const {panel, events, pausesOf} = control;
  const [run] = runsOn(control, day);
  if (!run) {
    return undefined;
  }
  if (wasRunMissed(control, day)) {
    return 'missed';
  }
  const source = panel ?? run.lot;
  return stoppedBy(events, day) ? 'outage' : isClosedOrPaused(source, pausesOf(source.id), day) && 'closed';
}

/** A qualitative control as one task of a month-end grid. */
export const controlTaskOf = (control, name) => ({
  name,
  on(day) {
    const runs = control.log.filter((run) => run.day === day);
    const entry = runs.find(({passed}) => !passed) ?? runs.at(-1);
    if (entry && !(entry.passed && wasRunMissed(control, day))) {
      return {mark: entry.passed ? 'done' : 'problem', entry};
    }
    const mark = idleMarkOf(control, day);
    return mark && {mark};
  },
});
