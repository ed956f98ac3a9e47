import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMeasurement } from '@/domain/quantities/format-measurement';
import type { IngredientRow } from '@/domain/recipes/row';
import { AppText } from '@/presentation/components/app-text';
import { useDisplayedIngredient, useDisplayedRecipe } from '@/presentation/components/displayed-recipe';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';
import { SPACING } from '@/presentation/theme/metrics';

/** Fits a name and its previous amount, so that rows keep their height when an amount changes. */
const MIN_ROW_HEIGHT = 58;

export function PreviewRow({ row }: { row: IngredientRow }): ReactNode {
  const { recipe } = useDisplayedRecipe();
  const { measurement, hint } = useDisplayedIngredient(row);
  const previousMeasurement = formatMeasurement(row, useFormatOptions(recipe.unitSystem));
  const previousText = previousMeasurement === measurement ? null : `was ${previousMeasurement}`;

  return (
    <View
      accessible
      aria-label={[row.name, measurement, hint, previousText].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.name}>
        <AppText>{row.name}</AppText>
        {previousText !== null && (
          <AppText variant="caption" colour="textSecondary">
            {previousText}
          </AppText>
        )}
      </View>
      <View style={styles.amount}>
        <AppText variant="bodyBold" colour="accent" style={styles.amountText}>
          {measurement}
        </AppText>
        {hint !== null && (
          <AppText variant="caption" colour="textSecondary" style={styles.amountText}>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  amount: { maxWidth: '55%' },
  amountText: { textAlign: 'right' },
});
