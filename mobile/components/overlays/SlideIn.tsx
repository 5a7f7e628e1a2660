import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ENTRANCE_MS } from '@/constants/theme';

const START_OFFSET = 48;

/** Rises into position when mounted. Reanimated skips the motion if the system asks for reduced motion. */
export function SlideIn({ style, ...props }: ViewProps): ReactNode {
  const offset = useSharedValue(START_OFFSET);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ENTRANCE_MS })), [offset]);
  return <Animated.View style={[style, motion]} {...props} />;
}
