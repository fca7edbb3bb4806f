import {panelEntry} from '../../qc/panels/Panels';
import {readControls, RESULT_TYPES} from '../../qc/standing/Controls';
import {runEntry, runsOn} from '../../qc/standing/ControlStanding';
import {QUALITATIVE} from '../../qc/standing/QualitativeControls';
import {inTimeOrder} from '../../records/reading/Order';
import {recallProblems} from '../../standing/Recalls';
import {groupBy} from '../../utilities/Lists';
import {readEvents, stoppedBy} from '../DeviceEvents';
import {RETIREMENT, RETURN} from '../Status';
import {calibrationProblems, checkProblems, readChecks} from './Calibration';
import {readMaintenance, routineProblems, routinesOn} from './Maintenance';

/** Gives each return to service that asked for QC its `firstQc`: the device's next result of any kind. */
export async function findFirstQc({sql}, events) {
  const requests = events.filter((event) => event.values.needsQc);
  const rows =
    requests.length === 0
      ? []
      : await sql(
          `SELECT asked.key AS position, record.type, day, occurred_at AS occurredAt
      FROM json_each(?) AS asked CROSS JOIN json_each(?) AS kind CROSS JOIN record ON seq = (
        SELECT seq FROM record INDEXED BY record_by_filing
        WHERE type = kind.value AND deleted_at IS NULL AND filing_key != '' AND filing_key = asked.value ->> 0
          AND occurred_at >= asked.value ->> 1 AND (occurred_at, seq) > (asked.value ->> 1, asked.value ->> 2)
        ORDER BY occurred_at, seq LIMIT 1
      ) ORDER BY occurred_at DESC`,
          [
            JSON.stringify(requests.map(({values, occurredAt, seq}) => [values.device, occurredAt, seq])),
            JSON.stringify(RESULT_TYPES),
          ],
        );
  rows.forEach(({position, ...result}) => Object.assign(requests[position], {firstQc: result}));
}

/**
 * What the rule needs to know of each of these devices, to answer for any day of a period. Unless their `controls` are
 * given, only those that a return to service asked for are read.
 */
export async function readDevices(scope, devices, period, controls) {
  const ids = devices.map(({id}) => id);
  const eventsOf = await readEvents(scope, ids);
  await findFirstQc(scope, ids.flatMap(eventsOf));
  const repaired = ids.filter((id) => eventsOf(id).some((event) => event.values.needsQc));
  const controlsOf = groupBy(
    controls ?? (await readControls(scope, repaired, period)),
    (control) => control.device?.id,
  );
  const [checksOf, maintenanceOf] = await Promise.all(
    [readChecks, readMaintenance].map((read) => read(scope, devices, period)),
  );
  return devices.map((device) => ({
    device,
    events: eventsOf(device.id),
    controls: controlsOf.get(device.id) ?? [],
    ...checksOf(device),
    ...maintenanceOf(device),
  }));
}

/** Why a device was not in use at all on a day. */
export function serviceProblems({device, events}, day) {
  const {receivedOn, inServiceOn, arrivedIdle} = device.values;
  const stop = stoppedBy(events, day);
  if (day < receivedOn) {
    return [{reason: 'notReceived', since: receivedOn, record: device}];
  }
  if (stop?.type === RETIREMENT) {
    return [{reason: 'retired', since: stop.day, record: stop}];
  }
  if (stop) {
    return [
      {
        reason: 'outOfService',
        since: stop.day,
        record: stop,
        remedy: {add: RETURN, prefill: {device: device.id, fault: stop.id}},
      },
    ];
  }
  if (arrivedIdle && day >= device.createdDay && !events.some(({type}) => type === RETURN)) {
    const remedy = {route: 'Import', params: {type: RETIREMENT}};
    return [{reason: 'eventsAwaited', since: device.createdDay, record: device, remedy}];
  }
  return day < inServiceOn ? [{reason: 'notYetInService', since: inServiceOn, record: device}] : [];
}

/** The QC that a return to service asks for is every series and panel in use or, where there is none, any control. */
export function returnQcProblems({device, events, controls}, day) {
  if (!events.some(({values}) => values.needsQc)) {
    return [];
  }
  const owed = controls
    .flatMap((control) => runsOn(control, day).map((run) => ({...run, control})))
    .filter((run) => run.request);
  const request =
    owed.map((run) => run.request).sort(inTimeOrder)[0] ??
    events.find((event) => event.values.needsQc && event.day <= day && !(event.firstQc?.day <= day));
  const series = owed.filter(({control}) => !control.panel).map(({lot}) => lot.id);
  const {panel} = owed[0]?.control ?? controls.find((control) => control.panel && control.lotsOn(day).length > 0) ?? {};
  const anyControl = panel ? panelEntry(panel.id) : {add: QUALITATIVE, prefill: {device: device.id}};
  const remedy = series.length > 0 ? runEntry(series) : anyControl;
  return request ? [{reason: 'qcAwaited', since: request.day, record: request, remedy}] : [];
}

const maintenanceProblems = (history, day) =>
  routinesOn(history, day).flatMap((routine) => routineProblems(history.device, routine, day));

const RULES = [calibrationProblems, checkProblems, recallProblems, returnQcProblems, maintenanceProblems];

/** A device that was not there has no other problem. */
export const isGone = (reason) => reason === 'notReceived' || reason === 'retired';

/** Why a device was not fit for use on a day. While it was not in use, nothing was misused, so all is excused. */
export function deviceProblems(history, day) {
  const [idle] = serviceProblems(history, day);
  const problems = isGone(idle?.reason) ? [] : RULES.flatMap((rule) => rule(history, day));
  return idle ? [idle, ...problems].map((problem) => ({...problem, excused: true})) : problems;
}
