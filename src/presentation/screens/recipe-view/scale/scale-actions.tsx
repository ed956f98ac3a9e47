import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createCopyTitle } from '@/domain/recipes/create-copy-title';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import { findBoundsError, IDENTITY_TRANSFORM, type RecipeTransform } from '@/domain/recipes/transform-recipe';
import { useRecipeStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { ButtonRow } from '@/presentation/components/button-row';
import { Notice } from '@/presentation/components/notice';
import { useToast } from '@/presentation/components/toast';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';
import { useUpgradeRequest } from '@/presentation/hooks/use-upgrade-request';
import { STORAGE_ERROR_MESSAGES } from '@/presentation/messages/storage-errors';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

import { useUndoableReplace } from '../use-undoable-replace';
import { BOUNDS_ERROR_MESSAGES } from './scale-messages';

interface ScaleActionsProps {
  record: RecipeRecord;
  transform: RecipeTransform;
  transformed: RecipeRecord;
  isValid: boolean;
  hasChanges: boolean;
  onTransformChange: (transform: RecipeTransform) => void;
  closeSheet: () => Promise<void>;
}

export function ScaleActions({
  record,
  transform,
  transformed,
  isValid,
  hasChanges,
  onTransformChange,
  closeSheet,
}: ScaleActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const insertRecipe = useRecipeStore((state) => state.insertRecipe);
  const replaceWithUndo = useUndoableReplace(record);
  const requestUpgrade = useUpgradeRequest();
  const showToast = useToast();
  const { runAction } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const boundsError = findBoundsError(transformed);
  const canStore = isValid && boundsError === null;

  async function applyToRecipe(): Promise<void> {
    const replaced = await replaceWithUndo(transformed);
    if (!replaced.ok) {
      setErrorMessage(replaced.error);
      return;
    }
    onTransformChange(IDENTITY_TRANSFORM);
    await closeSheet();
    replaced.value.showUndoToast('Recipe updated');
  }

  async function applyToDisplay(): Promise<void> {
    onTransformChange(hasChanges ? transform : IDENTITY_TRANSFORM);
    await closeSheet();
  }

  /** Resolves to false when the free limit prevented the attempt. */
  async function attemptCopy(showError: (message: string) => void): Promise<boolean> {
    const { title, photoUri } = record.recipe;
    const content = { ...transformed, recipe: { ...transformed.recipe, title: createCopyTitle(title) } };
    const inserted = await insertRecipe(content, photoUri === null ? null : { kind: 'stored', photoUri });
    if (!inserted.ok) {
      if (inserted.error === 'limit-reached') return false;
      showError(STORAGE_ERROR_MESSAGES[inserted.error]);
      return true;
    }
    await closeSheet();
    navigation.replace('RecipeView', { recipeId: inserted.value.recipe.id });
    showToast({ message: 'Saved as a copy' });
    return true;
  }

  async function saveCopy(): Promise<void> {
    if (await attemptCopy(setErrorMessage)) return;
    // Keeps the chosen size on screen in case the user declines the upgrade.
    await applyToDisplay();
    if (await requestUpgrade('recipe-limit')) await attemptCopy((message) => showToast({ message, isError: true }));
  }

  return (
    <>
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      {boundsError !== null && (
        <Notice message={`${BOUNDS_ERROR_MESSAGES[boundsError]} You can still use this size just for now.`} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Save as copy"
          isDisabled={!canStore}
          onPress={() => runAction(saveCopy)}
          style={styles.button}
        />
        <Button
          label="Apply to recipe"
          isDisabled={!canStore || !hasChanges}
          onPress={() => runAction(applyToRecipe)}
          style={styles.button}
        />
      </ButtonRow>
      <Button
        variant="text"
        label="Use just for now"
        isDisabled={!isValid}
        onPress={() => runAction(applyToDisplay)}
        style={styles.textButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
  textButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
