import {typeOf} from '../records/definitions/Definitions';
import {holds, keyOf} from '../records/definitions/Values';
import {earliest, latest, monthOf} from '../utilities/Dates';
import {distinct, onceEach} from '../utilities/Lists';

export const SHEET = 'audit.sheet';

/*
 * A subject adds a kind of sheet with the rule `{for: SHEET, sheetKind}`. A kind has:
 *   log, icon                       its option in the definition, and its icon
 *   of, logs                        the type of the things that it covers, and of their entries
 *   source                          the source of a nonconformity that is raised from it
 *   stretches(scope)                a `stretchOf` for each time that a thing is owed a sheet, even one with nothing on it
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

export const coversOf = ({log}) =>
  typeOf(SHEET).signOff.covers.filter(({when}) => holds(when, {type: SHEET, values: {log}}));

export const uniqueKeyOf = ({log}, month, thing) => keyOf(typeOf(SHEET), typeOf(SHEET).unique, {month, log, thing});

// The planner asks for each thing in each month.
const lastDayOf = onceEach((month) => monthOf(month).to);

/** The id of the thing whose sheet covers a record in a month. */
export const sheetThingOf = (kind, record, month) => kind.sharedOn?.(record, lastDayOf(month)) ?? record.id;

/** A register is owed sheets from the day that it was set up in the app, however old its imported history. */
export const stretchOf = (source, id) => ({
  id,
  source,
  from: latest(source.day, source.createdDay),
  to: source.values.endedOn,
});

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

/** The stretches of the devices that these plans or series name, which end when a device is retired. */
export async function stretchesInService({records}, sources) {
  const retirements = await records.find({of: 'equipment_event.retirement', withoutLinks: true});
  const retiredOn = new Map(retirements.map(({values, day}) => [values.device, day]));
  return sources
    .map((source) => stretchOf(source, source.values.device))
    .map((stretch) => ({...stretch, to: earliest(stretch.to, retiredOn.get(stretch.id))}));
}
