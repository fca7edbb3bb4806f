import {formatDay, formatShortDay, formatTime} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf} from '../records/definitions/Describe';
import {sizeOf} from '../schedules/Bundles';
import {EXPIRING_DAYS} from '../schedules/Items';
import {partRank, subjectNameOf, titleOf} from '../schedules/Tasks';
import {daysBetween, earliest, latest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts, listOf, shorten} from '../utilities/Text';
import {isDone, isFleet, isStack, membersOf, UNLIKE} from './Groups';

const LONGEST_EXAMPLE = 32;
const DAYS_WITHOUT_YEAR = 180;

const asSetUp = (a, b) => partRank(a) - partRank(b) || a.record.seq - b.record.seq;

const taskText = (items) =>
  items[0].task.card?.([...items].sort(asSetUp), items[0]) || {
    title: titleOf(items[0]),
    subtitle: subjectNameOf(items[0]),
  };

const stackText = (items) => ({
  title: t('workbench.stack', {title: titleOf(items[0]), total: sizeOf(items)}),
  subtitle: t('common.andMore', {
    first: shorten(taskText([items[0]]).subtitle, LONGEST_EXAMPLE),
    more: sizeOf(items) - 1,
  }),
});

function fleetText(items) {
  const [item] = items;
  const members = membersOf(items);
  const failed = members.filter((own) => own.some((one) => one.failure)).length;
  const done = members.filter((own) => own.every((one) => isDone(one) && !one.failure)).length;
  return {
    title: joinParts(titleOf(item), item.fleet !== UNLIKE && item.task.fleetOf(item).name),
    subtitle: listOf(
      Object.entries({devices: members.length, done, failed}).map(
        ([key, total]) => total && t(`workbench.fleet.${key}`, {total}),
      ),
    ),
  };
}

function namingText(items) {
  if (isFleet(items)) {
    return fleetText(items);
  }
  return isStack(items) ? stackText(items) : taskText(items);
}

function stateText(items, today) {
  const dueDate = earliest(...distinct(items.map((item) => item.dueDate)));
  const count = dueDate && Math.abs(daysBetween(today, dueDate));
  const day = dueDate && (count > DAYS_WITHOUT_YEAR ? formatDay(dueDate) : formatShortDay(dueDate));
  const dated = t(items.every((item) => item.dueDate === dueDate) ? 'workbench.due' : 'workbench.firstDue', {day});
  const doneAt = latest(...distinct(items.map((item) => item.doneAt)));
  return {
    due: {tone: 'todo', label: t('workbench.pending')},
    overdue: {tone: 'problem', label: t('workbench.days', {count}), caption: dated},
    upcoming: {
      tone: count > EXPIRING_DAYS ? 'neutral' : 'todo',
      icon: 'clock-outline',
      label: t('workbench.days', {count}),
      caption: dated,
    },
    done: {
      tone: 'done',
      label: t('common.done'),
      ...(items[0].failure && chipOf(items[0].failure)),
      caption: joinParts(
        doneAt && formatTime(doneAt),
        items[0].failure ? t('workbench.notRepeated') : day && t('workbench.next', {day}),
      ),
    },
  }[items[0].status];
}

/** What a card shows for a group of like items. */
export function cardOf(items, today) {
  const {caption, ...chip} = stateText(items, today);
  const [{type, status}] = items;
  return {
    ...namingText(items),
    caption,
    icon: typeOf(type).icon,
    chip,
    tone: status === 'upcoming' ? undefined : chip.tone,
  };
}
