import type { PhotoSource, PhotoStorage } from '@/application/ports/photo-storage';

export interface MemoryPhotoStorage extends PhotoStorage {
  /** Base64 content by `photoUri`. */
  files: Map<string, string>;
}

const JPEG_SIGNATURE = '\xff\xd8\xff';

/** A file or cover becomes a JPEG signature followed by its name, so that tests can tell photos apart. */
function encodeSource(source: PhotoSource): string {
  if (source.kind === 'base64') return source.base64;
  return btoa(JPEG_SIGNATURE + (source.kind === 'file' ? source.uri : source.cover));
}

export function createMemoryPhotoStorage(): MemoryPhotoStorage {
  const files = new Map<string, string>();
  return {
    files,
    savePhoto: (source, photoUri) => {
      files.set(photoUri, encodeSource(source));
      return Promise.resolve();
    },
    deletePhoto: (photoUri) => {
      files.delete(photoUri);
      return Promise.resolve();
    },
    readBase64: (photoUri) => Promise.resolve(files.get(photoUri) ?? null),
    resolveUri: (photoUri) => `file:///documents/${photoUri}`,
  };
}
