import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '../../controls/Text';
import {Touchable} from '../../controls/Touchable';
import {spokenName} from '../../controls/Wording';
import {chipOf, nameOf} from '../../records/definitions/Describe';
import {colors} from '../../theme/Colors';
import {radius, space} from '../../theme/Theme';
import {pinOf} from './DepartmentMap';
import {Pin} from './Pin';
import {PIN_SIZE, pinTouched} from './PinShape';
import {pinAtPoint, pointOfPin} from './Viewport';

const NAME_WIDTH = 160;
const ZOOM_FOR_NAMES = 1.5;

/** Follows a place on the plan, and keeps its own size at any zoom. */
function Anchor({stage, view, pin, device, isChosen, children}) {
  const position = useAnimatedStyle(() => {
    const {x, y} = pointOfPin(stage, view.get(), pin);
    return {transform: [{translateX: x}, {translateY: y - PIN_SIZE / 2}]};
  });
  const naming = useAnimatedStyle(() => ({opacity: isChosen || view.get().zoom >= ZOOM_FOR_NAMES ? 1 : 0}));
  return (
    <Animated.View style={[styles.anchor, position]}>
      {children}
      <Animated.View aria-hidden style={[styles.nameHolder, naming]}>
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {nameOf(device)}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/** `onPress` and `onLongPress` are given whichever of the `pinned` devices the touch was meant for. */
export function FixedPin({pinned, onPress, onLongPress, ...anchor}) {
  const {stage, view, pin, device} = anchor;
  const meant = useRef(null);

  // A press by a keyboard or a screen reader has no place, and means this very pin.
  function aim({nativeEvent: {locationX, locationY}}) {
    const tip = pointOfPin(stage, view.get(), pin);
    const point = {x: tip.x - PIN_SIZE / 2 + locationX, y: tip.y - PIN_SIZE + locationY};
    meant.current = Number.isNaN(point.x) ? null : pinned[pinTouched(stage, view.get(), pinned.map(pinOf), point)];
  }

  function follow(action) {
    action(meant.current ?? device);
    meant.current = null;
  }

  return (
    <Anchor {...anchor}>
      <Touchable
        label={spokenName(nameOf(device), chipOf(device).label)}
        onPressIn={aim}
        onPress={() => follow(onPress)}
        onLongPress={onLongPress && (() => follow(onLongPress))}
        style={styles.target}>
        <Pin device={device} />
      </Touchable>
    </Anchor>
  );
}

/** Another device's pin, while one is being placed. */
export const FadedPin = (anchor) => (
  <Anchor {...anchor}>
    <View style={styles.faded}>
      <Pin device={anchor.device} />
    </View>
  </Anchor>
);

export function MovablePin({onMove, ...anchor}) {
  const {stage, view, pin, device} = anchor;
  const start = useRef(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      start.current = pointOfPin(stage, view.get(), pin);
    })
    .onUpdate(({translationX, translationY}) =>
      onMove(pinAtPoint(stage, view.get(), {x: start.current.x + translationX, y: start.current.y + translationY})),
    );
  return (
    <Anchor {...anchor} isChosen>
      <GestureDetector gesture={drag}>
        <View collapsable={false} accessible role="img" aria-label={nameOf(device)}>
          <Pin device={device} />
        </View>
      </GestureDetector>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  anchor: {position: 'absolute', width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center'},
  target: {borderRadius: radius.card},
  faded: {opacity: 0.35},
  nameHolder: {position: 'absolute', top: PIN_SIZE, width: NAME_WIDTH, alignItems: 'center', pointerEvents: 'none'},
  name: {
    maxWidth: NAME_WIDTH,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
    color: colors.onPrimary,
    backgroundColor: colors.text,
  },
});
