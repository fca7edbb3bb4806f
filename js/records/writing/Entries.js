import {dayOf} from '../../utilities/Dates';
import {onceEach} from '../../utilities/Lists';
import {PHYSICAL_BOUNDS} from '../../utilities/Numbers';
import {dropAssumedDate} from '../definitions/DateOrder';
import {defaultsOf, readFields} from '../definitions/FieldReaders';
import {applies, isBlank, valueAt, valueOf} from '../definitions/Values';
import {isSame} from './Changes';

function readTyped(scope, fields, input, previous) {
  const {values, problems} = readFields(fields, input, scope);
  // A value that was saved stays good when the clock is put back, or when a later release narrows its field.
  for (const key of previous ? Object.keys(problems) : []) {
    if (!isBlank(input[key]) && isSame(input[key], valueOf(previous, key))) {
      values[key] = input[key];
      delete problems[key];
    }
  }
  return {values, problems};
}

/** A number's physical bounds follow from what it `measures`, which may be known only through the record's links. */
function measurementReader(scope, field, previous) {
  const boundedBy = onceEach((quantity) => [{...PHYSICAL_BOUNDS[quantity], ...field}]);
  return ({record, problems}, input) => {
    if (field.required || field.key in input) {
      const quantity = valueAt(record, field.measures);
      const isAsBefore = previous && quantity === valueAt(previous, field.measures);
      const read = readTyped(scope, boundedBy(quantity), input, isAsBefore && previous);
      Object.assign(record.values, read.values);
      Object.assign(problems, read.problems);
    }
  };
}

/** What an earlier release saved where it did not apply stays until someone clears it. */
function dropInapplicable(fields, {record, problems}, previous) {
  for (const field of fields.filter((one) => !applies(one, record))) {
    if (!previous || applies(field, previous) || isBlank(previous.values[field.key])) {
      delete record.values[field.key];
      delete problems[field.key];
    }
  }
}

function entryReader(scope, type, previous) {
  const fields = type.inputFields.filter((field) => !field.measures);
  const defaults = previous ? {} : defaultsOf(type.fields, scope);
  const usual = previous || {occurredAt: scope.now, operatorId: scope.operatorId};
  // An edit keeps whatever is not typed in: derived values, and those of fields that a later release dropped.
  const keptValues = Object.fromEntries(
    Object.entries(previous?.values ?? defaults).filter(([key]) => !type.inputFields.includes(type.fieldsByKey[key])),
  );
  return (input) => {
    const {values: read, problems} = readTyped(scope, fields, Object.assign({}, defaults, input), previous);
    const {occurredAt = usual.occurredAt, operatorId = usual.operatorId, ...values} = read;
    const record = {
      type: type.id,
      category: type.category,
      kind: type.kind,
      values: Object.assign({}, keptValues, values),
      occurredAt,
      day: occurredAt === previous?.occurredAt ? previous.day : dayOf(occurredAt),
      operatorId,
    };
    return {record: previous ? {...previous, ...record} : record, problems};
  };
}

/** Each input as a record with its links, before any rule has run, and what could not be read: `[{record, problems}]`. */
export async function readEntries(scope, type, inputs, previous) {
  const entries = inputs.map(entryReader(scope, type, previous));
  await scope.records.link(entries.map((entry) => entry.record));
  const measurements = type.inputFields
    .filter(({measures}) => measures)
    .map((field) => measurementReader(scope, field, previous));
  const conditional = type.inputFields.filter(({appliesWhen}) => appliesWhen);
  entries.forEach((entry, index) => {
    const input = inputs[index] ?? {};
    measurements.forEach((readInto) => readInto(entry, input));
    dropInapplicable(conditional, entry, previous);
    dropAssumedDate(type, entry.record, input);
  });
  return entries;
}
