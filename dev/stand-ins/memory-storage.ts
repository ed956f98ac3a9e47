import type { KeyValueStorage } from '@/application/ports/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    getItems: (keys) => Promise.resolve(keys.map((key) => [key, entries.get(key) ?? null] as const)),
    setItem: (key, value) => {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      entries.delete(key);
      return Promise.resolve();
    },
  };
}
