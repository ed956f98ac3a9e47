import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { COLUMN_STYLE } from './column-style';

/** The fixed action bar of a screen or sheet, clear of the home indicator. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.background,
  },
  content: { ...COLUMN_STYLE, gap: SPACING.sm },
}));
