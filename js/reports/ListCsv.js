import {strToU8} from 'fflate';
import {t} from '../locale/Locale';
import {correctedLabelsOf} from '../records/definitions/Corrected';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, clockMarkOf, isEnteredLate, nounOf, signerNameOf} from '../records/definitions/Describe';
import {isSetUp} from '../records/definitions/Values';
import {armsOf, countsByCategory} from '../records/reading/RecordQueries';
import {detailFieldsOf, isExported, lineNumbersOf, sheetColumnsOf, sheetTime} from '../records/reading/SheetColumns';
import {CSV_BOM, csvLines} from '../utilities/Csv';
import {beginStage} from '../utilities/Jobs';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {eachBatch} from './Paging';

const columnsOfType = (type, counts) =>
  type.private
    ? []
    : detailFieldsOf(type)
        .filter((field) => isExported(field) && isSetUp(field, counts))
        .flatMap(sheetColumnsOf);

const unlessWithheld = (read) => (record) => (record.withheld ? '' : read(record));

const LEADING = {
  date: (record) => (record.withheld ? record.day : sheetTime(record.occurredAt)),
  kind: nounOf,
  recordState: (record) => chipOf(record)?.label,
};

const TRAILING = {
  signer: signerNameOf,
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
      lineNumbersOf(record).map((line) => cells.get(record.type).map((read) => read?.(record, line))),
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
