// The Workbench counts what its operator has yet to read from these alone, opening no record. The unary plus keeps
// SQLite from weighing them, and so compiling again, for every statement that binds a type or a state.
export const versionsInForce = [
  `CREATE INDEX version_in_force ON record (occurred_at, seq, id, data ->> 'document')
    WHERE +type = 'document_version' AND +state = 'published' AND deleted_at IS NULL`,
  `CREATE INDEX document_readers ON record (id, data ->> 'readers', data ->> 'section') WHERE +type = 'document'`,
];
