import Big from 'big.js';
import {addDays, earliest, HOUR_MS, MINUTE_MS} from '../../utilities/Dates';
import {openSideOf} from '../../utilities/Numbers';

// A term is a function of the record. It gives undefined when it has no answer, and so does any term built on it.
const from = (terms, combine) => (record) => {
  const inputs = terms.map((term) => term(record));
  return inputs.includes(undefined) ? undefined : combine(...inputs);
};

const field = (key) => (record) => record.values[key];
const number = (key) => from([field(key)], (value) => (openSideOf(value) ? undefined : Big(value)));
const occurredAt = (record) => record.occurredAt;
const occurredOn = (record) => record.day;

const exact = (term) => from([term], (value) => value.toFixed());
const rounded = (term, places) => exact(from([term], (value) => value.round(places)));
const either = (term, fallback) => (record) => term(record) ?? fallback(record);
const lookUp = (key, table) => from([field(key)], (option) => table[option]);

const difference = (left, right) => from([left, right], (a, b) => a.minus(b));
const product = (left, right) => from([left, right], (a, b) => a.times(b));
const percent = (part, whole) => from([part, whole], (a, b) => (b.eq(0) ? undefined : a.times(100).div(b)));
const within = (term, limit) => from([term, limit], (value, most) => value.abs().lte(most));

const daysAfter = (start, key) => from([start, field(key)], (day, days) => addDays(day, Number(days)));
const elapsed = (start, end, unitMs) =>
  from([start, end], (startedAt, endedAt) => {
    const ms = new Date(endedAt) - new Date(startedAt);
    return ms >= 0 ? Big(ms).div(unitMs) : undefined;
  });
const wholeMinutes = (start, end) => rounded(elapsed(start, end, MINUTE_MS), 0);

const turnaround = elapsed(field('receivedAt'), field('reportedAt'), MINUTE_MS);
const checkError = difference(number('measured'), number('reference'));
const standardUncertainty = either(
  from([number('imprecisionPct'), number('calibratorStdUPct')], (a, b) => a.pow(2).plus(b.pow(2)).sqrt()),
  number('imprecisionPct'),
);
const expandedUncertainty = product(standardUncertainty, () => Big(2));
const meanDifference = difference(number('meanCompared'), number('meanReference'));
const bias = difference(number('result'), number('target'));
const relativeBias = percent(
  bias,
  from([number('target')], (target) => target.abs()),
);
const endOfOpenLife = daysAfter(field('openedOn'), 'openLifeDays');
const reportsOnTime = difference(number('nReports'), number('nLate'));

const indicatorByUnit = {
  percent: percent(number('numerator'), number('denominator')),
  minutes: number('numerator'),
  count: number('numerator'),
};

// Unrounded, for comparing with the target.
export const indicatorResult = (record) => indicatorByUnit[record.links.indicator?.values.unit]?.(record);

function nonconformityStatus({values}) {
  if (values.closedOn) {
    return 'closed';
  }
  return values.actionDoneOn && values.effective !== 'no' && !values.furtherActionDue ? 'awaiting_check' : 'open';
}

export const formulas = {
  transitMinutes: wholeMinutes(field('dispatchedAt'), occurredAt),
  minutesToNotify: wholeMinutes(occurredAt, field('notifiedAt')),
  preExaminationMinutes: wholeMinutes(field('collectedAt'), field('receivedAt')),
  turnaroundMinutes: rounded(turnaround, 0),
  withinTarget: within(turnaround, number('targetMin')),
  downtimeMinutes: wholeMinutes(occurredAt, field('endedAt')),
  downtimeHours: rounded(elapsed(occurredAt, field('resolvedAt'), HOUR_MS), 1),

  expandedUncertainty: rounded(expandedUncertainty, 2),
  uncertaintyBasis: either(
    from([field('imprecisionPct'), field('calibratorStdUPct')], () => 'imprecision_and_calibrator'),
    from([field('imprecisionPct')], () => 'imprecision_only'),
  ),
  outsidePercent: rounded(percent(number('nOutside'), number('nTested')), 1),
  scorePercent: rounded(percent(number('nAcceptable'), number('nResults')), 1),
  differencePercent: rounded(percent(meanDifference, number('meanReference')), 2),
  onTimePercent: rounded(percent(reportsOnTime, number('nReports')), 2),
  bias: exact(bias),
  biasPercent: rounded(relativeBias, 2),
  sdIndex: rounded(
    from([bias, number('sd')], (amount, sd) => amount.div(sd)),
    2,
  ),
  biasWithinAllowed: within(relativeBias, number('allowedPct')),
  checkError: exact(checkError),
  withinTolerance: within(checkError, number('tolerance')),
  riskScore: exact(product(number('likelihood'), number('severity'))),
  residualRiskScore: exact(product(number('residualLikelihood'), number('residualSeverity'))),
  // Three places, since rates such as misidentification run to a few in 100,000.
  indicatorValue: rounded(indicatorResult, 3),

  disposalDate: daysAfter(occurredOn, 'keepDays'),
  useByDate: (record) => earliest(record.values.expiry, endOfOpenLife(record)),

  indicatorSymbol: lookUp('unit', {percent: '%', minutes: 'min'}),
  parameterUnit: lookUp('parameter', {temperature: '°C', humidity: '%'}),
  nonconformityStatus,
};
