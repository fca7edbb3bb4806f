import {typeOf} from '../records/definitions/Definitions';
import {createRecordReader} from '../records/reading/RecordReader';
import {addDays} from '../utilities/Dates';
import {ascending, distinct} from '../utilities/Lists';
import {split} from './Bundles';
import {scheduleAt} from './DailyWork';
import {selectByKeys, selectDone, selectDue, selectOpen} from './ScheduleQueries';
import {partRank} from './Tasks';

export const EXPIRING_DAYS = 30;

function statusAt({now, today}) {
  const {isOverdue} = scheduleAt(now);
  const whenOwed = (row) => (isOverdue(row) ? 'overdue' : 'due');
  return (row) => (row.dueDate <= today ? whenOwed(row) : 'upcoming');
}

/** Items or bundles, oldest first. */
export const inOrder = (items) =>
  [...items].sort(
    (a, b) =>
      ascending(a.dueDate ?? '', b.dueDate ?? '') ||
      a.seq - b.seq ||
      partRank(a) - partRank(b) ||
      ascending(
        [a.owedSince, a.planner, a.sourceType, a.part].join(),
        [b.owedSince, b.planner, b.sourceType, b.part].join(),
      ),
  );

/** Gives each row its `record`, without links. A deletion can commit between the two reads, and then its row goes. */
async function withRecords(scope, rows) {
  const ids = distinct(rows.map((row) => row.recordId));
  const found = ids.length > 0 ? await scope.records.getMany(ids, {withoutLinks: true}) : [];
  const records = new Map(found.map((record) => [record.id, record]));
  for (const row of rows) {
    row.record = records.get(row.recordId);
    // A row's own id spells out its subject, and its section hints at it.
    if (row.record?.withheld) {
      Object.assign(row, {id: `${row.recordId} ${row.part}`, section: null});
    }
  }
  return rows.filter((row) => row.record);
}

/** The same scope, whose items are linked only as far as their names need. */
export const forNaming = (scope) => ({...scope, records: createRecordReader(scope, {forNames: true})});

export async function linkItems(scope, items) {
  await scope.records.link(distinct(items.map((item) => item.record)));
  return items;
}

function withStatus(scope, rows) {
  const statusOf = statusAt(scope);
  rows.forEach((row) => (row.status = statusOf(row)));
  return rows;
}

/**
 * Rows of the schedule as items, oldest first: `{id, sourceType, sourceId, part, type, record, task, dueDate, status, doneOn,
 * doneAt, notificationId}`. `type` is what has to be entered, `record` what it is for, and `part` a slot, a month, a plan's
 * id or a deadline's key.
 */
export const itemsOf = async (scope, rows) =>
  linkItems(scope, await withRecords(scope, inOrder(withStatus(scope, rows))));

/** A Map from each of these bundles to its first row as an item, which keeps the bundle's `count` and has no links. */
export async function firstItemsOf(scope, bundles) {
  const rows = await withRecords(
    scope,
    await selectByKeys(
      scope,
      bundles.map(({key}) => key),
    ),
  );
  const byKey = new Map(rows.map((row) => [row.key, row]));
  const items = new Map();
  for (const bundle of bundles) {
    const {key, seq, planner, count, dueDate, status} = bundle;
    const row = byKey.get(key);
    // A write since the bundle was read can have given its key to another row.
    if (row?.seq === seq && row.planner === planner) {
      items.set(bundle, {...row, id: status === 'done' ? `${row.id} done` : row.id, count, dueDate, status});
    }
  }
  return items;
}

/** Every item of these bundles, oldest first, and those that are done last. */
export async function itemsIn(scope, bundles) {
  const items = [...(await firstItemsOf(scope, inOrder(bundles.flatMap(split)))).values()];
  return (await linkItems(scope, items)).sort((a, b) => (a.status === 'done') - (b.status === 'done'));
}

/** The filter is `{sourceType, sourceId, type, from, to}`. The first three may be lists. */
export const openItems = async (scope, filter = {}) => itemsOf(scope, await selectOpen(scope, filter));

export async function overdueBundles(scope) {
  const bundles = await selectDue(scope, {to: addDays(scope.today, -1)});
  return withStatus(scope, bundles.filter(scheduleAt(scope.now).isOverdue));
}

const doneBundles = async (scope) =>
  (await selectDone(scope)).filter(scheduleAt(scope.now).isDone).map((one) => Object.assign(one, {status: 'done'}));

/**
 * What is due today, even where an earlier day's is also overdue, and what was completed today. The `dueDate` of what is
 * done is its next one, if any.
 */
export async function todaysBundles(scope) {
  const {dueDay} = scheduleAt(scope.now);
  const owed = await selectDue(scope, {to: scope.today});
  owed.forEach((one) => Object.assign(one, {dueDate: dueDay(one), status: 'due'}));
  return [...owed.filter(({dueDate}) => dueDate), ...(await doneBundles(scope))];
}

export const upcomingBundles = async (scope, to) =>
  withStatus(scope, await selectDue(scope, {from: addDays(scope.today, 1), to}));

export const expiringBundles = async (scope) =>
  (await upcomingBundles(scope, addDays(scope.today, EXPIRING_DAYS))).filter(({task}) => task.expires);

const inFull = (bundlesOf) => async (scope) => itemsIn(scope, await bundlesOf(scope));

export const overdueItems = inFull(overdueBundles);
export const todaysItems = inFull(todaysBundles);
export const expiringItems = inFull(expiringBundles);

/** `{overdue, due, done}` counts for each category that has work today. */
export async function progressByCategory(scope) {
  const progress = {};
  const owed = withStatus(scope, await selectDue(scope, {to: scope.today}));
  for (const {type, status, count} of [...owed, ...(await doneBundles(scope))]) {
    (progress[typeOf(type).category] ??= {overdue: 0, due: 0, done: 0})[status] += count;
  }
  return progress;
}
