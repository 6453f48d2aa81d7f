import { difference, noop } from 'es-toolkit';
import { atom, type Atom } from 'jotai/vanilla';
import type { Host } from '../host';
import type { ShelfNews } from '../platform';
import { openFolder } from './folder';

export type Entries<Value> = ReadonlyMap<string, Value>;

interface Edit<Value> {
  put?: [key: string, value: Value][];
  remove?: string[];
}

/** A map that is kept in storage, mirrored in an atom, and shared by every tab. */
export interface Shelf<Value> {
  entries: Atom<Entries<Value>>;
  /** The keys whose stored values cannot be read. They stay in storage until replaced or removed. */
  damaged: Atom<string[]>;
  /**
   * Saves an edit and then shows it. `makeEdit` sees every earlier edit from any tab, and gets a
   * stored counter that only ever rises.
   */
  change: (makeEdit: (current: Entries<Value>, revision: number) => Edit<Value>) => Promise<void>;
  /** The entries, once this tab has caught up with the others. */
  read: () => Promise<Entries<Value>>;
  /** Frees storage. The entries stay in memory for as long as the app runs. */
  evict: (keys: string[]) => Promise<void>;
  close: () => void;
}

interface ShelfOptions {
  /** For what the server can send again: when storage is full, it is held in memory alone. */
  isCache?: boolean;
}

function edited<Value>(current: Entries<Value>, edit: Edit<Value>): Entries<Value> {
  const next = new Map(current);
  for (const key of edit.remove ?? []) next.delete(key);
  for (const [key, value] of edit.put ?? []) next.set(key, value);
  return next;
}

export async function openShelf<Value>(
  { platform: { storage, tabs }, store }: Host,
  name: string,
  { isCache = false }: ShelfOptions = {},
): Promise<Shelf<Value>> {
  const folder = openFolder<Value>(storage, name);
  const entries = atom<Entries<Value>>(new Map());
  const damaged = atom<string[]>([]);
  let revision = -1;

  async function load(): Promise<void> {
    const keys = await folder.listKeys();
    const sound = new Map(await folder.read(keys));
    const unreadable = keys.filter((key) => !sound.has(key));
    if (isCache) await folder.remove(unreadable);
    else store.set(damaged, unreadable);
    store.set(entries, sound);
  }

  async function catchUp(news?: ShelfNews): Promise<Entries<Value>> {
    const stored = await folder.readRevision();
    if (stored === revision) return store.get(entries);

    if (news?.revision === stored && stored === revision + 1) {
      const put = await folder.read(news.keys);
      store.set(entries, (current) => edited(current, { remove: news.keys, put }));
    } else {
      await load();
    }
    revision = stored;
    return store.get(entries);
  }

  async function write(put: [string, Value][], keys: string[]): Promise<void> {
    await folder.write(put, revision + 1);
    revision += 1;
    tabs.announce({ shelf: name, revision, keys });
  }

  /** One value that is too large, or one too many, must not cost the others their place. */
  async function writeWhatFits(put: [string, Value][], keys: string[]): Promise<void> {
    await folder.remove(keys);
    for (const entry of put) await write([entry], keys).catch(noop);
  }

  async function save({ put = [], remove = [] }: Edit<Value>): Promise<void> {
    const keys = [...remove, ...put.map(([key]) => key)];
    if (keys.length === 0) return;

    await folder.remove(remove);
    try {
      await write(put, keys);
    } catch (error) {
      if (isCache) await writeWhatFits(put, keys);
      else if (put.length > 0) throw error;
    }
    store.set(entries, (current) => edited(current, { put, remove }));
    store.set(damaged, (current) => (current.length > 0 ? difference(current, keys) : current));
  }

  const close = tabs.listen((news) => {
    // If this read fails, the next change or read catches up instead.
    if (news.shelf === name) tabs.exclusive(name, () => catchUp(news)).catch(noop);
  });
  const shelf: Shelf<Value> = {
    entries,
    damaged,
    change: (makeEdit) =>
      tabs.exclusive(name, async () => save(makeEdit(await catchUp(), revision + 1))),
    read: () => tabs.exclusive(name, () => catchUp()),
    evict: folder.remove,
    close,
  };
  await shelf.read();
  return shelf;
}

export function emptyShelf<Value>(shelf: Shelf<Value>): Promise<void> {
  return shelf.change((current) => ({ remove: [...current.keys()] }));
}
