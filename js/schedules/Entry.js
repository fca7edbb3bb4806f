import {typeOf} from '../records/definitions/Definitions';
import {aboutKeysOf} from './Dormancy';
import {deadlineOf} from './Items';

// A second supplier or staff profile would be a duplicate, so these are renewed by changing their date.
const RENEWED_IN_PLACE = ['supplier.provider', 'personnel.profile'];

const HANDLED_ON_ITS_PAGE = ['document', 'reagent.lot', 'nonconformity', 'eqa.round'];

// Context only: never a measured value, a date or an outcome.
function contextOf({type, record}) {
  if (record.type === 'equipment') {
    return {device: record.id};
  }
  if (record.type === 'maintenance.plan') {
    return {device: record.values.device, plan: record.id};
  }
  if (typeOf(type).cycleFromSetUp && record.type !== type) {
    return {[typeOf(type).subject[0]]: record.id};
  }
  const keys = [...typeOf(record.type).subject, ...aboutKeysOf(record)].filter((key) => key in record.values);
  return Object.fromEntries(keys.map((key) => [key, record.values[key]]));
}

/** How an item is cleared: `{open: record}`, `{edit: record}` or `{add: type, prefill}`. */
export function entryOf(item) {
  const {sourceType, type, record} = item;
  const deadline = deadlineOf(item);
  const needsReturnFirst = record.values.status === 'out_of_service' && sourceType !== 'maintenance';
  if (needsReturnFirst || HANDLED_ON_ITS_PAGE.includes(type)) {
    return {open: record};
  }
  const isEdit = deadline && (!deadline.renewed || RENEWED_IN_PLACE.includes(type));
  return isEdit ? {edit: record} : {add: type, prefill: contextOf(item)};
}
