import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoOrigin, PhotoPickerError, PhotoPickerResult } from '@/application/ports/photo-picker';
import { useDependencies } from '@/presentation/app-context';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';

import { USER_CHANGE, useRecipeForm } from '../form/form-hooks';
import type { DraftAutosave } from '../use-draft-autosave';

export type PhotoError = PhotoPickerError | 'photo-expired';

export interface PhotoSelection {
  isProcessing: boolean;
  error: PhotoError | null;
  pickPhoto: (origin: PhotoOrigin) => void;
  removePhoto: () => void;
}

interface PhotoSelectionOptions extends Pick<DraftAutosave, 'setIsPickingPhoto'> {
  hasStoredPhoto: boolean;
  /** True when the form comes from a draft that was saved with the camera or photo library open. */
  hasInterruptedPick: boolean;
}

export function usePhotoSelection({
  hasStoredPhoto,
  hasInterruptedPick,
  setIsPickingPhoto,
}: PhotoSelectionOptions): PhotoSelection {
  const { getValues, setValue } = useRecipeForm();
  const { photoPicker } = useDependencies();
  const { isRunning, runAction } = useExclusiveAction();
  const [error, setError] = useState<PhotoError | null>(() => {
    const uri = getValues('newPhotoUri');
    return uri === null || photoPicker.isPhotoAvailable(uri) ? null : 'photo-expired';
  });

  function applyResult(result: PhotoPickerResult): void {
    setError(result.ok ? null : result.error);
    if (result.ok && result.value !== null) setValue('newPhotoUri', result.value, USER_CHANGE);
  }

  const restoreDraftPhoto = useEffectEvent(() => {
    if (error === 'photo-expired') setValue('newPhotoUri', null, USER_CHANGE);
    if (hasInterruptedPick) runAction(async () => applyResult(await photoPicker.recoverPendingPhoto()));
  });
  useEffect(() => restoreDraftPhoto(), []);

  return {
    isProcessing: isRunning,
    error,
    pickPhoto: (origin) =>
      runAction(async () => {
        await setIsPickingPhoto(true);
        applyResult(await photoPicker.pickPhoto(origin));
        await setIsPickingPhoto(false);
      }),
    removePhoto: () => {
      setError(null);
      setValue('newPhotoUri', null, USER_CHANGE);
      setValue('isStoredPhotoRemoved', hasStoredPhoto, USER_CHANGE);
    },
  };
}
