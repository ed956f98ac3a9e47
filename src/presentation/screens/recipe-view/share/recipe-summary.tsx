import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeRecord } from '@/domain/recipes/recipe';
import { AppText } from '@/presentation/components/app-text';
import { describeRowCounts } from '@/presentation/components/describe-row-counts';
import { RecipePhoto } from '@/presentation/components/recipe-photo';
import { RADII, SPACING } from '@/presentation/theme/metrics';

export function RecipeSummary({ record: { recipe, rows } }: { record: RecipeRecord }): ReactNode {
  return (
    <View accessible style={styles.summary}>
      <RecipePhoto recipe={recipe} illustrationSize={44} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {recipe.title}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {describeRowCounts(rows, ['ingredient', 'step'])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  photo: { width: 88, height: 72, borderRadius: RADII.card },
  texts: { flex: 1 },
});
