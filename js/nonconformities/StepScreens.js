import {useTranslation} from 'react-i18next';
import {FieldsScreen} from '../form/FieldsScreen';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {ACTION_FIELDS, requiredField} from './Closing';

/** Route `CorrectiveAction`: `{id}`. */
export function CorrectiveActionScreen({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const {nonconformities} = useLab();
  const today = useToday();
  const record = useLabQuery((lab) => lab.records.get(id), [id]);
  if (!record) {
    return null;
  }
  const {number, rootCause, correctiveAction, checkDue} = record.values;
  return (
    <FieldsScreen
      type="nonconformity"
      title={t('nonconformities.action.title', {number})}
      fields={ACTION_FIELDS}
      initialValues={{rootCause, correctiveAction, actionDoneOn: today, checkDue: checkDue >= today ? checkDue : null}}
      onSave={(answers) => nonconformities.recordAction(id, answers)}
    />
  );
}

/** Route `CloseNonconformity`: `{id, number, missing}`. */
export function CloseScreen({route}) {
  const {id, number, missing} = route.params;
  const {t} = useTranslation();
  const {nonconformities} = useLab();
  return (
    <FieldsScreen
      type="nonconformity"
      title={t('nonconformities.close.title', {number})}
      fields={missing.map(requiredField)}
      onSave={(answers) => nonconformities.close(id, answers)}
    />
  );
}
