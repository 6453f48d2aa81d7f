import type { SyncDocument } from '@fsc/domain/sync/protocol';
import type { Atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import type { Host } from '../host';
import type { Storage } from '../platform';
import { openShelf, type Shelf } from '../storage/shelf';

export interface StoredDocument extends SyncDocument<unknown> {
  /** The keys of this device's commands that were applied by the sync that brought this version. */
  appliedKeys?: string[];
}

/** What the server has confirmed, by document key. */
export type Documents = Shelf<StoredDocument>;

export function openDocuments(host: Host, userId: string): Promise<Documents> {
  return openShelf(host, `${userId}/documents`, { isCache: true });
}

/** Removes every user's documents, such as those left by a sign-out that was cut short. */
export async function wipeAllDocuments(storage: Storage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.split('/')[1] === 'documents');
  if (keys.length > 0) await storage.removeMany(keys);
}

function haveSameItems(one: unknown[], other: unknown[]): boolean {
  return one.length === other.length && one.every((item, index) => item === other[index]);
}

/** The bodies of one kind of document. The list changes only when one of them does. */
export function bodiesOf<Body>(documents: Documents, kind: string): Atom<Body[]> {
  const prefix = `${kind}/`;
  const isOfKind = (document: SyncDocument<unknown>): document is SyncDocument<Body> =>
    document.key.startsWith(prefix);

  return selectAtom(
    documents.entries,
    (entries) => [...entries.values()].filter(isOfKind).map(({ body }) => body),
    haveSameItems,
  );
}

/** The keys of commands that `documents` already include, although they may still be in the outbox. */
export function selectAppliedKeys(documents: Documents): Atom<string[]> {
  return selectAtom(
    documents.entries,
    (entries) => [...entries.values()].flatMap(({ appliedKeys = [] }) => appliedKeys),
    haveSameItems,
  );
}
