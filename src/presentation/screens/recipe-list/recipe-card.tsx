import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNIT_SYSTEM_LABELS } from '@/domain/quantities/units';
import { formatYield } from '@/domain/recipes/format-yield';
import type { Recipe } from '@/domain/recipes/recipe';
import { AppText } from '@/presentation/components/app-text';
import { Badge } from '@/presentation/components/badge';
import { Card } from '@/presentation/components/card';
import { RecipePhoto } from '@/presentation/components/recipe-photo';
import { RowSurface } from '@/presentation/components/row-surface';
import { SPACING } from '@/presentation/theme/metrics';

export const CARD_PHOTO_ASPECT_RATIO = 1.85;

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <RecipePhoto recipe={recipe} illustrationSize={92} style={styles.photo} />
        <View style={styles.badges}>
          <Badge variant="overlay" text={formatYield(recipe)} />
          <View>
            <Badge variant="overlay" text={UNIT_SYSTEM_LABELS[recipe.unitSystem]} />
          </View>
        </View>
      </View>
      <RowSurface colour={recipe.rowColourDefault} style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {recipe.title}
        </AppText>
        {recipe.tagline !== '' && (
          <AppText colour="textSecondary" numberOfLines={2} style={styles.tagline}>
            {recipe.tagline}
          </AppText>
        )}
      </RowSurface>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  badges: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: 6,
  },
  texts: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tagline: { fontSize: 14, lineHeight: 20 },
});
