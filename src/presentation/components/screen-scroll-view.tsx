import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { COLUMN_STYLE } from './column-style';

/** The scrolling body of a single-column screen. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN_STYLE, flexGrow: 1 } });
