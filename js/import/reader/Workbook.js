import {strFromU8} from 'fflate';
import {read, SSF, utils} from 'xlsx';
import {RuleError} from '../../utilities/Errors';
import {sum} from '../../utilities/Lists';
import {serialText} from './DateCells';
import {filledRows, filledWidth} from './Grid';
import {checkFilledRows, checkSize, MAX_ROWS} from './Limits';
import {repack, zipEntries} from './Zip';

const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/i;
const ROW_END = /<\/(?:\w+:)?row>/;
const FILLED_CELL = /[^>]<\/(?:\w+:)?[vt]>/;
const LARGE_SHEET_BYTES = MAX_ROWS * 200;

const OPTIONS = {dense: true, cellNF: true, cellText: false, cellHTML: false, sheetStubs: true};

function refusingDamage(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof RuleError) {
      throw error;
    }
    throw new RuleError(/password|encrypt/i.test(error.message) ? 'import.refused.locked' : 'import.refused.notASheet');
  }
}

// xlsx parses a whole sheet before anything can be counted. This stops at the first row too many.
function rowCounter() {
  let count = 0;
  return (chunk) => {
    const wholeRows = strFromU8(chunk, true).split(ROW_END).slice(0, -1);
    count += wholeRows.filter((row) => FILLED_CELL.test(row)).length;
    checkFilledRows(count);
  };
}

const codeOf = (format) => format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');

/** How numbers in a format become text. A measurement keeps all its digits, however few the format shows. */
function writerFor(format, date1904) {
  const exact = (number) => String(Number.isInteger(number) ? number : Number(number.toPrecision(15)));
  const code = codeOf(format);
  const scale = /[°º]["\\ ]*([CF])/.exec(format)?.[1];
  if (scale) {
    return (number) => `${exact(number)} °${scale}`;
  }
  if (SSF.is_date(format)) {
    return (number) => serialText(number, date1904, /h/i.test(code)) ?? exact(number);
  }
  if (code.includes('%')) {
    return (number) => `${exact(number * 100)}%`;
  }
  if (/^0\.0{1,15}$/.test(format)) {
    // The zero of 8.30 or 2.0 matters in a time or a version.
    const padded = (number) => number.toFixed(format.length - 2);
    return (number) => (Number(padded(number)) === number ? padded(number) : exact(number));
  }
  const showsCode = /00|["\\]/.test(format) && !/[.,]/.test(code);
  return (number) =>
    showsCode && Number.isInteger(number) && number >= 0 ? SSF.format(format, number) : exact(number);
}

/** Notes the columns in which a date shows only its month: a spreadsheet stores a typed 07/2027 as 1 July. */
function cellReader(date1904, monthColumns) {
  const writers = new Map();
  return (cell, column) => {
    if (cell.f && (cell.t === 'z' || cell.v === undefined)) {
      return '#N/A';
    }
    if (cell.t !== 'n') {
      return cell.t === 'e' ? utils.format_cell(cell) || '#N/A' : String(cell.v ?? '');
    }
    if (!writers.has(cell.z)) {
      const format = cell.z ?? 'General';
      writers.set(cell.z, {write: writerFor(format, date1904), isMonth: /^[^dh]*y[^dh]*$/i.test(codeOf(format))});
    }
    const {write, isMonth} = writers.get(cell.z);
    if (isMonth) {
      monthColumns.add(column);
    }
    return write(cell.v);
  };
}

/** A cell merged down several rows holds for each of them that has values of its own. */
function fillMergedCells({'!data': data, '!merges': merges = []}) {
  for (const {s: first, e: last} of merges) {
    for (const row of data.slice(first.r + 1, last.r + 1)) {
      if (row?.some((cell) => cell?.v !== undefined)) {
        row[first.c] = data[first.r]?.[first.c];
      }
    }
  }
}

function sheetsOf(bytes) {
  const {SheetNames, Sheets, Workbook} = read(bytes, {...OPTIONS});
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.map((name, index) => {
    fillMergedCells(Sheets[name]);
    const monthColumns = new Set();
    const rows = filledRows(Sheets[name], cellReader(date1904, monthColumns));
    checkFilledRows(rows.length);
    rows.forEach(({cells}) => cells.splice(filledWidth(cells)));
    return {name, hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden), date1904, monthColumns, rows};
  });
}

/**
 * The sheets of an .xlsx file. xlsx heeds no checksum and can loop for ever on a damaged part, so it is given only
 * parts that were unpacked and checked here.
 */
export const readWorkbook = (bytes) =>
  refusingDamage(() => {
    const parts = zipEntries(bytes).filter(({name}) => /\.(xml|rels|vml)$/i.test(name));
    if (!parts.some(({name}) => WORKSHEET.test(name))) {
      throw new RuleError('import.refused.notASheet');
    }
    checkSize(sum(parts.map(({size}) => size)), 'import.refused.unpacksTooLarge');
    const isLongSheet = ({name, size}) => WORKSHEET.test(name) && size > LARGE_SHEET_BYTES;
    return sheetsOf(repack(parts, (part) => (isLongSheet(part) ? rowCounter() : undefined)));
  });

/** The sheets of an .xls file. An .xlsx with a password comes in the same container. */
export const readOldWorkbook = (bytes) => refusingDamage(() => sheetsOf(bytes));
