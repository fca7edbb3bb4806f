import {groupBy} from '../utilities/Lists';

/**
 * A file's entries in the order in which to add them. Of a subject's entries with one time, the last to be added counts
 * as the latest, so a file that has such entries and lists its newest first is taken from the bottom up.
 */
export function inOrderOfEvents(entries) {
  const lastTimes = new Map();
  const steps = {back: 0, forward: 0, none: 0};
  entries.forEach(({record: {subject, occurredAt}}) => {
    const last = subject && lastTimes.get(subject);
    if (last) {
      steps[occurredAt < last ? 'back' : occurredAt > last ? 'forward' : 'none'] += 1;
    }
    lastTimes.set(subject, occurredAt);
  });
  return steps.none > 0 && steps.back > steps.forward
    ? [...groupBy(entries, ({row}) => row).values()].reverse().flat()
    : entries;
}
