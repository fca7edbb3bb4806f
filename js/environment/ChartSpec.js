import {formatShortDay} from '../locale/Formats';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
import {daysBetween, daysOf, hourOf, NOON} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {worstOf} from './Judgement';
import {USUAL_HOURS} from './Slots';

const DAYS_PER_TICK = 7;

const limitLine = (y) => ({y, label: y, tone: 'problem', dashed: true});

/** A month of readings between their limits. A missed reading is a cross on the axis and a break in the trace. */
export function environmentChartSpec({period, readings, ranges, missed}, markedId) {
  const days = daysOf(period);
  const xOf = (day, hour) => daysBetween(period.from, day) + hour / 24;
  const gaps = missed.map(({day, slot}) => xOf(day, USUAL_HOURS[slot] ?? NOON));
  const points = readings.map((reading) => ({
    id: reading.id,
    // The month's last night can be read after its last midnight.
    x: Math.min(days.length, xOf(reading.day, hourOf(reading.occurredAt))),
    y: worstOf(reading.values),
    tone: stateOf(reading).tone,
    corrected: hasCorrectedPoint(reading),
    marked: reading.id === markedId,
  }));
  return {
    xDomain: [0, days.length],
    xTicks: days
      .filter((_, n) => n % DAYS_PER_TICK === 0)
      .map((day) => ({x: xOf(day, NOON), label: formatShortDay(day)})),
    lines: distinct(ranges.flatMap(({min, max}) => [min, max])).map(limitLine),
    bands: ranges.map(({min, max}) => ({from: min, to: max})),
    points: [...points, ...gaps.map((x) => ({x, y: null}))],
    gaps,
  };
}
