import synonyms from '../../../json/synonyms.json';
import {distinct} from '../../utilities/Lists';
import {firstOfEach, wordsOf} from './ValueCells';

const MAX_HEADING_CHARACTERS = 200;
const USUAL_WORD = firstOfEach(synonyms.headings);
const IGNORED = new Set(synonyms.ignored);

export const BRACKETED = /[([（][^)\]）]*[)\]）]/g;

const spaced = (heading) => heading.slice(0, MAX_HEADING_CHARACTERS).replace(/([a-z]{2})([A-Z])/g, '$1 $2');

function usualWord(word) {
  const singular = word.replace(/^(.{2,}[^su])s$/, '$1');
  return USUAL_WORD.get(singular) ?? singular;
}

/** What a heading says, whatever its wording: "Date of last service" and "Last maintenance date" give the same. */
const senseOf = (words) =>
  words
    .split(' ')
    .filter((word) => !IGNORED.has(word))
    .map(usualWord)
    .sort();

// Brackets usually hold a unit or a hint, but "Calibration date (due)" is no calibration date, nor "SD (2SD)" an SD.
function formsOf(heading) {
  const text = spaced(heading);
  const whole = wordsOf(text);
  const unbracketed = /\b(due|next|planned|[23] ?sd?)\b/i.test(text.match(BRACKETED) ?? '')
    ? text
    : text.replace(BRACKETED, ' ');
  const bare = (unbracketed === text ? whole : wordsOf(unbracketed)).replace(/ (y n|yes no)$/, '');
  const unscaled = /[°º][cf]$/i.test(text) ? bare.slice(0, -2) : bare;
  return {whole, bare, senses: distinct([whole, bare, unscaled]).map(senseOf)};
}

const matching =
  (pattern) =>
  ({whole, bare}) =>
    pattern.test(whole) || pattern.exec(bare)?.[0] === bare;

function exactly(phrase) {
  const words = wordsOf(spaced(phrase));
  return ({whole, bare}) => whole === words || bare === words;
}

/**
 * A heading may add words that are `spare` for its field: "Equipment ID" for "Equipment". One that drops them, as
 * "Calibration" does from "Calibration date", must be borne out by its cells. A bare "No." only numbers the rows.
 */
function loosely(phrase, spare) {
  const isExact = exactly(phrase);
  const core = (sense) => sense.filter((word) => !spare.includes(word)).join(' ');
  const wanted = formsOf(phrase).senses.map(core);
  return (forms, isBorneOut) =>
    isExact(forms) ||
    forms.senses.some((sense) => {
      const said = core(sense);
      return said !== '' && said !== 'no' && wanted.includes(said) && isBorneOut();
    });
}

/** Other headings of a field that many types have. */
export const sharedHeadingsOf = (key) => synonyms.fields[key] ?? [];

/** A field's tests of a heading, in three ranks: its label, its label in other words, and its other headings. */
export const headingTestsOf = ({key, label, preferred = [], headings = [], patterns}, spare = []) =>
  patterns
    ? [[], [], patterns.map(matching)]
    : [
        [...preferred.map((phrase) => loosely(phrase, [])), exactly(label)],
        [loosely(label, spare)],
        [...headings, ...sharedHeadingsOf(key), key].map((phrase) => loosely(phrase, spare)),
      ];

const RANKS = [true, false].flatMap((required) => [0, 1, 2].map((rank) => ({required, rank})));

/**
 * The column that each field's heading names, as `{key: index}`. Required fields choose first.
 * `suits(field, index)` can turn a column down for what it holds, and `holdsDates(index)` says whether it has any.
 */
export function matchHeadings(headings, {fields}, {suits = () => true, holdsDates = () => true} = {}) {
  const allForms = headings.map(formsOf);
  const matches = {};
  const taken = new Set();
  function match(field, test) {
    const index = allForms.findIndex((forms, at) => {
      const isBorneOut = () => !field.cell.isDate || /\b(date|on|last)\b/.test(forms.whole) || holdsDates(at);
      return forms.whole && !taken.has(at) && test(forms, isBorneOut) && suits(field, at);
    });
    if (index >= 0) {
      matches[field.key] = index;
      taken.add(index);
    }
    return index >= 0;
  }
  for (const {required, rank} of RANKS) {
    for (const field of fields) {
      if (Boolean(field.required) === required && !(field.key in matches)) {
        field.headingTests[rank].some((test) => match(field, test));
      }
    }
  }
  return matches;
}
