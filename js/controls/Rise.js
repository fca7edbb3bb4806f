import {useEffect} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {space} from '../theme/Theme';

/** A view that slides up into place when it appears. */
export function Rise({style, ...props}) {
  const drop = useSharedValue(space.xl);
  useEffect(() => {
    drop.set(withTiming(0, {duration: 140}));
  }, [drop]);
  const motion = useAnimatedStyle(() => ({transform: [{translateY: drop.get()}]}), [drop]);
  return <Animated.View {...props} style={[style, motion]} />;
}
