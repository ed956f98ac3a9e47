import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies, useDraftStore } from '@/presentation/app-context';

import { useRecipeForm } from './form/form-hooks';

const DEBOUNCE_DELAY_MS = 350;

export interface DraftAutosave {
  hasWriteFailed: boolean;
  /** Resolves once the draft is stored, when it is safe to leave for the camera. */
  setIsPickingPhoto: (isPickingPhoto: boolean) => Promise<void>;
  /** Deletes the draft and stops storing it. */
  closeDraft: () => void;
}

/** Stores the form as a draft after each pause in typing and when the app leaves the foreground. */
export function useDraftAutosave(recipeId: string | null, restoredDraftId: string | null): DraftAutosave {
  const { getValues, subscribe } = useRecipeForm();
  const { createId } = useDependencies();
  const saveDraft = useDraftStore((state) => state.saveDraft);
  const deleteDraft = useDraftStore((state) => state.deleteDraft);
  const [id] = useState(() => restoredDraftId ?? createId());
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const statusRef = useRef({
    isDirty: false,
    isPickingPhoto: false,
    isStored: restoredDraftId !== null,
    isClosed: false,
  });

  async function deleteStoredDraft(): Promise<void> {
    if (!statusRef.current.isStored) return;
    statusRef.current.isStored = false;
    await deleteDraft(id);
  }

  async function synchroniseDraft(): Promise<void> {
    const { isDirty, isPickingPhoto, isClosed } = statusRef.current;
    const hasUnsavedWork = !isClosed && (isDirty || isPickingPhoto || restoredDraftId !== null);
    if (!hasUnsavedWork) return deleteStoredDraft();

    statusRef.current.isStored = true;
    const saved = await saveDraft({ id, recipeId, isPickingPhoto, form: getValues() });
    setHasWriteFailed(!saved.ok);
  }

  const handleSynchroniseRequest = useEffectEvent(() => void synchroniseDraft());
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty }) => {
        statusRef.current.isDirty = isDirty === true;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleSynchroniseRequest, DEBOUNCE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleSynchroniseRequest();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [subscribe]);

  return {
    hasWriteFailed,
    setIsPickingPhoto: (isPickingPhoto) => {
      statusRef.current.isPickingPhoto = isPickingPhoto;
      return synchroniseDraft();
    },
    closeDraft: () => {
      statusRef.current.isClosed = true;
      void deleteStoredDraft();
    },
  };
}
