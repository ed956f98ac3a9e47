import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColourToken } from '../theme/colours';
import { RADII, SPACING } from '../theme/metrics';
import { useColours } from '../theme/theme';
import { AppText } from './app-text';

const VARIANTS = {
  tinted: { background: 'accentContainer', foreground: 'accent' },
  overlay: { background: 'photoOverlay', foreground: 'photoOverlayForeground' },
  plus: { background: 'plusBadge', foreground: 'plusBadgeForeground' },
} satisfies Record<string, { background: ColourToken; foreground: ColourToken }>;

export function Badge({ text, variant = 'tinted' }: { text: string; variant?: keyof typeof VARIANTS }): ReactNode {
  const colours = useColours();
  const { background, foreground } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colours[background] }]}>
      <AppText variant="captionBold" colour={foreground} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
