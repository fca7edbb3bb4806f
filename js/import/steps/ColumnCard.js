import {useTranslation} from 'react-i18next';
import {Card} from '../../controls/Card';
import {Choices} from '../../controls/Choices';
import {Field} from '../../controls/Field';
import {OptionField} from '../../controls/OptionField';
import {Text} from '../../controls/Text';
import {formatDay, formatInstant} from '../../locale/Formats';
import {isoText, readDate} from '../reader/DateCells';
import {DATE_ORDERS, instantOf} from '../reader/DateColumns';
import {cellsOf} from '../reader/Headings';
import {fieldLabel, hasDateOrder, needsAnswer, withColumn, withReading, zoneOf} from '../reader/Mapping';
import {readCell} from '../reader/Rows';
import {UNITS} from '../reader/ValueCells';
import {valueText} from './ValueText';

const EXAMPLE_CELLS = 20;

const dayText = ({wall}) => formatDay(isoText({wall}));
const dateText = (date) => (date.timed && instantOf(date) ? formatInstant(instantOf(date)) : dayText(date));

/** The first of a column's cells that `read` can read, as `{text, value}`. */
function exampleOf(table, {index}, read) {
  return cellsOf(table, index, EXAMPLE_CELLS)
    .map((text) => ({text, value: read(text).value}))
    .find(({value}) => value !== undefined);
}

function DateOrder({table, column, onChange}) {
  const {t} = useTranslation();
  const options = DATE_ORDERS.flatMap((order) => {
    const example = exampleOf(table, column, (text) => readDate(text, order));
    const label = t(`import.dateOrders.${order}`);
    return example || order !== 'ymd'
      ? [{value: order, label: example && !column.spelling ? `${label}: ${dayText(example.value)}` : label}]
      : [];
  });
  return (
    <Field label={!column.spelling && t('import.mapping.whichOrder')}>
      <Choices
        label={t('import.mapping.whichOrder')}
        options={options}
        value={column.spelling}
        onChange={(spelling) => onChange({spelling})}
      />
    </Field>
  );
}

/** How a column's dates or units are read, with an example. */
function Reading({mapping, field, onChange}) {
  const {t} = useTranslation();
  const {table, columns} = mapping;
  const column = columns[field.key];
  const zone = ['instant', 'time'].includes(field.kind) && zoneOf(table, column.index);
  const example =
    Boolean(column.spelling ?? column.unit) && exampleOf(table, column, (text) => readCell(mapping, field, text));
  return (
    <>
      {hasDateOrder(column) && <DateOrder table={table} column={column} onChange={onChange} />}
      {field.kind in UNITS && (
        <Choices
          label={t('import.mapping.unit')}
          options={UNITS[field.kind].map((value) => ({value, label: t(`import.units.${value}`)}))}
          value={column.unit}
          onChange={(unit) => onChange({unit})}
        />
      )}
      {zone && (
        <Choices
          label={t('import.mapping.zone')}
          options={[
            {value: 'local', label: t('import.mapping.localTime')},
            {value: 'named', label: zone.name},
          ]}
          value={column.offset === undefined ? 'local' : 'named'}
          onChange={(clock) => onChange({offset: clock === 'named' ? zone.offset : undefined})}
        />
      )}
      {example && (
        <Text variant="caption" tone="info">
          {t('import.mapping.readAs', {
            text: example.text,
            value: field.kind === 'instant' ? dateText(example.value) : valueText(field, example.value),
          })}
        </Text>
      )}
    </>
  );
}

export function ColumnCard({mapping, field, options, onChange}) {
  const {t} = useTranslation();
  const column = mapping.columns[field.key];
  const isOpen = column ? needsAnswer(column) : field.required;
  const choose = (index) => onChange(withColumn(mapping, field, index));
  return (
    <Card tone={isOpen ? 'todo' : undefined} label={fieldLabel(field.key)}>
      <OptionField
        label={fieldLabel(field.key)}
        required={field.required}
        placeholder={field.required ? undefined : t('import.mapping.notImported')}
        help={options[column?.index]?.detail}
        options={options}
        value={column?.index}
        onChange={choose}
        onClear={field.required ? undefined : () => choose()}
      />
      {column && (
        <Reading
          mapping={mapping}
          field={field}
          onChange={(reading) => onChange(withReading(mapping, field.key, reading))}
        />
      )}
    </Card>
  );
}
