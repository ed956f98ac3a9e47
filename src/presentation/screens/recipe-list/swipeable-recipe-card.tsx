import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { UNIT_SYSTEM_LABELS } from '@/domain/quantities/units';
import { formatYield } from '@/domain/recipes/format-yield';
import type { Recipe } from '@/domain/recipes/recipe';
import { AppText } from '@/presentation/components/app-text';
import { Icon } from '@/presentation/components/icon';
import { Touchable } from '@/presentation/components/touchable';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { RecipeCard } from './recipe-card';

const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 110;

interface SwipeableRecipeCardProps {
  recipe: Recipe;
  onOpen: (recipe: Recipe) => void;
  onDelete: (recipe: Recipe) => void;
}

/** Adds the card's gestures: press to open; swipe or an accessibility action to delete. */
export function SwipeableRecipeCard({ recipe, onOpen, onDelete }: SwipeableRecipeCardProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const labelParts = [recipe.title, recipe.tagline, formatYield(recipe), UNIT_SYSTEM_LABELS[recipe.unitSystem]];

  // The list recycles this component for other recipes.
  useEffect(() => {
    if (!isSwipedRef.current) return;
    // reset() moves the card back at once, but only close() disables the tap gesture that cancels presses.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
    isSwipedRef.current = false;
  }, [recipe.id]);

  function animateScale(targetScale: number): void {
    if (!isMotionReduced) scale.set(withTiming(targetScale, { duration: PRESS_DURATION_MS }));
  }

  function requestDelete(): void {
    swipeableRef.current?.close();
    onDelete(recipe);
  }

  function renderDeleteAction(): ReactNode {
    return (
      <Touchable label={`Delete ${recipe.title}`} onPress={requestDelete} style={styles.deleteAction}>
        <Icon name="trash-outline" size={24} colour="accentForeground" />
        <AppText variant="quantity" colour="accentForeground">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      containerStyle={styles.stretched}
      childrenContainerStyle={styles.cell}
    >
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={requestDelete}
        onPress={() => {
          if (!isSwipedRef.current) onOpen(recipe);
        }}
        onPressIn={() => animateScale(PRESSED_SCALE)}
        onPressOut={() => animateScale(1)}
        style={styles.stretched}
      >
        <Animated.View style={[styles.stretched, scaleStyle]}>
          <RecipeCard recipe={recipe} />
        </Animated.View>
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stretched: { flexGrow: 1 },
  cell: { flexGrow: 1, padding: SPACING.sm },
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 96,
    paddingHorizontal: SPACING.md,
    margin: SPACING.sm,
    marginLeft: 0,
    borderRadius: RADII.card,
    backgroundColor: colours.danger,
  },
}));
