import {groupBy} from '../utilities/Lists';
import {FEWEST_STACKED, isDone, stacksOf} from './Groups';

const isFailure = (item) => Boolean(item.failure) || (item.task.isAlarm && !isDone(item));

// A control's problem names the first result that failed, which need not be the latest.
const tellsOf = ({record, since}, item) =>
  item.failure
    ? record?.type === item.failure.type && record.subject === item.failure.subject
    : record?.id === item.record.id && (item.task.isAlarm || (item.task.expires && since === item.dueDate));

/**
 * Lifts the failures out of the Workbench's lists, as `alarms`: `[{list, items}]`, one for each card. An item that
 * `isAbove`, there or among what is `unfit`, still counts on its own board.
 */
export function withFailuresFirst(lists) {
  const isUnfit = (item) => lists.unfit.some((problem) => tellsOf(problem, item));
  const alarmsOf = (list) =>
    stacksOf(lists[list].filter((item) => isFailure(item) && !isUnfit(item))).map((items) => ({list, items}));
  const marked = (items) => items.map((item) => (isFailure(item) || isUnfit(item) ? {...item, isAbove: true} : item));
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
