import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/presentation/components/app-text';
import { Badge } from '@/presentation/components/badge';
import { Card } from '@/presentation/components/card';
import { Illustration } from '@/presentation/components/illustration';
import { SectionLabel } from '@/presentation/components/section-label';
import { SPACING } from '@/presentation/theme/metrics';

import { useRecipeForm } from '../form/form-hooks';

export function RowsLabel(): ReactNode {
  const { control } = useRecipeForm();
  const reviewCount = useWatch({
    control,
    name: 'rows',
    compute: (rows) => rows.filter((row) => row.needsReview).length,
  });
  return (
    <SectionLabel
      text="Ingredients and method"
      trailing={
        reviewCount > 0 && (
          <View>
            <Badge variant="plus" text={`${reviewCount} to check`} />
          </View>
        )
      }
    />
  );
}

export function NoRowsCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <Illustration name="bowl" size={48} />
      <AppText variant="bodyBold" isCentred>
        What goes in first?
      </AppText>
      <AppText variant="caption" colour="textSecondary" isCentred>
        Add ingredients, steps and headings below.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg } });
