import type { Result } from '@/domain/result';

export type PhotoOrigin = 'camera' | 'library';
export type PhotoPickerError = 'permission-denied' | 'photo-failed';

export interface PhotoPicker {
  /** Resolves to the URI of a temporary JPEG of at most 1600 px on the long edge, or to null when cancelled. */
  pickPhoto: (origin: PhotoOrigin) => Promise<Result<string | null, PhotoPickerError>>;
}
