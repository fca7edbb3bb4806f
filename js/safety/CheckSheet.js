import {itemTasksOf} from '../checklists/History';
import {daysException, entryException, isAtLeastMonthly, lateException} from '../monthEnd/Kinds';
import {readGridMaker} from '../monthEnd/TaskGrid';
import {covers, isClosedOrPaused} from '../schedules/Calendar';
import {daysOf} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {CHECKLIST, readRoutines, ROUTINE_CHECK, wasCheckMissed} from './RoutineChecks';

function itemLogOf(routine) {
  const {checklist, pauses} = routine;
  const life = {from: checklist.day, resumesOn: checklist.values.endedOn};
  return {
    filter: {of: ROUTINE_CHECK, subject: checklist.id},
    markOn: (day) =>
      wasCheckMissed(routine, day)
        ? 'missed'
        : covers(life, day) && isClosedOrPaused(checklist, pauses, day) && 'closed',
  };
}

export const checkLogs = async (scope, checklist, period) =>
  (await readRoutines(scope, [checklist], period)).map(itemLogOf);

async function read(scope, sheets, period) {
  const checklists = sheets.map(({thing}) => thing);
  const filter = {
    of: ROUTINE_CHECK,
    subject: checklists.map(({id}) => id),
    period,
    withoutLinks: true,
    oldestFirst: true,
  };
  const entriesOf = groupBy(await scope.records.find(filter), ({subject}) => subject);
  const gridOf = await readGridMaker(scope);

  return (await readRoutines(scope, checklists, period)).map((routine) => {
    const entries = entriesOf.get(routine.checklist.id) ?? [];
    const flawed = entries.filter(({values}) => values.unexpected);
    const missed = daysOf(period).filter((day) => wasCheckMissed(routine, day));
    return (
      entries.length + missed.length > 0 && {
        figures: {done: entries.length, unexpected: flawed.length, missed: missed.length},
        exceptions: [
          ...flawed.map((entry) => entryException('unexpected', entry, {name: entry.values.unexpected})),
          ...daysException('missedCheck', missed),
          ...lateException(routine.log.filter(({day}) => day >= period.from)),
        ],
        grid: gridOf(itemTasksOf(itemLogOf(routine), entries, scope.today), period),
      }
    );
  });
}

export const checkSheet = {
  log: 'routine_check',
  icon: 'clipboard-check-outline',
  of: CHECKLIST,
  logs: ROUTINE_CHECK,
  source: 'environment',
  read,
  owedBy: {[CHECKLIST]: isAtLeastMonthly},
};
