import {sameNameKey} from '../../utilities/Text';
import {conditions} from './Conditions';
import {typeOf} from './Definitions';

export const isBlank = (value) => value === undefined || value === null || value.length === 0;

/** A field's value. `occurredAt` and `operatorId` sit on the record itself. */
export const valueOf = (record, key) =>
  key === 'occurredAt' || key === 'operatorId' ? record[key] : record.values[key];

/** What a link's value leads to. That of a `multiple` one is a list. */
export const targetsOf = (value, find) => (Array.isArray(value) ? value.map((id) => find(id)) : find(value));

/** The value at a path that may follow links, such as `series.device.isPoct`. */
export function valueAt(record, path) {
  const dot = path.indexOf('.');
  if (dot < 0) {
    return valueOf(record, path);
  }
  const linked = record.links[path.slice(0, dot)];
  return linked && valueAt(linked, path.slice(dot + 1));
}

export const areUnchanged = (keys, record, previous) =>
  Boolean(previous) && keys.every((key) => valueOf(record, key) === valueOf(previous, key));

/** Those of its type's `contradictions` against which a record was passed. */
export function contradictionsOf(record) {
  const {passWhen, contradictions} = typeOf(record.type);
  return contradictions && holds(passWhen, record) ? contradictions.filter(({when}) => holds(when, record)) : [];
}

export const isException = (record) => contradictionsOf(record).length > 0;

const namedConditions = {...conditions, isException};

export function holds(condition, record) {
  if (typeof condition === 'string') {
    return Boolean(namedConditions[condition](record));
  }
  const value = valueAt(record, condition.field);
  if (!condition.in) {
    return !isBlank(value);
  }
  return Array.isArray(value) ? value.some((one) => condition.in.includes(one)) : condition.in.includes(value);
}

export const isShown = (field, record) => !field.hidden && (!field.shownWhen || holds(field.shownWhen, record));

export const isRequired = (field, record) =>
  Boolean(field.required || (field.requiredWhen && holds(field.requiredWhen, record)));

export const applies = (field, record) => !field.appliesWhen || holds(field.appliesWhen, record);

/** The record's `{id, label, tone}`, if one of its type's states holds. A pass against its figures is never green. */
export function stateOf(record) {
  const state = record.withheld ? undefined : typeOf(record.type).states.find(({when}) => !when || holds(when, record));
  return state?.tone === 'done' && isException(record) ? {...state, tone: 'warning', byException: true} : state;
}

/** The state that is stored and searched. A `live` one can change while the record does not. */
export const lastingStateOf = (record) =>
  typeOf(record.type).states.find(({when, live}) => !live && (!when || holds(when, record)));

export function isInactive(record) {
  const {inactiveWhen} = typeOf(record.type);
  return Boolean(inactiveWhen) && holds(inactiveWhen, record);
}

/** One key for some of a record's values, in which text ignores case and outer spaces. */
export const keyOf = (type, keys, values) =>
  keys.map((key) => (type.fieldsByKey[key].type === 'text' ? sameNameKey(values[key] ?? '') : values[key])).join('|');

// A field that a lab may never use adds nothing while it is blank, or says what a blank means.
const addsToSubject = ({onceSetUp, blankMeans}, value) => (value ? value !== blankMeans : !onceSetUp && !blankMeans);

/** What a record of this type with these values is about. A subject of one link is that link's id. */
export function subjectOf(typeId, values) {
  const type = typeOf(typeId);
  const keys = type.subject?.filter((key) => addsToSubject(type.fieldsByKey[key], values[key]));
  return keys ? keyOf(type, keys, values) : null;
}

const enteredValue = (record, {key, inheritedWhen}) =>
  inheritedWhen && holds(inheritedWhen, record) ? null : (valueOf(record, key) ?? null);

/** What was entered for a record, in the shape that adding and editing take. */
export const inputOf = (record) =>
  Object.fromEntries(typeOf(record.type).inputFields.map((field) => [field.key, enteredValue(record, field)]));

/** The master that a linked copy follows. Once its device has left the group, it follows none. */
export const masterOf = ({links: {master, device}}) =>
  master && master.values.group === device.values.group ? master : undefined;

/** Whether a lab with these counts by category has a use for a field. */
export const isSetUp = (field, counts) => !field.onceSetUp || counts[field.to] > 0;
