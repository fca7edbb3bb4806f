import {dayOf} from '../../utilities/Dates';
import {RuleError} from '../../utilities/Errors';
import {PHYSICAL_BOUNDS} from '../../utilities/Numbers';
import {joinParts} from '../../utilities/Text';
import {textOf} from '../definitions/Describe';
import {defaultsOf, problem, readFields} from '../definitions/FieldReaders';
import {formulas} from '../definitions/Formulas';
import {applies, areUnchanged, isBlank, keyOf, subjectOf, valueAt, valueOf} from '../definitions/Values';
import {holdersOfKeys} from '../reading/RecordQueries';
import {isSame} from './Changes';
import {fieldProblem, settleException} from './FieldProblems';

export function setValues(record, values) {
  for (const key in values) {
    if (isBlank(values[key])) {
      delete record.values[key];
    } else {
      record.values[key] = values[key];
    }
  }
}

export function compute(type, record) {
  for (const field of type.fields) {
    if (field.compute) {
      setValues(record, {[field.key]: formulas[field.compute](record)});
    }
  }
  record.subject = subjectOf(type.id, record.values);
}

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
function readMeasurements(scope, type, {record, problems}, input, previous) {
  for (const field of type.inputFields.filter(({key, measures, required}) => measures && (required || key in input))) {
    const quantity = valueAt(record, field.measures);
    const isAsBefore = previous && quantity === valueAt(previous, field.measures);
    const read = readTyped(scope, [{...PHYSICAL_BOUNDS[quantity], ...field}], input, isAsBefore && previous);
    Object.assign(record.values, read.values);
    Object.assign(problems, read.problems);
  }
}

/** What an earlier release saved where it did not apply stays until someone clears it. */
function dropInapplicable(type, {record, problems}, previous) {
  for (const field of type.inputFields.filter((one) => !applies(one, record))) {
    if (!previous || applies(field, previous) || isBlank(previous.values[field.key])) {
      delete record.values[field.key];
      delete problems[field.key];
    }
  }
}

function readEntry(scope, type, input, keptValues, previous) {
  const {values: read, problems} = readTyped(
    scope,
    type.inputFields.filter((field) => !field.measures),
    input,
    previous,
  );
  const usual = previous || {occurredAt: scope.now, operatorId: scope.operatorId};
  const {occurredAt = usual.occurredAt, operatorId = usual.operatorId, ...values} = read;
  const record = {
    ...previous,
    type: type.id,
    category: type.category,
    kind: type.kind,
    values: Object.assign({}, keptValues, values),
    occurredAt,
    day: occurredAt === previous?.occurredAt ? previous.day : dayOf(occurredAt),
    operatorId,
  };
  return {record, problems};
}

async function applyRules(scope, type, {record, problems}, previous) {
  const typedKeys = Object.keys(record.values);
  compute(type, record);
  for (const derive of scope.rules('derive', type.id)) {
    const derived = (await derive(scope, record, previous)) ?? {};
    setValues(record, derived);
    if (type.linkFields.some(({key}) => key in derived)) {
      await scope.records.link([record]);
    }
    compute(type, record);
  }
  for (const field of type.inputFields) {
    const found = problems[field.key] ?? fieldProblem(type, field, record, previous, typedKeys.includes(field.key));
    if (found) {
      problems[field.key] = found;
    }
  }
  if (type.contradictions) {
    settleException({record, problems}, previous);
  }
  for (const check of scope.rules('check', type.id)) {
    try {
      Object.assign(problems, await check(scope, record, previous), {...problems});
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      problems.record ??= error;
    }
  }
}

async function markDuplicates(scope, type, entries) {
  const keys = entries.map(({record}) => keyOf(type, type.unique, record.values));
  const holders = await holdersOfKeys(scope, type.id, keys);
  entries.forEach(({record, problems}, index) => {
    if (holders.has(keys[index]) && holders.get(keys[index]) !== record.id) {
      const value = joinParts(...type.unique.map((key) => textOf(record, key)));
      problems[type.unique[0]] ??= problem('duplicate', {value});
    } else if (Object.keys(problems).length === 0) {
      holders.set(keys[index], index);
    }
  });
}

/**
 * Works out the record that each input would become, and what is wrong with it: `[{record, problems}]`. It writes
 * nothing, so forms call it on each change and saving calls it once more. `problems.record` refuses the whole record.
 */
export async function assess(scope, type, inputs, previous) {
  const defaults = previous ? {} : defaultsOf(type.fields, scope);
  // An edit keeps whatever is not typed in: derived values, and those of fields that a later release dropped.
  const keptValues = Object.fromEntries(
    Object.entries(previous?.values ?? defaults).filter(([key]) => !type.inputFields.includes(type.fieldsByKey[key])),
  );
  const entries = inputs.map((input) =>
    readEntry(scope, type, Object.assign({}, defaults, input), keptValues, previous),
  );
  await scope.records.link(entries.map((entry) => entry.record));
  for (const [index, entry] of entries.entries()) {
    readMeasurements(scope, type, entry, inputs[index] ?? {}, previous);
    dropInapplicable(type, entry, previous);
    await applyRules(scope, type, entry, previous);
  }
  // Records from before their type had its unique key may share one, and stay editable.
  if (type.unique && !areUnchanged(type.unique, entries[0]?.record, previous)) {
    await markDuplicates(scope, type, entries);
  }
  return entries;
}
