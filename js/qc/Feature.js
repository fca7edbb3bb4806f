import {isBlank} from '../records/definitions/Values';
import {pauseTimeOutOfUse} from '../schedules/Resuming';
import {qcRuns} from './Planner';
import {seriesRules} from './Relabelling';
import {RESULT} from './Results';
import {reviewRules} from './Review';
import {resultRules} from './Rules';
import {createQc} from './Service';

export const qcFeature = {
  rules: [seriesRules, resultRules, reviewRules, {for: 'qc_series', afterWrite: pauseTimeOutOfUse(RESULT)}],
  planners: {qcRuns},
  deadlines: [
    {
      for: RESULT,
      key: 'action',
      title: 'Explain rejected QC',
      state: 'rejected',
      morningRank: 4,
      dateOf: ({values, day}) => (values.accepted === false && isBlank(values.action) ? day : undefined),
    },
  ],
  services: {qc: createQc},
};
