import type { Result } from '@/domain/result';

export type PhotoOrigin = 'camera' | 'library';
export type PhotoPickerError = 'permission-denied' | 'photo-failed';

/** The value is the URI of a temporary, upright JPEG of at most 1600 px on the long edge, or null for no photo. */
export type PhotoPickerResult = Result<string | null, PhotoPickerError>;

export interface PhotoPicker {
  /** The value is null when the user cancels. */
  pickPhoto: (origin: PhotoOrigin) => Promise<PhotoPickerResult>;
  /** Returns the result of a `pickPhoto` call that Android interrupted by destroying the app's activity. */
  recoverPendingPhoto: () => Promise<PhotoPickerResult>;
  /** False once the system has cleared the temporary file at `uri`. */
  isPhotoAvailable: (uri: string) => boolean;
}
