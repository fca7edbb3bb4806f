import {answersOf, AS_EXPECTED, checkComplete, UNEXPECTED, withOutcome} from '../checklists/Answers';
import {itemRules, refusal} from '../checklists/Items';
import {afterFrequency} from '../equipment/standing/Intervals';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {areUnchanged} from '../records/definitions/Values';
import {valuesOn} from '../records/history/EffectiveDated';
import {begunBy, firstOpenDay, isOwed} from '../schedules/Calendar';
import {readCycle} from '../schedules/CycleChanges';
import {pauseTimeOutOfUse} from '../schedules/Resuming';
import {everyId, ownId} from '../schedules/Tracks';
import {liveTogether} from '../standing/LiveTogether';
import {lastEntry, readLogs} from '../standing/Logs';
import {LAST_DAY, onlyDay} from '../standing/Problems';
import {latest} from '../utilities/Dates';

export const CHECKLIST = 'checklist';
export const ROUTINE_CHECK = 'safety.routine_check';

/** `{checklist, log, pauses}` for each checklist, to answer for any day of a period. */
export async function readRoutines(scope, checklists, period) {
  if (checklists.length === 0) {
    return [];
  }
  const logOf = await readLogs(scope, {type: ROUTINE_CHECK, pass: AS_EXPECTED}, checklists.map(ownId), period);
  const {pausesOf} = await readCycle(scope, ROUTINE_CHECK);
  return checklists.map((checklist) => ({checklist, log: logOf(checklist.id), pauses: pausesOf(checklist.id)}));
}

/** `{dueOn, waits}` at the end of a day. A check that found something wrong was still made. */
function routineOn({checklist, log, pauses}, day) {
  const [last, waits] = [lastEntry(log, day), begunBy(pauses, day)];
  const next = latest(checklist.day, last && afterFrequency(last.day, valuesOn(checklist, day).frequency));
  return {waits, dueOn: checklist.values.endedOn <= day ? undefined : firstOpenDay(next, waits, checklist)};
}

export const wasCheckMissed = (routine, day) => isOwed(routineOn(routine, day), routine.checklist, day);

const task = {
  title: () => translateDefinition(typeOf(ROUTINE_CHECK).noun),
  names: ({record}) => [nameOf(record)],
  card: ([
    {
      record: {values},
    },
  ]) => ({title: values.name, subtitle: values.area ?? task.title()}),
  entry: ([{record}]) => ({add: ROUTINE_CHECK, prefill: {checklist: record.id}}),
  morningRank: 3,
  failedState: UNEXPECTED,
};

export const routineChecks = {
  taskOf: () => task,
  cycles: [ROUTINE_CHECK],
  tracksOf: {[CHECKLIST]: ownId, [ROUTINE_CHECK]: ({values}) => values.checklist},
  everyTrack: (scope) => everyId(scope, {of: CHECKLIST, inUse: true}),

  async plan(scope, ids) {
    const inUse = (await scope.records.getMany(ids, {withoutLinks: true})).filter(({values}) => !values.endedOn);
    return (await readRoutines(scope, inUse, onlyDay(LAST_DAY))).map((routine) => {
      const {checklist: record, log} = routine;
      const {dueOn, waits} = routineOn(routine, LAST_DAY);
      const daily = record.values.frequency === 'daily' && {pauses: waits, source: record};
      return {
        track: record.id,
        sourceType: 'routine_check',
        type: ROUTINE_CHECK,
        record,
        dueDate: dueOn,
        done: log.at(-1),
        daily,
      };
    });
  },
};

function judgeCheck(scope, record, previous) {
  const {items, clauseRefs} = record.links.checklist ? valuesOn(record.links.checklist, record.day) : {};
  return {
    ...withOutcome(answersOf(record, previous, [CHECKLIST], items)),
    ...(!areUnchanged([CHECKLIST], record, previous) && {clauseRefs}),
  };
}

const refuseEnded = (scope, record, previous) =>
  record.links.checklist?.values.endedOn < record.day && !areUnchanged([CHECKLIST], record, previous)
    ? {checklist: refusal('ended')}
    : {};

const liveValuesOfEach = async (scope, checklists) =>
  (await readRoutines(scope, checklists, onlyDay(scope.today))).map((routine) => ({
    overdue: routineOn(routine, scope.today).dueOn < scope.today,
  }));

export const routineRules = [
  {for: CHECKLIST, ...itemRules, live: liveTogether(liveValuesOfEach), afterWrite: pauseTimeOutOfUse(ROUTINE_CHECK)},
  {for: ROUTINE_CHECK, derive: judgeCheck, check: checkComplete},
  {for: ROUTINE_CHECK, check: refuseEnded},
];
