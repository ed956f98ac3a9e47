import type { RecipeRecord } from '@/domain/recipes/recipe';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { useRecipeStore } from '@/presentation/app-context';
import { useToast } from '@/presentation/components/toast';
import { playHaptic } from '@/presentation/haptics';
import { STORAGE_ERROR_MESSAGES } from '@/presentation/messages/storage-errors';

interface Replacement {
  /** To be called after the sheet has closed, because a sheet covers the toast. */
  showUndoToast: (message: string) => void;
}

/** Returns a function that overwrites `record`. Its error is a user-facing message. */
export function useUndoableReplace(record: RecipeRecord): (replacement: RecipeRecord) => Promise<Result<Replacement>> {
  const replaceRecord = useRecipeStore((state) => state.replaceRecord);
  const showToast = useToast();

  async function undoReplacement(stored: RecipeRecord): Promise<void> {
    const undone = await replaceRecord(stored, record);
    if (undone.ok) return;
    const retryUndo = undone.error === 'write-failed' ? () => void undoReplacement(stored) : undefined;
    showToast({ message: STORAGE_ERROR_MESSAGES[undone.error], isError: true, onUndo: retryUndo });
  }

  return async (replacement) => {
    const stored = await replaceRecord(record, replacement);
    if (!stored.ok) return createFailure(STORAGE_ERROR_MESSAGES[stored.error]);
    return createSuccess({
      showUndoToast: (message: string) => {
        playHaptic('success');
        showToast({ message, onUndo: () => void undoReplacement(stored.value) });
      },
    });
  };
}
