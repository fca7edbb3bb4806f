import {missedReadings} from '../environment/Missed';
import {isWithdrawn} from '../records/definitions/SignOff';
import {typesCoveredBy} from '../signOffs/Coverage';
import {latest, monthOf} from '../utilities/Dates';

export const AUDITS = ['audit.internal', 'audit.external'];

export async function countOpenFindings({records}, {id, values}) {
  const open = await records.count({of: 'nonconformity', linkedTo: id, where: {closedOn: null}});
  return open > 0 || values.performedOn ? {openFindings: String(open)} : {};
}

async function countMissed(scope, period) {
  const limits = await scope.records.find({of: 'env_limit', withoutLinks: true});
  return (await missedReadings(scope, limits, period)).length;
}

/** A record review keeps the counts that its signer saw, until it is made to be about another log or month. */
export async function countReviewedLog(scope, review, previous) {
  const {log, month} = review.values;
  const of = typesCoveredBy(review);
  if (previous && previous.values.log === log && previous.values.month === month) {
    return {};
  }
  if (of.length === 0 || !month) {
    return {entries: null, gaps: null};
  }
  const period = monthOf(month);
  return {
    entries: String(await scope.records.count({of, period})),
    gaps: log === 'environment' ? String(await countMissed(scope, period)) : null,
  };
}

/** An audit's cycle counts from the day it was performed, which a planned one has not had. */
export async function lastPerformed({records}, filter) {
  const audits = (await records.find(filter)).filter((audit) => !isWithdrawn(audit));
  const day = latest(...audits.map((audit) => audit.values.performedOn));
  return {record: day && audits.find((audit) => audit.values.performedOn === day), done: {day}};
}
