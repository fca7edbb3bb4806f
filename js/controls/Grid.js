import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../theme/Theme';
import {useWidthInPage} from './MeasuredWidth';

// A small phone keeps two slightly narrow columns, which read better than one wide one.
const SQUEEZED_PAIR = 1.6;
// Just short of the whole, so that rounding never wraps the last column.
const ROW_PERCENT = 99.99;
const INSET_IN_BOARD = 7;

export function Grid({minWidth = 150, mostColumns = Infinity, children}) {
  const {fontScale} = useWindowDimensions();
  const [width, onLayout] = useWidthInPage(INSET_IN_BOARD);
  const room = width / (minWidth * fontScale);
  const columns = room < SQUEEZED_PAIR ? 1 : Math.min(mostColumns, Math.max(2, Math.floor(room)));

  return (
    <View style={styles.grid} onLayout={onLayout}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, {width: `${ROW_PERCENT / columns}%`}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {gap: space.sm, padding: space.xs},
});
