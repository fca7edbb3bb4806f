import {instantBoundsOf} from '../utilities/Dates';

const LONG_AGO = '1950-01-01';
const LIVE_OF_TYPE = 'FROM record INDEXED BY record_by_time WHERE type = ? AND deleted_at IS NULL';

export const lotOpenings = ({sql, today}, {from = LONG_AGO, to = today}) =>
  sql(
    `SELECT id AS lot, data ->> 'openedOn' AS day, 1 AS isOpening ${LIVE_OF_TYPE} AND data ->> 'openedOn' BETWEEN ? AND ?`,
    ['reagent.lot', from, to],
  );

/** Who ran QC on what, and with which lot, on each day: `{day, signer, test, device, lot}` and the `id` of one result. */
export async function selectQcWork({sql, today}, {from = LONG_AGO, to = today}) {
  const [{work}] = await sql(
    `WITH result AS MATERIALIZED (
      SELECT id, seq, day, operator_id AS signer, subject, data ->> 'reagentLot' AS lot,
        iif(type = 'iqc.qualitative', data ->> 'device', NULL) AS own_device
      FROM record INDEXED BY record_by_time
      WHERE type IN ('iqc.quantitative', 'iqc.qualitative') AND deleted_at IS NULL
        AND occurred_at BETWEEN ? AND ? AND day BETWEEN ? AND ?
    ), series AS MATERIALIZED (
      SELECT id AS subject, data ->> 'test' AS test, data ->> 'device' AS series_device
      FROM record WHERE id IN (SELECT subject FROM result)
    )
    SELECT json_group_array(json_object('id', id, 'day', day, 'signer', signer, 'test', test, 'device', device, 'lot', lot)) AS work
    FROM (
      SELECT id, min(seq), day, signer, test, coalesce(series_device, own_device) AS device, lot
      FROM result LEFT JOIN series USING (subject) GROUP BY day, signer, test, device, lot
    )`,
    [...instantBoundsOf({from, to}), from, to],
  );
  return JSON.parse(work);
}
