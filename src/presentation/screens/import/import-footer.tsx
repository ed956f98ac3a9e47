import { type ReactNode, useState } from 'react';

import { FREE_RECIPE_LIMIT } from '@/domain/recipes/limits';
import type { SharedRecipeFile } from '@/domain/sharing/recipe-file-schema';
import { useHasPlus, useRecipeStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { Footer } from '@/presentation/components/footer';
import { Notice } from '@/presentation/components/notice';
import { useToast } from '@/presentation/components/toast';
import { playHaptic } from '@/presentation/haptics';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';
import { useUpgradeRequest } from '@/presentation/hooks/use-upgrade-request';
import { STORAGE_ERROR_MESSAGES } from '@/presentation/messages/storage-errors';
import { useAppNavigation } from '@/presentation/navigation/routes';

const LIMIT_MESSAGE = `You've filled your ${FREE_RECIPE_LIMIT} free recipes, so importing this one needs Plus.`;

export function ImportFooter({ file }: { file: SharedRecipeFile }): ReactNode {
  const loadStatus = useRecipeStore((state) => state.loadStatus);
  const loadRecipes = useRecipeStore((state) => state.loadRecipes);

  // The free limit is unknown until the library has loaded.
  return (
    <Footer>
      {loadStatus === 'failed' ? (
        <>
          <Notice isError message="Your recipes didn't load, so this one can't be added yet." />
          <Button label="Retry" icon="refresh" onPress={() => void loadRecipes()} />
        </>
      ) : (
        <ImportAction file={file} isLibraryLoading={loadStatus === 'loading'} />
      )}
    </Footer>
  );
}

function ImportAction({ file, isLibraryLoading }: { file: SharedRecipeFile; isLibraryLoading: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const insertRecipe = useRecipeStore((state) => state.insertRecipe);
  // The recipe store does not notify subscribers of a purchase, so this subscribes to the entitlement too.
  const hasPlus = useHasPlus();
  const isAtLimit = useRecipeStore((state) => !hasPlus && state.isAtLimit());
  const requestUpgrade = useUpgradeRequest();
  const showToast = useToast();
  const { isRunning, runAction } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function finishImport(recipeId: string): void {
    playHaptic('success');
    showToast({ message: 'Added to your cookbook' });
    if (!navigation.isFocused()) return;
    const isEditorOpen = navigation.getState().routes.some(({ name }) => name === 'RecipeEditor');
    if (isEditorOpen) navigation.goBack();
    else navigation.replace('RecipeView', { recipeId });
  }

  async function importRecipe(): Promise<void> {
    setErrorMessage(null);
    const { photoBase64 } = file;
    const result = await insertRecipe(file, photoBase64 === null ? null : { kind: 'base64', base64: photoBase64 });
    if (result.ok) finishImport(result.value.recipe.id);
    else if (result.error !== 'limit-reached') setErrorMessage(STORAGE_ERROR_MESSAGES[result.error]);
    else if (await requestUpgrade('recipe-limit')) await importRecipe();
  }

  return (
    <>
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      {isAtLimit && !isRunning && <Notice message={LIMIT_MESSAGE} />}
      <Button
        label="Import"
        icon="download-outline"
        isBusy={isRunning || isLibraryLoading}
        onPress={() => runAction(importRecipe)}
      />
    </>
  );
}
