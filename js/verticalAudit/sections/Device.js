import {afterFrequency, afterInterval} from '../../equipment/Intervals';
import {statusAfter, statusEvent} from '../../equipment/Status';
import {formatDay, formatInstant, formatTime} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {chipOf, nameOf, nounOf, textOf} from '../../records/definitions/Describe';
import {addDays, atLocalTime, earliest, latest} from '../../utilities/Dates';
import {asItWasOn, chip, lineOf, missing} from '../Lines';

async function statusLines(scope, device, day) {
  const event = await statusEvent(scope, device.id, new Date(atLocalTime(addDays(day, 1)) - 1).toISOString());
  const status = chipOf({...device, values: {status: statusAfter(event)}});
  const since = event && t('verticalAudit.since', {day: formatInstant(event.occurredAt)});
  const events = await scope.records.find({
    of: 'equipment_event',
    linkedTo: device.id,
    period: {from: day, to: day},
    oldestFirst: true,
  });
  return [
    lineOf(device, [device.values.assetNo, since], {chip: status}),
    ...events.map((record) => lineOf(record, [formatTime(record.occurredAt)], {title: nounOf(record)})),
  ];
}

/** The last time that something was done, and whether that still held on the day. */
function upkeepLine(record, title, {lastDay, dueDay, day}) {
  const details = [
    t('verticalAudit.lastDone', {day: formatDay(lastDay)}),
    dueDay && t('verticalAudit.due', {day: formatDay(dueDay)}),
  ];
  return lineOf(record, details, {title, chip: dueDay < day ? chip('problem', 'overdue') : chip('done', 'inDate')});
}

async function calibrationLines({records}, device, day) {
  const {calibIntervalDays, lastCalibDate} = device.values;
  const calibrations = {of: 'calibration.calibration', subject: device.id, period: {to: day}};
  const last = await records.latest(calibrations);
  const pass = await records.latest({...calibrations, where: {outcome: 'pass'}});
  const title = t('verticalAudit.calibration');
  const failure = last && last.id !== pass?.id ? [lineOf(last, [formatDay(last.day)], {title})] : [];
  const lastDay = latest(pass?.day, lastCalibDate <= day && lastCalibDate);
  if (!lastDay) {
    const unneeded = lineOf(device, [t('verticalAudit.noInterval')], {title, chip: chip('neutral', 'notNeeded')});
    return [calibIntervalDays ? missing('calibration') : unneeded, ...failure];
  }
  const evidence = pass?.day === lastDay ? pass : device;
  const dueDay = earliest(afterInterval(lastDay, calibIntervalDays), evidence.values.validUntil);
  return [upkeepLine(evidence, title, {lastDay, dueDay, day}), ...failure];
}

async function maintenanceLines(scope, device, day) {
  const lastDone = ({id}) =>
    scope.records.latest({of: 'maintenance.performed', linkedTo: id, where: {outcome: 'done'}, period: {to: day}});
  const lines = [];
  for (const plan of await scope.records.find({of: 'maintenance.plan', linkedTo: device.id, period: {to: day}})) {
    const {title, frequency, firstDue, endedOn} = (await asItWasOn(scope, plan, day)).values;
    const done = await lastDone(plan);
    if (!(endedOn < day) && (done || !(firstDue > day))) {
      const days = done && {lastDay: done.day, dueDay: afterFrequency(done.day, frequency), day};
      lines.push(done ? upkeepLine(done, title, days) : missing('plan', {name: textOf(plan, 'title')}));
    }
  }
  if (lines.length > 0) {
    return lines;
  }
  const {maintIntervalDays, lastMaintDate} = device.values;
  const done = await lastDone(device);
  const lastDay = latest(done?.day, lastMaintDate <= day && lastMaintDate);
  if (!lastDay) {
    return [missing('maintenance', {name: nameOf(device)})];
  }
  const days = {lastDay, dueDay: afterInterval(lastDay, maintIntervalDays), day};
  return [upkeepLine(done?.day === lastDay ? done : device, t('verticalAudit.maintenance'), days)];
}

export async function equipment(scope, {test, day}) {
  if (!test.links.device) {
    return [missing('deviceLink')];
  }
  const device = await asItWasOn(scope, test.links.device, day);
  const parts = [statusLines, calibrationLines, maintenanceLines].map((linesOf) => linesOf(scope, device, day));
  return (await Promise.all(parts)).flat();
}
