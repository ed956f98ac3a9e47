import type { PhotoPicker } from '@/application/ports/photo-picker';
import { createSuccess } from '@/domain/result';

export function createFakePhotoPicker(): PhotoPicker {
  return {
    pickPhoto: (origin) => Promise.resolve(createSuccess(`file:///cache/${origin}.jpg`)),
    recoverPendingPhoto: () => Promise.resolve(createSuccess(null)),
    isPhotoAvailable: () => true,
  };
}
