import type { ReactNode } from 'react';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChoiceChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice that has too many options for a `SegmentedControl`. */
export function ChoiceChip({ label, accessibilityLabel, isSelected, onPress }: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="quantity" colour={isSelected ? 'accentForeground' : 'text'} numberOfLines={1} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: 280,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.accent },
}));
