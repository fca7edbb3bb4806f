import Big from 'big.js';
import {trendSpec} from '../indicators/ChartSpecs';
import {MEASUREMENT} from '../indicators/Targets';
import {formatCount} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {addMonths, monthOf, startOfMonth} from '../utilities/Dates';
import {MANAGEMENT_REVIEW} from './Inputs';

const CHART_HEIGHT = 150;

export const topicTitleOf = (key) => translateDefinition(typeOf(MANAGEMENT_REVIEW).fieldsByKey[key].label);

export const isNil = ({value, total}) => !value && !total;

/** "12", or "9 of 12 (75%)" */
export function reviewFigureText({value, total}) {
  if (total === undefined) {
    return formatCount(value);
  }
  // Rounding never makes all of it, or none, out of less.
  const percent = total > 0 && Big(value).times(100).div(total);
  const rounded =
    percent && (percent.lt(1) ? percent.prec(2) : percent.round(1, percent.gt(99.9) ? Big.roundDown : undefined));
  return percent
    ? t('managementReview.share', {value: formatCount(value), total: formatCount(total), percent: rounded.toFixed()})
    : '–';
}

/** The chart of an indicator's results as a review kept them. */
export function keptTrendSpec({results}, {from, to}) {
  const trend = [];
  for (let month = startOfMonth(from); month <= to; month = addMonths(month, 1)) {
    const values = results.find((result) => result.month === month);
    if (values || (month >= from && monthOf(month).to <= to)) {
      trend.push({month, result: values && {type: MEASUREMENT, values, links: {}}});
    }
  }
  return {...trendSpec({values: results.at(-1)}, trend), height: CHART_HEIGHT};
}
