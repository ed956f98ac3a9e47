import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRecipeStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { useUpgradeRequest } from '@/presentation/hooks/use-upgrade-request';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { RADII, SHADOWS, SPACING } from '@/presentation/theme/metrics';

export function NewRecipeButton({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isAtLimit = useRecipeStore((state) => state.isAtLimit);
  const requestUpgrade = useUpgradeRequest();
  const position = { right: insets.right + SPACING.lg, bottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) };

  async function openEditor(): Promise<void> {
    if (!isAtLimit() || (await requestUpgrade('recipe-limit'))) navigation.navigate('RecipeEditor', { recipeId: null });
  }

  return (
    <Button
      label="New recipe"
      icon="add"
      onPress={() => void openEditor()}
      style={isFloating && [styles.floating, position]}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
