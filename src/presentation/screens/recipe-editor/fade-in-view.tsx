import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/presentation/theme/metrics';

const FADE_IN = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: FADE_DURATION_MS };

/** Fades in on mount, except under Reduce Motion. Its inputs can take focus from the first frame. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && FADE_IN]} />;
}
