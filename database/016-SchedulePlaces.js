const KIND = 'planner, source_type, type, part, daily';
const PLACE = 'section, batch, fleet, member';

// A row says where the Workbench files it, and the indexes keep like rows together, so that they are counted unread.
// Schedules are derived, so the table is made anew, and the reindex's last step alone fills it.
export const schedulePlaces = [
  'DROP TABLE schedule',
  `CREATE TABLE schedule (
    planner TEXT NOT NULL,
    track TEXT NOT NULL,
    source_type TEXT NOT NULL,
    source_id TEXT NOT NULL,
    part TEXT NOT NULL,
    type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    record_seq INTEGER,
    due_date TEXT,
    done_on TEXT,
    done_at TEXT,
    notification_id TEXT,
    daily TEXT,
    section TEXT,
    batch TEXT,
    fleet TEXT,
    member TEXT,
    placed_by TEXT,
    UNIQUE (planner, track, source_type, source_id, part)
  )`,
  `CREATE INDEX schedule_by_due ON schedule (due_date, ${KIND}, ${PLACE}, record_seq, source_id)
    WHERE due_date IS NOT NULL`,
  `CREATE INDEX schedule_by_done
    ON schedule (done_on, (daily ->> 'endsAt' IS NOT NULL), due_date, ${KIND}, ${PLACE}, done_at DESC, record_seq, source_id)
    WHERE done_on IS NOT NULL`,
  'CREATE INDEX schedule_by_source ON schedule (source_id) WHERE due_date IS NOT NULL',
  'CREATE INDEX schedule_by_reminder ON schedule (due_date) WHERE notification_id IS NOT NULL',
  "CREATE INDEX schedule_by_flag ON schedule (planner, part) WHERE source_type = 'unfit'",
  `INSERT OR IGNORE INTO meta (key, value) VALUES ('reindex', '{"areRecordsDone":true}')`,
];
