import {onceEach} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {conditions} from './Conditions';
import {typeOf} from './Definitions';

export const isBlank = (value) => value === undefined || value === null || value.length === 0;

/** `occurredAt` and `operatorId` sit on the record itself, and not among its values. */
export const isOwnKey = (key) => key === 'occurredAt' || key === 'operatorId';

export const valueOf = (record, key) => (isOwnKey(key) ? record[key] : record.values[key]);

/** What a link's value leads to. That of a `multiple` one is a list. */
export const targetsOf = (value, find) => (Array.isArray(value) ? value.map((id) => find(id)) : find(value));

/** Gives a function from a record to its value at a path that may follow links, such as `series.device.isPoct`. */
export const readerAt = onceEach((path) => {
  const [key, ...rest] = path.split('.');
  if (rest.length === 0) {
    return isOwnKey(key) ? (record) => record[key] : ({values}) => values[key];
  }
  const readOn = readerAt(rest.join('.'));
  return ({links}) => links[key] && readOn(links[key]);
});

export const valueAt = (record, path) => readerAt(path)(record);

export const areUnchanged = (keys, record, previous) =>
  Boolean(previous) && keys.every((key) => valueOf(record, key) === valueOf(previous, key));

/** Those of its type's `contradictions` against which a record was passed. */
export function contradictionsOf(record) {
  const {passWhen, contradictions} = typeOf(record.type);
  return contradictions && holds(passWhen, record) ? contradictions.filter(({when}) => holds(when, record)) : [];
}

export const isException = (record) => contradictionsOf(record).length > 0;

const namedConditions = {...conditions, isException};

/** A condition as a function of a record, for asking it of many. */
export function testOf(condition) {
  if (typeof condition === 'string') {
    return namedConditions[condition];
  }
  const read = readerAt(condition.field);
  const wanted = condition.in;
  if (!wanted) {
    return (record) => !isBlank(read(record));
  }
  return (record) => {
    const value = read(record);
    return Array.isArray(value) ? value.some((one) => wanted.includes(one)) : wanted.includes(value);
  };
}

export const holds = (condition, record) => Boolean(testOf(condition)(record));

export const isShown = (field, record) => !field.hidden && (!field.shownWhen || holds(field.shownWhen, record));

/** Gives a test of whether a record must fill this field, unless none must. */
export const requirementOf = ({required, requiredWhen}) =>
  required ? () => true : requiredWhen && testOf(requiredWhen);

export const isRequired = (field, record) => Boolean(requirementOf(field)?.(record));

export const applies = (field, record) => !field.appliesWhen || holds(field.appliesWhen, record);

const firstStateAmong = (isWanted) =>
  onceEach((typeId) => {
    const states = typeOf(typeId).states.filter(isWanted);
    const tests = states.map(({when}) => (when ? testOf(when) : () => true));
    return (record) => states.find((_, index) => tests[index](record));
  });

const stateReaderOf = firstStateAmong(() => true);
const lastingStateReaderOf = firstStateAmong(({live}) => !live);

/** The record's `{id, label, tone}`, if one of its type's states holds. A pass against its figures is never green. */
export function stateOf(record) {
  const state = record.withheld ? undefined : stateReaderOf(record.type)(record);
  return state?.tone === 'done' && isException(record) ? {...state, tone: 'warning', byException: true} : state;
}

/** The state that is stored and searched. A `live` one can change while the record does not. */
export const lastingStateOf = (record) => lastingStateReaderOf(record.type)(record);

export function isInactive(record) {
  const {inactiveWhen} = typeOf(record.type);
  return Boolean(inactiveWhen) && holds(inactiveWhen, record);
}

/** One key for some of a record's values, in which text ignores case and outer spaces. */
export const keyOf = (type, keys, values) =>
  keys.map((key) => (type.fieldsByKey[key].type === 'text' ? sameNameKey(values[key] ?? '') : values[key])).join('|');

// A field that a lab may never use adds nothing while it is blank, or says what a blank means.
const addsToSubject = ({onceSetUp, blankMeans}, value) => (value ? value !== blankMeans : !onceSetUp && !blankMeans);

const subjectReaderOf = onceEach((typeId) => {
  const type = typeOf(typeId);
  const {subject, fieldsByKey} = type;
  if (subject?.length === 1 && fieldsByKey[subject[0]].type === 'link') {
    return (values) => String(values[subject[0]] ?? '');
  }
  const keysFor = (values) => subject.filter((key) => addsToSubject(fieldsByKey[key], values[key]));
  return (values) => (subject ? keyOf(type, keysFor(values), values) : null);
});

/** What a record of this type with these values is about. A subject of one link is that link's id. */
export const subjectOf = (typeId, values) => subjectReaderOf(typeId)(values);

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
