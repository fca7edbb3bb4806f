import {isInactive} from '../records/definitions/Values';
import {addDays, earliest, lastDays} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {seriesAround, seriesNear} from './ChartChoices';
import {qcChartData} from './ChartData';
import {endSeries, lotsOnDevice, replaceLots} from './lots/ControlLots';
import {judgeAmongNeighbours, otherLevels} from './Neighbours';
import {overviewOf} from './overview/Overview';
import {readOpenLots} from './ReagentLots';
import {RESULT, resultsOf} from './Results';
import {inPrintedOrder, readRunOrder, saveRunOrder, seriesOnDevice} from './RunOrder';
import {assayOf, sortSeries} from './Series';
import {findLinkedSeries} from './SeriesQueries';
import {statisticsOf} from './Statistics';
import {hitSentence, namedRules} from './Wording';

export const RESULTS_FOR_TARGET = 20;
const MOST_OBSERVED = 200;
const LOT_DAYS = 366;
const CHART_DAYS = 30;
const DAYS_AFTER_RESULT = 7;

const activeSeries = (scope) => findLinkedSeries(scope, {inUse: true});

async function runsInUse(scope) {
  const inUse = (await activeSeries(scope)).filter(({links: {device}}) => !device || !isInactive(device));
  return [...groupBy(sortSeries(inUse), (series) => series.values.device).values()].sort(
    (one, other) => other.length - one.length,
  );
}

async function planRun(scope, seriesIds) {
  const all = await scope.records.link(await scope.records.getMany(seriesIds, {withoutLinks: true}));
  const lotsOn = await readOpenLots(scope, all, addDays(scope.today, -LOT_DAYS));
  const runIds = new Map(
    [...groupBy(all, assayOf)].map(([assay, {length}]) => [assay, length > 1 ? scope.newId() : undefined]),
  );
  return inPrintedOrder(all, await readRunOrder(scope, all[0]?.values.device)).map((series) => ({
    series,
    runId: runIds.get(assayOf(series)),
    lotsOn: (day) => lotsOn(series, day),
  }));
}

// One problem rejects both levels, so the note written for the second serves the first.
async function saveInRun(scope, input) {
  const result = await scope.add(RESULT, input);
  const levels = await otherLevels(scope, result.values.action ? [result] : []);
  for (const {id, values} of levels.get(result) ?? []) {
    if (!values.accepted && !values.action) {
      await scope.amend(id, {action: result.values.action});
    }
  }
  return result;
}

async function explain(scope, result) {
  const verdicts = await judgeAmongNeighbours(scope, [result]);
  const hits = verdicts.get(result).hits.filter(({rule}) => namedRules(result.values).includes(rule));
  const ids = hits.flatMap(({results}) => results.slice(0, -1)).map(({id}) => id);
  const others = await scope.records.getMany(ids, {withoutLinks: true, deleted: true});
  const levels = others.filter(({values}) => values.series !== result.values.series);
  if (levels.length > 0) {
    await scope.records.link(levels);
  }
  return hits.map(({rule, results}) => {
    const hit = {rule, results: results.map((one) => others.find(({id}) => id === one.id) ?? one)};
    return {...hit, sentence: hitSentence(hit)};
  });
}

async function observe(scope, {id, values}) {
  const results = await resultsOf(scope, id, {state: ['accepted', 'warning'], limit: MOST_OBSERVED});
  const statistics = statisticsOf(results.map((result) => result.values.value));
  const {n, mean, sd} = statistics;
  const isOffered = n >= RESULTS_FOR_TARGET && sd !== '0' && (mean !== values.targetMean || sd !== values.targetSd);
  return {statistics, offer: isOffered ? {targetMean: mean, targetSd: sd} : undefined};
}

async function usualPeriod(scope, seriesId, resultId) {
  const wanted = resultId && (await scope.records.get(resultId, {withoutLinks: true}));
  const [result] = wanted ? [wanted] : await resultsOf(scope, seriesId, {limit: 1});
  const isOlder = result?.day < lastDays(scope.today, CHART_DAYS).from;
  return lastDays(earliest(scope.today, isOlder && addDays(result.day, DAYS_AFTER_RESULT)), CHART_DAYS);
}

const chartOf = async (scope, seriesId, {period, resultId, allLevels} = {}) =>
  qcChartData(scope, seriesId, period ?? (await usualPeriod(scope, seriesId, resultId)), allLevels);

async function chartAmongSeries(scope, seriesId, view) {
  const {shown, nearby} = await seriesNear(scope, seriesId);
  return {nearby, chart: shown && (await chartOf(scope, shown.id, view))};
}

/** `lab.qc` */
export const createQc = (lab) => ({
  /** Every lot of this series' analyte, or of the first analyte, and the newest and the unended lots of the others. */
  series: (id) => lab.read((scope) => seriesAround(scope, id)),

  /** The series in use, in one list for each instrument, the longest first. */
  runs: () => lab.read(runsInUse),

  /** An instrument's analytes, worst first. */
  overview: (deviceId) => lab.read((scope) => overviewOf(scope, deviceId)),

  runOrder: (deviceId) =>
    lab.read(async (scope) => ({
      ...(await readRunOrder(scope, deviceId)),
      series: await seriesOnDevice(scope, deviceId),
    })),
  setRunOrder: (deviceId, order) => lab.write((scope) => saveRunOrder(scope, deviceId, order)),

  lots: (deviceId) => lab.read((scope) => lotsOnDevice(scope, deviceId)),
  replaceLots: (rows, options) => lab.write((scope) => replaceLots(scope, rows, options)),
  endSeries: (series) => lab.write((scope) => endSeries(scope, series)),

  /**
   * `[{series, runId, lotsOn}]` in the order of entry. The levels of one analyte on one instrument share a `runId`, and
   * `lotsOn(day)` gives the open reagent lots.
   */
  planRun: (seriesIds) => lab.read((scope) => planRun(scope, seriesIds)),
  saveInRun: (input) => lab.write((scope) => saveInRun(scope, input)),

  /** `[{rule, results, sentence}]` for a saved or previewed result. */
  explain: (result) => lab.read((scope) => explain(scope, result)),

  /** `{statistics, offer}` of a series' latest accepted results. `offer` is the target that they suggest, if any. */
  observed: (series) => lab.read((scope) => observe(scope, series)),

  /** With no `period`, the last 30 days, or the 30 around the given result or the latest one if that is older. */
  chart: (seriesId, view) => lab.read((scope) => chartOf(scope, seriesId, view)),

  /** `{chart, nearby}`: with the series that one tap leads to. With no such series, the chart is the first one's. */
  chartAmongSeries: (seriesId, view) => lab.read((scope) => chartAmongSeries(scope, seriesId, view)),
});
