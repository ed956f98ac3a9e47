import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** Separates the rows of a card. */
export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colours) => ({
  card: { borderRadius: RADII.card, backgroundColor: colours.surface, boxShadow: SHADOWS.card, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colours.divider },
}));
