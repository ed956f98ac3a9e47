/** Every method rejects when the device's storage fails. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  /** Pairs a missing or unreadable key with null. */
  getItems: (keys: readonly string[]) => Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
