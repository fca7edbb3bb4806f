import {USUAL_HOURS} from '../environment/Slots';
import {formatDay, formatShortDay, formatTime} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, textOf} from '../records/definitions/Describe';
import {EXPIRING_DAYS} from '../schedules/Items';
import {slotNameOf, subjectNameOf, titleOf} from '../schedules/ItemText';
import {daysBetween, earliest, latest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts, shorten} from '../utilities/Text';

const LONGEST_LIST = 70;
const LONGEST_EXAMPLE = 32;
const DAYS_WITHOUT_YEAR = 180;

const listed = (names) => shorten(distinct(names).filter(Boolean).join(', '), LONGEST_LIST);

const asSetUp = (a, b) => (USUAL_HOURS[a.part] ?? 0) - (USUAL_HOURS[b.part] ?? 0) || a.record.seq - b.record.seq;

const textsOf = (items, key) => distinct(items.map(({record}) => textOf(record, key)));

function roundText(items) {
  const places = textsOf(items, 'location');
  const where = places.length > 2 ? t('workbench.places', {total: places.length}) : listed(places);
  return {title: titleOf(items[0]), subtitle: joinParts(listed(items.map(slotNameOf)), where)};
}

function runText(items) {
  const analytes = textsOf(items, 'analyte');
  const [device] = textsOf(items, 'device');
  return {
    title: joinParts(titleOf(items[0]), device || analytes[0]),
    subtitle: joinParts(
      device && listed(analytes),
      analytes.length > 1 ? t('workbench.levels', {total: items.length}) : listed(textsOf(items, 'level')),
    ),
  };
}

const taskText = (item) =>
  item.record.type === 'maintenance.plan'
    ? {title: nameOf(item.record), subtitle: textOf(item.record, 'device')}
    : {title: titleOf(item), subtitle: subjectNameOf(item)};

const stackText = (items) => ({
  title: t('workbench.stack', {title: titleOf(items[0]), total: items.length}),
  subtitle: t('workbench.andMore', {
    first: shorten(taskText(items[0]).subtitle, LONGEST_EXAMPLE),
    more: items.length - 1,
  }),
});

function namingText(items) {
  const batchText = {reading: roundText, qc: runText}[items[0].sourceType];
  return batchText?.([...items].sort(asSetUp)) ?? (items.length > 1 ? stackText(items) : taskText(items[0]));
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
