export const CSV_BOM = '\ufeff';

const NUMBER = /^-?\d+(\.\d+)?$/;
const FORMULA = /^\s*[=+\-@\uff1d\uff0b\uff0d\uff20]|^[\t\r]/;

function cellOf(value) {
  const text = String(value ?? '');
  const inert = FORMULA.test(text) && !NUMBER.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

/** Rows as RFC 4180 lines. Text that a spreadsheet would run is made inert. A file starts with CSV_BOM. */
export const csvLines = (rows) => rows.map((row) => `${row.map(cellOf).join(',')}\r\n`).join('');
