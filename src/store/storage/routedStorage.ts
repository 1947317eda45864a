import { partition } from 'es-toolkit/array/partition';
import { pick } from 'es-toolkit/object/pick';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { isDeviceKey } from './keys';

/** Presents both storages as one key space, routed by key prefix. */
export function createRoutedStorage(
  recordStorage: KeyValueStorage,
  deviceStorage: KeyValueStorage,
): KeyValueStorage {
  function routeKeys(allKeys: string[]) {
    const [deviceKeys, recordKeys] = partition(allKeys, isDeviceKey);
    return [
      { storage: recordStorage, keys: recordKeys },
      { storage: deviceStorage, keys: deviceKeys },
    ].filter(route => route.keys.length > 0);
  }

  return {
    async getMany(allKeys) {
      const results = await Promise.all(
        routeKeys(allKeys).map(({ storage, keys }) => storage.getMany(keys)),
      );
      return { ...results[0], ...results[1] };
    },
    async setMany(entries) {
      for (const { storage, keys } of routeKeys(Object.keys(entries))) {
        await storage.setMany(pick(entries, keys));
      }
    },
    async removeMany(allKeys) {
      for (const { storage, keys } of routeKeys(allKeys)) {
        await storage.removeMany(keys);
      }
    },
    async getAllKeys() {
      return [
        ...(await recordStorage.getAllKeys()),
        ...(await deviceStorage.getAllKeys()),
      ];
    },
  };
}
