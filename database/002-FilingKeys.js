import {askForReindex} from './AskForReindex';

export const filingKeys = [
  'DROP INDEX record_by_shelf',
  'ALTER TABLE record RENAME COLUMN shelf TO filing_key',
  'ALTER TABLE tally RENAME COLUMN shelf TO filing_key',
  `CREATE INDEX record_by_filing ON record (type, filing_key, occurred_at) WHERE deleted_at IS NULL AND filing_key != ''`,
  askForReindex,
];
