import {useTranslation} from 'react-i18next';
import {RecordStepScreen} from '../form/RecordStepScreen';
import {isInactive} from '../records/definitions/Values';
import {mapProps} from '../shell/Parts';
import {StandingBoard} from '../standing/ProblemCard';
import {LotLife} from './LotLife';
import {LOT_STEPS} from './LotSteps';

/** Route `LotStep`: `{id, step, isCompared}`. */
function LotStepScreen({route}) {
  const {id, step, isCompared} = route.params;
  const {t} = useTranslation();
  const titleOf = ({lot}) => t('reagents.stepTitle', {step: t(`reagents.steps.${step}`), lot});
  return (
    <RecordStepScreen
      id={id}
      step={LOT_STEPS[isCompared && step === 'accept' ? 'acceptCompared' : step]}
      titleOf={titleOf}
    />
  );
}

// The card below it tells of expiry, and of a lot that waits unopened to be accepted.
const LotStanding = mapProps(
  StandingBoard,
  ({record}) => !isInactive(record) && {record, omit: ['expired', !record.values.openedOn && 'notAccepted']},
);

export const reagentsScreens = {
  editors: {LotStep: LotStepScreen},
  parts: [
    {slot: 'record.top', for: 'reagent.lot', Part: LotStanding},
    {slot: 'record.top', for: 'reagent.lot', Part: LotLife},
  ],
  quickAdd: {'reagent.lot': 60},
  firstSteps: {'reagent.lot': 40},
};
