import {latest} from '../utilities/Dates';
import {distinct, groupBy, sum} from '../utilities/Lists';
import {clauseIds, isUnderClause, parentClause} from './Clauses';
import {typeOf} from './Definitions';
import {selectHeaps} from './EvidenceQueries';

const totalOf = (heaps) => ({
  count: sum(heaps.map((heap) => heap.count)),
  latestDay: latest(...heaps.map((heap) => heap.latestDay)),
});

const withAncestors = (id) => (id ? [id, ...withAncestors(parentClause(id))] : []);

/** `{count, latestDay, own}` for every clause id. `own` counts those filed on that very clause. */
export async function clauseTotals(scope) {
  const byClause = new Map(clauseIds.map((id) => [id, []]));
  for (const heap of await selectHeaps(scope)) {
    distinct(heap.clauses.flatMap(withAncestors)).forEach((id) => byClause.get(id).push(heap));
  }
  const ownCount = (id, heaps) => totalOf(heaps.filter((heap) => heap.clauses.includes(id))).count;
  return Object.fromEntries([...byClause].map(([id, heaps]) => [id, {...totalOf(heaps), own: ownCount(id, heaps)}]));
}

/** `{count, latestDay, arm}` for each type that has wanted heaps. The arm of a filter finds their records. */
export const wantedByType = (heaps, isWanted) =>
  [...groupBy(heaps, (heap) => heap.type)].flatMap(([type, ofType]) => {
    const wanted = ofType.filter(isWanted);
    const shelves = wanted.length < ofType.length ? wanted.flatMap((heap) => heap.shelves) : undefined;
    return wanted.length > 0 ? {...totalOf(wanted), arm: {type, shelves}} : [];
  });

/** `lab.evidence`: records by ISO 15189 clause. A clause counts its own and its descendants', each record once. */
export const createEvidence = (lab) => ({
  totals: () => lab.read(clauseTotals),

  /** The categories with evidence for any of these clauses: `{category, count, latestDay, arms}`. `arms` is a filter. */
  sources: (ids) =>
    lab.read(async (scope) => {
      const isWanted = (heap) => heap.clauses.some((clause) => ids.some((id) => isUnderClause(clause, id)));
      const parts = wantedByType(await selectHeaps(scope), isWanted);
      return [...groupBy(parts, ({arm}) => typeOf(arm.type).category)]
        .map(([category, own]) => ({category, ...totalOf(own), arms: own.map(({arm}) => arm)}))
        .sort((one, other) => other.count - one.count);
    }),
});
