import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { FREE_RECIPE_LIMIT } from '@/domain/recipes/limits';
import { useHasPlus } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { CoverPair } from '@/presentation/components/cover-pair';
import { Icon } from '@/presentation/components/icon';
import { PlusGradient } from '@/presentation/components/plus-gradient';
import { useAnnouncement } from '@/presentation/hooks/use-announcement';
import type { UpgradeReason } from '@/presentation/navigation/routes';
import { FADE_DURATION_MS, RADII, SHADOWS, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

/** The height of the hero's lower edge that the benefit list covers. */
export const HERO_OVERLAP = SPACING.xxl;

/** Window heights. A short window omits the artwork, so that every benefit is visible. A tall one has larger text. */
const SHORT_WINDOW_HEIGHT = 660;
const TALL_WINDOW_HEIGHT = 1000;
/** The height of everything on the screen except the artwork. */
const CONTENT_HEIGHT = 590;
const MAX_COVER_WIDTH = 300;

const REASON_SENTENCES: Record<UpgradeReason, string> = {
  'recipe-limit': `You've filled your ${FREE_RECIPE_LIMIT} free recipes.\nMake room for the rest.`,
  pdf: 'Turn this recipe into a page.\nPrint it or pass it on.',
  send: 'Send this recipe to a friend.\nThey can import it for free.',
  settings: 'Keep every recipe you love.\nShare the best ones.',
};

const ACTIVE_SENTENCE = "It's all yours.\nThank you, and happy cooking!";

export function UpgradeHero({ reason }: { reason: UpgradeReason }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasPlus = useHasPlus();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  const coverWidth = Math.min(width * 0.35, (height - CONTENT_HEIGHT) * 0.8, MAX_COVER_WIDTH);
  useAnnouncement(hasPlus ? ACTIVE_SENTENCE : undefined);

  return (
    <PlusGradient style={styles.hero}>
      {height > SHORT_WINDOW_HEIGHT && (
        <View style={[styles.artwork, { marginBottom: SPACING.md + coverWidth * 0.1 }]}>
          <CoverPair coverWidth={coverWidth} />
          {hasPlus && (
            <Animated.View entering={ZoomIn.duration(FADE_DURATION_MS)} style={styles.activeBadge}>
              <Icon name="checkmark" size={28} colour="plusBadgeForeground" />
            </Animated.View>
          )}
        </View>
      )}
      <AppText
        variant="display"
        colour="photoOverlayForeground"
        role="heading"
        maxFontSizeMultiplier={1.2}
        isCentred
        style={isTall && styles.largeTitle}
      >
        Pottle Plus
      </AppText>
      <AppText variant={isTall ? 'instruction' : 'body'} colour="photoOverlayForeground" isCentred>
        {hasPlus ? ACTIVE_SENTENCE : REASON_SENTENCES[reason]}
      </AppText>
    </PlusGradient>
  );
}

const useStyles = createThemedStyles((colours) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: HERO_OVERLAP + SPACING.lg,
  },
  artwork: { alignItems: 'center' },
  largeTitle: { fontSize: 52, lineHeight: 64, letterSpacing: -1.2 },
  activeBadge: {
    position: 'absolute',
    bottom: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADII.pill,
    backgroundColor: colours.plusBadge,
    boxShadow: SHADOWS.floating,
  },
}));
