import {Banner} from '../controls/Banner';
import {useFeedback} from '../controls/Feedback';
import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {chipOf, textOf} from '../records/definitions/Describe';
import {inTimeOrder} from '../records/reading/Order';
import {useLab} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {ruleName} from './Wording';

const isHit = (result) => Boolean(result?.values.violations);

// Inputs are compared as JSON, which a result's links are kept out of.
const inputsOf = (result) => [{result, toJSON: () => [result?.id, result?.values]}];

const readHits = async (lab, {result}) => ({rules: result.values.violations, hits: await lab.qc.explain(result)});

/** A result's named rule hits, each with the results behind it and its sentence. */
export function useRuleHits(result) {
  const {rules, hits} = useSteadyLabQuery(readHits, inputsOf(result), !isHit(result)) ?? {};
  return isHit(result) && String(rules) === String(result.values.violations) ? hits : [];
}

/** Why a saved or previewed result has its verdict, leaving out the hits that have fewer than `least` results. */
export const RuleHits = ({record, least = 1}) =>
  useRuleHits(record)
    .filter(({results}) => results.length >= least)
    .map(({rule, sentence}) => (
      <Banner
        key={rule}
        tone={chipOf(record).tone}
        title={joinParts(chipOf(record).label, ruleName(rule))}
        message={sentence}
      />
    ));

RuleHits.readAhead = ({read}, {record}) => isHit(record) && read(readHits, inputsOf(record));

/** Asks about the rejection that counts against a result which is being entered. */
export function EarlierRejection({record}) {
  const lab = useLab();
  const {ask, attempt} = useFeedback();
  const failure = useRuleHits(record)
    .flatMap(({results}) => results.slice(0, -1))
    .filter(({values}) => !record.id && values.series === record.values.series && values.accepted === false)
    .sort(inTimeOrder)
    .at(-1);

  async function markCorrected() {
    const action = failure.values.action ?? (await ask({title: t('qc.nextStep.note'), label: t('keypad.whatWasDone')}));
    return action && lab.records.update(failure.id, {action, problemCorrected: true});
  }

  return (
    failure && (
      <Banner
        tone="todo"
        title={t('qc.earlier.question')}
        message={t('qc.earlier.counts', {
          value: textOf({...failure, links: record.links}, 'value'),
          time: formatInstant(failure.occurredAt),
        })}
        action={{label: t('qc.earlier.corrected'), onPress: () => attempt(markCorrected)}}
      />
    )
  );
}
