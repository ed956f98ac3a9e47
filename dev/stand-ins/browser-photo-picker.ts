import type { PhotoPicker } from '@/application/ports/photo-picker';
import { createFailure } from '@/domain/result';
import { devicePhotoPicker } from '@/infrastructure/device-photo-picker';

export function createBrowserPhotoPicker(parameters: URLSearchParams): PhotoPicker {
  if (parameters.get('photo') !== 'denied') return devicePhotoPicker;
  return { pickPhoto: () => Promise.resolve(createFailure('permission-denied')) };
}
