import {PERFORMED} from '../equipment/standing/Maintenance';
import {PANEL, PANEL_RUN} from '../qc/panels/Panels';
import {RESULT} from '../qc/Results';
import {nameOf} from '../records/definitions/Describe';
import {valuesOn} from '../records/history/EffectiveDated';
import {isSame} from '../records/writing/Changes';
import {ROUTINE_CHECK} from '../safety/RoutineChecks';
import {isWorkingDay} from '../schedules/Calendar';
import {readCycle} from '../schedules/CycleChanges';
import {reachOf} from '../signOffs/Grounds';
import {LIST} from '../store/Sql';
import {addDays, daysOf, earliest} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts, shorten} from '../utilities/Text';

// An end date, closed days or an interval can honestly be entered late, and the days behind them are then not missed.
// So that none goes unseen, a change that reaches over days with no entry leaves a record, which Inspection lists.

const ownSchedule = (of, recordType) => ({
  of,
  recordType,
  keys: ['due', 'cycleDays', 'frequency', 'firstDue', 'slots'],
});
const deviceInterval = (key, recordType) => ({of: 'equipment', recordType, keys: [key]});

const SCHEDULES = [
  ownSchedule('env_limit', 'environment'),
  ownSchedule('qc_series', RESULT),
  ownSchedule(PANEL, PANEL_RUN),
  ownSchedule('checklist', ROUTINE_CHECK),
  ownSchedule('maintenance.plan', PERFORMED),
  deviceInterval('maintIntervalDays', PERFORMED),
  deviceInterval('calibIntervalDays', 'calibration.calibration'),
  deviceInterval('qcCycleDays', RESULT),
];

const LONGEST_NAME = 160;

function changeOn({of, keys}, {before, after}, day) {
  if (after.values.endedOn <= day) {
    return 'ended';
  }
  if (of !== 'equipment' && !isWorkingDay(after, [], day)) {
    return day < after.day ? 'started' : 'closed';
  }
  const [was, is] = [before, after].map((source) => ({firstDue: before.day, ...valuesOn(source, day)}));
  const isStricter = (key) => !was[key] || (is[key] && Number(is[key]) < Number(was[key]));
  return keys.some((key) => !isSame(was[key], is[key]) && !isStricter(key)) && 'interval';
}

/** Gives `(source, day) => boolean`: whether it has all its entries for a day, from this one on. */
async function readEntered({sql}, type, sources, from) {
  const rows = await sql(
    `SELECT target_id || day AS place, count(DISTINCT data ->> 'slot') AS slots
    FROM link CROSS JOIN record USING (seq, type, occurred_at)
    WHERE target_id IN ${LIST} AND type = ? AND occurred_at >= ? AND deleted_at IS NULL GROUP BY 1`,
    [JSON.stringify(sources.map(({id}) => id)), type, addDays(from, -1)],
  );
  const slots = new Map(rows.map((row) => [row.place, row.slots]));
  return (source, day) => slots.get(source.id + day) >= (valuesOn(source, day).slots?.length ?? 0);
}

/** Gives `(series, day) => boolean`: whether another lot of its control was in use, and so owed that day's run. */
async function readOtherLots({records}, sources, from) {
  const subject = sources.flatMap((source) => (source.type === 'qc_series' ? source.subject : []));
  const filter = {of: 'qc_series', subject, notOver: {endedOn: from}, withoutLinks: true};
  const lots = groupBy(subject.length > 0 ? await records.find(filter) : [], (lot) => lot.subject);
  return (source, day) =>
    lots.get(source.subject)?.some((lot) => lot.id !== source.id && lot.values.cycleDays && isWorkingDay(lot, [], day));
}

async function noteLateChanges(scope, schedule, changes) {
  const {recordType, keys} = schedule;
  const late = changes
    .filter(({before, after}) => before && after && !after.values.group && before.values.due !== 'when_used')
    .map((change) => ({...change, ...reachOf({watches: ['closedDays', ...keys]}, change)}))
    .filter(({from}) => from < scope.today);
  if (late.length === 0) {
    return;
  }
  const [sources, first] = [late.map(({after}) => after), earliest(...late.map(({from}) => from))];
  const {pausesOf} = await readCycle(scope, recordType);
  const isEntered = await readEntered(scope, recordType, sources, first);
  const hasOtherLot = await readOtherLots(scope, sources, first);
  const notes = late.flatMap((change) => {
    const {before, after, from} = change;
    const pauses = pausesOf(before.type === 'maintenance.plan' ? before.values.device : before.id);
    const days = daysOf({from, to: addDays(scope.today, -1)}).filter(
      (day) =>
        isWorkingDay(before, pauses, day) &&
        changeOn(schedule, change, day) &&
        !isEntered(before, day) &&
        !hasOtherLot(after, day),
    );
    const cycleName = shorten(
      joinParts(...distinct([after.links.device, after].filter(Boolean).map((one) => nameOf(one)))),
      LONGEST_NAME,
    );
    return days.length > 0
      ? {recordType, cycleName, change: changeOn(schedule, change, days[0]), from: days[0], to: days.at(-1)}
      : [];
  });
  await scope.addMany('late_change', notes);
}

function refuse() {
  throw new RuleError('gaps.lateChangeKept');
}

export const lateChangeRules = [
  ...SCHEDULES.map((one) => ({for: one.of, afterWrite: (scope, changes) => noteLateChanges(scope, one, changes)})),
  {for: 'late_change', guardEdit: refuse, guardRemove: refuse},
];
