import {useTranslation} from 'react-i18next';
import {Card} from '../../controls/Card';
import {OptionField} from '../../controls/OptionField';
import {FieldInput} from '../../form/inputs/FieldInput';
import {isBlank} from '../../records/definitions/Values';
import {labelOf} from '../reader/Formats';
import {openQuestionOf, withColumn, withGiven} from '../reader/Mapping';
import {ColumnReading} from './ColumnReading';

/** Where a field comes from: a column of the file, or one value for every row. */
export function ColumnCard({mapping, field, options, onChange}) {
  const {t} = useTranslation();
  const {key, required} = field;
  const [column, given] = [mapping.columns[key], mapping.given?.[key]];
  const isGiven = Boolean(field.type) && !column && (required || given !== undefined);
  const isOpen = column ? openQuestionOf(column) : (required || isGiven) && isBlank(given);
  const once = {value: 'once', label: t('import.mapping.once')};

  function choose(source) {
    const isOnce = source === once.value;
    onChange(withGiven(withColumn(mapping, field, isOnce ? undefined : source), {[key]: isOnce ? null : undefined}));
  }

  return (
    <Card tone={isOpen ? 'todo' : undefined} label={labelOf(field)}>
      <OptionField
        label={labelOf(field)}
        required={required}
        placeholder={required ? undefined : t('import.mapping.notImported')}
        help={options[column?.index]?.detail}
        options={field.type ? [...options, once] : options}
        value={isGiven ? once.value : column?.index}
        onChange={choose}
        onClear={required ? undefined : () => choose()}
      />
      {column && <ColumnReading mapping={mapping} field={field} column={column} onChange={onChange} />}
      {isGiven && (
        <FieldInput
          field={{
            ...field,
            label: t('import.mapping.forAll', {field: labelOf(field)}),
            required: true,
            each: false,
            key: 'given',
          }}
          value={given}
          onChange={(value) => onChange(withGiven(mapping, {[key]: value}))}
        />
      )}
    </Card>
  );
}
