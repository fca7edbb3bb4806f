import {useTranslation} from 'react-i18next';
import {FieldsScreen} from '../form/FieldsScreen';
import {typeOf} from '../records/Definitions';
import {isRequired} from '../records/Values';
import {LabScreen} from '../shell/LabScreen';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {LOT_STEPS} from './LotSteps';

/** Route `LotStep`: `{id, step}`. Asks only for the few fields that the step changes. */
export function LotStepScreen({route}) {
  const {id, step} = route.params;
  const {t} = useTranslation();
  const {records} = useLab();
  const today = useToday();
  const lot = useLabQuery((lab) => lab.records.get(id), [id]);
  if (!lot) {
    return <LabScreen />;
  }
  const {keys, valuesOn} = LOT_STEPS[step];
  const values = {...lot.values, ...valuesOn(today)};
  const fields = keys.map((key) => typeOf(lot.type).fieldsByKey[key]);
  return (
    <FieldsScreen
      title={t('reagents.stepTitle', {step: t(`reagents.steps.${step}`), lot: values.lot})}
      fields={fields.map((field) => ({...field, required: isRequired(field, {values})}))}
      initialValues={Object.fromEntries(keys.map((key) => [key, values[key] ?? null]))}
      onSave={(changes) => records.update(id, changes)}
    />
  );
}
