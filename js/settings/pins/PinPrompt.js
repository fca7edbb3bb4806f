import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {OptionField} from '../../controls/OptionField';
import {errorText} from '../../locale/Locale';
import {formatWait, useCountdown} from './Countdown';
import {ForgottenPin} from './ForgottenPin';
import {PinSheet} from './PinSheet';

function PinPrompt({lab, operators, why, offer, onAnswer}) {
  const {t} = useTranslation();
  const [attempt, setAttempt] = useState({
    owner: operators.find(({id}) => id === lab.store.getState().operator.id) ?? operators[0],
  });
  const [hasForgotten, setForgotten] = useState(false);
  const {owner, error} = attempt;
  const wait = useCountdown(() => lab.pins.waitOf(owner.id), attempt);
  const hasChoice = operators.length > 1;

  if (hasForgotten) {
    return <ForgottenPin lab={lab} owner={owner} onCleared={onAnswer} onClose={() => setForgotten(false)} />;
  }
  return (
    <PinSheet
      title={t(hasChoice ? 'pins.prompt.anyTitle' : 'pins.prompt.title', owner)}
      message={t(`pins.prompt.${why}`)}
      problem={wait > 0 ? t('pins.prompt.wait', {time: formatWait(wait)}) : error && errorText(error)}
      label={t('pins.confirm')}
      disabled={wait > 0}
      otherButton={
        why !== 'witness' && <Button kind="outlined" label={t('pins.forgot.open')} onPress={() => setForgotten(true)} />
      }
      onEnter={(pin) => offer(owner.id, pin).then(onAnswer, (refusal) => setAttempt({owner, error: refusal}))}
      onClose={onAnswer}>
      {hasChoice && (
        <OptionField
          label={t('pins.prompt.whose')}
          options={operators.map(({id, name}) => ({value: id, label: name}))}
          value={owner.id}
          onChange={(chosen) => setAttempt({owner: operators.find(({id}) => id === chosen)})}
        />
      )}
    </PinSheet>
  );
}

/** Whenever the lab needs a PIN, asks for it over whichever screen is open. */
export function usePinPrompts(lab) {
  const {open} = useFeedback();
  useEffect(() => lab.pins.askWith((question) => open(PinPrompt, {lab, ...question})), [lab, open]);
}
