import {isSignedOff, signedOnOf} from '../records/definitions/SignOff';
import {areUnchanged} from '../records/definitions/Values';
import {readOnce} from '../records/reading/ReadOnce';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {readThingCover, REVIEWS} from '../signOffs/Coverage';
import {earliest, monthOf, startOfMonth} from '../utilities/Dates';
import {refuseProblems, RuleError} from '../utilities/Errors';
import {distinct, groupBy} from '../utilities/Lists';
import {readGoneFailures} from './GoneFailures';
import {SHEET, sheetKindsOf, sheetThingOf, uniqueKeyOf} from './Kinds';

export const NOTHING_LOGGED = {figures: {}, exceptions: []};

/** The reviews that sign a whole log at once, as the first release's did. */
export const LOG_REVIEWS = REVIEWS.filter((type) => type !== SHEET);

export const stands = (record) => isSignedOff(record) && !record.values.changedOn;

/** Gives `(kind, month, covered) => review`: one that was signed after the month, and leaves those things no sheet to sign. */
export async function readLogReviews(scope, months) {
  const isAfterItsMonth = (review) => startOfMonth(signedOnOf(review)) > review.values.month;
  const reviews = (await scope.records.find({of: LOG_REVIEWS, months})).filter(isSignedOff).filter(isAfterItsMonth);
  const speaksFor = await readThingCover(scope, reviews);
  const byMonth = groupBy(reviews, ({values}) => values.month);

  return (kind, month, covered) => {
    const found = (covered.length > 0 ? covered : [undefined]).map((of) =>
      byMonth.get(month)?.find((review) => speaksFor(review, {type: kind.logs, of, device: of?.id})),
    );
    return found.every(Boolean) ? found[0] : undefined;
  };
}

const signOffAmong = (signed, {log}, id) => signed.find(({values}) => values.log === log && values.thing === id);

export const readThings = readOnce(async ({records}, of) =>
  records.link(await records.find({of, withoutLinks: true, oldestFirst: true})),
);

export const ownSheetOf = (thing) => ({thing, covered: [thing]});

/** `[{thing, covered}]`: every sheet that a kind could have in a month. What a shared one was `signed` without has its own. */
export async function candidatesOf(scope, kind, month, signed) {
  const byThing = groupBy(await readThings(scope, kind.of), (record) => {
    const id = sheetThingOf(kind, record, month);
    const shared = id !== record.id && signOffAmong(signed, kind, id);
    return shared && stands(shared) && !shared.values.covered.includes(record.id) ? record.id : id;
  });
  const shared = await scope.records.getMany([...byThing].filter(([id, [first]]) => id !== first.id).map(([id]) => id));
  return [
    ...[...byThing].map(([id, covered]) => ({thing: shared.find((one) => one.id === id) ?? covered[0], covered})),
    ...(kind.looseOf ? [{covered: []}] : []),
  ];
}

async function readSignOffs(scope, kind, month, ids) {
  const keys = ids.map((id) => uniqueKeyOf(kind, month, id));
  return scope.records.getMany([...(await holdersOfKeys(scope, SHEET, keys)).values()]);
}

/** A shared sheet that all its things have left since it was signed keeps them, or it could never be signed again. */
async function asSignedFor(scope, kind, month, thing) {
  const [record] = await readSignOffs(scope, kind, month, [thing.id]);
  return record && {thing, covered: record.links.covered};
}

/** The sheet of a thing, or the one that it shares. */
async function candidateFor(scope, kind, month, thing, signed = []) {
  if (!thing) {
    return kind.looseOf && {covered: []};
  }
  if (thing.type === kind.of && sheetThingOf(kind, thing, month) === thing.id) {
    return ownSheetOf(thing);
  }
  const isIts = (sheet) => [sheet.thing, ...sheet.covered].some((one) => one?.id === thing.id);
  return (await candidatesOf(scope, kind, month, signed)).find(isIts) ?? asSignedFor(scope, kind, month, thing);
}

/** A signed sheet shows what was signed. Any other has yet to be read. */
export function outlineOf(kind, month, candidate, {signed, reviewOf}) {
  const record = signOffAmong(signed, kind, candidate.thing?.id);
  const review = record ? undefined : reviewOf(kind, month, candidate.covered);
  const isSigned = Boolean(record ? stands(record) : review);
  return {
    ...candidate,
    kind,
    month,
    record,
    review,
    isSigned,
    contents: isSigned ? record?.values.contents : undefined,
  };
}

/** The contents of each `{thing, covered}`, as its month now stands. */
export async function readContents(scope, kind, month, sheets) {
  const read = await kind.read(scope, sheets, monthOf(month));
  const goneFrom = await readGoneFailures(scope, kind, monthOf(month));
  return sheets.map((sheet, n) => {
    const contents = read[n] || NOTHING_LOGGED;
    // With neither a thing nor an entry left, nothing would say whose sheet it is.
    const gone = sheet.thing || read[n] ? goneFrom(sheet) : [];
    return gone.length > 0 ? {...contents, exceptions: [...contents.exceptions, ...gone]} : contents;
  });
}

/** Reads the contents that these sheets, all of one kind and month, do not have. */
export async function fill(scope, sheets) {
  const unread = sheets.filter(({contents}) => !contents);
  const read = unread.length > 0 ? await readContents(scope, unread[0].kind, unread[0].month, unread) : [];
  unread.forEach((sheet, index) => Object.assign(sheet, {contents: read[index]}));
  return sheets;
}

export const hasExceptions = ({contents}) => contents.exceptions.length > 0;

/** The sheet of a `log` that is `about` a thing, or covers it. */
export async function readOneSheet(scope, {month, log, about}) {
  const kind = sheetKindsOf(scope).find((one) => one.log === log);
  const thing = about ? await scope.records.get(about) : undefined;
  const sharedId = thing?.type === kind.of ? sheetThingOf(kind, thing, month) : about;
  const signatures = {
    signed: await readSignOffs(scope, kind, month, distinct([about, sharedId])),
    reviewOf: await readLogReviews(scope, [month]),
  };
  const candidate = (await candidateFor(scope, kind, month, thing, signatures.signed)) ?? {thing, covered: []};
  // A device may have been put in a group, from an earlier day, since its own sheet was signed.
  const hasOwn = thing?.type === kind.of && signOffAmong(signatures.signed, kind, about);
  return (await fill(scope, [outlineOf(kind, month, hasOwn ? ownSheetOf(thing) : candidate, signatures)]))[0];
}

const isOverOn = (day, month) => month < startOfMonth(day);

export const sheetRules = {
  for: SHEET,

  async derive(scope, record, previous) {
    const {
      values: {log, month},
      links: {thing},
    } = record;
    const kind = sheetKindsOf(scope).find((one) => one.log === log);
    if (!kind || !isOverOn(scope.today, month) || areUnchanged(['log', 'month', 'thing'], record, previous)) {
      return {};
    }
    const sheet = thing?.type === kind.of ? ownSheetOf(thing) : await candidateFor(scope, kind, month, thing);
    const contents = sheet && (await readContents(scope, kind, month, [sheet]))[0];
    return {contents, covered: sheet?.covered.map(({id}) => id), exceptions: String(contents?.exceptions.length || '')};
  },

  // A sheet is looked for only among those dated since its month began, so its own day must be after that month too.
  check(scope, {values, day}) {
    if (values.month && !isOverOn(earliest(day, scope.today), values.month)) {
      return {month: {key: 'monthEnd.problems.notOver'}};
    }
    return values.log && values.month && !values.contents ? {thing: {key: 'monthEnd.problems.noSheet'}} : {};
  },

  // Signing again runs no check, and may find a clock that has gone back, or exceptions that were not there before.
  afterWrite(scope, changes) {
    if (changes.some(({after, diff}) => diff?.signedAt?.[1] && !isOverOn(scope.today, after.values.month))) {
      throw new RuleError('monthEnd.problems.signedEarly');
    }
    const isUnanswered = ({values}) => values.exceptions && !values.comment && !values.nonconformity;
    if (changes.some(({after}) => after && isSignedOff(after) && isUnanswered(after))) {
      refuseProblems({comment: {key: 'monthEnd.problems.unanswered'}});
    }
  },
};
