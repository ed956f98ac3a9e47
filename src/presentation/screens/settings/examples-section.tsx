import type { ReactNode } from 'react';

import { listMissingExamples, type RecipeState } from '@/application/recipes/recipe-store';
import { useRecipeStore } from '@/presentation/app-context';
import { IconRowButton } from '@/presentation/components/icon-row';
import { useExampleRestore } from '@/presentation/hooks/use-example-restore';

import { SettingsSection } from './settings-section';

function describeMissingExamples(state: RecipeState): string {
  const titles = listMissingExamples(state).map(({ recipe }) => recipe.title);
  return titles.length === 0 ? 'Both are in your cookbook' : `Brings back ${titles.join(' and ')}`;
}

export function ExamplesSection(): ReactNode {
  const isLibraryLoaded = useRecipeStore((state) => state.loadStatus === 'ready');
  const description = useRecipeStore(describeMissingExamples);
  const { isRestoring, restoreExamples } = useExampleRestore();

  // Until the library loads, every example appears to be missing.
  if (!isLibraryLoaded) return null;
  return (
    <SettingsSection title="Cookbook">
      <IconRowButton
        icon="refresh-outline"
        title="Restore example recipes"
        description={description}
        isBusy={isRestoring}
        onPress={restoreExamples}
      />
    </SettingsSection>
  );
}
