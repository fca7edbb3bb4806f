import {RuleError} from '../../utilities/Errors';
import {joinParts} from '../../utilities/Text';
import {textOf} from '../definitions/Describe';
import {problem} from '../definitions/FieldReaders';
import {formulas} from '../definitions/Formulas';
import {areUnchanged, isBlank, keyOf, subjectOf} from '../definitions/Values';
import {holdersOfKeys} from '../reading/RecordQueries';
import {readEntries} from './Entries';
import {checkField, settleException} from './FieldProblems';

export function setValues(record, values) {
  for (const key in values) {
    const value = values[key];
    if (!isBlank(value)) {
      record.values[key] = value;
    } else if (key in record.values) {
      delete record.values[key];
    }
  }
}

export function compute(type, record) {
  type.computedFields.forEach((field) => setValues(record, {[field.key]: formulas[field.compute](record)}));
  record.subject = subjectOf(type.id, record.values);
}

/** Gives records the values that depend on their neighbours: each other, and the saved ones. */
export async function judgeTogether(scope, type, records) {
  for (const judge of scope.rules('judge', type.id)) {
    await judge(scope, records);
  }
}

// Most rules answer at once, and waiting for each of a file's rows would cost more than they do.
const isPending = (answer) => Boolean(answer?.then);

async function deriveEach(scope, type, records, derive, previous) {
  const linkKeys = type.linkFields.map(({key}) => key);
  const relinked = [];
  for (const record of records) {
    const answer = derive(scope, record, previous);
    const derived = (isPending(answer) ? await answer : answer) ?? {};
    setValues(record, derived);
    if (linkKeys.some((key) => key in derived)) {
      relinked.push(record);
    }
  }
  if (relinked.length > 0) {
    await scope.records.link(relinked);
  }
}

async function checkEach(scope, entries, check, previous) {
  for (const {record, problems} of entries) {
    try {
      const answer = check(scope, record, previous);
      const found = isPending(answer) ? await answer : answer;
      for (const key in found) {
        problems[key] ??= found[key];
      }
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      problems.record ??= error;
    }
  }
}

async function applyRules(scope, type, entries, {previous, isJudged}) {
  const records = entries.map(({record}) => record);
  const typedKeys = records.map(({values}) => Object.keys(values));
  const computeAll = () => records.forEach((record) => compute(type, record));
  computeAll();
  for (const derive of scope.rules('derive', type.id)) {
    await deriveEach(scope, type, records, derive, previous);
    computeAll();
  }
  for (const record of isJudged ? records : []) {
    await judgeTogether(scope, type, [record]);
  }
  type.inputFields.forEach((field) => checkField(type, field, entries, {previous, typedKeys}));
  if (type.contradictions) {
    entries.forEach((entry) => settleException(entry, previous));
  }
  for (const check of scope.rules('check', type.id)) {
    await checkEach(scope, entries, check, previous);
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
  await applyRules(scope, type, entries, {previous, isJudged});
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
