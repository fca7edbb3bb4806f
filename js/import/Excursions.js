import {isOutOfRange} from '../environment/Judgement';
import {ascending, groupBy, runsOf} from '../utilities/Lists';

const isOut = ({record}) => isOutOfRange(record);
const byTime = (one, other) => ascending(one.record.occurredAt, other.record.occurredAt);

/**
 * Each unbroken run of out-of-range readings in which one lacks a corrective note, as `{entries, note}`.
 * `note` is one that the file gives for another reading of the run.
 */
export function findExcursions(entries) {
  const noteOf = ({input}) => input.correctiveNote;
  return [...groupBy(entries, ({input}) => input.limit).values()]
    .filter((ofLimit) => ofLimit.some(isOut))
    .flatMap((ofLimit) => runsOf(ofLimit.sort(byTime), isOut))
    .filter((run) => !run.every(noteOf))
    .map((run) => ({entries: run, note: run.map(noteOf).find(Boolean)}));
}
