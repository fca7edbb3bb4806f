import {calibrationOn, calibrationProblems, checkProblems} from '../../equipment/standing/Calibration';
import {deviceProblems, isGone, returnQcProblems, serviceProblems} from '../../equipment/standing/DeviceStanding';
import {routineProblems, routinesOn} from '../../equipment/standing/Maintenance';
import {formatDay, formatTime} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {besideName, chipOf, nameOf, nounOf} from '../../records/definitions/Describe';
import {armsOf} from '../../records/reading/RecordQueries';
import {covers} from '../../schedules/Calendar';
import {onlyDay, problemChip, problemDate} from '../../standing/Problems';
import {recallProblems} from '../../standing/Recalls';
import {earliest} from '../../utilities/Dates';
import {joinParts} from '../../utilities/Text';
import {chip, lineOf, missing, problemLine} from '../Lines';

// A device that was typed in later, with no date and no record from that time, cannot be said to have been in use.
function isUnrecorded(history, day) {
  const {device, events, controls} = history;
  const known = [
    device.day,
    device.values.receivedOn,
    device.values.inServiceOn,
    events[0]?.day,
    calibrationOn(history, day).lastDay,
  ];
  return !(earliest(...known, ...[...controls, ...history.routines].map(({log}) => log[0]?.day)) <= day);
}

function statusLine(history, day) {
  const {device} = history;
  const line = (note, own) => lineOf(device, [besideName(device, 'assetNo'), note], own);
  const [idle] = serviceProblems(history, day);
  if (idle) {
    return line(problemDate(idle), {chip: problemChip(idle), problem: idle.reason});
  }
  if (deviceProblems(history, day).length > 0) {
    return line(t('standing.title'), {chip: chip('problem', 'inUse')});
  }
  return line(null, {chip: isUnrecorded(history, day) ? chip('neutral', 'unrecorded') : chip('done', 'inUse')});
}

/** The last time that something was done, and whether that still held on the day. */
function upkeepLine(title, {record, lastDay, dueOn}, [problem], fitChip) {
  const words = problem?.reason === 'calibrationFailed' ? 'verticalAudit.lastPassed' : 'verticalAudit.lastDone';
  const last = lastDay ? t(words, {day: formatDay(lastDay)}) : t('verticalAudit.neverDone');
  const detail = joinParts(last, dueOn && t('verticalAudit.due', {day: formatDay(dueOn)}));
  return problem ? problemLine(problem, last) : {title, detail, record, chip: fitChip};
}

function calibrationLine(history, day) {
  const calibration = calibrationOn(history, day);
  const title = t('verticalAudit.calibration');
  return calibration.dueOn || calibration.lastDay
    ? upkeepLine(title, calibration, calibrationProblems(history, day), chip('done', 'inDate'))
    : lineOf(history.device, [t('verticalAudit.noInterval')], {title, chip: chip('neutral', 'notNeeded')});
}

function routineChip({dueOn, lastDay, waits}, day) {
  if (dueOn === day) {
    return chip('todo', 'due');
  }
  if (waits.some((pause) => covers(pause, day))) {
    return chip('neutral', 'waiting');
  }
  return lastDay ? chip('done', 'inDate') : chip('neutral', 'notYetDue');
}

function maintenanceLines(history, day) {
  const lines = routinesOn(history, day).map((routine) =>
    upkeepLine(routine.name, routine, routineProblems(history.device, routine, day), routineChip(routine, day)),
  );
  const unplanned = {title: t('verticalAudit.maintenance'), chip: chip('neutral', 'notPlanned')};
  return lines.length > 0 ? lines : [lineOf(history.device, [t('verticalAudit.noPlan')], unplanned)];
}

// What became of a fault afterwards says nothing about that day.
const eventLine = (record) =>
  lineOf(record, [formatTime(record.occurredAt)], {
    title: nounOf(record),
    chip: record.values.outcome ? chipOf(record) : chip('neutral', 'thatDay'),
  });

function linesOfDevice(history, events, day) {
  const status = statusLine(history, day);
  const happened = events.filter(({values}) => values.device === history.device.id).map(eventLine);
  if (isGone(status.problem)) {
    return [status, ...happened];
  }
  const others = [checkProblems, recallProblems, returnQcProblems].flatMap((rule) => rule(history, day));
  return [
    status,
    ...happened,
    calibrationLine(history, day),
    ...others.map((problem) => problemLine(problem)),
    ...maintenanceLines(history, day),
  ];
}

export async function equipment({records}, {devices, day}) {
  if (devices.length === 0) {
    return [missing('deviceLink')];
  }
  // A check that failed and was put right within the day leaves the day's standing as it was, but an assessor asks.
  const arms = [
    ...armsOf({of: 'equipment_event'}),
    ...armsOf({of: 'calibration'}).map((arm) => ({...arm, where: {outcome: 'fail'}})),
  ];
  const events = await records.find({
    arms,
    subject: devices.map(({device}) => device.id),
    period: onlyDay(day),
    oldestFirst: true,
  });
  return devices.flatMap((history) => {
    const standing = deviceProblems(history, day).map(({record}) => record.id);
    const [status, ...lines] = linesOfDevice(
      history,
      events.filter(({id}) => !standing.includes(id)),
      day,
    );
    const owner = devices.length > 1 && nameOf(history.device);
    return [status, ...lines.map((line) => ({...line, detail: joinParts(owner, line.detail)}))];
  });
}
