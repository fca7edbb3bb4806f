import {onceEach} from '../../utilities/Lists';
import {allTypes} from '../definitions/Definitions';
import {isWithdrawn} from '../definitions/SignOff';
import {holds, isBlank, valueAt} from '../definitions/Values';

// A record's filing key is the one value that decides which further clauses it is evidence for. Counts are kept by type
// and filing key, and filing keys are turned into clauses on reading, so marking a device as POCT refiles its whole history.

const NO_VALUE = '?';
export const NOT_EVIDENCE = '-';

const filingKeyFor = (value) => (isBlank(value) ? NO_VALUE : String(value));

// Filed by `series.device.isPoct`, a result is filed by its device, so that filing keys do not multiply with QC lots.
const filingPath = onceEach(({filing}) => filing.by.replace(/\.\w+$/, ''));

const FILED_TYPES = allTypes.filter(({filing}) => filing);

/** The `{type, filingKey}` to which an edit moves the records that are filed through the edited one. */
export const filingKeysMovedBy = (before, after) =>
  FILED_TYPES.flatMap((type) => {
    const [link, key] = filingPath(type).split('.');
    const isMoved = key && type.fieldsByKey[link].to === after.type && before.values[key] !== after.values[key];
    return isMoved ? {type: type.id, filingKey: filingKeyFor(after.values[key])} : [];
  });

export function filingKeyOf(type, record) {
  if (isWithdrawn(record) || (type.evidenceWhen && !holds(type.evidenceWhen, record))) {
    return NOT_EVIDENCE;
  }
  if (!type.filing) {
    return type.evidenceWhen || type.signOff ? NO_VALUE : '';
  }
  return filingKeyFor(valueAt(record, filingPath(type)) ?? record.values[type.filing.or]);
}

/** The clauses for a filing key. `value` is what `filing.by` leads to from it, as text. */
export function clausesOfFilingKey(type, filingKey, value) {
  if (filingKey === NOT_EVIDENCE) {
    return [];
  }
  if (!type.filing || filingKey === NO_VALUE || isBlank(value)) {
    return type.clauseRefs;
  }
  return [...type.clauseRefs, ...(type.filing.clauses ? (type.filing.clauses[value] ?? []) : value.split(','))];
}
