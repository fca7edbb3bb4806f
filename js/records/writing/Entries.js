import {dayOf} from '../../utilities/Dates';
import {onceEach, onceInARow} from '../../utilities/Lists';
import {PHYSICAL_BOUNDS} from '../../utilities/Numbers';
import {dropAssumedDate} from '../definitions/DateOrder';
import {defaultsOf, readField} from '../definitions/FieldReaders';
import {applies, isBlank, isOwnKey, readerAt, valueOf} from '../definitions/Values';
import {isSame} from './Changes';
import {keepOrderOfEntry} from './EntryTimes';

// Inputs are read a field at a time, so that a file of thousands pays once for what depends only on the field.

/** Gives a function from what was typed for a field to `{value}` or `{problem}`. */
function readerOf(scope, field, previous) {
  function read(typed) {
    const found = readField(field, typed, scope);
    // A value that was saved stays good when the clock is put back, or when a later release narrows its field.
    const wasSaved = found.problem && previous && !isBlank(typed) && isSame(typed, valueOf(previous, field.key));
    return wasSaved ? {value: typed} : found;
  }
  // Each record needs a list of its own.
  if (field.multiple || field.type === 'table') {
    return read;
  }
  return field.type === 'datetime' ? onceInARow(read) : onceEach(read);
}

/** A number's physical bounds follow from what it `measures`, which may be known only through the record's links. */
function measurementReaderOf(scope, field, previous) {
  const quantityOf = readerAt(field.measures);
  const readerFor = onceEach((quantity) => {
    const isAsBefore = previous && quantity === quantityOf(previous);
    return readerOf(scope, {...PHYSICAL_BOUNDS[quantity], ...field}, isAsBefore && previous);
  });
  return (typed, record) => readerFor(quantityOf(record))(typed);
}

function readColumn(entries, inputs, {key}, read) {
  const isOwn = isOwnKey(key);
  entries.forEach(({record, problems}, index) => {
    const {value, problem} = read(inputs[index][key], record);
    if (problem) {
      problems[key] = problem;
    } else if (value !== undefined) {
      (isOwn ? record : record.values)[key] = value;
    }
  });
}

/** What an earlier release saved where it did not apply stays until someone clears it. */
function dropInapplicable(field, {record, problems}, previous) {
  if (!applies(field, record) && (!previous || applies(field, previous) || isBlank(previous.values[field.key]))) {
    delete record.values[field.key];
    delete problems[field.key];
  }
}

/** Gives a function that makes an entry into which nothing has been read. */
function blankEntries(scope, type, previous, defaults) {
  const {occurredAt, operatorId} = previous || {occurredAt: scope.now, operatorId: scope.operatorId};
  // An edit keeps whatever is not typed in: derived values, and those of fields that a later release dropped.
  const kept = Object.fromEntries(
    Object.entries(previous?.values ?? defaults).filter(([key]) => !type.inputFields.includes(type.fieldsByKey[key])),
  );
  const {id, category, kind} = type;
  return () => {
    const record = {type: id, category, kind, values: Object.assign({}, kept), occurredAt, day: undefined, operatorId};
    return {record: previous ? {...previous, ...record} : record, problems: {}};
  };
}

/** Each input as a record with its links, before any rule has run, and what could not be read: `[{record, problems}]`. */
export async function readEntries(scope, type, given, previous) {
  const inputs = given.map((input) => input ?? {});
  const defaults = previous ? {} : defaultsOf(type.fields, scope);
  const whole = Object.keys(defaults).length > 0 ? inputs.map((input) => Object.assign({}, defaults, input)) : inputs;
  const fields = type.inputFields.filter(
    ({key, required}) => required || whole.some((input) => input[key] !== undefined),
  );
  const entries = inputs.map(blankEntries(scope, type, previous, defaults));
  const records = entries.map(({record}) => record);

  for (const field of fields.filter(({measures}) => !measures)) {
    readColumn(entries, whole, field, readerOf(scope, field, previous));
  }
  const dayAt = onceInARow(dayOf);
  records.forEach((record) => {
    record.day = record.occurredAt === previous?.occurredAt ? previous.day : dayAt(record.occurredAt);
  });
  await scope.records.link(records);
  if (!previous) {
    await keepOrderOfEntry(scope, type, records, inputs);
  }
  for (const field of fields.filter(({measures}) => measures)) {
    readColumn(entries, inputs, field, measurementReaderOf(scope, field, previous));
  }
  for (const field of type.inputFields.filter(({appliesWhen}) => appliesWhen)) {
    entries.forEach((entry) => dropInapplicable(field, entry, previous));
  }
  if (type.ownDate) {
    records.forEach((record, index) => dropAssumedDate(type, record, inputs[index]));
  }
  return entries;
}
