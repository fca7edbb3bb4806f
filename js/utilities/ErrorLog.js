import {RuleError} from './Errors';
import {createQueue} from './Queue';

// In the phone's preferences, so that it outlives a broken database and is in no backup.
const KEY = 'errorLog';
const MOST_ENTRIES = 50;
const MOST_CALLS = 6;

const KNOWN_CAUSES =
  /disk is full|disk I\/O error|unable to open database|not a database|malformed|database is locked|constraint failed|no such (table|column|function)|out of memory|No space left|Permission denied/i;

const enqueue = createQueue();
const logged = new WeakSet();

/** A message can quote a name or a value, so only words that come from code are kept. */
function describe({name, key, code, message, stack = ''}) {
  const kind = [name, key ?? code].filter((word) => /^[\w.]+$/.test(word ?? ''));
  const calls = [...stack.replace(message, '').matchAll(/^\s+at (?:async |new )?([\w.$]+) \(.*?:(\d+:\d+)\)$/gm)];
  return {
    what: [...kind, ...(KNOWN_CAUSES.exec(message)?.slice(0, 1) ?? [])].join(' '),
    calls: calls.slice(0, MOST_CALLS).map(([, call, place]) => `${call} ${place}`),
  };
}

async function read({preferences}) {
  return JSON.parse(await preferences.get(KEY)) ?? [];
}

/** `[{at, during, what, calls, times}]`, the latest first. */
export const readErrorLog = (device) => enqueue(() => read(device));

async function add(device, during, error) {
  logged.add(error);
  const entry = {at: device.clock.now().toISOString(), during, ...describe(error)};
  await enqueue(async () => {
    const entries = await read(device);
    const same = entries.find((one) => ['during', 'what', 'calls'].every((key) => `${one[key]}` === `${entry[key]}`));
    const latest = [{...entry, times: (same?.times ?? 0) + 1}, ...entries.filter((one) => one !== same)];
    await device.preferences.set(KEY, JSON.stringify(latest.slice(0, MOST_ENTRIES)));
  });
}

/** Notes a fault once, however many catch it. A refusal by the lab's rules is no fault. It never rejects. */
export async function logError(device, during, error) {
  if (!(error instanceof RuleError || logged.has(error))) {
    await Promise.allSettled([add(device, during, error)]);
  }
}
