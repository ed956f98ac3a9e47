import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/presentation/theme/metrics';

/** Fades in on mount, except under Reduce Motion. Its inputs can take focus from the first frame. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
