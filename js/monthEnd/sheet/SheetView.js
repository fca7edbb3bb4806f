import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chart} from '../../charts/Chart';
import {ChartFigures} from '../../charts/ChartFigures';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {EmptyState} from '../../controls/EmptyState';
import {ItemCard} from '../../controls/ItemCard';
import {LongBoard} from '../../controls/LongBoard';
import {Text} from '../../controls/Text';
import {useGo} from '../../shell/Go';
import {space} from '../../theme/Theme';
import {monthOf} from '../../utilities/Dates';
import {describeException, sheetFiguresOf, sheetNameOf} from '../Wording';
import {GridStrips, GridView} from './GridView';

const HEIGHTS = {small: 130, whole: 220};

/** A sheet's chart or grid, and the figures that sum it up. */
export function SheetPicture({sheet, size = 'whole'}) {
  const {t} = useTranslation();
  const {kind, month, contents} = sheet;
  const spec = useMemo(() => {
    const chart = kind.chartOf?.(contents, monthOf(month));
    return chart && {...chart, height: HEIGHTS[size]};
  }, [kind, contents, month, size]);
  const Tasks = size === 'small' ? GridStrips : GridView;
  const figures = sheetFiguresOf(contents);

  return (
    <>
      {spec && <Chart spec={spec} label={t('monthEnd.chart', {name: sheetNameOf(sheet)})} />}
      {contents.grid && <Tasks grid={contents.grid} period={monthOf(month)} />}
      {figures.length > 0 ? (
        <ChartFigures figures={figures} note={spec?.note} />
      ) : (
        <Text muted>{t('monthEnd.nothingLogged')}</Text>
      )}
    </>
  );
}

export function ExceptionBoard({exceptions}) {
  const {t} = useTranslation();
  const {follow} = useGo();

  function drawException(exception, index) {
    const {title, detail, action} = describeException(exception);
    const entry = exception.record ? {open: exception.record} : exception.entry;
    return (
      <ItemCard
        key={index}
        tone="problem"
        icon="alert-circle-outline"
        title={title}
        subtitle={detail}
        caption={action}
        chevron={Boolean(entry)}
        onPress={entry && (() => follow(entry))}
      />
    );
  }

  // All of them are drawn, since the signature answers for each.
  return (
    <Board title={t('monthEnd.exceptionsTitle')} aside={exceptions.length}>
      {exceptions.map(drawException)}
      {exceptions.length === 0 && (
        <EmptyState compact icon="check-circle-outline" message={t('monthEnd.noExceptions')} />
      )}
    </Board>
  );
}

export function SheetTable({sheet: {kind, contents, month}}) {
  const {follow} = useGo();
  const table = kind.tableOf?.(contents, monthOf(month));

  const drawRow = ({name, cells, entry}, index) => (
    <Card key={index} tone={cells.find(({tone}) => tone)?.tone} onPress={entry && (() => follow(entry))}>
      <Text variant="label">{name}</Text>
      <View style={styles.cells}>
        {cells.map(({text, tone}, column) => (
          <View key={column} style={styles.cell}>
            <Text variant="caption" muted>
              {table.columns[column]}
            </Text>
            <Text variant={tone ? 'label' : 'body'} tone={tone}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );

  return table && <LongBoard title={table.title} aside={table.note} items={table.rows} drawItem={drawRow} />;
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs},
  cell: {alignItems: 'center'},
});
