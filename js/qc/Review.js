import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/Describe';
import {monthOf} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {selectOutcomes} from './ResultQueries';
import {sortSeries} from './Series';
import {statisticsOf} from './Statistics';
import {figuresOf} from './Wording';

function lineOf(name, {accepted, rejected}) {
  const figures = figuresOf(statisticsOf(accepted))
    .filter(({value}) => value !== undefined)
    .map(({label, value}) => `${label} ${value}`);
  return t('qc.review.line', {name, figures: figures.join(', '), rejected});
}

async function summarise(scope, {month, device}) {
  const series = sortSeries(await scope.records.find({of: 'qc_series', linkedTo: device}));
  const ids = series.map(({id}) => id);
  const outcomes = await selectOutcomes(scope, ids, monthOf(month));
  const lines = series
    .filter(({id}) => outcomes.has(id))
    .map((one) => lineOf(joinParts(nameOf(one), !device && textOf(one, 'device')), outcomes.get(one.id)));
  return lines.join('\n\n') || t('qc.review.none');
}

/** A review keeps the figures that were signed for, unless its month or instrument is corrected. */
export const reviewRules = {
  for: 'iqc.review',

  async derive(scope, {values}, previous) {
    if (!previous || ['month', 'device'].some((key) => previous.values[key] !== values[key])) {
      return {summary: values.month && (await summarise(scope, values))};
    }
  },
};
