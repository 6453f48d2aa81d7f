import type { Storage } from '@fsc/client/platform';

/**
 * async-storage binds one SQL parameter for each key, and the system's SQLite before Android 12
 * rejects a statement with more than 999. A full cache has over 1,000 keys.
 */
const MAX_KEYS_PER_CALL = 999;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_CALL));
  }
  return batches;
}

/** `setMany` is not batched: it must stay atomic, and a sync reply is well under the limit. */
export function createBatchedStorage(storage: Storage): Storage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: (entries) => storage.setMany(entries),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
    },
  };
}
