import {Banner} from '../controls/Banner';
import {stateOf} from '../records/Values';
import {useSteadyLabQuery} from '../store/LabQuery';
import {ruleName} from './Wording';

/** A result's named rule hits, each with the results behind it and its sentence. */
export function useRuleHits(result) {
  const isHit = Boolean(result?.values.violations);
  const hits = useSteadyLabQuery((lab) => (isHit ? lab.qc.explain(result) : []), [result?.id, result?.values]);
  return (isHit && hits) || [];
}

/** Why a saved or previewed result has its verdict. */
export const RuleHits = ({record}) =>
  useRuleHits(record).map(({rule, sentence}) => (
    <Banner key={rule} tone={stateOf(record).tone} title={ruleName(rule)} message={sentence} />
  ));
