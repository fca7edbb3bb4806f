import {strToU8} from 'fflate';
import {utils, write} from 'xlsx';
import {features} from '../../js/Features';
import {collectImporters} from '../../js/import/Importers';
import {proposeMapping} from '../../js/import/reader/Proposal';
import {readRows} from '../../js/import/reader/Rows';
import {openSheets} from '../../js/import/reader/SheetFile';
import {errorText} from '../../js/locale/Locale';

export const csv = (...lines) => strToU8(lines.join('\n'));

/** An .xlsx file from `{sheetName: rows}`. A cell is a value or an xlsx cell object. */
export function workbook(sheets, {date1904 = false, merges, bookType = 'xlsx'} = {}) {
  const book = {...utils.book_new(), Workbook: {WBProps: {date1904}}};
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, {dense: true});
    utils.book_append_sheet(book, {...sheet, '!merges': merges?.map(utils.decode_range)}, name);
  }
  return new Uint8Array(write(book, {type: 'array', bookType}));
}

export const formatted = (v, z) => ({t: 'n', v, z});

export const importerOf = collectImporters(features);

export const mappingOf = (type, bytes) => proposeMapping(openSheets(bytes, importerOf(type)), importerOf(type));

/** What the reader makes of a file with the mapping that it proposes, after any `change` to that. */
export function readFile(type, bytes, change = (mapping) => mapping) {
  const all = readRows(change(mappingOf(type, bytes)));
  const rejected = all.filter(({reasons}) => reasons.length > 0);
  return {
    rows: all.filter(({reasons}) => reasons.length === 0).map(({values}) => values),
    rejected: Object.fromEntries(rejected.map(({number, reasons}) => [number, reasons.join(' ')])),
  };
}

/** The message with which a file is refused. */
export function refusalOf(type, bytes) {
  try {
    readFile(type, bytes);
  } catch (error) {
    return errorText(error);
  }
}

/** The instant at which local clocks show `2026-01-13T08:00`. */
export const local = (time) => new Date(time).toISOString();
