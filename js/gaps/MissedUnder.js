import {missedReadings} from '../environment/Missed';
import {readDevices} from '../equipment/standing/DeviceStanding';
import {missedDaysOf, misuseOn} from '../equipment/standing/Lapses';
import {readControls, readControlsOfPanels, readLevels} from '../qc/standing/Controls';
import {wasRunMissed} from '../qc/standing/ControlStanding';
import {inTimeOrder} from '../records/reading/Order';
import {bothSidesOf} from '../records/writing/Changes';
import {readRoutines, wasCheckMissed} from '../safety/RoutineChecks';
import {addDays, daysOf} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';

// What would count as missed under a version of a limit, plan, control or device that may not be the saved one. Each
// function takes `(scope, versions, period)`, and gives for each version a list of `{day, part}`, by the usual rules.

const onDays = (period, isMissed, part) =>
  daysOf(period)
    .filter(isMissed)
    .map((day) => ({day, part}));

export async function readingsMissed(scope, limits, period) {
  const missed = groupBy(await missedReadings(scope, limits, period), ({limit}) => limit);
  return limits.map((limit) => missed.get(limit)?.map(({day, slot}) => ({day, part: slot})) ?? []);
}

export const checksMissed = async (scope, checklists, period) =>
  (await readRoutines(scope, checklists, period)).map((routine) =>
    onDays(period, (day) => wasCheckMissed(routine, day)),
  );

const missedRunsOf = (controls = [], period) =>
  controls.flatMap((control) => onDays(period, (day) => wasRunMissed(control, day), control.key));

export async function levelRunsMissed(scope, lots, period) {
  const keys = distinct(lots.map(({subject}) => subject));
  const controls = groupBy(await readLevels(scope, keys, period, lots), ({key}) => key);
  return lots.map(({subject}) => missedRunsOf(controls.get(subject), period));
}

export async function panelRunsMissed(scope, panels, period) {
  const controls = groupBy(await readControlsOfPanels(scope, panels, period), ({panel}) => panel.id);
  return panels.map(({id}) => missedRunsOf(controls.get(id), period));
}

/** A version of a device whose events are as on one `side` of these changes to them. */
export function withEvents(device, changes, side) {
  const changed = new Set(bothSidesOf(changes).map(({id}) => id));
  const versions = changes.map((change) => change[side]).filter((event) => event?.values.device === device.id);
  return {
    ...device,
    eventsFrom: (saved) => [...saved.filter(({id}) => !changed.has(id)), ...versions].sort(inTimeOrder),
  };
}

const under = (device, history) => ({
  ...history,
  device,
  events: device.eventsFrom?.(history.events) ?? history.events,
});

const readHistories = async (scope, devices, period) =>
  (await readDevices(scope, devices, period)).map((history) => under(history.device, history));

export async function deviceRunsMissed(scope, devices, period) {
  const ids = devices.map(({id}) => id);
  const controls = groupBy(await readControls(scope, ids, period), ({device}) => device?.id);
  return devices.map((device) =>
    missedRunsOf(
      controls.get(device.id)?.map((control) => under(device, control)),
      period,
    ),
  );
}

const workOf = (history, routine, period) =>
  missedDaysOf(history, routine, () => daysOf(period)).map((day) => ({day, part: routine.source.id}));

export const deviceWorkMissed = async (scope, devices, period) =>
  (await readHistories(scope, devices, period)).map((history) =>
    history.routines.flatMap((routine) => workOf(history, routine, period)),
  );

export async function planWorkMissed(scope, plans, period) {
  const devices = await scope.records.getMany(
    plans.map(({values}) => values.device),
    {withoutLinks: true, deleted: true},
  );
  // From the eve, so that a plan that now ends on the first day is read.
  const histories = await readDevices(scope, devices, {...period, from: addDays(period.from, -1)});
  const byDevice = new Map(histories.map((history) => [history.device.id, history]));
  const logs = new Map(histories.flatMap(({routines}) => routines.map(({source, log}) => [source.id, log])));
  return plans.map((source) => {
    // Only a plan that was never done can be deleted.
    const [history, log = []] = [byDevice.get(source.values.device), logs.get(source.id)];
    return history ? workOf(history, {source, log}, period) : [];
  });
}

export const calibrationsMissed = async (scope, devices, period) =>
  (await readHistories(scope, devices, period)).map((history) =>
    onDays(period, (day) => misuseOn(history, day).some(({reason}) => reason === 'calibrationOverdue')),
  );
