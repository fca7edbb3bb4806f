import {inTimeOrder} from '../records/reading/Order';
import {addDays} from '../utilities/Dates';
import {LAST_DAY} from './Problems';

// A log is a subject's entries, oldest first: `{id, seq, type, subject, day, occurredAt, operatorId, passed, isVoid, values}`.
// One that `isLate` was typed in on a later day. One that `wasMoved` has had its date or time corrected.

const OF_SUBJECT =
  'FROM record INDEXED BY record_by_subject WHERE type = kind.value AND deleted_at IS NULL AND subject = asked.value';

/**
 * Gives `logOf(subject)`: its entries in the period, and back to the last pass before it, since nothing older bears on
 * its standing. An entry has passed when it holds the value `pass.is` under `pass.key`. Only `keys` are read of the rest.
 * Given a list as `type`, it gives `logOf(subject, type)`. A pass after the day `expiries[subject]` is void.
 */
export async function readLogs({sql}, {pass, keys = [], expiries = {}, ...log}, subjects, {from, to = LAST_DAY}) {
  const types = [log.type].flat();
  const passed = pass ? `data -> '${pass.key}' = '${JSON.stringify(pass.is)}'` : 'true';
  const columns = [
    'record.id',
    'seq',
    'day',
    'occurred_at',
    'operator_id',
    passed,
    'created_day > day AND batch_id IS NULL',
    `instr(corrected, '"occurredAt"')`,
    ...keys.map((key) => `data ->> '${key}'`),
  ];
  const rows =
    subjects.length === 0
      ? []
      : await sql(
          `WITH asked (value, expiry) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each(?2))
    SELECT kind.value AS type, asked.value AS subject, (
      SELECT json_group_array(json_array(${columns})) ${OF_SUBJECT} AND day <= ?5 AND occurred_at <= ?6
        AND occurred_at >= coalesce((
          SELECT occurred_at ${OF_SUBJECT} AND day < ?3 AND day <= asked.expiry
            AND occurred_at <= min(?4, coalesce(date(asked.expiry, '+2 days'), ?4))
            AND ${passed} ORDER BY occurred_at DESC LIMIT 1
        ), '')
    ) AS entries FROM json_each(?1) AS kind, asked`,
          [
            JSON.stringify(types),
            JSON.stringify(subjects.map((subject) => [subject, expiries[subject] ?? LAST_DAY])),
            from ?? '',
            from ? addDays(from, 1) : '',
            to,
            addDays(to, 2),
          ],
        );
  const entriesOf = ({type, subject, entries}) =>
    JSON.parse(entries).map(([id, seq, day, occurredAt, operatorId, hasPassed, isLate, wasMoved, ...own]) => ({
      id,
      seq,
      type,
      subject,
      day,
      occurredAt,
      operatorId,
      passed: Boolean(hasPassed),
      isLate: Boolean(isLate),
      wasMoved: Boolean(wasMoved),
      isVoid: Boolean(hasPassed) && expiries[subject] < day,
      values: Object.fromEntries(keys.map((key, index) => [key, own[index] ?? undefined])),
    }));
  const logs = new Map(rows.map((row) => [row.type + row.subject, entriesOf(row).sort(inTimeOrder)]));
  return (subject, type = types[0]) => logs.get(type + subject) ?? [];
}

function countBy(log, day) {
  let low = 0;
  let high = log.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (log[middle].day <= day) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function countToLastPass(log, day) {
  let count = countBy(log, day);
  while (count > 0 && (!log[count - 1].passed || log[count - 1].isVoid)) {
    count -= 1;
  }
  return count;
}

export const lastEntry = (log, day) => log[countBy(log, day) - 1];

export const lastPass = (log, day) => log[countToLastPass(log, day) - 1];

/** The failures that no pass, other than a void one, had followed by the end of that day. */
export const openFailures = (log, day) =>
  log.slice(countToLastPass(log, day), countBy(log, day)).filter(({passed}) => !passed);

export const openFailure = (log, day) => openFailures(log, day)[0];
