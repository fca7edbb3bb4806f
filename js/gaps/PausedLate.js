import {SHEET} from '../monthEnd/Kinds';
import {linkItems} from '../schedules/Items';
import {selectPlanned} from '../schedules/ScheduleQueries';
import {addMonths, dayOf, earliest, latest, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';

// A pause takes an overdue review off the Workbench, but does not answer for it. So the gap finder plans the paused
// cycles again, with only what was paused in time. As a missed day does, a late pause drops out of later periods.

const without = (spans, cut) =>
  spans
    .flatMap(({from, resumesOn}) => [
      {from, resumesOn: earliest(resumesOn, cut.from)},
      {from: latest(from, cut.resumesOn), resumesOn},
    ])
    .filter(({from, resumesOn}) => !(resumesOn <= from));

const partsInTime = (period) => (pause, isMonthly) => {
  const isRecent = ({decidedOn}) => !(decidedOn < period.from);
  // A month is reviewed during the next, and can be paused until that is over.
  const reachOf = ({decidedOn}) => (isMonthly ? addMonths(startOfMonth(decidedOn), -1) : decidedOn);
  return (pause.addedLate ?? [])
    .map((late) => ({...pause, ...late}))
    .filter((late) => isRecent(late) && late.from < reachOf(late))
    .map((late) => ({from: late.from, resumesOn: earliest(late.resumesOn, reachOf(late))}))
    .reduce(without, [isRecent(pause) ? {from: pause.from, resumesOn: pause.resumesOn} : pause]);
};

/** The items of these cycles and of month end, where they were paused in a period, that no timely pause puts off. */
export async function overdueDespitePauses(scope, types, period) {
  const pauses = (await scope.records.find({of: 'cycle.pause', subject: [...types, SHEET], withoutLinks: true}))
    .filter(({createdDay, updatedAt}) => !((updatedAt ? dayOf(updatedAt) : createdDay) < period.from))
    .map(({values}) => values);
  if (pauses.length === 0) {
    return [];
  }
  const isPaused = ({type, sourceId}) =>
    pauses.some(({recordType, source = sourceId}) => recordType === type && source === sourceId);
  const itemsOf = async (planner, tracks) =>
    (await planner.plan(scope, tracks, partsInTime(period)))
      .filter(({dueDate}) => dueDate < scope.today)
      .map((plan) => ({sourceId: plan.track, ...plan, task: planner.taskOf(plan)}));

  const {cycles, monthEnd} = scope.planners;
  const tracks = distinct((await selectPlanned(scope, 'cycles')).filter(isPaused).map(({sourceId}) => sourceId));
  return linkItems(scope, [
    ...(await itemsOf(cycles, tracks)),
    ...(pauses.some(({recordType}) => recordType === SHEET)
      ? await itemsOf(monthEnd, await monthEnd.everyTrack(scope))
      : []),
  ]);
}
