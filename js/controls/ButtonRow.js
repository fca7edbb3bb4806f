import {createContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/Theme';

export const InButtonRow = createContext(false);

/** Buttons that share a line, the filled one taking most of it. They wrap when their labels need the room. */
export function ButtonRow({style, children}) {
  return (
    <View style={[styles.row, style]}>
      <InButtonRow value>{children}</InButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
});
