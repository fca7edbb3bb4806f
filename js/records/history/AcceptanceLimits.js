import {formatDay} from '../../locale/Formats';
import {valuesOn} from './EffectiveDated';

// Acceptance limits are the dated record that an entry is judged by: a reading's limit or a result's QC series.
// `key` is the entry's link to it.

/** The limits' values on the entry's own day. Today's are their present ones, even if a wrong clock dated them later. */
export function acceptanceLimitsOf({links, day}, key, today) {
  if (links[key]?.values.periods) {
    return valuesOn(links[key], day === today ? links[key].values.periods.at(-1).from : day);
  }
}

/** Whether an edit leaves an entry on the same limits and day, so that it keeps what it was judged by. */
export const keepsOriginalLimits = (entry, previous, key) =>
  previous?.values[key] === entry.values[key] && previous?.day === entry.day;

/** A `check` that refuses, with that sentence, an entry placed after its limits' end. */
export const refuseAfterEnd = (key, sentence) => (scope, entry, previous) => {
  const endedOn = entry.links[key]?.values.endedOn;
  if (entry.day > endedOn && !keepsOriginalLimits(entry, previous, key)) {
    return {[key]: {key: sentence, params: {day: formatDay(endedOn)}}};
  }
};
