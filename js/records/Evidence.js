import {latest} from '../utilities/Dates';
import {distinct, groupBy, sum} from '../utilities/Lists';
import {clauseIds, isUnderClause, parentClause} from './Clauses';
import {allTypes, typeOf} from './Definitions';
import {clausesOfShelf} from './Filing';

// What `filing.by` leads to from a shelf: the shelf itself, or a value of the record that it names.
function filingValueSql(type) {
  const key = type.filing.by.split('.').slice(1).pop();
  return key ? `(SELECT trim(data -> '${key}', '"') FROM record WHERE id = tally.shelf)` : 'shelf';
}

const FILING_VALUE = `CASE type ${allTypes
  .filter((type) => type.filing)
  .map((type) => `WHEN '${type.id}' THEN ${filingValueSql(type)}`)
  .join(' ')} ELSE shelf END`;

/** Heaps of records that share a type and their clauses: `{type, shelves, clauses, count, latestDay}`. */
export async function selectHeaps({sql}) {
  const rows = await sql(
    `SELECT type, ${FILING_VALUE} AS value, json_group_array(shelf) AS shelves, sum(count) AS count,
      max(latest_day) AS latestDay
    FROM tally WHERE count > 0 GROUP BY type, value`,
  );
  return rows.map(({type, value, count, latestDay, ...row}) => {
    const shelves = JSON.parse(row.shelves);
    return {type, shelves, count, latestDay, clauses: clausesOfShelf(typeOf(type), shelves[0], value)};
  });
}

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

/** `lab.evidence`: records by ISO 15189 clause. A clause counts its own and its descendants', each record once. */
export const createEvidence = (lab) => ({
  totals: () => lab.read(clauseTotals),

  /** The categories with evidence for any of these clauses: `{category, count, latestDay, arms}`. `arms` is a filter. */
  sources: (ids) =>
    lab.read(async (scope) => {
      const isWanted = (heap) => heap.clauses.some((clause) => ids.some((id) => isUnderClause(clause, id)));
      const parts = [...groupBy(await selectHeaps(scope), (heap) => heap.type)].flatMap(([type, heaps]) => {
        const wanted = heaps.filter(isWanted);
        const shelves = wanted.length < heaps.length ? wanted.flatMap((heap) => heap.shelves) : undefined;
        return wanted.length > 0 ? {...totalOf(wanted), arm: {type, shelves}} : [];
      });
      return [...groupBy(parts, ({arm}) => typeOf(arm.type).category)]
        .map(([category, own]) => ({category, ...totalOf(own), arms: own.map(({arm}) => arm)}))
        .sort((one, other) => other.count - one.count);
    }),
});
