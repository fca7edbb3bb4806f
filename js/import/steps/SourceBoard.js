import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {useFeedback} from '../../controls/Feedback';
import {OptionField} from '../../controls/OptionField';
import {joinParts} from '../../utilities/Text';
import {sampleText} from '../reader/Grid';
import {MAX_LEADING_ROWS} from '../reader/Limits';
import {mapSheet} from '../reader/Proposal';

/** The sheet and the heading row. Changing either proposes the columns afresh. */
export function SourceBoard({sheets, mapping, onChange}) {
  const {t} = useTranslation();
  const {attempt} = useFeedback();
  const {format, sheet, headingRow, table} = mapping;
  const remap = (chosenSheet, chosenRow) =>
    attempt(() => onChange({...mapping, wide: undefined, ...mapSheet(chosenSheet, format, chosenRow)}));
  const rowOptions = sheet.rows
    .slice(0, MAX_LEADING_ROWS)
    .map(({number, cells}) => ({value: number, label: t('import.row', {number}), detail: sampleText(cells)}));
  return (
    <Board title={t('import.mapping.file')} aside={t('import.rows', {count: table.rows.length})}>
      <Card>
        {sheets.length > 1 && (
          <OptionField
            label={t('import.mapping.sheet')}
            help={t('import.mapping.otherSheets')}
            options={sheets.map(({name, rows}, value) => ({
              value,
              label: name,
              detail: joinParts(t('import.rows', {count: rows.length}), sampleText(rows[0].cells)),
            }))}
            value={sheets.indexOf(sheet)}
            onChange={(index) => remap(sheets[index])}
          />
        )}
        <OptionField
          label={t('import.mapping.headingRow')}
          help={table.titles.length > 0 && t('import.mapping.rowsAbove', {count: table.titles.length})}
          options={[{value: 0, label: t('import.mapping.noHeadings')}, ...rowOptions]}
          value={headingRow}
          onChange={(number) => remap(sheet, number)}
        />
      </Card>
    </Board>
  );
}
