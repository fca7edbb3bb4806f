import {createContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';
import {sum} from '../utilities/Lists';
import {useWidthInPage} from './MeasuredWidth';
import {Text} from './Text';

/** True for a control in a grid's cell, where the column's heading stands for its label and room is short. */
export const InCell = createContext(false);

/** Gives `[fits, onLayout]`: whether columns of these least widths fit side by side. */
export function useGridFit(widths) {
  const window = useWindowDimensions();
  const [width, onLayout] = useWidthInPage();
  return [sum(widths) * window.fontScale + (widths.length - 1) * space.xs <= width, onLayout];
}

/** One line of a grid. Its `cells` share the room in proportion to `widths`. */
export function GridLine({widths, cells, style}) {
  return (
    <View style={[styles.line, style]}>
      {cells.map((cell, index) => (
        <View key={index} style={[styles.cell, {flexGrow: widths[index]}]}>
          <InCell value>{cell}</InCell>
        </View>
      ))}
    </View>
  );
}

export function GridHeadings({widths, labels}) {
  const cells = labels.map((label) => (
    <Text key={label} variant="caption" tone="info" style={styles.heading}>
      {label}
    </Text>
  ));
  return (
    <View aria-hidden>
      <GridLine widths={widths} cells={cells} style={styles.headings} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.xs},
  cell: {flexBasis: 0, minWidth: 0, gap: space.sm},
  headings: {alignItems: 'flex-end', paddingVertical: 6, borderRadius: space.sm, backgroundColor: colors.selected},
  heading: {paddingHorizontal: space.xs},
});
