import {isSignedOff} from '../records/definitions/SignOff';
import {childClauses} from '../records/evidence/Clauses';
import {readExclusions} from '../records/evidence/Exclusions';
import {readSections} from '../sections/Sections';
import {addDays, addMonths} from '../utilities/Dates';
import {ascending, groupBy} from '../utilities/Lists';
import {ANSWER, AUDIT, lowestUnder} from './Questions';

export const lastTwelveMonths = (today) => ({from: addDays(addMonths(today, -12), 1), to: today});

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
  // An audit that was made on paper has no answers, and speaks for the clauses that it names.
  const reached = audits.map(({id, values}) =>
    lowestUnder(byAudit.get(id)?.flatMap((answer) => answer.values.clause ?? []) ?? values.clauseRefs),
  );
  const exclusionOf = await readExclusions(scope);

  function coverageOf(clause) {
    const owed = lowestUnder([clause]).filter((id) => !exclusionOf(id));
    return {
      clause,
      total: owed.length,
      left: owed.filter((id) => !reached.some((clauses) => clauses.includes(id))),
      audit: audits.find((_, index) => reached[index].some((id) => owed.includes(id))),
    };
  }

  return {
    period,
    clauses: childClauses()
      .flatMap((id) => childClauses(id))
      .map(coverageOf),
    sections: (await readSections(scope)).all.map((section) => ({
      ...section,
      audit: audits.find(({values}) => values.sections?.includes(section.id)),
    })),
  };
}
