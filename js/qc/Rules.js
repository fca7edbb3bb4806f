import {acceptanceLimitsOf, keepsOriginalLimits, refuseAfterEnd} from '../records/history/AcceptanceLimits';
import {judgeAmongNeighbours} from './Neighbours';
import {rejudge} from './Rejudge';
import {RESULT} from './Results';
import {leavesRun, runByTime} from './Runs';
import {isBeyond2Sd, zOf} from './Westgard';
import {ruleNames} from './Wording';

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
      ...(previous && leavesRun(result, previous) && {runId: null}),
    };
    if (!values.runId && isBeyond2Sd(values)) {
      values.runId = await runByTime(scope, {...result, values});
    }
    const [{violations, accepted}] = await judgeAmongNeighbours(scope, [{...result, values}]);
    return {...values, z: zOf(values), violations, accepted, ruleHits: ruleNames({violations, accepted})};
  },
};
