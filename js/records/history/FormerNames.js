import {distinct, groupBy} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {isSigning, signerKeyOf} from '../definitions/SignOff';
import {valueOf} from '../definitions/Values';
import {selectAudit} from './AuditQueries';

// A signature keeps the name under which it was given. The audit log's order says which that was, whatever the clock did.

/** A Map from each operator who has been renamed to `[{seq, formerName}]`, oldest first. */
export async function readRenames({sql}) {
  const rows = await sql(
    `SELECT id, seq, diff ->> '$.name[0]' AS formerName
    FROM operator CROSS JOIN audit INDEXED BY audit_by_entity ON entity_id = id
    WHERE formerName IS NOT NULL ORDER BY seq`,
  );
  return groupBy(rows, ({id}) => id);
}

/** An operator's name at an audit entry, if they have been renamed since. */
export const formerNameAt = (renames, id, seq) => renames.get(id)?.find((rename) => rename.seq > seq)?.formerName;

// The person whom a record is about goes by their present name.
function renamedKeysOf(renames, record) {
  const {linkFields, name, subject} = typeOf(record.type);
  return linkFields
    .map(({key}) => key)
    .filter((key) => renames.has(valueOf(record, key)) && !name.includes(key) && !subject?.includes(key));
}

/** Sets `record.formerNames`, by field. `seqOf(key)` is the audit entry at which that field was signed. */
export function setFormerNames(renames, record, seqOf) {
  record.formerNames = Object.fromEntries(
    renamedKeysOf(renames, record).map((key) => [key, formerNameAt(renames, valueOf(record, key), seqOf(key))]),
  );
}

export async function findFormerNames(scope, renames, records) {
  const isAffected = (record) => record.id && (record.formerNames || renamedKeysOf(renames, record).length > 0);
  const affected = renames.size > 0 ? records.filter(isAffected) : [];
  const rows = await selectAudit(scope, {entityId: distinct(affected.map(({id}) => id))});
  const rowsOf = groupBy(rows, (row) => row.entityId);
  for (const record of affected) {
    const signs = (key) => (row) =>
      row.diff[key] || (key === signerKeyOf(record) ? isSigning(row) : row.action === 'create');
    setFormerNames(renames, record, (key) => rowsOf.get(record.id)?.find(signs(key))?.seq);
  }
}
