import type { ExampleCover } from '@/domain/recipes/examples';

export type PhotoSource =
  { kind: 'file'; uri: string } | { kind: 'base64'; base64: string } | { kind: 'example'; cover: ExampleCover };

/** A `photoUri` is relative to the document directory. Every asynchronous method rejects on an I/O failure. */
export interface PhotoStorage {
  /** Copies `source` to a new file at `photoUri`. */
  savePhoto: (source: PhotoSource, photoUri: string) => Promise<void>;
  /** Resolves without effect when the file is missing. */
  deletePhoto: (photoUri: string) => Promise<void>;
  /** Resolves to null when the file is missing. */
  readBase64: (photoUri: string) => Promise<string | null>;
  /** Returns the absolute URI that an image component loads. */
  resolveUri: (photoUri: string) => string;
}
