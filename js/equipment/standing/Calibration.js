import {isAfter} from '../../records/reading/Order';
import {lastPass, openFailure, readLogs} from '../../standing/Logs';
import {readRecalls} from '../../standing/Recalls';
import {earliest} from '../../utilities/Dates';
import {unmetRequest} from '../DeviceEvents';
import {byInterval} from './Intervals';

export const CALIBRATION = 'calibration.calibration';
export const RECALL = 'equipment_event.recall_or_adverse';
export const CHECKS = {verificationFailed: 'calibration.verification', checkFailed: 'calibration.intermediate_check'};

const LOGS = {type: [CALIBRATION, ...Object.values(CHECKS)], pass: {key: 'outcome', is: 'pass'}, keys: ['validUntil']};

/** Gives `(device) => {calibrations, checks, recalls}` for a period. */
export async function readChecks(scope, devices, period) {
  const ids = devices.map(({id}) => id);
  const logOf = await readLogs(scope, LOGS, ids, period);
  const recallsOf = await readRecalls(scope, RECALL, ids, period);
  return ({id}) => ({
    calibrations: logOf(id, CALIBRATION),
    checks: Object.values(CHECKS).map((type) => logOf(id, type)),
    recalls: recallsOf(id),
  });
}

/** Where a device's calibration stood on a day: `{dueOn, lastDay, record, done, failure, request}`. */
export function calibrationOn({device, events, calibrations}, day) {
  const done = lastPass(calibrations, day);
  const failure = openFailure(calibrations, day);
  const request = unmetRequest(events, 'needsCalibration', done, day);
  const {lastDay, next} = byInterval(device, {key: 'calibIntervalDays', typed: 'lastCalibDate', done}, day);
  const record = done && done.day === lastDay ? done : device;
  return {
    dueOn: earliest(next, record.values.validUntil, failure?.day, request?.day),
    lastDay,
    record,
    done,
    failure,
    request,
  };
}

export function calibrationProblems(history, day) {
  const {dueOn, lastDay, record, failure, request} = calibrationOn(history, day);
  const remedy = {add: CALIBRATION, prefill: {device: history.device.id}};
  if (failure) {
    return [{reason: 'calibrationFailed', since: failure.day, record: failure, remedy}];
  }
  if (dueOn < day) {
    return [{reason: 'calibrationOverdue', since: dueOn, record: dueOn === request?.day ? request : record, remedy}];
  }
  if (request) {
    return [{reason: 'calibrationAwaited', since: request.day, record: request, remedy}];
  }
  return dueOn && !lastDay ? [{reason: 'neverCalibrated', record, remedy, excused: true}] : [];
}

/** A failed verification or intermediate check stands until one of its kind passes, or a calibration does. */
export function checkProblems({device, calibrations, checks}, day) {
  const calibrated = lastPass(calibrations, day);
  return Object.keys(CHECKS).flatMap((reason, index) => {
    const log = checks[index];
    const failure =
      openFailure(log, day) &&
      openFailure(
        log.filter((check) => !calibrated || isAfter(check, calibrated)),
        day,
      );
    return failure
      ? {reason, since: failure.day, record: failure, remedy: {add: failure.type, prefill: {device: device.id}}}
      : [];
  });
}
