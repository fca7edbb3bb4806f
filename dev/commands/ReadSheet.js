import {readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {features} from '../../js/Features';
import {collectImporters, importableTypes} from '../../js/import/Importers';
import {DATE_ORDERS, instantCell, wallAt} from '../../js/import/reader/DateColumns';
import {checkSize} from '../../js/import/reader/Limits';
import {columnsOf, hasDateOrder, lackingFields, withGiven, withReading} from '../../js/import/reader/Mapping';
import {proposeMapping} from '../../js/import/reader/Proposal';
import {readRows} from '../../js/import/reader/Rows';
import {openSheets} from '../../js/import/reader/SheetFile';
import {errorText} from '../../js/locale/Locale';

const CHOICES = {dates: DATE_ORDERS, commas: ['decimal', 'thousands']};
const TYPES = ['maintenance', ...importableTypes.map(({id}) => id)].sort();

const USAGE = `Usage: npm run -s read-sheet -- TYPE FILE [--dates ${CHOICES.dates.join('|')}] [--commas ${CHOICES.commas.join('|')}]
Types: ${TYPES.join(', ')}`;

const withChoice = (mapping, isAbout, reading) =>
  columnsOf(mapping)
    .filter(isAbout)
    .reduce((changed, {key}) => withReading(changed, key, reading), mapping);

/** What the app would have picked once for the whole file, as opposed to what each row must say for itself. */
function askedOnce(mapping, name) {
  const {type} = mapping.format;
  const isPicked = (field) =>
    ['select', 'bool', 'operator', 'link'].includes(field.type) && !type.name.includes(field.key);
  return lackingFields(mapping)
    .filter((field) => isPicked(field) || (field.key === 'occurredAt' && name === type.id))
    .map(({key}) => key);
}

function printed({values}, format, name) {
  const local = (instant) => new Date(wallAt(Date.parse(instant))).toISOString().slice(0, 19);
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      name === 'maintenance' && key === 'device' ? 'assetNo' : key,
      format.fieldsByKey[key]?.cell === instantCell ? local(value) : value,
    ]),
  );
}

function readSheet() {
  const {values: options, positionals} = parseArgs({
    options: {dates: {type: 'string'}, commas: {type: 'string'}},
    allowPositionals: true,
  });
  const [name, file] = positionals;
  if (!TYPES.includes(name) || !file || Object.keys(options).some((key) => !CHOICES[key].includes(options[key]))) {
    throw new Error(USAGE);
  }
  const path = resolve(process.env.INIT_CWD ?? '', file);
  checkSize(statSync(path).size);
  const format = collectImporters(features)(name);
  const proposed = proposeMapping(openSheets(new Uint8Array(readFileSync(path)), format), format);
  const dated = withChoice(proposed, (column) => options.dates && hasDateOrder(column), {spelling: options.dates});
  const mapping = withChoice(dated, (column) => options.commas && 'comma' in column, {comma: options.commas});
  const asks = askedOnce(mapping, name);
  const rows = readRows(withGiven(mapping, Object.fromEntries(asks.map((key) => [key, true]))));
  return {
    rows: rows.filter(({reasons}) => reasons.length === 0).map((row) => printed(row, format, name)),
    rejected: rows
      .filter(({reasons}) => reasons.length > 0)
      .map(({number, reasons}) => ({row: number, reason: reasons.join(' ')})),
    asks: asks.length > 0 ? asks : undefined,
  };
}

try {
  console.log(JSON.stringify(readSheet(), null, 2));
} catch (error) {
  console.error(error.key ? errorText(error) : error.message);
  process.exitCode = 1;
}
