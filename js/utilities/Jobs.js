import {formatBytes} from '../locale/Formats';
import {RuleError} from './Errors';
import {createQueue} from './Queue';

// A job is `{signal, onProgress}`: an AbortSignal, and a function that is given `{stage, fraction}`.

// Android counts space that it keeps for itself as free.
const SPARE_BYTES = 32 * 1024 * 1024;

function stopIfCancelled(job) {
  if (job?.signal?.aborted) {
    throw new RuleError('jobs.cancelled');
  }
}

/** Begins a stage of `total` units. Gives `advance(units)`, which reports each percent and throws once cancelled. */
export function beginStage(job, stage, total) {
  let done = 0;
  let reported;
  function advance(units) {
    stopIfCancelled(job);
    done += units;
    const fraction = Math.floor((100 * done) / (total || 1)) / 100;
    if (fraction !== reported) {
      reported = fraction;
      job?.onProgress?.({stage, fraction});
    }
  }
  advance(0);
  return advance;
}

/** Begins a stage that can be neither measured nor cancelled. */
export function beginLastStage(job, stage) {
  stopIfCancelled(job);
  job?.onProgress?.({stage});
}

export async function requireRoom(files, bytes) {
  const lacking = bytes + SPARE_BYTES - (await files.freeSpace());
  if (lacking > 0) {
    throw new RuleError('jobs.noRoom', {size: formatBytes(lacking)});
  }
}

const jobsAwake = new WeakMap();

/** A phone whose screen goes dark suspends the app, so it stays lit until the last of its jobs has ended. */
export async function whileAwake({display}, work) {
  function count(change) {
    jobsAwake.set(display, (jobsAwake.get(display) ?? 0) + change);
    display.keepAwake(jobsAwake.get(display) > 0);
  }
  count(1);
  try {
    return await work();
  } finally {
    count(-1);
  }
}

const queues = new WeakMap();

/** Jobs share their working folders, so each waits until the last on that device has cleared up after itself. */
export function inTurn(device, work) {
  if (!queues.has(device)) {
    queues.set(device, createQueue());
  }
  return queues.get(device)(work);
}

/** For clearing up, which is tried again at the next launch and must not change how a job ended. */
export const discard = (files, path) => Promise.allSettled([files.remove(path)]);
