import {RETIREMENT} from '../equipment/Status';
import {typeOf, typesOf} from '../records/definitions/Definitions';
import {readerAt} from '../records/definitions/Values';
import {bothSidesOf} from '../records/writing/Changes';
import {sheetDayOf} from '../signOffs/Coverage';
import {isGround, reachOf} from '../signOffs/Grounds';
import {earliest, startOfMonth} from '../utilities/Dates';
import {distinct, groupBy, onceEach} from '../utilities/Lists';
import {coversOf, groundsOfKind, SHEET, sheetKindsOf} from './Kinds';
import {firstMonthOf, stretchesOf} from './Owed';
import {isEverShared} from './OwnSheets';
import {LOG_REVIEWS} from './Sheets';
import {isOwed, selectUnsigned, trackOf, tracksFrom} from './Unsigned';

// Which months a change can give a sheet, or take one from. Each rule here takes changes of one type, and gives those
// `tracks` with, if it can tell, the ids of the `things` whose sheets they bear on. A missing id stands for any.

const {covers, restsOn} = typeOf(SHEET).signOff;

const sidesOf = (change) => bothSidesOf([change]);
const differs = (change, read) => sidesOf(change).length === 1 || read(change.before) !== read(change.after);
const tracksOf = (rows) => rows.map(({track}) => track);

/** A device's outages and QC each bear on both of its sheets. */
function kindsAround(scope, type) {
  const names = (kind) => typesOf([...coversOf(kind), ...groundsOfKind(kind)].map(({of}) => of)).includes(typeOf(type));
  const things = sheetKindsOf(scope)
    .filter(names)
    .map(({of}) => of);
  return sheetKindsOf(scope).filter(({of}) => things.includes(of));
}

/** A shared sheet that stands, or ceases to, also decides who has a sheet of their own. */
async function bySigning(scope, changes) {
  const tracks = [];
  for (const [track, sheets] of groupBy(bothSidesOf(changes), ({values}) => trackOf(values.month, values.log))) {
    const named = (await selectUnsigned(scope, track)).map(({recordId}) => recordId);
    if (sheets.some(({values: {thing, covered}}) => !covered?.includes(thing) || named.includes(thing))) {
      tracks.push(track);
    }
  }
  return {tracks};
}

const monthsOf = (scope, reviews) =>
  reviews.flatMap(({values}) => sheetKindsOf(scope).map(({log}) => trackOf(values.month, log)));

const thingsOfEntries = (entries) => distinct(entries.map(readerAt(covers.find(isGround(entries[0].type)).among)));

/** One more entry on a sheet that is owed anyway can only take away some other sheet's lapse. */
async function byEntries(scope, changes, type) {
  const thisMonth = startOfMonth(scope.today);
  const isLate = (entry) => entry && sheetDayOf(scope, entry) < thisMonth;
  const late = changes.filter(({before, after}) => isLate(before) || isLate(after));
  if (late.length === 0) {
    return {tracks: []};
  }
  const kinds = kindsAround(scope, type);
  const owedSince = onceEach((source) =>
    earliest(
      ...kinds.flatMap((kind) => stretchesOf(kind, source)).map(({from, until}) => !until && startOfMonth(from)),
    ),
  );
  const isOneMore = ({before, after}) =>
    after &&
    (!before || (before.occurredAt === after.occurredAt && before.subject === after.subject)) &&
    Object.values(after.links).some((source) => source?.type && owedSince(source) <= sheetDayOf(scope, after));
  const firstDayOf = (some) => earliest(...distinct(bothSidesOf(some).map((entry) => sheetDayOf(scope, entry))));
  const [first, others] = [startOfMonth(firstDayOf(late)), late.filter((change) => !isOneMore(change))];
  const mayGo = (row) => !isOwed(row) && row.month >= first && kinds.some(({log}) => log === row.log);
  const reached = others.length > 0 ? await tracksFrom(scope, firstDayOf(others), kinds) : [];
  // The month under way holds only the sheets that are owed, and no entry but a retirement changes those.
  const tracks = distinct([
    ...tracksOf((await selectUnsigned(scope)).filter(mayGo)),
    ...reached.filter((track) => type === RETIREMENT || track < thisMonth),
  ]);
  return {tracks, things: tracks.length > 0 ? thingsOfEntries(bothSidesOf(late)) : []};
}

/** What a thing says from its start, such as when it was last calibrated, also tells of the days before it. */
async function byGrounds(scope, changes, type) {
  const kinds = kindsAround(scope, type);
  const grounds = restsOn.filter(({of}) => of === type);
  const days = grounds.flatMap((ground) =>
    changes.map((change) => {
      const [record] = sidesOf(change);
      const {from = differs(change, ({day}) => day) && record.day} = reachOf(
        {...ground, watches: [...ground.watches, 'group']},
        change,
      );
      return kinds[0].of === type && from <= record.day ? earliest(from, firstMonthOf(record)) : from;
    }),
  );
  const first = earliest(...distinct(days));
  const thingsOf = (change) => (sidesOf(change).some(isEverShared) ? undefined : reachOf(grounds[0], change).things);
  return first
    ? {tracks: await tracksFrom(scope, first, kinds), things: distinct(changes.flatMap(thingsOf))}
    : {tracks: []};
}

const PLACING_KEYS = ['section', 'group', 'test', 'device'];

/** Unsigned sheets go with their thing to its new section. A section's review covers what it had on the review's day. */
async function byMoves(scope, changes, type) {
  const watches = type === 'section' ? ['endedOn'] : PLACING_KEYS;
  const moves = changes.filter(
    (change) => change.before && change.after && watches.some((key) => differs(change, ({values}) => values[key])),
  );
  const backDated = changes.map((change) => change.before && change.after && reachOf({watches}, change).from);
  const from = earliest(...distinct(backDated));
  const reviews = from ? await scope.records.find({of: LOG_REVIEWS, period: {from}, withoutLinks: true}) : [];
  const ofSections = reviews.filter(({values}) => values.section);
  return {tracks: [...(moves.length > 0 ? tracksOf(await selectUnsigned(scope)) : []), ...monthsOf(scope, ofSections)]};
}

/** A pause, or a lot that a panel is run on, makes work due or excuses it. */
async function byWiderGrounds(scope, changes, type) {
  const ground = restsOn.find(({of}) => of === type);
  const first = earliest(...distinct(changes.map((change) => reachOf(ground, change).from)));
  const kinds = sheetKindsOf(scope).filter((kind) => groundsOfKind(kind).includes(ground));
  return {tracks: first < startOfMonth(scope.today) ? await tracksFrom(scope, first, kinds) : []};
}

const typesIn = (grounds) => distinct(grounds.map(({of}) => of));
const REGISTERS = typesIn(restsOn.filter(({watches, forAll}) => watches && !forAll));

const RULES = [
  [SHEET, bySigning],
  [LOG_REVIEWS, (scope, changes) => ({tracks: monthsOf(scope, bothSidesOf(changes))})],
  [typesIn(covers), byEntries],
  [REGISTERS, byGrounds],
  [[...REGISTERS, 'device_group', 'test_menu', 'section'], byMoves],
  [typesIn(restsOn.filter(({forAll}) => forAll)), byWiderGrounds],
].map(([of, rule]) => ({types: typesOf(of).map(({id}) => id), rule}));

export const BEARING_TYPES = distinct(RULES.flatMap(({types}) => types));

export async function reachesOf(scope, changes) {
  const {type} = changes[0].after ?? changes[0].before;
  const reaches = [];
  for (const {rule} of RULES.filter(({types}) => types.includes(type))) {
    reaches.push(await rule(scope, changes, type));
  }
  return reaches;
}
