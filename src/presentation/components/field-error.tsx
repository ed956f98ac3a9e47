import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { SPACING } from '../theme/metrics';
import { AppText } from './app-text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText variant="caption" colour="danger" role="alert" style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs } });
