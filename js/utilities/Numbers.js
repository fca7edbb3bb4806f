import Big from 'big.js';

const DECIMAL = /^([+-]?)\s*(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^[+-]?\s*[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const ONE_GROUP = /^[+-]?\s*[1-9]\d{0,2}[.,]\d{3}$/;
// As in 1 290,5 and 1.290,5, where the mark between the groups can be no decimal mark.
const SURELY_GROUPED = /^[+-]?\s*[1-9]\d{0,2}(?:(?:[\s'’]\d{3})+(?=[.,]\d*$|$)|(?:\.\d{3})+(?=,\d*$)|(?:\.\d{3}){2,}$)/;
const MAX_DIGITS = 15;
const AS_STORED = new RegExp(String.raw`^(?!-0$)-?(?:0|[1-9]\d{0,${MAX_DIGITS - 1}})(?:\.\d*[1-9])?$`);

const TEMPERATURE = {min: -273.15, max: 500};

/** What can be measured in a lab at all, by quantity or by unit. */
export const PHYSICAL_BOUNDS = {temperature: TEMPERATURE, '°C': TEMPERATURE, humidity: {min: 0, max: 100}};

const isAsStored = (typed) => typeof typed === 'string' && AS_STORED.test(typed);

const plainText = (typed) =>
  (Number.isFinite(typed) ? Big(typed).toFixed() : String(typed))
    .replace(/[\uff0b-\uff19]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u2212\u2013]/, '-')
    .trim()
    .replace(SURELY_GROUPED, (whole) => whole.replace(/[^\d+-]/g, ''));

/** -1, 0 or 1 for two decimals, exactly. Floating point never reverses two, so only those that it merges need more. */
export const compareDecimals = (one, other) => (one === other ? 0 : Math.sign(one - other) || Big(one).cmp(other));

/** The `{key, params}` of the sentence for a value outside its bounds. */
export function boundsProblem(value, {min, max, above}) {
  if (min !== undefined && compareDecimals(value, min) < 0) {
    return {key: 'problems.belowMin', params: {min}};
  }
  if (above !== undefined && compareDecimals(value, above) <= 0) {
    return {key: 'problems.notAbove', params: {min: above}};
  }
  return max !== undefined && compareDecimals(value, max) > 0 ? {key: 'problems.aboveMax', params: {max}} : undefined;
}

/**
 * Reads a number as people type it. Gives `{value}`, a decimal string, or `{problem}`, the key of a sentence. `comma`
 * says how to take one that could be either mark, as in 3,000: `decimal` or `thousands`.
 */
export function readNumber(typed, {integer = false, comma = 'decimal'} = {}) {
  if (!integer && isAsStored(typed)) {
    return {value: typed};
  }
  const text = plainText(typed);
  const isGrouped = GROUPED.test(text) && (comma === 'thousands' || !ONE_GROUP.test(text));
  const [, sign, whole = '', fraction = ''] = DECIMAL.exec(isGrouped ? text.replaceAll(',', '') : text) ?? [];
  if (whole + fraction === '') {
    return {problem: 'problems.notANumber'};
  }
  if (whole.length > MAX_DIGITS) {
    return {problem: 'problems.numberTooLong'};
  }
  // Three decimals on a count are a thousands mark: 1.000 must not become 1.
  if (integer && (Number(fraction) !== 0 || fraction.length === 3)) {
    return {problem: 'problems.notWhole'};
  }
  const size = Big(`${whole || 0}.${fraction || 0}`).toFixed();
  return {value: sign === '-' && size !== '0' ? `-${size}` : size};
}

/**
 * What a number's comma is, if it has one: `decimal`, `thousands`, or `either` when neither its place nor the field's
 * `{integer, min, max, above}` settles that.
 */
export function commaIn(typed, field = {}) {
  if (isAsStored(typed)) {
    return undefined;
  }
  const text = plainText(typed);
  if (!GROUPED.test(text)) {
    return text.includes(',') && DECIMAL.test(text) ? 'decimal' : undefined;
  }
  if (field.integer || !ONE_GROUP.test(text)) {
    return 'thousands';
  }
  const fitting = ['decimal', 'thousands'].filter((comma) => !boundsProblem(readNumber(text, {comma}).value, field));
  return fitting.length > 1 ? 'either' : (fitting[0] ?? 'decimal');
}

const OPEN_SIDES = {'<': -1, '≤': -1, '>': 1, '≥': 1};

/** -1 for a value known only to be below a figure, such as <0.01, 1 for one above, and 0 for any other. */
export const openSideOf = (text) => OPEN_SIDES[text?.[0]] ?? 0;

/** Gives such a value as it is written, as `{value}`, and nothing for any other. */
export function readOpenEnded(typed) {
  if (isAsStored(typed)) {
    return undefined;
  }
  const [, sign, figure] = /^([<>]=?|[≤≥])\s*(.+)$/.exec(plainText(typed).normalize('NFKC')) ?? [];
  return sign && !readNumber(figure).problem ? {value: sign + figure} : undefined;
}
