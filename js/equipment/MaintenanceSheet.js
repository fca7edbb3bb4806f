import {t} from '../locale/Locale';
import {daysException, entryException, isAtLeastMonthly, lateException, pointerTo} from '../monthEnd/Kinds';
import {readGridMaker} from '../monthEnd/TaskGrid';
import {subjectOf} from '../records/definitions/Values';
import {valuesOn} from '../records/history/EffectiveDated';
import {isClosedOrPaused} from '../schedules/Calendar';
import {daysOf} from '../utilities/Dates';
import {groupBy, sum} from '../utilities/Lists';
import {stepRowsOf} from './PlanSteps';
import {readDevices, serviceProblems} from './standing/DeviceStanding';
import {missedDaysOf, usedUnfitSpans} from './standing/Lapses';
import {PERFORMED, routinesOn} from './standing/Maintenance';

const daysFrom = (days) => (start) => days.filter((day) => day >= start);

const isOut = (history, day) => serviceProblems(history, day)[0]?.reason === 'outOfService';

/** One of a device's routines as a task of the grid, with its `entries` and `missed` days. */
function taskOf(history, routine, days) {
  const {source, log} = routine;
  const entries = log.filter(({day}) => day >= days[0]);
  const byDay = groupBy(entries, ({day}) => day);
  const missed = missedDaysOf(history, routine, daysFrom(days));

  function on(day) {
    const entry = byDay.get(day)?.find(({passed}) => !passed) ?? byDay.get(day)?.at(-1);
    if (entry) {
      return {mark: entry.passed ? 'done' : 'problem', entry};
    }
    if (missed.includes(day)) {
      return {mark: 'missed'};
    }
    const mark = isOut(history, day) ? 'outage' : isClosedOrPaused(source, history.pauses, day) && 'closed';
    return mark && routinesOn({...history, routines: [routine]}, day).length > 0 ? {mark} : undefined;
  }

  const name = source === history.device ? t('schedules.tasks.maintenance') : valuesOn(source, days.at(-1)).title;
  return {name, entries, missed, on};
}

/** A plan's steps, for its results by day. */
export async function planLogs(scope, plan, period) {
  const [history] = await readDevices(scope, [plan.links.device], period);
  const routine = history.routines.find(({source}) => source.id === plan.id);
  const task = routine && taskOf(history, routine, daysOf(period));
  return [
    {
      filter: {of: PERFORMED, subject: subjectOf(PERFORMED, {device: plan.values.device, plan: plan.id})},
      markOn: (day) => task?.on(day)?.mark,
      rowsOf: ({values}) => stepRowsOf(values),
    },
  ];
}

const unfitException = ({reason, days, record}) => ({
  reason: 'unfit',
  problem: reason,
  days,
  record: pointerTo(record),
});

const daysUnfit = (spans) => sum(spans.map(({days}) => days.length));

/** Certificates often come late, so late calibrations and checks count only if they take away unfit days. */
function lateExcuses(history, days, unfit) {
  const logs = [history.calibrations, ...history.checks];
  const late = logs.flat().filter((entry) => entry.day >= days[0] && entry.passed && (entry.isLate || entry.wasMoved));
  const [calibrations, ...checks] = logs.map((log) => log.filter((entry) => !late.includes(entry)));
  const without = late.length > 0 ? usedUnfitSpans({...history, calibrations, checks}, daysFrom(days)) : unfit;
  return daysUnfit(without) > daysUnfit(unfit) ? late : [];
}

async function read(scope, sheets, period) {
  const histories = await readDevices(
    scope,
    sheets.flatMap(({covered}) => covered),
    period,
  );
  const days = daysOf(period);
  const gridOf = await readGridMaker(scope);
  const flawed = await scope.records.find({
    of: PERFORMED,
    state: ['partly_done', 'problem_found'],
    period,
    withoutLinks: true,
    oldestFirst: true,
  });
  const failed = groupBy(
    await scope.records.find({of: 'calibration', state: 'fail', period, withoutLinks: true, oldestFirst: true}),
    ({values}) => values.device,
  );

  function contentsOf(history) {
    const tasks = history.routines.map((routine) => taskOf(history, routine, days));
    const grid = gridOf(tasks, period);
    const unfit = usedUnfitSpans(history, daysFrom(days));
    const exceptions = [
      ...unfit.map(unfitException),
      ...(failed.get(history.device.id) ?? []).map((entry) => entryException('failedCalibration', entry)),
      ...tasks.flatMap(({name, entries, missed}) => [
        ...flawed
          .filter(({id}) => entries.some((entry) => entry.id === id))
          .map((entry) => entryException(entry.values.outcome, entry, {name})),
        ...daysException('missedMaintenance', missed, {name}),
      ]),
      ...lateException([...tasks.flatMap(({entries}) => entries), ...lateExcuses(history, days, unfit)]),
    ];
    const figures = {
      done: sum(tasks.map(({entries}) => entries.filter(({passed}) => passed).length)),
      missed: sum(tasks.map(({missed}) => missed.length)),
      daysOut: days.filter((day) => isOut(history, day)).length,
    };
    return (exceptions.length > 0 || grid.rows.some(({cells}) => cells.some(Boolean))) && {figures, exceptions, grid};
  }

  const contents = new Map(histories.map((history) => [history.device.id, contentsOf(history)]));
  return sheets.map(({thing}) => contents.get(thing?.id));
}

/** A device with rarer maintenance has a sheet only in a month with something to show. */
export const maintenanceSheet = {
  log: 'maintenance',
  icon: 'wrench-outline',
  of: 'equipment',
  logs: PERFORMED,
  source: 'equipment',
  read,
  owedBy: {'maintenance.plan': isAtLeastMonthly},
};
