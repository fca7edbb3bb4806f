import {t} from '../locale/Locale';
import {byName, distinct, groupBy} from '../utilities/Lists';
import {openSideOf} from '../utilities/Numbers';
import {joinParts} from '../utilities/Text';
import {allowedAt, extentOf} from './Basics';
import {isOutside, numberIn} from './Interval';
import {allowedErrorOf, numbered} from './judging/Checks';
import {differsTooMuch} from './judging/ComparisonStudy';
import {levelKeyAmong, runKeyOf} from './judging/PrecisionStudy';
import {figureOf} from './Wording';

const CURVE_STEPS = 40;

/** A result such as `<0.01` is placed at the number that it names, and keeps how it was `written`. */
const plottable = (table, ...keys) =>
  numbered(table).map((row) => {
    const open = keys.filter((key) => openSideOf(row[key]));
    return {
      ...row,
      ...Object.fromEntries(open.map((key) => [key, numberIn(row[key])])),
      written: distinct(open.map((key) => row[key])).join(', '),
    };
  });

const exact = (rows) => rows.filter(({written}) => !written);

const pointOf = (row, x, y, isBeyond) => ({
  id: row.number,
  x: Number(x),
  y: Number(y),
  hollow: Boolean(row.leftOut),
  note: row.written,
  tone: isBeyond ? 'problem' : undefined,
});

const plotOf = (key, spec, name) => ({
  title: joinParts(t(`studies.plots.${key}.title`), name),
  legend: [t(`studies.plots.${key}.legend`), spec.points.some(({hollow}) => hollow) && t('studies.plots.leftOut')]
    .filter(Boolean)
    .join(' '),
  spec: {...spec, scatter: true},
});

const lineAt = (y, look) => (y === undefined ? [] : [{y: Number(y), label: figureOf(Number(y), 3), ...look}]);

/** The allowed error on either side of zero, along the points. */
function allowedCurves(points, values) {
  const [from, to] = extentOf(points.map(({x}) => x));
  const steps = Array.from({length: CURVE_STEPS + 1}, (_, step) => from + ((to - from) * step) / CURVE_STEPS);
  const allowed = (x) => allowedAt(x, allowedErrorOf(values));
  return (allowed(0) === undefined ? [] : [1, -1]).map((side) => ({
    points: steps.map((x) => ({x, y: side * allowed(x)})),
    tone: 'problem',
    dashed: true,
  }));
}

function precision({replicates, materials, figures}) {
  const levelOf = levelKeyAmong(materials);
  return [...groupBy(plottable(replicates, 'result'), levelOf)].map(([level, rows]) => {
    const part = figures.find(({name, n}) => n && levelOf({level: name}) === level);
    const runs = distinct(rows.map(runKeyOf)).sort(byName);
    const spec = {
      height: 200,
      xDomain: [-0.5, runs.length - 0.5],
      xTicks: runs.map((run, x) => ({x, label: rows.find((row) => runKeyOf(row) === run).run ?? ''})),
      lines: lineAt(part?.mean),
      // Side by side, so that equal results do not hide each other.
      points: [...groupBy(rows, runKeyOf)].flatMap(([run, own]) =>
        own.map((row, at) => pointOf(row, runs.indexOf(run) + 0.6 * ((at + 0.5) / own.length - 0.5), row.result)),
      ),
    };
    return plotOf('runs', spec, part?.name ?? rows[0].level);
  });
}

function comparison(values) {
  const rows = plottable(values.pairs, 'reference', 'candidate');
  const [{meanDifference, limitsOfAgreement = []}, ...lines] = values.figures;
  const pointsBy = (some, yOf) =>
    some.map((row) => pointOf(row, row.reference, yOf(row), !row.written && differsTooMuch(row, values)));
  const ends = extentOf(rows.map(({reference}) => Number(reference)));
  const along = ({slope, intercept}, look) => ({points: ends.map((x) => ({x, y: intercept + slope * x})), ...look});
  const differences = pointsBy(exact(rows), ({reference, candidate}) => candidate - reference);
  return [
    plotOf(lines.length > 0 ? 'lines' : 'scatter', {
      points: pointsBy(rows, ({candidate}) => candidate),
      curves: [
        along({slope: 1, intercept: 0}, {dashed: true}),
        ...lines.map((one) => along(one, one.line === 'deming' && {tone: 'warning', dashed: true})),
      ],
    }),
    plotOf('differences', {
      points: differences,
      lines: [...lineAt(meanDifference), ...limitsOfAgreement.flatMap((y) => lineAt(y, {dashed: true}))],
      curves: allowedCurves(differences, values),
    }),
  ];
}

function range(values) {
  const isBeyond = (row) =>
    values.figures.some((part) => part.assigned === Number(row.assigned) && part.isWithin === false);
  const rows = plottable(values.recoveries, 'result');
  const pointsBy = (some, yOf) => some.map((row) => pointOf(row, row.assigned, yOf(row), isBeyond(row)));
  const errors = pointsBy(exact(rows), ({result, assigned}) => result - assigned);
  const equal = extentOf(rows.map(({assigned}) => Number(assigned))).map((x) => ({x, y: x}));
  return [
    plotOf('recovery', {points: pointsBy(rows, ({result}) => result), curves: [{points: equal, dashed: true}]}),
    plotOf('errors', {points: errors, lines: lineAt(0), curves: allowedCurves(errors, values)}),
  ];
}

function interval(values) {
  const rows = plottable(values.referenceResults, 'result');
  return [
    plotOf('interval', {
      points: rows.map((row) => pointOf(row, row.number, row.result, isOutside(row.written || row.result, values))),
      lines: [values.low, values.high].filter(Boolean).map((y) => ({y, label: y, tone: 'problem', dashed: true})),
    }),
  ];
}

function uncertainty({figures, allowedPct}) {
  const levels = figures.filter(({expandedPct}) => expandedPct !== undefined);
  const isOver = ({checks}) => checks.some(({verdict}) => verdict === 'not_met');
  return [
    plotOf('uncertainty', {
      points: levels.map((level, number) => pointOf({number}, level.mean, level.expandedPct, isOver(level))),
      lines: [...lineAt(0, {tone: 'neutral'}), ...lineAt(allowedPct, {tone: 'problem', dashed: true})],
      height: 200,
    }),
  ];
}

const PLOTS = {precision, comparison, range, interval, uncertainty};

/** A study's `[{title, legend, spec}]`. A result that was left out is drawn hollow. */
export const plotsOf = ({values}) => (PLOTS[values.study]?.(values) ?? []).filter(({spec}) => spec.points.length > 0);
