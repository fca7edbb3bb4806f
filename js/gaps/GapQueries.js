import {addDays} from '../utilities/Dates';

const LONG_AGO = '1950-01-01';
const LIVE_OF_TYPE = 'FROM record INDEXED BY record_by_time WHERE type = ? AND deleted_at IS NULL';

/** The limits or QC series that had not ended before that day. */
export async function inUseSince({sql, records}, type, from = LONG_AGO) {
  const rows = await sql(`SELECT id ${LIVE_OF_TYPE} AND coalesce(data ->> 'endedOn' >= ?, 1)`, [type, from]);
  const found = await records.getMany(
    rows.map((row) => row.id),
    {bare: true},
  );
  return records.link(found.sort((one, other) => one.seq - other.seq));
}

export const lotOpenings = ({sql, today}, {from = LONG_AGO, to = today}) =>
  sql(
    `SELECT id AS lot, data ->> 'openedOn' AS day, 1 AS isOpening ${LIVE_OF_TYPE} AND data ->> 'openedOn' BETWEEN ? AND ?`,
    ['reagent.lot', from, to],
  );

/** Who ran QC on what, and with which lot, on each day: `{day, signer, test, device, lot}` and the `id` of one result. */
export async function selectQcWork({sql, today}, {from = LONG_AGO, to = today}) {
  const [{work}] = await sql(
    `SELECT json_group_array(json_object('id', id, 'day', day, 'signer', signer, 'test', test, 'device', device, 'lot', lot)) AS work
    FROM (
      SELECT result.id, min(result.seq), result.day, result.operator_id AS signer, series.data ->> 'test' AS test,
        coalesce(series.data, result.data) ->> 'device' AS device, result.data ->> 'reagentLot' AS lot
      FROM record AS result INDEXED BY record_by_time LEFT JOIN record AS series ON series.id = result.subject
      WHERE result.type IN ('iqc.quantitative', 'iqc.qualitative') AND result.deleted_at IS NULL
        AND result.occurred_at BETWEEN ? AND ? AND result.day BETWEEN ? AND ?
      GROUP BY result.day, signer, test, device, lot
    )`,
    [addDays(from, -1), addDays(to, 2), from, to],
  );
  return JSON.parse(work);
}
