export const scheduleTables = [
  // A row holds a source's open date, its last completion, or both. A planner replaces a whole track at a time.
  `CREATE TABLE schedule (
    planner TEXT NOT NULL,
    track TEXT NOT NULL,
    source_type TEXT NOT NULL,
    source_id TEXT NOT NULL,
    part TEXT NOT NULL,
    type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    due_date TEXT,
    done_on TEXT,
    done_at TEXT,
    notification_id TEXT,
    PRIMARY KEY (planner, track, source_type, part)
  ) WITHOUT ROWID`,
  `CREATE INDEX schedule_by_due ON schedule (due_date) WHERE due_date IS NOT NULL`,
  `CREATE INDEX schedule_by_source ON schedule (source_id) WHERE due_date IS NOT NULL`,
  `CREATE INDEX schedule_by_done ON schedule (done_on) WHERE done_on IS NOT NULL`,
];
