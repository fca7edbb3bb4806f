import {allTypes, typeOf} from '../records/definitions/Definitions';
import {isUnderClause} from '../records/evidence/Clauses';
import {isAfter} from '../records/reading/Order';
import {readOnce} from '../records/reading/ReadOnce';
import {addDays} from '../utilities/Dates';

/** What the lab has made of a type's cycle: its length, and the pauses and end of each source. */
export const readCycle = readOnce(async (scope, type) => {
  const changes = await scope.records.find({of: 'cycle', subject: type, withoutLinks: true});
  const ofKind = (kind) => changes.filter((change) => change.kind === kind);
  const pauses = ofKind('pause').map(({id, values, createdDay}) => ({id, ...values, decidedOn: createdDay}));
  // By order of entry, which holds even if the clock was put back.
  const lengths = ofKind('length').sort((one, other) => other.seq - one.seq);
  const daysOf = (length) => (length ? Number(length.values.days) : typeOf(type).cycleDays);
  return {
    days: daysOf(lengths[0]),
    daysOn: (day) => daysOf(lengths.find((length) => length.day <= day)),
    pauses,
    pausesOf: (sourceId) => pauses.filter(({source}) => !source || source === sourceId),

    // Logging the subject again starts its cycle again.
    hasEnded: (sourceId, last, day) =>
      ofKind('end').some((end) => end.values.source === sourceId && !(end.day > day) && isAfter(end, last)),
  };
});

/** The pauses and other changes of schedule, within a period, of the work that is evidence under a clause. */
export function pausesUnder({records}, clause, {from, to}) {
  const types = allTypes.filter(({clauseRefs}) => clauseRefs.some((own) => isUnderClause(own, clause)));
  const between = to && {from: ['0', to]};
  return records.find({
    subject: types.map(({id}) => id),
    arms: [
      {type: 'cycle.pause', notOver: {resumesOn: from && addDays(from, 1)}, between},
      {type: 'late_change', period: {from}, notOver: {to: from}, between},
      {type: 'cycle.end', period: {from, to}},
      {type: 'cycle.length', period: {from, to}},
    ],
  });
}
