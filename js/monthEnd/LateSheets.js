import {typesOf} from '../records/definitions/Definitions';
import {valueAt} from '../records/definitions/Values';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {bothSidesOf} from '../records/writing/Changes';
import {startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {coversOf, SHEET, sheetKindsOf, uniqueKeyOf} from './Kinds';
import {NOTHING_LOGGED, reachesInto, readOneSheet} from './Sheets';

// A thing that is owed no sheet has one in a month with something to show. An entry can give it that after the signing.

// Its first line is the condition of the index.
const FOLLOWS_SIGNING = `batch_id IS NULL AND substr(created_day, 1, 7) > substr(day, 1, 7)
  AND EXISTS (
    SELECT 1 FROM record AS sheet INDEXED BY record_by_month WHERE sheet.type = ? AND sheet.deleted_at IS NULL
      AND sheet.data ->> 'month' IS NOT NULL AND sheet.data ->> 'month' = substr(record.day, 1, 8) || '01'
      AND sheet.seq < record.seq
  )`;

/** A Map from the unique key of each sheet that such an entry bears on to its `{kind, month, about, entry}`. */
async function sheetsEnteredLate(scope, from) {
  const covers = new Map(
    sheetKindsOf(scope).flatMap((kind) =>
      coversOf(kind).flatMap(({of, among}) => typesOf(of).map(({id}) => [id, {kind, among}])),
    ),
  );
  const filter = {of: [...covers.keys()], period: {from}, index: 'lateness', only: [FOLLOWS_SIGNING, SHEET]};
  const entries = await scope.records.link(await scope.records.find({...filter, withoutLinks: true}));
  return new Map(
    entries.map((entry) => {
      const {kind, among} = covers.get(entry.type);
      const [month, about] = [startOfMonth(entry.day), valueAt(entry, among)];
      return [uniqueKeyOf(kind, month, about), {kind, month, about, entry}];
    }),
  );
}

/** `[{month, placedBy, source}]` for each unsigned sheet, from a month on, that only a late entry has brought about. */
export async function lateSheets(scope, stretches, from) {
  const isOwed = ({kind, month, about}) =>
    stretches.filter((stretch) => stretch.kind === kind && stretch.id === about).some(reachesInto(month));
  const late = [...(await sheetsEnteredLate(scope, from))].filter(([, sheet]) => !isOwed(sheet));
  const keys = late.map(([key]) => key);
  const signed = keys.length > 0 && (await holdersOfKeys(scope, SHEET, keys));
  const sheets = [];
  for (const [, {kind, month, about, entry}] of late.filter(([key]) => !signed.has(key))) {
    const {thing = entry, record, review, contents} = await readOneSheet(scope, {month, log: kind.log, about});
    if (!record && !review && contents !== NOTHING_LOGGED) {
      sheets.push({month, placedBy: thing.id, source: thing});
    }
  }
  return sheets;
}

/** Whether any of these changes is to an entry that was made after its month, which has a signed sheet. */
export async function areLate({records}, changes) {
  const late = bothSidesOf(changes).filter(({batchId, day, createdDay}) => !batchId && day < startOfMonth(createdDay));
  const months = distinct(late.map(({day}) => startOfMonth(day)));
  return months.length > 0 && (await records.count({of: SHEET, months})) > 0;
}
