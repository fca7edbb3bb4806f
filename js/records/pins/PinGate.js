import {RuleError} from '../../utilities/Errors';
import {stillShown, viewerOf} from '../reading/Showing';
import {isRecent, momentOf} from './Idleness';
import {hasPin, otherHolders} from './PinQueries';
import {createTries} from './Tries';

/** Work that stopped for want of the PIN of one of these operators. */
class PinNeeded extends RuleError {
  constructor(operators, why) {
    super(operators.length > 1 ? 'pins.refused.neededOfAny' : 'pins.refused.needed', {name: operators[0].name});
    this.question = {operators, why};
  }
}

/**
 * The lab's `read`, `write` and `session`, behind its operators' PINs. Work that needs a PIN stops and is rolled back,
 * so that no transaction waits for a person. Once the PIN is given it runs again, and its caller sees only the outcome.
 */
export function behindPins({device, store, session}, scopes) {
  const tries = createTries(device, scopes);
  const rightPinListeners = [];
  let ask;
  let lastSeen;

  function see(operatorId) {
    lastSeen = operatorId && {operatorId, moment: momentOf(device.clock)};
  }

  const currentId = () => store.getState().operator?.id;

  const isPresent = (operatorId) =>
    !hasPin(store.getState(), operatorId) ||
    (lastSeen?.operatorId === operatorId && isRecent(device.clock, lastSeen.moment));

  const viewer = () => viewerOf({device, store}, isPresent(currentId()) ? currentId() : undefined);

  /** The moments on which the viewer rests. As each stops being recent, something is covered again. */
  function uncoveredAt() {
    const isVouchedFor = hasPin(store.getState(), currentId()) && isPresent(currentId());
    return [...stillShown({device, store}), ...(isVouchedFor ? [lastSeen] : [])].map(({moment}) => moment);
  }

  /** Runs `work(requirePin)` until it has every PIN that it needs. A PIN that is given serves this work only. */
  async function withPins(work) {
    const given = new Set();

    function requirePin(among, why) {
      const state = store.getState();
      const holders = [among].flat().filter((id) => hasPin(state, id));
      const giver = holders.find((id) => given.has(id));
      if (holders.length > 0 && !giver) {
        throw new PinNeeded(
          holders.map((id) => state.operators.find((operator) => operator.id === id)),
          why,
        );
      }
      return giver;
    }

    async function offer(operatorId, pin) {
      await tries.check(operatorId, pin);
      given.add(operatorId);
      rightPinListeners.forEach((listener) => listener());
      if (operatorId === currentId()) {
        see(operatorId);
      }
    }

    const isAnswered = ({operators}) => operators.some(({id}) => given.has(id) || !hasPin(store.getState(), id));

    for (;;) {
      try {
        return await work(requirePin);
      } catch (error) {
        if (!(error instanceof PinNeeded && ask)) {
          throw error;
        }
        await ask({...error.question, offer});
        if (!isAnswered(error.question)) {
          throw Object.assign(error, {wasDeclined: true});
        }
      }
    }
  }

  /** A `quiet` write is nobody's entry, and one `forForgetful` is made by an operator who cannot give their PIN. */
  const write = (work, {forForgetful, ...options} = {}) =>
    withPins((requirePin) =>
      scopes.write((scope) => {
        const operatorId = currentId();
        if (!options.quiet && !forForgetful) {
          if (!isPresent(operatorId)) {
            requirePin(operatorId, 'idle');
          }
          scope.onCommit(() => see(operatorId));
        }
        return work(Object.assign(scope, {requirePin, holdersView: viewer(), labBefore: store.getState()}));
      }, options),
    );

  const updateSession = (changes) =>
    withPins(async (requirePin) => {
      const state = store.getState();
      const from = currentId();
      const {operatorId: to = from, inspecting = state.session.inspecting} = changes;
      const isTakenBack = state.session.inspecting && (!inspecting || to !== from);
      // Whoever handed the phone over may have gone home, so a colleague's PIN takes it back in their own name.
      const taker = isTakenBack && hasPin(state, from) && requirePin([from, ...otherHolders(state, from)], 'takeBack');
      const giver = to === from ? taker : requirePin(to, 'switch');
      await session.update(giver ? {...changes, operatorId: giver} : changes);
      if (giver || to !== from || inspecting) {
        see(giver);
      }
    });

  return {
    read: (work, memory) => scopes.read((scope) => work(Object.assign(scope, {viewer: viewer()})), memory),
    write,
    session: {update: updateSession},
    pinGate: {
      waitOf: tries.waitOf,
      uncoveredAt,
      onRightPin: (listener) => rightPinListeners.push(listener),
      askWith(asker) {
        ask = asker;
      },
    },
  };
}
