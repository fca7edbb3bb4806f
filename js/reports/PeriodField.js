import {useTranslation} from 'react-i18next';
import {Field} from '../controls/Field';
import {TileRow} from '../controls/TileRow';
import {PeriodPicker} from '../form/PeriodPicker';

export function PeriodField({help, ...picker}) {
  const {t} = useTranslation();
  return (
    <Field label={t('form.period.label')} help={help}>
      <TileRow>
        <PeriodPicker {...picker} />
      </TileRow>
    </Field>
  );
}
