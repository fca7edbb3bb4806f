import {around, finite, percentOf, Z_95} from './Basics';

/** Wilson's 95% score interval, in percent. */
function intervalOf(agreed, n) {
  const scale = 100 / (n + Z_95 ** 2);
  const reach = Z_95 * Math.sqrt((agreed * (n - agreed)) / n + Z_95 ** 2 / 4);
  return around(scale * (agreed + Z_95 ** 2 / 2), scale * reach)?.map((end) => Math.min(100, Math.max(0, end)));
}

/** Agreement with the reference method, and Cohen's kappa, from the four counts. */
export function analyseAgreement({bothPositive, onlyReference, onlyCandidate, bothNegative}) {
  const [positives, negatives] = [bothPositive + onlyReference, bothNegative + onlyCandidate];
  const [n, agreed] = [positives + negatives, bothPositive + bothNegative];
  const byChance = positives * (bothPositive + onlyCandidate) + negatives * (bothNegative + onlyReference);
  return {
    positivePct: percentOf(bothPositive, positives),
    positivePctInterval: intervalOf(bothPositive, positives),
    negativePct: percentOf(bothNegative, negatives),
    negativePctInterval: intervalOf(bothNegative, negatives),
    overallPct: percentOf(agreed, n),
    overallPctInterval: intervalOf(agreed, n),
    kappa: finite((n * agreed - byChance) / (n ** 2 - byChance)),
  };
}
