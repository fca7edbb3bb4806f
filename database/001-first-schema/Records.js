const LIVE = 'deleted_at IS NULL';

const COUNT_NEW_ROW = `
  INSERT INTO tally (type, shelf, count, latest_day) SELECT NEW.type, NEW.shelf, 1, NEW.day WHERE NEW.${LIVE}
  ON CONFLICT DO UPDATE SET count = count + 1, latest_day = max(coalesce(latest_day, ''), NEW.day);`;

const latestDayWhere = (condition) =>
  `(SELECT day FROM record WHERE type = OLD.type AND ${condition} ORDER BY occurred_at DESC LIMIT 1)`;

export const recordTables = [
  `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,

  `CREATE TABLE operator (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL,
    active INTEGER NOT NULL
  )`,

  `CREATE TABLE record (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    day TEXT NOT NULL,
    deleted_at TEXT,
    subject TEXT,
    shelf TEXT NOT NULL,
    state TEXT,
    in_use INTEGER,
    unique_key TEXT,
    operator_id TEXT NOT NULL REFERENCES operator (id),
    created_at TEXT NOT NULL,
    created_day TEXT NOT NULL,
    updated_at TEXT,
    delete_reason TEXT,
    batch_id TEXT,
    search TEXT NOT NULL,
    data TEXT NOT NULL
  )`,
  `CREATE INDEX record_by_time ON record (type, occurred_at) WHERE ${LIVE}`,
  `CREATE INDEX record_by_subject ON record (type, subject, occurred_at) WHERE ${LIVE} AND subject IS NOT NULL`,
  `CREATE INDEX record_by_shelf ON record (type, shelf, occurred_at) WHERE ${LIVE} AND shelf != ''`,
  `CREATE INDEX record_by_state ON record (type, state, occurred_at) WHERE ${LIVE} AND state IS NOT NULL`,
  `CREATE INDEX record_by_use ON record (type, occurred_at) WHERE ${LIVE} AND in_use = 1`,
  `CREATE INDEX record_by_batch ON record (batch_id) WHERE ${LIVE} AND batch_id IS NOT NULL`,
  `CREATE UNIQUE INDEX record_by_key ON record (type, unique_key) WHERE ${LIVE} AND unique_key IS NOT NULL`,

  `CREATE TABLE link (
    target_id TEXT NOT NULL,
    type TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (target_id, type, occurred_at, seq)
  ) WITHOUT ROWID`,

  `CREATE TABLE word (
    type TEXT NOT NULL,
    word TEXT NOT NULL,
    first_at TEXT NOT NULL,
    last_at TEXT NOT NULL,
    seqs TEXT,
    PRIMARY KEY (type, word)
  ) WITHOUT ROWID`,

  `CREATE TABLE tally (
    type TEXT NOT NULL,
    shelf TEXT NOT NULL,
    count INTEGER NOT NULL,
    latest_day TEXT,
    PRIMARY KEY (type, shelf)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER tally_insert AFTER INSERT ON record BEGIN ${COUNT_NEW_ROW} END`,
  `CREATE TRIGGER tally_update AFTER UPDATE OF shelf, day, deleted_at ON record BEGIN
    UPDATE tally SET
      count = count - 1,
      latest_day = iif(
        OLD.shelf = '',
        ${latestDayWhere(LIVE)},
        ${latestDayWhere(`${LIVE} AND shelf = OLD.shelf AND shelf != ''`)}
      )
    WHERE type = OLD.type AND shelf = OLD.shelf AND OLD.${LIVE};
    ${COUNT_NEW_ROW}
  END`,

  `CREATE TABLE attachment (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL REFERENCES record (id),
    file_name TEXT NOT NULL,
    mime TEXT NOT NULL,
    local_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    added_at TEXT NOT NULL,
    removed_at TEXT
  )`,
  `CREATE INDEX attachment_by_owner ON attachment (owner_id)`,
  `CREATE INDEX attachment_by_path ON attachment (local_path)`,

  `CREATE TABLE audit (
    seq INTEGER PRIMARY KEY,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    action TEXT NOT NULL,
    operator_id TEXT NOT NULL,
    at TEXT NOT NULL,
    diff TEXT,
    reason TEXT
  )`,
  `CREATE INDEX audit_by_entity ON audit (entity_id)`,
  `CREATE INDEX audit_by_action ON audit (action)`,

  `CREATE TABLE draft (key TEXT PRIMARY KEY, data TEXT NOT NULL, saved_at TEXT NOT NULL)`,
];
