import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const PLUS_GRADIENT_COLOURS = ['#2856DE', '#14287A'] as const;

/** The backdrop of Pottle Plus, in both colour schemes. Text on it uses `photoOverlayForeground`. */
export function PlusGradient({ style, children }: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <LinearGradient colors={PLUS_GRADIENT_COLOURS} style={style}>
      {children}
    </LinearGradient>
  );
}
