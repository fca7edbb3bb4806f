import {withDatesInForce} from '../equipment/LastDone';
import {tableLengthsOf} from '../records/definitions/Tables';
import {RuleError} from '../utilities/Errors';
import {sum} from '../utilities/Lists';

const BATCH = 500;

// Android gives a PDF 30 seconds. This many rows make about 50 pages.
export const MOST_PDF_ROWS = 1000;
const TABLE_ROWS_PER_ROW = 2;

const readPage = (lab, filter, cursor) =>
  lab.read(async (scope) => {
    const page = await scope.records.page({...filter, oldestFirst: true}, cursor);
    return {...page, records: await withDatesInForce(scope, page.records)};
  });

/** Hands `visit` everything that a filter finds, oldest first, a batch at a time. */
export async function eachBatch(lab, filter, visit) {
  let cursor;
  do {
    const {records, next} = await readPage(lab, {...filter, limit: BATCH}, cursor);
    await visit(records);
    cursor = next;
  } while (cursor);
}

/** How many records a filter finds. A search is counted only until it is known to be too long for a PDF. */
export const sizeOfList = async ({records}, filter) =>
  filter.query?.trim()
    ? (await records.page({...filter, limit: MOST_PDF_ROWS + 1, withoutLinks: true})).records.length
    : records.count(filter);

export function requirePrintable(rowCount) {
  if (rowCount > MOST_PDF_ROWS) {
    throw new RuleError('reports.tooLongForPdf', {most: MOST_PDF_ROWS});
  }
}

/** `{records, correction}` for a PDF, oldest first. A list that is too long is refused before it is read. */
export async function printableList(lab, filter) {
  requirePrintable(await sizeOfList(lab, filter));
  const page = await readPage(lab, {...filter, limit: MOST_PDF_ROWS});
  if (page.records.length + sum(page.records.flatMap(tableLengthsOf)) / TABLE_ROWS_PER_ROW > MOST_PDF_ROWS) {
    throw new RuleError('reports.tablesTooLongForPdf');
  }
  return page;
}
