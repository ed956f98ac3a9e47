import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterRecipes } from '@/domain/recipes/filter-recipes';
import type { Recipe, RecipeRecord } from '@/domain/recipes/recipe';
import { useRecipeStore } from '@/presentation/app-context';
import { EmptyState } from '@/presentation/components/empty-state';
import { FLASH_LIST_DEFAULTS } from '@/presentation/components/flash-list-defaults';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { MIN_BUTTON_HEIGHT, SPACING } from '@/presentation/theme/metrics';

import { DeleteRecipeDialog } from './delete-recipe-dialog';
import { LibraryNotices } from './library-notices';
import { LibrarySummary } from './library-summary';
import { SwipeableRecipeCard } from './swipeable-recipe-card';
import { useGridLayout } from './use-grid-layout';

function listNewestFirst(recordsById: ReadonlyMap<string, RecipeRecord>): Recipe[] {
  return Array.from(recordsById.values(), (record) => record.recipe).reverse();
}

function GridHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <LibraryNotices />
      <LibrarySummary />
    </View>
  );
}

function NoMatchState(): ReactNode {
  return (
    <EmptyState
      illustration="magnifier"
      title="No recipes match"
      message="Try another word from the title or tagline."
    />
  );
}

export function RecipeGrid({ query }: { query: string }): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { columnCount, paddingHorizontal } = useGridLayout();
  const recipes = listNewestFirst(useRecipeStore((state) => state.recordsById));
  const listRef = useRef<FlashListRef<Recipe>>(null);
  const [recipeToDelete, setRecipeToDelete] = useState<Recipe | null>(null);
  const newestRecipeId = recipes[0]?.id;

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, newestRecipeId]);

  function openRecipe(recipe: Recipe): void {
    navigation.navigate('RecipeView', { recipeId: recipe.id });
  }

  return (
    <>
      <FlashList
        {...FLASH_LIST_DEFAULTS}
        ref={listRef}
        data={filterRecipes(recipes, query)}
        numColumns={columnCount}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => (
          <SwipeableRecipeCard recipe={item} onOpen={openRecipe} onDelete={setRecipeToDelete} />
        )}
        ListHeaderComponent={GridHeader}
        ListEmptyComponent={NoMatchState}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal, paddingBottom: insets.bottom + MIN_BUTTON_HEIGHT + SPACING.xxl }}
      />
      {recipeToDelete && <DeleteRecipeDialog recipe={recipeToDelete} onClose={() => setRecipeToDelete(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm, paddingHorizontal: SPACING.sm },
});
