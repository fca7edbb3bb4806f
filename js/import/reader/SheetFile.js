import {RuleError} from '../../utilities/Errors';
import {checkSize} from './Limits';
import {decode, readTextFile} from './TextFile';
import {readOldWorkbook, readWorkbook} from './Workbook';

const WORKBOOKS = [
  {signature: [0x50, 0x4b, 0x03, 0x04], read: readWorkbook},
  {signature: [0xd0, 0xcf, 0x11, 0xe0], read: readOldWorkbook},
];

const workbookReaderFor = (bytes) =>
  WORKBOOKS.find(({signature}) => signature.every((byte, index) => bytes[index] === byte))?.read;

/** Refuses a CSV whose first bytes already hold too many rows, before the rest is fetched. */
export function checkStart(bytes) {
  if (!workbookReaderFor(bytes)) {
    decode(bytes);
  }
}

/**
 * The filled sheets of a file, each as `{name, hidden, date1904, rows}`.
 * A row is `{number, cells}`: its number in the file, and its cells as text. Empty rows are left out.
 */
export function openSheets(bytes, format) {
  checkSize(bytes.length);
  const all = workbookReaderFor(bytes)?.(bytes) ?? [readTextFile(bytes, format)];
  const sheets = all.filter(({rows}) => rows.length > 0);
  if (sheets.length === 0) {
    throw new RuleError('import.refused.empty');
  }
  return sheets;
}
