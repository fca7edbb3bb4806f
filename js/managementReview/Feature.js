import {managementReviewRules, reviewInputsOf} from './Inputs';

export const managementReviewFeature = {
  rules: [managementReviewRules],
  services: {managementReview: (lab) => ({inputs: (review) => lab.read((scope) => reviewInputsOf(scope, review))})},
};
