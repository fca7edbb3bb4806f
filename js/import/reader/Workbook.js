import {strFromU8, Unzip, UnzipInflate, unzipSync} from 'fflate';
import {read, SSF, utils} from 'xlsx';
import {RuleError} from '../../utilities/Errors';
import {sum} from '../../utilities/Lists';
import {serialText} from './DateCells';
import {filledRows, filledWidth} from './Grid';
import {checkFilledRows, checkSize, MAX_ROWS} from './Limits';

const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/i;
const ROW_END = /<\/(?:\w+:)?row>/;
const FILLED_CELL = /[^>]<\/(?:\w+:)?[vt]>/;
const LARGE_SHEET_BYTES = MAX_ROWS * 200;
const CHUNK_BYTES = 16384;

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

function entriesOf(bytes) {
  const entries = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

// xlsx unpacks and parses a whole sheet before anything can be counted. This stops at the first row too many.
function checkLength(bytes, name) {
  let count = 0;
  let finished = false;
  const unzip = new Unzip((entry) => {
    if (entry.name === name) {
      entry.ondata = (error, chunk, last) => {
        finished = last || Boolean(error);
        const wholeRows = error ? [] : strFromU8(chunk, true).split(ROW_END).slice(0, -1);
        count += wholeRows.filter((row) => FILLED_CELL.test(row)).length;
      };
      entry.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length && !finished; start += CHUNK_BYTES) {
    unzip.push(bytes.subarray(start, start + CHUNK_BYTES));
    checkFilledRows(count);
  }
}

/** How numbers in a format become text. A measurement keeps all its digits, however few the format shows. */
function writerFor(format, date1904) {
  const exact = (number) => String(Number.isInteger(number) ? number : Number(number.toPrecision(15)));
  const code = format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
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
  const showsCode = /00|["\\]/.test(format) && !/[.,]/.test(code);
  return (number) =>
    showsCode && Number.isInteger(number) && number >= 0 ? SSF.format(format, number) : exact(number);
}

function cellReader(date1904) {
  const writers = new Map();
  return (cell) => {
    if (cell.f && (cell.t === 'z' || cell.v === undefined)) {
      return '#N/A';
    }
    if (cell.t !== 'n') {
      return cell.t === 'e' ? utils.format_cell(cell) || '#N/A' : String(cell.v ?? '');
    }
    if (!writers.has(cell.z)) {
      writers.set(cell.z, writerFor(cell.z ?? 'General', date1904));
    }
    return writers.get(cell.z)(cell.v);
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
  const textOf = cellReader(date1904);
  return SheetNames.map((name, index) => {
    fillMergedCells(Sheets[name]);
    const rows = filledRows(Sheets[name], textOf);
    checkFilledRows(rows.length);
    rows.forEach(({cells}) => cells.splice(filledWidth(cells)));
    return {name, hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden), date1904, rows};
  });
}

/** The sheets of an .xlsx file. */
export const readWorkbook = (bytes) =>
  refusingDamage(() => {
    const parts = entriesOf(bytes).filter(({name}) => /^xl\/.*\.xml$/i.test(name));
    const worksheets = parts.filter(({name}) => WORKSHEET.test(name));
    if (worksheets.length === 0) {
      throw new RuleError('import.refused.notASheet');
    }
    const unpackedBytes = sum(parts.map(({originalSize}) => originalSize));
    checkSize(unpackedBytes, 'import.refused.unpacksTooLarge');
    worksheets
      .filter(({originalSize}) => originalSize > LARGE_SHEET_BYTES)
      .forEach(({name}) => checkLength(bytes, name));
    return sheetsOf(bytes);
  });

/** The sheets of an .xls file. An .xlsx with a password comes in the same container. */
export const readOldWorkbook = (bytes) => refusingDamage(() => sheetsOf(bytes));
