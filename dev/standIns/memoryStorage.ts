import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** `beforeWrite` runs for each key and may throw, which leaves a partial write. */
export function createMemoryStorage(
  beforeWrite: (key: string, value: string | null) => void = () => {},
): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        beforeWrite(key, value);
        values.set(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        beforeWrite(key, null);
        values.delete(key);
      }
    },
    getAllKeys: async () => [...values.keys()],
  };
}
