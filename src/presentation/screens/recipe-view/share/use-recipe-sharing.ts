import { useEffect, useRef, useState } from 'react';

import { type ShareAction, type ShareError, shareRecipe } from '@/application/sharing/share-recipe';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { RecipeTransform } from '@/domain/recipes/transform-recipe';
import { useDependencies, useSettingsStore } from '@/presentation/app-context';

type SharingOutcome = 'shared' | 'failed' | 'cancelled';

interface RecipeSharing {
  runningAction: ShareAction | null;
  error: ShareError | null;
  startSharing: (action: ShareAction) => Promise<SharingOutcome>;
  /** Clears `error`, and cancels an export whose file is not ready yet. */
  resetSharing: () => void;
}

export function useRecipeSharing(record: RecipeRecord, transform: RecipeTransform): RecipeSharing {
  const dependencies = useDependencies();
  const showFractions = useSettingsStore((state) => state.settings.showFractions);
  const abortControllerRef = useRef<AbortController>(null);
  const [runningAction, setRunningAction] = useState<ShareAction | null>(null);
  const [error, setError] = useState<ShareError | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startSharing(action: ShareAction): Promise<SharingOutcome> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setError(null);
    setRunningAction(action);

    const result = await shareRecipe(dependencies, { action, record, transform, showFractions, signal });
    setRunningAction(null);
    if (signal.aborted) return 'cancelled';
    if (result.ok) return 'shared';
    setError(result.error);
    return 'failed';
  }

  function resetSharing(): void {
    abortControllerRef.current?.abort();
    setError(null);
  }

  return { runningAction, error, startSharing, resetSharing };
}
