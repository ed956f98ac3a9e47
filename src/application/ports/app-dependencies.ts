import type { Billing } from './billing';
import type { Documents } from './documents';
import type { KeyValueStorage } from './key-value-storage';
import type { PhotoPicker } from './photo-picker';
import type { PhotoStorage } from './photo-storage';

/** What an entry point passes to the app. */
export interface AppDependencies {
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  documents: Documents;
  billing: Billing;
  createId: () => string;
  /** Applies `theme` to system-drawn interface such as the keyboard, pickers and the share sheet. */
  setNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
}
