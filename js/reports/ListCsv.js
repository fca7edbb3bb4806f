import {strToU8} from 'fflate';
import {formatTime} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {correctedLabelsOf} from '../records/definitions/Corrected';
import {typeOf} from '../records/definitions/Definitions';
import {
  chipOf,
  clockMarkOf,
  describeValue,
  isEnteredLate,
  nounOf,
  textOf,
  unitOf,
} from '../records/definitions/Describe';
import {rowAsRecord} from '../records/definitions/DescribeTable';
import {tableLengthsOf} from '../records/definitions/Tables';
import {isSetUp} from '../records/definitions/Values';
import {clauseNumber} from '../records/evidence/Clauses';
import {armsOf, countsByCategory} from '../records/reading/RecordQueries';
import {CSV_BOM, csvLines} from '../utilities/Csv';
import {dayOf} from '../utilities/Dates';
import {beginStage} from '../utilities/Jobs';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {isExported, isExportedFor} from './page/RecordTable';
import {eachBatch} from './Paging';

// Every spreadsheet reads `2026-03-05 07:30` the same way, whatever its region.
export const sheetTime = (instant) => instant && `${dayOf(instant)} ${formatTime(instant)}`;

// A number stays a number, so its unit goes in the heading or in a column of its own.
// The section sign keeps clause 7.2 from becoming a date.
function columnsOfField(field) {
  const {key, type, unit} = field;
  const label = translateDefinition(field.label);
  const stored = ({values}) => values[key];
  if (unit?.field) {
    return [
      [label, stored],
      [t('reports.columns.unitOf', {label}), (record) => stored(record) && unitOf(field, record)],
    ];
  }
  const readers = {
    number: stored,
    date: stored,
    datetime: (record) => sheetTime(stored(record)),
    select: field.options === 'clauses' && ((record) => [stored(record) ?? []].flat().map(clauseNumber).join(', ')),
  };
  return [
    [
      unit ? `${label} (${unitOf(field)})` : label,
      readers[type] || ((record) => describeValue(stored(record), field, record)),
    ],
  ];
}

// A record takes as many lines as its longest table has rows, and these columns are read from the row of each `line`.
function columnsOfTable(field) {
  const inRow = (read) => (record, line) => {
    const row = record.values[field.key]?.[line];
    return row && read(rowAsRecord(field, row, record), line);
  };
  const columns = [
    [t('table.rowNumber'), (row, line) => line + 1],
    ...field.columns.filter(isExported).flatMap(columnsOfField),
  ];
  return columns.map(([label, read]) => [`${translateDefinition(field.label)}: ${label}`, inRow(read)]);
}

const shownColumnsOf = (field) =>
  (field.type === 'table' ? columnsOfTable : columnsOfField)(field).map(([label, read]) => [
    label,
    (record, line) => (isExportedFor(field, record) ? read(record, line) : ''),
  ]);

const columnsOfType = (type, counts) =>
  type.private
    ? []
    : type.fields.filter((field) => isExported(field) && isSetUp(field, counts)).flatMap(shownColumnsOf);

const unlessWithheld = (read) => (record) => (record.withheld ? '' : read(record));

const LEADING = {
  date: (record) => (record.withheld ? record.day : sheetTime(record.occurredAt)),
  kind: nounOf,
  recordState: (record) => chipOf(record)?.label,
};

const TRAILING = {
  signer: (record) => textOf(record, 'operatorId'),
  late: unlessWithheld((record) => joinParts(isEnteredLate(record) && record.createdDay, clockMarkOf(record))),
  corrected: correctedLabelsOf,
  changed: unlessWithheld((record) => sheetTime(record.updatedAt)),
};

/** The headings for these types, and a record's lines under them. Types share a column where their labels agree. */
function layOut(typeIds, counts) {
  const readers = new Map(typeIds.map((id) => [id, new Map(columnsOfType(typeOf(id), counts))]));
  const labels = distinct([...readers.values()].flatMap((own) => [...own.keys()]));
  const headingsOf = (columns) => Object.keys(columns).map((key) => t(`reports.columns.${key}`));
  const cells = new Map(
    [...readers].map(([id, own]) => [
      id,
      [...Object.values(LEADING), ...labels.map((label) => own.get(label)), ...Object.values(TRAILING)],
    ]),
  );
  return {
    headings: [...headingsOf(LEADING), ...labels, ...headingsOf(TRAILING)],
    linesOf: (record) =>
      Array.from({length: Math.max(1, ...tableLengthsOf(record))}, (_, line) =>
        cells.get(record.type).map((read) => read?.(record, line)),
      ),
  };
}

/** Begins a CSV file. Gives `append(rows)`. */
export async function startCsv({files}, path, headings) {
  await files.append(path, strToU8(CSV_BOM + csvLines([headings])));
  return (rows) => files.append(path, strToU8(csvLines(rows)));
}

/** Writes what a filter finds to `path`, a batch at a time, so that a list of any length fits in memory. */
export async function writeListCsv(lab, filter, path, job) {
  const {headings, linesOf} = layOut(
    armsOf(filter).map((arm) => arm.type),
    await lab.read(countsByCategory),
  );
  const advance = beginStage(job, 'writing', (await lab.records.count(filter)) || 1);
  const append = await startCsv(lab.device, path, headings);
  await eachBatch(lab, filter, async (records) => {
    await append(records.flatMap(linesOf));
    advance(records.length);
  });
}
