import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectOwnRecipeCount } from '@/application/recipes/recipe-store';
import { FREE_RECIPE_LIMIT } from '@/domain/recipes/limits';
import { useHasPlus, useRecipeStore } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { Badge } from '@/presentation/components/badge';
import { SectionLabel } from '@/presentation/components/section-label';
import { SPACING } from '@/presentation/theme/metrics';

/** The label above the cards, with the free-limit count. */
export function LibrarySummary(): ReactNode {
  const hasPlus = useHasPlus();
  const ownRecipeCount = useRecipeStore(selectOwnRecipeCount);
  const hasExamples = useRecipeStore((state) => state.recordsById.size) > ownRecipeCount;
  if (hasPlus) return <SectionLabel text="Your cookbook" />;

  const isAtLimit = ownRecipeCount >= FREE_RECIPE_LIMIT;
  const sentences = [
    isAtLimit && 'Your free cookbook is full.',
    hasExamples && `The examples don't count towards your ${FREE_RECIPE_LIMIT}.`,
  ];
  const caption = sentences.filter(Boolean).join(' ');
  return (
    <View>
      <SectionLabel
        text="Your cookbook"
        trailing={
          <View>
            <Badge variant={isAtLimit ? 'plus' : 'tinted'} text={`${ownRecipeCount} of ${FREE_RECIPE_LIMIT}`} />
          </View>
        }
      />
      {caption !== '' && (
        <AppText variant="caption" colour="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: -SPACING.sm, paddingBottom: SPACING.md } });
