import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {RecordStepScreen} from '../form/RecordStepScreen';
import {useGo} from '../shell/Go';

const STEPS = {
  submit: {keys: ['submittedOn', 'testedBy'], valuesOn: (today) => ({submittedOn: today})},
  report: {
    keys: ['results', 'nResults', 'nAcceptable', 'outcome', 'action', 'patientImpact'],
    valuesOn: () => ({outcome: null}),
  },
};

export function NextEqaStep({record: {id, values}}) {
  const {t} = useTranslation();
  const go = useGo();
  const step = values.submittedOn ? 'report' : 'submit';
  return (
    values.outcome === 'pending' && (
      <Button label={t(`indicators.eqa.steps.${step}.button`)} onPress={() => go.to('EqaStep', {id, step})} />
    )
  );
}

/** Route `EqaStep`: `{id, step}`. */
export function EqaStepScreen({route}) {
  const {id, step} = route.params;
  const {t} = useTranslation();
  const titleOf = ({analyte}) => t(`indicators.eqa.steps.${step}.title`, {analyte});
  return <RecordStepScreen id={id} step={STEPS[step]} titleOf={titleOf} />;
}
