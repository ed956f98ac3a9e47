import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CookStep } from '@/domain/recipes/list-cook-steps';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { useDisplayedRecipe } from '@/presentation/components/displayed-recipe';
import { RowSurface } from '@/presentation/components/row-surface';
import { StepText } from '@/presentation/components/step-text';
import { useAnnouncement } from '@/presentation/hooks/use-announcement';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { StepIngredients } from './step-ingredients';

const SWIPE_ACTIVATION_DISTANCE = 24;
const SWIPE_DISTANCE = 64;

interface StepPageProps {
  step: CookStep;
  stepCount: number;
  onSwipe: (stepOffset: 1 | -1) => void;
}

export function StepPage({ step, stepCount, onSwipe }: StepPageProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { recipe } = useDisplayedRecipe();
  const progressText = `Step ${step.stepNumber} of ${stepCount}`;
  useAnnouncement(`${progressText}. ${step.text}`);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.page}>
        <View accessible role="progressbar" aria-label={progressText} style={styles.progress}>
          <AppText variant="label" colour="accent">
            {progressText}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * step.stepNumber) / stepCount}%` }]} />
          </View>
        </View>
        <Card style={styles.stretched}>
          <RowSurface colour={step.colour ?? recipe.rowColourDefault} style={styles.stretched}>
            <ScrollView
              key={step.id}
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, isWide && styles.wideContent]}
            >
              <View style={styles.heading}>
                <AppText aria-hidden variant="title" colour="accentForeground" isCentred style={styles.number}>
                  {step.stepNumber}
                </AppText>
                <AppText variant="heading" colour="textSecondary" numberOfLines={2} style={styles.stretched}>
                  {step.headingText}
                </AppText>
              </View>
              <StepText text={step.text} variant="instruction" />
              <StepIngredients step={step} />
            </ScrollView>
          </RowSurface>
        </Card>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colours) => ({
  page: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  stretched: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  track: { flex: 1, borderRadius: RADII.pill, backgroundColor: colours.divider },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colours.accent },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  wideContent: { padding: 48 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: { minWidth: 52, padding: 10, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colours.accent },
}));
