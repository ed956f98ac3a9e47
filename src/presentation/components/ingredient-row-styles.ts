import { StyleSheet } from 'react-native';

import { MIN_BUTTON_HEIGHT, SPACING } from '../theme/metrics';

/** `row` holds a control's icon and `summary`, which holds a `QuantityChip` and `IngredientTexts`. */
export const INGREDIENT_ROW_STYLES = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
