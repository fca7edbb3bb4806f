import {utils} from 'xlsx';
import {t} from '../../locale/Locale';
import {joinParts} from '../../utilities/Text';
import {checkColumns} from './Limits';

export const SAMPLE_CELLS = 20;

const NOT_PLAIN = /[^ -~]/;
const INVISIBLE = /[^\t\n -\uffff]|[\u200b\u200e\u200f\ufeff]/g;

// Text copied from a chat or a wiki has a fence around it, or a rule under its headings.
const MARKDOWN_MARK = /^((`{3,}|~{3,}) ?[\w-]*|:?-{3,}:?)$/;

const hasContent = (text) => text !== '' && !MARKDOWN_MARK.test(text);

function tidy(text) {
  if (!NOT_PLAIN.test(text)) {
    return text.trim();
  }
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** The filled rows of a dense xlsx worksheet. `textOf` gives the text of one of its cells. */
export function filledRows(worksheet, textOf) {
  const rows = [];
  worksheet['!data']?.forEach((row, index) => {
    const cells = [...row].map((cell, column) => (cell ? tidy(textOf(cell, column)) : ''));
    if (cells.some(hasContent)) {
      checkColumns(filledWidth(cells));
      rows.push({number: index + 1, cells});
    }
  });
  return rows;
}

/** The number of cells up to the last filled one. */
export const filledWidth = (cells) => cells.findLastIndex(Boolean) + 1;

/** A cell's text, short enough to quote. */
export const shortened = (text) => text.replace(/\s+/g, ' ').replace(/^(.{40}).{2,}$/u, '$1…');

/** A few cells on one short line. */
export const sampleText = (cells) => joinParts(...cells.filter(Boolean).slice(0, 3).map(shortened));

/** The first item with the highest score. */
export function bestOf(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

export const columnLetter = (index) => utils.encode_col(index);

/** The filled cells of a column, from the top. */
export function cellsOf({rows}, index, limit = Infinity) {
  const filled = [];
  for (let row = 0; row < rows.length && filled.length < limit; row++) {
    if (rows[row].cells[index]) {
      filled.push(rows[row].cells[index]);
    }
  }
  return filled;
}

/** Whether most of a column's first filled cells pass a test. */
export function mostly(table, index, test) {
  const cells = cellsOf(table, index, SAMPLE_CELLS);
  return cells.filter(test).length > cells.length / 2;
}

/** A column as messages name it: by its heading, or else by its letter. */
export const columnName = ({headings}, index) =>
  shortened(headings[index].replace(/\ufffd(?=[CF]\b)/g, '°')) || t('import.column', {letter: columnLetter(index)});
