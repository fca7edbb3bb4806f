import {allTypes, typeOf} from '../definitions/Definitions';
import {clausesOfFilingKey} from './Filing';

// What `filing.by` leads to from a filing key: the filing key itself, or a value of the record that it names.
function filingValueSql(type) {
  const key = type.filing.by.split('.').slice(1).pop();
  return key ? `(SELECT trim(data -> '${key}', '"') FROM record WHERE id = tally.filing_key)` : 'filing_key';
}

const FILING_VALUE = `CASE type ${allTypes
  .filter((type) => type.filing)
  .map((type) => `WHEN '${type.id}' THEN ${filingValueSql(type)}`)
  .join(' ')} ELSE filing_key END`;

/** Groups of records that share a type and their clauses: `{type, filingKeys, clauses, count, latestDay}`. */
export async function selectEvidenceGroups({sql}) {
  const rows = await sql(
    `SELECT type, ${FILING_VALUE} AS value, json_group_array(filing_key) AS filingKeys, sum(count) AS count,
      max(latest_day) AS latestDay
    FROM tally WHERE count > 0 GROUP BY type, value`,
  );
  return rows.map(({type, value, count, latestDay, ...row}) => {
    const filingKeys = JSON.parse(row.filingKeys);
    return {type, filingKeys, count, latestDay, clauses: clausesOfFilingKey(typeOf(type), filingKeys[0], value)};
  });
}
