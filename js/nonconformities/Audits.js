import {missedReadings} from '../environment/Missed';
import {typeOf} from '../records/definitions/Definitions';
import {isWithdrawn} from '../records/definitions/SignOff';
import {areUnchanged} from '../records/definitions/Values';
import {readSections} from '../sections/Sections';
import {typesCoveredBy} from '../signOffs/Coverage';
import {latest, monthOf} from '../utilities/Dates';

export const AUDITS = ['audit.internal', 'audit.external'];

export async function countOpenFindings({records}, {id, values}) {
  const open = await records.count({of: 'nonconformity', linkedTo: id, where: {closedOn: null}});
  return open > 0 || values.performedOn ? {openFindings: String(open)} : {};
}

async function countMissed(scope, period, section) {
  const limits = await scope.records.find({of: 'env_limit', linkedTo: section, withoutLinks: true});
  return (await missedReadings(scope, limits, period)).length;
}

async function countEntries(scope, filter, section) {
  if (!section) {
    return scope.records.count(filter);
  }
  const {of} = await readSections(scope);
  const things = await scope.records.find({of: ['env_limit', 'equipment', 'test_menu'], withoutLinks: true});
  const linkedTo = (await scope.records.link(things)).filter((thing) => of(thing) === section).map(({id}) => id);
  return linkedTo.length > 0 ? scope.records.count({...filter, linkedTo}) : 0;
}

/** A record review keeps the counts that its signer saw, until it is made to be about something else. */
export async function countReviewedLog(scope, review, previous) {
  const {log, month, section} = review.values;
  const of = typesCoveredBy(review);
  if (areUnchanged(['log', 'month', 'section'], review, previous)) {
    return {};
  }
  if (of.length === 0 || !month) {
    return {entries: null, gaps: null};
  }
  const period = monthOf(month);
  return {
    entries: String(await countEntries(scope, {of, period}, section)),
    gaps: log === 'environment' ? String(await countMissed(scope, period, section)) : null,
  };
}

/** An audit's cycle counts from the day it was performed, which a planned one has not had. */
export async function lastPerformed({records}, filter) {
  const audits = (await records.find(filter)).filter((audit) => !isWithdrawn(audit));
  const day = latest(...audits.map((audit) => audit.values.performedOn));
  return {record: day && audits.find((audit) => audit.values.performedOn === day), done: {day}};
}

/** A log that Month end has taken over falls due there. */
export async function lastLogReview({records}, filter) {
  const done = await records.latest(filter);
  return typeOf(filter.of).fieldsByKey.log.notOffered.includes(done?.values.log) ? {} : {record: done, done};
}
