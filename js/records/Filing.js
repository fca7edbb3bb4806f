import {allTypes} from './Definitions';
import {holds, isBlank, valueAt} from './Values';

// A record's shelf is the one value that decides which further clauses it is evidence for. Counts are kept by type
// and shelf, and shelves are turned into clauses on reading, so marking a device as POCT refiles its whole history.

const NO_VALUE = '?';
const NOT_EVIDENCE = '-';

const shelfFor = (value) => (isBlank(value) ? NO_VALUE : String(value));

// Filed by `series.device.isPoct`, a result is shelved by its device, so that shelves do not multiply with QC lots.
const shelfPath = ({filing}) => filing.by.replace(/\.\w+$/, '');

/** The `{type, shelf}` to which an edit moves the records that are shelved through the edited one. */
export const shelvesMovedBy = (before, after) =>
  allTypes.flatMap((type) => {
    const [link, key] = type.filing ? shelfPath(type).split('.') : [];
    const isMoved = key && type.fieldsByKey[link].to === after.type && before.values[key] !== after.values[key];
    return isMoved ? {type: type.id, shelf: shelfFor(after.values[key])} : [];
  });

export function shelfOf(type, record) {
  if (type.evidenceWhen && !holds(type.evidenceWhen, record)) {
    return NOT_EVIDENCE;
  }
  if (!type.filing) {
    return type.evidenceWhen ? NO_VALUE : '';
  }
  return shelfFor(valueAt(record, shelfPath(type)));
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
