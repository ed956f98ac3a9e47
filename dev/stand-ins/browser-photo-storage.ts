import type { PhotoSource, PhotoStorage } from '@/application/ports/photo-storage';
import { resolveCoverUri } from '@/infrastructure/example-cover-assets';

async function readSourceBase64(source: PhotoSource): Promise<string> {
  if (source.kind === 'base64') return source.base64;
  const response = await fetch(source.kind === 'file' ? source.uri : await resolveCoverUri(source.cover));
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Keeps each photo in localStorage as base64, with its `photoUri` as the key. */
export const browserPhotoStorage: PhotoStorage = {
  savePhoto: async (source, photoUri) => localStorage.setItem(photoUri, await readSourceBase64(source)),
  deletePhoto: (photoUri) => {
    localStorage.removeItem(photoUri);
    return Promise.resolve();
  },
  readBase64: (photoUri) => Promise.resolve(localStorage.getItem(photoUri)),
  resolveUri: (photoUri) => `data:image/jpeg;base64,${localStorage.getItem(photoUri) ?? ''}`,
};
