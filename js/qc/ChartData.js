import {recordsOn} from '../records/history/AsItWas';
import {valuesOn} from '../records/history/EffectiveDated';
import {earliest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {resultsOf} from './Results';
import {statisticsOf} from './Statistics';

/**
 * What a series' chart shows for a period: `{series, period, results, hits, statistics, target}`. Results are oldest
 * first and hits newest first. `target` is `{mean, sd}`, or undefined when the results were judged by more than one.
 */
export async function qcChartData(scope, seriesId, period) {
  const series = await scope.records.get(seriesId);
  if (!series) {
    return undefined;
  }
  const results = await resultsOf(scope, seriesId, {period, oldestFirst: true});
  const judged = results.map((result) => result.values);
  const {targetMean, targetSd} = valuesOn(series, period.to ?? scope.today);
  const [{mean, sd} = {mean: targetMean, sd: targetSd}] = judged;
  const [seriesThen] = await recordsOn(scope, [series], earliest(period.to, series.values.endedOn, scope.today));
  return {
    series: seriesThen,
    period,
    results,
    hits: await scope.records.link(results.filter(({values}) => values.violations).reverse()),
    statistics: statisticsOf(judged.filter(({accepted}) => accepted).map(({value}) => value)),
    target: distinct(judged.map((one) => `${one.mean} ${one.sd}`)).length > 1 ? undefined : {mean, sd},
  };
}
