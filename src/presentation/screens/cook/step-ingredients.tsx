import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CookStep, findMentionedIngredients } from '@/domain/recipes/list-cook-steps';
import type { IngredientRow } from '@/domain/recipes/row';
import { AppText } from '@/presentation/components/app-text';
import { useDisplayedIngredient } from '@/presentation/components/displayed-recipe';
import { SectionLabel } from '@/presentation/components/section-label';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

/** The amounts of the ingredients that a step mentions. */
export function StepIngredients({ step }: { step: CookStep }): ReactNode {
  const styles = useStyles();
  const ingredients = findMentionedIngredients(step).filter(({ quantity }) => quantity !== null);
  if (ingredients.length === 0) return null;
  return (
    <View>
      <SectionLabel text="From the ingredient list" />
      <View style={styles.chips}>
        {ingredients.map((row) => (
          <IngredientChip key={row.id} row={row} />
        ))}
      </View>
    </View>
  );
}

function IngredientChip({ row }: { row: IngredientRow }): ReactNode {
  const styles = useStyles();
  const { measurement } = useDisplayedIngredient(row);
  return (
    <AppText style={styles.chip}>
      <AppText variant="bodyBold" colour="accent">
        {measurement}
      </AppText>
      {`  ${row.name}`}
    </AppText>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: colours.background,
  },
}));
