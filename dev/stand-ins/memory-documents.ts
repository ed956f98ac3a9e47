import type { Documents } from '@/application/ports/documents';

export function createMemoryDocuments(): Documents {
  return { pickFile: () => Promise.resolve(null) };
}
