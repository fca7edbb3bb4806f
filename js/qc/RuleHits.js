import {Banner} from '../controls/Banner';
import {chipOf} from '../records/definitions/Describe';
import {useSteadyLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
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
    <Banner
      key={rule}
      tone={chipOf(record).tone}
      title={joinParts(chipOf(record).label, ruleName(rule))}
      message={sentence}
    />
  ));
