import {LIST} from '../../store/Sql';
import {addMonths, dayOf} from '../../utilities/Dates';
import {RuleError} from '../../utilities/Errors';
import {allTypes} from '../definitions/Definitions';
import {readReason} from '../writing/RecordWriter';
import {writeAudit} from './AuditQueries';
import {readClockBehind} from './Clock';

const REGISTERS = allTypes.filter(({register}) => register).map(({id}) => id);

/**
 * Work falls due from the day on which its thing, and the lab's first record, were entered. A clock seldom stays wrong for
 * a month in use, so a confirmation made in error leaves older things alone. A log keeps the days that show it was late.
 */
const bringSetUpToToday = ({sql, today}, wrongDay) =>
  sql(
    `UPDATE record SET created_day = ?1 WHERE created_day > ?1 AND created_day >= ?2
      AND (type IN ${LIST} OR seq = (SELECT min(seq) FROM record))`,
    [today, addMonths(wrongDay, -1), JSON.stringify(REGISTERS)],
  );

export async function confirmClock(scope, reason) {
  const wrongTime = await readClockBehind(scope);
  if (!wrongTime) {
    throw new RuleError('history.clock.caughtUp');
  }
  const diff = {wrongTime: [null, wrongTime]};
  await writeAudit(scope, {entity: 'clock', action: 'clock_confirmed', diff, reason: readReason(reason)});
  await scope.sql('UPDATE record SET clock_behind = NULL WHERE clock_behind = ?', [wrongTime]);
  await bringSetUpToToday(scope, dayOf(wrongTime));
}
