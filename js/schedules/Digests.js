import {formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {addDays, atLocalTime, daysOf} from '../utilities/Dates';
import {ascending, distinct, groupBy} from '../utilities/Lists';
import {sizeOf} from './Bundles';
import {scheduleAt} from './DailyWork';
import {forNaming, itemsOf} from './Items';
import {selectByKeys} from './ScheduleQueries';
import {morningRankOf, subjectNameOf, titleOf} from './Tasks';

const HOUR = 9;

// Android keeps no more than 50 reminders, so each day has one, which names everything.
export const MOST_DAYS = 50;
// Daily work leaves the other places to dates that lie further off.
const DAYS_OF_DAILY_WORK = 30;
const MOST_NAMED = 3;

const byId = (a, b) => ascending(a.id, b.id);

const idOn = (day) => `due-${day}`;

/** Android's alarms are inexact, so today's reminder can still be pending after its time. Gives its id if so. */
export const lateAmong = (pendingIds, {now, today}) =>
  pendingIds.find((id) => id === idOn(today) && atLocalTime(today, HOUR) <= new Date(now));

/** Gives `rowsThat(test)`. Most rows fall due as many others do, so a test is put once to each `{dueDate, daily}`. */
function byTiming(rows) {
  const alike = [...groupBy(rows.keys(), (n) => rows[n].dueDate + JSON.stringify(rows[n].daily)).values()];
  const timings = alike.map(([n]) => ({dueDate: rows[n].dueDate, daily: rows[n].daily}));
  const timingAt = rows.map(() => 0);
  alike.forEach((places, timing) => places.forEach((n) => (timingAt[n] = timing)));
  return (test) => {
    const passes = timings.map(test);
    return rows.filter((_, n) => passes[timingAt[n]]);
  };
}

/**
 * The nearest days that have a reminder still to come, each as `{id, fireAt, due, coming, overdue}` with its schedule
 * rows, as they will stand if nothing is entered until then.
 */
export function digestsOf(openRows, {now, today, settings: {leadDays}}, placesTaken = 0) {
  // In an order that entering the day's work does not alter, so that the later days' reminders need no setting again.
  const rows = [...openRows].sort(byId);
  const dueOn = groupBy(rows, (row) => row.dueDate);
  const days = new Set([
    ...[...dueOn.keys()].flatMap((day) => [day, addDays(day, -leadDays)]),
    ...daysOf({from: today, to: addDays(today, DAYS_OF_DAILY_WORK)}),
  ]);

  // On the day that a weekly task was done, nobody needs telling that it is due in a week.
  const comingOn = (day) =>
    (leadDays > 0 && dueOn.get(addDays(day, leadDays))?.filter((row) => row.doneOn !== day)) || [];

  const rowsThat = byTiming(rows);
  const digests = [];
  for (const day of [...days].sort()) {
    const time = atLocalTime(day, HOUR);
    if (time > new Date(now) && digests.length + placesTaken < MOST_DAYS) {
      const {dueDay, isOverdue} = scheduleAt(time);
      const [due, coming] = [rowsThat(dueDay), comingOn(day)];
      if (due.length + coming.length > 0) {
        digests.push({id: idOn(day), fireAt: time.getTime(), due, coming, overdue: rowsThat(isOverdue)});
      }
    }
  }
  return digests;
}

// A notification shows on the lock screen, so a private record's subject is never named.
const isPublic = (row) => !typeOf(row.type).private;

const tasksOf = (rows, titles) =>
  [...groupBy(rows, (row) => titles.get(row))]
    .sort(([, [one]], [, [other]]) => morningRankOf(one) - morningRankOf(other))
    .map(([title, alike]) => ({
      title,
      count: sizeOf(alike),
      keys: alike
        .filter(isPublic)
        .slice(0, MOST_NAMED)
        .flatMap(({keys}) => keys.slice(0, MOST_NAMED)),
    }));

/** A Map from each of these tasks to the names of its first few rows. */
async function readNames(scope, tasks) {
  const found = await selectByKeys(scope, distinct(tasks.flatMap(({keys}) => keys)));
  const rows = new Map(found.map((row) => [row.key, row]));
  const named = tasks.map(({keys}) =>
    keys
      .flatMap((key) => rows.get(key) ?? [])
      .sort(byId)
      .slice(0, MOST_NAMED),
  );
  const items = await itemsOf(forNaming(scope), distinct(named.flat()).filter(isPublic));
  const names = new Map(items.map((item) => [item.key, subjectNameOf(item)]));
  return new Map(tasks.map((task, index) => [task, named[index].map(({key}) => names.get(key)).filter(Boolean)]));
}

function lineOf({title, count}, names) {
  if (names.length === 0) {
    return title;
  }
  const more = count - names.length;
  return t(more > 0 ? 'schedules.reminder.taskAndMore' : 'schedules.reminder.task', {
    title,
    names: names.join(', '),
    more,
  });
}

/** Digests as the notifier takes them: `{id, fireAt, title, body}`. */
export async function wordDigests(scope, digests) {
  const titles = new Map(
    distinct(digests.flatMap(({due, coming}) => [...due, ...coming])).map((row) => [row, titleOf(row)]),
  );
  const sectionsOf = (digest) =>
    ['due', 'coming']
      .filter((name) => digest[name].length > 0)
      .map((name) => ({
        heading: t(`schedules.reminder.${name}`, {
          total: sizeOf(digest[name]),
          day: formatShortDay(digest[name][0].dueDate),
        }),
        tasks: tasksOf(digest[name], titles),
      }));
  const sections = digests.map(sectionsOf);
  const names = await readNames(
    scope,
    sections.flat().flatMap(({tasks}) => tasks),
  );

  return digests.map(({id, fireAt, overdue}, index) => {
    const parts = sections[index];
    const linesOf = ({heading, tasks}) =>
      [parts.length > 1 ? heading : [], tasks.map((task) => lineOf(task, names.get(task)))].flat();
    const late = overdue.length > 0 ? t('schedules.reminder.overdue', {total: sizeOf(overdue)}) : [];
    const title = parts
      .map((part) => part.heading)
      .concat(late)
      .join(', ');
    return {id, fireAt, title, body: parts.flatMap(linesOf).join('\n')};
  });
}
