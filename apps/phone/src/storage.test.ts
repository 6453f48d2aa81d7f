import type { Storage } from '@fsc/client/platform';
import { syncLimits } from '@fsc/domain/sync/protocol';
import { expect, test } from 'vitest';
import { createBatchedStorage } from './storage';

const SQLITE_MAX_VARIABLE_NUMBER = 999;

const cacheKeys = Array.from({ length: syncLimits.complaintsPerDevice }, (_, index) => `${index}`);
const cacheEntries = Object.fromEntries(cacheKeys.map((key) => [key, `value ${key}`]));

function checkVariableCount(keys: string[]) {
  if (keys.length > SQLITE_MAX_VARIABLE_NUMBER) throw new Error('too many SQL variables');
}

/** A stand-in for async-storage on Android 11 that holds a full cache. */
function createFullStorage(): Storage {
  const values = new Map(Object.entries(cacheEntries));
  return {
    getAllKeys: async () => [...values.keys()],
    setMany: async () => {},
    async getMany(keys) {
      checkVariableCount(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async removeMany(keys) {
      checkVariableCount(keys);
      for (const key of keys) values.delete(key);
    },
  };
}

test('getMany reads more keys than one SQLite statement can bind', async () => {
  const storage = createBatchedStorage(createFullStorage());
  expect(await storage.getMany(cacheKeys)).toEqual(cacheEntries);
});

test('removeMany removes more keys than one SQLite statement can bind', async () => {
  const storage = createBatchedStorage(createFullStorage());
  await storage.removeMany(cacheKeys);
  expect(await storage.getAllKeys()).toEqual([]);
});
