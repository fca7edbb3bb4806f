import {StyleSheet, View} from 'react-native';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {GridHeadings, GridLine, useGridFit} from '../../controls/TableGrid';
import {spokenName} from '../../controls/Wording';
import {t, translateDefinition} from '../../locale/Locale';
import {markIfCorrected} from '../../records/definitions/Corrected';
import {cellsOf, filledColumnsOf} from '../../records/definitions/DescribeTable';
import {filledTablesOf} from '../../records/definitions/Tables';
import {isShown} from '../../records/definitions/Values';
import {colors} from '../../theme/Colors';
import {space} from '../../theme/Theme';
import {isNumbered} from './Entry';
import {useRowPages} from './RowPages';
import {CellText, RowSummary} from './RowSummary';

const LETTER_WIDTH = 7.5;
const CHIP_LETTERS = 3;
const ROW_NUMBER = {key: 'rowNumber', label: 'Row', type: 'number'};

/** Room for a column's longest word, or its longest figure or chip, since none of those may break. */
function leastWidthOf(column, cells) {
  const unbroken = cells.flatMap(({label, text, tone}) => [
    ...label.split(' '),
    ...(column.type === 'text' ? text.split(/\s/) : [text + ' '.repeat(tone ? CHIP_LETTERS : 0)]),
  ]);
  return unbroken.reduce((most, {length}) => Math.max(most, length), 0) * LETTER_WIDTH + space.sm;
}

function ReadLine({widths, cells}) {
  const spoken = spokenName(...cells.filter(({text}) => text).map(({label, text}) => `${label} ${text}`));
  const drawn = cells.map(({key, text, tone}) => (
    <View key={key} style={!tone && styles.cell}>
      <CellText text={text} tone={tone} />
    </View>
  ));
  return (
    <View accessible role="group" aria-label={spoken}>
      <GridLine widths={widths} cells={drawn} style={styles.line} />
    </View>
  );
}

/** A record's table: a grid where its filled columns fit, and otherwise a card for each row. */
export function TableView({field, record}) {
  const rows = record.values[field.key];
  const columns = [...(isNumbered(field) ? [ROW_NUMBER] : []), ...filledColumnsOf(field, rows)];
  const {indexes, pager} = useRowPages(rows.length);
  const lines = indexes.map((index) => cellsOf(columns, {...rows[index], [ROW_NUMBER.key]: index + 1}, record));
  const widths = columns.map((column, at) =>
    leastWidthOf(
      column,
      lines.map((cells) => cells[at]),
    ),
  );
  const [fits, onLayout] = useGridFit(widths);
  return (
    <Board
      title={markIfCorrected(translateDefinition(field.label), record, field.key)}
      aside={t('table.rows', {count: rows.length})}>
      {pager}
      <View onLayout={onLayout} style={fits ? styles.grid : styles.cards}>
        {fits && <GridHeadings widths={widths} labels={columns.map(({label}) => translateDefinition(label))} />}
        {indexes.map((index, line) =>
          fits ? (
            <ReadLine key={index} widths={widths} cells={lines[line]} />
          ) : (
            <Card key={index}>
              <RowSummary field={field} row={rows[index]} index={index} record={record} />
            </Card>
          ),
        )}
      </View>
    </Board>
  );
}

export const RecordTables = ({record}) =>
  filledTablesOf(record)
    .filter((field) => isShown(field, record))
    .map((field) => <TableView key={field.key} field={field} record={record} />);

const styles = StyleSheet.create({
  cards: {gap: space.sm},
  grid: {borderRadius: space.sm, backgroundColor: colors.card},
  line: {alignItems: 'center', paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.divider},
  cell: {paddingLeft: space.xs},
});
