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
