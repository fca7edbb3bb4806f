import {breakdownOf, datedIn} from '../indicators/figures/Figures';
import {MEASUREMENT} from '../indicators/Targets';
import {nameOf} from '../records/definitions/Describe';
import {isFinished, isSignedOff, wasEverSignedOff} from '../records/definitions/SignOff';
import {AVERAGE_MONTH} from '../schedules/Months';
import {addDays, addMonths, daysBetween} from '../utilities/Dates';
import {ascending, groupBy} from '../utilities/Lists';
import {REVIEW_TOPICS} from './Topics';

export const MANAGEMENT_REVIEW = 'management_review.review';

export const reviewPeriodOf = ({values: {periodFrom: from, periodTo: to}}) => (from && to ? {from, to} : undefined);

/** As many months, or else as many days, ending on the eve of the period. */
function periodBefore({from, to}) {
  const days = daysBetween(from, to) + 1;
  const months = Math.round(days / AVERAGE_MONTH);
  const isInMonths = addMonths(from, months) === addDays(to, 1);
  return {from: isInMonths ? addMonths(from, -months) : addDays(from, -days), to: addDays(from, -1)};
}

/** Each indicator's results in the period. */
async function readTrends({records}, period) {
  const results = await records.find({of: MEASUREMENT, ...datedIn('month', period)});
  results.sort((one, other) => ascending(one.values.month, other.values.month) || one.seq - other.seq);
  return [...groupBy(results, ({subject}) => subject).values()].map((own) => {
    const {indicator} = own.at(-1).links;
    return {
      id: indicator.id,
      name: nameOf(indicator),
      unit: indicator.values.symbol,
      results: own.map(({values: {month, value, target, met}}) => ({month, value, target, met})),
    };
  });
}

/** What the records say for a review: `{period, before, topics: [{key, figures: [{key, now, before}], bars, trends}]}`. */
async function readInputs(scope, review) {
  const period = reviewPeriodOf(review);
  const before = periodBefore(period);
  const topics = [];
  for (const [key, topic] of Object.entries(REVIEW_TOPICS)) {
    const figures = [];
    for (const [name, read] of Object.entries(topic.figures)) {
      figures.push({key: name, now: await read(scope, period, review), before: await read(scope, before, review)});
    }
    const [by, filter] = topic.bars ?? [];
    topics.push({
      key,
      figures,
      by,
      bars: by ? await breakdownOf(scope, {...filter, period}, by) : [],
      trends: topic.hasTrends ? await readTrends(scope, period) : [],
    });
  }
  return {period, before, topics};
}

/** A signed review has the inputs that it kept, if any. Any other has those of now, once it has a period. */
export async function reviewInputsOf(scope, review) {
  return isSignedOff(review) ? review.values.inputs : reviewPeriodOf(review) && readInputs(scope, review);
}

export const managementReviewRules = {
  for: MANAGEMENT_REVIEW,

  // A form asks on each key, and only a write has anything to keep.
  async derive(scope, record, previous) {
    if (!isFinished(record)) {
      return {inputs: null};
    }
    const isSigning = scope.add && !(previous && isFinished(previous));
    return isSigning ? {inputs: reviewPeriodOf(record) && (await readInputs(scope, record))} : {};
  },

  // Until it has been signed, its comments are a draft.
  stepKeys: (before) =>
    !wasEverSignedOff(before) && [...Object.keys(REVIEW_TOPICS), 'occurredAt', 'attendees', 'periodFrom', 'periodTo'],
};
