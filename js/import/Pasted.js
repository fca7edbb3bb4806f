import {strToU8} from 'fflate';
import {columnsNamed} from '../form/table/Entry';
import {t} from '../locale/Locale';
import {typedColumnsOf} from '../records/definitions/Tables';
import {labelOf} from './reader/Formats';
import {matchHeadings} from './reader/HeadingWords';
import {isBlankCell, sumsUp} from './reader/Rows';
import {openSheets} from './reader/SheetFile';

const isNumeric = (cell = '') => /^[<>≤≥=\s]*[-+−]?[\d.,]+(e[-+]\d+)?$/i.test(cell);

/** Cells that were copied from a spreadsheet, as its sheets. A comma inside a number never parts two cells. */
export function pastedSheets(text, format) {
  const parted = /^.*[a-z"],/i.test(text) ? text.replaceAll(',', '\t') : text.replace(/;|, +/g, '\t');
  return openSheets(strToU8(`sep=\t\n${text.includes('\t') ? text : parted}`), format);
}

export function hasHeadings({rows}, format) {
  const [{cells: first}] = rows;
  const isKnown = Object.keys(matchHeadings(first, format)).length > 0;
  return isKnown || (!first.some(isNumeric) && rows.some(({cells}) => cells.some(isNumeric)));
}

const UNLIKE_BY = 10;

const sizesIn = ({cells}) => cells.filter(isNumeric).map((cell) => Math.abs(parseFloat(cell.replace(',', '.'))) || 0);

/** Whether a first line of whole numbers looks like names, as lot numbers or 1, 2, 3 do, beside the results below it. */
export function mayBeHeadings({rows: [first, ...rest]}) {
  const names = first.cells.filter(isNumeric);
  const below = rest.flatMap(sizesIn);
  const largest = below.reduce((most, size) => Math.max(most, size), 0);
  const isUnlike =
    names.every((name) => name > UNLIKE_BY * largest) ||
    (names.length > 1 && names.every((name, at) => Number(name) === at + 1));
  return names.length > 0 && below.length > 0 && names.every((name) => /^\d+$/.test(name)) && isUnlike;
}

function cellOf(field, text) {
  const isChoice = field.type === 'select' || field.type === 'bool';
  return isChoice ? (field.cell.read(text).value ?? text) : text;
}

/**
 * The ways in which a block with no headings can be read, as `[{id, label, rows}]`. Its rows get the `shared` cells.
 * Numbers stay as they were written, for the form to question.
 */
export function readingsOf(sheet, {field, format, shared}) {
  const lines = sheet.rows
    .filter(({cells}) => !sumsUp(format, cells))
    .map(({cells}) => Array.from(cells, (cell) => cell ?? ''));
  const width = lines.reduce((most, cells) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  const all = typedColumnsOf(field).flatMap(({key, hidden}) => (hidden || key === field.leftOutBy ? [] : key));
  const {cells: own = [], shared: sharedKeys = [], counts} = field.entry ?? {};
  const namesOf = (keys) =>
    columnsNamed(field, keys)
      .map((column) => labelOf(column).toLowerCase())
      .join(', ');
  const isFilled = (key, text) => !isBlankCell(format.fieldsByKey[key], text);

  const rowOf = (keys, cells, more) => ({
    ...shared,
    ...more,
    ...Object.fromEntries(
      keys.flatMap((key, at) => (isFilled(key, cells[at]) ? [[key, cellOf(format.fieldsByKey[key], cells[at])]] : [])),
    ),
  });
  const eachOf = (cells, more) =>
    cells.filter((cell) => isFilled(own[0], cell)).map((cell) => rowOf(own, [cell], more));
  const counted = (groups) =>
    groups.flatMap((cells, at) => eachOf(cells, {[counts]: String((parseInt(shared[counts], 10) || 1) + at)}));
  const reading = (id, keys, rows) => ({id, label: t(`table.paste.readings.${id}`, {names: namesOf(keys)}), rows});

  const keys = field.entry ? all.slice(-width) : all.slice(0, width);
  const fitsColumns = width >= own.length && width <= all.length;
  const isBlock = own.length === 1 && width > 1;
  const lead = sharedKeys.at(-1);
  return [
    fitsColumns &&
      reading(
        'columns',
        keys,
        lines.map((cells) => rowOf(keys, cells)),
      ),
    isBlock && counts && reading('lines', [counts], counted(lines)),
    isBlock &&
      counts &&
      reading('across', [counts], counted(Array.from({length: width}, (_, at) => lines.map((cells) => cells[at])))),
    isBlock && !counts && reading('all', own, eachOf(lines.flat())),
    isBlock &&
      lead &&
      width > 2 &&
      reading(
        'led',
        [lead],
        lines.flatMap(([first, ...rest]) => eachOf(rest, {[lead]: first})),
      ),
  ].filter(Boolean);
}
