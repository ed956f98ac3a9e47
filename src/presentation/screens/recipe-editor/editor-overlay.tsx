import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ScreenHeader } from '@/presentation/components/screen-header';
import { FADE_DURATION_MS } from '@/presentation/theme/metrics';
import { useColours } from '@/presentation/theme/theme';

const ENTERING = FadeIn.duration(FADE_DURATION_MS);

interface EditorOverlayProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A page that covers the editor. Unlike a native modal, it lets focus move to and from it with the keyboard open. */
export function EditorOverlay({ children, ...headerProps }: EditorOverlayProps): ReactNode {
  const colours = useColours();
  return (
    <Animated.View
      entering={ENTERING}
      onAccessibilityEscape={headerProps.onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colours.background }]}
    >
      <ScreenHeader {...headerProps} />
      {children}
    </Animated.View>
  );
}
