import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path, Rect, Text} from 'react-native-svg';
import {useWidthInPage} from '../controls/MeasuredWidth';
import {fonts} from '../theme/Theme';
import {pointNear} from './ChartFrame';
import {layOutChart} from './ChartLayout';

const INSET_IN_CARD = 13;

const Label = ({text, ...attributes}) => (
  <Text {...attributes} fontFamily={fonts.regular}>
    {text}
  </Text>
);

const elements = {line: Line, path: Path, rect: Rect, text: Label};

/** Draws a `layOutChart` spec at the width it is given. `onPressPoint` gets the spec's point nearest to a tap. */
export function Chart({spec, label, onPressPoint}) {
  const [width, onLayout] = useWidthInPage(INSET_IN_CARD);
  const height = spec.height ?? 260;
  const primitives = useMemo(() => layOutChart({...spec, width, height}), [spec, width, height]);

  function press({nativeEvent: {locationX, locationY}}) {
    const point = pointNear({...spec, width, height}, locationX, locationY);
    if (point) {
      onPressPoint(point);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      onStartShouldSetResponder={() => Boolean(onPressPoint)}
      onResponderRelease={press}
      style={{height}}>
      <View style={styles.drawing}>
        <Svg width={width} height={height}>
          {primitives.map(({tag, ...attributes}, index) => {
            const Element = elements[tag];
            return <Element key={index} {...attributes} />;
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
