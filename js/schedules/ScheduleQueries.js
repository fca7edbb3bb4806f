import {insertRows, LIST} from '../store/Sql';
import {addDays} from '../utilities/Dates';

const ID = "planner || ' ' || track || ' ' || source_type || ' ' || source_id || ' ' || part";

const COLUMNS = `${ID} AS id, planner, source_type AS sourceType,
  source_id AS sourceId, part, type, record_id AS recordId, due_date AS dueDate, done_on AS doneOn, done_at AS doneAt,
  notification_id AS notificationId, daily`;

const listOf = (wanted) => JSON.stringify([wanted].flat());

async function selectRows({sql, planners}, clauses, params) {
  const rows = await sql(`SELECT ${COLUMNS} FROM schedule ${clauses}`, params);
  return rows.map((row) => ({...row, daily: JSON.parse(row.daily), task: planners[row.planner].taskOf(row)}));
}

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

/** What was done today, and yesterday's work that runs on into this morning. */
export const selectDone = (scope) =>
  selectRows(
    scope,
    `INDEXED BY schedule_by_done WHERE done_on BETWEEN ?1 AND ?2 AND (done_on = ?2 OR daily ->> 'endsAt' IS NOT NULL)`,
    [addDays(scope.today, -1), scope.today],
  );

/** Every row of these planners, whether it has an open date or is paused. */
export const selectPlanned = (scope, planners) => selectRows(scope, `WHERE planner IN ${LIST}`, [listOf(planners)]);

export const clearSchedules = ({sql}) => sql('DELETE FROM schedule');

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
export async function replaceTracks({sql}, planner, tracks, plans) {
  await sql(`DELETE FROM schedule WHERE planner = ? AND track IN ${LIST}`, [planner, listOf(tracks)]);
  await insertRows(
    sql,
    (values) => `INSERT INTO schedule
      (planner, track, source_type, source_id, part, type, record_id, due_date, done_on, done_at, daily) ${values}`,
    plans.map(({track, sourceType, sourceId = track, part = '', type, record, dueDate = null, done, daily}) => [
      ...[planner, track, sourceType, sourceId, part, type, record.id],
      ...[dueDate, done?.day ?? null, done?.occurredAt ?? null, daily ? dailyText(daily, dueDate) : null],
    ]),
  );
}

export const storeNotificationIds = ({sql}, notificationId, rows) =>
  sql(
    `UPDATE schedule INDEXED BY schedule_by_due SET notification_id = ?
    WHERE due_date IS NOT NULL AND due_date IN ${LIST} AND ${ID} IN ${LIST}`,
    [notificationId, listOf(rows.map((row) => row.dueDate)), listOf(rows.map((row) => row.id))],
  );
