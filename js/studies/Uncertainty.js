import {sum} from '../utilities/Lists';
import {finite} from './Basics';

// Everything here is in percent.

/** Pools the `[{n, cv}]` of each control lot over its degrees of freedom, so that a change of lot adds no spread. */
export function analyseUncertainty({lots, calibratorPct = 0}) {
  const df = sum(lots.map(({n}) => n - 1));
  const pooledCv = finite(Math.sqrt(sum(lots.map(({n, cv}) => (n - 1) * cv ** 2)) / df));
  return {pooledCv, expandedPct: finite(2 * Math.hypot(pooledCv, calibratorPct))};
}

export const sigmaOf = ({allowedPct, biasPct = 0, cv}) => finite((allowedPct - Math.abs(biasPct)) / cv);
