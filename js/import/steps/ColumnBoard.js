import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {joinParts} from '../../utilities/Text';
import {FIELDS} from '../reader/Fields';
import {cellsOf, columnLetter} from '../reader/Headings';
import {columnName} from '../reader/Mapping';
import {ColumnCard} from './ColumnCard';
import {SAMPLE_CELLS, sampleText} from './ValueText';

export function ColumnBoard({mapping, onChange}) {
  const {t} = useTranslation();
  const {type, table, columns} = mapping;
  const [shown, setShown] = useState(() =>
    FIELDS[type].filter(({key, required}) => required || columns[key] || key === 'temperature'),
  );
  const hidden = FIELDS[type].length - shown.length;
  const options = useMemo(
    () =>
      table.headings.map((heading, index) => ({
        value: index,
        label: joinParts(heading && columnLetter(index), columnName(table, index)),
        detail: sampleText(cellsOf(table, index, SAMPLE_CELLS)),
      })),
    [table],
  );
  const used = Object.values(columns).map(({index}) => index);
  const leftOut = options.filter(({value, detail}) => detail && !used.includes(value));
  return (
    <>
      <Board
        title={t('import.mapping.columns')}
        action={
          hidden > 0 && {
            icon: 'chevron-down',
            label: t('import.mapping.moreFields', {count: hidden}),
            onPress: () => setShown([...shown, ...FIELDS[type].filter((field) => !shown.includes(field))]),
          }
        }>
        {shown.map((field) => (
          <ColumnCard key={field.key} mapping={mapping} field={field} options={options} onChange={onChange} />
        ))}
      </Board>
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
