import {askForReindex} from './AskForReindex';

// A lab owes month ends from the month before its latest entry. The reindex puts them in place of the monthly reviews.
export const monthEnd = [
  `INSERT OR IGNORE INTO meta (key, value)
    SELECT 'monthEndFrom', json_quote(date(created_day, 'start of month', '-1 month')) FROM record ORDER BY seq DESC LIMIT 1`,
  askForReindex,
];
