import {typeOf} from '../records/definitions/Definitions';
import {readerAt} from '../records/definitions/Values';
import {typesUsedAfter} from '../records/reading/RecordQueries';
import {bothSidesOf, isSame} from '../records/writing/Changes';
import {groundsOf, isGround, reaches, reachOf} from '../signOffs/Grounds';
import {earliest, startOfMonth} from '../utilities/Dates';
import {distinct, distinctById, groupBy} from '../utilities/Lists';
import {SHEET, sheetKindsOf} from './Kinds';
import {readContents, stands} from './Sheets';

const GROUNDS = typeOf(SHEET).signOff.restsOn;

// A name that has been put right is no finding.
const findingsOf = ({figures, exceptions}) => [figures, exceptions.map(({reason, days}) => [reason, days])];

/** Those of a month's signed sheets of one kind whose findings are no longer what was signed. */
async function alteredAmong(scope, signed) {
  const {log, month} = signed[0].values;
  const ids = distinct(signed.flatMap(({values}) => [values.thing ?? [], values.covered ?? []].flat()));
  const found = await scope.records.link(await scope.records.getMany(ids, {withoutLinks: true}));
  const byId = new Map(found.map((record) => [record.id, record]));
  const sheets = signed.map(({values: {thing, covered = []}}) => ({
    thing: byId.get(thing),
    covered: covered.flatMap((id) => byId.get(id) ?? []),
  }));
  const now = await readContents(
    scope,
    sheetKindsOf(scope).find((kind) => kind.log === log),
    month,
    sheets,
  );
  return signed.filter(({values}, n) => !isSame(findingsOf(values.contents), findingsOf(now[n])));
}

/** Of changes to entries, the earliest for each thing reaches as far back as all of them. */
function earliestForEachThing({among}, changes) {
  const byThing = groupBy(bothSidesOf(changes), among ? readerAt(among) : ({id}) => id);
  return [...byThing.values()].map((own) => ({after: own.reduce((first, one) => (one.day < first.day ? one : first))}));
}

/** A change that reaches into an earlier month reopens the signed sheets, from then on, whose findings it alters. */
export const reopeningRules = {
  for: distinct(GROUNDS.map(({of}) => of)),

  async afterWrite(scope, changes) {
    const {type} = changes[0].after ?? changes[0].before;
    const thisMonth = startOfMonth(scope.today);
    // A sheet that is dated ahead of the clock may be of this month, or a later one.
    const isSignedAhead = (await typesUsedAfter(scope, [typeOf(SHEET)], scope.today)).length > 0;
    const backDated = GROUNDS.filter(isGround(type)).flatMap((ground) => {
      const all = (ground.watches ? changes : earliestForEachThing(ground, changes)).map((change) =>
        reachOf(ground, change),
      );
      const byThing = groupBy(
        all.filter(({from}) => from < thisMonth || (from && isSignedAhead)),
        ({things}) => things?.join(),
      );
      return [...byThing.values()].map((own) => ({
        ground,
        ...own[0],
        from: earliest(...distinct(own.map(({from}) => from))),
      }));
    });
    if (backDated.length === 0) {
      return;
    }
    const things = distinct(backDated.flatMap((reach) => reach.things));
    const signed = await scope.records.find({
      of: SHEET,
      period: {from: earliest(...distinct(backDated.map(({from}) => from)))},
      linkedTo: things.every(Boolean) ? things : undefined,
      withoutLinks: true,
    });
    const reached = distinctById(signed).filter((sheet) => {
      const grounds = groundsOf(sheet);
      return stands(sheet) && backDated.some((reach) => grounds.includes(reach.ground) && reaches(reach, sheet));
    });
    // A device can be on both its own sheet and its group's, so those are read apart.
    const batchOf = ({values: {month, log, thing, covered}}) => [month, log, covered?.includes(thing) || thing].join();
    for (const batch of groupBy(reached, batchOf).values()) {
      for (const {id} of await alteredAmong(scope, batch)) {
        await scope.amend(id, {changedOn: scope.today, dueAgainOn: scope.today});
      }
    }
  },
};
