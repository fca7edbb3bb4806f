import {outagesOf, stoppedBy, unmetRequest} from '../../equipment/DeviceEvents';
import {RETIREMENT} from '../../equipment/Status';
import {valueOn} from '../../records/history/EffectiveDated';
import {begunBy, firstOpenDay, isOwed} from '../../schedules/Calendar';
import {lastEntry, openFailure, openFailures} from '../../standing/Logs';
import {problemTitle} from '../../standing/Problems';
import {addDays, earliest, latest} from '../../utilities/Dates';
import {QUALITATIVE} from './QualitativeControls';

/*
 * A control is one level of one analyte on one device, on whatever lot; one qualitative control; or one of a panel's:
 * `{key, type, name, device, events, log, pausesOf, lotsOn(day), lotOf(result), entryFor(lots)}`. A lot is a QC series,
 * or stands in for one: `{id, day, values}`. While a panel is due on each new reagent lot, its controls' `newLotsOn(day)`
 * gives the days on which the lots that they have yet to try were opened.
 * `raisedOn(result)` is the day on which a nonconformity was first raised on a result that failed.
 */

export const runEntry = (seriesIds) => ({route: 'QcRun', params: {seriesIds}});

/** On a POCT device, no control goes longer than the device's own interval. */
function cycleDaysOf(lot, device, day) {
  const ofDevice = device && valueOn(device, 'isPoct', day) && valueOn(device, 'qcCycleDays', day);
  const cycles = [valueOn(lot, 'cycleDays', day), ofDevice].filter(Boolean);
  return cycles.length > 0 ? Math.min(...cycles) : undefined;
}

// A new lot carries on from the one before it, so starting one clears nothing that is overdue.
function inUseSince({lotsOn}, lot) {
  const [earlier] = lotsOn(addDays(lot.day, -1));
  return earlier?.day < lot.day ? inUseSince({lotsOn}, earlier) : lot.day;
}

/** `{lot, cycleDays, fallsDue, next, dueOn, request, waits}` for each lot in use on a day. `request` is a return to service's. */
export function runsOn(control, day) {
  const {type, device, events, log} = control;
  const last = lastEntry(log, day);
  // No result can be entered during an outage, so it also puts off what was overdue.
  const outages = outagesOf(events).map((outage) => ({...outage, decidedOn: outage.from}));
  return (stoppedBy(events, day)?.type === RETIREMENT ? [] : control.lotsOn(day)).map((lot) => {
    const cycleDays = cycleDaysOf(lot, device, day);
    const next = cycleDays && last && addDays(last.day, cycleDays);
    const waits = begunBy([...control.pausesOf(lot.id), ...outages], day);
    const byCycle = cycleDays && latest(next, !(next >= lot.day) && inUseSince(control, lot));
    const newLots = control.newLotsOn?.(day);
    const dueOn = firstOpenDay(newLots ? earliest(byCycle, ...newLots) : byCycle, waits, lot);
    const ownEvents = last ? events : events.filter((event) => event.day >= lot.day);
    const request = type === QUALITATIVE ? undefined : unmetRequest(ownEvents, 'needsQc', last ?? lot, day);
    return {lot, cycleDays, fallsDue: Boolean(cycleDays || newLots), next, dueOn, request, waits};
  });
}

/** The expired lot that a day's results were run on, unless one that was in date passed beside it. */
export function expiredLotOn({log, lotOf}, day) {
  const last = lastEntry(log, day);
  const isExpired = (result) => lotOf(result).values.lotExpiry < day;
  const isSound = (result) => result.day === day && result.passed && !isExpired(result);
  return last?.day === day && isExpired(last) && !log.some(isSound) ? lotOf(last) : undefined;
}

/** Taking a control out of use clears no failure. It can no longer pass, so a nonconformity has to answer for it. */
function problemsOutOfUse({name, log, events, existsOn, raisedOn}, day) {
  const [record, failure] = [openFailures(log, day).at(-1), openFailure(log, day)];
  const stop = failure && stoppedBy(events, day);
  if (!failure || !existsOn(day) || raisedOn(record) <= day || stop?.type === RETIREMENT) {
    return [];
  }
  const problem = {name, record, reason: 'controlDropped', since: failure.day, excused: Boolean(stop)};
  const prefill = {sourceRecord: record.id, source: 'iqc', description: problemTitle(problem)};
  return [{...problem, remedy: {add: 'nonconformity', prefill}}];
}

export const isControlFailure = ({reason}) => reason === 'controlFailed' || reason === 'controlDropped';

/** Why a control was not fit on a day. */
export function controlProblems(control, day) {
  const runs = runsOn(control, day);
  if (runs.length === 0) {
    return problemsOutOfUse(control, day);
  }
  const [last, failure] = [lastEntry(control.log, day), openFailure(control.log, day)];
  const about = {
    name: control.name,
    record: last ?? runs[0].lot,
    remedy: control.entryFor(runs.map(({lot}) => lot)),
    excused: Boolean(stoppedBy(control.events, day)),
  };
  const dueOn = earliest(...runs.map((run) => run.dueOn));
  if (failure) {
    return [{...about, reason: 'controlFailed', since: failure.day}];
  }
  if (dueOn < day) {
    return [{...about, reason: 'controlOverdue', since: dueOn}];
  }
  if (!last) {
    return runs.some((run) => run.cycleDays) ? [{...about, reason: 'controlNeverRun', excused: true}] : [];
  }
  const expired = expiredLotOn(control, last.day);
  if (expired) {
    const isReplaced = runs.some(({lot}) => lot.id !== expired.id);
    const remedy = isReplaced ? about.remedy : {route: 'QcLots', params: {deviceId: control.device?.id}};
    return [{...about, reason: 'controlExpired', since: expired.values.lotExpiry, remedy}];
  }
  // A pause or an outage excuses a missed run, but makes no old result good.
  const isStale = runs.some(({lot, next}) => firstOpenDay(next, [], lot) < day);
  return isStale ? [{...about, reason: 'controlStale', since: last.day, excused: true}] : [];
}

/** A run on the old lot does nothing for a new one. */
export const wasRunOn = (control, day) => lastEntry(control.log, day)?.day === day && !control.newLotsOn?.(day).length;

export const wasRunMissed = (control, day) =>
  !wasRunOn(control, day) && runsOn(control, day).some((run) => isOwed(run, run.lot, day));
