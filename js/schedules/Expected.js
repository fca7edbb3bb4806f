import {daysOf, earliest, instantBoundsOf, latest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {readCycle} from './CycleChanges';

/** Each `{day, slot}` in which a subject has a record, with the `times` of its first and last. */
async function selectEntered({sql}, type, subject, period) {
  const [{pairs}] = await sql(
    `SELECT json_group_array(json(pair)) AS pairs FROM (
      SELECT json_object('day', day, 'slot', data ->> 'slot', 'times', json_array(min(occurred_at), max(occurred_at))) AS pair
      FROM record INDEXED BY record_by_subject
      WHERE type = ? AND deleted_at IS NULL AND subject = ? AND occurred_at BETWEEN ? AND ?
      GROUP BY day, data ->> 'slot'
    )`,
    [type, subject, ...instantBoundsOf(period)],
  );
  return JSON.parse(pairs);
}

/** The `days` of a period, up to today, on which a limit or series was in use, what was `entered` on each, and its `pauses`. */
export async function readLog(scope, type, source, {from, to}) {
  const period = {from: latest(from, source.day), to: earliest(to, scope.today, source.values.endedOn)};
  if (period.from > period.to) {
    return {days: [], pauses: []};
  }
  return {
    days: daysOf(period),
    entered: groupBy(await selectEntered(scope, type, source.id, period), (entry) => entry.day),
    pauses: (await readCycle(scope, type)).pausesOf(source.id),
  };
}

/** Today's can still be entered, so it is not missed. */
export const isMissed = ({day, entered}, today) => !entered && day < today;
