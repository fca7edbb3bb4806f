import {runsOf} from '../utilities/Lists';
import {allowedAt, finite, isAtMost, meanOf} from './Basics';

/**
 * Each of the `[{assigned, results}]` against the `allowed` error, from the lowest up. `verified` is the longest unbroken
 * span of two or more levels within it, and of two as long, the lower.
 */
export function analyseRange({levels, allowed}) {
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
  const span = runsOf(judged, ({isWithin}) => isWithin).reduce(
    (best, run) => (run.length > best.length ? run : best),
    [],
  );
  return {levels: judged, verified: span.length > 1 ? [span[0].assigned, span.at(-1).assigned] : undefined};
}
