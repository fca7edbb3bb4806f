import {managementReviewRules, reviewInputsOf} from './Inputs';

/** A review that has only its agenda so far meets no cycle. */
async function lastInCycle({records}, filter) {
  const reviews = await records.find(filter);
  const done = reviews.find(({values}) => values.decisions);
  return {record: done ?? reviews[0], done};
}

export const managementReviewFeature = {
  rules: [managementReviewRules, {for: 'management_review.review', lastInCycle}],
  services: {managementReview: (lab) => ({inputs: (review) => lab.read((scope) => reviewInputsOf(scope, review))})},
};
