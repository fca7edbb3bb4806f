import {typeOf} from '../records/definitions/Definitions';
import {isSame} from '../records/writing/Changes';
import {groundsOf, reaches, reachOf} from '../signOffs/Grounds';
import {earliest, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {SHEET, sheetKindsOf} from './Kinds';
import {readContents, stands} from './Sheets';

const GROUNDS = typeOf(SHEET).signOff.restsOn;

// A name that has been put right is no finding.
const findingsOf = ({figures, exceptions}) => [figures, exceptions.map(({reason, days}) => [reason, days])];

async function hasChanged(scope, {values: {log, month, contents, thing, covered = []}}) {
  const found = await scope.records.link(await scope.records.getMany([thing, ...covered], {withoutLinks: true}));
  const recordOf = (id) => found.find((record) => record.id === id);
  const sheet = {thing: recordOf(thing), covered: covered.map(recordOf).filter(Boolean)};
  const kind = sheetKindsOf(scope).find((one) => one.log === log);
  const [now] = await readContents(scope, kind, month, [sheet]);
  return !isSame(findingsOf(contents), findingsOf(now));
}

/** A plan, limit or target that is changed from an earlier month reopens the signed sheets whose findings that alters. */
export const reopeningRules = {
  for: distinct(GROUNDS.map(({of}) => of)),

  async afterWrite(scope, changes) {
    const {type} = changes[0].after ?? changes[0].before;
    const backDated = GROUNDS.filter(({of}) => of === type)
      .flatMap((ground) => changes.map((change) => ({ground, ...reachOf(ground, change)})))
      .filter(({from}) => from < startOfMonth(scope.today));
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
    for (const sheet of signed.filter(stands)) {
      const grounds = groundsOf(sheet);
      const isReached = backDated.some((reach) => grounds.includes(reach.ground) && reaches(reach, sheet));
      if (isReached && (await hasChanged(scope, sheet))) {
        await scope.amend(sheet.id, {changedOn: scope.today, dueAgainOn: scope.today});
      }
    }
  },
};
