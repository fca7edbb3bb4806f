import {byName, groupBy} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {allowedAt, isAtMost, numberOf} from '../Basics';
import {analyseBias, analysePrecision} from '../Precision';
import {against, incomplete, met, remark, unlessInDoubt, usableRows} from './Checks';

const FEWEST_RUNS = 5;
const FEWEST_DEGREES = 9;

/** With one material, the results need not name it. */
export const levelKeyAmong =
  (materials) =>
  ({level}) =>
    sameNameKey(level ?? (materials?.length === 1 ? materials[0].level : ''));

export const runKeyOf = ({run = ''}) => sameNameKey(run);

function designCheck({n, runCount, repeatabilitySd}) {
  if (repeatabilitySd === undefined) {
    return incomplete(n > 1 ? 'noReplicates' : 'fewReplicates', {count: n});
  }
  if (runCount > 1 && runCount < FEWEST_RUNS) {
    return incomplete('fewRuns', {count: runCount, least: FEWEST_RUNS});
  }
  return n - runCount < FEWEST_DEGREES && incomplete('fewReplicates', {count: n});
}

function withinLabCheck({withinLabCv: cv, withinLabLimitCv: limitCv}, claimCv, repeatabilityClaim) {
  if (cv === undefined) {
    return incomplete('oneRun');
  }
  if (repeatabilityClaim) {
    return against('withinLab', cv, limitCv, {cv, limitCv, claimCv});
  }
  return isAtMost(cv, claimCv) ? met('underClaim', {cv, claimCv}) : incomplete('claimNeeded', {cv, claimCv});
}

function claimChecks(figures, material) {
  const {mean, repeatabilityCv: cv, repeatabilityLimitCv: limitCv} = figures;
  const [claimCv, withinLabClaim] = [material.claimedRepeatabilityCv, material.claimedWithinLabCv].map(numberOf);
  if (cv === undefined) {
    return [mean === 0 && (claimCv || withinLabClaim ? incomplete : remark)('zeroMean')];
  }
  return [
    claimCv && against('repeatability', cv, limitCv, {cv, limitCv, claimCv}),
    withinLabClaim < claimCv
      ? incomplete('claimsReversed')
      : withinLabClaim && withinLabCheck(figures, withinLabClaim, claimCv),
  ];
}

function biasCheck({bias, isSignificant}, allowed) {
  const figures = {bias, allowed};
  if (isSignificant === false) {
    const isOver = allowed !== undefined && !isAtMost(Math.abs(bias), allowed);
    return isOver ? incomplete('biasUnsure', figures) : met('biasByChance', figures);
  }
  if (allowed === undefined) {
    return incomplete(isSignificant ? 'biasUnjudged' : 'biasUntested', figures);
  }
  return against(isSignificant ? 'significantBias' : 'bias', bias, allowed, figures);
}

function judgeLevel(rows, material, levels, values) {
  const {target, targetUncertainty: uncertainty} = material;
  const runs = [...groupBy(rows, runKeyOf).values()].map((run) => run.map(({result}) => result));
  const figures = analysePrecision({...material, runs, levels});
  const bias = target && analyseBias(figures, {target, uncertainty, levels});
  const allowed = allowedAt(target, {percent: values.allowedBiasPct, amount: values.allowedBiasAmount});
  const judged = [...claimChecks(figures, material), bias && biasCheck(bias, allowed)];
  const tooFew = designCheck(figures);
  const unplaced = runs.length > 1 && rows.find(({run}) => !run);
  return {
    name: material.level ?? rows[0].level,
    ...figures,
    ...bias,
    checks: [
      unplaced && incomplete('noRun', {row: unplaced.number}),
      tooFew,
      ...unlessInDoubt(tooFew || unplaced, judged),
      (figures.withinLabSd ?? figures.repeatabilitySd) === 0 && remark('allEqual'),
      runs.some((run) => run.length !== runs[0].length) && remark('unequalRuns'),
    ],
  };
}

export function judgePrecision(values) {
  const {materials = []} = values;
  const {rows, checks} = usableRows(values.replicates, ['result']);
  const levelKeyOf = levelKeyAmong(materials);
  const levels = groupBy(rows, levelKeyOf);
  const waiting = materials.filter((material) => !levels.has(levelKeyOf(material)));
  const parts = [...levels].map(([key, own]) => {
    const material = materials.find((one) => levelKeyOf(one) === key);
    const part = judgeLevel(own, material ?? {}, levels.size + waiting.length, values);
    return material || materials.length === 0 ? part : {...part, checks: [incomplete('noClaims'), ...part.checks]};
  });
  return [
    {checks},
    ...parts.sort((one, other) => one.mean - other.mean || byName(one.name, other.name)),
    ...(rows.length > 0 ? waiting : []).map(({level}) => ({name: level, checks: [incomplete('noResults')]})),
  ];
}
