import { type ReactNode, useDeferredValue, useState } from 'react';

import { useRecipeStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { EmptyState } from '@/presentation/components/empty-state';
import { Screen } from '@/presentation/components/screen';
import { ScreenScrollView } from '@/presentation/components/screen-scroll-view';
import { SearchField } from '@/presentation/components/search-field';
import { useExampleRestore } from '@/presentation/hooks/use-example-restore';

import { LibraryNotices } from './library-notices';
import { ListHeader } from './list-header';
import { LoadingGrid } from './loading-grid';
import { NewRecipeButton } from './new-recipe-button';
import { RecipeGrid } from './recipe-grid';

export function RecipeListScreen(): ReactNode {
  const loadStatus = useRecipeStore((state) => state.loadStatus);
  const isEmpty = useRecipeStore((state) => state.recordsById.size === 0);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasRecipes = loadStatus === 'ready' && !isEmpty;

  return (
    <Screen>
      <ListHeader>
        {hasRecipes && <SearchField label="Search your recipes" value={query} onChangeText={setQuery} />}
      </ListHeader>
      {loadStatus === 'loading' && <LoadingGrid />}
      {loadStatus === 'failed' && <LoadFailureState />}
      {loadStatus === 'ready' && isEmpty && <EmptyLibraryState />}
      {hasRecipes && <RecipeGrid query={deferredQuery} />}
      {hasRecipes && <NewRecipeButton isFloating />}
    </Screen>
  );
}

function LoadFailureState(): ReactNode {
  const loadRecipes = useRecipeStore((state) => state.loadRecipes);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="warning"
        title="Your recipes didn't load"
        message="Nothing has been changed or deleted. Give it another go."
      >
        <Button label="Retry" icon="refresh" onPress={() => void loadRecipes()} />
      </EmptyState>
    </ScreenScrollView>
  );
}

function EmptyLibraryState(): ReactNode {
  const { isRestoring, restoreExamples } = useExampleRestore();
  return (
    <ScreenScrollView>
      <LibraryNotices />
      <EmptyState
        illustration="fryingPan"
        title="No recipes yet"
        message="Add one you love, then cook it for two or for twenty."
      >
        <NewRecipeButton />
        <Button variant="text" label="Restore example recipes" isBusy={isRestoring} onPress={restoreExamples} />
      </EmptyState>
    </ScreenScrollView>
  );
}
