import {groupBy} from '../utilities/Lists';

export const isOutOfRange = ({record}) => record.values.judgement === 'out_of_range';

const byTime = ({record: a}, {record: b}) => Number(a.occurredAt > b.occurredAt) - Number(a.occurredAt < b.occurredAt);

function unbrokenRuns(entries) {
  const runs = [];
  entries.sort(byTime).forEach((entry, index) => {
    if (isOutOfRange(entry)) {
      if (index === 0 || !isOutOfRange(entries[index - 1])) {
        runs.push([]);
      }
      runs.at(-1).push(entry);
    }
  });
  return runs;
}

/**
 * Each unbroken run of out-of-range readings in which one lacks a corrective note, as `{entries, note}`.
 * `note` is one that the file gives for another reading of the run.
 */
export function findExcursions(entries) {
  const noteOf = ({input}) => input.correctiveNote;
  return [...groupBy(entries, ({input}) => input.limit).values()]
    .filter((ofLimit) => ofLimit.some(isOutOfRange))
    .flatMap(unbrokenRuns)
    .filter((run) => !run.every(noteOf))
    .map((run) => ({entries: run, note: run.map(noteOf).find(Boolean)}));
}
