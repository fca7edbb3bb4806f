import {line as lineThrough} from 'd3-shape';
import {t} from '../locale/Locale';
import {colors, tones} from '../theme/Colors';
import {groupBy} from '../utilities/Lists';
import {frameOf, GUTTER, hasValue, sideOf} from './ChartFrame';
import {FONT_SIZE, LINE_HEIGHT, shortened, spreadDown, thinnedAcross} from './ChartLabels';

// Each mark is a piece of path data, so thousands of them make one SVG element.

const moveTo = (x, y) => `M${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;

const circle = ({x, y}, radius) =>
  `${moveTo(x, y)}m${-radius},0a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0z`;

const triangle = ({x, y}) => `${moveTo(x, y)}m0,-7l6.5,11h-13z`;

const diamond = ({x, y}) => `${moveTo(x, y)}m0,-7l7,7l-7,7l-7,-7z`;

const cross = ({x, y}) => `${moveTo(x, y)}m-3,-3l6,6m0,-6l-6,6`;

const asterisk = ({x, y}) => `${moveTo(x, y)}m0,-4v8m-3.5,-6l7,4m0,-4l-7,4`;

/** Points out of the plot, up for `side` 1 and down for -1. */
const arrow = ({x, y, side}) =>
  `${moveTo(x, y)}m0,${-7 * side}v${-9 * side}m-4,${4 * side}l4,${-4 * side}l4,${4 * side}`;

const TRACES = [
  {stroke: colors.primary},
  {stroke: colors.text, strokeDasharray: '6 4'},
  {stroke: colors.outline, strokeDasharray: '1 3'},
  {stroke: colors.muted},
  {stroke: colors.primary, strokeDasharray: '8 3 1 3'},
  {stroke: colors.text, strokeDasharray: '1 5'},
];

/** Traces differ in their dashes as well as their colour, and leave red, orange and green to the verdicts. */
export const traceLook = (trace = 0) => TRACES[trace % TRACES.length];

const TICK_DROP = 24;
const RING_RADIUS = 9;
const HOLLOW_RADIUS = 4;
const ASTERISK_OFFSET = 13;

/**
 * A chart as a flat list of SVG primitives, `{tag, text, ...attributes}`, from back to front.
 *
 * - `width`, `height`
 * - `xDomain`, `yDomain`: `[low, high]`; left out, they fit the data
 * - `xTicks`: `[{x, label}]`
 * - `lines`: `[{y, label, rightLabel, tone, dashed}]`
 * - `bands`: `[{from, to, tone}]`
 * - `points`: `[{id, x, y, tone, marked, corrected, trace}]`; a point with no `y` breaks its trace, and traces are numbered
 * - `marks`: `[{x, label}]`, drawn as upright lines
 * - `scatter`: the points are not joined, those that are `hollow` are outlines, a `note` stands by its point, and `xTicks` default to round values
 * - `curves`: `[{points, tone, dashed}]`, lines through `{x, y}` points
 * - `gaps`: `[x]`, drawn as crosses on the axis
 */
export function layOutChart(spec) {
  const {width, scatter, curves = [], lines = [], bands = [], points = [], gaps = [], marks = []} = spec;
  const frame = frameOf(spec);
  const xTicks = spec.xTicks ?? (scatter ? frame.xScale.ticks(6).map((x) => ({x, label: x})) : []);
  const shownLines = lines.filter((line) => hasValue(line) && sideOf(frame.yScale, line.y) === 0);
  const scaleLines = frame.yTicks
    .filter((y) => shownLines.every((line) => Math.abs(frame.yScale(line.y) - frame.yScale(y)) >= 1.5 * LINE_HEIGHT))
    .map((y) => ({y, label: y}));
  const crosses = gaps.map((x) => cross({x: frame.xScale(x), y: frame.bottom}));

  return [
    ...bands.map((band) => bandOf(band, frame)),
    ...[frame.bottom, ...scaleLines.map(({y}) => frame.yScale(y))].map((y) => ruleAt(y, colors.divider, frame)),
    ...shownLines.map((line) => limitOf(line, frame)),
    ...sideLabels([...shownLines, ...scaleLines], frame),
    ...tickLabels(xTicks, width, frame),
    stroked(crosses, colors.muted),
    ...marks.flatMap((mark) => markOf(mark, frame)),
    ...curves.map((curve) => curveOf(curve, frame)),
    ...[...groupBy(points, ({trace}) => trace)].flatMap(([trace, own]) =>
      seriesOf(own, traceLook(trace), frame, scatter),
    ),
    ...correctionsOf(points, frame),
    ...points.filter(({note}) => scatter && note).map((point) => noteOf(point, frame)),
  ].filter(({tag, d}) => tag !== 'path' || d);
}

const filled = (pieces, fill) => ({tag: 'path', d: pieces.join(''), fill});

const stroked = (pieces, stroke) => ({
  ...filled(pieces, 'none'),
  stroke,
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

const ruleAt = (y, stroke, {left, right}) => ({tag: 'line', x1: left, x2: right, y1: y, y2: y, stroke});

/** `y` is the middle of the text. */
const written = ({x, y, text}, textAnchor) => ({
  tag: 'text',
  text,
  x,
  y: y + 0.36 * FONT_SIZE,
  textAnchor,
  fontSize: FONT_SIZE,
  fill: colors.muted,
});

function bandOf({from, to, tone = 'done'}, {left, right, yScale}) {
  const [top, bottom] = [yScale(from), yScale(to)].sort((a, b) => a - b);
  return {
    tag: 'rect',
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
    fill: tones[tone].fill,
    opacity: 0.7,
  };
}

const lookOf = ({tone, dashed}) => ({
  stroke: tones[tone ?? (dashed ? 'neutral' : 'info')].line,
  ...(dashed && {strokeDasharray: '4 3'}),
});

const limitOf = (line, frame) => ({...ruleAt(frame.yScale(line.y), undefined, frame), ...lookOf(line)});

function curveOf(curve, {xScale, yScale}) {
  const path = lineThrough(
    ({x}) => xScale(x),
    ({y}) => yScale(y),
  ).digits(1);
  return {...stroked([path(curve.points)]), ...lookOf(curve)};
}

function markOf({x, label}, {top, bottom, xScale}) {
  return [
    {...stroked([`${moveTo(xScale(x), top)}V${bottom}`], colors.muted), strokeWidth: 1, strokeDasharray: '2 3'},
    written({x: xScale(x), y: bottom + LINE_HEIGHT * 0.7, text: label}, 'middle'),
  ];
}

/** On the side of its point that has more room. */
function noteOf({x, y, note}, {left, right, xScale, yScale}) {
  const [offset, anchor] = xScale(x) < (left + right) / 2 ? [GUTTER, 'start'] : [-GUTTER, 'end'];
  return written({x: xScale(x) + offset, y: yScale(y), text: note}, anchor);
}

function sideLabels(lines, {left, right, top, bottom, leftRoom, rightRoom, yScale}) {
  const column = (key, room) => {
    const labels = lines.map((line) => ({y: yScale(line.y), text: shortened(String(line[key] ?? ''), room)}));
    return spreadDown(
      labels.filter(({text}) => text),
      top,
      bottom,
    );
  };
  return [
    ...column('label', leftRoom).map((label) => written({...label, x: left - GUTTER}, 'end')),
    ...column('rightLabel', rightRoom).map((label) => written({...label, x: right + GUTTER}, 'start')),
  ];
}

function tickLabels(xTicks, width, {bottom, xScale}) {
  const labels = xTicks
    .filter(({x}) => sideOf(xScale, x) === 0)
    .map(({x, label}) => ({x: xScale(x), text: String(label)}));
  return thinnedAcross(labels, width).map((label) => written({...label, y: bottom + TICK_DROP}, 'middle'));
}

/** An asterisk over each corrected point, or under one that is above the scale, and, above the plot, what that means. */
function correctionsOf(points, {left, top, xScale, yScale}) {
  const places = points
    .filter((point) => point.corrected && hasValue(point))
    .map(({x, y}) => ({x: xScale(x), y: yScale(y) + (sideOf(yScale, y) > 0 ? ASTERISK_OFFSET : -ASTERISK_OFFSET)}));
  const key = {x: left, y: top / 2};
  return places.length > 0
    ? [
        stroked([key, ...places].map(asterisk), colors.text),
        written({...key, x: left + GUTTER, text: t('corrections.corrected')}, 'start'),
      ]
    : [];
}

function seriesOf(points, look, {left, right, xScale, yScale}, scatter) {
  const trace = [...points]
    .sort((a, b) => a.x - b.x)
    .map(
      (point) => hasValue(point) && {...point, x: xScale(point.x), y: yScale(point.y), side: sideOf(yScale, point.y)},
    );
  const placed = trace.filter((point) => point && !point.hollow);
  const ofTone = (tone) => placed.filter((point) => point.tone === tone);
  const normal = placed.filter(({tone}) => tone !== 'warning' && tone !== 'problem');
  const dotRadius = (right - left) / placed.length < 6 ? 1.75 : 3;
  const traceData = lineThrough(
    ({x}) => x,
    ({y}) => y,
  )
    .defined(Boolean)
    .digits(1);

  return [
    {...stroked(scatter ? [] : [traceData(trace)]), ...look},
    stroked(
      trace.filter(({hollow}) => hollow).map((point) => circle(point, HOLLOW_RADIUS)),
      colors.muted,
    ),
    filled(
      normal.map((point) => circle(point, dotRadius)),
      look.stroke,
    ),
    filled(ofTone('warning').map(triangle), tones.warning.line),
    filled(ofTone('problem').map(diamond), tones.problem.line),
    stroked(placed.filter(({side}) => side !== 0).map(arrow), tones.problem.line),
    stroked(
      placed.filter(({marked}) => marked).map((point) => circle(point, RING_RADIUS)),
      colors.text,
    ),
  ];
}
