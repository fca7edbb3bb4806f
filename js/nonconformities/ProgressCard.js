import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {useFeedback} from '../controls/Feedback';
import {Steps} from '../controls/Steps';
import {typeOf} from '../records/definitions/Definitions';
import {optionLabel} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {useLab, useReadOnly} from '../store/LabContext';
import {isIneffective} from './Closing';

const STATUS = typeOf('nonconformity').fieldsByKey.status;

function NextSteps({record: {id, values}}) {
  const {t} = useTranslation();
  const {nonconformities} = useLab();
  const go = useGo();
  const {attempt, confirm, toast} = useFeedback();
  const needsAction = values.status === 'open';

  async function close() {
    const missing = await nonconformities.missingToClose(id);
    if (missing.length > 0) {
      return go.to('CloseNonconformity', {id, number: values.number, missing});
    }
    const question = {
      title: t('nonconformities.close.question', {number: values.number}),
      message: t('nonconformities.close.complete'),
      confirmLabel: t('nonconformities.close.button'),
    };
    if (await confirm(question)) {
      await nonconformities.close(id);
      toast(t('common.saved'));
    }
  }

  return (
    <>
      {(needsAction || Boolean(values.effective)) && (
        <Button
          kind={needsAction ? 'filled' : 'outlined'}
          label={t(`nonconformities.action.${needsAction ? 'button' : 'further'}`)}
          onPress={() => go.to('CorrectiveAction', {id})}
        />
      )}
      {!isIneffective(values) && (
        <Button
          kind={needsAction ? 'outlined' : 'filled'}
          label={t('nonconformities.close.button')}
          onPress={() => attempt(close)}
        />
      )}
    </>
  );
}

export function ProgressCard({record}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const {values} = record;
  return (
    <Card>
      <Steps
        labels={STATUS.options.map((option) => optionLabel(STATUS, option))}
        reached={STATUS.options.indexOf(values.status)}
      />
      {Boolean(values.furtherActionDue) && (
        <Banner tone="warning" message={t(`nonconformities.${isIneffective(values) ? 'notEffective' : 'reopened'}`)} />
      )}
      {!readOnly && !values.closedOn && <NextSteps record={record} />}
    </Card>
  );
}
