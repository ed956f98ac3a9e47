import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses the page colour for the track, so that it shows on a card. */
  isOnCard?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnCard,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnCard && styles.trackOnCard]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="quantity" colour={isSelected ? 'accentForeground' : 'textSecondary'} isCentred>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
    backgroundColor: colours.surface,
  },
  trackOnCard: { backgroundColor: colours.background },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button - TRACK_PADDING,
  },
  selected: { backgroundColor: colours.accent },
}));
