import {formatCount} from '../locale/Formats';

export const isGiven = (value) => value !== undefined && value !== null && value !== false && value !== '';

/** A count with its thousands marks. Text is shown as it came. */
export const figureText = (value) => (Number.isInteger(value) ? formatCount(value) : value);

/** What a screen reader says for a control made of several texts. */
export const spokenName = (...parts) => parts.filter(isGiven).join(', ');
