import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

/** The body of a `Sheet`. Applies the bottom inset unless a `Footer` follows. */
export function SheetScrollView({ children, hasFooter }: PropsWithChildren<{ hasFooter?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasFooter ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg } });
