import {typeOf} from '../records/definitions/Definitions';
import {textOf} from '../records/definitions/Describe';
import {joinParts, shorten} from '../utilities/Text';
import {aboutKeysOf} from './Dormancy';

const LONGEST_NAME = 80;
const AFTER_MORNING = 100;

/*
 * An item's `task` comes from its planner, and says how that kind of work is worded and cleared:
 *   title(row)         what has to be done. A reminder asks it of a row that has no record
 *   names(item)        the texts that say what it has to be done for
 *   entry(items)       how it is cleared: `{open: record}`, `{edit: record}`, `{add: type, prefill}` or `{route, params}`
 * and, where it differs from the usual:
 *   card(items, first) the `{title, subtitle}` of its card. Only the `first` item's record has its links
 *   shortcut(item)     `{icon, label, entry}`: another way to clear it, offered on its card
 *   batchOf({record})  items for which this is the same are entered together
 *   fleetOf({record})  `{name, member}`, where the same work is done on many like devices
 *   partRank(part)     the order of one record's items
 *   morningRank        its place in the morning's work, which a full board never leaves out
 *   isAlarm            it is a failure for as long as it is open
 *   failedState        the state in which today's entry stays red until it is repeated
 *   isVoid             its source's last entry does not count, and stays red likewise
 *   isFor(item, entry) whether an entry is this item's, where its subject is not the item's source
 *   expires            it is listed as expiring
 */

export const titleOf = (item) => item.task.title(item);

/** "Balance · EQ-7". Empty for a cycle that the lab has only one of. */
export const subjectNameOf = (item) => shorten(joinParts(...item.task.names(item)), LONGEST_NAME);

export const entryOf = (item) => item.task.entry([item]);

export const morningRankOf = ({task}) => task.morningRank ?? AFTER_MORNING;

export const partRank = ({task, part}) => task.partRank?.(part) ?? 0;

export const textsOf = (record, keys) => keys.map((key) => textOf(record, key));

/** What the next record about the same subject starts with: never a measured value, a date or an outcome. */
export function contextOf(record) {
  const keys = [...typeOf(record.type).subject, ...aboutKeysOf(record)].filter((key) => key in record.values);
  return Object.fromEntries(keys.map((key) => [key, record.values[key]]));
}
