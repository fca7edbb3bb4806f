import {StyleSheet, View} from 'react-native';
import {Chip} from '../../controls/Chip';
import {Text} from '../../controls/Text';
import {cellsOf, filledColumnsOf, namesRow, rowNameOf} from '../../records/definitions/DescribeTable';
import {space} from '../../theme/Theme';

export const CellText = ({text, tone}) => (tone ? <Chip tone={tone} label={text} /> : <Text>{text || '–'}</Text>);

/** A row where there is no room for a grid: its name, and each filled cell under its label. */
export function RowSummary({field, row, index, record}) {
  const columns = filledColumnsOf(field, [row]).filter((column) => !namesRow(field, column));
  return (
    <>
      <Text variant="label">{rowNameOf(field, row, index, record)}</Text>
      <View style={styles.cells}>
        {cellsOf(columns, row, record).map(({key, label, text, tone}) => (
          <View key={key} style={styles.cell}>
            <Text variant="caption" muted>
              {label}
            </Text>
            <CellText text={text} tone={tone} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs},
  cell: {minWidth: '25%', maxWidth: '100%', paddingRight: space.sm},
});
