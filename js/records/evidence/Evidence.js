import {latest} from '../../utilities/Dates';
import {distinct, groupBy, sum} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {clauseIds, isUnderClause, parentClause} from './Clauses';
import {selectEvidenceGroups} from './EvidenceGroups';
import {readExclusions} from './Exclusions';
import {isUnderAny} from './InForceDuring';

const totalOf = (groups) => ({
  count: sum(groups.map((group) => group.count)),
  latestDay: latest(...groups.map((group) => group.latestDay)),
});

const withAncestors = (id) => (id ? [id, ...withAncestors(parentClause(id))] : []);

/** `{count, latestDay, own, exclusion}` for every clause id. `own` counts those filed on that very clause. */
export async function clauseTotals(scope, period) {
  const byClause = new Map(clauseIds.map((id) => [id, []]));
  for (const group of await selectEvidenceGroups(scope, period?.from && period)) {
    distinct(group.clauses.flatMap(withAncestors)).forEach((id) => byClause.get(id).push(group));
  }
  const exclusionOf = await readExclusions(scope, period);
  const ownCount = (id, groups) => totalOf(groups.filter((group) => group.clauses.includes(id))).count;
  return Object.fromEntries(
    [...byClause].map(([id, groups]) => [
      id,
      {...totalOf(groups), own: ownCount(id, groups), exclusion: exclusionOf(id)},
    ]),
  );
}

/** `{count, latestDay, arm}` for each type that has groups under these clauses. The arm of a filter finds their records. */
export const wantedByType = (groups, clauses) =>
  [...groupBy(groups, (group) => group.type)].flatMap(([type, ofType]) => {
    const wanted = ofType.filter((group) => isUnderAny(group, clauses));
    const isWhole = typeOf(type).clauseRefs.some((clause) => clauses.includes(clause));
    const hasEditions = ofType.some((group) => group.filingKeys.length === 0);
    const filingKeys = wanted.length < ofType.length ? wanted.flatMap((group) => group.filingKeys) : undefined;
    const arm = {type, filingKeys, clauses: hasEditions && !isWhole ? clauses : undefined};
    return wanted.length > 0 ? {...totalOf(wanted), arm} : [];
  });

/**
 * The categories that have ever had evidence for any of these clauses: `{category, count, latestDay, arms}`. The
 * count is the period's. `arms` is a filter, and serves for any period.
 */
export async function clauseSources(scope, ids, period = {}) {
  const clauses = clauseIds.filter((clause) => ids.some((id) => isUnderClause(clause, id)));
  const parts = wantedByType(await selectEvidenceGroups(scope, period, clauses), clauses);
  return [...groupBy(parts, ({arm}) => typeOf(arm.type).category)]
    .map(([category, own]) => ({category, ...totalOf(own), arms: own.map(({arm}) => arm)}))
    .sort((one, other) => other.count - one.count);
}

/** `lab.evidence`: records by ISO 15189 clause. A clause counts its own and its descendants', each record once. */
export const createEvidence = (lab) => ({
  totals: (period) => lab.read((scope) => clauseTotals(scope, period)),
  sources: (ids, period) => lab.read((scope) => clauseSources(scope, ids, period)),
});
