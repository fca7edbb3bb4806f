import {useTranslation} from 'react-i18next';
import {Choices} from '../../controls/Choices';
import {Field} from '../../controls/Field';
import {Text} from '../../controls/Text';
import {formatDay} from '../../locale/Formats';
import {distinct} from '../../utilities/Lists';
import {isoText, readDate} from '../reader/DateCells';
import {DATE_ORDERS, zoneIn} from '../reader/DateColumns';
import {valueText} from '../reader/Formats';
import {cellsOf, SAMPLE_CELLS} from '../reader/Grid';
import {doubtfulCell, hasDateOrder, withReading} from '../reader/Mapping';
import {readCell} from '../reader/Rows';

/** The first of a column's cells that `read` can read, as `{text, value}`. */
function exampleOf(table, {index}, read) {
  return cellsOf(table, index, SAMPLE_CELLS)
    .map((text) => ({text, value: read(text).value}))
    .find(({value}) => value !== undefined);
}

function Question({label, value, ...choices}) {
  return (
    <Field label={!value && label}>
      <Choices label={label} value={value} {...choices} />
    </Field>
  );
}

/** How a column's dates, units or commas are read, with an example. */
export function ColumnReading({mapping, field, column, onChange}) {
  const {t} = useTranslation();
  const {table} = mapping;
  const change = (reading) => onChange(withReading(mapping, field.key, reading));
  const read = (text, reading) => readCell(table, field, {...column, ...reading}, text);
  const zone = field.cell.hasZone && zoneIn(table.headings[column.index]);
  const example = Boolean(column.spelling ?? column.unit) && exampleOf(table, column, read);

  function orderOption(order) {
    const date = exampleOf(table, column, (text) => readDate(text, order))?.value;
    const name = t(`import.dateOrders.${order}`);
    const label = date && !column.spelling ? `${name}: ${formatDay(isoText({wall: date.wall}))}` : name;
    return date || order !== 'ymd' ? {value: order, label} : [];
  }

  function commaOption(comma) {
    const {value} = read(doubtfulCell(table, column), {comma});
    const name = t(`import.commas.${comma}`);
    return {value: comma, label: value ? `${name}: ${valueText(field, value)}` : name};
  }

  return (
    <>
      {hasDateOrder(column) && (
        <Question
          label={t('import.mapping.whichOrder')}
          options={DATE_ORDERS.flatMap(orderOption)}
          value={column.spelling}
          onChange={(spelling) => change({spelling})}
        />
      )}
      {'comma' in column && (
        <Question
          label={t('import.mapping.whichComma', {value: doubtfulCell(table, column)})}
          options={['thousands', 'decimal'].map(commaOption)}
          value={column.comma}
          onChange={(comma) => change({comma})}
        />
      )}
      {column.isPercent && (
        <Question
          label={t('import.mapping.whichSpread')}
          options={['cv', 'sd'].map((value) => ({value, label: t(`import.spreads.${value}`)}))}
          value={column.spread}
          onChange={(spread) => change({spread})}
        />
      )}
      {field.cell.units && !(column.name && column.inHeading) && (
        <Question
          label={t('import.mapping.unit')}
          options={distinct([...field.cell.units, column.unit ?? []].flat()).map((value) => ({
            value,
            label: t(`import.units.${value}`),
          }))}
          value={column.unit}
          onChange={(unit) => change({unit})}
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
          onChange={(clock) => change({offset: clock === 'named' ? zone.offset : undefined})}
        />
      )}
      {example && (
        <Text variant="caption" tone="info">
          {t('import.mapping.readAs', {text: example.text, value: valueText(field, example.value)})}
        </Text>
      )}
    </>
  );
}
