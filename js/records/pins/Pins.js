import {refuseProblems, RuleError} from '../../utilities/Errors';
import {readFields} from '../definitions/FieldReaders';
import {writeAudit} from '../history/AuditQueries';
import {hasPin, otherHolders, storeClearing, storeVerifier} from './PinQueries';
import {FEWEST_DIGITS, isWellFormed, MOST_DIGITS, verifierOf} from './Verifier';

export const MINUTES_WITHOUT_WITNESS = 30;

const REASON = {key: 'reason', type: 'text', multiline: true, required: true};

const audit = (scope, entityId, action, reason) => writeAudit(scope, {entity: 'operator', entityId, action, reason});

/** Clearing a PIN that its owner has forgotten. */
function createClearing(lab) {
  const {clock} = lab.device;

  // When each operator said that nobody could witness. Any right PIN shows that somebody can.
  const aloneSince = new Map();
  lab.pinGate.onRightPin(() => aloneSince.clear());

  const waitAlone = (operatorId) =>
    aloneSince.has(operatorId)
      ? Math.max(0, aloneSince.get(operatorId) + MINUTES_WITHOUT_WITNESS * 60 * 1000 - clock.uptime())
      : undefined;

  const forForgetful = (work) => (operatorId, typedReason) =>
    lab.write(
      (scope) => {
        const {values, problems} = readFields([REASON], {reason: typedReason});
        refuseProblems(problems);
        if (!hasPin(lab.store.getState(), operatorId)) {
          throw new RuleError('pins.refused.none');
        }
        // A phone that was left idle in someone's name is not in their hands.
        const holderId = scope.holdersView.operatorId ?? operatorId;
        return work({...scope, holderId, operatorId: holderId}, operatorId, values.reason);
      },
      {forForgetful: true},
    );

  return {
    /** `clear(operatorId, reason)` */
    clear: forForgetful(async (scope, operatorId, reason) => {
      const isAlone = waitAlone(operatorId) === 0;
      const witnessId = scope.requirePin(isAlone ? [] : otherHolders(lab.store.getState(), operatorId), 'witness');
      await storeVerifier(scope, operatorId, null);
      await storeClearing(scope, operatorId, {at: scope.now, reason, witnessId, isAlone});
      await audit(scope, operatorId, isAlone ? 'pin_cleared_alone' : 'pin_cleared', reason);
      if (witnessId) {
        await audit({...scope, operatorId: witnessId}, operatorId, 'pin_witnessed');
      }
      scope.onCommit(() => aloneSince.delete(operatorId));
    }),

    /** `beginWaitAlone(operatorId, reason)`: the last resort, after which `clear` needs no witness. */
    beginWaitAlone: forForgetful(async (scope, operatorId, reason) => {
      await audit(scope, operatorId, 'pin_clear_asked', reason);
      scope.onCommit(() => aloneSince.set(operatorId, clock.uptime()));
    }),

    /** The milliseconds left of that wait, if it has begun. */
    waitAlone,
  };
}

/** `lab.pins`. Only the current operator can set or remove their own. */
function createPins(lab) {
  const ofCurrent = (work) => (input) => lab.write((scope) => work(scope, scope.operatorId, input));
  return {
    ...createClearing(lab),
    waitOf: lab.pinGate.waitOf,

    /** Says how PINs are asked for. `ask({operators, why, offer})` resolves after `offer(operatorId, pin)` or a refusal. */
    askWith: lab.pinGate.askWith,

    set: ofCurrent(async (scope, operatorId, pin) => {
      if (!isWellFormed(pin)) {
        throw new RuleError('pins.digits', {fewest: FEWEST_DIGITS, most: MOST_DIGITS});
      }
      const hadOne = scope.requirePin(operatorId, 'change');
      await storeVerifier(scope, operatorId, await verifierOf(lab.device.crypto, pin));
      await audit(scope, operatorId, hadOne ? 'pin_changed' : 'pin_set');
    }),

    remove: ofCurrent(async (scope, operatorId) => {
      if (!scope.requirePin(operatorId, 'remove')) {
        throw new RuleError('pins.refused.none');
      }
      await storeVerifier(scope, operatorId, null);
      await audit(scope, operatorId, 'pin_removed');
    }),

    markClearingRead: ofCurrent(async (scope, operatorId) => {
      const {clearing} = lab.store.getState().pins[operatorId] ?? {};
      if (clearing && !clearing.isRead) {
        await storeClearing(scope, operatorId, {...clearing, isRead: true});
        await audit(scope, operatorId, 'pin_notice_read');
      }
    }),
  };
}

// A new name would free the old one for someone else to sign with, and deactivating takes a witness away.
function guardHolders(scope, changes) {
  const {labBefore: state} = scope;
  for (const {before, after} of changes.filter((change) => hasPin(state, change.after.id))) {
    const others = otherHolders(state, after.id);
    if (before.name !== after.name) {
      scope.requirePin(after.id, 'rename');
    }
    if (before.active && !after.active && others.length > 0) {
      scope.requirePin([after.id, ...others], 'deactivate');
    }
  }
}

export const pinsFeature = {
  rules: [{for: 'operator', afterWrite: guardHolders}],
  services: {pins: (lab) => (lab.readOnly ? undefined : createPins(lab))},
};
