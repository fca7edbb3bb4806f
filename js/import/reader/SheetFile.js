import {RuleError} from '../../utilities/Errors';
import {checkSize} from './Limits';
import {readTextFile} from './TextFile';
import {readOldWorkbook, readWorkbook} from './Workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

function sheetsIn(bytes, type) {
  if (startsWith(bytes, ZIP)) {
    return readWorkbook(bytes);
  }
  return startsWith(bytes, COMPOUND_FILE) ? readOldWorkbook(bytes) : [readTextFile(bytes, type)];
}

/**
 * The filled sheets of a file, each as `{name, hidden, date1904, rows}`.
 * A row is `{number, cells}`: its number in the file, and its cells as text. Empty rows are left out.
 */
export function openSheets(bytes, type) {
  checkSize(bytes.length);
  const sheets = sheetsIn(bytes, type).filter(({rows}) => rows.length > 0);
  if (sheets.length === 0) {
    throw new RuleError('import.refused.empty');
  }
  return sheets;
}
