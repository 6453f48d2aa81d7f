import type { Storage } from '@fsc/client/platform';
import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

const MOST_READ_ONE_BY_ONE = 20;

const store = createStore('field-service-records', 'values');

/** Each request costs far more than its value does, so a whole cache is read as one range of keys. */
function getAsRange(wanted: string[]): Promise<(string | undefined)[]> {
  const inOrder = wanted.toSorted();
  const range = IDBKeyRange.bound(inOrder[0], inOrder.at(-1));
  return store('readonly', async (table) => {
    const [found, values] = await Promise.all([
      promisifyRequest(table.getAllKeys(range)),
      promisifyRequest<string[]>(table.getAll(range)),
    ]);
    const byKey = new Map(found.map((key, index) => [key, values[index]]));
    return wanted.map((key) => byKey.get(key));
  });
}

export const storage: Storage = {
  async getAllKeys(prefix = '') {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (table) => promisifyRequest(table.getAllKeys(range)));
    return keys.filter((key) => typeof key === 'string');
  },
  async getMany(wanted) {
    const isFew = wanted.length <= MOST_READ_ONE_BY_ONE;
    const values = await (isFew ? getMany<string>(wanted, store) : getAsRange(wanted));
    return Object.fromEntries(wanted.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: (entries) => setMany(Object.entries(entries), store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
