import fc from 'fast-check';
import {frameOf, pointNear} from '../../js/charts/ChartFrame';
import {FONT_SIZE, widthOf} from '../../js/charts/ChartLabels';
import {layOutChart} from '../../js/charts/ChartLayout';
import {chartToSvg} from '../../js/charts/ChartSvg';
import {colors, tones} from '../../js/theme/Colors';

// 200 points of height for 20 mg/dL: 110 lies at 18, the mean at 118 and 90 at 218.
const glucose = (changes) => ({
  width: 340,
  height: 250,
  xDomain: [0, 10],
  yDomain: [90, 110],
  lines: [-3, -2, -1, 0, 1, 2, 3].map((sd) => ({y: 100 + 2 * sd, label: `${100 + 2 * sd}`, rightLabel: `${sd}s`})),
  ...changes,
});

const pathOf = (spec, look) =>
  layOutChart(spec).find((shape) => shape.tag === 'path' && Object.keys(look).every((key) => shape[key] === look[key]))
    ?.d;
const placesOf = (d = '') => [...d.matchAll(/M([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({x: Number(x), y: Number(y)}));
const heightsOf = (d) => placesOf(d).map(({y}) => y);
const textsOf = (spec) => layOutChart(spec).filter(({tag}) => tag === 'text');

const DOTS = {fill: colors.primary};
const WARNINGS = {fill: tones.warning.line};
const PROBLEMS = {fill: tones.problem.line};
const TRACE = {stroke: colors.primary};
const ARROWS = {stroke: tones.problem.line};

test('a result on a limit is drawn on that limit’s line, whether it is a number or a decimal string', () => {
  const spec = glucose({
    lines: [{y: '104', tone: 'warning'}],
    points: [
      {x: 1, y: 104},
      {x: 2, y: '104.0'},
    ],
  });

  expect(layOutChart(spec).find(({stroke}) => stroke === tones.warning.line).y1).toBeCloseTo(78);
  expect(heightsOf(pathOf(spec, DOTS))).toEqual([78, 78]);
});

test('accepted, warning and rejected results differ in shape as well as colour', () => {
  const spec = glucose({points: ['done', 'warning', 'problem'].map((tone) => ({x: 5, y: 100, tone}))});
  const shapes = [DOTS, WARNINGS, PROBLEMS].map((look) => pathOf(spec, look));

  expect(shapes.map(heightsOf)).toEqual([[118], [118], [118]]);
  expect(new Set(shapes).size).toBe(3);
});

test('a result off the scale stays at the edge, with an arrow pointing its way', () => {
  const spec = glucose({points: [1000, 110, -5].map((y, x) => ({x, y, tone: 'problem'}))});

  expect(heightsOf(pathOf(spec, PROBLEMS))).toEqual([18, 18, 218]);
  expect(heightsOf(pathOf(spec, ARROWS))).toEqual([18, 218]);
  expect(pathOf(spec, ARROWS).match(/v-?/g)).toEqual(['v-', 'v']);
});

test('only a marked result gets a ring', () => {
  const spec = glucose({
    points: [
      {x: 1, y: 100},
      {x: 2, y: 102, marked: true},
    ],
  });

  expect(heightsOf(pathOf(spec, {stroke: colors.text}))).toEqual([98]);
});

test('a band is cut to the plot, and a limit outside the plot is not drawn at a false height', () => {
  const spec = glucose({
    bands: [{from: 104, to: Infinity, tone: 'warning'}],
    lines: [{y: 120, label: 'Limit', tone: 'problem'}],
  });

  expect(layOutChart(spec)[0]).toMatchObject({tag: 'rect', y: 18, height: expect.closeTo(60)});
  expect(chartToSvg(spec)).not.toMatch(new RegExp(`Limit|${tones.problem.line}`));
});

test('missed readings are crosses on the axis', () => {
  const spec = glucose({gaps: [0, 10]});
  const {left, right} = frameOf(spec);

  expect(placesOf(pathOf(spec, {stroke: colors.muted}))).toEqual([
    {x: expect.closeTo(left, 0), y: 218},
    {x: expect.closeTo(right, 0), y: 218},
  ]);
});

test('the trace runs in time order, and a month with no value breaks it instead of counting as zero', () => {
  const spec = glucose({
    points: [
      {x: 4, y: 104},
      {x: 1, y: 100},
      {x: 3, y: null},
      {x: 2, y: 102},
      {x: 5, y: 106},
    ],
  });

  expect(heightsOf(pathOf(spec, DOTS))).toEqual([118, 98, 78, 58]);
  expect(heightsOf(pathOf(spec, TRACE))).toEqual([118, 78]);
});

test.each([
  ['no readings', []],
  ['one reading', [{x: 3, y: 0}]],
  [
    'equal readings',
    [
      {x: 1, y: -80},
      {x: 2, y: -80},
    ],
  ],
])('a chart of %s finds its own scale', (_, points) => {
  const spec = {width: 300, height: 250, points};

  expect(chartToSvg(spec)).not.toMatch(/NaN|undefined|null/);
  expect(heightsOf(pathOf(spec, DOTS))).toEqual(points.map(() => 118));
});

test('a fridge’s two limits both keep their labels when an excursion squeezes them together', () => {
  const spec = glucose({
    yDomain: [0, 400],
    lines: [
      {y: 2, label: '2 °C'},
      {y: 8, label: '8 °C'},
    ],
  });

  expect(textsOf(spec).map(({text}) => text)).toEqual(['400', '300', '200', '100', '8 °C', '2 °C']);
});

test('labels never collide or leave the drawing', () => {
  const label = fc.string({minLength: 1, maxLength: 24});
  const specs = fc.record({
    width: fc.integer({min: 240, max: 900}),
    lines: fc.array(fc.record({y: fc.integer({min: 85, max: 115}), label, rightLabel: label}), {
      maxLength: 20,
      size: 'max',
    }),
    xTicks: fc.array(fc.record({x: fc.double({min: -1, max: 11, noNaN: true}), label}), {maxLength: 40, size: 'max'}),
  });
  const boxOf = ({x, y, text, textAnchor}) => {
    const left = x - widthOf(text) * {start: 0, middle: 0.5, end: 1}[textAnchor];
    return {left, right: left + widthOf(text), top: y - FONT_SIZE, bottom: y};
  };
  const overlap = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

  fc.assert(
    fc.property(specs, (spec) => {
      const boxes = textsOf(glucose(spec)).map(boxOf);
      const outside = (box) => box.left < -0.01 || box.right > spec.width + 0.01 || box.top < 0 || box.bottom > 250;
      expect(boxes.filter((box) => outside(box) || boxes.some((other) => overlap(box, other)))).toEqual([]);
    }),
  );
});

test('2,000 logger readings make no more elements than 20, and every excursion stays visible', () => {
  const logger = (length) =>
    glucose({
      xDomain: [0, length],
      points: Array.from({length}, (_, x) => (x % 20 === 0 ? {x, y: 108, tone: 'problem'} : {x, y: 100})),
    });

  expect(layOutChart(logger(2000))).toHaveLength(layOutChart(logger(20)).length);
  expect(placesOf(pathOf(logger(2000), PROBLEMS))).toHaveLength(100);
});

test('a tap finds the nearest result, also one off the scale, and nothing in empty space', () => {
  const spec = glucose({
    points: [
      {id: 'a', x: 5, y: 100},
      {id: 'b', x: 5.5, y: 100},
      {id: 'high', x: 9, y: 500},
    ],
  });
  const {xScale} = frameOf(spec);

  expect(pointNear(spec, xScale(5.2), 125).id).toBe('a');
  expect(pointNear(spec, xScale(9), 10).id).toBe('high');
  expect(pointNear(spec, xScale(1), 200)).toBeUndefined();
});

test('a printed chart is the same drawing, and its labels are only text', () => {
  const spec = glucose({lines: [{y: 100, label: '<b>&', dashed: true}], xTicks: [{x: 5, label: '</svg><script>'}]});
  const svg = chartToSvg(spec);

  expect([...svg.matchAll(/<(\w+)/g)].map(([, tag]) => tag)).toEqual(['svg', ...layOutChart(spec).map(({tag}) => tag)]);
  expect(svg).toContain('&lt;b&gt;&amp;');
  expect(svg).toContain('stroke-dasharray="4 3"');
});
