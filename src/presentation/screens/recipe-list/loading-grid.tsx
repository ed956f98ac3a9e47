import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/presentation/components/card';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { CARD_PHOTO_ASPECT_RATIO } from './recipe-card';
import { useGridLayout } from './use-grid-layout';

const SKELETON_ROW_COUNT = 3;

export function LoadingGrid(): ReactNode {
  const styles = useStyles();
  const { columnCount, paddingHorizontal } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading your recipes" style={[styles.grid, { paddingHorizontal }]}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <Card>
            <View style={styles.photo} />
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    paddingTop: SPACING.sm,
    overflow: 'hidden',
  },
  cell: { padding: SPACING.sm },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO, backgroundColor: colours.divider },
  line: {
    width: '70%',
    height: 12,
    margin: SPACING.lg,
    marginTop: 0,
    borderRadius: RADII.chip,
    backgroundColor: colours.divider,
  },
  titleLine: { width: '45%', height: 16, marginTop: SPACING.lg, marginBottom: SPACING.sm },
}));
