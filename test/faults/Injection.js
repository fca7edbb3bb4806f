import {DeviceError} from '../../js/utilities/Errors';

const STEPS = {
  files: ['size', 'list', 'read', 'append', 'copy', 'move', 'remove', 'freeSpace'],
  preferences: ['get', 'set'],
  connection: ['execute', 'attach', 'detach', 'close'],
};

const needsRoom = (name, [statement]) =>
  name === 'execute' ? /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(statement) : ['append', 'copy', 'set'].includes(name);

/**
 * The same phone, on which `during(work, nth)` meets a fault at its nth file, preference or database step. After an
 * 'error' the next step works. A 'full' disk counts only the steps that need room, and stays full until the work ends.
 * After a 'kill' no step ever ends. Gives 'done', 'refused' or 'killed', or 'unharmed' if there was no nth step.
 */
export function withFault(phone, kind) {
  let stepsLeft = Infinity;
  let onKill;

  async function fail(service, name) {
    if (kind === 'kill') {
      onKill('killed');
      await new Promise(() => {});
    }
    if (name !== 'execute') {
      throw new DeviceError(kind === 'full' ? 'storageFull' : 'storageFailed');
    }
    if (kind === 'full') {
      // SQLite ends the transaction itself.
      await Promise.allSettled([service.execute('ROLLBACK')]);
    }
    throw new Error(kind === 'full' ? 'database or disk is full' : 'disk I/O error');
  }

  function guard(service, names) {
    async function take(name, ...input) {
      if (kind !== 'full' || needsRoom(name, input)) {
        stepsLeft -= 1;
        if (kind === 'error' ? stepsLeft === 0 : stepsLeft <= 0) {
          await fail(service, name);
        }
      }
      return service[name](...input);
    }
    return {...service, ...Object.fromEntries(names.map((name) => [name, take.bind(null, name)]))};
  }

  function refusal(error) {
    if (stepsLeft > 0 || !error.key) {
      throw error;
    }
    return 'refused';
  }

  return {
    device: {
      ...phone,
      files: guard(phone.files, STEPS.files),
      preferences: guard(phone.preferences, STEPS.preferences),
      database: guard({open: async (path) => guard(await phone.database.open(path), STEPS.connection)}, ['open']),
    },
    async during(work, nth) {
      stepsLeft = nth;
      const killed = new Promise((resolve) => (onKill = resolve));
      const outcome = await Promise.race([killed, work().then(() => (stepsLeft > 0 ? 'unharmed' : 'done'), refusal)]);
      stepsLeft = outcome === 'killed' ? 0 : Infinity;
      return outcome;
    },
  };
}

/** Tries step 1, 2, 3 and so on, until the work ends before its fault. Gives the results, without repetitions. */
export async function atEachStep(attempt) {
  const results = new Set();
  for (let nth = 1; !results.has('unharmed'); nth++) {
    results.add(await attempt(nth));
  }
  return [...results];
}
