import {scaleLinear} from 'd3-scale';
import {widthOf} from './ChartLabels';

/** Between the plot and a label at its side: wide enough for a marker on the plot's edge. */
export const GUTTER = 10;

const TOP_MARGIN = 18;
const BOTTOM_MARGIN = 32;
const TAP_REACH = 32;

export const hasValue = ({y}) => y !== null && y !== '' && Number.isFinite(Number(y));

function paddedExtent(values, share) {
  const sorted = values.map(Number).sort((a, b) => a - b);
  const low = sorted[0] ?? 0;
  const high = sorted[sorted.length - 1] ?? 0;
  const padding = (high - low || Math.abs(high) || 1) * share;
  return [low - padding, high + padding];
}

/** The plot's edges and scales. The scales clamp, so nothing is placed outside the plot. */
export function frameOf({
  width,
  height,
  xDomain,
  yDomain,
  xTicks = [],
  lines = [],
  curves = [],
  points = [],
  gaps = [],
}) {
  const xScale = scaleLinear()
    .domain(xDomain ?? paddedExtent([...[...points, ...xTicks].map(({x}) => x), ...gaps], 0.04))
    .clamp(true);
  const yValues = [...points, ...lines, ...curves.flatMap((curve) => curve.points)].filter(hasValue).map(({y}) => y);
  const yScale = scaleLinear()
    .domain(yDomain ?? paddedExtent(yValues, 0.12))
    .clamp(true);

  // A target or a pair of limits is too little to read values by, so round ones are added.
  const yTicks = lines.length < 4 && yValues.length > 0 ? yScale.ticks(5) : [];
  const roomFor = (texts) => Math.min(width / 4, Math.max(0, ...texts.map(widthOf)));
  const leftRoom = roomFor([...lines.map((line) => line.label), ...yTicks]);
  const rightRoom = roomFor(lines.map((line) => line.rightLabel));

  const edges = {
    left: leftRoom + GUTTER,
    right: width - rightRoom - GUTTER,
    top: TOP_MARGIN,
    bottom: height - BOTTOM_MARGIN,
  };
  xScale.range([edges.left, edges.right]);
  yScale.range([edges.bottom, edges.top]);
  return {...edges, leftRoom, rightRoom, xScale, yScale, yTicks};
}

/** 1 above the scale's domain, -1 below it and 0 within it. */
export function sideOf(scale, value) {
  const [low, high] = scale.domain();
  return Number(Number(value) > high) - Number(Number(value) < low);
}

/** The point that a finger at `x`, `y` means, if one is within reach. */
export function pointNear(spec, x, y) {
  const {xScale, yScale} = frameOf(spec);
  let nearest;
  let reach = TAP_REACH;
  for (const point of spec.points.filter(hasValue)) {
    const distance = Math.hypot(xScale(point.x) - x, yScale(point.y) - y);
    if (distance <= reach) {
      nearest = point;
      reach = distance;
    }
  }
  return nearest;
}
