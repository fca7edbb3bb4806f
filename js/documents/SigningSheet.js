import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {PickerField} from '../controls/PickerField';
import {PickerSheet} from '../controls/PickerSheet';
import {Sheet} from '../controls/Sheet';
import {Text} from '../controls/Text';
import {TextField} from '../controls/TextField';
import {errorText} from '../locale/Locale';
import {useGo} from '../shell/Go';
import {useOperatorOptions} from '../shell/OperatorSwitch';
import {useLab, useLabState} from '../store/LabContext';
import {refusalOf, targetOf} from './Lifecycle';
import {NEEDS_REASON} from './Signing';

/** Says what a step means and who is signing it. Choosing another signer holds for this one step. */
export function SigningSheet({action, versions, danger, onSigned, onClose}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const isFocused = useIsFocused();
  const signers = useOperatorOptions();
  const [operatorId, setOperatorId] = useState(useLabState((state) => state.operator.id));
  const [isChoosing, setChoosing] = useState(false);
  const [reason, setReason] = useState('');
  const [failure, setFailure] = useState(null);

  const version = targetOf(action, versions);
  const other = versions.find((one) => one !== version && one.values.state !== 'obsolete');
  const refusal = refusalOf(action, versions, operatorId);
  const reasonProblem = failure?.problems?.reason;
  const problem = refusal ?? (!reasonProblem && failure);
  const needsReason = NEEDS_REASON.includes(action);
  const addReviewer = {label: t('documents.signing.addReviewer'), onPress: () => go.to('Operator')};

  async function sign() {
    try {
      await lab.documents[action](version.values.document, {operatorId, reason});
      onSigned();
    } catch (error) {
      setFailure(error);
    }
  }

  const clearingFailure = (set) => (value) => {
    set(value);
    setFailure(null);
  };

  return (
    <>
      <Sheet
        visible={isFocused && !isChoosing}
        title={t(`documents.actions.${action}.label`)}
        onClose={onClose}
        footer={
          <>
            <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
            <Button label={t('documents.signing.sign')} danger={danger} disabled={Boolean(refusal)} onPress={sign} />
          </>
        }>
        <Text>
          {t(`documents.actions.${action}.statement`, {
            reference: version.values.reference,
            other: other?.values.version,
            context: other && 'withAnother',
          })}
        </Text>
        <PickerField
          label={t('documents.signing.signer')}
          text={signers.find(({value}) => value === operatorId).label}
          onPress={() => setChoosing(true)}
        />
        {(needsReason || action === 'review') && (
          <TextField
            label={t(needsReason ? 'documents.signing.reason' : 'documents.signing.comment')}
            required={needsReason}
            multiline
            value={reason}
            error={reasonProblem && errorText(reasonProblem)}
            onChangeText={clearingFailure(setReason)}
          />
        )}
        {problem && (
          <Banner
            tone="problem"
            message={errorText(problem)}
            action={
              action === 'approve' && signers.every(({value}) => refusalOf(action, versions, value)) && addReviewer
            }
          />
        )}
      </Sheet>
      <PickerSheet
        visible={isChoosing}
        title={t('shell.whoIsSigning')}
        options={signers}
        value={operatorId}
        onChange={clearingFailure(setOperatorId)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
