import {RETIREMENT} from '../equipment/Status';
import {readOnce} from '../records/reading/ReadOnce';
import {readCycle} from '../schedules/CycleChanges';
import {firstUnpaused} from '../schedules/Months';
import {readMeta} from '../store/Meta';
import {addMonths, earliest, latest, monthOf, startOfMonth} from '../utilities/Dates';
import {SHEET} from './Kinds';
import {readThings} from './Sheets';

// A thing is owed a sheet, even a blank one, while one of its kind's `owedBy` is in use. Any other has a sheet only in
// a month with something to show. Either must be signed, unless it is history or its month is paused.

/** `[{id, from, until}]`: when a record leaves the thing `id` owed a sheet. That starts as it is set up in the app. */
export function stretchesOf(kind, {type, id, day, createdDay, values}) {
  const {periods = [{}], endedOn, device} = values;
  return periods.flatMap((period, index) => {
    const from = latest(day, createdDay, index > 0 && period.from);
    const until = earliest(periods[index + 1]?.from, endedOn);
    const isOwed = kind.owedBy[type]?.({...values, ...period}) && !(until <= from);
    return isOwed ? {id: type === kind.of ? id : device, from, until} : [];
  });
}

const readRetirements = readOnce(({records}) => records.find({of: RETIREMENT, withoutLinks: true}));

/**
 * Gives `(month) => Set`: the ids of the things, or of `only` some, that are owed a sheet in a month from this one on.
 * Retirement ends that.
 */
export async function readOwed(scope, kind, firstMonth, only) {
  const linkedTo = only?.map(({id}) => id);
  const filter = {of: Object.keys(kind.owedBy), linkedTo, notOver: {endedOn: firstMonth}, withoutLinks: true};
  const sources = await (kind.owedBy[kind.of] ? (only ?? readThings(scope, kind.of)) : scope.records.find(filter));
  const retirements = sources.some(({values}) => values.device) ? await readRetirements(scope) : [];
  const retiredOn = new Map(retirements.map(({values, day}) => [values.device, day]));
  const stretches = sources.flatMap((source) => stretchesOf(kind, source));
  return (month) => {
    const lastDay = monthOf(month).to;
    const reachesIn = ({id, from, until}) => from <= lastDay && !(until <= month) && !(retiredOn.get(id) < month);
    return new Set(stretches.filter(reachesIn).map(({id}) => id));
  };
}

/** The month of the lab's first record. One that updates from the first release owes none of the months behind it. */
export async function readFirstMonth(scope) {
  const [first] = await scope.sql('SELECT created_day AS day FROM record ORDER BY seq LIMIT 1');
  return latest(startOfMonth(first?.day ?? scope.today), await readMeta(scope, 'monthEndFrom'));
}

/** The month that is being signed when a thing is set up can still need its sheet. */
export const firstMonthOf = ({createdDay}) => addMonths(startOfMonth(createdDay), -1);

/** What was brought in from before the lab or the thing was set up in the app needs no signature. */
export const isHistory = ({month, covered}, labsFirstMonth) =>
  month < labsFirstMonth || (covered.length > 0 && covered.every((thing) => month < firstMonthOf(thing)));

/** Stands for no section, among a cycle's sources. */
export const WHOLE_LAB = 'lab';

/** Gives `(month, sectionId) => month`: the first from that one on that is not paused, by the pauses that are `counted`. */
export async function readUnpaused(scope, counted = (pause) => pause) {
  const {pausesOf} = await readCycle(scope, SHEET);
  return (month, sectionId) =>
    firstUnpaused(
      month,
      pausesOf(sectionId).flatMap((pause) => counted(pause, true)),
    );
}
