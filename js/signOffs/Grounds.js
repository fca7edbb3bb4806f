import {typeOf, typesOf} from '../records/definitions/Definitions';
import {signOffOf} from '../records/definitions/SignOff';
import {holds, valueAt} from '../records/definitions/Values';
import {selectAudit} from '../records/history/AuditQueries';
import {isOnBreak} from '../records/history/Breaks';
import {valuesOn} from '../records/history/EffectiveDated';
import {versionsOf} from '../records/history/Versions';
import {selectByIds} from '../records/reading/RecordQueries';
import {bothSidesOf, isSame} from '../records/writing/Changes';
import {LIST} from '../store/Sql';
import {earliest, instantBoundsOf, monthOf} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';

// Beside its month's entries, a sheet `restsOn` what says which were owed, and on how things stood as the month began.
// Each of these grounds is `{of, when}`, with:
//   among          the way to the thing that the sheet covers. With none, the record is itself that thing
//   watches        the values that count, in each of their periods. With none it is an entry, and counts from its day
//   starts, ends   the keys of its first day and of those that end it, if not its own day and `endedOn`
//   forAll         it may bear on any thing. A new one does so only if it is `addedWhen` a condition holds

export const isGround =
  (type) =>
  ({of}) =>
    of === type || of === typeOf(type).category;

export const groundsOf = (review) => (signOffOf(review).restsOn ?? []).filter(({when}) => holds(when, review));

// These count from the day that they name, whenever they are typed.
const LAST_DONE = ['lastCalibDate', 'lastMaintDate'];

// A plan can have fallen due before it was entered.
const startOf = ({starts}, {day, values}) => (starts ? values[starts] : earliest(day, values.firstDue));
const endOf = ({ends = ['endedOn']}, {values}) => earliest(...ends.map((key) => values[key]));

/** The first day `from` which a change can alter sheets, and the ids of their `things`, unless that is any. */
export function reachOf(ground, {before, after}) {
  const {among, watches, forAll, addedWhen} = ground;
  const sides = [before, after].filter(Boolean);
  const thingOf = (record) => (among ? valueAt(record, among) : record.id);
  const things = forAll ? undefined : distinct(sides.map(thingOf));
  if (!watches) {
    return {things, from: earliest(...sides.map(({day}) => day))};
  }
  if (forAll && !before && !(addedWhen && holds(addedWhen, after))) {
    return {};
  }
  function saidOn(record, day) {
    const isInUse =
      record && startOf(ground, record) <= day && !(endOf(ground, record) <= day) && !isOnBreak(record, day);
    return isInUse ? [thingOf(record), ...watches.map((key) => valuesOn(record, day)[key])] : null;
  }
  const days = sides.flatMap((record) => [
    startOf(ground, record),
    endOf(ground, record),
    ...[record.values.periods ?? [], record.values.breaks ?? []].flat().flatMap(({from, until}) => [from, until]),
  ]);
  const typed =
    before && after ? watches.filter((key) => LAST_DONE.includes(key) && before.values[key] !== after.values[key]) : [];
  return {
    things,
    from: earliest(
      ...typed.map((key) => after.values[key]),
      ...days.filter((day) => day && !isSame(saidOn(before, day), saidOn(after, day))),
    ),
  };
}

/** A sheet that covers nothing is that of the entries that name nothing. */
export const isAmongCovered = ({values: {covered}}, id) => (covered ? covered.includes(id) : !id);

export const reaches = ({things, from}, review) =>
  from <= monthOf(review.values.month).to && (!things || things.some((id) => isAmongCovered(review, id)));

/** The changes to a review's grounds, after an audit row, that reach into its month: `[{row, before, after}]`. */
export async function changedGrounds(scope, review, auditSeq) {
  const grounds = groundsOf(review);
  const typesAmong = (some) => JSON.stringify(typesOf(some.map(({of}) => of)).map(({id}) => id));
  const added = 'SELECT id FROM record INDEXED BY record_by_time WHERE deleted_at IS NULL AND seq > ? AND type IN';
  const found = await scope.sql(
    `${added} ${LIST} UNION ${added} ${LIST} AND occurred_at <= ?
    UNION SELECT entity_id FROM audit INDEXED BY audit_changes
      WHERE coalesce(diff, reason) IS NOT NULL AND entity IN ${LIST} AND seq > ?`,
    [
      ...[review.seq, typesAmong(grounds.filter(({watches}) => watches))],
      ...[
        review.seq,
        typesAmong(grounds.filter(({watches}) => !watches)),
        instantBoundsOf(monthOf(review.values.month))[1],
      ],
      ...[typesAmong(grounds), auditSeq],
    ],
  );
  const ids = found.map(({id}) => id);
  const rows = groupBy(await selectAudit(scope, {entityId: ids}), (row) => row.entityId);
  const versions = (await selectByIds(scope, ids))
    .flatMap((record) => versionsOf(record, rows.get(record.id)))
    .filter(({row}) => row.seq > auditSeq);
  await scope.records.link(bothSidesOf(versions));
  return versions.filter(({row, before, after}) => {
    const change = {before: row.action !== 'create' && before, after: row.action !== 'delete' && after};
    return reaches(reachOf(grounds.find(isGround(after.type)), change), review);
  });
}
