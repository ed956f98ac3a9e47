import type { ReactNode } from 'react';

import type { Recipe } from '@/domain/recipes/recipe';
import { useRecipeStore } from '@/presentation/app-context';
import { ConfirmDialog } from '@/presentation/components/confirm-dialog';
import { useToast } from '@/presentation/components/toast';
import { playHaptic } from '@/presentation/haptics';

export function DeleteRecipeDialog({ recipe, onClose }: { recipe: Recipe; onClose: () => void }): ReactNode {
  const deleteRecipe = useRecipeStore((state) => state.deleteRecipe);
  const showToast = useToast();

  async function deleteAndReport(): Promise<void> {
    playHaptic('warning');
    onClose();
    const result = await deleteRecipe(recipe.id);
    showToast(
      result.ok
        ? { message: 'Recipe deleted' }
        : { message: "The recipe couldn't be deleted. Please try again.", isError: true },
    );
  }

  const consequence = recipe.isExample ? 'You can restore the original example in Settings.' : "This can't be undone.";
  return (
    <ConfirmDialog
      title="Delete this recipe?"
      message={`“${recipe.title}” will be removed from your cookbook. ${consequence}`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={() => void deleteAndReport()}
      onCancel={onClose}
    />
  );
}
