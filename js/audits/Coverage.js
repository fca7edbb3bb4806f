import {isSignedOff} from '../records/definitions/SignOff';
import {childClauses, isUnderClause} from '../records/evidence/Clauses';
import {readExclusions} from '../records/evidence/Exclusions';
import {readSections} from '../sections/Sections';
import {addDays, addMonths} from '../utilities/Dates';
import {ascending, groupBy} from '../utilities/Lists';
import {ANSWER, AUDIT, lowestUnder} from './Questions';

export const lastTwelveMonths = (today) => ({from: addDays(addMonths(today, -12), 1), to: today});

/**
 * The clauses that an audit looked at, or nothing if it looked at nothing in the period. One that was made on paper has
 * no answers, and speaks for all that it names. A question speaks for no subclause of the clause that it names.
 */
function reachOf({values}, answers, {from}) {
  if (!answers) {
    return lowestUnder(values.clauseRefs);
  }
  const judged = answers.filter((answer) => answer.values.verdict !== 'not_applicable' && answer.day >= from);
  return judged.length > 0 ? judged.flatMap((answer) => answer.values.clause ?? []) : undefined;
}

/**
 * What the signed audits of the last 12 months covered: `clauses` as `{clause, total, left, audit}`, where `left` are
 * the subclauses that none reached, and `sections` as `{id, name, audit}`. Each `audit` is the latest.
 */
export async function readCoverage(scope) {
  const {records, today} = scope;
  const period = lastTwelveMonths(today);
  const audits = (await records.find({of: AUDIT, notOver: {performedOn: period.from}, withoutLinks: true}))
    .filter(isSignedOff)
    .sort((one, other) => ascending(other.values.performedOn, one.values.performedOn));
  const answers =
    audits.length > 0 ? await records.find({of: ANSWER, subject: audits.map(({id}) => id), withoutLinks: true}) : [];
  const byAudit = groupBy(answers, ({subject}) => subject);
  const made = audits
    .map((audit) => ({audit, reach: reachOf(audit, byAudit.get(audit.id), period)}))
    .filter(({reach}) => reach);
  const exclusionOf = await readExclusions(scope);

  function coverageOf(clause) {
    const owed = lowestUnder([clause]).filter((id) => !exclusionOf(id));
    return {
      clause,
      total: owed.length,
      left: owed.filter((id) => !made.some(({reach}) => reach.includes(id))),
      audit: made.find(({reach}) => reach.some((id) => isUnderClause(id, clause) && !exclusionOf(id)))?.audit,
    };
  }

  return {
    period,
    clauses: childClauses()
      .flatMap((id) => childClauses(id))
      .map(coverageOf),
    sections: (await readSections(scope)).all.map((section) => ({
      ...section,
      audit: made.find(({audit}) => audit.values.sections?.includes(section.id))?.audit,
    })),
  };
}
