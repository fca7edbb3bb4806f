import {holds, isBlank} from './Values';

// A record's shelf is the one value that decides which further clauses it is evidence for. Counts are kept by type
// and shelf, and shelves are turned into clauses on reading, so marking a device as POCT refiles its whole history.

const NO_VALUE = '?';
const NOT_EVIDENCE = '-';

export function shelfOf(type, record) {
  if (type.evidenceWhen && !holds(type.evidenceWhen, record)) {
    return NOT_EVIDENCE;
  }
  if (!type.filing) {
    return type.evidenceWhen ? NO_VALUE : '';
  }
  const value = record.values[type.filing.by.split('.')[0]];
  return isBlank(value) ? NO_VALUE : String(value);
}

/** The clauses for a shelf. `value` is what `filing.by` leads to from it, as text. */
export function clausesOfShelf(type, shelf, value) {
  if (shelf === NOT_EVIDENCE) {
    return [];
  }
  if (!type.filing || shelf === NO_VALUE || isBlank(value)) {
    return type.clauseRefs;
  }
  return [...type.clauseRefs, ...(type.filing.clauses ? (type.filing.clauses[value] ?? []) : value.split(','))];
}
