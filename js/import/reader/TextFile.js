import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {read} from 'xlsx';
import {RuleError} from '../../utilities/Errors';
import {bestOf, filledRows} from './Grid';
import {findHeading} from './Headings';
import {checkFilledRows, MAX_LEADING_ROWS} from './Limits';

// In order of preference: commas also turn up in the titles and decimals of files that are separated otherwise.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTERS = 32768;
const FIRST_PART_BYTES = 262144;

const QUOTED = '"[^"]*(?:""[^"]*)*"';
const OTHER_FORMAT = /^\s*(%PDF|\{\\rtf|<[?!a-z][^>]*>\s*<|[{[]\s*["{])/i;
const CONTROL = /[^\t\r\n -\uffff]/g;

const countFilledLines = (text) =>
  text.replace(/"[^"]*"/g, (quoted) => (quoted.length > 2 ? 'x' : '')).match(/[^\s,;|].*/g)?.length ?? 0;

function checkIsText(text) {
  const start = text.slice(0, 1000);
  if (OTHER_FORMAT.test(start) || start.match(CONTROL)?.length > start.length / 20) {
    throw new RuleError('import.refused.notASheet');
  }
}

// Decoded in growing parts, so that a long file is refused without being read to its end.
export function decode(bytes, length = FIRST_PART_BYTES) {
  const text = legacyHookDecode(bytes.subarray(0, length));
  checkIsText(text);
  checkFilledRows(countFilledLines(text));
  return length >= bytes.length ? text : decode(bytes, length * 2);
}

// A spreadsheet that was formatted to its last row is saved with a million rows of bare separators.
function withoutEmptyTail(text) {
  let end = text.length;
  while (end > 0 && ',;\t\r\n'.includes(text[end - 1])) {
    end--;
  }
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** Undoes the two ways in which a CSV keeps a spreadsheet from interpreting text: `="007"` and `'=text`. */
function textOf({v: text}) {
  return text[0] === '=' || text[0] === "'" ? text.replace(/^="(.*)"$|^'(?=[=+\-@])/, '$1') : text;
}

function parse(text, separator, sheetRows) {
  // xlsx sees a quote only right after a separator, and drops an empty last cell, by which a shifted row is known.
  const prepared = `${text}\n`
    .replace(new RegExp(`(^|[${separator}\r\n]) *(${QUOTED}) *(?=[${separator}\r\n])`, 'g'), '$1$2')
    .replace(
      new RegExp(`([${separator}\r\n]${QUOTED})|[${separator}](?=[\r\n])`, 'g'),
      (end, quoted) => quoted ?? `${end} `,
    );
  // The `sep=` line also stops xlsx from taking a file that starts with "ID" or "0" for another format.
  const {Sheets} = read(`sep=${separator}\n${prepared}`, {
    type: 'string',
    raw: true,
    dense: true,
    cellText: false,
    sheetRows,
  });
  return Sheets.Sheet1;
}

function findSeparator(text, format) {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const present = SEPARATORS.filter((separator) => sample.includes(separator));
  if (present.length < 2) {
    return present[0] ?? ',';
  }
  return bestOf(present, (separator) => {
    const rows = filledRows(parse(sample, separator, MAX_LEADING_ROWS), textOf);
    const {number, known} = findHeading(rows, format);
    const body = rows.filter((row) => row.number > number);
    const splitsMostRows = body.filter(({cells}) => cells.length > 1).length > body.length / 2;
    return (known > 1 ? 2 : 0) + (splitsMostRows ? 1 : 0);
  });
}

// A quote that is never closed swallows the rows after it, and xlsx hands them back untouched as one cell.
function checkQuotes(worksheet, text) {
  const isUnclosed = ({v: cell}) => /^"[^"\r\n]*[\r\n]/.test(cell) && !text.includes(`""${cell.split(/[\r\n]/, 1)[0]}`);
  const index = text.includes('"') ? worksheet['!data'].findIndex((row) => row?.some(isUnclosed)) : -1;
  if (index >= 0) {
    throw new RuleError('import.refused.openQuote', {row: index + 1});
  }
}

/** The one sheet of a CSV file, whatever its separator. */
export function readTextFile(bytes, format) {
  const decoded = decode(bytes);
  const [sepLine = '', declared] = /^"?sep=([\t;|,])"?(?:\r\n?|\n)/i.exec(decoded) ?? [];
  const text = withoutEmptyTail(decoded.slice(sepLine.length));
  const worksheet = parse(text, declared ?? findSeparator(text, format));
  checkQuotes(worksheet, text);
  return {name: '', hidden: false, date1904: false, rows: filledRows(worksheet, textOf)};
}
