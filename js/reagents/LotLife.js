import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {Steps} from '../controls/Steps';
import {formatDay} from '../locale/Formats';
import {isInactive} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {nextSteps, stageOf, STAGES} from './LotSteps';

function NextSteps({lot}) {
  const {t} = useTranslation();
  const go = useGo();
  const steps = nextSteps(lot);
  return (
    <ButtonRow>
      {steps.map((step) => (
        <Button
          key={step}
          kind={step === steps.at(-1) ? 'filled' : 'outlined'}
          danger={step === 'reject'}
          label={t(`reagents.steps.${step}`)}
          onPress={() => go.to('LotStep', {id: lot.id, step, isCompared: Boolean(lot.values.figures)})}
        />
      ))}
    </ButtonRow>
  );
}

/** How far a lot in stock has come, and what can happen to it next. */
export function LotLife({record: lot}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const {accepted, expired, useBy} = lot.values;
  return (
    !isInactive(lot) && (
      <Card>
        {expired ? (
          <Banner
            tone="problem"
            title={t('reagents.expired.title', {day: formatDay(useBy)})}
            message={!readOnly && t(`reagents.expired.${accepted}`)}
          />
        ) : (
          <Steps labels={STAGES.map((stage) => t(`reagents.stages.${stage}`))} reached={stageOf(lot)} />
        )}
        {!readOnly && <NextSteps lot={lot} />}
      </Card>
    )
  );
}
