import {sum} from '../utilities/Lists';
import {
  around,
  chiSquareQuantile,
  differenceOf,
  isAtMost,
  meanOf,
  numberOf,
  percentOf,
  squaresOf,
  tQuantile,
} from './Basics';

const limitOf = (claim, df, levels) => claim * Math.sqrt(chiSquareQuantile(1 - 0.05 / levels, df) / df);

/** Satterthwaite's degrees of freedom, for a method whose two CVs stand in the claimed ratio. */
function withinLabDf(ratio, {n, runCount, runSize}) {
  const between = (1 + runSize * (ratio ** 2 - 1)) / runSize;
  const within = (runSize - 1) / runSize;
  return Math.round((between + within) ** 2 / (between ** 2 / (runCount - 1) + within ** 2 / (n - runCount)));
}

/**
 * One material's imprecision, by one-way analysis of variance. `runs` holds lists of decimal strings, CVs are in
 * percent, and `levels` is the number of materials in the study. One run gives repeatability alone.
 */
export function analysePrecision({runs, claimedRepeatabilityCv, claimedWithinLabCv, levels = 1}) {
  const filled = runs.filter((run) => run.length > 0).map((run) => run.map(Number));
  const all = filled.flat();
  const [n, runCount, mean] = [all.length, filled.length, meanOf(all)];
  if (n === runCount) {
    return {n, runCount, mean};
  }

  const [repeatabilityClaim, withinLabClaim] = [claimedRepeatabilityCv, claimedWithinLabCv].map(numberOf);
  const within = sum(filled.map(squaresOf)) / (n - runCount);
  const repeatability = {
    n,
    runCount,
    mean,
    repeatabilitySd: Math.sqrt(within),
    repeatabilityCv: percentOf(Math.sqrt(within), mean),
    repeatabilityLimitCv: repeatabilityClaim && limitOf(repeatabilityClaim, n - runCount, levels),
  };
  if (runCount === 1) {
    return repeatability;
  }

  const between = sum(filled.map((run) => run.length * (meanOf(run) - mean) ** 2)) / (runCount - 1);
  const runSize = (n - sum(filled.map((run) => run.length ** 2)) / n) / (runCount - 1);
  const withinLabSd = Math.sqrt(within + Math.max(0, (between - within) / runSize));
  const ratio = withinLabClaim / repeatabilityClaim;
  return {
    ...repeatability,
    withinLabSd,
    withinLabCv: percentOf(withinLabSd, mean),
    withinLabLimitCv:
      ratio >= 1 && ratio < Infinity
        ? limitOf(withinLabClaim, withinLabDf(ratio, {n, runCount, runSize}), levels)
        : undefined,
  };
}

/** The bias of what `analysePrecision` gave. Whether it is significant can be told only from several runs. */
export function analyseBias({n, runCount, mean, repeatabilitySd, withinLabSd}, {target, uncertainty = 0, levels = 1}) {
  const bias = differenceOf(mean, target);
  const figures = {bias, biasPct: percentOf(bias, target)};
  if (withinLabSd === undefined) {
    return figures;
  }
  const error = Math.sqrt((withinLabSd ** 2 - (1 - runCount / n) * repeatabilitySd ** 2) / runCount);
  const combined = Math.hypot(error, uncertainty);
  const df = error > 0 ? (runCount - 1) * (combined / error) ** 4 : Infinity;
  const reach = tQuantile(1 - 0.025 / levels, df) * combined;
  return {...figures, targetSpan: around(Number(target), reach), isSignificant: !isAtMost(Math.abs(bias), reach)};
}
