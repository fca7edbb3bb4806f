import {typeOf} from '../records/definitions/Definitions';
import {valueAt} from '../records/definitions/Values';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {bothSidesOf} from '../records/writing/Changes';
import {addMonths, latest, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {coversOf, SHEET, sheetKindsOf, sheetThingOf, uniqueKeyOf} from './Kinds';
import {reachesInto, readLeftOut} from './Sheets';

// A thing that belongs on a shared sheet, which was signed without it, is left out and has a sheet of its own.

const sharedKindsOf = (scope) => sheetKindsOf(scope).filter((kind) => kind.sharedOn);

// An imported history is owed no sheets, but the month that is being signed when a thing is set up can still need one.
const firstMonthOf = ({day, createdDay}) => latest(startOfMonth(day), addMonths(startOfMonth(createdDay), -1));

/** Those of these months that may leave out one of these things. It reads no sheet's contents. */
async function monthsLeavingOut(scope, kind, things, months) {
  const shares = things.flatMap((thing) => {
    const first = firstMonthOf(thing);
    return months.flatMap((month) => {
      const sharedId = month >= first ? sheetThingOf(kind, thing, month) : thing.id;
      return sharedId === thing.id ? [] : {month, id: thing.id, key: uniqueKeyOf(kind, month, sharedId)};
    });
  });
  if (shares.length === 0) {
    return [];
  }
  const sheets = await holdersOfKeys(scope, SHEET, distinct(shares.map(({key}) => key)));
  const asked = shares.filter(({key}) => sheets.has(key)).map(({month, id, key}) => [month, id, sheets.get(key)]);
  const rows = await scope.sql(
    `SELECT DISTINCT asked.value ->> 0 AS month FROM json_each(?) AS asked
    CROSS JOIN record AS sheet ON sheet.id = asked.value ->> 2 WHERE NOT EXISTS (
      SELECT 1 FROM link WHERE target_id = asked.value ->> 1
        AND (link.type, link.occurred_at, link.seq) = (sheet.type, sheet.occurred_at, sheet.seq)
    )`,
    [JSON.stringify(asked)],
  );
  return rows.map(({month}) => month);
}

/** `[{month, placedBy, source}]` for each unsigned sheet of a thing that was left out. */
export async function leftOutSheets(scope, stretches, months) {
  const sheets = [];
  for (const kind of sharedKindsOf(scope)) {
    const things = await scope.records.find({of: kind.of, withoutLinks: true});
    for (const month of await monthsLeavingOut(scope, kind, things, months)) {
      const owed = stretches.filter((stretch) => stretch.kind === kind).filter(reachesInto(month));
      const leftOut = await readLeftOut(scope, kind, month, (thing) => owed.some(({id}) => id === thing.id));
      sheets.push(...leftOut.map((thing) => ({month, placedBy: thing.id, source: thing})));
    }
  }
  return sheets;
}

/** Whether changes to entries of one type may give such a thing something to sign, or take it away. */
export async function areOfLeftOut(scope, changes) {
  const thisMonth = startOfMonth(scope.today);
  const entries = bothSidesOf(changes).filter(({day}) => day < thisMonth);
  const cover = typeOf(SHEET).signOff.covers.find(({of}) => of === entries[0]?.type);
  const kind = cover && sharedKindsOf(scope).find((one) => coversOf(one).includes(cover));
  if (!kind) {
    return false;
  }
  const things = await scope.records.getMany(distinct(entries.map((entry) => valueAt(entry, cover.among))), {
    withoutLinks: true,
  });
  const months = distinct(distinct(entries.map(({day}) => day)).map(startOfMonth));
  return (await monthsLeavingOut(scope, kind, things, months)).length > 0;
}
