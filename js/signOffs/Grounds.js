import {signOffOf} from '../records/definitions/SignOff';
import {holds} from '../records/definitions/Values';
import {selectAudit} from '../records/history/AuditQueries';
import {isOnBreak} from '../records/history/Breaks';
import {valuesOn} from '../records/history/EffectiveDated';
import {versionsOf} from '../records/history/Versions';
import {selectByIds} from '../records/reading/RecordQueries';
import {isSame} from '../records/writing/Changes';
import {LIST} from '../store/Sql';
import {earliest, monthOf} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';

// Beside its entries, a sheet `restsOn` what says which were owed, such as a plan. Each of these grounds is
// `{of, when, among, watches}`. With no `among`, the record is itself the thing that the sheet covers.

export const groundsOf = (review) => (signOffOf(review).restsOn ?? []).filter(({when}) => holds(when, review));

// These count from the day that they name, whenever they are typed.
const LAST_DONE = ['lastCalibDate', 'lastMaintDate'];

// A plan can have fallen due before it was entered.
const startOf = ({day, values}) => earliest(day, values.firstDue);

/** The ids of the `things` whose sheets a change can alter, and the first day `from` which it can. */
export function reachOf({among, watches}, {before, after}) {
  const sides = [before, after].filter(Boolean);
  const thingOf = (record) => (among ? record.values[among] : record.id);
  function saidOn(record, day) {
    const isInUse = record && startOf(record) <= day && !(record.values.endedOn <= day) && !isOnBreak(record, day);
    return isInUse ? [thingOf(record), ...watches.map((key) => valuesOn(record, day)[key])] : null;
  }
  const days = sides.flatMap(({day, values: {firstDue, endedOn, periods = [], breaks = []}}) => [
    ...[day, firstDue, endedOn],
    ...[...periods, ...breaks].flatMap(({from, until}) => [from, until]),
  ]);
  const typed =
    before && after ? watches.filter((key) => LAST_DONE.includes(key) && before.values[key] !== after.values[key]) : [];
  return {
    things: distinct(sides.map(thingOf)),
    from: earliest(
      ...typed.map((key) => after.values[key]),
      ...days.filter((day) => day && !isSame(saidOn(before, day), saidOn(after, day))),
    ),
  };
}

/** A sheet that covers nothing is that of the entries that name nothing. */
export const isAmongCovered = ({values: {covered}}, id) => (covered ? covered.includes(id) : !id);

export const reaches = ({things, from}, review) =>
  from <= monthOf(review.values.month).to && things.some((id) => isAmongCovered(review, id));

/** The changes to a review's grounds, after an audit row, that reach into its month: `[{row, before, after}]`. */
export async function changedGrounds(scope, review, auditSeq) {
  const grounds = groundsOf(review);
  const found = await scope.sql(
    `SELECT id FROM record INDEXED BY record_by_time WHERE type IN ${LIST} AND deleted_at IS NULL AND seq > ?2
    UNION SELECT entity_id FROM audit INDEXED BY audit_changes
      WHERE coalesce(diff, reason) IS NOT NULL AND entity IN (SELECT value FROM json_each(?1)) AND seq > ?3`,
    [JSON.stringify(grounds.map(({of}) => of)), review.seq, auditSeq],
  );
  const ids = found.map(({id}) => id);
  const rows = groupBy(await selectAudit(scope, {entityId: ids}), (row) => row.entityId);
  return (await selectByIds(scope, ids))
    .flatMap((record) => versionsOf(record, rows.get(record.id)))
    .filter(({row, before, after}) => {
      const change = {before: row.action !== 'create' && before, after: row.action !== 'delete' && after};
      return (
        row.seq > auditSeq &&
        reaches(
          reachOf(
            grounds.find(({of}) => of === after.type),
            change,
          ),
          review,
        )
      );
    });
}
