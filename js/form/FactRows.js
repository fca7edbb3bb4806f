import {t, translateDefinition} from '../locale/Locale';
import {isCorrected} from '../records/definitions/Corrected';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, textOf} from '../records/definitions/Describe';
import {isShown, stateOf, valueOf} from '../records/definitions/Values';
import {dayOf} from '../utilities/Dates';

const isEvent = (field) => field.past && !field.month;

// A day with no time comes after the times on it.
function timeOf(record, {key, type}) {
  const value = valueOf(record, key);
  return type === 'datetime' ? `${dayOf(value)} ${value}` : `${value}~`;
}

/** Each thing that happened moves up, to stand before the first that came after it. */
function inOrderOfTime(record, fields) {
  const ordered = [];
  for (const field of fields) {
    const cameAfter = (other) =>
      [field, other].every((one) => isEvent(one) && valueOf(record, one.key)) &&
      timeOf(record, other) > timeOf(record, field);
    const place = ordered.findIndex(cameAfter);
    ordered.splice(place < 0 ? ordered.length : place, 0, field);
  }
  return ordered;
}

/** Whether a field says no more than the record's chip does. */
function repeatsState(record, field) {
  const {when, label} = stateOf(record);
  const decidesAlone = when?.field === field.key && when.in?.length === 1;
  return (
    translateDefinition(field.label) === t('form.state') ||
    (field.type === 'bool' && decidesAlone && Boolean(field.compute || field.derived || field.label === label))
  );
}

/** The fields that a record's view lists beside its state. */
export function factFieldsOf(record) {
  const {register, fields, allFields} = typeOf(record.type);
  const filled = (register ? fields : allFields).filter(
    (field) =>
      field.type !== 'table' && isShown(field, record) && (textOf(record, field.key) || isCorrected(record, field.key)),
  );
  return inOrderOfTime(record, chipOf(record) ? filled.filter((field) => !repeatsState(record, field)) : filled);
}
