import {ItemCard} from '../controls/ItemCard';
import {t} from '../locale/Locale';
import {entryOf, titleOf} from '../schedules/Tasks';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {earliest} from '../utilities/Dates';
import {cardOf} from './CardText';
import {fleetKeyOf, isBatched, isDone, isFleet, isStack, likenessOf} from './Groups';

// What was entered today for something that is logged, where the item's own record is only its device, limit or series.
const entriesOf = (items, today) => ({
  of: items[0].type,
  period: {from: earliest(...items.map((item) => item.doneOn)), to: today},
  ...(isBatched(items[0]) ? {subject: items.map((item) => item.sourceId)} : {linkedTo: items[0].record.id}),
});

/** A group of like items from one of the due lists. It opens their form, what was entered, or a stack's own list. */
export function DueCard({list, items, heading}) {
  const go = useGo();
  const today = useToday();
  const card = cardOf(items, today);
  const [item] = items;
  const naming = card.title === heading && card.subtitle && {title: card.subtitle, subtitle: null};
  const fleet = isFleet(items) && fleetKeyOf(item);
  const opensList = isStack(items);

  function open(way) {
    if (opensList) {
      way.to('DueList', {list, likeness: fleet || likenessOf(item), title: fleet ? card.title : titleOf(item)});
    } else if (!isDone(item)) {
      way.follow(item.task.entry(items));
    } else if (item.failure && items.length === 1) {
      way.open(item.failure);
    } else if (item.record.type === item.type) {
      way.open(item.record);
    } else {
      way.to('Records', {title: card.title, filter: entriesOf(items, today)});
    }
  }

  function shortcut() {
    const {entry, ...button} = (!isDone(item) && item.task.shortcut?.(item)) || {};
    return entry && {...button, hint: card.title, onPress: () => go.follow(entry)};
  }

  // An item that asks for a new record may be overdue only because its subject is mistyped or no longer applies.
  function wayOut() {
    if (item.sourceType === 'record_cycle' || item.task.canEnd) {
      return {
        icon: 'calendar-edit',
        label: t('workbench.changeCycle'),
        onPress: () => go.to('Cycle', {type: item.type}),
      };
    }
    if (item.task.isDeadline && entryOf(item).add) {
      return {icon: 'calendar-edit', label: t('workbench.changeDate'), onPress: () => go.edit(item.record)};
    }
  }

  return (
    <ItemCard
      {...card}
      {...naming}
      chevron={opensList}
      action={!opensList && (shortcut() ?? (item.status === 'overdue' && wayOut()))}
      {...go.link(open)}
    />
  );
}
