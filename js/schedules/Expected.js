import {daysOf, earliest, instantBoundsOf, latest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {readCycle} from './CycleChanges';

/** For each source, every `{day, slot}` of its period that has a record, with the `times` of its first and last. */
async function selectEntered({sql}, type, asked) {
  const rows = await sql(
    `SELECT asked.value ->> 0 AS id, (
      SELECT json_group_array(json(pair)) FROM (
        SELECT json_object('day', day, 'slot', data ->> 'slot', 'times', json_array(min(occurred_at), max(occurred_at))) AS pair
        FROM record INDEXED BY record_by_subject
        WHERE type = ?1 AND deleted_at IS NULL AND subject = asked.value ->> 0
          AND occurred_at BETWEEN asked.value ->> 1 AND asked.value ->> 2
        GROUP BY day, data ->> 'slot'
      )
    ) AS pairs FROM json_each(?2) AS asked`,
    [type, JSON.stringify(asked.map(({id, period}) => [id, ...instantBoundsOf(period)]))],
  );
  return new Map(rows.map(({id, pairs}) => [id, JSON.parse(pairs)]));
}

function enteredAmong(records, asked) {
  const bySource = groupBy(records, ({subject}) => subject);
  const pairOf = ({day, occurredAt, values}) => ({day, slot: values.slot, times: [occurredAt]});
  return new Map(asked.map(({id}) => [id, bySource.get(id)?.map(pairOf) ?? []]));
}

/**
 * For each source: the `days` of a period, up to today, on which it was in use, what was `entered`, and its `pauses`.
 * A caller that has read the period's records, and its morrow's, gives them as `known`.
 */
export async function readDailyLogs(scope, type, sources, {from, to}, known) {
  const spans = sources.map(({id, day, values}) => ({
    id,
    period: {from: latest(from, day), to: earliest(to, scope.today, values.endedOn)},
  }));
  const inUse = spans.filter(({period}) => period.from <= period.to);
  const entered = known ? enteredAmong(known, inUse) : await selectEntered(scope, type, inUse);
  const {pausesOf} = await readCycle(scope, type);
  return spans.map(({id, period}) => ({
    days: entered.has(id) ? daysOf(period) : [],
    entered: entered.get(id) ?? [],
    pauses: pausesOf(id),
  }));
}

/** Today's can still be entered, so it is not missed. */
export const isMissed = ({day, entered}, today) => !entered && day < today;
