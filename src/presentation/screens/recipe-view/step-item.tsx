import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberedStep } from '@/domain/recipes/group-rows';
import type { RowColour } from '@/domain/recipes/row-colours';
import type { SegmentPosition } from '@/presentation/components/card-segment';
import { RowSurface } from '@/presentation/components/row-surface';
import { StepNumber } from '@/presentation/components/step-number';
import { StepText } from '@/presentation/components/step-text';
import { RADII, SPACING } from '@/presentation/theme/metrics';

interface StepItemProps extends Pick<SegmentPosition, 'isLast'> {
  step: NumberedStep;
  colour: RowColour | null;
  followsIngredient: boolean;
}

export function StepItem({ step, colour, followsIngredient, isLast }: StepItemProps): ReactNode {
  return (
    <RowSurface
      accessible
      colour={colour}
      style={[
        styles.step,
        colour !== null && styles.coloured,
        followsIngredient && styles.spaced,
        isLast && styles.last,
      ]}
    >
      <StepNumber value={step.stepNumber} />
      <StepText text={step.text} variant="body" style={styles.text} />
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: SPACING.sm },
  coloured: { marginBottom: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.input },
  spaced: { marginTop: SPACING.md },
  last: { marginBottom: SPACING.sm },
  text: { flex: 1, paddingTop: 2 },
});
