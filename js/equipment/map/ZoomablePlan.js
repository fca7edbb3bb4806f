import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {IconButton} from '../../controls/IconButton';
import {colors, radius, space} from '../../theme/Theme';
import {panned, pinAtPoint, pointOfTouch, stageOf, WHOLE_PLAN, zoomed} from './Viewport';

const ZOOM_STEP = 2;
// Android decodes a picture at the size of its view, which zooming would blur.
const DECODED_ZOOM = 3;

function Stage({picture, stage, view, onTap, children}) {
  const {t} = useTranslation();
  const gestures = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange((move) => view.set(panned(stage, view.get(), {x: move.changeX, y: move.changeY}))),
      Gesture.Pinch().onChange((pinch) =>
        view.set(zoomed(stage, view.get(), pinch.scaleChange, pointOfTouch(stage, pinch.focalX, pinch.focalY))),
      ),
    ),
    Gesture.Tap()
      .enabled(Boolean(onTap))
      .runOnJS(true)
      .onStart(({x, y}) => onTap(pinAtPoint(stage, view.get(), pointOfTouch(stage, x, y)))),
  );
  const position = useAnimatedStyle(() => {
    const {zoom, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });
  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View accessible role="img" aria-label={t('equipment.map.plan')} style={[styles.plan, position]}>
          <Image
            source={{uri: picture.uri}}
            aria-hidden
            resizeMethod="resize"
            resizeMultiplier={DECODED_ZOOM}
            style={stage.plan}
          />
        </Animated.View>
        {children({stage, view})}
      </View>
    </GestureDetector>
  );
}

/** A floor plan to pinch and drag. `children({stage, view})` draws its pins, and `onTap` is given a place on it. */
export function ZoomablePlan({legend, ...props}) {
  const {t} = useTranslation();
  const [frame, setFrame] = useState(null);
  const view = useSharedValue(WHOLE_PLAN);
  const stage = frame && stageOf(frame, props.picture);
  const zoomBy = (factor) => view.set(zoomed(stage, view.get(), factor, {x: 0, y: 0}));

  function measure({width, height}) {
    // A screen that is covered for a while has no size.
    if (width > 0) {
      setFrame({width, height});
    }
  }

  return (
    <View style={styles.map}>
      <View style={styles.frame}>
        <View style={styles.inside} onLayout={(event) => measure(event.nativeEvent.layout)}>
          {stage && <Stage {...props} stage={stage} view={view} />}
        </View>
      </View>
      <View style={styles.tools}>
        <View style={styles.legend}>{legend}</View>
        <IconButton
          icon="magnify-minus-outline"
          label={t('equipment.map.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="magnify-plus-outline" label={t('equipment.map.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, paddingHorizontal: space.md, paddingTop: space.xs},
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.board,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
  inside: {flex: 1},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  plan: {position: 'absolute', pointerEvents: 'none'},
  tools: {flexDirection: 'row', alignItems: 'center', minHeight: 64},
  legend: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
