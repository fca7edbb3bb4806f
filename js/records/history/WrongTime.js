import {t} from '../../locale/Locale';
import {LIST} from '../../store/Sql';
import {addMonths, atLocalTime, dayOf, earliest} from '../../utilities/Dates';
import {RuleError} from '../../utilities/Errors';
import {allTypes} from '../definitions/Definitions';
import {diffOf} from '../writing/Changes';
import {readReason, storedRecord} from '../writing/RecordWriter';
import {writeAudit} from './AuditQueries';
import {readClockBehind} from './Clock';
import {changeFrom, periodOn} from './EffectiveDated';

const REGISTERS = allTypes.filter(({register}) => register).map(({id}) => id);

/**
 * The first day on which the clock is known to have been right again. A clock seldom stays wrong for a month in use, so
 * there is none while it is still behind older entries: it is then more likely the present time that is mistaken.
 */
async function readDayPutRight({sql, now, today}, wrongTime) {
  const firstWrongDay = addMonths(dayOf(wrongTime), -1);
  const [{lastRight}] = await sql(
    `SELECT coalesce(max(at), '') AS lastRight FROM audit WHERE at < ? AND clock_behind IS NULL
      AND seq > (SELECT coalesce(max(seq), 0) FROM audit WHERE action = 'clock_confirmed')`,
    [atLocalTime(firstWrongDay, 0, 0).toISOString()],
  );
  const [{at}] = await sql('SELECT min(at) AS at FROM audit WHERE clock_behind = ? AND at >= ?', [
    wrongTime,
    lastRight,
  ]);
  return lastRight > now ? undefined : earliest(today, at && dayOf(at));
}

/** Work falls due from the day on which its thing, and the lab's first record, were entered. A log keeps its late days. */
const bringSetUpTo = ({sql, today}, day) =>
  sql(
    `UPDATE record SET created_day = ? WHERE created_day > ? AND (type IN ${LIST} OR seq = (SELECT min(seq) FROM record))`,
    [day, today, JSON.stringify(REGISTERS)],
  );

/** A change from a day still to come leaves each day until then to the old values. A group's copies follow their master. */
async function bringChangesTo(scope, day) {
  const changed = await scope.sql(
    `SELECT id FROM record WHERE type IN ${LIST} AND deleted_at IS NULL AND data ->> 'master' IS NULL
      AND json_array_length(data, '$.periods') > 1 AND data ->> '$.periods[#-1].from' > ? ORDER BY seq`,
    [JSON.stringify(REGISTERS), scope.today],
  );
  for (const {id} of changed) {
    const before = await storedRecord(scope, id);
    const {periods} = before.values;
    const last = periods.at(-1);
    const awaited = Object.keys(diffOf({...periodOn(periods, scope.today), from: last.from}, last));
    const past = periods.filter(({from}, index) => index === 0 || from <= scope.today);
    const moved = changeFrom(past, Object.fromEntries(awaited.map((key) => [key, last[key]])), day);
    await scope.replace(
      before,
      {...before, values: {...before.values, periods: moved}},
      {action: 'state_change', reason: t('history.clock.changeMoved'), bringsPeriods: true},
    );
  }
}

// Other ends stay as they were typed, since an earlier one would excuse missed work.
const ENDINGS = {'competency.authorization': 'revokedOn', 'personnel.profile': 'leftOn'};

/** Someone who is revoked or leaves from a day still to come would stay authorized until then. */
async function bringEndingsTo(scope, day) {
  for (const [type, key] of Object.entries(ENDINGS)) {
    const ended = await scope.sql('SELECT id FROM record WHERE type = ? AND deleted_at IS NULL AND data ->> ? > ?', [
      type,
      key,
      scope.today,
    ]);
    for (const {id} of ended) {
      await scope.amend(id, {[key]: day}, {reason: t('history.clock.changeMoved')});
    }
  }
}

export async function confirmClock(scope, reason) {
  const wrongTime = await readClockBehind(scope);
  if (!wrongTime) {
    throw new RuleError('history.clock.caughtUp');
  }
  const dayPutRight = await readDayPutRight(scope, wrongTime);
  const diff = {wrongTime: [null, wrongTime]};
  await writeAudit(scope, {entity: 'clock', action: 'clock_confirmed', diff, reason: readReason(reason)});
  await scope.sql('UPDATE record SET clock_behind = NULL WHERE clock_behind = ?', [wrongTime]);
  if (dayPutRight) {
    await bringSetUpTo(scope, dayPutRight);
    await bringChangesTo(scope, dayPutRight);
    await bringEndingsTo(scope, dayPutRight);
  }
}
