import { randomUUID } from 'node:crypto';

import { createLibraryEntries, type LibrarySeed } from '../sample-library';
import { createFakeBilling } from '../stand-ins/fake-billing';
import { createFakePhotoPicker } from '../stand-ins/fake-photo-picker';
import { createMemoryDocuments } from '../stand-ins/memory-documents';
import { createMemoryPhotoStorage } from '../stand-ins/memory-photo-storage';
import { createMemoryStorage } from '../stand-ins/memory-storage';

/** Creates the stand-in ports of one simulated device. */
export function createTestDependencies(seed: LibrarySeed = {}) {
  return {
    storage: createMemoryStorage(createLibraryEntries(seed)),
    photoStorage: createMemoryPhotoStorage(),
    photoPicker: createFakePhotoPicker(),
    documents: createMemoryDocuments(),
    billing: createFakeBilling(),
    createId: (): string => randomUUID(),
    setNativeTheme: jest.fn(),
    regionCode: null as string | null,
  };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
