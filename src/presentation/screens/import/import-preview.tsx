import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UNIT_SYSTEM_LABELS } from '@/domain/quantities/units';
import { formatYield } from '@/domain/recipes/format-yield';
import { createPhotoDataUri } from '@/domain/sharing/photo-data';
import type { SharedRecipeFile } from '@/domain/sharing/recipe-file-schema';
import { AppText } from '@/presentation/components/app-text';
import { Card, Divider } from '@/presentation/components/card';
import { describeRowCounts, formatCount } from '@/presentation/components/describe-row-counts';
import { IconRow } from '@/presentation/components/icon-row';
import { RecipePhoto } from '@/presentation/components/recipe-photo';
import { RowSurface } from '@/presentation/components/row-surface';
import { SPACING } from '@/presentation/theme/metrics';

export function ImportPreview({ file: { recipe, rows, photoBase64 } }: { file: SharedRecipeFile }): ReactNode {
  return (
    <Card style={styles.card}>
      <RecipePhoto
        recipe={{ ...recipe, photoUri: null }}
        previewUri={createPhotoDataUri(photoBase64)}
        illustrationSize={104}
        style={styles.photo}
      />
      <RowSurface colour={recipe.rowColourDefault} style={styles.titles}>
        <AppText variant="title" role="heading">
          {recipe.title}
        </AppText>
        {recipe.tagline !== '' && <AppText colour="textSecondary">{recipe.tagline}</AppText>}
      </RowSurface>
      <Divider />
      <IconRow
        isProminent
        icon="list-outline"
        title={formatCount(rows.length, 'row')}
        description={describeRowCounts(rows, ['ingredient', 'step', 'heading'])}
      />
      <Divider />
      <IconRow
        isProminent
        icon="restaurant-outline"
        title={formatYield(recipe)}
        description={`${UNIT_SYSTEM_LABELS[recipe.unitSystem]} measures`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginTop: SPACING.sm },
  photo: { flexGrow: 1, minHeight: 150 },
  titles: { padding: SPACING.lg },
});
