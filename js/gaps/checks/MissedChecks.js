import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf} from '../../records/definitions/Describe';
import {CHECKLIST, readRoutines, ROUTINE_CHECK, wasCheckMissed} from '../../safety/RoutineChecks';
import {gapsByMonth, sheetOfDay} from '../PastGap';

export async function missedChecks(scope, {period, daysSince, explained}) {
  const checklists = await scope.records.find({of: CHECKLIST, notOver: {endedOn: period.from}, oldestFirst: true});
  return (await readRoutines(scope, checklists, period)).flatMap((routine) => {
    const record = routine.checklist;
    const isExplained = (day) =>
      explained.isReviewed({log: 'routine_check', day, of: record}) || explained.isRaised(record.id, day);
    const days = daysSince(record.day).filter((day) => wasCheckMissed(routine, day) && !isExplained(day));
    return gapsByMonth(scope, days, (month, count) => ({
      clause: (record.values.clauseRefs ?? typeOf(ROUTINE_CHECK).clauseRefs)[0],
      title: t('checklists.routines.missed', {count}),
      about: nameOf(record),
      record,
      source: 'environment',
      review: sheetOfDay('routine_check', month, record.id),
    }));
  });
}
