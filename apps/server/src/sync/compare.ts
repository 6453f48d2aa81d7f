import type { Person } from '@fsc/domain/accounts/user';
import {
  digestOf,
  splitKey,
  syncLimits,
  type SyncReply,
  type SyncRequest,
  type Version,
} from '@fsc/domain/sync/protocol';
import { difference, groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { loadReadable } from '../complaints/load';
import { valueOf, type Queryable } from '../database/database';
import { loadHeldWork } from '../held-work/documents';
import { loadInbox } from '../notifications/inbox';
import type { Services } from '../services';
import { loadCataloguePages } from './catalogues';
import { digestSql } from './digest-sql';
import { selectHoldings } from './holdings';
import type { RawDocument } from './raw-document';

interface Comparison extends Pick<SyncReply, 'removed' | 'digest' | 'more'> {
  /** The keys of the documents to send. */
  wanted: string[];
}

async function compare(
  { db, clock }: Services,
  user: Person,
  { keep = [], versions }: SyncRequest,
): Promise<Comparison> {
  const holdings = selectHoldings(user, keep, clock.now());
  if (!versions) {
    const digest = await valueOf<number>(
      db,
      sql`select ${digestSql} as value from (${holdings}) h`,
    );
    return { wanted: [], removed: [], digest: digest ?? 0, more: false };
  }

  const rows = await db.rows<{ key: string; version: Version }>(holdings);
  const stale = rows.filter(({ key, version }) => versions[key] !== version).map(({ key }) => key);
  const heldKeys = rows.map(({ key }) => key);
  return {
    wanted: stale.slice(0, syncLimits.documentsPerReply),
    removed: difference(Object.keys(versions), heldKeys),
    digest: digestOf(rows.map(({ version }) => version)),
    more: stale.length > syncLimits.documentsPerReply,
  };
}

function idsIn(keys: string[] = []): string[] {
  return keys.map((key) => splitKey(key)[1]);
}

async function loadDocuments(db: Queryable, user: Person, keys: string[]): Promise<RawDocument[]> {
  const { complaints, heldWork, inbox, ...catalogues } = groupBy(keys, (key) => splitKey(key)[0]);
  const loaded = await Promise.all([
    loadCataloguePages(db, Object.values(catalogues).flat()),
    inbox ? loadInbox(db, user) : [],
    loadReadable(db, user, idsIn(complaints)),
    loadHeldWork(db, user, idsIn(heldWork)),
  ]);
  return loaded.flat();
}

/**
 * What a device must store and drop. The documents that its commands touched always come back, so
 * that their results are on the device before those commands leave its outbox.
 */
export async function changesForDevice(
  services: Services,
  user: Person,
  request: SyncRequest,
  touchedKeys: string[],
): Promise<Omit<Comparison, 'wanted'> & { documents: RawDocument[] }> {
  const { wanted, removed, ...comparison } = await compare(services, user, request);
  const keys = [...new Set([...touchedKeys, ...wanted])];
  const documents = await loadDocuments(services.db, user, keys);

  const loadedKeys = documents.map(({ key }) => key);
  return { ...comparison, documents, removed: difference([...removed, ...keys], loadedKeys) };
}
