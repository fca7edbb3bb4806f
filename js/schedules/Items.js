import {typeOf} from '../records/definitions/Definitions';
import {addDays} from '../utilities/Dates';
import {ascending, distinct} from '../utilities/Lists';
import {scheduleAt} from './DailyWork';
import {selectDone, selectOpen} from './ScheduleQueries';
import {partRank} from './Tasks';

export const EXPIRING_DAYS = 30;

function statusAt({now, today}) {
  const {isOverdue} = scheduleAt(now);
  const whenOwed = (row) => (isOverdue(row) ? 'overdue' : 'due');
  return (row) => (row.dueDate <= today ? whenOwed(row) : 'upcoming');
}

const inOrder = (a, b) => ascending(a.dueDate, b.dueDate) || a.record.seq - b.record.seq || partRank(a) - partRank(b);

/**
 * Rows of the schedule as items, oldest first: `{id, sourceType, sourceId, part, type, record, task, dueDate, status, doneOn,
 * doneAt, notificationId}`. `type` is what has to be entered, `record` what it is for, and `part` a slot, a month, a plan's
 * id or a deadline's key.
 */
export async function itemsOf(scope, rows) {
  const found = await scope.records.getMany(distinct(rows.map((row) => row.recordId)), {withoutLinks: true});
  const records = new Map((await scope.records.link(found)).map((record) => [record.id, record]));
  const statusOf = statusAt(scope);
  return (
    rows
      .map(({recordId, ...row}) => ({
        ...row,
        record: records.get(recordId),
        // A row's own id spells out its subject.
        ...(records.get(recordId)?.withheld && {id: `${recordId} ${row.part}`}),
        status: statusOf(row),
      }))
      // A deletion can commit between the two reads.
      .filter((item) => item.record)
      .sort(inOrder)
  );
}

/** The filter is `{sourceType, sourceId, type, from, to}`. The first three may be lists. */
export const openItems = async (scope, filter = {}) => itemsOf(scope, await selectOpen(scope, filter));

export async function overdueItems(scope) {
  const rows = await selectOpen(scope, {to: addDays(scope.today, -1)});
  return itemsOf(scope, rows.filter(scheduleAt(scope.now).isOverdue));
}

const selectDoneToday = async (scope) => (await selectDone(scope)).filter(scheduleAt(scope.now).isDone);

/**
 * What is due today, even where an earlier day's is also overdue, then what was completed today. The `dueDate` of a done
 * item is its next one, if any.
 */
export async function todaysItems(scope) {
  const {dueDay} = scheduleAt(scope.now);
  const owed = (await selectOpen(scope, {to: scope.today})).map((row) => ({...row, dueDate: dueDay(row)}));
  const due = await itemsOf(
    scope,
    owed.filter((row) => row.dueDate),
  );
  const done = await itemsOf(scope, await selectDoneToday(scope));
  return [...due, ...done.map((item) => ({...item, id: `${item.id} done`, status: 'done'}))];
}

/** `{overdue, due, done}` counts for each category that has work today. */
export async function progressByCategory(scope) {
  const progress = {};
  const statusOf = statusAt(scope);
  function count(row, status) {
    (progress[typeOf(row.type).category] ??= {overdue: 0, due: 0, done: 0})[status] += 1;
  }
  (await selectOpen(scope, {to: scope.today})).forEach((row) => count(row, statusOf(row)));
  (await selectDoneToday(scope)).forEach((row) => count(row, 'done'));
  return progress;
}

export async function expiringItems(scope) {
  const rows = await selectOpen(scope, {from: addDays(scope.today, 1), to: addDays(scope.today, EXPIRING_DAYS)});
  return itemsOf(
    scope,
    rows.filter((row) => row.task.expires),
  );
}
