import {EVENT_TYPES} from '../equipment/DeviceEvents';
import {CALIBRATION} from '../equipment/standing/Calibration';
import {PERFORMED} from '../equipment/standing/Maintenance';
import {PANEL, PANEL_RUN} from '../qc/panels/Panels';
import {RESULT} from '../qc/Results';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {ROUTINE_CHECK} from '../safety/RoutineChecks';
import {isWorkingDay} from '../schedules/Calendar';
import {reachOf} from '../signOffs/Grounds';
import {addDays, earliest} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts, shorten} from '../utilities/Text';
import {
  calibrationsMissed,
  checksMissed,
  deviceRunsMissed,
  deviceWorkMissed,
  levelRunsMissed,
  panelRunsMissed,
  planWorkMissed,
  readingsMissed,
  withEvents,
} from './MissedUnder';

// An end, an outage, closed days or an interval can honestly be entered late, and the days behind it are then not missed.
// So that none goes unseen, a change that takes away missed days leaves a record, which Inspection lists.

const ownSchedule = (of, recordType, readMissed) => ({
  of,
  recordType,
  readMissed,
  watches: ['closedDays', 'due', 'cycleDays', 'frequency', 'firstDue', 'slots', 'controls'],
});
const deviceInterval = (recordType, readMissed, watches) => ({of: 'equipment', recordType, readMissed, watches});

const STARTS = ['receivedOn', 'inServiceOn'];

const SCHEDULES = [
  ownSchedule('env_limit', 'environment', readingsMissed),
  ownSchedule('qc_series', RESULT, levelRunsMissed),
  ownSchedule(PANEL, PANEL_RUN, panelRunsMissed),
  ownSchedule('checklist', ROUTINE_CHECK, checksMissed),
  ownSchedule('maintenance.plan', PERFORMED, planWorkMissed),
  deviceInterval(PERFORMED, deviceWorkMissed, ['maintIntervalDays', 'lastMaintDate', ...STARTS]),
  deviceInterval(CALIBRATION, calibrationsMissed, ['calibIntervalDays', 'lastCalibDate', ...STARTS]),
  deviceInterval(RESULT, deviceRunsMissed, ['qcCycleDays', 'isPoct']),
];

const LONGEST_NAME = 160;

function changeOn(source, day) {
  if (source.type === 'equipment') {
    return STARTS.some((key) => day < source.values[key]) ? 'started' : 'interval';
  }
  if (isWorkingDay(source, [], day)) {
    return 'interval';
  }
  return source.values.endedOn <= day ? 'ended' : day < source.day ? 'started' : 'closed';
}

const isMaster = ({type, values}) => typeOf(type).shared && values.group;

/** What is deleted on the day it was entered was a slip, and nobody has missed a day of it. */
const lateEdits = (scope, {watches}, changes) =>
  changes
    .filter(({before, after}) => before && !isMaster(after ?? before) && (after || before.createdDay < scope.today))
    .map((change) => ({...change, ...reachOf({watches}, change), change: change.after ? undefined : 'deleted'}))
    .filter(({from}) => from < scope.today);

/** An outage that is entered late is a change to its device. One imported from before that was set up is its history. */
async function lateOutages(scope, schedule, changes) {
  const late = changes
    .map((change) => ({...change, ...reachOf({among: 'device', watches: ['takenOutOfService']}, change)}))
    .filter(({from}) => from < scope.today);
  const byDevice = groupBy(
    late.flatMap((change) => change.things.map((id) => ({...change, id}))),
    ({id}) => id,
  );
  return (await scope.records.getMany([...byDevice.keys()], {withoutLinks: true})).flatMap((device) => {
    const isHistory = ({before, after, from}) =>
      !(before && after) && (after ?? before).batchId && from < device.createdDay;
    const own = byDevice.get(device.id).filter((change) => !isHistory(change));
    const [before, after] = ['before', 'after'].map((side) => withEvents(device, own, side));
    return own.length > 0
      ? {before, after, from: earliest(...distinct(own.map(({from}) => from))), change: 'outage'}
      : [];
  });
}

async function noteLateChanges(scope, {recordType, readMissed}, late) {
  if (late.length === 0) {
    return;
  }
  const period = {from: earliest(...distinct(late.map(({from}) => from))), to: addDays(scope.today, -1)};
  const missedUnder = (side) =>
    readMissed(
      scope,
      late.map((change) => change[side] ?? change.before),
      period,
    );
  const [were, are] = [await missedUnder('before'), await missedUnder('after')];
  const notes = late.flatMap(({before, after, change}, index) => {
    const source = after ?? before;
    const keyOf = ({day, part}) => `${day} ${part}`;
    const stillMissed = new Set(after ? are[index].map(keyOf) : []);
    const days = were[index]
      .filter((one) => !stillMissed.has(keyOf(one)))
      .map(({day}) => day)
      .sort();
    const cycleName = shorten(
      joinParts(...distinct([source.links.device, source].filter(Boolean).map((one) => nameOf(one)))),
      LONGEST_NAME,
    );
    return days.length > 0
      ? {recordType, cycleName, change: change ?? changeOn(after, days[0]), from: days[0], to: days.at(-1)}
      : [];
  });
  await scope.addMany('late_change', notes);
}

function refuse() {
  throw new RuleError('gaps.lateChangeKept');
}

const noting = (lateAmong, schedule, of = schedule.of) => ({
  for: of,
  afterWrite: async (scope, changes) => noteLateChanges(scope, schedule, await lateAmong(scope, schedule, changes)),
});

export const lateChangeRules = [
  ...SCHEDULES.map((schedule) => noting(lateEdits, schedule)),
  ...SCHEDULES.filter(({of}) => of === 'equipment').map((schedule) => noting(lateOutages, schedule, EVENT_TYPES)),
  {for: 'late_change', guardEdit: refuse, guardRemove: refuse},
];
