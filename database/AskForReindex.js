/**
 * A step for a migration whose release changes what is worked out from stored values. The reindex runs once, after the
 * last migration, and starts afresh if an earlier one was cut short.
 */
export const askForReindex = `INSERT OR REPLACE INTO meta (key, value) VALUES ('reindex', '{}')`;
