import {LIST} from '../store/Sql';
import {instantBoundsOf} from '../utilities/Dates';
import {RESULT} from './Results';

/** A Map from each of these series that has results in the period to `{accepted: values, rejected: count}`. */
export async function selectOutcomes({sql}, seriesIds, {from, to}) {
  const rows = await sql(
    `SELECT subject,
      json_group_array(data ->> 'value') FILTER (WHERE state != 'rejected') AS accepted,
      count(*) FILTER (WHERE state = 'rejected') AS rejected
    FROM record INDEXED BY record_by_subject
    WHERE type = ? AND deleted_at IS NULL AND subject IS NOT NULL AND subject IN ${LIST}
      AND occurred_at BETWEEN ? AND ? AND day BETWEEN ? AND ?
    GROUP BY subject`,
    [RESULT, JSON.stringify(seriesIds), ...instantBoundsOf({from, to}), from, to],
  );
  return new Map(rows.map(({subject, accepted, rejected}) => [subject, {accepted: JSON.parse(accepted), rejected}]));
}
