import {formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {addDays, atLocalTime} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {itemsOf} from './Items';
import {subjectNameOf, titleOf} from './Tasks';

const HOUR = 9;

// Android keeps no more than 50 reminders, so each day has one, which names everything.
const MOST_DAYS = 50;
const MOST_NAMED = 3;

/** The nearest days that have a reminder still to come, each as `{id, fireAt, due, coming}` with its schedule rows. */
export function digestsOf(rows, {now, settings: {leadDays}}) {
  const dueOn = groupBy(rows, (row) => row.dueDate);
  const days = new Set([...dueOn.keys()].flatMap((day) => [day, addDays(day, -leadDays)]));

  // On the day that a weekly task was done, nobody needs telling that it is due in a week.
  const comingOn = (day) =>
    (leadDays > 0 && dueOn.get(addDays(day, leadDays))?.filter((row) => row.doneOn !== day)) || [];
  return [...days]
    .sort()
    .map((day) => ({
      id: `due-${day}`,
      fireAt: atLocalTime(day, HOUR).getTime(),
      due: dueOn.get(day) ?? [],
      coming: comingOn(day),
    }))
    .filter(({fireAt, due, coming}) => fireAt > new Date(now) && due.length + coming.length > 0)
    .slice(0, MOST_DAYS);
}

// A notification shows on the lock screen, so a private record's subject is never named.
const tasksOf = (rows) =>
  [...groupBy(rows, titleOf)].map(([title, alike]) => ({
    title,
    count: alike.length,
    named: alike.filter((row) => !typeOf(row.type).private).slice(0, MOST_NAMED),
  }));

function lineOf({title, count, named}, namesById) {
  const names = named.map(({id}) => namesById.get(id)).filter(Boolean);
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
  const sectionsOf = (digest) =>
    ['due', 'coming']
      .filter((name) => digest[name].length > 0)
      .map((name) => ({
        heading: t(`schedules.reminder.${name}`, {
          total: digest[name].length,
          day: formatShortDay(digest[name][0].dueDate),
        }),
        tasks: tasksOf(digest[name]),
      }));
  const sections = digests.map(sectionsOf);
  const named = await itemsOf(
    scope,
    sections.flat().flatMap(({tasks}) => tasks.flatMap((task) => task.named)),
  );
  const namesById = new Map(named.map((item) => [item.id, subjectNameOf(item)]));

  return digests.map(({id, fireAt}, index) => {
    const parts = sections[index];
    const linesOf = ({heading, tasks}) =>
      [parts.length > 1 ? heading : [], tasks.map((task) => lineOf(task, namesById))].flat();
    return {id, fireAt, title: parts.map((part) => part.heading).join(', '), body: parts.flatMap(linesOf).join('\n')};
  });
}
