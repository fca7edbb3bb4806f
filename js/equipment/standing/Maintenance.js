import {t} from '../../locale/Locale';
import {subjectOf} from '../../records/definitions/Values';
import {isOnBreak, resumedOn} from '../../records/history/Breaks';
import {valueOn} from '../../records/history/EffectiveDated';
import {linkedRecords} from '../../records/reading/LinkQueries';
import {begunBy, firstOpenDay} from '../../schedules/Calendar';
import {readCycle} from '../../schedules/CycleChanges';
import {lastPass, readLogs} from '../../standing/Logs';
import {earliest, latest} from '../../utilities/Dates';
import {outagesOf} from '../DeviceEvents';
import {afterFrequency, byInterval} from './Intervals';

export const PERFORMED = 'maintenance.performed';

// A routine is a plan, or the device's own interval, which only work logged under no plan meets.
const subjectOfRoutine = (device, source) =>
  subjectOf(PERFORMED, {device: device.id, plan: source === device ? undefined : source.id});

/** Gives `(device) => {routines, pauses}` for a period. */
export async function readMaintenance(scope, devices, period) {
  const plansOf = await linkedRecords(
    scope,
    ['maintenance.plan'],
    devices.map(({id}) => id),
    'device',
  );
  const sourcesOf = (device) => [
    device,
    ...(plansOf.get(device.id) ?? []).filter(({values}) => !(values.endedOn <= period.from)),
  ];
  const subjects = devices.flatMap((device) => sourcesOf(device).map((source) => subjectOfRoutine(device, source)));
  const logOf = await readLogs(scope, {type: PERFORMED, pass: {key: 'outcome', is: 'done'}}, subjects, period);
  const {pausesOf} = await readCycle(scope, PERFORMED);
  return (device) => ({
    routines: sourcesOf(device).map((source) => ({source, log: logOf(subjectOfRoutine(device, source))})),
    pauses: pausesOf(device.id),
  });
}

function byPlan(plan, done, day) {
  const {firstDue = plan.day, endedOn} = plan.values;
  if (day < earliest(plan.day, firstDue) || endedOn <= day || isOnBreak(plan, day)) {
    return {};
  }
  const next = done ? afterFrequency(done.day, valueOn(plan, 'frequency', day)) : firstDue;
  return {lastDay: done?.day, next: latest(next, resumedOn(plan, day))};
}

/** Where each routine in force stood on a day: `{source, name, dueOn, lastDay, record, done, waits}`. */
export function routinesOn({device, events, routines, pauses}, day) {
  // What falls due in an outage waits for the return. What was overdue before it can still be done, and stays overdue.
  const waits = begunBy([...pauses, ...outagesOf(events)], day);
  return routines.flatMap(({source, log}) => {
    const done = lastPass(log, day);
    const isOwn = source === device;
    const {lastDay, next} = isOwn
      ? byInterval(device, {key: 'maintIntervalDays', typed: 'lastMaintDate', done}, day)
      : byPlan(source, done, day);
    if (!next) {
      return [];
    }
    const name = isOwn ? t('schedules.tasks.maintenance') : valueOn(source, 'title', day);
    const record = done && done.day === lastDay ? done : source;
    return {
      source,
      plan: isOwn ? undefined : source.id,
      name,
      dueOn: firstOpenDay(next, waits, source),
      lastDay,
      record,
      done,
      waits,
    };
  });
}

export function routineProblems(device, {plan, name, dueOn, record}, day) {
  const remedy = {add: PERFORMED, prefill: {device: device.id, plan}};
  return dueOn < day ? [{reason: 'maintenanceOverdue', name, since: dueOn, record, remedy}] : [];
}
