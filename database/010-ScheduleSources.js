import {askForReindex} from './AskForReindex';

// A track can hold several sources: a control's lots, or a person's authorizations. The reindex fills the table again.
export const scheduleSources = [
  'DROP TABLE schedule',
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
    daily TEXT,
    PRIMARY KEY (planner, track, source_type, source_id, part)
  ) WITHOUT ROWID`,
  'CREATE INDEX schedule_by_due ON schedule (due_date) WHERE due_date IS NOT NULL',
  'CREATE INDEX schedule_by_source ON schedule (source_id) WHERE due_date IS NOT NULL',
  'CREATE INDEX schedule_by_done ON schedule (done_on) WHERE done_on IS NOT NULL',
  "CREATE INDEX schedule_by_flag ON schedule (planner) WHERE source_type = 'unfit'",
  askForReindex,
];
