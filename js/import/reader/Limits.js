import {RuleError} from '../../utilities/Errors';

export const MAX_ROWS = 5000;
export const MAX_MEGABYTES = 20;
const MAX_COLUMNS = 500;
const MAX_WIDE_ENTRIES = 25000;

/** How far down a sheet its headings are looked for. */
export const MAX_LEADING_ROWS = 100;

export function checkSize(bytes, key = 'import.refused.tooLarge') {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) {
    throw new RuleError(key, {limit: MAX_MEGABYTES});
  }
}

export function checkDataRows(count) {
  if (count > MAX_ROWS) {
    throw new RuleError('import.refused.tooManyRows', {limit: MAX_ROWS});
  }
}

export function checkColumns(count) {
  if (count > MAX_COLUMNS) {
    throw new RuleError('import.refused.tooManyColumns', {limit: MAX_COLUMNS});
  }
}

export function checkWideEntries(count) {
  if (count > MAX_WIDE_ENTRIES) {
    throw new RuleError('import.refused.tooManyEntries', {limit: MAX_WIDE_ENTRIES});
  }
}

/** The early check, made before it is known which rows are titles and headings. */
export const checkFilledRows = (count) => checkDataRows(count - MAX_LEADING_ROWS);
