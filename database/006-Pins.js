export const pins = [
  `CREATE TABLE pin (
    operator_id TEXT PRIMARY KEY REFERENCES operator (id),
    verifier TEXT,
    wrong_tries INTEGER NOT NULL DEFAULT 0,
    clearing TEXT
  ) WITHOUT ROWID`,
];
