import type { ReactNode } from 'react';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';

interface QuantityChipProps {
  /** A formatted measurement. An empty one keeps the chip's width, so that names stay aligned. */
  text: string;
  isOnColouredRow: boolean;
}

export function QuantityChip({ text, isOnColouredRow }: QuantityChipProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="quantity"
      colour="accent"
      isCentred
      style={[styles.chip, text !== '' && (isOnColouredRow ? styles.onColouredRow : styles.filled)]}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    minWidth: 84,
    maxWidth: 176,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colours.accentContainer },
  onColouredRow: { backgroundColor: colours.surface },
}));
