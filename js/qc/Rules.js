import {acceptanceLimitsOf, keepsOriginalLimits, refuseAfterEnd} from '../records/history/AcceptanceLimits';
import {judgeAmongNeighbours} from './Neighbours';
import {rejudge} from './Rejudge';
import {RESULT} from './Results';
import {assayOf} from './Series';
import {zOf} from './Westgard';
import {ruleNames} from './Wording';

const hasChangedAssay = (result, previous) =>
  previous && assayOf(previous.links.series) !== assayOf(result.links.series);

export const resultRules = {
  for: RESULT,
  check: refuseAfterEnd('series', 'qc.seriesEnded'),
  afterWrite: rejudge,

  async derive(scope, result, previous) {
    const target = acceptanceLimitsOf(result, 'series', scope.today);
    if (!target || !result.values.value) {
      return {z: null, violations: null, accepted: null, ruleHits: null};
    }
    const values = {
      ...result.values,
      ...(!keepsOriginalLimits(result, previous, 'series') && {
        mean: target.targetMean,
        sd: target.targetSd,
        rules: target.rules,
      }),
      ...(hasChangedAssay(result, previous) && {runId: null}),
    };
    const [{violations, accepted}] = await judgeAmongNeighbours(scope, [{...result, values}]);
    return {...values, z: zOf(values), violations, accepted, ruleHits: ruleNames({violations, accepted})};
  },
};
