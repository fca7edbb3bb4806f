import {formatShortDay} from '../locale/Formats';
import {daysOf} from '../utilities/Dates';

const DAYS_PER_TICK = 7;

/** The x axis of a chart of one month, in days from its first midnight. */
export function monthAxis(period) {
  const days = daysOf(period);
  return {
    xDomain: [0, days.length],
    xTicks: days.flatMap((day, n) => (n % DAYS_PER_TICK === 0 ? {x: n + 0.5, label: formatShortDay(day)} : [])),
  };
}
