import Big from 'big.js';
import synonyms from '../../../json/synonyms.json';
import {optionLabel} from '../../records/definitions/Describe';
import {optionsOf} from '../../records/definitions/FieldReaders';
import {distinct} from '../../utilities/Lists';
import {commaIn, readNumber, readOpenEnded} from '../../utilities/Numbers';
import {fold, listOf} from '../../utilities/Text';

// A kind of cell is `{read, readerOf, describe, units, isValue, show}`, of which only the first is needed.
// `read(text, column, table)` gives `{value}` or `{problem}`, and `readerOf(column, table)` a quicker one for a whole
// column. `describe({table, index, heading, texts})` says how a column is written, with undefined for what the user must
// be asked. `isValue` keeps "None" from being a blank.

export const problem = (name, params) => ({problem: `import.problems.${name}`, params});

/** Lower-case words with single spaces: the form in which headings and keywords are compared. */
export const wordsOf = (text) =>
  fold(text)
    .replace(/[^a-z\d%\u0370-\u1fff\u2070-\ufffc]+/g, ' ')
    .trim();

/** A Map from each word of these groups to the first of its group. */
export const firstOfEach = (groups) => new Map(groups.flatMap((group) => group.map((word) => [word, group[0]])));

const ROUNDED_CODE = /^\d[.,]\d+E\+\d\d$/;

export const nameCell = {read: (text) => (ROUNDED_CODE.test(text) ? problem('roundedCode') : {value: text})};

export const textCell = ({required}) => ({...nameCell, isValue: () => !required});

/** A decimal as a spreadsheet writes it: as it is typed, or with an exponent. */
export function readDecimal(text, options) {
  const hasExponent = /^-?\d+([.,]\d+)?e[+-]?\d\d?$/i.test(text);
  const {value, problem: cause} = readNumber(hasExponent ? Big(text.replace(',', '.')).toFixed() : text, options);
  return cause ? problem(cause === 'problems.notWhole' ? 'notWhole' : 'notANumber') : {value};
}

/** What the comma of 3,000 is in a column. Its other cells, or the field's bounds, often leave only one answer. */
export function describeCommas(texts, field) {
  const marks = new Set(
    texts.filter((text) => text.includes(',')).map((text) => commaIn(text.replace(/\D+$/, ''), field)),
  );
  const certain = ['decimal', 'thousands'].filter((mark) => marks.has(mark));
  return marks.has('either') || marks.has('thousands') ? {comma: certain.length === 1 ? certain[0] : undefined} : {};
}

// Beside 1.290,5 in its column, 1.300 is no 1.3.
const POINT_GROUPED = /^\D*\d{1,3}\.\d{3}(,\d|\.\d{3})/;
const ungrouped = (text) => text.replace(/^(\D*[1-9]\d{0,2})\.(\d{3}\s*)$/, '$1$2');

export function numberCell(field) {
  const unit = typeof field.unit === 'string' ? field.unit.toLowerCase() : '';
  const withoutUnit = (text) => (unit && text.toLowerCase().endsWith(unit) ? text.slice(0, -unit.length) : text);
  return {
    read(text, {comma, pointsGroup}) {
      const figure = pointsGroup ? ungrouped(withoutUnit(text)) : withoutUnit(text);
      return (field.openEnded && readOpenEnded(text)) || readDecimal(figure, {integer: field.integer, comma});
    },
    describe: ({texts}) => ({
      ...describeCommas(texts, field),
      ...(distinct(texts).some((text) => POINT_GROUPED.test(text)) && {pointsGroup: true}),
    }),
  };
}

const END = String.raw`([-+−–]? ?[\d.,]*\d) ?([°º˚]? ?[a-z%℃℉]*?)`;
const RANGE = new RegExp(String.raw`^${END} *(to|±|\+/?-|\.\.+|[-–—~～…]) *${END}$`, 'i');

function endsOf(text, comma) {
  const [found, first, firstUnit, between, second, unit] = RANGE.exec(text) ?? [];
  // The dash of "-25 -15" may as well be a minus sign.
  if (!found || /^[-−–][\d.,]+ ?-\d/.test(text)) {
    return [];
  }
  if (!/[±+]/.test(between)) {
    return [first + (firstUnit || unit), second + unit];
  }
  const [middle, reach] = [first, second].map((end) => readDecimal(end, {comma}).value);
  return middle && reach ? [-1, 1].map((side) => Big(reach).times(side).plus(middle) + (unit || firstUnit)) : [];
}

/** "2 to 8" or "5 ± 3" as `[low, high]`, each end being read as a cell of that kind. */
export const rangeCell = (end) => ({
  units: end.units,
  describe: (column) =>
    end.describe({...column, texts: column.texts.flatMap((text) => text.match(/\d[\d.,]*/g) ?? [])}),
  read(text, column) {
    const ends = endsOf(text, column.comma).map((one) => end.read(one, column).value);
    return ends.length === 2 && ends.every(Boolean) ? {value: ends.sort((a, b) => a - b)} : problem('notARange');
  },
});

/** A cell's words, with a tick as "yes" and a cross as "no". */
export const answerOf = (text) => wordsOf(text.replace(/^[✓✔√☑✅].*/, 'yes').replace(/^[✗✘☐❌].*/, 'no'));

export function readYesNo(text) {
  const word = answerOf(text);
  if (/^(y|yes|true|1)$/.test(word)) {
    return {value: true};
  }
  return /^(n|no|false|0)$/.test(word) ? {value: false} : problem('notYesOrNo');
}

/** A cell that names the field, as "POCT" does, is a yes. */
export function yesNoCell({key, label, headings = []}) {
  const names = [key, label, ...headings].map(wordsOf);
  return {read: (text) => (names.includes(wordsOf(text)) ? {value: true} : readYesNo(text))};
}

const USUAL_OPTION = firstOfEach(synonyms.options);

function optionKey(text) {
  const words = answerOf(text).replace(/^annex /, '') || text;
  return USUAL_OPTION.get(words) ?? words;
}

export function optionCell(field) {
  const labels = optionsOf(field).map((option) => optionLabel(field, option));
  const byKey = new Map(
    optionsOf(field).flatMap((option, index) =>
      [option, labels[index], ...(field.optionWords?.[option] ?? [])].map((name) => [optionKey(name), option]),
    ),
  );
  const optionOf = (text) => byKey.get(optionKey(text));
  return {
    isValue: optionOf,
    read(text) {
      const parts = field.multiple ? text.split(/[,;/&\n]| and /).filter((part) => part.trim()) : [text];
      const chosen = parts.map(optionOf);
      if (!chosen.every(Boolean)) {
        return problem('notAnOption', {options: listOf(labels)});
      }
      return {value: field.multiple ? chosen : chosen[0]};
    },
  };
}
