import {groupBy} from '../utilities/Lists';
import {FEWEST_STACKED, isDone, stacksOf} from './Groups';

const isFailure = (item) => Boolean(item.failure) || (item.task.isAlarm && !isDone(item));

// A control's problem names the first result that failed, which need not be the latest.
const tellsOf = ({record, since}, item) =>
  item.failure
    ? record?.type === item.failure.type && record.subject === item.failure.subject
    : record?.id === item.record.id && (item.task.isAlarm || (item.task.expires && since === item.dueDate));

/** Whether a bundle can be a failure, or be told of by a problem, so that its items have to be read to know. */
export const mayBeLifted = (unfit, {task, dueDate}) =>
  task.isAlarm || (task.expires && unfit.some(({since}) => since === dueDate));

const isAmong = (unfit, item) => item.record && unfit.some((problem) => tellsOf(problem, item));

const alarmsIn = (items, unfit) => items.filter((item) => isFailure(item) && !isAmong(unfit, item));

/** Each failure in the Workbench's lists once: the problems of what is unfit, and then the items. */
export const failuresIn = ({unfit, overdue, today}) => [...unfit, ...alarmsIn([...overdue, ...today], unfit)];

/**
 * Lifts the failures out of the Workbench's lists, as `alarms`: `[{list, items}]`, one for each card. An item that
 * `isAbove`, there or among what is `unfit`, still counts on its own board.
 */
export function withFailuresFirst(lists) {
  const alarmsOf = (list) => stacksOf(alarmsIn(lists[list], lists.unfit)).map((items) => ({list, items}));
  const marked = (items) =>
    items.map((item) => (isFailure(item) || isAmong(lists.unfit, item) ? {...item, isAbove: true} : item));
  return {
    ...lists,
    alarms: ['overdue', 'today'].flatMap(alarmsOf),
    today: marked(lists.today),
    overdue: marked(lists.overdue),
  };
}

/** The problems of each card. Many with one reason share a card, so that they cannot bury another. */
export function problemStacksOf(problems) {
  const alike = groupBy(problems, ({reason}) => reason);
  return [...groupBy(problems, (one) => (alike.get(one.reason).length >= FEWEST_STACKED ? one.reason : one)).values()];
}
