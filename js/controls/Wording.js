import {formatCount} from '../locale/Formats';

export const isGiven = (value) => value !== undefined && value !== null && value !== false && value !== '';

/** A count with its thousands marks. Text is shown as it came. */
export const figureText = (value) => (Number.isInteger(value) ? formatCount(value) : value);

/** What a screen reader says for a control made of several texts. */
export const spokenName = (...parts) => parts.filter(isGiven).join(', ');

const wordsOf = (text) =>
  ` ${text
    .toLowerCase()
    .replace(/[\s,.:·]+/g, ' ')
    .trim()} `;

/** Voice control finds a control by the words that it shows, so a `label` that lacks them is followed by them. */
export function nameShowing(label, ...parts) {
  const shown = spokenName(...parts);
  return label && wordsOf(label).includes(wordsOf(shown)) ? label : spokenName(label, shown);
}
