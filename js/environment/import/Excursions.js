import {ascending, groupBy, runsOf} from '../../utilities/Lists';
import {isOutOfRange} from '../Judgement';

const isOut = ({record}) => isOutOfRange(record);
const byTime = (one, other) => ascending(one.record.occurredAt, other.record.occurredAt);

/**
 * Each unbroken run of out-of-range readings in which one lacks a corrective note, as `{id, entries, note}`.
 * `note` is one that the file gives for another reading of the run.
 */
export function findExcursions(entries) {
  const noteOf = ({input}) => input.correctiveNote;
  return [...groupBy(entries, ({input}) => input.limit).values()]
    .filter((ofLimit) => ofLimit.some(isOut))
    .flatMap((ofLimit) => runsOf(ofLimit.sort(byTime), isOut))
    .filter((run) => !run.every(noteOf))
    .map((run) => ({
      id: `${run[0].input.limit} ${run[0].input.occurredAt}`,
      entries: run,
      note: run.map(noteOf).find(Boolean),
    }));
}

/** Each excursion's corrective note. Typed `notes` are found by the excursion's id, or by its place in the preview. */
export const notesFor = ({excursions}, {notes = {}}) =>
  excursions.map(({id, note}, index) => notes[id] ?? notes[index] ?? note);
