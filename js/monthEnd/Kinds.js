import {typeOf} from '../records/definitions/Definitions';
import {holds, keyOf} from '../records/definitions/Values';
import {monthOf} from '../utilities/Dates';
import {distinct, onceEach} from '../utilities/Lists';

export const SHEET = 'audit.sheet';

/*
 * A subject adds a kind of sheet with the rule `{for: SHEET, sheetKind}`. A kind has:
 *   log, icon                       its option in the definition, and its icon
 *   of, logs                        the type of the things that it covers, and of their entries
 *   source                          the source of a nonconformity that is raised from it
 *   owedBy                          `{type: (values) => boolean}`: what leaves a thing owed a sheet, even a blank one
 *   read(scope, sheets, period)     the contents of each `{thing, covered}`, or nothing if there is nothing to show
 * and, where it needs them:
 *   sharedOn(record, day)           the id of the thing, such as a group, whose sheet covers this one
 *   looseOf(scope, period)          entries that name no thing share a sheet, in the sections of these linked records
 *   chartOf, tableOf                `(contents, period)`: a chart's spec, and `{columns, rows: [{name, cells, entry}]}`
 *
 * Contents are plain data, which signing keeps: `{figures, exceptions, grid}` and whatever the chart and table need. An
 * exception is `{reason, days, name, count, value, action, record}`, of which only `reason` is always there.
 */
export const sheetKindsOf = (scope) => scope.rules('sheetKind', SHEET);

const partsOf =
  (key) =>
  ({log}) =>
    typeOf(SHEET).signOff[key].filter(({when}) => holds(when, {type: SHEET, values: {log}}));

export const coversOf = partsOf('covers');
export const groundsOfKind = partsOf('restsOn');

export const uniqueKeyOf = ({log}, month, thing) => keyOf(typeOf(SHEET), typeOf(SHEET).unique, {month, log, thing});

// The planner asks for each thing in each month.
const lastDayOf = onceEach((month) => monthOf(month).to);

/** The id of the thing whose sheet covers a record in a month. */
export const sheetThingOf = (kind, record, month) => kind.sharedOn?.(record, lastDayOf(month)) ?? record.id;

export const isAtLeastMonthly = ({frequency}) => ['daily', 'weekly', 'monthly'].includes(frequency);

export const pointerTo = ({id, type}) => ({id, type});

/** An exception about one entry, with what was done about it. */
export const entryException = (reason, entry, more) => ({
  reason,
  days: [entry.day],
  action: entry.values.action,
  record: pointerTo(entry),
  ...more,
});

/** An exception about some days, if there are any. */
export const daysException = (reason, days, more) =>
  days.length > 0 ? [{reason, days: distinct(days).sort(), ...more}] : [];

/** Exceptions about those of a log's entries that were typed in on a later day, or given another time afterwards. */
export const lateException = (entries) =>
  Object.entries({lateEntries: 'isLate', movedEntries: 'wasMoved'}).flatMap(([reason, mark]) => {
    const days = entries.filter((entry) => entry[mark]).map(({day}) => day);
    return daysException(reason, days, {count: days.length});
  });
