import type { Storage } from '@fsc/client/platform';
import { chunk } from 'es-toolkit';

/**
 * async-storage binds one SQL parameter for each key, and the system's SQLite before Android 12
 * rejects a statement with more than 999. A full cache has over 1,000 keys.
 */
const MAX_KEYS_PER_CALL = 999;

/** `setMany` is not batched: it must stay atomic, and a sync reply is well under the limit. */
export function createBatchedStorage(storage: Storage): Storage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: (entries) => storage.setMany(entries),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },
    async removeMany(keys) {
      for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(batch);
    },
  };
}
