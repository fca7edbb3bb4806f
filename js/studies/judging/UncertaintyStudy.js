import {groupBy, sum} from '../../utilities/Lists';
import {allowedAt, numberOf, percentOf} from '../Basics';
import {analyseUncertainty, sigmaOf} from '../Uncertainty';
import {against, allowedErrorOf, incomplete, remark, unlessInDoubt} from './Checks';

const FEWEST_RESULTS = 20;

function judgeLevel(name, rows, values) {
  const lots = rows.filter(({cv}) => cv).map(({n, mean, cv}) => ({n: Number(n), mean: Number(mean), cv: Number(cv)}));
  const n = sum(lots.map((lot) => lot.n));
  const unused = rows.filter(({cv}) => !cv).map(({lot, sd}) => remark(sd ? 'lotAtZero' : 'lotOfOne', {lot}));
  const fewResults = n < FEWEST_RESULTS && incomplete('fewControls', {count: n, least: FEWEST_RESULTS});
  if (n === 0) {
    return {name, checks: [fewResults, ...unused]};
  }
  const mean = sum(lots.map((lot) => lot.n * lot.mean)) / n;
  const {pooledCv, expandedPct} = analyseUncertainty({lots, calibratorPct: values.calibratorStdUPct});
  const totalErrorPct = percentOf(allowedAt(mean, allowedErrorOf(values)), mean);
  const allowedPct = numberOf(values.allowedPct);
  return {
    name,
    n,
    mean,
    pooledCv,
    expandedPct,
    expanded: Math.abs(mean * expandedPct) / 100,
    sigma: sigmaOf({allowedPct: totalErrorPct, biasPct: values.knownBiasPct, cv: pooledCv}),
    checks: [
      fewResults,
      ...unlessInDoubt(fewResults, [
        allowedPct !== undefined && against('uncertainty', expandedPct, allowedPct, {expandedPct, allowedPct}),
      ]),
      ...unused,
    ],
  };
}

export function judgeUncertainty(values) {
  const {controlLots = [], periodFrom, periodTo, calibratorStdUPct, knownBiasPct} = values;
  const parts = [...groupBy(controlLots, ({level}) => level)].map(([name, rows]) => judgeLevel(name, rows, values));
  const checks = [
    parts.length === 0 && incomplete(periodFrom && periodTo ? 'noControls' : 'noPeriod'),
    parts.length > 0 && !calibratorStdUPct && remark('noCalibrator'),
    parts.some(({sigma}) => sigma !== undefined) && !knownBiasPct && remark('noBias'),
  ];
  return [{checks}, ...parts];
}
