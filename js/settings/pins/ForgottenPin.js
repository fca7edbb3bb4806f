import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {Sheet} from '../../controls/Sheet';
import {Text} from '../../controls/Text';
import {TextField} from '../../controls/TextField';
import {errorText} from '../../locale/Locale';
import {otherHolders} from '../../records/pins/PinQueries';
import {formatWait, useCountdown} from './Countdown';

export function ForgottenPin({lab, owner, onCleared, onClose}) {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  const [reason, setReason] = useState('');
  const [outcome, setOutcome] = useState({});
  const wait = useCountdown(() => lab.pins.waitAlone(owner.id), outcome);
  const needsWitness = wait === undefined && otherHolders(lab.store.getState(), owner.id).length > 0;
  const {error} = outcome;

  function cleared() {
    toast(t('pins.forgot.done'));
    onCleared();
  }

  const refused = (refusal) => setOutcome(refusal.wasDeclined ? {} : {error: refusal});
  const clear = () => lab.pins.clear(owner.id, reason).then(cleared, refused);
  const beginWait = () => lab.pins.beginWaitAlone(owner.id, reason).then(() => setOutcome({}), refused);

  function edit(text) {
    setReason(text);
    setOutcome({});
  }

  return (
    <Sheet
      visible
      title={t('pins.forgot.title', owner)}
      onClose={onClose}
      footer={
        <>
          {needsWitness && <Button kind="outlined" label={t('pins.forgot.alone')} onPress={beginWait} />}
          <Button danger label={t('pins.forgot.clear')} onPress={clear} />
        </>
      }>
      <Text>{t('pins.forgot.message', owner)}</Text>
      {needsWitness && <Banner message={t('pins.forgot.needsWitness')} />}
      {wait !== undefined && (
        <Text tone="warning">
          {t(wait > 0 ? 'pins.forgot.waiting' : 'pins.forgot.waited', {time: formatWait(wait)})}
        </Text>
      )}
      {error && !error.problems && <Banner tone="problem" message={errorText(error)} />}
      <TextField
        label={t('pins.forgot.reason')}
        required
        multiline
        value={reason}
        error={error?.problems && errorText(error.problems.reason)}
        onChangeText={edit}
      />
    </Sheet>
  );
}
