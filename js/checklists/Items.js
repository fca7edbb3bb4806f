import Big from 'big.js';
import {isBlank} from '../records/definitions/Values';
import {distinct} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

// A checklist is a record's `items`: `[{item, answerType, unit, min, max, choices, expected}]`.

export const TICKED = 'Yes';

export const refusal = (name, params) => ({key: `checklists.problems.${name}`, params});

const RANGE_WORDS = ['to', '-', '–'];
const OWN_KEYS = {number: ['min', 'max', 'unit'], choice: ['choices', 'expected']};

const keyOf = (text) => sameNameKey(text).replace(/\s/g, '');

// Semicolons or lines let a choice hold a comma, as "1,005; 1,010" does.
const partsOf = (text = '', holdsCommas = /[;\n]/.test(text)) =>
  text
    .split(holdsCommas ? /[;\n]/ : /[,;]/)
    .map((part) => part.trim())
    .filter(Boolean);

export const choicesOf = ({answerType, choices}) => (answerType === 'tick' ? [TICKED, 'No'] : partsOf(choices));

const expectedPartsOf = (item) =>
  partsOf(
    item.expected,
    choicesOf(item).some((choice) => choice.includes(',')),
  );

export const findChoice = (item, text) => choicesOf(item).find((choice) => keyOf(choice) === keyOf(text));

/** The choices that "2+" or "2+ to 4+" stands for. None, if it names no choice. */
function choicesIn(part, choices) {
  const [wanted, keys] = [keyOf(part), choices.map(keyOf)];
  if (keys.includes(wanted)) {
    return [choices[keys.indexOf(wanted)]];
  }
  for (const [first, start] of keys.entries()) {
    const last = keys.findIndex((end) => RANGE_WORDS.some((word) => start + word + end === wanted));
    if (last >= 0) {
      return choices.slice(Math.min(first, last), Math.max(first, last) + 1);
    }
  }
  return [];
}

export const expectedChoicesOf = (item) =>
  item.answerType === 'tick' ? [TICKED] : expectedPartsOf(item).flatMap((part) => choicesIn(part, choicesOf(item)));

function choiceProblems(item) {
  const [choices, expected] = [choicesOf(item), expectedPartsOf(item)];
  const unknown = expected.find((part) => choicesIn(part, choices).length === 0);
  if (choices.length < 2) {
    return {choices: refusal('fewChoices')};
  }
  if (distinct(choices.map(keyOf)).length < choices.length) {
    return {choices: refusal('repeatedChoice')};
  }
  if (expected.length === 0) {
    return {expected: {key: 'problems.required'}};
  }
  return unknown ? {expected: refusal('notAChoice', {text: unknown})} : {};
}

function problemsOf(item) {
  const {answerType, min, max} = item;
  // Limits on a tick would look as if they were applied.
  const stray = Object.keys(OWN_KEYS)
    .flatMap((type) => (type === answerType ? [] : OWN_KEYS[type]))
    .find((key) => !isBlank(item[key]));
  if (stray) {
    return {[stray]: refusal('notForThisType')};
  }
  if (answerType === 'choice') {
    return choiceProblems(item);
  }
  return min && max && Big(min).gt(max) ? {min: refusal('aboveMaximum')} : {};
}

/** `{items: problem}` if `problemsIn(item)` finds fault with any cell. */
export function checkEachItem(items = [], problemsIn) {
  const faulty = items.map((item, index) => [index, problemsIn(item)]).filter(([, own]) => Object.keys(own).length > 0);
  const params = {count: faulty.length, first: faulty[0]?.[0] + 1};
  return faulty.length > 0 ? {items: {key: 'table.problems.inRows', params, cells: Object.fromEntries(faulty)}} : {};
}

const impliedTypeOf = (item) =>
  Object.keys(OWN_KEYS).find((type) => OWN_KEYS[type].some((key) => !isBlank(item[key]))) ?? 'tick';

/** The rules of a type that holds a checklist. */
export const itemRules = {
  derive: (scope, {values}) => ({
    items: values.items?.map(({item, answerType, ...rest}) => ({
      item,
      answerType: answerType ?? impliedTypeOf(rest),
      ...rest,
    })),
  }),
  check: (scope, {values}) => checkEachItem(values.items, problemsOf),
};
