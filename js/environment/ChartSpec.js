import {monthAxis} from '../charts/MonthAxis';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {stateOf} from '../records/definitions/Values';
import {daysBetween, daysOf, hourOf, NOON} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {worstOf} from './Judgement';
import {USUAL_HOURS} from './Slots';

const limitLine = (y) => ({y, label: y, tone: 'problem', dashed: true});

/** `{points, gaps}`, in days from the month's first midnight. */
export function readingPoints({period, readings, missed}, markedId) {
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
  return {points, gaps};
}

/** A month of readings between their limits. A missed reading is a cross on the axis and a break in the trace. */
export function monthChartSpec({points, gaps, ranges}, period) {
  return {
    ...monthAxis(period),
    lines: distinct(ranges.flatMap(({min, max}) => [min, max])).map(limitLine),
    bands: ranges.map(({min, max}) => ({from: min, to: max})),
    points: [...points, ...gaps.map((x) => ({x, y: null}))],
    gaps,
  };
}

export const environmentChartSpec = (chart, markedId) =>
  monthChartSpec({...readingPoints(chart, markedId), ranges: chart.ranges}, chart.period);
