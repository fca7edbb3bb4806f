import {analyseAgreement} from '../Agreement';
import {isAtMost, numberOf} from '../Basics';
import {incomplete, met, notMet, usableRows} from './Checks';

const FEWEST_OF_EACH = 5;

/** Each count, with the reference's and the candidate's result. */
export const COUNTS = {
  bothPositive: ['positive', 'positive'],
  onlyReference: ['positive', 'negative'],
  onlyCandidate: ['negative', 'positive'],
  bothNegative: ['negative', 'negative'],
};

const countsBy = (count) => Object.fromEntries(Object.entries(COUNTS).map(([key, pair]) => [key, count(key, pair)]));

function sideChecks(side, n, agreementPct, leastPct) {
  const figures = {agreementPct, leastPct};
  if (n < FEWEST_OF_EACH) {
    return incomplete(`${side}Few`, {count: n, least: FEWEST_OF_EACH});
  }
  return (
    leastPct !== undefined &&
    (isAtMost(leastPct, agreementPct) ? met(`${side}Enough`, figures) : notMet(`${side}Short`, figures))
  );
}

function judgeCounts(counts, values, checks = []) {
  const figures = analyseAgreement(counts);
  const leastPct = numberOf(values.leastAgreementPct);
  return {
    ...counts,
    ...figures,
    checks: [
      sideChecks('positive', counts.bothPositive + counts.onlyReference, figures.positivePct, leastPct),
      sideChecks('negative', counts.bothNegative + counts.onlyCandidate, figures.negativePct, leastPct),
      ...checks,
    ],
  };
}

export function judgeAgreement(values) {
  const typed = countsBy((key) => numberOf(values[key]));
  if (Object.values(typed).some((count) => count !== undefined)) {
    return [
      Object.values(typed).includes(undefined) ? {checks: [incomplete('countMissing')]} : judgeCounts(typed, values),
    ];
  }
  const {rows, checks} = usableRows(values.calls, []);
  const counts = countsBy(
    (key, pair) => rows.filter((row) => row.reference === pair[0] && row.candidate === pair[1]).length,
  );
  return [rows.length > 0 ? judgeCounts(counts, values, checks) : {checks}];
}
