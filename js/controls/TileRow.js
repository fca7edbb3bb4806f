import {StyleSheet, View} from 'react-native';
import {space} from '../theme/Theme';

/** Tiles or dropdowns side by side, wrapping as they need. */
export const TileRow = (props) => <View {...props} style={styles.row} />;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
