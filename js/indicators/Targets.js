import {indicatorResult} from '../records/definitions/Formulas';
import {valuesOn} from '../records/history/EffectiveDated';
import {monthOf} from '../utilities/Dates';

export const DEFINITION = 'indicator.definition';
export const MEASUREMENT = 'indicator.measurement';

function targetFor({values, links}, previous) {
  if (previous && ['indicator', 'month'].every((key) => previous.values[key] === values[key])) {
    return previous.values;
  }
  return links.indicator?.type === DEFINITION && values.month
    ? valuesOn(links.indicator, monthOf(values.month).to)
    : {};
}

/** A result is judged, unrounded, by the target in force at the end of its month, and keeps that target. */
export function judgeMeasurement(scope, record, previous) {
  const {target, direction} = targetFor(record, previous);
  const result = target && indicatorResult(record);
  return {target, direction, met: result && (direction === 'at_most' ? result.lte(target) : result.gte(target))};
}

export function checkMeasurement(scope, {values, links}) {
  const unit = links.indicator?.values.unit;
  if (unit && unit !== 'minutes' && values.numerator?.includes('.')) {
    return {numerator: {key: 'problems.notWhole'}};
  }
  const isOverAll = unit === 'percent' && Number(values.numerator) > Number(values.denominator);
  return isOverAll ? {numerator: {key: 'indicators.problems.moreThanTotal'}} : {};
}

export async function checkDefinition({records}, {id, values}, previous) {
  if (previous && previous.values.unit !== values.unit && (await records.latest({of: MEASUREMENT, subject: id}))) {
    return {unit: {key: 'indicators.problems.unitInUse'}};
  }
  const isTimed = values.takenFrom?.endsWith('_downtime');
  if (values.takenFrom && values.unit && isTimed !== (values.unit === 'minutes')) {
    return {takenFrom: {key: isTimed ? 'figures.needsMinutes' : 'figures.needsCases'}};
  }
  return values.unit === 'percent' && Number(values.target) > 100 ? {target: {key: 'indicators.problems.over100'}} : {};
}
