import {askForReindex} from './AskForReindex';

// The reindex puts a device's asset number into the search text of its records.
export const namesakes = [
  `CREATE INDEX record_by_name ON record (type, lower(data ->> 'name'))
    WHERE deleted_at IS NULL AND in_use IS NOT NULL`,
  askForReindex,
];
