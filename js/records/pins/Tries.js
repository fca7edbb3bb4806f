import {RuleError} from '../../utilities/Errors';
import {writeAudit} from '../history/AuditQueries';
import {selectSecret, storeWrongTries} from './PinQueries';
import {isRightPin} from './Verifier';

const TRIES_BEFORE_WAITING = 3;
const FIRST_WAIT_MS = 30 * 1000;
const LONGEST_WAIT_MS = 30 * 60 * 1000;

const waitAfter = (wrongTries) =>
  wrongTries < TRIES_BEFORE_WAITING
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - TRIES_BEFORE_WAITING), LONGEST_WAIT_MS);

/**
 * Checks PINs. A wait is counted in uptime, which setting the clock does not move. Nothing can tell how long the app
 * was closed, so a wait begins again at launch.
 */
export function createTries({clock, crypto}, {read, write}) {
  const launchedAt = clock.uptime();
  const lastWrongAt = new Map();

  const waitLeft = (operatorId, {wrongTries}) =>
    Math.max(0, (lastWrongAt.get(operatorId) ?? launchedAt) + waitAfter(wrongTries) - clock.uptime());

  async function countTry(scope, operatorId, pin) {
    const secret = await selectSecret(scope, operatorId);
    if (waitLeft(operatorId, secret) > 0) {
      throw new RuleError('pins.refused.waiting');
    }
    // A right try writes too. Otherwise a full disk would tell right from wrong and count neither.
    await storeWrongTries(scope, operatorId, secret.wrongTries + 1);
    if (await isRightPin(crypto, pin, secret.verifier)) {
      await storeWrongTries(scope, operatorId, 0);
      return true;
    }
    if (waitAfter(secret.wrongTries + 1) > 0) {
      await writeAudit(scope, {entity: 'operator', entityId: operatorId, action: 'pin_wait'});
    }
    scope.onCommit(() => lastWrongAt.set(operatorId, clock.uptime()));
    return false;
  }

  return {
    /** Milliseconds until this operator's PIN may be tried. */
    waitOf: (operatorId) => read(async (scope) => waitLeft(operatorId, await selectSecret(scope, operatorId))),

    async check(operatorId, pin) {
      if (!(await write((scope) => countTry(scope, operatorId, pin), {quiet: true}))) {
        throw new RuleError('pins.refused.wrong');
      }
    },
  };
}
