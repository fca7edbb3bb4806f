import {LIST} from '../../store/Sql';
import {addDays, atLocalTime, dayOf} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';

export const writeAudit = ({sql, operatorId, now}, {entity, entityId = entity, action, diff = {}, reason = null}) =>
  sql('INSERT INTO audit (entity, entity_id, action, operator_id, at, diff, reason) VALUES (?, ?, ?, ?, ?, ?, ?)', [
    entity,
    entityId,
    action,
    operatorId,
    now,
    JSON.stringify(diff),
    reason,
  ]);

export const lastAuditSeq = async ({sql}) => (await sql('SELECT max(seq) AS seq FROM audit'))[0].seq;

/** Audit rows, newest first. `entityId` may be a list. */
export async function selectAudit({sql}, {entityId, action, period, beforeSeq = Number.MAX_SAFE_INTEGER, limit = -1}) {
  const bounds = period?.from ? [period.from, addDays(period.to, 1)].map((day) => atLocalTime(day).toISOString()) : [];
  const rows = await sql(
    `SELECT seq, entity, entity_id AS entityId, action, at, diff, reason,
      (SELECT name FROM operator WHERE id = operator_id) AS operatorName
    FROM audit ${entityId ? `INDEXED BY audit_by_entity WHERE entity_id IN ${LIST} AND` : 'WHERE'} seq < ? ${action ? 'AND action = ?' : ''}
    ${period?.from ? 'AND at >= ? AND at < ?' : ''} ORDER BY seq DESC LIMIT ?`,
    [entityId && JSON.stringify([entityId].flat()), beforeSeq, action, ...bounds, limit].filter(Boolean),
  );
  return rows.map((row) => ({...row, diff: JSON.parse(row.diff ?? '{}')}));
}

/** Gives `editsOf(record)` for these records: `[{day, occurredAt, diff}]`, newest first. */
export async function readEdits({sql}, records) {
  const ids = records.filter((record) => record.updatedAt).map((record) => record.id);
  const rows =
    ids.length > 0
      ? await sql(
          `SELECT entity_id, at, diff FROM audit INDEXED BY audit_by_entity
          WHERE entity_id IN ${LIST} AND diff IS NOT NULL ORDER BY seq DESC`,
          [JSON.stringify(ids)],
        )
      : [];
  const byRecord = groupBy(rows, (row) => row.entity_id);
  return ({id}) =>
    (byRecord.get(id) ?? []).map(({at, diff}) => ({day: dayOf(at), occurredAt: at, diff: JSON.parse(diff)}));
}
