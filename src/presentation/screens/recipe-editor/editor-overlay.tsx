import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '@/presentation/components/screen-header';
import { useColours } from '@/presentation/theme/theme';

import { FadeInView } from './fade-in-view';

interface EditorOverlayProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A page that covers the editor. Unlike a native modal, it lets focus move to and from it with the keyboard open. */
export function EditorOverlay({ children, ...headerProps }: EditorOverlayProps): ReactNode {
  const colours = useColours();
  return (
    <FadeInView
      onAccessibilityEscape={headerProps.onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colours.background }]}
    >
      <ScreenHeader {...headerProps} />
      {children}
    </FadeInView>
  );
}
