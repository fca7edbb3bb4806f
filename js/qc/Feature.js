import {isBlank} from '../records/definitions/Values';
import {pauseTimeOutOfUse} from '../schedules/Resuming';
import {qcRuns, qualitativeRuns} from './Planners';
import {seriesRules} from './Relabelling';
import {RESULT} from './Results';
import {reviewRules} from './Review';
import {resultRules} from './Rules';
import {createQc} from './Service';
import {controlRules} from './standing/Controls';

export const qcFeature = {
  rules: [
    controlRules,
    seriesRules,
    resultRules,
    reviewRules,
    {for: 'qc_series', afterWrite: pauseTimeOutOfUse(RESULT)},
  ],
  planners: {qcRuns, qualitativeRuns},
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
