import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdjacentValues } from '@/domain/scaling/scale-steps';
import { Card } from '@/presentation/components/card';
import { IconButton } from '@/presentation/components/icon-button';
import { playHaptic } from '@/presentation/haptics';
import { SPACING } from '@/presentation/theme/metrics';

interface StepperProps extends PropsWithChildren, AdjacentValues {
  /** Completes the buttons' labels: "Increase yield". */
  valueName: string;
  onChange: (value: number) => void;
}

/** Decrease and increase buttons around `children`, which show the value. */
export function Stepper({ valueName, previousValue, nextValue, onChange, children }: StepperProps): ReactNode {
  function changeValue(value: number | null): void {
    if (value === null) return;
    playHaptic('selection');
    onChange(value);
  }

  return (
    <Card style={styles.card}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Decrease ${valueName}`}
        isDisabled={previousValue === null}
        onPress={() => changeValue(previousValue)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        variant="tinted"
        icon="add"
        label={`Increase ${valueName}`}
        isDisabled={nextValue === null}
        onPress={() => changeValue(nextValue)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  value: { flex: 1 },
});
