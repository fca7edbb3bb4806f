import {RuleError} from '../../utilities/Errors';
import {joinParts} from '../../utilities/Text';
import {textOf} from '../definitions/Describe';
import {problem} from '../definitions/FieldReaders';
import {formulas} from '../definitions/Formulas';
import {areUnchanged, isBlank, keyOf, subjectOf} from '../definitions/Values';
import {holdersOfKeys} from '../reading/RecordQueries';
import {readEntries} from './Entries';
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
  for (const field of type.computedFields) {
    setValues(record, {[field.key]: formulas[field.compute](record)});
  }
  record.subject = subjectOf(type.id, record.values);
}

/** Gives records the values that depend on their neighbours: each other, and the saved ones. */
export async function judgeTogether(scope, type, records) {
  for (const judge of scope.rules('judge', type.id)) {
    await judge(scope, records);
  }
}

async function applyRules(scope, type, {record, problems}, previous, isJudged) {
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
  if (isJudged) {
    await judgeTogether(scope, type, [record]);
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

async function assessEach(scope, type, inputs, {previous, isJudged}) {
  const entries = await readEntries(scope, type, inputs, previous);
  for (const entry of entries) {
    await applyRules(scope, type, entry, previous, isJudged);
  }
  // Records from before their type had its unique key may share one, and stay editable.
  if (type.unique && !areUnchanged(type.unique, entries[0]?.record, previous)) {
    await markDuplicates(scope, type, entries);
  }
  return entries;
}

/**
 * Works out the record that each input would become, and what is wrong with it: `[{record, problems}]`. It writes
 * nothing, so forms call it on each change and saving calls it once more. `problems.record` refuses the whole record.
 */
export const assess = (scope, type, inputs, previous) => assessEach(scope, type, inputs, {previous, isJudged: true});

/** The same for a file's rows, whose neighbours are not known until all are checked. `judgeTogether` must follow. */
export const assessUnjudged = (scope, type, inputs) => assessEach(scope, type, inputs, {isJudged: false});
