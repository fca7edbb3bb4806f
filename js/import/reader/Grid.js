import {checkColumns} from './Limits';

const NOT_PLAIN = /[^ -~]/;
const INVISIBLE = /[^\t\n -\uffff]|[\u200b\u200e\u200f\ufeff]/g;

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
    const cells = Array.from(row, (cell) => (cell ? tidy(textOf(cell)) : ''));
    if (cells.some(Boolean)) {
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

/** The first item with the highest score. */
export function bestOf(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}
