import {recordsOn} from '../records/history/AsItWas';
import {valuesOn} from '../records/history/EffectiveDated';
import {earliest} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {chartEvents} from './ChartEvents';
import {resultsOf} from './Results';
import {lotsOfAssay} from './SeriesQueries';
import {statisticsOf} from './Statistics';

const figuresFor = (results) =>
  statisticsOf(results.filter(({values}) => values.accepted).map(({values}) => values.value));

/**
 * What a series' chart shows for a period: `{series, period, results, hits, statistics, target, events}`. Results are
 * oldest first and hits newest first. `target` is `{mean, sd}`, or undefined when the results were judged by more than one.
 * With `allLevels` it holds every level and lot of the analyte. `traces` has each one's `{series, statistics}`.
 */
export async function qcChartData(scope, seriesId, period, allLevels) {
  const series = await scope.records.get(seriesId, {withoutLinks: true});
  if (!series) {
    return undefined;
  }
  const lots = (await lotsOfAssay(scope, series)).filter(({subject}) => allLevels || subject === series.subject);
  const results = await resultsOf(scope, allLevels ? lots.map(({id}) => id) : seriesId, {period, oldestFirst: true});
  const lotsById = new Map([...lots, series].map((lot) => [lot.id, lot]));
  results.forEach((result) => Object.assign(result.links, {series: lotsById.get(result.subject)}));
  const bySeries = groupBy(results, ({subject}) => subject);
  const judged = results.map((result) => result.values);
  const {targetMean, targetSd} = valuesOn(series, period.to ?? scope.today);
  const [{mean, sd} = {mean: targetMean, sd: targetSd}] = judged;
  const [seriesThen] = await recordsOn(scope, [series], earliest(period.to, series.values.endedOn, scope.today));
  return {
    series: seriesThen,
    period,
    results,
    hits: await scope.records.link(results.filter(({values}) => values.violations).reverse()),
    statistics: figuresFor(bySeries.get(seriesId) ?? []),
    traces:
      allLevels &&
      lots
        .filter(({id}) => bySeries.has(id))
        .map((lot) => ({series: lot, statistics: figuresFor(bySeries.get(lot.id))})),
    events: await chartEvents(scope, {series, lots, results, period}),
    target: allLevels || distinct(judged.map((one) => `${one.mean} ${one.sd}`)).length > 1 ? undefined : {mean, sd},
  };
}
