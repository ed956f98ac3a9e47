import type { PhotoPicker } from '@/application/ports/photo-picker';
import { createFailure } from '@/domain/result';
import { devicePhotoPicker } from '@/infrastructure/device-photo-picker';

/** Keyed by the value of the `photo` scenario parameter. */
const PICKER_FAULTS: Record<string, PhotoPicker['pickPhoto']> = {
  denied: () => Promise.resolve(createFailure('permission-denied')),
  failing: () => Promise.resolve(createFailure('photo-failed')),
  pending: () => new Promise(() => undefined),
};

/** Picks and resizes with the device adapter. Its results are object URLs, which expire when the page reloads. */
export function createBrowserPhotoPicker(parameters: URLSearchParams): PhotoPicker {
  const pickPhoto = PICKER_FAULTS[parameters.get('photo') ?? ''] ?? devicePhotoPicker.pickPhoto;
  const pickedUris = new Set<string | null>();
  return {
    pickPhoto: async (origin) => {
      const result = await pickPhoto(origin);
      if (result.ok) pickedUris.add(result.value);
      return result;
    },
    recoverPendingPhoto: devicePhotoPicker.recoverPendingPhoto,
    isPhotoAvailable: (uri) => pickedUris.has(uri),
  };
}
