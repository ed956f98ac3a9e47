import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/application/ports/key-value-storage';

/** Pairs an unreadable key with null. Rejects only when no key can be read. */
async function readItemsIndividually(keys: readonly string[]): ReturnType<KeyValueStorage['getItems']> {
  const results = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
  if (results.every(({ status }) => status === 'rejected')) throw new Error(`None of ${keys.length} keys is readable`);
  const values = results.map((result) => (result.status === 'fulfilled' ? result.value : null));
  return keys.map((key, index) => [key, values[index] ?? null] as const);
}

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  // multiGet rejects as a whole when one value is unreadable, such as a corrupt file on iOS.
  getItems: (keys) => AsyncStorage.multiGet(keys).catch(() => readItemsIndividually(keys)),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
