import Big from 'big.js';
import {problem, readFields} from '../records/definitions/FieldReaders';
import {areUnchanged, isBlank} from '../records/definitions/Values';
import {periodOn} from '../records/history/EffectiveDated';
import {sameNameKey} from '../utilities/Text';
import {expectedChoicesOf, findChoice, refusal} from './Items';

// An entry's `answers` are its checklist's items as they were on its day, each with its `answer` and `verdict`.

export const AS_EXPECTED = {key: 'outcome', is: 'as_expected'};
export const UNEXPECTED = 'not_as_expected';

const NUMBER = {key: 'answer', type: 'number'};

export const isAnswered = ({answer}) => !isBlank(answer);

export const isUnexpected = ({verdict}) => verdict === 'fail';

export const rowFor = (rows, item) => rows?.find((row) => sameNameKey(row.item) === sameNameKey(item));

/** `{value}` in its stored form, or `{fault}`. */
function readAnswer(item, typed) {
  if (item.answerType === 'number') {
    const {values, problems} = readFields([NUMBER], {answer: typed});
    return {value: values.answer, fault: problems.answer};
  }
  const value = item.answerType === 'text' ? typed : findChoice(item, typed);
  return value ? {value} : {fault: problem('notAnOption')};
}

/** Text, and a number with no limits, are kept and not judged. */
function verdictOn(item, answer) {
  const {answerType, min, max} = item;
  if (answerType === 'text' || (answerType === 'number' && !min && !max)) {
    return {};
  }
  const isExpected =
    answerType === 'number'
      ? Big(answer).gte(min ?? answer) && Big(answer).lte(max ?? answer)
      : expectedChoicesOf(item).includes(answer);
  return {verdict: isExpected ? 'pass' : 'fail'};
}

/** The items with what was typed for them, `[{item, answer}]`. What cannot be read stays as typed, with no verdict. */
export const judge = (items, typed) =>
  (items ?? []).map(({answer, verdict, ...item}) => {
    const text = String(rowFor(typed, item.item)?.answer ?? '').trim();
    const {value} = text ? readAnswer(item, text) : {};
    return {...item, ...(text && {answer: value ?? text}), ...(value && verdictOn(item, value))};
  });

export const faultOf = (row) => (isAnswered(row) ? readAnswer(row, row.answer).fault : undefined);

/** A remark may be left out, unless there is nothing else to answer. */
export const unansweredIn = (rows) =>
  rows.filter(
    (row) =>
      !isAnswered(row) &&
      (row.answerType !== 'text' || rows.every((one) => one.answerType === 'text' && !isAnswered(one))),
  );

/**
 * A saved entry keeps its own items for as long as the values under `keys`, of which the first links to its checklist,
 * stay the same, and its date is not corrected across a change of that checklist.
 */
export function keepsItems(keys, record, previous) {
  const periods = record.links[keys[0]]?.values.periods ?? [];
  return areUnchanged(keys, record, previous) && periodOn(periods, record.day) === periodOn(periods, previous.day);
}

export const answersOf = (record, previous, keys, items) =>
  judge(keepsItems(keys, record, previous) ? previous.values.answers : items, record.values.answers);

/** The values of an entry that has to answer its whole checklist. */
export function withOutcome(answers) {
  const unexpected = answers.filter(isUnexpected).map(({item}) => item);
  const isComplete = answers.length > 0 && unansweredIn(answers).length === 0 && !answers.some(faultOf);
  const outcome = isComplete ? AS_EXPECTED.is : null;
  return {answers, unexpected: unexpected.join(', '), outcome: unexpected.length > 0 ? UNEXPECTED : outcome};
}

export function checkReadable({answers = []}) {
  const unreadable = answers.find(faultOf);
  return unreadable ? {answers: refusal('unreadable', {item: unreadable.item})} : {};
}

export function checkComplete(scope, {values}) {
  const left = unansweredIn(values.answers ?? []);
  return {
    ...(left.length > 0 && {answers: refusal('unanswered', {item: left[0].item, count: left.length - 1})}),
    ...checkReadable(values),
  };
}
