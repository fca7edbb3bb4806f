import {readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {DATE_ORDERS, wallAt} from '../../js/import/reader/DateColumns';
import {IMPORT_TYPES} from '../../js/import/reader/Fields';
import {checkSize} from '../../js/import/reader/Limits';
import {hasDateOrder, proposeMapping, withReading} from '../../js/import/reader/Mapping';
import {readRows} from '../../js/import/reader/Rows';
import {openSheets} from '../../js/import/reader/SheetFile';
import {errorText} from '../../js/locale/Locale';

const USAGE = `Usage: npm run -s read-sheet -- <${IMPORT_TYPES.join('|')}> FILE [--dates ${DATE_ORDERS.join('|')}]`;

const inLocalTime = (key, value) =>
  key === 'readAt' || key === 'occurredAt' ? new Date(wallAt(Date.parse(value))).toISOString().slice(0, 19) : value;

function withDateOrder(mapping, spelling) {
  return Object.entries(mapping.columns)
    .filter(([, column]) => hasDateOrder(column))
    .reduce((changed, [key]) => withReading(changed, key, {spelling}), mapping);
}

function readSheet() {
  const {values: options, positionals} = parseArgs({options: {dates: {type: 'string'}}, allowPositionals: true});
  const [type, file] = positionals;
  if (!IMPORT_TYPES.includes(type) || !file || (options.dates && !DATE_ORDERS.includes(options.dates))) {
    throw new Error(USAGE);
  }
  const path = resolve(process.env.INIT_CWD ?? '', file);
  checkSize(statSync(path).size);
  const proposed = proposeMapping(openSheets(new Uint8Array(readFileSync(path)), type), type);
  const rows = readRows(options.dates ? withDateOrder(proposed, options.dates) : proposed);
  return {
    rows: rows.filter(({reasons}) => reasons.length === 0).map(({values}) => values),
    rejected: rows
      .filter(({reasons}) => reasons.length > 0)
      .map(({number, reasons}) => ({row: number, reason: reasons.join(' ')})),
  };
}

try {
  console.log(JSON.stringify(readSheet(), inLocalTime, 2));
} catch (error) {
  console.error(error.key ? errorText(error) : error.message);
  process.exitCode = 1;
}
