import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION } from '../../global/theme';

const SLIDE_DISTANCE = 32;

/** A view that slides up into position as it mounts. Reanimated skips this under reduced motion. */
export default function SlideInView({ style, ...props }) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
