import Big from 'big.js';
import {translateDefinition} from '../../locale/Locale';
import {dayOf} from '../../utilities/Dates';
import {RuleError} from '../../utilities/Errors';
import {joinParts} from '../../utilities/Text';
import {typesOf} from '../definitions/Definitions';
import {textOf} from '../definitions/Describe';
import {defaultsOf, problem, readFields} from '../definitions/FieldReaders';
import {formulas} from '../definitions/Formulas';
import {isBlank, isRequired, keyOf, subjectOf, valueOf} from '../definitions/Values';
import {holdersOfKeys} from '../reading/RecordQueries';
import {isSame} from './Changes';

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

function readEntry(scope, type, input, keptValues, previous) {
  const {values: read, problems} = readFields(type.inputFields, input, scope);
  // A value that was saved stays good when the clock is put back, or when a later release narrows its field.
  for (const key of previous ? Object.keys(problems) : []) {
    if (!isBlank(input[key]) && isSame(input[key], valueOf(previous, key))) {
      read[key] = input[key];
      delete problems[key];
    }
  }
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

const areUnchanged = (keys, record, previous) =>
  Boolean(previous) && keys.every((key) => valueOf(record, key) === valueOf(previous, key));

function linkProblem(type, field, record, previous) {
  const target = record.links[field.key];
  if (field.type === 'operator') {
    const isNewSignature = field.key === 'operatorId' && record.operatorId !== previous?.operatorId;
    return !target || (isNewSignature && !target.active) ? problem('operatorGone') : undefined;
  }
  const isAnother = target && !target.deletedAt && target.id !== record.id;
  if (!isAnother || !(field.to === 'any' || typesOf(field.to).some(({id}) => id === target.type))) {
    return problem('linkGone');
  }
  const isElsewhere = field.within && target.values[field.within] !== record.values[field.within];
  if (isElsewhere && !areUnchanged([field.key, field.within], record, previous)) {
    return problem('linkElsewhere', {other: translateDefinition(type.fieldsByKey[field.within].label)});
  }
}

const boundOf = (field) => field.notBefore ?? field.notAfter ?? field.atMost;

function orderProblem(type, field, record, previous) {
  const other = type.fieldsByKey[boundOf(field)];
  const pair = [field, other].map(({key}) => valueOf(record, key));
  if (pair.some(isBlank) || areUnchanged([field.key, other.key], record, previous)) {
    return undefined;
  }
  const params = {other: translateDefinition(other.label)};
  const [value, bound] = pair.map((time) => (field.type !== other.type && time.includes('T') ? dayOf(time) : time));
  if (field.atMost) {
    return Big(value).gt(bound) && problem('aboveField', params);
  }
  return field.notBefore
    ? value < bound && problem('beforeField', params)
    : value > bound && problem('afterField', params);
}

function fieldProblem(type, field, record, previous) {
  if (isBlank(valueOf(record, field.key))) {
    return isRequired(field, record) ? problem('required') : undefined;
  }
  if (field.type === 'link' || field.type === 'operator') {
    return linkProblem(type, field, record, previous);
  }
  return boundOf(field) && orderProblem(type, field, record, previous);
}

async function applyRules(scope, type, {record, problems}, previous) {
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
    const found = problems[field.key] ?? fieldProblem(type, field, record, previous);
    if (found) {
      problems[field.key] = found;
    }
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
  for (const entry of entries) {
    await applyRules(scope, type, entry, previous);
  }
  // Records from before their type had its unique key may share one, and stay editable.
  if (type.unique && !areUnchanged(type.unique, entries[0]?.record, previous)) {
    await markDuplicates(scope, type, entries);
  }
  return entries;
}
