import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme/Theme';
import {ChoiceTile} from './ChoiceTile';
import {useMeasuredWidth} from './MeasuredWidth';

export function Tabs({options, value, onChange}) {
  const scroller = useRef(null);
  const [width, onLayout] = useMeasuredWidth();
  const [centres, setCentres] = useState({});
  const chosenCentre = centres[value];

  useEffect(() => {
    if (width > 0 && chosenCentre > 0) {
      scroller.current.scrollTo({x: Math.max(0, chosenCentre - width / 2)});
    }
  }, [chosenCentre, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={styles.scroller}>
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => (
          <ChoiceTile
            key={String(option.value)}
            role="tab"
            aria-selected={option.value === value}
            chosen={option.value === value}
            text={option.label}

            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setCentres((known) => ({...known, [option.value]: layout.x + layout.width / 2}))
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row runs through the page's margins, so a tab cut by the screen's edge shows that there are more.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md},
  tabs: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md},
});
