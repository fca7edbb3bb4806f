import {allTypes, typeOf} from '../records/definitions/Definitions';
import {stateOf, testOf} from '../records/definitions/Values';
import {readEdits} from '../records/history/AuditQueries';
import {isAttempt} from '../records/Renewals';
import {groupBy} from '../utilities/Lists';
import {meetingEdit} from './Deadlines';
import {ABOUT_KEYS, isDormant} from './Dormancy';
import {bySubject, everyId, filterOfTrack, subjectTrack} from './Tracks';

function planOf(track, record, {key, sourceType = 'record_due', dateOf}, done) {
  const dueDate = dateOf(record);
  return dueDate || done
    ? {track, sourceType, sourceId: record.id, part: key, type: record.type, record, dueDate, done}
    : [];
}

const taskAmong = (deadlinesOf) => (row) => deadlinesOf(row.type).find(({key}) => key === row.part).task;

const isInState = (record, state) => !state || stateOf(record)?.id === state;

/** Few records meet a state's own condition, so that is asked first. */
function trackIfIn({type, state}) {
  const {when} = typeOf(type).states.find(({id}) => id === state) ?? {};
  const mayBe = when ? testOf(when) : () => true;
  return (record) => mayBe(record) && isInState(record, state) && record.id;
}

/** Plans the deadlines that are met by editing the record that carries them. */
export function oneOffPlanner(deadlines) {
  const deadlinesOf = (type) => deadlines.get(type).filter((deadline) => !deadline.renewed);
  // One arm of a record filter for each type. Of its many QC results, a lab need only look at the rejected ones.
  const arms = allTypes.flatMap(({id}) =>
    deadlinesOf(id)
      .slice(0, 1)
      .map(({state}) => ({type: id, state})),
  );

  return {
    taskOf: taskAmong(deadlinesOf),
    tracksOf: Object.fromEntries(arms.map((arm) => [arm.type, trackIfIn(arm)])),
    everyTrack: (scope) => everyId(scope, {arms}),

    async plan(scope, ids) {
      const records = await scope.records.getMany(ids, {withoutLinks: true});
      const editsOf = await readEdits(scope, records);
      const plans = [];
      for (const record of records) {
        // A send-out's result is still owed once its test is withdrawn, so only a record's subject can silence it.
        const subjectKeys = ABOUT_KEYS.filter((key) => typeOf(record.type).subject?.includes(key));
        if (!(await isDormant(scope, record, subjectKeys))) {
          const applying = deadlinesOf(record.type).filter(({state}) => isInState(record, state));
          plans.push(
            ...applying.flatMap((one) => planOf(record.id, record, one, meetingEdit(one, record, editsOf(record)))),
          );
        }
      }
      return plans;
    },
  };
}

async function lastTwoRenewals({records}, filter, deadlines) {
  const isOnlyAnAttempt = (record) => isAttempt(stateOf(record)) && !deadlines.some(({dateOf}) => dateOf(record));
  const found = [];
  let before;
  do {
    before = await records.latest({...filter, before});
    if (before && !isOnlyAnAttempt(before)) {
      found.push(before);
    }
  } while (before && found.length < 2);
  return found;
}

/** How most types are renewed: each subject by itself. A deadline's own `renewals` take the place of these. */
const bySubjectAlone = (type, deadlines) => ({
  subjectOf: (record) => record.subject,

  async latestOf(scope, subjects) {
    const found = [];
    for (const subject of subjects) {
      const [record, earlier] = await lastTwoRenewals(scope, {of: type, subject, withoutLinks: true}, deadlines);
      found.push(...(record ? [{record, earlier}] : []));
    }
    return found;
  },
});

/** Plans the deadlines that are met by a newer record about the same subject. */
export function renewalPlanner(deadlines) {
  const deadlinesOf = (type) => deadlines.get(type).filter((deadline) => deadline.renewed);
  const renewalsOf = (type) => deadlinesOf(type)[0].renewals ?? bySubjectAlone(type, deadlinesOf(type));
  const trackOf = (record) => subjectTrack({type: record.type, subject: renewalsOf(record.type).subjectOf(record)});

  return {
    taskOf: taskAmong(deadlinesOf),
    ...bySubject(
      allTypes.filter((type) => deadlinesOf(type.id).length > 0),
      trackOf,
    ),

    async plan(scope, tracks) {
      const planned = new Map();
      for (const [type, filters] of groupBy(tracks.map(filterOfTrack), (filter) => filter.of)) {
        for (const {record, earlier} of await renewalsOf(type).latestOf(
          scope,
          filters.map(({subject}) => subject),
        )) {
          const renewing = (deadline) => (earlier && deadline.dateOf(earlier) ? record : undefined);
          const own = deadlinesOf(type).flatMap((one) => planOf(trackOf(record), record, one, renewing(one)));
          if (own.length > 0) {
            planned.set(record, own);
          }
        }
      }
      const plans = [];
      for (const record of await scope.records.link([...planned.keys()])) {
        plans.push(...((await isDormant(scope, record)) ? [] : planned.get(record)));
      }
      return plans;
    },
  };
}
