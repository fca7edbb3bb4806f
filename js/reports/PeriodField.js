import {useTranslation} from 'react-i18next';
import {Field} from '../controls/Field';
import {FilterRow} from '../controls/FilterRow';
import {PeriodPicker} from '../form/PeriodPicker';

export function PeriodField({help, ...picker}) {
  const {t} = useTranslation();
  return (
    <Field label={t('form.period.label')} help={help}>
      <FilterRow>
        <PeriodPicker {...picker} />
      </FilterRow>
    </Field>
  );
}
