import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasQuantity } from '@/domain/quantities/amount';
import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { convertButterSticksToMass } from '@/domain/recipes/convert-ingredient';
import type { IngredientRow } from '@/domain/recipes/row';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { SPACING } from '@/presentation/theme/metrics';

function explainAmount(row: IngredientRow): { title: string; message: string } {
  if (row.unit === 'pinch') {
    return {
      title: 'A pinch is a pinch',
      message: "It's the same in UK, US and metric kitchens: about a sixteenth of a teaspoon.",
    };
  }
  if (!hasQuantity(row)) {
    return {
      title: "This one's up to you",
      message: "There's no number to convert, so it stays the same at any size. Edit the recipe to give it an amount.",
    };
  }
  const butterMass = convertButterSticksToMass(row);
  if (butterMass !== null) {
    return {
      title: `That's ${formatMeasurement(butterMass, { showFractions: false, unitSystem: 'metric' })}`,
      message: 'A US stick of butter is 4 oz, or half a cup.',
    };
  }
  return {
    title: 'Counted, not measured',
    message: 'A count is the same in UK, US and metric. When you scale the recipe, it rounds to the nearest half.',
  };
}

/** Explains a count, pinch or text amount, none of which has another unit. */
export function UnconvertibleAmount({ row }: { row: IngredientRow }): ReactNode {
  const { title, message } = explainAmount(row);
  return (
    <Card style={styles.card}>
      <AppText variant="heading">{title}</AppText>
      <AppText colour="textSecondary">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, marginTop: SPACING.sm, padding: SPACING.lg } });
