import {runsOf} from '../utilities/Lists';
import {allowedAt, finite, isAtMost, meanOf} from './Basics';

export const covers = ([from, to], values) => values.every((value) => from <= value && value <= to);

/**
 * Each of the `[{assigned, results}]` against the `allowed` error, from the lowest up. `verified` is the longest unbroken
 * span of two or more levels within it, and of two as long, the lower. A span that covers the `needed` values comes first.
 */
export function analyseRange({levels, allowed, needed = []}) {
  const judged = levels
    .map((level) => {
      const [assigned, mean] = [Number(level.assigned), meanOf(level.results.map(Number))];
      const most = allowedAt(assigned, allowed);
      return {
        assigned,
        mean,
        recoveryPct: finite((100 * mean) / assigned),
        allowed: most,
        isWithin: most === undefined ? undefined : isAtMost(Math.abs(mean - assigned), most),
      };
    })
    .sort((one, other) => one.assigned - other.assigned);
  const spans = runsOf(judged, ({isWithin}) => isWithin)
    .filter((run) => run.length > 1)
    .sort((one, other) => other.length - one.length || one[0].assigned - other[0].assigned)
    .map((run) => [run[0].assigned, run.at(-1).assigned]);
  return {levels: judged, verified: spans.find((span) => covers(span, needed)) ?? spans[0]};
}
