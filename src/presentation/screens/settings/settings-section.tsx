import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/presentation/components/card';
import { SectionLabel } from '@/presentation/components/section-label';
import { SPACING } from '@/presentation/theme/metrics';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel text={title} />
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.xs } });
