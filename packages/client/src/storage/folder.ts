import { attempt, isNil } from 'es-toolkit';
import type { Storage } from '../platform';

/** Saved with every value. A release that changes a stored shape raises it and migrates on read. */
const FORMAT = 1;

interface Stored<Value> {
  format: number;
  value: Value;
}

/** The values under one name in storage: a key for each, and a counter of writes. */
export interface Folder<Value> {
  readRevision: () => Promise<number>;
  listKeys: () => Promise<string[]>;
  /** Leaves out what is missing or damaged. */
  read: (keys: string[]) => Promise<[string, Value][]>;
  write: (entries: [string, Value][], revision: number) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}

export function openFolder<Value>(storage: Storage, name: string): Folder<Value> {
  const prefix = `${name}/`;
  const revisionKey = `${name}#revision`;

  async function read(keys: string[]): Promise<[string, Value][]> {
    if (keys.length === 0) return [];
    try {
      const texts = await storage.getMany(keys.map((key) => prefix + key));
      return keys.flatMap((key): [string, Value][] => {
        const [, stored] = attempt((): Stored<Value> | null =>
          JSON.parse(texts[prefix + key] ?? 'null'),
        );
        return isNil(stored?.value) ? [] : [[key, stored.value]];
      });
    } catch {
      // Storage fails a whole read for the sake of one value, so the others are read by themselves.
      return keys.length > 1 ? (await Promise.all(keys.map((key) => read([key])))).flat() : [];
    }
  }

  return {
    async readRevision() {
      const stored = await storage.getMany([revisionKey]);
      return Number(stored[revisionKey]) || 0;
    },
    async listKeys() {
      const keys = await storage.getAllKeys(prefix);
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read,
    write(entries, revision) {
      const texts = entries.map(([key, value]): [string, string] => [
        prefix + key,
        JSON.stringify({ format: FORMAT, value }),
      ]);
      return storage.setMany({ ...Object.fromEntries(texts), [revisionKey]: String(revision) });
    },
    async remove(keys) {
      if (keys.length > 0) await storage.removeMany(keys.map((key) => prefix + key));
    },
  };
}
