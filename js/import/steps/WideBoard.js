import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {OptionField} from '../../controls/OptionField';
import {Text} from '../../controls/Text';
import {groupBy} from '../../utilities/Lists';
import {listOf} from '../../utilities/Text';
import {labelOf} from '../reader/Formats';
import {doubtfulCell, openQuestionOf} from '../reader/Mapping';
import {withWideColumns} from '../reader/Wide';
import {ColumnReading} from './ColumnReading';

/** The columns of a sheet that has one for each fridge, level or test. */
export function WideBoard({mapping, options, onChange}) {
  const {t} = useTranslation();
  const {format, table, wide = []} = mapping;
  const across = labelOf(format.fieldsByKey[format.wide.across]).toLowerCase();
  const choose = (indexes) =>
    onChange(indexes.length > 0 ? withWideColumns(mapping, indexes) : {...mapping, wide: undefined});

  function mostTelling(columns) {
    const filled = columns.filter((column) => doubtfulCell(table, column));
    return (
      filled.find(openQuestionOf) ??
      filled.find(({isPercent}) => isPercent) ??
      filled.find(({inHeading}) => !inHeading) ??
      filled[0] ??
      columns[0]
    );
  }

  return (
    <Board title={t('import.wide.title', {across})}>
      <Card>
        <OptionField
          multiple
          label={t('import.wide.columns')}
          placeholder={t('import.wide.none')}
          help={t('import.wide.help', {across})}
          text={wide.length > 0 ? t('import.wide.count', {count: wide.length}) : ''}
          options={options}
          value={wide.map(({index}) => index)}
          onChange={choose}
          onClear={() => choose([])}
        />
      </Card>
      {[...groupBy(wide, ({key}) => format.fieldsByKey[key])].map(([field, columns]) => (
        <Card key={field.key} label={labelOf(field)} tone={columns.some(openQuestionOf) ? 'todo' : undefined}>
          <Text variant="label">
            {columns[0].hasOnlyTicks ? t('import.wide.ticks') : t('import.wide.holds', {field: labelOf(field)})}
          </Text>
          <Text>{listOf(columns.map(({name}) => name))}</Text>
          <ColumnReading mapping={mapping} field={field} column={mostTelling(columns)} onChange={onChange} />
        </Card>
      ))}
    </Board>
  );
}
