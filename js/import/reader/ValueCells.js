import Big from 'big.js';
import {readNumber} from '../../utilities/Numbers';
import {fold} from '../../utilities/Text';

const problem = (name) => ({problem: `import.problems.${name}`});

/** Lower-case words with single spaces: the form in which headings and keywords are compared. */
export const wordsOf = (text) =>
  fold(text)
    .replace(/[^a-z\d%\u0370-\ufffc]+/g, ' ')
    .trim();

const DAYS_IN = {days: 1, weeks: 7, months: 365 / 12, years: 365};

/** The units that a column can be in. The first is the one that is stored. */
export const UNITS = {temperature: ['celsius', 'fahrenheit'], interval: Object.keys(DAYS_IN)};

// A lone letter is a scale only where it cannot be a name, as in "Fridge F". A Latin-1 degree sign arrives as U+FFFD.
const BEFORE_SCALE = String.raw`[°º˚\ufffd] ?|(deg(rees?)?|temp(erature)?|units?|scale)( in)?[\W_]*`;
const scaleNames = (letter, names) =>
  new RegExp(`(${BEFORE_SCALE})${letter}(?![a-z\\d-])|(^|[([])o?${letter}($|[)\\]])| o${letter}$|${names}`, 'i');

const UNIT_NAMES = {
  celsius: scaleNames('c', '℃|celsius|centigrade'),
  fahrenheit: scaleNames('f', '℉|fahrenheit'),
  days: /\bd\b|days?\b/i,
  weeks: /(wk|week)s?\b/i,
  months: /(\bmo|mth|month)s?\b/i,
  years: /(\by|yr|year)s?\b/i,
};

/** The one unit of that kind that a heading, a title or a cell names, if any. */
export function unitNamedIn(text, kind) {
  const named = UNITS[kind].filter((unit) => UNIT_NAMES[unit].test(text));
  return named.length === 1 ? named[0] : undefined;
}

/** A decimal as a spreadsheet writes it: as it is typed, or with an exponent. */
export function readDecimal(text, options) {
  const hasExponent = /^-?\d+([.,]\d+)?e[+-]?\d\d?$/i.test(text);
  const {value, problem: cause} = readNumber(hasExponent ? Big(text.replace(',', '.')).toFixed() : text, options);
  return cause ? problem(cause === 'problems.notWhole' ? 'notWhole' : 'notANumber') : {value};
}

/** In °C. A scale written in the cell outranks the column's. */
export function readTemperature(text, unit) {
  const written = /(?:[°º˚]? ?[cf]|[℃℉°])$/i.exec(text);
  const number = readDecimal(written ? text.slice(0, written.index) : text);
  const scale = (written && unitNamedIn(written[0].trim(), 'temperature')) || unit;
  if (number.problem || scale === 'celsius') {
    return number;
  }
  return readDecimal(Big(number.value).minus(32).times(5).div(9).toFixed(3));
}

export const readPercent = (text) => readDecimal(text.replace(/% ?(rh)?$/i, ''));

const NAMED_INTERVALS = [
  [/^daily$/, '1 day'],
  [/^weekly$/, '1 week'],
  [/^monthly$/, '1 month'],
  [/^quarterly$/, '3 months'],
  [/^(half yearly|(six|6) monthly)$/, '6 months'],
  [/^(yearly|annual|annually)$/, '1 year'],
];

/** In whole days, rounded down so that nothing falls due late. */
export function readInterval(cell, columnUnit) {
  const text = (/[a-z]$/i.test(cell) && NAMED_INTERVALS.find(([name]) => name.test(wordsOf(cell)))?.[1]) || cell;
  const written = /[a-z]{1,6}\.?$/i.exec(text);
  const unit = written ? unitNamedIn(written[0], 'interval') : columnUnit;
  if (!unit) {
    return problem('notANumber');
  }
  const count = readDecimal(text.slice(0, written?.index), {integer: true});
  return count.problem ? count : {value: String(Math.floor(count.value * DAYS_IN[unit]))};
}

const answerOf = (text) => (/^[✓✔√]/.test(text) ? 'yes' : wordsOf(text));

export function readYesNo(text) {
  const word = answerOf(text);
  if (/^(y|yes|true|1|poct)$/.test(word)) {
    return {value: true};
  }
  return /^(n|no|false|0)$/.test(word) ? {value: false} : problem('notYesOrNo');
}

const IN_USE =
  /^(in (use|service|operation)|active|operational|working|functional|available|current|calibrated|good|ok|y|yes|true)$/;

/** A device joins the register in use. Leaving service is a signed event, which an import cannot make up. */
export const requireInUse = (text) => (IN_USE.test(answerOf(text)) ? {} : problem('notInUse'));

const OUTCOMES = {
  done: /^(done|completed?|ok|okay|pass|passed|y|yes|true|satisfactory)$/,
  partly_done: /^(partial|(partly|partially)( done| completed?)?|incomplete)$/,
  problem_found: /^((problem|fault)( found)?|faulty|fail|failed)$/,
};

export function readOutcome(text) {
  const words = answerOf(text);
  const value = Object.keys(OUTCOMES).find((outcome) => OUTCOMES[outcome].test(words));
  return value ? {value} : problem('notAnOutcome');
}
