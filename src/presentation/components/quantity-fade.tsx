import { createContext, type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '../theme/metrics';

const START_OPACITY = 0.35;

/** One animated value drives every quantity on the screen. */
export const QuantityOpacityContext = createContext<Animated.Value | number>(1);

export function useQuantityFade(): { opacity: Animated.Value; startFade: () => void } {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  function startFade(): void {
    if (isMotionReduced) return;
    opacity.setValue(START_OPACITY);
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }

  return { opacity, startFade };
}

export function QuantityFade({ children }: PropsWithChildren): ReactNode {
  const opacity = useContext(QuantityOpacityContext);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
