import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type FieldErrors, get } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { RecipeStoreError } from '@/application/recipes/recipe-store';
import type { RecipeForm } from '@/domain/editing/recipe-form';
import type { RecipeContent, RecipeRecord } from '@/domain/recipes/recipe';
import type { Result } from '@/domain/result';
import { useRecipeStore } from '@/presentation/app-context';
import { playHaptic } from '@/presentation/haptics';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';
import { useUpgradeRequest } from '@/presentation/hooks/use-upgrade-request';
import { STORAGE_ERROR_MESSAGES } from '@/presentation/messages/storage-errors';
import { useAppNavigation } from '@/presentation/navigation/routes';

import { useRecipeForm } from './form/form-hooks';
import { DETAIL_FIELD_NAMES } from './form/form-text-field';

interface RecipeSaveOptions {
  /** Null inserts a new recipe. */
  recipeId: string | null;
  /** Called when the first error is in a row. */
  onInvalidRow: (rowIndex: number) => void;
  onSaved: () => void;
}

interface RecipeSave {
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  saveRecipe: () => void;
}

/** Validates and stores the form, then leaves the editor for Recipe View. */
export function useRecipeSave({ recipeId, onInvalidRow, onSaved }: RecipeSaveOptions): RecipeSave {
  const { getValues, handleSubmit, setFocus } = useRecipeForm();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const insertRecipe = useRecipeStore((state) => state.insertRecipe);
  const updateRecipe = useRecipeStore((state) => state.updateRecipe);
  const requestUpgrade = useUpgradeRequest();
  const { isRunning, runAction } = useExclusiveAction();
  const [savedRecipeId, setSavedRecipeId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // An effect runs after the render that removes the exit guard. It waits for focus, in case Import has opened on top.
  useEffect(() => {
    if (savedRecipeId === null || !isFocused) return;
    const parentRoute = navigation.getState().routes.at(-2);
    if (parentRoute?.name === 'RecipeView') navigation.goBack();
    else navigation.replace('RecipeView', { recipeId: savedRecipeId });
  }, [isFocused, navigation, savedRecipeId]);

  function writeContent(content: RecipeContent): Promise<Result<RecipeRecord, RecipeStoreError>> {
    const { newPhotoUri, isStoredPhotoRemoved } = getValues();
    const newPhoto = newPhotoUri === null ? null : ({ kind: 'file', uri: newPhotoUri } as const);
    if (recipeId === null) return insertRecipe(content, newPhoto);
    return updateRecipe(recipeId, content, newPhoto ?? (isStoredPhotoRemoved ? null : 'unchanged'));
  }

  async function storeContent(content: RecipeContent): Promise<void> {
    let result = await writeContent(content);
    const isLimitReached = !result.ok && result.error === 'limit-reached';
    if (isLimitReached && (await requestUpgrade('recipe-limit'))) result = await writeContent(content);

    if (result.ok) {
      playHaptic('success');
      onSaved();
      setSavedRecipeId(result.value.recipe.id);
    } else if (result.error !== 'limit-reached') {
      setErrorMessage(STORAGE_ERROR_MESSAGES[result.error]);
    }
  }

  function reportErrors(errors: FieldErrors<RecipeForm>): void {
    playHaptic('warning');
    const fieldName = DETAIL_FIELD_NAMES.find((name) => get(errors, name) !== undefined);
    if (fieldName === undefined) onInvalidRow(getValues('rows').findIndex((_, index) => errors.rows?.[index]));
    else setFocus(fieldName);
  }

  function saveRecipe(): void {
    Keyboard.dismiss();
    setErrorMessage(null);
    runAction(handleSubmit(storeContent, reportErrors));
  }

  const isSaved = savedRecipeId !== null;
  return { isSaving: isRunning || isSaved, isSaved, errorMessage, saveRecipe };
}
