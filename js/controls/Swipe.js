import {useState} from 'react';
import {Animated, PanResponder, StyleSheet, View} from 'react-native';
import {space} from '../theme/Theme';

const ACTIONS_WIDTH = 210;
const LEAST_SWIPE = 10;
// A flick counts as far as it would travel in this time.
const FLICK_MS = 150;

function createSlide(setAside, setShift) {
  const offset = new Animated.Value(0);
  offset.addListener(({value}) => setShift(value));
  let rest = 0;
  const reach = (dx) => Math.max(-ACTIONS_WIDTH, Math.min(0, rest + dx));

  function settle(isOpen) {
    rest = isOpen ? -ACTIONS_WIDTH : 0;
    const slide = Animated.timing(offset, {toValue: rest, duration: 140, useNativeDriver: false});
    slide.start(({finished}) => finished && setAside(isOpen));
  }

  // A tap on a row that is aside puts it back.
  const letGo = (_, {dx, vx}) => settle(Math.abs(dx) > LEAST_SWIPE && reach(dx + vx * FLICK_MS) < -ACTIONS_WIDTH / 2);

  const {panHandlers} = PanResponder.create({
    onStartShouldSetPanResponder: () => rest < 0,
    onMoveShouldSetPanResponderCapture: (_, {dx, dy}) => -dx > Math.max(LEAST_SWIPE, 2 * Math.abs(dy)),
    onPanResponderGrant: () => setAside(true),
    onPanResponderMove: (_, {dx}) => offset.setValue(reach(dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: letGo,
    onPanResponderTerminate: letGo,
  });
  return {panHandlers, close: () => settle(false)};
}

/**
 * A row that slides aside to show `drawActions(close)`. Gesture Handler's Swipeable does the same, but setting one up
 * takes longer than drawing its row.
 */
export function Swipe({drawActions, children}) {
  const [isAside, setAside] = useState(false);
  const [translateX, setShift] = useState(0);
  const [{panHandlers, close}] = useState(() => createSlide(setAside, setShift));
  return (
    <View>
      {isAside && <View style={styles.actions}>{drawActions(close)}</View>}
      <View {...panHandlers} style={[styles.row, isAside && {transform: [{translateX}]}]}>
        {children}
        {isAside && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {userSelect: 'none'},
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
