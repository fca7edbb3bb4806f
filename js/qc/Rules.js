import {acceptanceLimitsOf, keepsOriginalLimits, refuseAfterEnd} from '../records/history/AcceptanceLimits';
import {setValues} from '../records/writing/Assess';
import {onceEach} from '../utilities/Lists';
import {judgeAmongNeighbours} from './Neighbours';
import {rejudge} from './Rejudge';
import {RESULT} from './Results';
import {leavesRun, runsByTime} from './Runs';
import {zOf} from './Westgard';
import {verdictValues} from './Wording';

/** Puts results in their runs, and gives each its distance and its verdict among the others and the saved ones. */
async function judge(scope, results) {
  const complete = results.filter(({values, links}) => values.value && values.mean && links.series);
  const runs = await runsByTime(scope, complete);
  runs.forEach(({runId}, {values}) => (values.runId = runId));
  const verdicts = await judgeAmongNeighbours(scope, complete, runs);
  const distanceOf = onceEach((mean) => onceEach((sd) => onceEach((value) => ({z: zOf({value, mean, sd})}))));
  const valuesOf = onceEach(verdictValues);
  verdicts.forEach((verdict, result) => {
    const {value, mean, sd} = result.values;
    setValues(result, distanceOf(mean)(sd)(value));
    setValues(result, valuesOf(verdict));
  });
}

export const resultRules = {
  for: RESULT,
  check: refuseAfterEnd('series', 'qc.seriesEnded'),
  afterWrite: rejudge,
  judge,

  derive(scope, result, previous) {
    const target = acceptanceLimitsOf(result, 'series', scope.today);
    if (!target || !result.values.value) {
      return {z: null, violations: null, accepted: null, ruleHits: null};
    }
    const {mean, sd, rules} = keepsOriginalLimits(result, previous, 'series')
      ? result.values
      : {mean: target.targetMean, sd: target.targetSd, rules: target.rules};
    const runId = previous && leavesRun(result, previous) ? null : result.values.runId;
    return {mean, sd, rules, runId};
  },
};
