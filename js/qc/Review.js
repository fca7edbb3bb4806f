import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/definitions/Describe';
import {LIST} from '../store/Sql';
import {instantBoundsOf, monthOf} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {RESULT} from './Results';
import {sortSeries} from './Series';
import {findLinkedSeries} from './SeriesQueries';
import {statisticsOf} from './Statistics';
import {figuresOf} from './Wording';

/** A Map from each of these series that has results in the period to `{accepted: values, rejected: count}`. */
export async function selectOutcomes({sql}, seriesIds, {from, to}) {
  const rows = await sql(
    `SELECT subject,
      json_group_array(data ->> 'value') FILTER (WHERE state != 'rejected') AS accepted,
      count(*) FILTER (WHERE state = 'rejected') AS rejected
    FROM record INDEXED BY record_by_subject
    WHERE type = ? AND deleted_at IS NULL AND subject IS NOT NULL AND subject IN ${LIST}
      AND occurred_at BETWEEN ? AND ? AND day BETWEEN ? AND ?
    GROUP BY subject`,
    [RESULT, JSON.stringify(seriesIds), ...instantBoundsOf({from, to}), from, to],
  );
  return new Map(rows.map(({subject, accepted, rejected}) => [subject, {accepted: JSON.parse(accepted), rejected}]));
}

function lineOf(name, {accepted, rejected}) {
  const figures = figuresOf(statisticsOf(accepted))
    .filter(({value}) => value !== undefined)
    .map(({label, value}) => `${label} ${value}`);
  return t('qc.review.line', {name, figures: figures.join(', '), rejected});
}

async function summarise(scope, {month, device}) {
  const series = sortSeries(await findLinkedSeries(scope, {linkedTo: device}));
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
