import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/presentation/components/app-text';
import { RecipePhoto } from '@/presentation/components/recipe-photo';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles, useColours } from '@/presentation/theme/theme';

import { TWO_COLUMN_STYLES } from './two-column-styles';
import type { RecipeViewPartProps } from './recipe-view-props';
import { YieldStepper } from './yield-stepper';

/** Height of the narrow layout's photo, including the part that the panel overlaps. */
export function usePhotoHeight(): number {
  return useSafeAreaInsets().top + Math.max(150, Math.round(useWindowDimensions().height * 0.29));
}

/** Photo, title, tagline and stepper: stacked when narrow, side by side when wide. */
export function RecipeHeader({ record: { recipe }, actions }: RecipeViewPartProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const photoHeight = usePhotoHeight();

  return (
    <View style={isWide ? [TWO_COLUMN_STYLES.columns, styles.wideHeader] : styles.narrowHeader}>
      <View style={isWide && TWO_COLUMN_STYLES.left}>
        <RecipePhoto
          recipe={recipe}
          illustrationSize={104}
          style={isWide ? styles.widePhoto : { height: photoHeight }}
        />
        {!isWide && recipe.photoUri !== null && (
          <LinearGradient
            colors={[colours.scrim, 'transparent']}
            style={[styles.statusBarScrim, { height: insets.top * 2 }]}
          />
        )}
      </View>
      <View style={isWide ? TWO_COLUMN_STYLES.right : styles.panel}>
        <AppText variant="title" role="heading" style={isWide && styles.wideTitle}>
          {recipe.title}
        </AppText>
        {recipe.tagline !== '' && (
          <AppText colour="textSecondary" style={isWide && styles.wideTagline}>
            {recipe.tagline}
          </AppText>
        )}
        <View style={[styles.stepper, isWide && styles.wideStepper]}>
          <YieldStepper onTransformChange={actions.changeTransform} onOpenScaleSheet={actions.openScaleSheet} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  narrowHeader: { marginHorizontal: -SPACING.lg },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.75 },
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: 20,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colours.background,
  },
  stepper: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  wideHeader: { alignItems: 'center', paddingBottom: SPACING.sm },
  widePhoto: { aspectRatio: 1.9, borderRadius: RADII.sheet },
  wideTitle: { fontSize: 38, lineHeight: 46, letterSpacing: -0.9 },
  wideTagline: { fontSize: 18, lineHeight: 26 },
  wideStepper: { maxWidth: 380 },
}));
