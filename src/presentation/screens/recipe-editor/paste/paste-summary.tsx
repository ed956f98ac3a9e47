import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParsedRecipe, ParsedRow } from '@/domain/parsing/parse-recipe-text';
import { formatYield } from '@/domain/recipes/format-yield';
import { AppText } from '@/presentation/components/app-text';
import { Badge } from '@/presentation/components/badge';
import { Card } from '@/presentation/components/card';
import { formatCount } from '@/presentation/components/describe-row-counts';
import { SPACING } from '@/presentation/theme/metrics';

export function PasteSummary({ recipe }: { recipe: ParsedRecipe }): ReactNode {
  const { title, servings, yieldLabel, rows } = recipe;
  const reviewCount = rows.filter((row) => row.needsReview).length;
  const formatRowCount = (kind: ParsedRow['kind']): string =>
    formatCount(rows.filter((row) => row.kind === kind).length, kind);

  return (
    <Card accessible style={styles.card}>
      <AppText variant="heading" colour={title === '' ? 'textSecondary' : 'text'} numberOfLines={2}>
        {title === '' ? 'No title yet' : title}
      </AppText>
      <View style={styles.badges}>
        {servings !== null && <Badge text={formatYield({ servings, yieldLabel })} />}
        <Badge text={formatRowCount('ingredient')} />
        <Badge text={formatRowCount('step')} />
        {reviewCount > 0 && <Badge variant="plus" text={`${reviewCount} to check`} />}
      </View>
      {reviewCount > 0 && (
        <AppText variant="caption" colour="textSecondary">
          Anything unclear is kept as typed, and marked for you in the editor.
        </AppText>
      )}
      {servings === null && (
        <AppText variant="caption" colour="textSecondary">
          {"It doesn't say how many it makes. You can set that next."}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
