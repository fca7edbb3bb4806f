import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {cellsOf, columnLetter, columnName, SAMPLE_CELLS, sampleText} from '../reader/Grid';
import {columnsOf, keysInFile, lackingFields, openQuestionOf} from '../reader/Mapping';
import {ColumnCard} from './ColumnCard';
import {WideBoard} from './WideBoard';

/** The fields in use, with those that need an answer first. */
function fieldsInUse(mapping) {
  const {format, columns, given = {}} = mapping;
  return distinct([
    ...lackingFields(mapping),
    ...format.fields.filter(({key}) => given[key] !== undefined || (columns[key] && openQuestionOf(columns[key]))),
    ...format.fields.filter(({key, required}) => required || columns[key] || key === format.needsOneOf?.[0]),
  ]);
}

export function ColumnBoard({mapping, onChange}) {
  const {t} = useTranslation();
  const {format, table, columns} = mapping;
  const [shown, setShown] = useState(() => fieldsInUse(mapping));
  const hidden = format.fields.length - shown.length;
  const options = useMemo(
    () =>
      table.headings.map((heading, index) => ({
        value: index,
        label: joinParts(heading && columnLetter(index), columnName(table, index)),
        detail: sampleText(cellsOf(table, index, SAMPLE_CELLS)),
      })),
    [table],
  );
  const inFile = keysInFile(mapping);
  const used = columnsOf(mapping).map(({index}) => index);
  const leftOut = options.filter(({value, detail}) => detail && !used.includes(value));
  const couldBeWide = format.wide && !columns[format.wide.across] && leftOut.length > 0;
  const wide = (mapping.wide || couldBeWide) && <WideBoard mapping={mapping} options={options} onChange={onChange} />;
  return (
    <>
      <Board
        title={t('import.mapping.columns')}
        action={
          hidden > 0 && {
            icon: 'chevron-down',
            label: t('import.mapping.moreFields', {count: hidden}),
            onPress: () => setShown(distinct([...shown, ...format.fields])),
          }
        }>
        {shown
          .filter(({key}) => columns[key] || !inFile.has(key))
          .map((field) => (
            <ColumnCard key={field.key} mapping={mapping} field={field} options={options} onChange={onChange} />
          ))}
      </Board>
      {wide}
      {leftOut.length > 0 && (
        <Banner
          tone="neutral"
          title={t('import.mapping.leftOut', {count: leftOut.length})}
          message={leftOut.map(({label}) => label).join('\n')}
        />
      )}
    </>
  );
}
