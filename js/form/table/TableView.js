import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {GridHeadings, GridLine, useGridFit} from '../../controls/TableGrid';
import {spokenName} from '../../controls/Wording';
import {translateDefinition} from '../../locale/Locale';
import {cellsOf, filledColumnsOf} from '../../records/definitions/DescribeTable';
import {filledTablesOf} from '../../records/definitions/Tables';
import {isShown} from '../../records/definitions/Values';
import {colors} from '../../theme/Colors';
import {space} from '../../theme/Theme';
import {useRowPages} from './RowPages';
import {CellText, RowSummary} from './RowSummary';

const LEAST_WIDTHS = {text: 72, number: 52, date: 96, datetime: 104, select: 120, bool: 62};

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
  const {t} = useTranslation();
  const rows = record.values[field.key];
  const columns = filledColumnsOf(field, rows);
  const widths = columns.map(({type}) => LEAST_WIDTHS[type]);
  const [fits, onLayout] = useGridFit(widths);
  const {indexes, pager} = useRowPages(rows.length);
  return (
    <Board title={translateDefinition(field.label)} aside={t('table.rows', {count: rows.length})}>
      {pager}
      <View onLayout={onLayout} style={fits ? styles.grid : styles.cards}>
        {fits && <GridHeadings widths={widths} labels={columns.map(({label}) => translateDefinition(label))} />}
        {indexes.map((index) =>
          fits ? (
            <ReadLine key={index} widths={widths} cells={cellsOf(columns, rows[index], record)} />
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
