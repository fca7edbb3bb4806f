import {LIST} from '../../store/Sql';
import {dayOf} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {behindParam, CLOCK_BEHIND} from './Clock';

/** The one audit writer. `rows` selects each entry's `entity, id, signer, diff, reason`. */
function insertAudit({sql, operatorId, holderId = operatorId, now}, action, rows, params) {
  // Confirming the clock starts the log's time afresh.
  const behind = action === 'clock_confirmed' ? null : behindParam(now);
  return sql(
    `INSERT INTO audit (entity, entity_id, action, operator_id, signer_id, at, clock_behind, diff, reason)
    SELECT entity, id, ?, ?, nullif(signer, ?), ?, ${CLOCK_BEHIND}, diff, reason FROM (${rows})`,
    [action, holderId, holderId, now, behind, ...params],
  );
}

/** One entry, made by whoever has the phone for `signerId`, who is usually the same person. */
export const writeAudit = (scope, {entity, entityId = entity, action, signerId, diff = {}, reason = null}) =>
  insertAudit(scope, action, 'SELECT ? AS entity, ? AS id, ? AS signer, ? AS diff, ? AS reason', [
    entity,
    entityId,
    signerId ?? scope.operatorId,
    JSON.stringify(diff),
    reason,
  ]);

/** An entry for each record after this `seq`. A `signerKey` names a field whose operator, if any, signs it. */
export const auditCreations = (scope, afterSeq, signerKey = null) =>
  insertAudit(
    scope,
    'create',
    `SELECT type AS entity, id, coalesce(data ->> ?, operator_id) AS signer, NULL AS diff, NULL AS reason
    FROM record WHERE seq > ?`,
    [signerKey, afterSeq],
  );

export const auditDeletions = (scope, records) =>
  insertAudit(
    scope,
    'delete',
    `SELECT type AS entity, id, ? AS signer, NULL AS diff, delete_reason AS reason FROM record WHERE seq IN ${LIST}`,
    [scope.operatorId, JSON.stringify(records.map((record) => record.seq))],
  );

export const lastAuditSeq = async ({sql}) => (await sql('SELECT max(seq) AS seq FROM audit'))[0].seq;

export const AUDIT_COLUMNS = `audit.seq AS seq, entity, entity_id AS entityId, action, at, diff, reason,
  audit.operator_id AS operatorId, signer_id AS signerId, audit.clock_behind AS clockBehind`;

export const auditRowOf = (row) => ({...row, diff: JSON.parse(row.diff ?? '{}')});

/** The audit rows of one entity or a list of them, newest first. */
export async function selectAudit({sql}, {entityId}) {
  const ids = [entityId].flat();
  const statement = `SELECT ${AUDIT_COLUMNS} FROM audit INDEXED BY audit_by_entity
    WHERE entity_id IN ${LIST} ORDER BY seq DESC`;
  return ids.length > 0 ? (await sql(statement, [JSON.stringify(ids)])).map(auditRowOf) : [];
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
