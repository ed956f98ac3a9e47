import { File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/application/ports/photo-storage';

import { resolveCoverUri } from './example-cover-assets';

/** Reads `Paths.document` on every call, because its absolute path changes across iOS updates. */
function getPhotoFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

export const devicePhotoStorage: PhotoStorage = {
  async savePhoto(source, photoUri) {
    const destination = getPhotoFile(photoUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    if (source.kind === 'base64') {
      destination.write(source.base64, { encoding: 'base64' });
      return;
    }
    const sourceUri = source.kind === 'file' ? source.uri : await resolveCoverUri(source.cover);
    await new File(sourceUri).copy(destination);
  },

  // The Promise constructor turns the synchronous API's exceptions into rejections.
  deletePhoto: (photoUri) =>
    new Promise((resolve) => {
      const file = getPhotoFile(photoUri);
      if (file.exists) file.delete();
      resolve();
    }),

  async readBase64(photoUri) {
    const file = getPhotoFile(photoUri);
    return file.exists ? file.base64() : null;
  },

  resolveUri: (photoUri) => getPhotoFile(photoUri).uri,
};
