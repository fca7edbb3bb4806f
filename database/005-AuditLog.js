const refusing = (statement) =>
  `CREATE TRIGGER audit_no_${statement.toLowerCase()} BEFORE ${statement} ON audit
  BEGIN SELECT RAISE(ABORT, 'The audit log cannot be changed'); END`;

const FIRST_SIGNER = `coalesce(
  (SELECT edit.diff ->> '$.operatorId[0]' FROM audit AS edit INDEXED BY audit_by_entity
    WHERE edit.entity_id = record.id AND edit.diff -> '$.operatorId' IS NOT NULL ORDER BY edit.seq LIMIT 1),
  record.operator_id)`;

export const auditLog = [
  'ALTER TABLE audit ADD COLUMN signer_id TEXT',
  'ALTER TABLE audit ADD COLUMN clock_behind TEXT',
  'ALTER TABLE record ADD COLUMN clock_behind TEXT',
  `UPDATE audit SET signer_id = ${FIRST_SIGNER} FROM record
    WHERE record.id = entity_id AND action = 'create' AND audit.operator_id != ${FIRST_SIGNER}`,
  // Everything but the creation of a record, which is nearly all of the log.
  'CREATE INDEX audit_changes ON audit (seq) WHERE coalesce(diff, reason) IS NOT NULL',
  refusing('UPDATE'),
  refusing('DELETE'),
];
