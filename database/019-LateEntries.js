// What was typed in after its month was over, so that the month end finds it without reading any month's log.
export const lateEntries = [
  `CREATE INDEX record_by_lateness ON record (type, occurred_at)
    WHERE deleted_at IS NULL AND batch_id IS NULL AND substr(created_day, 1, 7) > substr(day, 1, 7)`,
];
