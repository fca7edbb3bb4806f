import {insertRows, LIST} from '../store/Sql';
import {addDays} from '../utilities/Dates';
import {onceEach} from '../utilities/Lists';

const ID = "planner || ' ' || track || ' ' || source_type || ' ' || source_id || ' ' || part";

// Both lists are in the order of the indexes, which therefore count like rows without sorting or reading them.
const KIND = 'due_date, planner, source_type, type, part, daily';
const PLACE = 'section, batch, fleet, member';

const IS_NIGHT = "(daily ->> 'endsAt' IS NOT NULL)";

const listOf = (wanted) => JSON.stringify([wanted].flat());

/** Rows with their kind and their task. `finish(values)` names what the `columns` hold. */
async function select({sql, planners}, columns, finish, clauses, params) {
  const rows = await sql(
    `SELECT json_array(${KIND}, json_array(${columns})) AS packed FROM schedule ${clauses}`,
    params,
  );
  const dailyOf = onceEach(JSON.parse);
  return rows.map(({packed}) => {
    const [dueDate, planner, sourceType, type, part, daily, values] = JSON.parse(packed);
    const row = {dueDate, owedSince: dueDate, planner, sourceType, type, part, daily: dailyOf(daily)};
    row.task = planners[planner].taskOf(row);
    return Object.assign(row, finish(values));
  });
}

const selectRows = (scope, clauses, params) =>
  select(
    scope,
    `${PLACE}, rowid, ${ID}, source_id, record_id, record_seq, done_on, done_at, notification_id`,
    ([section, batch, fleet, member, key, id, sourceId, recordId, seq, doneOn, doneAt, notificationId]) => {
      return {
        section,
        batch,
        fleet,
        member,
        count: 1,
        key,
        id,
        sourceId,
        recordId,
        seq,
        doneOn,
        doneAt,
        notificationId,
      };
    },
    clauses,
    params,
  );

/** See Bundles.js. */
const selectBundles = (scope, more, clauses, params) =>
  select(
    scope,
    [PLACE, 'json_group_array(rowid), json_group_array(record_seq)', ...more].join(),
    ([section, batch, fleet, member, keys, seqs, doneOn, doneAts]) => {
      const [count, key, seq, doneAt] = [keys.length, keys[0], seqs[0], doneAts?.[0]];
      return {section, batch, fleet, member, count, key, keys, seq, seqs, doneOn, doneAt, doneAts};
    },
    clauses,
    params,
  );

export function selectOpen(scope, {sourceType, sourceId, type, from, to}) {
  const conditions = [
    sourceId && [`source_id IN ${LIST}`, listOf(sourceId)],
    sourceType && [`source_type IN ${LIST}`, listOf(sourceType)],
    type && [`type IN ${LIST}`, listOf(type)],
    from && ['due_date >= ?', from],
    to && ['due_date <= ?', to],
  ].filter(Boolean);
  return selectRows(
    scope,
    `INDEXED BY schedule_by_${sourceId ? 'source' : 'due'}
    WHERE ${['due_date IS NOT NULL', ...conditions.map(([text]) => text)].join(' AND ')} ORDER BY due_date`,
    conditions.map(([, param]) => param),
  );
}

export const selectByKeys = async (scope, keys) =>
  keys.length > 0 ? selectRows(scope, `WHERE rowid IN ${LIST}`, [listOf(keys)]) : [];

/** Bundles of what falls due in a period, which may be open at either end. */
export const selectDue = (scope, {from = '0', to = '9'}) =>
  selectBundles(scope, [], `INDEXED BY schedule_by_due WHERE due_date BETWEEN ? AND ? GROUP BY ${KIND}, ${PLACE}`, [
    from,
    to,
  ]);

/** Bundles of what was done today, and of yesterday's work that runs on into this morning. */
export async function selectDone(scope) {
  const doneOn = (day, condition) =>
    selectBundles(
      scope,
      ['done_on', 'json_group_array(done_at)'],
      `INDEXED BY schedule_by_done WHERE done_on = ? ${condition} GROUP BY ${IS_NIGHT}, ${KIND}, ${PLACE}`,
      [day],
    );
  return [...(await doneOn(addDays(scope.today, -1), `AND ${IS_NIGHT} = 1`)), ...(await doneOn(scope.today, ''))];
}

/** Every row of these planners, whether it has an open date or is paused. */
export const selectPlanned = (scope, planners) => selectRows(scope, `WHERE planner IN ${LIST}`, [listOf(planners)]);

/**
 * The open rows that share their reminders, as `{id, keys, count, doneOn, notificationId}` beside their kind, in the
 * order of their ids. Each due date has a reminder, so `most` reminders tell of no more dates than that, and of those
 * that follow within the lead days. A later row is read only while it still holds a reminder's id.
 */
export const selectReminded = (scope, most) =>
  select(
    scope,
    `min(${ID}), json_group_array(rowid ORDER BY track, source_id), done_on, notification_id`,
    ([id, keys, doneOn, notificationId]) => ({id, keys, count: keys.length, doneOn, notificationId}),
    `INDEXED BY schedule_by_due WHERE due_date <= max(
      coalesce(date((
        SELECT DISTINCT due_date FROM schedule INDEXED BY schedule_by_due WHERE due_date > ? ORDER BY 1 LIMIT 1 OFFSET ?
      ), ?), '9'),
      coalesce((SELECT max(due_date) FROM schedule INDEXED BY schedule_by_reminder WHERE notification_id IS NOT NULL), '')
    ) GROUP BY ${KIND}, done_on, notification_id`,
    [scope.today, most - 1, `+${scope.settings.leadDays} days`],
  );

export const storeNotificationIds = ({sql}, notificationId, keys) =>
  sql(`UPDATE schedule SET notification_id = ? WHERE rowid IN ${LIST} AND +due_date IS NOT NULL`, [
    notificationId,
    listOf(keys),
  ]);

export const clearSchedules = ({sql}) => sql('DELETE FROM schedule');

/** Gives the `{sourceType, recordId, place}` of each row that it has removed, and that had a place. */
export async function removeTracks({sql}, planner, tracks) {
  const rows = await sql(
    `DELETE FROM schedule WHERE planner = ? AND track IN ${LIST} RETURNING source_type AS sourceType,
      record_id AS recordId, coalesce(due_date, done_on) AS day, json_array(${PLACE}, placed_by) AS place`,
    [planner, listOf(tracks)],
  );
  return rows.filter(({day}) => day).map((row) => ({...row, place: JSON.parse(row.place)}));
}

const dailyText = ({pauses, source, endsAt}, dueDate) =>
  JSON.stringify({
    closedDays: source?.values.closedDays,
    pauses: pauses.filter(({resumesOn}) => !(resumesOn <= dueDate)).map(({from, resumesOn}) => ({from, resumesOn})),
    endsAt,
  });

/**
 * A plan is `{track, sourceType, sourceId, part, type, record, dueDate, done, daily}`, and `done` is `{day, occurredAt}`.
 * Work that is owed every day has `daily: {pauses, source, endsAt}`, whose `source` holds the `closedDays`.
 */
export const insertPlans = ({sql}, planner, plans, places) =>
  insertRows(
    sql,
    (values) => `INSERT INTO schedule (planner, track, source_type, source_id, part, type, record_id,
        due_date, done_on, done_at, daily, ${PLACE}, placed_by, record_seq)
      SELECT *, (SELECT seq FROM record WHERE id = column7) FROM (${values})`,
    plans.map(({track, sourceType, sourceId = track, part = '', type, record, dueDate = null, done, daily}, index) => [
      ...[planner, track, sourceType, sourceId, part, type, record.id],
      ...[dueDate, done?.day ?? null, done?.occurredAt ?? null, daily ? dailyText(daily, dueDate) : null],
      ...places[index],
    ]),
  );

export const selectPlaced = (scope) => selectRows(scope, 'WHERE coalesce(due_date, done_on) IS NOT NULL');

/** The rows whose place rests on one of these records or people. One id is found much sooner as text. */
export const selectPlacedBy = (scope, ids) =>
  ids.length === 1
    ? selectRows(scope, 'WHERE instr(placed_by, ?)', ids)
    : selectRows(
        scope,
        `WHERE placed_by IS NOT NULL AND EXISTS (SELECT 1 FROM json_each(placed_by) WHERE value IN ${LIST})`,
        [listOf(ids)],
      );

/** Takes `[key, place]` for each row. */
export const storePlaces = ({sql}, places) =>
  sql(
    `UPDATE schedule SET (${PLACE}, placed_by) = (${[0, 1, 2, 3, 4].map((n) => `given.value ->> '$[1][${n}]'`)})
    FROM json_each(?) AS given WHERE schedule.rowid = given.value ->> 0`,
    [JSON.stringify(places)],
  );
