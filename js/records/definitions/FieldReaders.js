import {addMonths, isDay, startOfMonth} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {boundsProblem, commaIn, readNumber, readOpenEnded} from '../../utilities/Numbers';
import {clauseIds} from '../evidence/Clauses';
import {readTable} from './Tables';
import {isBlank} from './Values';

const MAX_LINE = 500;
const MAX_PARAGRAPH = 20000;

export const problem = (name, params) => ({key: `problems.${name}`, params});
const refuse = (name, params) => ({problem: problem(name, params)});

export const optionsOf = (field) => (field.options === 'clauses' ? clauseIds : field.options);

function readText(typed, field) {
  const max = field.multiline ? MAX_PARAGRAPH : MAX_LINE;
  // The phone's SQLite cuts text at a NUL.
  const value = String(typed).replaceAll('\0', '').trim();
  return value.length > max ? refuse('tooLong', {max}) : {value};
}

/** One tap that answers a problem: it puts `value` in the problem's own field, or in the one named `field`. */
export const offer = (name, params, value, field) => ({...problem(`offers.${name}`, params), value, field});

// Offered as numbers, not text, so that neither reading is questioned again.
function askWhichReading(typed) {
  const offers = ['thousands', 'decimal'].map((comma) => {
    const {value} = readNumber(typed, {comma});
    return offer('reading', {value}, Number(value));
  });
  return {problem: {...problem('maybeThousands'), offers}};
}

function readBoundedNumber(typed, field) {
  // Many write a count of a thousand as 1.000. In a measured value, a point is always a decimal mark.
  const marked = field.large && typeof typed === 'string' ? typed.replace('.', ',') : typed;
  if (commaIn(marked, field) === 'either') {
    return askWhichReading(marked);
  }
  const {value, problem: key} = readNumber(typed, {integer: field.integer, comma: commaIn(typed, field)});
  const found = key ? {key} : boundsProblem(value, field);
  return found ? {problem: found} : {value};
}

function withinCalendar(value, field, present) {
  if (!value || value < '1950' || value >= '2101') {
    return refuse('notADate');
  }
  return field.past && value > present ? refuse('inFuture') : {value};
}

function readChoice(typed, field) {
  const options = optionsOf(field);
  const chosen = field.multiple ? [typed].flat() : [typed];
  if (!chosen.every((option) => options.includes(option))) {
    return refuse('notAnOption');
  }
  return {value: field.multiple ? options.filter((option) => chosen.includes(option)) : typed};
}

// Every month has these days, so such text needs no Date to check it.
const INSTANT_AS_STORED = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const readers = {
  text: readText,
  number: (typed, field) => (field.openEnded && readOpenEnded(typed)) || readBoundedNumber(typed, field),
  date: (typed, field, {today}) =>
    withinCalendar(isDay(typed) && (field.month ? startOfMonth(typed) : typed), field, today),
  datetime: (typed, field, {now}) =>
    withinCalendar(INSTANT_AS_STORED.test(typed) ? String(typed) : new Date(typed).toJSON(), field, now),
  select: readChoice,
  bool: (typed) => (typeof typed === 'boolean' ? {value: typed} : refuse('notAnOption')),
  operator: readText,
  link: (typed, field) => (field.multiple ? {value: distinct([typed].flat().map(String))} : readText(typed, field)),
  table: (typed, field, scope) => readTable(typed, field, (columns, row) => readFields(columns, row, scope)),
};

/** Reads what was typed for a field into its stored form, as `{value}` or `{problem}`. A blank has neither. */
export function readField(field, typed, scope) {
  const read = isBlank(typeof typed === 'string' ? typed.trim() : typed)
    ? {}
    : readers[field.type](typed, field, scope);
  if (read.problem || !isBlank(read.value)) {
    return read;
  }
  return field.required ? refuse('required') : {};
}

/** The same for each of some fields. Gives `{values, problems}`, with blanks left out. */
export function readFields(fields, input, scope) {
  const values = {};
  const problems = {};
  for (const field of fields) {
    const read = readField(field, input[field.key], scope);
    if (read.problem) {
      problems[field.key] = read.problem;
    } else if (read.value !== undefined) {
      values[field.key] = read.value;
    }
  }
  return {values, problems};
}

const namedDefaults = new Map([
  ['today', ({today}) => today],
  ['now', ({now}) => now],
  ['thisYear', ({today}) => today.slice(0, 4)],
  ['lastMonth', ({today}) => addMonths(startOfMonth(today), -1)],
  ['me', ({operatorId}) => operatorId],
]);

/** What a new record's fields start with. */
export const defaultsOf = (fields, scope) =>
  Object.fromEntries(
    fields
      .filter((field) => field.default !== undefined)
      .map((field) => [field.key, namedDefaults.get(field.default)?.(scope) ?? field.default]),
  );
