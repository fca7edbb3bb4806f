import {pointOfPin} from './Viewport';

export const PIN_SIZE = 48;
export const OUTLINE = 'M24 47C21 41 10 33 10 23a14 14 0 0 1 28 0c0 10-11 18-14 24z';
const HEAD = {radius: 15, aboveTip: 25};

/**
 * Which of some pins, given in the order in which they are drawn, a touch at a point is meant for. A pin's target is
 * wider than the pin, and may lie over its neighbour: so it is the one whose head shows there, or else the nearest.
 */
export function pinTouched(stage, view, pins, point) {
  const offsets = pins.map((pin) => pointOfPin(stage, view, pin)).map(({x, y}) => [point.x - x, y - point.y]);
  const shown = offsets.findLastIndex(([across, up]) => Math.hypot(across, up - HEAD.aboveTip) <= HEAD.radius);
  const distances = offsets.map(([across, up]) => Math.hypot(across, Math.max(0, -up, up - HEAD.aboveTip)));
  return shown >= 0 ? shown : distances.lastIndexOf(Math.min(...distances));
}
