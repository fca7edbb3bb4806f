import {allTypes, typeOf} from '../../records/definitions/Definitions';
import {stateOf} from '../../records/definitions/Values';
import {readEdits} from '../../records/history/AuditQueries';
import {deadlines, meetingEdit} from '../Deadlines';
import {ABOUT_KEYS, isDormant} from '../Dormancy';
import {bySubject, everyId, filterOfTrack} from './Tracks';

const SOURCE_TYPES = {document: 'document_review', 'reagent.lot': 'reagent_expiry'};

const renewalsOf = (type) => deadlines.get(type).filter((deadline) => deadline.renewed);
const oneOffsOf = (type) => deadlines.get(type).filter((deadline) => !deadline.renewed);

function planOf(track, record, deadline, done) {
  const dueDate = deadline.dateOf(record);
  const sourceType = SOURCE_TYPES[record.type] ?? 'record_due';
  return dueDate || done
    ? {track, sourceType, sourceId: record.id, part: deadline.key, type: record.type, record, dueDate, done}
    : [];
}

// One arm of a record filter for each type. Of its many QC results, a lab need only look at the rejected ones.
const arms = allTypes.flatMap(({id}) =>
  oneOffsOf(id)
    .slice(0, 1)
    .map(({state}) => ({type: id, state})),
);

const isInState = (record, state) => !state || stateOf(record)?.id === state;

/** Deadlines that are met by editing the record that carries them. */
export const oneOffs = {
  tracksOf: Object.fromEntries(arms.map(({type, state}) => [type, (record) => isInState(record, state) && record.id])),
  everyTrack: (scope) => everyId(scope, {arms}),

  async plan(scope, ids) {
    const records = await scope.records.getMany(ids, {withoutLinks: true});
    const editsOf = await readEdits(scope, records);
    const plans = [];
    for (const record of records) {
      // A send-out's result is still owed once its test is withdrawn, so only a record's subject can silence it.
      const subjectKeys = ABOUT_KEYS.filter((key) => typeOf(record.type).subject?.includes(key));
      if (!(await isDormant(scope, record, subjectKeys))) {
        const applying = oneOffsOf(record.type).filter(({state}) => isInState(record, state));
        plans.push(
          ...applying.flatMap((one) => planOf(record.id, record, one, meetingEdit(one, record, editsOf(record)))),
        );
      }
    }
    return plans;
  },
};

// A failed or unfinished attempt renews nothing, unless it sets a date of its own.
const isOnlyAnAttempt = (record) =>
  ['problem', 'todo'].includes(stateOf(record)?.tone) && !renewalsOf(record.type).some(({dateOf}) => dateOf(record));

async function lastTwoRenewals({records}, track) {
  const found = [];
  let before;
  do {
    before = await records.latest({...filterOfTrack(track), before});
    if (before && !isOnlyAnAttempt(before)) {
      found.push(before);
    }
  } while (before && found.length < 2);
  return found;
}

/** Deadlines that are met by a newer record about the same subject. */
export const renewals = {
  ...bySubject(allTypes.filter((type) => renewalsOf(type.id).length > 0)),

  async plan(scope, tracks) {
    const plans = [];
    for (const track of tracks) {
      const [record, earlier] = await lastTwoRenewals(scope, track);
      if (record && !(await isDormant(scope, record))) {
        const renewing = (deadline) => (earlier && deadline.dateOf(earlier) ? record : undefined);
        plans.push(...renewalsOf(record.type).flatMap((one) => planOf(track, record, one, renewing(one))));
      }
    }
    return plans;
  },
};
