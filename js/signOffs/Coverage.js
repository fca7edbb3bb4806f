import {allTypes, typeOf, typesOf} from '../records/definitions/Definitions';
import {isSignedOff, isSigning, signedAtOf, signOffOf} from '../records/definitions/SignOff';
import {holds, readerAt, valueAt, valueOf} from '../records/definitions/Values';
import {selectAudit} from '../records/history/AuditQueries';
import {describeEntries} from '../records/history/Entries';
import {versionsOf} from '../records/history/Versions';
import {selectByIds} from '../records/reading/RecordQueries';
import {bothSidesOf} from '../records/writing/Changes';
import {inNobodysName} from '../records/writing/RecordWriter';
import {readSections} from '../sections/Sections';
import {LIST} from '../store/Sql';
import {addMonths, dayOf, earliest, instantBoundsOf, latest, startOfMonth} from '../utilities/Dates';
import {distinct, distinctById, groupBy, onceEach} from '../utilities/Lists';
import {changedGrounds, isAmongCovered} from './Grounds';

// A review is a sign-off that `covers` the entries of its `month`. The first change to one of them is noted on the
// review. What the changes were is read from the audit log, and only for a review that has that note.

const MOST_DESCRIBED = 200;

const reviewTypes = allTypes.filter(({signOff}) => signOff?.covers.length > 0);

const typesIn = (covers) => distinct(typesOf(covers.map(({of}) => of)).map(({id}) => id));

export const REVIEWS = reviewTypes.map(({id}) => id);

export const COVERED_TYPES = typesIn(reviewTypes.flatMap(({signOff}) => signOff.covers));

const WATCHED = new Map(
  reviewTypes
    .flatMap(({signOff}) => signOff.covers)
    .flatMap((cover) => typesIn([cover]).map((type) => [type, cover.watches])),
);

const coversOfEntry = ({signOff}, type) => signOff.covers.filter((cover) => typesIn([cover]).includes(type));

/** What reads each value by which reviews choose among a type's entries. */
const coverReadersOf = onceEach((type) => {
  const covers = reviewTypes.flatMap((reviewType) => coversOfEntry(reviewType, type));
  return distinct(covers.flatMap(({among = [], match = {}}) => Object.values(match).concat(among))).map(readerAt);
});

/** A cover that `watches` only some values lets the rest be followed up, as when a fault is resolved the next month. */
function bearsOnReviews({row, before, after}) {
  const keys = before && after && !['create', 'delete'].includes(row?.action) && WATCHED.get(after.type);
  return !keys || keys.some((key) => valueOf(before, key) !== valueOf(after, key));
}

const coversOf = (review) => signOffOf(review).covers.filter(({when}) => !when || holds(when, review));

export const typesCoveredBy = (review) => typesIn(coversOf(review));

/** Gives `(review, linkedRecord) => boolean`. A section's review covers what belonged to it on the review's day. */
export async function readSectionCover(scope, reviews) {
  const sections = reviews.some(({values}) => values.section) && (await readSections(scope));
  return ({values, day}, record) => !values.section || sections.on(record, day) === values.section;
}

/** Gives `(review, {type, of, device}) => boolean`: whether it answers for a thing's entries of that type. */
export async function readThingCover(scope, reviews) {
  const isInSection = await readSectionCover(scope, reviews);
  const typesById = new Map(reviews.map((review) => [review.id, typesCoveredBy(review)]));
  return (review, {type, of, device}) =>
    typesById.get(review.id).includes(type) &&
    (typeOf(review.type).fieldsByKey.covered
      ? isAmongCovered(review, of?.id ?? device)
      : isInSection(review, of) && (review.values.device ?? device) === device);
}

/** A sheet may count an entry for the day before its own, as it does a night's reading taken after midnight. */
export const sheetDayOf = (scope, entry) => scope.rules('sheetDay', entry.type)[0]?.(entry) ?? entry.day;

/** Gives `(linkedEntry) => boolean`. A review that leaves a `match` field blank covers every such thing. */
function coverageOf(scope, review, isInSection) {
  const covers = coversOf(review).map((cover) => ({
    ...cover,
    asked: Object.keys(cover.match ?? {}).filter((key) => review.values[key]),
  }));
  return (entry) =>
    isInSection(review, entry) &&
    covers.some(
      ({of, among, match, asked}) =>
        (of === entry.type || of === entry.category) &&
        asked.every((key) => review.values[key] === valueAt(entry, match[key])) &&
        (!among || isAmongCovered(review, valueAt(entry, among))) &&
        startOfMonth(among ? sheetDayOf(scope, entry) : entry.day) === review.values.month,
    );
}

/** A review that was signed within its own month waits for the month's end to take in the rest of it. */
async function noteChanged({amend, today}, review, entries, day = today) {
  const {month, changedOn = day, dueAgainOn} = review.values;
  const wasSeen = entries.some(({occurredAt}) => occurredAt <= signedAtOf(review));
  const due = earliest(dueAgainOn, wasSeen ? today : latest(today, addMonths(month, 1)));
  if (entries.length > 0 && due !== dueAgainOn) {
    await amend(review.id, {changedOn, dueAgainOn: due});
  }
}

/** Entries of one type, in groups that no review tells apart except by their section. */
function groupAlike(scope, entries) {
  const monthOf = onceEach(startOfMonth);
  const readers = entries.length > 0 ? coverReadersOf(entries[0].type) : [];
  const keyOf = (entry) =>
    readers.reduce((key, read) => `${key} ${read(entry)}`, monthOf(entry.day) + monthOf(sheetDayOf(scope, entry)));
  return [...groupBy(entries, keyOf).values()];
}

/** A month has a sheet for each thing, so only those of the entries' own things are read. None is older than its month. */
function armReaching(reviewType, entries, months) {
  const {among} = coversOfEntry(reviewType, entries[0]?.type)[0] ?? {};
  const linkedTo = among && distinct(entries.map(readerAt(among)));
  return {type: reviewType.id, ...(linkedTo?.every(Boolean) && {linkedTo, period: {from: earliest(...months)}})};
}

export async function noteChanges(scope, changes) {
  const groups = groupAlike(scope, bothSidesOf(changes.filter(bearsOnReviews)));
  const months = distinct(groups.flatMap(([entry]) => [entry.day, sheetDayOf(scope, entry)]).map(startOfMonth));
  const firsts = groups.map(([entry]) => entry);
  const arms = reviewTypes.map((reviewType) => armReaching(reviewType, firsts, months));
  const reviews = distinctById(await scope.records.find({arms, months, withoutLinks: true}));
  const isInSection = await readSectionCover(scope, reviews);
  for (const review of reviews.filter(isSignedOff)) {
    const covers = coverageOf(scope, review, () => true);
    const entries = [].concat(...groups.filter(([entry]) => covers(entry)));
    await noteChanged(
      scope,
      review,
      entries.filter((entry) => isInSection(review, entry)),
    );
  }
}

/** Entries that may have been added to a month or its morrow after one record, or changed there after one audit row. */
async function selectTouched(scope, {types, month, recordSeq, auditSeq, until}) {
  const [from, to] = [month, addMonths(month, 1)];
  const [start, end] = instantBoundsOf({from, to});
  const rows = await scope.sql(
    `SELECT id FROM record INDEXED BY record_by_time
      WHERE type IN ${LIST} AND deleted_at IS NULL AND occurred_at BETWEEN ? AND ? AND seq > ?
    UNION SELECT id FROM audit INDEXED BY audit_changes CROSS JOIN record ON id = entity_id
      WHERE coalesce(diff, reason) IS NOT NULL AND entity IN ${LIST} AND audit.seq > ?
        AND (day BETWEEN ? AND ? OR diff -> '$.occurredAt' IS NOT NULL)`,
    [JSON.stringify(types), start, earliest(end, until), recordSeq, JSON.stringify(types), auditSeq, from, to],
  );
  return selectByIds(
    scope,
    rows.map(({id}) => id),
  );
}

/**
 * A Map from each review's id to the changes since it was signed, as `[{row, before, after}]`, newest first. With
 * `seenOnly`, entries that happened after the signing may be left out.
 */
export async function changesSinceSigning(scope, reviews, {seenOnly} = {}) {
  const rowsOf = async (records) =>
    groupBy(await selectAudit(scope, {entityId: records.map(({id}) => id)}), (row) => row.entityId);
  const ownRows = await rowsOf(reviews);
  const signingOf = ({id}) => ownRows.get(id).find(isSigning).seq;
  const isInSection = await readSectionCover(scope, reviews);
  const changes = new Map();
  for (const [month, ofMonth] of groupBy(reviews, ({values}) => values.month)) {
    const entries = await selectTouched(scope, {
      types: distinct(ofMonth.flatMap(typesCoveredBy)),
      month,
      recordSeq: Math.min(...ofMonth.map(({seq}) => seq)),
      auditSeq: Math.min(...ofMonth.map(signingOf)),
      until: seenOnly && latest(...ofMonth.map(signedAtOf)),
    });
    const rows = await rowsOf(entries);
    const versions = entries.flatMap((entry) => versionsOf(entry, rows.get(entry.id))).filter(bearsOnReviews);
    versions.sort((one, other) => other.row.seq - one.row.seq);
    await scope.records.link(bothSidesOf(versions));
    for (const review of ofMonth) {
      const [covers, signing] = [coverageOf(scope, review, isInSection), signingOf(review)];
      changes.set(
        review.id,
        versions.filter(({row, before, after}) => row.seq > signing && (covers(before) || covers(after))),
      );
    }
  }
  return changes;
}

async function everyChangeUnder(scope, review) {
  const signing = (await selectAudit(scope, {entityId: review.id})).find(isSigning);
  const ofEntries = (await changesSinceSigning(scope, [review])).get(review.id);
  const ofGrounds = (await changedGrounds(scope, review, signing.seq)).filter(bearsOnReviews);
  const byRow = new Map([...ofGrounds, ...ofEntries].map((change) => [change.row.seq, change]));
  return [...byRow.values()].sort((a, b) => b.row.seq - a.row.seq);
}

export async function describeChanges(scope, id) {
  const review = await scope.records.get(id, {withoutLinks: true});
  const changes = review?.values.changedOn ? await everyChangeUnder(scope, review) : [];
  const shown = changes.filter(({after}) => !(scope.readOnly && after.deletedAt)).map(({row}) => row);
  const hidden = scope.readOnly ? changes.filter(({row}) => row.action === 'delete').length : 0;
  return {count: changes.length, hidden, entries: await describeEntries(scope, shown.slice(0, MOST_DESCRIBED))};
}

/** The first release noted no changes. Those that it let through are noted now, in nobody's name. */
export async function noteEarlierChanges(scope) {
  const {amend} = inNobodysName(scope);
  const where = {signedAt: null, changedOn: null, isWithdrawn: null};
  const reviews = await scope.records.find({of: REVIEWS, where, withoutLinks: true});
  const changes = await changesSinceSigning(scope, reviews);
  for (const review of reviews.filter(({id}) => changes.get(id).length > 0)) {
    const own = changes.get(review.id);
    await noteChanged({amend, today: scope.today}, review, bothSidesOf(own), dayOf(own.at(-1).row.at));
  }
}
